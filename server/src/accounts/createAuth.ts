import { MAX_PASSWORD_LENGTH, MIN_PASSWORD_LENGTH } from '@photo-organizer/api';
import { betterAuth } from 'better-auth';
import { bearer } from 'better-auth/plugins/bearer';
import { emailOTP } from 'better-auth/plugins/email-otp';
import type pg from 'pg';

export const RESET_CODE_MINUTES = 15;
const DAY_SEC = 24 * 60 * 60;

/** better-auth as a library: our routes call it, and none of its own is mounted. */
export const createAuth = (pool: pg.Pool, secret: string) =>
  betterAuth({
    database: pool,
    secret,
    advanced: { database: { generateId: 'uuid', joins: true }, ipAddress: { disableIpTracking: true } },
    telemetry: { enabled: false },
    // Its lines can hold email addresses. Its failures reach our own log as exceptions.
    logger: { disabled: true },
    emailAndPassword: {
      enabled: true,
      minPasswordLength: MIN_PASSWORD_LENGTH,
      maxPasswordLength: MAX_PASSWORD_LENGTH,
      revokeSessionsOnPasswordReset: true,
    },
    user: { deleteUser: { enabled: true } },
    // A reset code's row can outlive its account, so it must not hold the address.
    verification: { storeIdentifier: 'hashed' },
    // Far longer than the 30 days for which Premium works offline. Use renews it.
    session: { expiresIn: 365 * DAY_SEC },
    plugins: [
      // The table holds bare tokens, which are useless without the secret's signature.
      bearer({ requireSignature: true }),
      emailOTP({
        // A plain hash of six digits is undone in a moment.
        storeOTP: 'encrypted',
        expiresIn: RESET_CODE_MINUTES * 60,
        // It would hide a failure to send, so `sendResetCode` mails the code itself.
        sendVerificationOTP: () => Promise.resolve(),
      }),
    ],
  }).api;
