import { expect } from '@playwright/test';
import { randomUUID } from 'node:crypto';

export const PASSWORD = 'correct horse';

/** Signs up and buys Premium on the server, as another device would. Returns the session. */
export async function createPremiumAccount(app) {
  async function post(path, data, token = '') {
    const response = await app.page.request.post(`/api${path}`, {
      data,
      headers: { Authorization: `Bearer ${token}` },
    });
    await expect(response).toBeOK();
    return response.json();
  }
  const session = await post('/account/sign-up', {
    email: `${randomUUID()}@example.com`,
    password: PASSWORD,
  });
  const { orderId } = await post('/orders', { store: 'stand-in' }, session.token);
  await post(`/orders/${orderId}/confirmation`, { store: 'stand-in', proof: orderId }, session.token);
  return session;
}

/** Signs the app in to a Premium account, in either build. It reloads the page, and ends on Projects. */
export async function makePremium(app) {
  const session = JSON.stringify(await createPremiumAccount(app));
  await app.page.evaluate((value) => localStorage.setItem('session', value), session);
  await app.page.goto('/upgrade');
  await app.text('Premium active').waitFor();
  await app.press('Done');
  await app.control('New project').waitFor();
}
