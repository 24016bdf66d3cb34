import { createHmac } from 'node:crypto';
import type pg from 'pg';
import { RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible';
import { Refusal } from '../Refusal';

const MINUTE = 60;

/** So many attempts in so many seconds. */
const LIMITS = {
  /** By client address, over the account routes. */
  client: { points: 30, duration: MINUTE },
  /** By email address, from wherever they come. */
  password: { points: 10, duration: 15 * MINUTE },
  resetMail: { points: 3, duration: 60 * MINUTE },
  /** By account, since a confirmation may cost a call to a store. */
  order: { points: 100, duration: 10 * MINUTE },
};

type Limit = keyof typeof LIMITS;

export class Throttled extends Refusal {
  constructor(readonly retryAfterSec: number) {
    const minutes = Math.ceil(retryAfterSec / MINUTE);
    super('throttled', `Too many attempts. Try again in ${minutes > 1 ? `${minutes} minutes` : 'a minute'}.`);
  }
}

/** Counts in the database, so that every copy of the server shares the limits. */
export function createThrottle(pool: pg.Pool, secret: string) {
  const table = { storeClient: pool, storeType: 'pool', tableName: 'throttle', tableCreated: true };
  const limiters = Object.fromEntries(
    Object.entries(LIMITS).map(([keyPrefix, limit]) => [
      keyPrefix,
      new RateLimiterPostgres({ ...table, ...limit, keyPrefix }),
    ]),
  ) as Record<Limit, RateLimiterPostgres>;
  const disguised = (who: string) => createHmac('sha256', secret).update(`throttle ${who}`).digest('hex');

  return {
    async count(limit: Limit, who: string) {
      await limiters[limit].consume(disguised(who)).catch((outcome: unknown) => {
        throw outcome instanceof RateLimiterRes
          ? new Throttled(Math.ceil(outcome.msBeforeNext / 1000))
          : outcome;
      });
    },
    async forgive(limit: Limit, who: string) {
      await limiters[limit].delete(disguised(who));
    },
  };
}

export type Throttle = ReturnType<typeof createThrottle>;
