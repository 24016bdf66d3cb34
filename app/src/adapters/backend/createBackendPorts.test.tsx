import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Linking, View } from 'react-native';
import { UserError } from '../../domain/errors';
import { RefusedPaymentError } from '../../domain/RefusedPaymentError';
import { createBackendPorts } from './createBackendPorts';

const SESSION = { uid: 'u1', email: 'pat@example.com', token: 'signed.token' };
const AD = {
  id: '0b0e4b1e-7b0c-4c52-9a57-3f6a1f5f8c11',
  description: 'Ladders',
  link: 'https://shop.example/',
};

function backend(address = 'https://api.example/', stored = JSON.stringify(SESSION)) {
  return createBackendPorts({ read: async () => stored, write: async (value) => (stored = value) }, address);
}

function answer(status, body) {
  const text = async () => (typeof body === 'string' ? body : JSON.stringify(body));
  globalThis.fetch = jest.fn(async () => ({ ok: status === 200, text }));
}

test.each([
  ["a captive portal's page", 200, '<html>Sign in to Wi-Fi</html>'],
  ['an empty object', 200, {}],
  ['Premium without a date', 200, { plan: 'premium' }],
  ['a 500 that looks like an answer', 500, { plan: 'free' }],
  ["a proxy's 401", 401, 'Unauthorized'],
])('%s is a failed check, and keeps the session', async (_name, status, body) => {
  const { auth, purchaseApi } = backend();
  answer(status, body);
  await expect(purchaseApi.entitlement(SESSION.token)).rejects.toThrow(UserError);
  expect(await auth.getToken()).toBe(SESSION.token);
});

test('a session that our server has ended is dropped, and no other', async () => {
  const { auth, purchaseApi } = backend();
  answer(401, { code: 'signed_out', message: 'You are signed out.' });
  await expect(purchaseApi.entitlement('an earlier token')).rejects.toThrow('You are signed out.');
  expect(await auth.getToken()).toBe(SESSION.token);
  await expect(purchaseApi.entitlement(SESSION.token)).rejects.toThrow('You are signed out.');
  expect(await auth.getToken()).toBeNull();
});

test('a verdict on a payment is told from an outage', async () => {
  const confirm = () =>
    backend().purchaseApi.confirm('token', AD.id, { store: 'app-store', proof: 'signed' });
  answer(409, { code: 'purchase_taken', message: 'Taken.' });
  await expect(confirm()).rejects.toBeInstanceOf(RefusedPaymentError);
  answer(503, { code: 'unavailable', message: 'Later.' });
  await expect(confirm()).rejects.not.toBeInstanceOf(RefusedPaymentError);
});

test('a damaged session is none, and signing out needs no server', async () => {
  expect(await backend('/api', '{"token":').auth.getToken()).toBeNull();
  const { auth } = backend();
  globalThis.fetch = () => new Promise(() => undefined);
  await auth.signOut();
  expect(await auth.getToken()).toBeNull();
});

test.each([' https://api.example/v1/ ', 'http://localhost:3000', 'http://127.0.0.1:3000', '/api'])(
  'the server may be at "%s"',
  async (address) => {
    answer(200, '{"plan":"premium","purchasedAt":"2025-03-02T10:00:00Z"}');
    expect(await backend(address).purchaseApi.entitlement('token')).toMatchObject({ plan: 'premium' });
    expect(fetch.mock.calls[0][0]).toMatch(/^\S+\w\/entitlement$/);
  },
);

test.each(['', 'http://api.example', 'http://localhost.example', '//api.example', 'api.example'])(
  'nothing is sent to "%s"',
  async (address) => {
    answer(200, SESSION);
    await expect(backend(address).auth.signIn('pat@example.com', 'secret')).rejects.toThrow(/unavailable/);
    expect(fetch).not.toHaveBeenCalled();
  },
);

test('an ad is asked for without a token, and is shown only if its link is https', async () => {
  const { AdSlot } = backend();
  answer(200, { ads: [{ ...AD, link: 'javascript:alert(1)' }] });
  await render(<AdSlot Frame={View} />);
  await act(async () => undefined);
  expect(screen.toJSON()).toBeNull();

  answer(200, { ads: [AD] });
  jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
  await render(<AdSlot Frame={View} />);
  await fireEvent.press(await screen.findByRole('link', { name: 'Ladders' }));
  expect(Linking.openURL).toHaveBeenCalledWith(AD.link);
  expect(fetch.mock.calls[0][1]).toEqual(expect.objectContaining({ headers: {}, credentials: 'omit' }));
});
