/** A payment that its store vouches for. */
export interface Payment {
  /** The same for a purchase and each restore of it. */
  transactionId: string;
  purchasedAt: Date;
  /** The order that was named when paying. A redeemed code has none. */
  orderId?: string;
  /** For a proof that says, with a date, whether it has been refunded. */
  report?: RefundReport;
  /** Tells the store that the purchase has been delivered. */
  acknowledge?: () => Promise<void>;
}

/** A store's word on a refund, or on its reversal. The latest `reportedAt` holds. */
export interface RefundReport extends Pick<Payment, 'transactionId' | 'purchasedAt'> {
  refunded: boolean;
  reportedAt: Date;
}

export interface Store {
  /** What a confirmation calls it. */
  name: string;
  /** Throws a `Refusal` unless the proof is of a completed payment for Premium in our app. */
  verify(proof: string): Promise<Payment>;
  /** For a store that tells us of refunds. Null if the notification is about something else. */
  readNotification?(signed: string): Promise<RefundReport | null>;
  /** For a store that must be asked. */
  recentRefunds?(): AsyncIterable<RefundReport>;
}
