import { makeObservable, observableRef, runInAction } from 'mobx';
import { RefusedPaymentError } from '../../domain/RefusedPaymentError';
import type { PaymentService } from '../../ports/PaymentService';
import type { Core } from '../createStores';
import type { AccountStore } from './AccountStore';
import { messageOf } from '../messageOf';
import type { PlanStore } from './PlanStore';

export type Errand = 'buy' | 'restore';

/** Why an errand ended without Premium. */
export interface Setback {
  errand: Errand;
  /** `waiting` and `refused` are answers. After `failed`, the same errand is worth another try. */
  kind: 'waiting' | 'refused' | 'failed';
  message: string;
}

type Ending = Omit<Setback, 'errand'> | null;

const UNPAID = {
  cancelled: null,
  declined: { kind: 'refused', message: 'Payment declined' },
  pending: {
    kind: 'waiting',
    message: 'Your payment is pending. When it clears, open the app within three days to start Premium.',
  },
} as const;

const PAID_ALREADY = "You won't be charged twice.";

/** Buying and restoring, one at a time. */
export class PurchaseStore {
  running: Errand | null = null;
  setback: Setback | null = null;

  constructor(
    private app: Core,
    private account: AccountStore,
    private plan: PlanStore,
  ) {
    makeObservable(this, { running: true, setback: observableRef, dismiss: true });
  }

  async run(errand: Errand) {
    if (this.running) return;
    runInAction(() => Object.assign(this, { running: errand, setback: null }));
    const { payments } = this.app.ports;
    const ending = await (errand === 'buy' && payments ? this.buy(payments) : this.restore(payments)).catch(
      (failure: unknown): Ending => ({
        kind: failure instanceof RefusedPaymentError ? 'refused' : 'failed',
        message: messageOf(failure),
      }),
    );
    runInAction(() => Object.assign(this, { running: null, setback: ending && { ...ending, errand } }));
  }

  dismiss() {
    this.setback = null;
  }

  private async buy(payments: PaymentService): Promise<Ending> {
    // The account may have bought it elsewhere, perhaps in the other store.
    if (await this.ownsPremium()) return null;
    const orderId = await this.app.ports.purchaseApi.openOrder(await this.account.token(), payments.store);
    const payment = (await payments.held()) ?? (await payments.pay(orderId));
    if (typeof payment === 'string') return UNPAID[payment];
    try {
      await this.plan.redeem(payment, orderId);
      return null;
    } catch (failure) {
      if (failure instanceof RefusedPaymentError) throw failure;
      return { kind: 'failed', message: `${messageOf(failure)} ${PAID_ALREADY}` };
    }
  }

  private async restore(payments: PaymentService | null): Promise<Ending> {
    if (await this.ownsPremium()) return null;
    // Syncing asks for the App Store's password, so it comes last.
    const payment = (await payments?.held()) ?? (await payments?.sync().then(() => payments.held()));
    if (!payment) return { kind: 'refused', message: 'No purchase was found for this account.' };
    await this.plan.redeem(payment);
    return null;
  }

  private async ownsPremium() {
    await this.plan.check();
    return this.plan.isPremium;
  }
}
