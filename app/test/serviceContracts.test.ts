import { Platform } from 'react-native';
import { createStandInPayments } from '../../dev/createStandInPayments';
import { createBrowserTokenStore } from '../src/adapters/browser/createBrowserTokenStore';
import { createSecureTokenStore } from '../src/adapters/phone/createSecureTokenStore';
import { createStorePayments } from '../src/adapters/phone/createStorePayments';
import { UserError } from '../src/domain/errors';
import { deliver, listenerCount, resetShop, shop } from './standIns/nativeStore';

const mockSecrets = new Map();

jest.mock('expo-iap/build/ExpoIapModule', () => {
  const { nativeStore } = require('./standIns/nativeStore');
  return {
    __esModule: true,
    default: nativeStore,
    getNativeModule: () => nativeStore,
    NATIVE_ERROR_CODES: {},
  };
});

jest.mock('expo-secure-store', () => ({
  getItemAsync: async (key) => mockSecrets.get(key) ?? null,
  setItemAsync: async (key, value) => void mockSecrets.set(key, String(value)),
  deleteItemAsync: async (key) => void mockSecrets.delete(key),
}));

globalThis.localStorage = {
  getItem: (key) => mockSecrets.get(key) ?? null,
  setItem: (key, value) => mockSecrets.set(key, String(value)),
  removeItem: (key) => mockSecrets.delete(key),
};

const ORDER = '0b0e4b1e-7b0c-4c52-9a57-3f6a1f5f8c11';

beforeEach(() => {
  mockSecrets.clear();
  resetShop();
});

function storeOn(platform) {
  jest.replaceProperty(Platform, 'OS', platform);
  return createStorePayments();
}

describe.each([
  ['the phone', createSecureTokenStore],
  ['the browser', createBrowserTokenStore],
])('TokenStore on %s', (_name, create) => {
  test('keeps each secret across a restart, until it is cleared', async () => {
    await create('session').write('secret');
    expect([await create('session').read(), await create('other').read()]).toEqual(['secret', null]);
    await create('session').write(null);
    expect(await create('session').read()).toBeNull();
  });
});

describe.each([
  ['app-store', () => storeOn('ios')],
  ['google-play', () => storeOn('android')],
  ['stand-in', () => createStandInPayments(createSecureTokenStore('paid'), () => shop.sheet !== 'purchased')],
])('PaymentService on %s', (store, create) => {
  test('a payment is still held after a restart', async () => {
    expect(await create().held()).toBeNull();
    const { confirmation, finished } = await create().pay(ORDER);
    expect([create().store, confirmation.store, finished]).toEqual([store, store, false]);
    await create().sync();
    expect((await create().held()).confirmation).toEqual(confirmation);
  });

  test('a decline leaves nothing held', async () => {
    shop.sheet = 'purchase-error';
    expect(await create().pay(ORDER)).toBe('declined');
    expect(await create().held()).toBeNull();
  });
});

describe.each([
  ['ios', { request: { apple: { sku: 'premium', appAccountToken: ORDER } } }],
  ['android', { skus: ['premium'], obfuscatedProfileId: ORDER }],
])('the store on %s', (platform, request) => {
  test('gives its own price, names the order, and finishes only when told', async () => {
    const payments = storeOn(platform);
    const arrived = jest.fn();
    const stop = payments.onPayment(arrived);
    expect(await payments.price()).toBe('9,99 €');
    const payment = await payments.pay(ORDER);
    stop();
    expect(shop).toMatchObject({ requests: [request], finished: [] });
    expect((await payments.held()).finished).toBe(platform === 'ios');

    await payment.finish();
    expect(shop.finished).toEqual([payment.confirmation.proof]);
    expect((await payments.held()).finished).toBe(true);
    expect([arrived.mock.calls, listenerCount()]).toEqual([[], 0]);
  });

  test('a pending purchase is no payment until it clears', async () => {
    const payments = storeOn(platform);
    const arrived = jest.fn();
    const stop = payments.onPayment(arrived);
    shop.sheet = 'pending';
    expect([await payments.pay(ORDER), await payments.held()]).toEqual(['pending', null]);
    const { purchaseToken } = deliver('purchased');
    stop();
    expect(arrived.mock.calls).toMatchObject([[{ confirmation: { proof: purchaseToken }, finished: false }]]);
  });

  test("the user's cancelling is told from the store's failing", async () => {
    const payments = storeOn(platform);
    shop.sheet = 'user-cancelled';
    expect(await payments.pay(ORDER)).toBe('cancelled');
    shop.sheet = 'network-error';
    await expect(payments.pay(ORDER)).rejects.toThrow(UserError);
    shop.reachable = false;
    await expect(payments.held()).rejects.toThrow(UserError);
    expect(listenerCount()).toBe(0);
  });
});
