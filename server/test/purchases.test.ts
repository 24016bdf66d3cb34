import { routes } from '@photo-organizer/api';
import assert from 'node:assert/strict';
import { X509Certificate } from 'node:crypto';
import { describe, test } from 'node:test';
import { createAppStore } from '../src/purchases/appStore/createAppStore';
import { createGooglePlay } from '../src/purchases/googlePlay/createGooglePlay';
import { watchRefunds } from '../src/purchases/watchRefunds';
import { appStoreDouble, BUNDLE_ID, PURCHASED_AT, transaction } from './support/appStore';
import { assertRefused } from './support/client';
import { googlePlayDouble, PACKAGE } from './support/googlePlay';
import { testServer } from './support/testServer';

const PREMIUM = { plan: 'premium', purchasedAt: PURCHASED_AT };

const apple = await appStoreDouble();
const google = await googlePlayDouble();
const stores = [
  createAppStore(BUNDLE_ID, new X509Certificate(apple.rootPem)),
  createGooglePlay(google.url, PACKAGE, google.key),
];
const { call, signUp, ledger, log, logged } = await testServer({ stores });

const notify = async (notification) => call(routes.appStoreNotification, { body: await notification });

describe('orders', () => {
  test('an order stays open until it is paid, and confirming again changes nothing', async () => {
    const { token, ...user } = await signUp();
    const id = await user.openOrder();
    assert.equal(await user.openOrder(), id);
    assert.equal(await user.plan(), 'free');

    const confirmation = await apple.confirmation(transaction({ appAccountToken: id }));
    assert.deepEqual((await user.confirm(confirmation, id)).body, PREMIUM);
    assert.deepEqual((await user.confirm(confirmation, id)).body, PREMIUM);
    assert.deepEqual((await user.confirm(confirmation)).body, PREMIUM);
    assert.deepEqual((await call(routes.entitlement, { token })).body, PREMIUM);
    assert.equal((await call(routes.order, { token, id })).body.status, 'paid');
    assertRefused(await call(routes.order, { token, id: "1' or '1" }), 400, 'invalid');
  });

  test("nobody can confirm or read another account's order, or use its payment", async () => {
    const [owner, other] = await Promise.all([signUp(), signUp()]);
    const id = await owner.openOrder();
    const confirmation = await apple.confirmation(transaction({ appAccountToken: id }));
    assertRefused(await call(routes.order, { token: other.token, id }), 404, 'not_found');
    assertRefused(await other.confirm(confirmation, id), 404, 'not_found');
    assertRefused(await other.confirm(confirmation), 409, 'purchase_taken');
    assertRefused(
      await other.confirm(google.sell({ obfuscatedExternalProfileId: id })),
      409,
      'purchase_taken',
    );
    assert.deepEqual([await owner.plan(), await other.plan()], ['free', 'free']);
  });

  test('one transaction unlocks one account, and another once that one is deleted', async () => {
    const users = await Promise.all([signUp(), signUp()]);
    const bought = transaction();
    const confirmation = await apple.confirmation(bought);
    const replies = await Promise.all(users.map((user) => user.confirm(confirmation)));
    assert.deepEqual(replies.map(({ status }) => status).sort(), [200, 409]);

    const [winner, loser] = replies[0].status === 200 ? users : users.toReversed();
    const restored = await apple.confirmation({ ...bought, transactionId: '2' });
    assertRefused(await loser.confirm(restored), 409, 'purchase_taken');
    await winner.remove();
    assert.deepEqual((await loser.confirm(restored)).body, PREMIUM);
  });
});

describe('App Store', () => {
  test('only its own signature on our product unlocks', async () => {
    const user = await signUp();
    const signedBy = async (flaws) =>
      (await appStoreDouble({ root: apple.root, ...flaws })).confirmation(transaction());
    const [header, , signature] = (await apple.confirmation(transaction())).proof.split('.');
    const [, otherPayload] = (await apple.confirmation(transaction())).proof.split('.');
    const impostor = { keys: apple.root.keys, certificate: { subject: 'CN=Intermediate' } };

    for (const confirmation of [
      { store: 'app-store', proof: 'not a signature' },
      { store: 'app-store', proof: [header, otherPayload, signature].join('.') },
      await signedBy({ root: undefined }),
      await signedBy({ intermediate: { ca: false } }),
      await signedBy({ intermediate: { marker: null } }),
      await signedBy({ signer: { marker: null } }),
      await signedBy({ signer: { issuer: impostor } }),
      await signedBy({ signer: { notAfter: new Date('2025-02-01') } }),
      await apple.confirmation(transaction({ bundleId: 'com.example.other' })),
      await apple.confirmation(transaction({ productId: 'stickers' })),
      await apple.confirmation(transaction({ environment: 'Xcode' })),
      await apple.confirmation(transaction({ environment: 'LocalTesting' })),
    ])
      assertRefused(await user.confirm(confirmation), 402, 'payment_invalid');

    const revoked = await apple.confirmation(transaction({ revocationDate: Date.now() }));
    assertRefused(await user.confirm(revoked), 402, 'payment_refunded');
    assert.equal(await user.plan(), 'free');
    assert.deepEqual((await user.confirm(await signedBy({}))).body, PREMIUM);
  });

  test('a refund ends Premium until it is reversed, in whatever order the news arrives', async () => {
    const user = await signUp();
    const bought = transaction({ environment: 'Sandbox' });
    const confirmation = await apple.confirmation(bought);
    await user.confirm(confirmation);

    assertRefused(
      await notify((await appStoreDouble()).notification('REFUND', bought)),
      402,
      'payment_invalid',
    );
    assert.equal((await notify(apple.notification('TEST'))).status, 200);
    await notify(apple.notification('REFUND_DECLINED', bought));
    await notify(apple.notification('REFUND', { ...bought, bundleId: 'com.example.other' }));
    assert.equal(await user.plan(), 'premium');

    const refund = await apple.notification('REFUND', { ...bought, revocationDate: Date.now() });
    await notify(refund);
    assert.equal(await user.plan(), 'free');
    assertRefused(await user.confirm(confirmation), 402, 'payment_refunded');

    await notify(apple.notification('REFUND_REVERSED', bought));
    await notify(refund);
    assert.equal(await user.plan(), 'premium');
  });

  test('a newer proof makes up for a missed refund or reversal', async () => {
    const user = await signUp();
    const bought = transaction();
    const first = await apple.confirmation(bought);
    await user.confirm(first);
    await user.confirm(await apple.confirmation({ ...bought, revocationDate: Date.now() }));
    assertRefused(await user.confirm(first), 402, 'payment_refunded');
    assert.equal(await user.plan(), 'free');
    assert.deepEqual((await user.confirm(await apple.confirmation(bought))).body, PREMIUM);
  });

  test('a refund that comes before the confirmation still counts, and a new purchase works', async () => {
    const user = await signUp();
    const bought = transaction();
    const confirmation = await apple.confirmation(bought);
    await notify(apple.notification('REFUND', bought));
    assertRefused(await user.confirm(confirmation), 402, 'payment_refunded');
    assert.deepEqual((await user.confirm(await apple.confirmation(transaction()))).body, PREMIUM);
  });
});

describe('Google Play', () => {
  const isAcknowledged = ({ proof }) => google.purchases.get(proof).acknowledgementState === 1;

  test('only a completed purchase unlocks and is acknowledged', async () => {
    const user = await signUp();
    const pending = google.sell({ purchaseState: 2 });
    assertRefused(await user.confirm(pending), 402, 'payment_pending');
    assertRefused(await user.confirm(google.sell({ purchaseState: 1 })), 402, 'payment_refunded');
    const paid = google.sell({ obfuscatedExternalProfileId: await user.openOrder() });
    for (const proof of ['unknown', '..', `${paid.proof}?again`, `x/../${paid.proof}`])
      assertRefused(await user.confirm({ store: 'google-play', proof }), 402, 'payment_invalid');

    assert.deepEqual((await user.confirm(paid)).body, PREMIUM);
    assert.deepEqual([pending, paid].map(isAcknowledged), [false, true]);
    assert.equal(google.state.signIns, 1);
  });

  test('an outage is no verdict, and a missed acknowledgement is made up', async () => {
    const user = await signUp();
    const paid = google.sell();
    google.state.failing = ['GET'];
    assertRefused(await user.confirm(paid), 503, 'unavailable');
    google.state.failing = ['POST'];
    assert.deepEqual([(await user.confirm(paid)).body, isAcknowledged(paid)], [PREMIUM, false]);
    google.state.failing = [];
    assert.deepEqual([(await user.confirm(paid)).body, isAcknowledged(paid)], [PREMIUM, true]);
    assert.ok(!logged.join().includes(paid.proof));

    const lockedOut = createGooglePlay(google.url, PACKAGE, { ...google.key, client_email: 'x@example.com' });
    await assert.rejects(lockedOut.verify(paid.proof), { code: 'unavailable' });
  });

  test('a refund on any page of the voided list ends Premium', async () => {
    const [refunded, kept] = await Promise.all([signUp(), signUp()]);
    const paid = google.sell();
    await refunded.confirm(paid);
    await kept.confirm(google.sell());
    google.refund(google.sell());
    google.refund(paid);
    await watchRefunds(stores, ledger, log)();
    assert.deepEqual([await refunded.plan(), await kept.plan()], ['free', 'premium']);
  });
});
