import { View } from 'react-native';
import { BehaviorSubject, Subject } from 'rxjs';
import { UserError } from '../../src/domain/errors';

export const TEST_SESSION = { uid: 'u_test1', token: 'fake' };
export const PREMIUM = { plan: 'premium', purchasedAt: '2025-03-02T10:00:00Z' };
export const FREE = { plan: 'free', purchasedAt: null };

const listenTo = (subject) => (listener) => {
  const subscription = subject.subscribe(listener);
  return () => subscription.unsubscribe();
};

/** Signs anyone in as `TEST_SESSION`. */
function standInAuth() {
  const account = new BehaviorSubject(null);
  const enter = () => jest.fn(async (email) => account.next({ uid: TEST_SESSION.uid, email }));
  const leave = () => jest.fn(async () => account.next(null));
  return {
    unavailable: null,
    signUp: enter(),
    signIn: enter(),
    resetPassword: enter(),
    signOut: leave(),
    deleteAccount: leave(),
    sendResetCode: jest.fn(async () => undefined),
    getToken: async () => account.value && TEST_SESSION.token,
    onAuthChange: listenTo(account),
  };
}

function standInNetwork() {
  const online = new BehaviorSubject(true);
  return {
    onChange: listenTo(online),
    isOnline: () => online.value,
    setOnline: (value) => online.next(value),
  };
}

/** Answers with `verdict`, which a confirmation makes Premium. Fails offline, or while `down`. */
function standInPurchaseApi(network) {
  const route = (answer) =>
    jest.fn(async () => {
      if (api.down || !network.isOnline()) throw new UserError("Couldn't reach the server.");
      return answer();
    });
  const api = {
    verdict: FREE,
    down: false,
    openOrder: route(() => 'order-1'),
    confirm: route(() => (api.verdict = PREMIUM)),
    entitlement: route(() => api.verdict),
  };
  return api;
}

/** Approves every order at once, unless `unpaid` is set to 'declined', 'cancelled' or 'pending'. */
function standInPayments() {
  const arrivals = new Subject();
  const charges = [];
  function charge() {
    const payment = {
      confirmation: { store: 'stand-in', proof: `charge-${charges.length}` },
      finished: false,
      finish: async () => void (payment.finished = true),
    };
    charges.push(payment);
    return payment;
  }
  const payments = {
    store: 'stand-in',
    charges,
    unpaid: null,
    price: async () => '$9.99',
    pay: async () => payments.unpaid ?? charge(),
    held: async () => charges.at(-1) ?? null,
    sync: async () => undefined,
    onPayment: listenTo(arrivals),
    clearPending: () => arrivals.next(charge()),
  };
  return payments;
}

function GreyAdSlot({ Frame }) {
  return (
    <Frame>
      <View style={{ flex: 1, backgroundColor: 'grey' }} />
    </Frame>
  );
}

export function standInServices() {
  const network = standInNetwork();
  return {
    network,
    auth: standInAuth(),
    purchaseApi: standInPurchaseApi(network),
    payments: standInPayments(),
    AdSlot: GreyAdSlot,
  };
}
