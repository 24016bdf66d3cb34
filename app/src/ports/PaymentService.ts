/** What the server needs to check a payment with its store. */
export interface Confirmation {
  store: string;
  proof: string;
}

export interface Payment {
  confirmation: Confirmation;
  /** False while the store waits for `finish`. Google refunds a payment left so for three days. */
  finished: boolean;
  /** Tells the store that the server has recorded it. */
  finish(): Promise<void>;
}

/** `pending` waits for a parent's approval or for cash, and arrives later through `onPayment`. */
export type Unpaid = 'declined' | 'cancelled' | 'pending';

/** The store that sells Premium. */
export interface PaymentService {
  /** What the server calls it. */
  store: string;
  /** As the store writes it for this user. */
  price(): Promise<string>;
  /** Opens the payment sheet, for as long as the user takes. */
  pay(orderId: string): Promise<Payment | Unpaid>;
  /** A payment that this device's store account has already made. Shows nothing to the user. */
  held(): Promise<Payment | null>;
  /** Refreshes what `held` knows. The store may ask the user to sign in. */
  sync(): Promise<void>;
  /** Payments that complete outside `pay`. Returns a function that stops listening. */
  onPayment(listener: (payment: Payment) => void): () => void;
}
