import { exitWith, reasonOf } from '@photo-organizer/server/src/failures';
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createRequire } from 'node:module';
import net from 'node:net';
import { ensureDatabase } from '../server/postgres.mts';
import { seed, TEST_ACCOUNT } from '../server/seed.mts';
import { startDevServer } from '../server/startDevServer.mts';

async function freePort(setting: string, fallback: number): Promise<number> {
  try {
    const probe = net.createServer().listen(Number(process.env[setting] || fallback), 'localhost');
    await once(probe, 'listening');
    const { port } = probe.address() as net.AddressInfo;
    await once(probe.close(), 'close');
    return port;
  } catch (failure) {
    return exitWith(`Set ${setting} to a free port: ${reasonOf(failure)}`);
  }
}

async function startAccounts(appPort: number) {
  const databaseUrl = await ensureDatabase('photo_organizer_dev').catch((failure: unknown) => {
    console.log(
      `PostgreSQL did not answer (${reasonOf(failure)}), so accounts and ads are off. Check DATABASE_URL.`,
    );
  });
  if (!databaseUrl) return null;
  const server = await startDevServer(databaseUrl, {
    port: await freePort('API_PORT', 0),
    allowedOrigins: [`http://localhost:${appPort}`, `http://127.0.0.1:${appPort}`],
  });
  await seed(server);
  console.log(`Server:       ${server.url}`);
  console.log(`Test account: ${TEST_ACCOUNT.email}, password ${TEST_ACCOUNT.password}`);
  return server;
}

const appPort = await freePort('APP_PORT', 8081);
const server = await startAccounts(appPort).catch(exitWith);
console.log(`App:          http://localhost:${appPort}\n`);

const require = createRequire(import.meta.url);
// Expo calls Promise.withResolvers, which Node 20 lacks, whenever a bundle is asked for a second time.
const expoCli = ['--require', require.resolve('@ungap/with-resolvers'), require.resolve('expo/bin/cli')];
const expo = spawn(process.execPath, [...expoCli, 'start', '--localhost', '--port', String(appPort)], {
  cwd: new URL('..', import.meta.url),
  stdio: 'inherit',
  env: {
    // Serving the app needs neither the internet nor Expo's desktop tools.
    EXPO_OFFLINE: '1',
    EXPO_UNSTABLE_HEADLESS: '1',
    EXPO_NO_TELEMETRY: '1',
    ...process.env,
    EXPO_PUBLIC_API_URL: server?.url ?? '',
  },
});

for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(signal, () => expo.kill());
await once(expo, 'exit');
await server?.stop();
process.exitCode = expo.exitCode ?? 0;
