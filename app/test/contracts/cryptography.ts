import { bytesOf, describeOn, EVERYTHING, textOf } from './subjects';
import { chacha20poly1305 } from '@noble/ciphers/chacha.js';
import { hkdf } from '@noble/hashes/hkdf.js';
import { hmac } from '@noble/hashes/hmac.js';
import { sha256 } from '@noble/hashes/sha2.js';

const hex = (bytes) => Buffer.from(bytes).toString('hex');

/** A view into the middle of a larger buffer, as the backup's chunks are. */
const view = (text) => bytesOf(`>${text}<`).subarray(1, -1);

const KEY = view('k'.repeat(32));

// Both sides run on OpenSSL, so the answers come from elsewhere.
describeOn(EVERYTHING, 'Cryptography', (device) => {
  test('hashes and derived keys agree with another implementation', async () => {
    const { cryptography } = device;
    const hash = cryptography.createSha256();
    for (const part of ['a', '', 'bc']) await hash.update(view(part));
    expect(await hash.digest()).toBe(hex(sha256(bytesOf('abc'))));
    expect(hex(await cryptography.hmacSha256(KEY, view('abc')))).toBe(hex(hmac(sha256, KEY, bytesOf('abc'))));
    for (const salt of [view(''), view('salt')]) {
      expect(hex(await cryptography.hkdfSha256(KEY, salt, 'header'))).toBe(
        hex(hkdf(sha256, KEY, salt, bytesOf('header'), 32)),
      );
    }
  });

  test("scrypt gives RFC 7914's answer, and may use more than 32 MB", async () => {
    const stretch = (logN) => device.cryptography.scrypt(view('pleaseletmein'), view('SodiumChloride'), logN);
    expect(hex(await stretch(14))).toBe('7023bdcb3afd7348461c06cd81fd38ebfda8fbba904f8e3ea9b543f6545da1f2');
    expect(await stretch(15)).toHaveLength(32);
  });

  test('chunks are sealed with ChaCha20-Poly1305, and open only if whole', async () => {
    const { cryptography } = device;
    const chunks = ['text', ''].map((text, index) => ({
      nonce: view(`${index}`.repeat(12)),
      bytes: view(text),
    }));
    const sealed = await cryptography.seal(KEY, chunks);
    expect(sealed.map(hex)).toEqual(
      chunks.map(({ nonce, bytes }) => hex(chacha20poly1305(KEY, nonce).encrypt(bytes))),
    );

    const unseal = (...all) =>
      cryptography.unseal(
        KEY,
        all.map((bytes, index) => ({ ...chunks[index], bytes })),
      );
    expect((await unseal(...sealed)).map(textOf)).toEqual(['text', '']);
    expect(
      await unseal(
        sealed[0].map((byte) => byte ^ 1),
        sealed[1],
      ),
    ).toBeNull();
    expect(await unseal(sealed[0], sealed[1].subarray(0, 12))).toBeNull();
  });

  test('random bytes differ each time', () => {
    const [first, second] = [16, 16].map(device.cryptography.randomBytes);
    expect([first.length, hex(first) === hex(second)]).toEqual([16, false]);
  });
});
