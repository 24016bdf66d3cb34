import { concatMap, filter, interval, map, merge, Observable, startWith, switchMap } from 'rxjs';
import {
  counted,
  FREE_ENTITLEMENT,
  GRACE_DAYS,
  hasLapsed,
  isCheckDue,
  verified,
  type Verdict,
} from '../../domain/entitlement';
import { UserError } from '../../domain/errors';
import { RefusedPaymentError } from '../../domain/RefusedPaymentError';
import type { Payment } from '../../ports/PaymentService';
import type { Core } from '../createStores';
import { mirror } from '../mirror';
import type { AccountStore } from './AccountStore';

const REVIEW_EVERY_MS = 60 * 60 * 1000;

const ENDED = { plan: 'free', message: 'Premium has ended. Your projects are all still here.' } as const;
const COMPLETED = { plan: 'premium', message: 'Your purchase is complete.' } as const;
const LAPSED = {
  plan: 'free',
  message: `Premium couldn't be checked for ${GRACE_DAYS} days. Restore it in Settings.`,
} as const;

/** The user did not ask for this work, and the next review tries it again. */
function tryLater(failure: unknown) {
  if (!(failure instanceof UserError)) console.warn(failure);
}

/** The plan as this device knows it, kept in step with the server in the background. */
export class PlanStore {
  private stored;
  private confirmedCount = 0;
  /** The account that the device's payment was refused for, as when another account bought it. */
  private refusedFor: string | null = null;

  constructor(
    private app: Core,
    private account: AccountStore,
  ) {
    this.stored = mirror(app.library.entitlement.value$);
  }

  get isPremium(): boolean {
    return this.stored.get().plan === 'premium';
  }

  get purchasedAt(): string | null {
    return this.stored.get().purchasedAt;
  }

  /** Reviews the plan, one review at a time, whenever something may have changed it. */
  start(): () => void {
    const { lifecycle, payments } = this.app.ports;
    const phases$ = new Observable((to) => lifecycle.onChange((phase) => to.next(phase)));
    const arrivals$ = new Observable<Payment>((to) => payments?.onPayment((payment) => to.next(payment)));
    const wakes$ = merge(phases$.pipe(filter((phase) => phase === 'active')), interval(REVIEW_EVERY_MS));
    const reviews = this.account.followed$
      .pipe(
        switchMap(() => merge(arrivals$, wakes$.pipe(map(() => null))).pipe(startWith(null))),
        concatMap((arrival) => this.review(arrival)),
      )
      .subscribe();
    return () => reviews.unsubscribe();
  }

  /** Asks the server now, however recent the last check. */
  check(): Promise<void> {
    const confirmedBefore = this.confirmedCount;
    return this.accept(async (token) => {
      const verdict = await this.app.ports.purchaseApi.entitlement(token);
      // A slow answer from before a purchase must not undo it.
      return this.confirmedCount === confirmedBefore ? verdict : null;
    });
  }

  /** Has the server record a payment, and only then tells the store. */
  async redeem(payment: Payment, paidOrderId?: string) {
    const { purchaseApi } = this.app.ports;
    await this.accept(async (token) => {
      const orderId = paidOrderId ?? (await purchaseApi.openOrder(token, payment.confirmation.store));
      const verdict = await purchaseApi.confirm(token, orderId, payment.confirmation);
      this.confirmedCount++;
      return verdict;
    });
    if (!payment.finished) payment.finish().catch(tryLater);
  }

  private async review(arrival: Payment | null) {
    const { current, isOnline } = this.account;
    if (current && isOnline) {
      if (isCheckDue(this.upToNow, current.uid)) await this.inBackground(() => this.check(), ENDED);
      await this.inBackground(() => this.finishPayment(current.uid, arrival), COMPLETED);
    }
    await this.inBackground(() => this.countGrace(), LAPSED);
  }

  /** Tells the user only if the plan turns into the one that the news is about. */
  private async inBackground(work: () => Promise<void>, news: { plan: Verdict['plan']; message: string }) {
    const before = this.stored.get().plan;
    await work().catch(tryLater);
    if (before !== news.plan && this.stored.get().plan === news.plan) this.app.notices.info(news.message);
  }

  /** For a payment that was cut short, or that cleared later. */
  private async finishPayment(uid: string, arrival: Payment | null) {
    if (!arrival && this.refusedFor === uid) return;
    const payment = arrival ?? (await this.app.ports.payments?.held());
    if (!payment || (payment.finished && this.isPremium)) return;
    await this.redeem(payment).catch((failure: unknown) => {
      if (!(failure instanceof RefusedPaymentError)) throw failure;
      this.refusedFor = uid;
    });
  }

  private async countGrace() {
    if (!this.isPremium) return;
    const { unverifiedMs, countedAt } = this.upToNow;
    await this.app.library.entitlement.update(
      hasLapsed(this.upToNow) ? FREE_ENTITLEMENT : { unverifiedMs, countedAt },
    );
  }

  private get upToNow() {
    return counted(this.stored.get(), this.app.ports.now());
  }

  private async accept(ask: (token: string) => Promise<Verdict | null>) {
    const asker = this.account.current?.uid;
    const verdict = await ask(await this.account.token());
    // The user may have signed out, or in as another, while the server answered.
    if (!verdict || !asker || asker !== this.account.current?.uid) return;
    await this.app.library.entitlement.update(verified(verdict, asker, this.app.ports.now()));
  }
}
