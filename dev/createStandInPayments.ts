import type { Payment, PaymentService } from '@photo-organizer/app/src/ports/PaymentService';
import type { TokenStore } from '@photo-organizer/app/src/ports/TokenStore';
import { STAND_IN_STORE } from './standInStore';

/** Approves every order at once. Like a real store, it keeps a payment until the app has finished it. */
export function createStandInPayments(unfinished: TokenStore, declines: () => boolean): PaymentService {
  const paymentFor = (orderId: string): Payment => ({
    confirmation: { store: STAND_IN_STORE, proof: orderId },
    finished: false,
    finish: () => unfinished.write(null),
  });

  return {
    store: STAND_IN_STORE,
    price: () => Promise.resolve('$9.99'),
    sync: () => Promise.resolve(),
    onPayment: () => () => undefined,
    async pay(orderId) {
      if (declines()) return 'declined';
      await unfinished.write(orderId);
      return paymentFor(orderId);
    },
    async held() {
      const orderId = await unfinished.read();
      return orderId ? paymentFor(orderId) : null;
    },
  };
}
