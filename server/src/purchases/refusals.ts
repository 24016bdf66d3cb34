import { Refusal } from '../Refusal';

export const invalidPayment = (cause?: unknown) =>
  new Refusal('payment_invalid', 'The store did not confirm this payment.', { cause });

export const refundedPayment = () =>
  new Refusal('payment_refunded', 'This purchase was refunded or cancelled.');

export const unknownStore = () =>
  new Refusal('unavailable', 'Purchases from this store are unavailable on this server.');
