import { after } from 'node:test';
import { createTemporaryDatabase } from '../../../dev/server/postgres.mts';
import { createLog } from '../../src/log';
import { startServer } from '../../src/startServer';
import { clientOf } from './client';

export const SECRET = 'only for tests, and 32 characters long';

/** The server in this process, on a database of its own, until the test file ends. */
export async function testServer(options = {}) {
  const database = await createTemporaryDatabase();
  const logged = [];
  const log = createLog('info', { write: (line) => logged.push(line) });
  const server = await startServer({
    databaseUrl: database.url,
    host: '127.0.0.1',
    port: 0,
    secret: SECRET,
    allowedOrigins: [],
    trustedProxies: 1,
    stores: [],
    log,
    ...options,
  });
  after(() => server.stop().finally(database.drop));
  return { ...server, ...clientOf(`http://127.0.0.1:${server.port}`), log, logged };
}
