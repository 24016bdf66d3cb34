import { EventEmitter } from 'node:events';
import { Platform } from 'react-native';

const events = new EventEmitter();

/** `sheet` is what the user does next: 'purchased', 'pending' or one of expo-iap's error codes. */
export const shop = { sheet: 'purchased', reachable: true, owned: [], finished: [], requests: [] };

export function resetShop() {
  Object.assign(shop, { sheet: 'purchased', reachable: true, owned: [], finished: [], requests: [] });
}

export const listenerCount = () =>
  events.listenerCount('purchase-updated') + events.listenerCount('purchase-error');

let sold = 0;

export function deliver(purchaseState) {
  const id = String(++sold);
  const purchase = {
    id,
    transactionId: id,
    productId: 'premium',
    purchaseToken: `token-${id}`,
    purchaseState,
    transactionDate: Date.now(),
    quantity: 1,
    isAutoRenewing: false,
    ...(Platform.OS === 'ios' ? { store: 'apple' } : { store: 'google', isAcknowledgedAndroid: false }),
  };
  shop.owned = [purchase];
  events.emit('purchase-updated', purchase);
  return purchase;
}

const failure = (code) => Object.assign(new Error(JSON.stringify({ code, message: code })), { code });

/** The native half of expo-iap, under the library's real JavaScript. An outcome is both an event and the call's result. */
export const nativeStore = {
  addListener(name, listener) {
    events.on(name, listener);
    return { remove: () => events.off(name, listener) };
  },
  async initConnection() {
    if (!shop.reachable) throw failure('init-connection');
    return true;
  },
  fetchProducts: async () => [{ id: 'premium', platform: Platform.OS, displayPrice: '9,99 €' }],
  async requestPurchase(request) {
    shop.requests.push(request);
    const isIos = Platform.OS === 'ios';
    const outcome = isIos && shop.sheet === 'pending' ? 'deferred-payment' : shop.sheet;
    if (outcome === 'purchased' || outcome === 'pending')
      return isIos ? deliver(outcome) : [deliver(outcome)];
    events.emit('purchase-error', { code: outcome, message: outcome });
    throw failure(outcome);
  },
  getAvailableItems: async () => shop.owned,
  syncIOS: async () => true,
  finishTransaction: async ({ purchaseToken }) => shop.finished.push(purchaseToken),
  async acknowledgePurchaseAndroid(token) {
    shop.finished.push(token);
    shop.owned = shop.owned.map((purchase) => ({ ...purchase, isAcknowledgedAndroid: true }));
  },
};
