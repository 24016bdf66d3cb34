import type { Verdict } from '../domain/entitlement';
import type { Confirmation } from './PaymentService';

/** Our server's side of a purchase. Anything but a well-formed answer rejects with a `UserError`. */
export interface PurchaseApi {
  /** Gives the same order's id until it is paid. Refused if the server cannot check that store. */
  openOrder(token: string, store: string): Promise<string>;
  /** Safe to repeat. Rejects with `RefusedPaymentError` if this payment cannot unlock this account. */
  confirm(token: string, orderId: string, confirmation: Confirmation): Promise<Verdict>;
  entitlement(token: string): Promise<Verdict>;
}
