import { routes } from '@photo-organizer/api';
import type { Logger } from 'pino';
import type { Router } from '../http/createRouter';
import type { Throttle } from '../http/throttle';
import type { Ledger } from './createLedger';
import { unknownStore } from './refusals';
import type { Store } from './Store';

interface Parts {
  ledger: Ledger;
  stores: Store[];
  throttle: Throttle;
  log: Logger;
}

export function mountPurchases(on: Router, { ledger, stores, throttle, log }: Parts) {
  function storeNamed(name: string) {
    const store = stores.find((candidate) => candidate.name === name);
    if (!store) throw unknownStore();
    return store;
  }

  on(routes.entitlement, ({ session }) => ledger.entitlement(session.uid));

  on(routes.order, ({ session, id }) => ledger.order(session.uid, id));

  on(routes.openOrder, async ({ session: { uid }, body }) => {
    await throttle.count('order', uid);
    // Nobody should pay in a store whose payments this server cannot check.
    storeNamed(body.store);
    return ledger.openOrder(uid);
  });

  on(routes.confirmOrder, async ({ session: { uid }, id, body }) => {
    await throttle.count('order', uid);
    const { orderId } = await ledger.order(uid, id);
    const payment = await storeNamed(body.store).verify(body.proof);
    if (payment.report) await ledger.recordRefund(body.store, payment.report);
    await ledger.grant(uid, orderId, body.store, payment);
    // The app acknowledges too, and confirms again at its next start if neither got through.
    await payment.acknowledge?.().catch((err: unknown) => log.warn({ err, orderId }, 'not acknowledged'));
    return ledger.entitlement(uid);
  });

  on(routes.appStoreNotification, async ({ body }) => {
    const store = storeNamed('app-store');
    const report = await store.readNotification?.(body.signedPayload);
    if (report) await ledger.recordRefund(store.name, report);
    return {};
  });
}
