import { getRequestListener } from '@hono/node-server';
import { once } from 'node:events';
import http from 'node:http';
import type { AddressInfo } from 'node:net';
import { createServer, type ServerOptions } from './createServer';
import { openDatabase } from './db/database';
import { reasonOf } from './failures';
import { watchRefunds } from './purchases/watchRefunds';

const REQUEST_TIMEOUT_MS = 20_000;

export interface StartOptions extends ServerOptions {
  databaseUrl: string;
  /** Every interface, if there is none. */
  host?: string;
  /** 0 takes a free one. */
  port: number;
}

/** Migrates, listens and watches for refunds. `stop` lets the requests under way finish. */
export async function startServer({ databaseUrl, host, port, ...options }: StartOptions) {
  const database = await openDatabase(databaseUrl, options.log);
  const { app, ...parts } = createServer(database, options);

  const answer = getRequestListener(app.fetch);
  const listener = http.createServer({ requestTimeout: REQUEST_TIMEOUT_MS }, (request, response) => {
    // Otherwise a kept-alive connection would hold up a shutdown after its last reply.
    response.once('close', () => listener.listening || listener.closeIdleConnections());
    void answer(request, response);
  });
  await once(listener.listen(port, host), 'listening').catch(async (failure: unknown) => {
    await database.db.destroy();
    throw new Error(`PORT and HOST name an address that cannot be used: ${reasonOf(failure)}`);
  });
  const stopWatching = watchRefunds(options.stores, parts.ledger, options.log);

  return {
    ...parts,
    db: database.db,
    port: (listener.address() as AddressInfo).port,
    stop: async () => {
      await Promise.all([once(listener.close(), 'close'), stopWatching()]);
      await database.db.destroy();
    },
  };
}
