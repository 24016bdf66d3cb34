import { act, screen, waitFor } from '@testing-library/react-native';
import { firstValueFrom } from 'rxjs';
import { UserError } from '../src/domain/errors';
import { RefusedPaymentError } from '../src/domain/RefusedPaymentError';
import { PLAIN_CAMERA } from './standIns/camera';
import { FREE, PREMIUM } from './standIns/services';
import { enterPhase, find, launch, press, quit, type, withLibrary } from './support/launch';
import { DAY, makePremium } from './support/premium';
import { addProject } from './support/seed';
import { testPorts } from './support/testPorts';

const ad = () => screen.queryByLabelText('Advertisement');
const upgradeOpens = () => screen.findByRole('heading', { name: 'Upgrade' });
const signIn = ({ ports }) => ports.auth.signIn('pat@example.com');
const never = () => new Promise(() => undefined);

async function addProjects(app, count) {
  for (let number = 1; number <= count; number++) await addProject(app, `Job ${number}`);
}

async function itemCounts(ports) {
  await quit();
  const projects = await withLibrary(ports, ({ library }) => firstValueFrom(library.projects.all$));
  return Object.fromEntries(projects.map(({ name, itemCount }) => [name, itemCount]));
}

async function openUpgrade(options) {
  const { ports } = await launch(options);
  await press('Settings');
  await press('Upgrade to Premium');
  await upgradeOpens();
  return ports;
}

/** A Premium install, and a way to come back to it on a later day. */
async function launchWithClock() {
  let today = 0;
  const ports = testPorts({ now: () => new Date(Date.UTC(2025, 2, 2) + today * DAY) });
  await launch({ ports, seed: makePremium });
  async function returnOnDay(day) {
    today = day;
    await enterPhase(ports, 'background', 'active');
  }
  return { ports, returnOnDay };
}

test('Free project limit', async () => {
  const { ports } = await launch({ seed: (app) => addProjects(app, 2) });
  await press('New project');
  await upgradeOpens();
  expect(screen.queryByLabelText('Name')).toBeNull();
  expect(await itemCounts(ports)).toEqual({ 'Job 1': 0, 'Job 2': 0 });
});

test('Premium unlocks', async () => {
  const { ports } = await launch({ seed: (app) => addProjects(app, 2) });
  expect(ad()).not.toBeNull();
  await press('New project');
  await screen.findByText('$9.99, paid once');
  await press('Buy');

  await press('Create an account');
  await type('Email', 'pat@example');
  await type('Password', 'short');
  await press('Create account');
  await screen.findByText('Enter an email address like name@example.com.');
  await screen.findByText('Use at least 8 characters.');
  await type('Email', ' Pat@Example.com ');
  await type('Password', 'long enough');
  await press('Create account');

  await screen.findByText('Premium active');
  expect(ports.auth.signUp.mock.calls).toEqual([['pat@example.com', 'long enough']]);
  expect(ports.payments.charges).toMatchObject([{ finished: true }]);
  await find('New project');
  expect(ad()).toBeNull();
  await press('New project');
  await screen.findByLabelText('Name');
});

test('Offline premium', async () => {
  const { ports, returnOnDay } = await launchWithClock();
  await act(async () => ports.network.setOnline(false));
  await returnOnDay(29);
  await launch({ ports });
  await press('Settings');
  await screen.findByText('Premium');
  expect(ports.purchaseApi.entitlement).not.toHaveBeenCalled();

  // Offline there is no ad for anyone, so this is a network that does not reach our server.
  ports.purchaseApi.down = true;
  for (let report = 0; report < 3; report++) await act(async () => ports.network.setOnline(true));
  await press('Back');
  expect(ad()).toBeNull();
  await waitFor(() => expect(ports.purchaseApi.entitlement).toHaveBeenCalledTimes(1));
});

test('Lapsed premium', async () => {
  const { ports } = await launch({ seed: (app) => addProjects(app, 4) });
  await press(/^Job 3, /);
  await screen.findByText('No photos yet');
  await press('Open camera');
  await press('Take photo');
  expect(ad()).toBeNull();
  await find('Last capture');
  await press('Close camera');
  await find(/^Photo, /);
  expect(ad()).not.toBeNull();
  await press('Back');
  await press('New project');
  await upgradeOpens();
  expect(await itemCounts(ports)).toEqual({ 'Job 1': 0, 'Job 2': 0, 'Job 3': 1, 'Job 4': 0 });
});

test('the plan is checked once a day, and an answer of free ends Premium', async () => {
  const { ports, returnOnDay } = await launchWithClock();
  ports.purchaseApi.verdict = FREE;
  await returnOnDay(0.99);
  await launch({ ports });
  expect(ports.purchaseApi.entitlement).not.toHaveBeenCalled();
  await returnOnDay(1);
  await screen.findByText(/^Premium has ended/);
  await launch({ ports });
  expect(ad()).not.toBeNull();
  expect(ports.purchaseApi.entitlement).toHaveBeenCalledTimes(1);
});

test('failed checks end Premium only after 30 days, and a good one brings it back', async () => {
  const { ports, returnOnDay } = await launchWithClock();
  ports.purchaseApi.down = true;
  await returnOnDay(29.9);
  await waitFor(() => expect(ports.purchaseApi.entitlement).toHaveBeenCalled());
  await launch({ ports });
  expect(ad()).toBeNull();
  await returnOnDay(30);
  await screen.findByText(/couldn't be checked for 30 days/);
  expect(ad()).not.toBeNull();
  ports.purchaseApi.down = false;
  await returnOnDay(31);
  await waitFor(() => expect(ad()).toBeNull());
});

test('a decline or a cancelled sheet stays free, and a pending payment unlocks when it clears', async () => {
  const { payments, purchaseApi } = await openUpgrade({ seed: signIn });
  payments.unpaid = 'declined';
  await press('Buy');
  await screen.findByText('Payment declined');
  payments.unpaid = 'cancelled';
  await press('Buy');
  expect(screen.queryByRole('alert')).toBeNull();
  payments.unpaid = 'pending';
  await press('Buy');
  await screen.findByText(/payment is pending/);
  expect(purchaseApi.confirm).not.toHaveBeenCalled();
  await act(async () => payments.clearPending());
  await screen.findByText('Premium active');
});

test('stopped between paying and confirming, the next start finishes it with one charge', async () => {
  const ports = await openUpgrade({ seed: signIn });
  ports.purchaseApi.confirm.mockRejectedValueOnce(new UserError('Too slow.')).mockImplementationOnce(never);
  await press('Buy');
  await screen.findByText(/^Too slow\. You won't be charged twice/);
  await press('Try again');
  await waitFor(() => expect(ports.purchaseApi.confirm).toHaveBeenCalledTimes(2));
  expect(ports.payments.charges).toMatchObject([{ finished: false }]);

  await launch({ ports });
  await screen.findByText('Your purchase is complete.');
  expect(ad()).toBeNull();
  expect(ports.payments.charges).toMatchObject([{ finished: true }]);
});

test('an account that has bought elsewhere is not charged again', async () => {
  const ports = await openUpgrade({ seed: signIn });
  ports.purchaseApi.verdict = PREMIUM;
  await press('Buy');
  await screen.findByText('Premium active');
  expect(ports.payments.charges).toEqual([]);
});

test("another account's payment is offered once in the background, and Restore says why it fails", async () => {
  const ports = testPorts();
  await ports.payments.pay();
  ports.purchaseApi.confirm.mockRejectedValue(new RefusedPaymentError('It belongs to another account.'));
  await openUpgrade({ ports, seed: signIn });
  await enterPhase(ports, 'background', 'active');
  await press('Restore');
  await screen.findByText('It belongs to another account.');
  expect(screen.queryByText('Try again')).toBeNull();
  expect(ports.purchaseApi.confirm).toHaveBeenCalledTimes(2);

  ports.purchaseApi.confirm.mockResolvedValue(PREMIUM);
  await press('Restore');
  await screen.findByText('Premium active');
});

test('a slow check neither undoes a purchase nor outlives a sign-out', async () => {
  const ports = testPorts();
  const [beforeBuying, beforeLeaving] = [0, 1].map(() => {
    const gate = { answer: () => new Promise((resolve) => (gate.open = resolve)) };
    return gate;
  });
  ports.purchaseApi.entitlement.mockImplementationOnce(beforeBuying.answer);
  await openUpgrade({ ports, seed: signIn });
  await press('Buy');
  await screen.findByText('Premium active');
  ports.purchaseApi.down = true;
  await act(async () => beforeBuying.open(FREE));
  await launch({ ports });
  expect(ad()).toBeNull();

  ports.purchaseApi.entitlement.mockImplementationOnce(beforeLeaving.answer);
  await press('Settings');
  await press('Restore purchase');
  await press('Sign out');
  await screen.findByText(/returns to the free plan/);
  await press('Sign out');
  await screen.findByText('Free');
  await act(async () => beforeLeaving.open(PREMIUM));
  await launch({ ports });
  expect(ad()).not.toBeNull();
});

test('Upgrade says what this camera lacks, and offers to check one that it cannot see', async () => {
  const ports = testPorts();
  ports.camera.abilities.back = null;
  await openUpgrade({ ports });
  await find('Check this camera');
  ports.camera.abilities.back = { ...PLAIN_CAMERA, hdr: 'auto' };
  await press('Check this camera');
  await screen.findByLabelText(/^HDR photos\. HDR Auto/);
  await screen.findByLabelText(/^4K video\. Not available/);
  await screen.findByLabelText(/^Manual controls\. Exposure compensation only/);
});

test('a build without a server says so, and offers no sign-in or purchase', async () => {
  const ports = testPorts();
  ports.auth.unavailable = 'Accounts are unavailable.';
  await openUpgrade({ ports });
  await screen.findByText('Accounts are unavailable.');
  expect(
    screen.queryByText(/^(Buy|Restore|Restore purchase|Sign in)$/, { includeHiddenElements: true }),
  ).toBeNull();
});
