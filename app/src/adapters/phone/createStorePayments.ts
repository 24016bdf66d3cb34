import { PREMIUM_PRODUCT_ID } from '@photo-organizer/api';
import * as Iap from 'expo-iap';
import { Platform } from 'react-native';
import * as v from 'valibot';
import { UserError } from '../../domain/errors';
import type { Payment, PaymentService, Unpaid } from '../../ports/PaymentService';

const UNPAID: Record<string, Unpaid> = {
  [Iap.ErrorCode.UserCancelled]: 'cancelled',
  [Iap.ErrorCode.DeferredPayment]: 'pending',
  [Iap.ErrorCode.Pending]: 'pending',
  // Paying again while an earlier payment has yet to clear.
  [Iap.ErrorCode.AlreadyOwned]: 'pending',
  [Iap.ErrorCode.PurchaseError]: 'declined',
  // Once connected, this is Google Play's answer when it cannot charge the user.
  [Iap.ErrorCode.BillingUnavailable]: 'declined',
};

const storeName = () => (Platform.OS === 'ios' ? 'app-store' : 'google-play');

function storeFailed(cause: unknown): never {
  throw new UserError("Couldn't reach the store. Check that you're signed in to it, and try again.", {
    cause,
  });
}

function unpaidBy(failure: unknown): Unpaid {
  return (v.is(v.object({ code: v.string() }), failure) && UNPAID[failure.code]) || storeFailed(failure);
}

function paymentOf(purchase: Iap.Purchase, finished = false): Payment | null {
  const { productId, purchaseState, purchaseToken } = purchase;
  if (productId !== PREMIUM_PRODUCT_ID || purchaseState !== 'purchased' || !purchaseToken) return null;
  return {
    confirmation: { store: storeName(), proof: purchaseToken },
    finished,
    finish: () => Iap.finishTransaction({ purchase, isConsumable: false }),
  };
}

/** The App Store does not say. It sends unfinished purchases to the listener at each start instead. */
const isFinished = (purchase: Iap.Purchase) =>
  !('isAcknowledgedAndroid' in purchase) || purchase.isAcknowledgedAndroid === true;

/** The outcome comes as an event, or as the call's own result if iOS has reported that transaction before. */
function openSheet(orderId: string): Promise<Iap.Purchase> {
  const listeners: { remove(): void }[] = [];
  return new Promise<Iap.Purchase>((resolve, reject) => {
    listeners.push(Iap.purchaseUpdatedListener(resolve), Iap.purchaseErrorListener(reject));
    const request = {
      apple: { sku: PREMIUM_PRODUCT_ID, appAccountToken: orderId },
      google: { skus: [PREMIUM_PRODUCT_ID], obfuscatedAccountId: orderId, obfuscatedProfileId: orderId },
    };
    Iap.requestPurchase({ type: 'in-app', request }).then((result) => {
      const [purchase] = [result].flat();
      if (purchase) resolve(purchase);
    }, reject);
  }).finally(() => listeners.forEach((listener) => listener.remove()));
}

/** The App Store or Google Play. */
export function createStorePayments(): PaymentService {
  let paying = false;

  // The store can drop its connection at any time.
  const ask = <T>(question: () => Promise<T>) => Iap.initConnection().then(question).catch(storeFailed);

  async function price() {
    const products = await ask(() => Iap.fetchProducts({ skus: [PREMIUM_PRODUCT_ID], type: 'in-app' }));
    if (!products?.[0]) throw new UserError("Premium isn't on sale in this store.");
    return products[0].displayPrice;
  }

  return {
    store: storeName(),
    price,
    sync: () => ask(() => Iap.restorePurchases()),

    async pay(orderId) {
      // Connects, and loads the product that the sheet shows.
      await price();
      paying = true;
      return openSheet(orderId)
        .then((purchase) => paymentOf(purchase) ?? 'pending', unpaidBy)
        .finally(() => (paying = false));
    },

    async held() {
      const purchases = await ask(() => Iap.getAvailablePurchases());
      return purchases.map((purchase) => paymentOf(purchase, isFinished(purchase))).find(Boolean) ?? null;
    },

    onPayment(listener) {
      const subscription = Iap.purchaseUpdatedListener((purchase) => {
        const payment = paymentOf(purchase);
        if (payment && !paying) listener(payment);
      });
      return () => subscription.remove();
    },
  };
}
