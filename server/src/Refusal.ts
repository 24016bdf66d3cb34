const STATUSES = {
  invalid: 400,
  wrong_code: 400,
  signed_out: 401,
  wrong_password: 401,
  payment_invalid: 402,
  payment_pending: 402,
  payment_refunded: 402,
  not_found: 404,
  email_taken: 409,
  purchase_taken: 409,
  too_large: 413,
  throttled: 429,
  failed: 500,
  unavailable: 503,
} as const;

/** A failure that the client is told of. Its message is written for the user; a `cause` is only logged. */
export class Refusal extends Error {
  readonly status;

  constructor(
    readonly code: keyof typeof STATUSES,
    message: string,
    options?: ErrorOptions,
  ) {
    super(message, options);
    this.status = STATUSES[code];
  }
}
