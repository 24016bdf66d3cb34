import { serve } from '@hono/node-server';
import { Hono } from 'hono';
import { jwtVerify } from 'jose';
import { generateKeyPairSync, randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { after } from 'node:test';
import { PURCHASED_AT } from './appStore';

export const PACKAGE = 'app.photoorganizer';
const PURCHASES = `/androidpublisher/v3/applications/${PACKAGE}/purchases`;

/** Google's token endpoint and the three methods of the Play developer API that we call, on loopback. */
export async function googlePlayDouble() {
  const { privateKey, publicKey } = generateKeyPairSync('rsa', { modulusLength: 2048 });
  const purchases = new Map();
  const voided = [];
  const state = { signIns: 0, failing: [] };
  const app = new Hono();

  app.post('/token', async (context) => {
    const { grant_type, assertion } = await context.req.parseBody();
    const expected = { issuer: key.client_email, audience: key.token_uri, algorithms: ['RS256'] };
    const { payload } = await jwtVerify(assertion, publicKey, expected);
    const isRight =
      grant_type === 'urn:ietf:params:oauth:grant-type:jwt-bearer' &&
      payload.scope === 'https://www.googleapis.com/auth/androidpublisher' &&
      payload.exp - payload.iat <= 3600;
    if (!isRight) throw new Error('invalid_grant');
    state.signIns++;
    return context.json({ access_token: 'access', token_type: 'Bearer', expires_in: 3599 });
  });

  app.use(async (context, next) => {
    if (state.failing.includes(context.req.method)) return context.json({ error: { code: 503 } }, 503);
    if (context.req.header('Authorization') !== 'Bearer access')
      return context.json({ error: { code: 401 } }, 401);
    return next();
  });

  app.get(`${PURCHASES}/products/premium/tokens/:token`, (context) => {
    const purchase = purchases.get(context.req.param('token'));
    return purchase ? context.json(purchase) : context.json({ error: { code: 400 } }, 400);
  });

  app.post(`${PURCHASES}/products/premium/tokens/:action`, (context) => {
    purchases.get(/^(.+):acknowledge$/.exec(context.req.param('action'))[1]).acknowledgementState = 1;
    return context.body(null, 204);
  });

  // One to a page, and no list at all when it is empty.
  app.get(`${PURCHASES}/voidedpurchases`, (context) => {
    const index = Number(context.req.query('token') ?? 0);
    return context.json({
      voidedPurchases: voided[index] && [voided[index]],
      tokenPagination: voided[index + 1] && { nextPageToken: String(index + 1) },
    });
  });

  app.onError((failure, context) => context.json({ error: failure.message }, 400));

  const server = serve({ fetch: app.fetch, hostname: '127.0.0.1', port: 0 });
  await once(server, 'listening');
  after(() => server.close().closeAllConnections());
  const url = `http://127.0.0.1:${server.address().port}`;
  const key = { client_email: 'play@example.com', private_key: privateKey, token_uri: `${url}/token` };
  const purchaseTimeMillis = String(Date.parse(PURCHASED_AT));

  return {
    url,
    key,
    state,
    purchases,
    sell(fields = {}) {
      const proof = `abcdefgh.AO-J1O_${randomUUID()}`;
      purchases.set(proof, { purchaseTimeMillis, purchaseState: 0, acknowledgementState: 0, ...fields });
      return { store: 'google-play', proof };
    },
    refund: ({ proof }) =>
      voided.push({ purchaseToken: proof, purchaseTimeMillis, voidedTimeMillis: String(Date.now()) }),
  };
}
