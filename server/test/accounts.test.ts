import { routes } from '@photo-organizer/api';
import { sql } from 'kysely';
import assert from 'node:assert/strict';
import { once } from 'node:events';
import { text } from 'node:stream/consumers';
import { after, test } from 'node:test';
import { SMTPServer } from 'smtp-server';
import { createSmtpMailer } from '../src/accounts/mailer';
import { assertRefused, PASSWORD } from './support/client';
import { testServer } from './support/testServer';

const mails = [];
const mailbox = new SMTPServer({
  disabledCommands: ['AUTH', 'STARTTLS'],
  disableReverseLookup: true,
  onRcptTo: ({ address }, _session, done) =>
    done(address.startsWith('bounce') ? new Error(`No room for ${address}`) : null),
  async onData(stream, { envelope }, done) {
    mails.push({ to: envelope.rcptTo[0].address, code: /code is (\d{6})/.exec(await text(stream))[1] });
    done();
  },
});
const smtp = mailbox.listen(0, '127.0.0.1');
await once(smtp, 'listening');
after(() => mailbox.close());

const { call, signUp, db, ledger, logged, url } = await testServer({
  mailer: createSmtpMailer(`smtp://127.0.0.1:${smtp.address().port}`, 'help@example.com'),
  allowedOrigins: ['https://app.example'],
});

const signIn = (email, password, from) => call(routes.signIn, { body: { email, password }, from });
const askCode = (email, from) => call(routes.sendResetCode, { body: { email }, from });
const reset = (email, code) =>
  call(routes.resetPassword, { body: { email, code, password: 'a new password' } });
const statusesOf = async (count, request) =>
  (await Promise.all(Array.from({ length: count }, (_, index) => request(index))))
    .map(({ status }) => status)
    .sort();

test('an address typed with capitals or spaces is the same account', async () => {
  const user = await signUp(" Pat.O'Brien+jobs@Example.COM\u00a0");
  assert.equal(user.email, "pat.o'brien+jobs@example.com");
  assert.equal((await signIn("PAT.O'BRIEN+JOBS@example.com ", PASSWORD)).body.uid, user.uid);
  assertRefused(
    await call(routes.signUp, { body: { email: user.email, password: PASSWORD } }),
    409,
    'email_taken',
  );
});

test('sign-ups that race make one account', async () => {
  const body = { email: 'twice@example.com', password: PASSWORD };
  assert.deepEqual(await statusesOf(2, () => call(routes.signUp, { body })), [200, 409]);
});

test('signing out ends that session alone', async () => {
  const user = await signUp();
  const { token } = (await signIn(user.email, PASSWORD)).body;
  await call(routes.signOut, { token });
  assertRefused(await call(routes.entitlement, { token }), 401, 'signed_out');
  assert.equal(await user.plan(), 'free');
});

test('guessing is throttled from any address, and an emailed code lets the owner back in, once', async () => {
  const { email, token } = await signUp();
  const guesses = await statusesOf(12, (index) => signIn(email, `guess ${index}`));
  assert.deepEqual(guesses, [...Array(10).fill(401), 429, 429]);
  const refused = await signIn(email.toUpperCase(), PASSWORD);
  assertRefused(refused, 429, 'throttled');
  assert.ok(Number(refused.headers.get('Retry-After')) > 0);

  await askCode(email);
  const { to, code } = mails.at(-1);
  assert.equal(to, email);
  const fresh = await reset(email, ` ${code.slice(0, 3)} ${code.slice(3)}`);
  assert.equal((await call(routes.entitlement, { token: fresh.body.token })).status, 200);
  assertRefused(await call(routes.entitlement, { token }), 401, 'signed_out');
  assertRefused(await signIn(email, PASSWORD), 401, 'wrong_password');
  assertRefused(await reset(email, code), 400, 'wrong_code');
});

test('a code dies of three wrong tries or of age, and an address gets three an hour', async () => {
  const { email } = await signUp();
  await askCode(email);
  const wrong = mails.at(-1).code === '000000' ? '111111' : '000000';
  for (let tries = 0; tries < 3; tries++) assertRefused(await reset(email, wrong), 400, 'wrong_code');
  assertRefused(await reset(email, mails.at(-1).code), 400, 'wrong_code');

  await askCode(email);
  await sql`update verification set "expiresAt" = now() - interval '1 minute'`.execute(db);
  assert.match((await reset(email, mails.at(-1).code)).body.message, /expired/);

  assert.deepEqual(await statusesOf(2, () => askCode(email)), [200, 429]);
  assert.equal((await reset(email, mails.at(-1).code)).status, 200);
});

test('an unknown address gets no mail, and a mail that fails is reported', async () => {
  const sent = mails.length;
  assert.equal((await askCode('nobody@example.com')).status, 200);
  assert.equal(mails.length, sent);
  assertRefused(await reset('nobody@example.com', '123456'), 400, 'wrong_code');
  assertRefused(await askCode((await signUp('bounce@example.com')).email), 503, 'unavailable');
});

test('one client is throttled across emails, whatever it claims to be forwarded for', async () => {
  const statuses = await statusesOf(31, (index) =>
    askCode(`n${index}@example.com`, `10.0.0.${index}, 2001:db8::${index}`),
  );
  assert.deepEqual(statuses, [...Array(30).fill(200), 429]);
});

test('deleting an account takes its password, and leaves no row of it', async () => {
  const user = await signUp();
  await ledger.openOrder(user.uid);
  await askCode(user.email);
  assertRefused(await user.remove('not my password'), 401, 'wrong_password');
  assertRefused(await user.remove(''), 400, 'invalid');
  assert.equal((await user.remove()).status, 200);
  assertRefused(await call(routes.entitlement, user), 401, 'signed_out');
  for (const { name } of await db.introspection.getTables()) {
    const rows = JSON.stringify(await db.selectFrom(name).selectAll().execute());
    assert.ok(!rows.includes(user.uid) && !rows.includes(user.email), name);
  }
});

test('a stored session names no device, and its token is useless as stored', async () => {
  const { uid } = await signUp();
  const stored = await db.selectFrom('session').selectAll().where('userId', '=', uid).executeTakeFirst();
  assert.ok(!stored.ipAddress && !stored.userAgent);
  for (const route of Object.values(routes).filter(({ signedIn }) => signedIn)) {
    for (const token of [undefined, 'fake', stored.token, `${stored.token}.forged`, '%E0.%'])
      assertRefused(await call(route, { token, id: uid }), 401, 'signed_out');
  }
});

test('bad requests get a 4xx that names the cause and repeats nothing', async () => {
  const email = 'pat@example.com';
  for (const [body, status, message] of [
    ['{"email":', 400, 'The body must be JSON.'],
    ['"hunter22"', 400, 'body: Send a JSON object with: email, password.'],
    [{ email }, 400, 'password: Send a JSON object with: email, password.'],
    [{ email, password: 12345678 }, 400, 'password: It must be text.'],
    [{ email, password: 'short' }, 400, 'password: Use at least 8 characters.'],
    [{ email, password: 'x'.repeat(129) }, 400, 'password: A password has at most 128 characters.'],
    [
      { email: 'pat\0@example.com', password: PASSWORD },
      400,
      'email: Enter an email address like name@example.com.',
    ],
    [{ email, password: 'x'.repeat(70_000) }, 413, 'The body is over 64 kB.'],
  ]) {
    const reply = await call(routes.signUp, { body });
    assert.deepEqual([reply.status, reply.body.message], [status, message]);
  }
  assertRefused(await call({ method: 'POST', path: '/api/auth/sign-in/email' }), 404, 'not_found');
});

test('only the listed origins may call from a browser', async () => {
  async function allowed(Origin) {
    const headers = { Origin, 'Access-Control-Request-Method': 'GET' };
    return (await fetch(`${url}/entitlement`, { method: 'OPTIONS', headers })).headers.get(
      'Access-Control-Allow-Origin',
    );
  }
  assert.equal(await allowed('https://app.example'), 'https://app.example');
  assert.equal(await allowed('https://other.example'), null);
});

test('the OpenAPI description carries the rules that the forms use', async () => {
  const { paths } = await (await fetch(`${url}/openapi.json`)).json();
  assert.equal(Object.keys(paths).length, Object.keys(routes).length + 1);
  const { schema } = paths['/account/sign-up'].post.requestBody.content['application/json'];
  assert.deepEqual(schema.properties.password, { type: 'string', minLength: 8, maxLength: 128 });
  assert.deepEqual(paths['/orders/{id}/confirmation'].post.security, [{ session: [] }]);
});

test('the log is JSON, with no password, token or email address', async () => {
  const user = await signUp();
  await user.plan();
  assert.ok(
    logged
      .map((line) => JSON.parse(line))
      .some((line) => line.route === '/entitlement' && line.status === 200),
  );
  for (const secret of [PASSWORD, user.token.split('.')[0], '@example.com'])
    assert.ok(!logged.join().includes(secret), secret);
});
