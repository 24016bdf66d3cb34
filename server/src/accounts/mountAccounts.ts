import { routes } from '@photo-organizer/api';
import type { Router } from '../http/createRouter';
import type { Throttle } from '../http/throttle';
import type { Accounts } from './createAccounts';

export function mountAccounts(on: Router, accounts: Accounts, throttle: Throttle) {
  /** Counted before it is tried, so that guesses sent all at once cannot pass the limit. */
  async function guess<T>(email: string, attempt: () => Promise<T>) {
    await throttle.count('password', email);
    const result = await attempt();
    await throttle.forgive('password', email);
    return result;
  }

  on(routes.signUp, async ({ body, client }) => {
    await throttle.count('client', client);
    return accounts.signUp(body.email, body.password);
  });

  on(routes.signIn, async ({ body, client }) => {
    await throttle.count('client', client);
    return guess(body.email, () => accounts.signIn(body.email, body.password));
  });

  on(routes.signOut, async ({ session }) => {
    await accounts.signOut(session.token);
    return {};
  });

  on(routes.sendResetCode, async ({ body, client }) => {
    await throttle.count('client', client);
    await throttle.count('resetMail', body.email);
    await accounts.sendResetCode(body.email);
    return {};
  });

  on(routes.resetPassword, async ({ body: { email, code, password }, client }) => {
    await throttle.count('client', client);
    await accounts.resetPassword(email, code, password);
    // The owner gets back in, whatever someone else has been guessing.
    await throttle.forgive('password', email);
    return accounts.signIn(email, password);
  });

  on(routes.deleteAccount, async ({ body, session }) => {
    await guess(session.email, () => accounts.remove(session.token, body.password));
    return {};
  });
}
