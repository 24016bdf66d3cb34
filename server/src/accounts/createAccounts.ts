import type { Session } from '@photo-organizer/api';
import { isAPIError } from 'better-auth/api';
import type { Database } from '../db/database';
import { Refusal } from '../Refusal';
import { createAuth, RESET_CODE_MINUTES } from './createAuth';
import type { Mailer } from './mailer';

/** better-auth's error codes, in our words. */
const REFUSALS: Record<string, [Refusal['code'], string]> = {
  INVALID_EMAIL_OR_PASSWORD: ['wrong_password', 'The email or password is wrong.'],
  INVALID_PASSWORD: ['wrong_password', 'The password is wrong.'],
  INVALID_OTP: ['wrong_code', 'That code is wrong. Check the newest email.'],
  OTP_EXPIRED: ['wrong_code', 'That code has expired. Ask for a new one.'],
  TOO_MANY_ATTEMPTS: ['wrong_code', 'That code was tried too often. Ask for a new one.'],
};

function refuse(failure: unknown): never {
  const known = isAPIError(failure) && REFUSALS[failure.body?.code ?? ''];
  throw known ? new Refusal(...known) : failure;
}

function sessionOf(reply: { headers: Headers; response: { user: { id: string; email: string } } }): Session {
  const token = reply.headers.get('set-auth-token');
  if (!token) throw new Error('better-auth issued no signed token');
  return { uid: reply.response.user.id, email: reply.response.user.email, token };
}

const bearing = (token: string) => new Headers({ Authorization: `Bearer ${token}` });

const resetMail = (to: string, code: string) => ({
  to,
  subject: 'Reset your Photo Organizer password',
  text: `Your code is ${code}. Type it into the app within ${RESET_CODE_MINUTES} minutes.\n\nIf you did not ask for it, ignore this email.`,
});

export function createAccounts({ db, pool }: Database, secret: string, mailer?: Mailer) {
  const auth = createAuth(pool, secret);

  const find = (email: string) =>
    db.selectFrom('user').select('id').where('email', '=', email).executeTakeFirst();

  return {
    signUp: (email: string, password: string) =>
      auth
        .signUpEmail({ body: { email, password, name: '' }, returnHeaders: true })
        .then(sessionOf, async (failure: unknown) => {
          // Asking the table also covers two sign-ups that race, for which better-auth has no code.
          if (await find(email))
            throw new Refusal('email_taken', 'That email already has an account. Sign in instead.');
          throw failure;
        }),

    signIn: (email: string, password: string) =>
      auth.signInEmail({ body: { email, password }, returnHeaders: true }).then(sessionOf, refuse),

    signOut: (token: string) => auth.signOut({ headers: bearing(token) }),

    authenticate: async (token: string): Promise<Session> => {
      const found = await auth.getSession({ headers: bearing(token) });
      if (!found) throw new Refusal('signed_out', 'You are signed out. Sign in and try again.');
      return { uid: found.user.id, email: found.user.email, token };
    },

    sendResetCode: async (email: string) => {
      if (!mailer) throw new Refusal('unavailable', 'Password reset is unavailable on this server.');
      if (!(await find(email))) return;
      const code = await auth.createVerificationOTP({ body: { email, type: 'forget-password' } });
      await mailer(resetMail(email, code)).catch((cause: unknown) => {
        throw new Refusal('unavailable', "The email couldn't be sent. Try again later.", { cause });
      });
    },

    resetPassword: (email: string, otp: string, password: string) =>
      auth.resetPasswordEmailOTP({ body: { email, otp, password } }).catch(refuse),

    remove: (token: string, password: string) =>
      auth.deleteUser({ headers: bearing(token), body: { password } }).catch(refuse),
  };
}

export type Accounts = ReturnType<typeof createAccounts>;
