import type { Mailer } from '@photo-organizer/server/src/accounts/mailer';
import { createLog } from '@photo-organizer/server/src/log';
import type { Store } from '@photo-organizer/server/src/purchases/Store';
import { startServer, type StartOptions } from '@photo-organizer/server/src/startServer';
import { refundRoute, STAND_IN_STORE } from '../standInStore';

/** Takes any proof for a payment. */
const standInStore: Store = {
  name: STAND_IN_STORE,
  verify: (proof) => Promise.resolve({ transactionId: proof, orderId: proof, purchasedAt: new Date() }),
};

const printMail: Mailer = ({ to, subject, text }) => {
  console.log(`\nMail to ${to}: ${subject}\n${text}\n`);
  return Promise.resolve();
};

/** The real server on loopback, with a pretend store and a mailer that prints. */
export async function startDevServer(databaseUrl: string, options: Partial<StartOptions> = {}) {
  const server = await startServer({
    databaseUrl,
    port: 0,
    // Too short for the production server to accept, so no token signed with it can work there.
    secret: 'stand-in secret',
    allowedOrigins: [],
    trustedProxies: 0,
    stores: [standInStore],
    mailer: printMail,
    log: createLog('error'),
    ...options,
    host: '127.0.0.1',
  });

  server.on(refundRoute, async ({ session }) => {
    const { numUpdatedRows } = await server.db
      .updateTable('purchase')
      .set({ refunded: true })
      .where('refunded', '=', false)
      .where('orderId', 'in', (db) => db.selectFrom('order').select('id').where('userId', '=', session.uid))
      .executeTakeFirstOrThrow();
    return { refunded: Number(numUpdatedRows) };
  });

  return { ...server, url: `http://127.0.0.1:${server.port}` };
}

export type DevServer = Awaited<ReturnType<typeof startDevServer>>;
