import { UserError } from './errors';

/** The server has judged the payment, so sending it again would change nothing. */
export class RefusedPaymentError extends UserError {}
