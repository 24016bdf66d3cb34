import { idSchema, type Reply, type routes } from '@photo-organizer/api';
import * as v from 'valibot';
import type { Db } from '../db/database';
import { Refusal } from '../Refusal';
import { refundedPayment } from './refusals';
import type { Payment, RefundReport } from './Store';

type Order = Reply<typeof routes.order>;

/** Orders, and the purchases that paid them. An account is Premium while it holds one that is not refunded. */
export function createLedger(db: Db) {
  const ordersOf = (uid: string) =>
    db.selectFrom('order').leftJoin('purchase', 'purchase.orderId', 'order.id').where('userId', '=', uid);

  async function refuseIfAnothers(orderId: unknown, uid: string) {
    if (!v.is(idSchema, orderId)) return;
    const order = await db.selectFrom('order').select('userId').where('id', '=', orderId).executeTakeFirst();
    if (order && order.userId !== uid)
      throw new Refusal('purchase_taken', 'This purchase belongs to another account. Sign in to that one.');
  }

  return {
    async openOrder(uid: string): Promise<Order> {
      const { id } =
        (await ordersOf(uid).select('id').where('orderId', 'is', null).executeTakeFirst()) ??
        (await db.insertInto('order').values({ userId: uid }).returning('id').executeTakeFirstOrThrow());
      return { orderId: id, status: 'open' };
    },

    async order(uid: string, id: string): Promise<Order> {
      const found = await ordersOf(uid).select('purchasedAt').where('id', '=', id).executeTakeFirst();
      if (!found) throw new Refusal('not_found', 'This account has no such order.');
      return { orderId: id, status: found.purchasedAt ? 'paid' : 'open' };
    },

    async grant(uid: string, orderId: string, store: string, payment: Payment) {
      await refuseIfAnothers(payment.orderId, uid);
      // One statement: of any number of claims at once, the first keeps the purchase and the rest see that.
      const kept = await db
        .insertInto('purchase')
        .values({ store, transactionId: payment.transactionId, purchasedAt: payment.purchasedAt, orderId })
        .onConflict((conflict) =>
          conflict
            .columns(['store', 'transactionId'])
            .doUpdateSet(({ fn }) => ({ orderId: fn.coalesce('purchase.orderId', 'excluded.orderId') }))
            .where('purchase.refunded', '=', false),
        )
        .returning('orderId')
        .executeTakeFirst();
      if (!kept) throw refundedPayment();
      await refuseIfAnothers(kept.orderId, uid);
    },

    /** Kept even for a purchase that nobody has confirmed, so that its old proof cannot unlock later. */
    async recordRefund(store: string, report: RefundReport) {
      await db
        .insertInto('purchase')
        .values({ store, ...report })
        .onConflict((conflict) =>
          conflict
            .columns(['store', 'transactionId'])
            .doUpdateSet({ refunded: report.refunded, reportedAt: report.reportedAt })
            .where('purchase.reportedAt', '<', report.reportedAt),
        )
        .execute();
    },

    async entitlement(uid: string): Promise<Reply<typeof routes.entitlement>> {
      const held = await ordersOf(uid)
        .select('purchasedAt')
        .where('refunded', '=', false)
        .orderBy('purchasedAt')
        .executeTakeFirst();
      return held?.purchasedAt
        ? { plan: 'premium', purchasedAt: held.purchasedAt.toISOString() }
        : { plan: 'free', purchasedAt: null };
    },
  };
}

export type Ledger = ReturnType<typeof createLedger>;
