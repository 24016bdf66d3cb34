import { randomUUID } from 'node:crypto';
import { expectAccessible } from './support/expectAccessible';
import { forkServer } from './support/forkServer';
import { createPremiumAccount, makePremium, PASSWORD } from './support/premium';
import { test as base, expect } from './support/test';

// These tests need a banner and the mailbox, so they share a server of their own.
const test = base.extend({
  seeded: [true, { scope: 'worker' }],
  server: [
    async ({ seeded }, provide) => {
      const server = await forkServer({ seeded });
      await provide(server);
      await server.stop();
    },
    { scope: 'worker' },
  ],
  apiUrl: ({ server }, provide) => provide(server.url),
});
test.use({ build: 'dev', expectedConsole: /Failed to load resource/ });

const DAY = 24 * 60 * 60 * 1000;
const banner = (app) => app.control('Sample banner');
const upgrade = (app) => app.page.getByRole('heading', { name: 'Upgrade' });

async function submit(app, action, fields) {
  for (const [label, value] of Object.entries(fields)) await app.field(label).fill(value);
  await app.press(action);
}

async function signUp(app, email = `${randomUUID()}@example.com`) {
  await app.press('Create an account');
  await submit(app, 'Create account', { Email: email, Password: PASSWORD });
}

test('Free project limit', async ({ app, context }) => {
  await app.createProject('Kitchen');
  await app.createProject('Receipts');
  await app.press('New project');
  await expect(upgrade(app)).toBeVisible();
  await app.press('Close');
  await expect(app.control(/, 0 items/)).toHaveCount(2);

  await test.step('the banner collapses offline, and the camera button stays put', async () => {
    await expect(banner(app).locator('img')).toHaveJSProperty('naturalWidth', 960);
    await expectAccessible(app.page, 'the banner');
    const place = await app.control('Open camera').boundingBox();
    await context.setOffline(true);
    await expect(banner(app)).toBeHidden();
    expect(await app.control('Open camera').boundingBox()).toEqual(place);
    await context.setOffline(false);
    await expect(banner(app)).toBeVisible();
  });
});

test('Premium unlocks', async ({ app, page }) => {
  const sent = [];
  page.on('request', (request) => sent.push(request.url(), request.postData(), request.headers()));
  await app.createProject('Kitchen');
  await app.projectRow('Kitchen').click();
  await app.text('No photos yet').waitFor();
  await expect(banner(app)).toBeVisible();
  await app.press('Open camera');
  await app.shoot();
  await expect(banner(app)).toBeHidden();
  await app.press('Close camera', 'Back', 'Settings', 'Upgrade to Premium');

  await app.press('Developer panel', 'Decline payments', 'Developer panel', 'Buy');
  await signUp(app);
  await expect(app.text('Payment declined')).toBeVisible();
  await expectAccessible(page, 'a declined payment');
  await app.press('Developer panel', 'Decline payments', 'Developer panel');
  await Promise.all([app.text('Premium active').waitFor(), app.press('Buy')]);

  await expect(app.text(/^Bought /)).toBeVisible();
  await app.press('Back');
  await app.projectRow('Kitchen').waitFor();
  await expect(banner(app)).toBeHidden();
  const [{ path }] = await app.storedMedia();
  const [, projectId, fileName] = path.split('/');
  expect(JSON.stringify(sent)).not.toMatch(new RegExp(`Kitchen|${fileName}`));
  expect(JSON.stringify(sent)).not.toContain(projectId);
});

test('Lapsed premium', async ({ app }) => {
  await makePremium(app);
  for (const name of ['One', 'Two', 'Three', 'Four']) await app.createProject(name);
  await app.press('Developer panel', 'Refund Premium');
  await app.text(/^Refunded\./).waitFor();
  await app.press('Developer panel', 'Settings', 'Restore purchase');
  await expect(app.text('Free')).toBeVisible();

  await app.press('Back');
  await app.projectRow('Three').click();
  await app.text('No photos yet').waitFor();
  await app.press('Open camera');
  await app.shoot();
  await app.press('Close camera', 'Back');
  await expect(app.projectRow('Three')).toHaveAccessibleName(/1 item/);
  await app.press('New project');
  await expect(upgrade(app)).toBeVisible();
});

test('a confirmation that times out offers a retry, and the next start finishes it', async ({
  app,
  page,
}) => {
  await page.clock.install();
  const confirmations = [];
  await page.route('**/confirmation', (route) => {
    confirmations.push(route.request().url() + route.request().postData());
    if (confirmations.length > 2) return route.continue();
  });
  await app.press('Settings', 'Upgrade to Premium', 'Buy');
  await signUp(app);
  await expect.poll(() => confirmations).toHaveLength(1);
  await page.clock.fastForward(20_000);
  await expect(app.text(/taking too long.*won't be charged twice/)).toBeVisible();
  await app.press('Try again');
  await expect.poll(() => confirmations).toHaveLength(2);

  await page.reload();
  await expect(app.text('Premium active')).toBeVisible();
  expect(new Set(confirmations).size).toBe(1);
});

test.describe('the production build', () => {
  test.use({ build: 'app' });

  test('Offline premium', async ({ app, page }) => {
    await makePremium(app);
    // The page itself must still load, as an installed app does.
    await page.route('**/api/**', (route) => route.abort('internetdisconnected'));
    await page.addInitScript(() => Object.defineProperty(navigator, 'onLine', { value: false }));

    await page.clock.setSystemTime(Date.now() + 29 * DAY);
    await app.open();
    await app.press('Settings');
    await expect(app.text('Premium')).toBeVisible();

    await page.clock.setSystemTime(Date.now() + 31 * DAY);
    await page.reload();
    await expect(app.text('Free')).toBeVisible();
  });

  test('a server that never answers holds up neither start-up nor capture', async ({ app, page }) => {
    await app.press('Settings', 'Sign in');
    await page.route(/\/api\/(ads|entitlement)/, () => undefined);
    await signUp(app);
    await app.control('Sign out').waitFor();
    await Promise.all([page.waitForRequest('**/entitlement'), app.open()]);
    await app.createProject('Kitchen');
    await app.press('Open camera');
    await app.shoot();
  });

  test('a new install resets the password, restores, signs out and in, and deletes the account', async ({
    app,
    server,
  }) => {
    const { email } = await createPremiumAccount(app);
    await app.press('Settings', 'Upgrade to Premium');
    await expect(app.text(/can't be bought in a browser/)).toBeVisible();
    await expect(app.control('Buy')).toBeHidden();

    await app.press('Restore');
    await submit(app, 'Sign in', { Email: email.toUpperCase(), Password: 'forgotten' });
    await expect(app.text('The email or password is wrong.')).toBeVisible();
    await app.press('Forgot password?');
    await expectAccessible(app.page, 'asking for a code');
    await app.press('Send code');
    await expect.poll(() => server.mails).toMatchObject([{ to: email }]);
    const [code] = /\d{6}/.exec(server.mails[0].text);
    await expectAccessible(app.page, 'new password');
    await submit(app, 'Set password', { Code: code, 'New password': 'a new password' });
    await expect(app.text(/^Bought /)).toBeVisible();
    await expectAccessible(app.page, 'settings, signed in');

    await app.press('Sign out');
    await app.text('Sign out?').waitFor();
    await app.press('Sign out');
    await expect(app.text('Free')).toBeVisible();
    await app.press('Sign in');
    await submit(app, 'Sign in', { Email: email, Password: 'a new password' });
    await expect(app.text(/^Bought /)).toBeVisible();

    await app.press('Delete account');
    await submit(app, 'Delete', { Password: PASSWORD });
    await expect(app.text('The password is wrong.')).toBeVisible();
    await expectAccessible(app.page, 'deleting the account');
    await submit(app, 'Delete', { Password: 'a new password' });
    await expect(app.text('Free')).toBeVisible();
    expect(await app.page.evaluate(() => localStorage.getItem('session'))).toBeNull();
  });
});
