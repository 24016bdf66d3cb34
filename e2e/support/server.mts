import { createTemporaryDatabase } from '../../dev/server/postgres.mts';
import { startDevServer } from '../../dev/server/startDevServer.mts';

// Forked by forkServer.ts. It outlives a Ctrl-C just long enough to drop its database.
process.on('SIGINT', () => undefined);

const database = await createTemporaryDatabase();
const server = await startDevServer(database.url, {
  trustedProxies: 1,
  mailer: async (mail) => process.send({ mail }),
});
if (process.argv.includes('--seed')) await (await import('../../dev/server/seed.mts')).seed(server);

process.once('disconnect', () => server.stop().finally(database.drop));
process.send({ url: server.url });
