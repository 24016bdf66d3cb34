import { routes } from '@photo-organizer/api';
import assert from 'node:assert/strict';
import { on, once } from 'node:events';
import fs from 'node:fs';
import http from 'node:http';
import os from 'node:os';
import path from 'node:path';
import { after, test } from 'node:test';
import sharp from 'sharp';
import { administer, createTemporaryDatabase } from '../../dev/server/postgres.mts';
import { startDevServer } from '../../dev/server/startDevServer.mts';
import { readSettings, serverSettings } from '../src/settings';
import { appStoreDouble, BUNDLE_ID, PURCHASED_AT, transaction } from './support/appStore';
import { assertRefused, clientOf, PASSWORD } from './support/client';
import { run, startProcess } from './support/processes';
import { SECRET } from './support/testServer';

const folder = fs.mkdtempSync(path.join(os.tmpdir(), 'photo-organizer-'));
function file(name, content) {
  fs.writeFileSync(path.join(folder, name), content);
  return path.join(folder, name);
}

const apple = await appStoreDouble();
const database = await createTemporaryDatabase();
const required = { DATABASE_URL: database.url, PORT: '0', AUTH_SECRET: SECRET };
const settings = {
  ...required,
  APP_STORE_BUNDLE_ID: BUNDLE_ID,
  APP_STORE_ROOT_CERTIFICATE: file('root.cer', Buffer.from(apple.root.certificate.rawData)),
};

// All three start on the empty database at once, and so race to migrate it.
const [development, ...copies] = await Promise.all([
  startDevServer(database.url),
  startProcess(settings),
  startProcess(settings),
]);
const clients = copies.map(({ url }) => clientOf(url));
const [{ call, signUp, url }] = clients;

after(async () => {
  await Promise.all([development, ...copies].map((server) => server.stop()));
  await database.drop();
  fs.rmSync(folder, { recursive: true });
});

test('50 simultaneous confirmations of one order, across two processes, grant once', async () => {
  const { token, openOrder } = await signUp();
  const id = await openOrder();
  const body = await apple.confirmation(transaction({ appAccountToken: id }));
  const replies = await Promise.all(
    Array.from({ length: 50 }, (_, index) =>
      clients[index % 2].call(routes.confirmOrder, { token, id, body }),
    ),
  );
  for (const reply of replies) assert.deepEqual(reply.body, { plan: 'premium', purchasedAt: PURCHASED_AT });
  assert.deepEqual(await development.db.selectFrom('purchase').select('orderId').execute(), [
    { orderId: id },
  ]);
});

test("it accepts none of development's tokens, confirmations or routes", async () => {
  const developer = await clientOf(development.url).signUp();
  assertRefused(await call(routes.entitlement, developer), 401, 'signed_out');
  const user = await signUp();
  assertRefused(await user.confirm({ store: 'stand-in', proof: await user.openOrder() }), 503, 'unavailable');
  assertRefused(await call({ method: 'POST', path: '/dev/refund' }, user), 404, 'not_found');
  assert.equal(await user.plan(), 'free');
});

test('mail and a store without their settings answer that they are unavailable', async () => {
  const user = await signUp();
  assertRefused(await call(routes.sendResetCode, { body: { email: user.email } }), 503, 'unavailable');
  assertRefused(
    await call(routes.openOrder, { ...user, body: { store: 'google-play' } }),
    503,
    'unavailable',
  );
  assertRefused(await user.confirm({ store: 'google-play', proof: 'token' }), 503, 'unavailable');
});

test('with the database down it answers 503, and recovers by itself', async () => {
  const { token, email } = await signUp();
  const statuses = async () =>
    (
      await Promise.all([
        call(routes.health),
        call(routes.ads),
        call(routes.entitlement, { token }),
        call(routes.signIn, { body: { email, password: PASSWORD } }),
      ])
    ).map(({ status }) => status);

  await administer(`alter database ${database.name} allow_connections false`);
  await administer('select pg_terminate_backend(pid) from pg_stat_activity where datname = $1', [
    database.name,
  ]);
  assert.deepEqual(await statuses(), [503, 503, 503, 503]);
  await administer(`alter database ${database.name} allow_connections true`);
  assert.deepEqual(await statuses(), [200, 200, 200, 200]);
});

test('a missing or bad setting stops it with one line that names it', async () => {
  for (const [change, message] of [
    [{ DATABASE_URL: ' ' }, /^DATABASE_URL is not set\.$/],
    [
      { DATABASE_URL: 'mysql://pat:hunter2@localhost/x' },
      /^DATABASE_URL must be like postgres:(?!.*hunter2)/,
    ],
    [{ PORT: 'eighty' }, /^PORT must be a whole number/],
    [{ AUTH_SECRET: 'stand-in secret' }, /^AUTH_SECRET must be at least 32 random characters\.$/],
    [{ ALLOWED_ORIGINS: 'app.example' }, /^ALLOWED_ORIGINS must be a list/],
    [{ SMTP_URL: 'smtp://localhost' }, /^MAIL_FROM must be set together with SMTP_URL\.$/],
    [{ APP_STORE_ROOT_CERTIFICATE: file('empty.cer', '') }, /^APP_STORE_ROOT_CERTIFICATE must be the path/],
    [{ GOOGLE_PLAY_KEY_FILE: file('key.json', '{}') }, /^GOOGLE_PLAY_KEY_FILE must be the path/],
  ])
    assert.throws(() => readSettings(serverSettings, { ...required, ...change }), { message });

  const typed = readSettings(serverSettings, {
    ...required,
    ALLOWED_ORIGINS: 'https://A.example/, http://localhost:8081',
  });
  assert.deepEqual(typed.ALLOWED_ORIGINS, ['https://a.example', 'http://localhost:8081']);

  const stopped = await run('src/main.ts', {
    ...required,
    DATABASE_URL: database.url.replace(database.name, `${database.name}_gone`),
  });
  assert.equal(stopped.code, 1);
  assert.match(stopped.stdout + stopped.stderr, /^DATABASE_URL names a database that cannot be used: .*\n$/);
});

test('the ads command adds, lists and removes the banners that are served', async () => {
  const ads = (...args) => run('src/ads/command.ts', { DATABASE_URL: database.url, INIT_CWD: folder }, args);
  const image = await sharp({ create: { width: 640, height: 100, channels: 3, background: 'teal' } })
    .png()
    .toBuffer();
  file('banner.png', image);
  const ad = { link: 'https://shop.example/ladders', description: 'Ladders, 20% off' };

  const id = (await ads('add', 'banner.png', ad.link, ad.description)).stdout.trim();
  assert.deepEqual((await call(routes.ads)).body.ads, [{ id, ...ad }]);
  assert.equal((await ads('list')).stdout, `${id}\t${ad.link}\t${ad.description}\n`);
  const served = await fetch(`${url}/ads/${id}/image`);
  assert.equal(served.headers.get('Content-Type'), 'image/png');
  assert.deepEqual(Buffer.from(await served.arrayBuffer()), image);

  await assert.rejects(development.ads.add(image, { ...ad, link: 'http://shop.example' }), /https/);
  await assert.rejects(
    development.ads.add(Buffer.from('<svg width="1" height="1"/>'), ad),
    /PNG, JPEG or WebP/,
  );
  await assert.rejects(development.ads.add(Buffer.concat([image], 200_001), ad), /over 200 kB/);
  await assert.rejects(development.ads.remove('7'), /no ad with that id/);

  await ads('remove', id);
  assert.deepEqual((await call(routes.ads)).body.ads, []);
});

test('on SIGTERM it finishes the request under way and exits cleanly', async () => {
  const copy = copies[1];
  const request = http.request(copy.url + routes.signUp.path, {
    method: 'POST',
    headers: { Expect: '100-continue' },
  });
  await once(request, 'continue');
  const lines = on(copy.lines, 'line');
  const exitCode = copy.stop();
  for await (const [line] of lines) if (JSON.parse(line).msg === 'stopping') break;

  request.end(JSON.stringify({ email: 'last@example.com', password: PASSWORD }));
  const [response] = await once(request, 'response');
  assert.deepEqual([response.resume().statusCode, await exitCode], [200, 0]);
});
