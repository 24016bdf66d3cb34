import { routes } from '@photo-organizer/api';
import { Hono } from 'hono';
import { bodyLimit } from 'hono/body-limit';
import { cors } from 'hono/cors';
import { routePath } from 'hono/route';
import { secureHeaders } from 'hono/secure-headers';
import type { Logger } from 'pino';
import { createAccounts } from './accounts/createAccounts';
import type { Mailer } from './accounts/mailer';
import { mountAccounts } from './accounts/mountAccounts';
import { createAds } from './ads/createAds';
import { mountAds } from './ads/mountAds';
import type { Database } from './db/database';
import { createRouter } from './http/createRouter';
import { openApi } from './http/openApi';
import { createThrottle, Throttled } from './http/throttle';
import { createLedger } from './purchases/createLedger';
import { mountPurchases } from './purchases/mountPurchases';
import type { Store } from './purchases/Store';
import { Refusal } from './Refusal';

// The largest real body is an App Store notification, which nests signed payloads and their certificates.
const MAX_BODY_KB = 64;

export interface ServerOptions {
  secret: string;
  allowedOrigins: string[];
  /** How many proxies of ours a request passes on its way in. */
  trustedProxies: number;
  stores: Store[];
  mailer?: Mailer;
  log: Logger;
}

export function createServer(database: Database, options: ServerOptions) {
  const { secret, stores, log } = options;
  const accounts = createAccounts(database, secret, options.mailer);
  const throttle = createThrottle(database.pool, secret);
  const ledger = createLedger(database.db);
  const ads = createAds(database.db);
  const app = new Hono();
  const on = createRouter(app, accounts.authenticate, options.trustedProxies);

  app.use(async (context, next) => {
    const started = performance.now();
    await next();
    // The route's pattern, and nothing that the client wrote.
    const request = { method: context.req.method, route: routePath(context, -1), status: context.res.status };
    log.info({ ...request, ms: Math.round(performance.now() - started) }, 'request');
  });
  app.use(secureHeaders({ crossOriginResourcePolicy: 'cross-origin' }));
  app.use(cors({ origin: options.allowedOrigins, allowMethods: ['GET', 'POST'], maxAge: 7200 }));
  app.use(
    bodyLimit({
      maxSize: MAX_BODY_KB * 1000,
      onError() {
        throw new Refusal('too_large', `The body is over ${MAX_BODY_KB} kB.`);
      },
    }),
  );

  on(routes.health, () => database.pool.query('select 1').then(() => ({ status: 'ok' })));
  app.get('/openapi.json', (context) => context.json(openApi));
  mountAccounts(on, accounts, throttle);
  mountPurchases(on, { ledger, stores, throttle, log });
  mountAds(app, on, ads);

  app.notFound((context) => context.json({ code: 'not_found', message: 'There is no such route.' }, 404));
  app.onError(async (failure, context) => {
    const refusal = failure instanceof Refusal ? failure : await explain(failure, database);
    if (refusal.cause) log[refusal.status < 500 ? 'warn' : 'error']({ err: refusal.cause }, refusal.message);
    if (refusal instanceof Throttled) context.header('Retry-After', String(refusal.retryAfterSec));
    return context.json({ code: refusal.code, message: refusal.message }, refusal.status);
  });

  return { app, on, accounts, ledger, ads };
}

/** A lost database shows as many kinds of error, some wrapped by libraries, so the database itself is asked. */
async function explain(cause: unknown, database: Database): Promise<Refusal> {
  return (await database.answers())
    ? new Refusal('failed', 'Something went wrong on the server. Try again.', { cause })
    : new Refusal('unavailable', 'The server is unavailable just now. Try again in a moment.', { cause });
}
