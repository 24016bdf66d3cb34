import { bytesOf, describeOn, EVERYTHING, textOf } from './subjects';
import { chacha20poly1305 } from '@noble/ciphers/chacha.js';

const hex = (bytes) => Buffer.from(bytes).toString('hex');

/** A view into the middle of a larger buffer, as the backup's chunks are. */
const view = (text) => bytesOf(`>${text}<`).subarray(1, -1);

const KEY = view('k'.repeat(32));

// Both sides run on OpenSSL, so the answers come from elsewhere.
describeOn(EVERYTHING, 'Cryptography', (device) => {
  test('hashes give the answers of FIPS 180 and RFC 4231', async () => {
    const hash = device.cryptography.createSha256();
    for (const part of ['a', '', 'bc']) await hash.update(view(part));
    expect(await hash.digest()).toBe('ba7816bf8f01cfea414140de5dae2223b00361a396177a9cb410ff61f20015ad');
    const tag = await device.cryptography.hmacSha256(view('Jefe'), view('what do ya want for nothing?'));
    expect(hex(tag)).toBe('5bdcc146bf60754e6a042426089575c75a003f089d2739839dec58b964ec3843');
  });

  test.each(['', 'salt'])('HKDF with the salt "%s" is as RFC 5869 defines it', async (salt) => {
    const { hkdfSha256, hmacSha256 } = device.cryptography;
    const defined = await hmacSha256(await hmacSha256(view(salt), KEY), view('header\x01'));
    expect(hex(await hkdfSha256(KEY, view(salt), 'header'))).toBe(hex(defined));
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
