import { getRandomValues } from 'expo-crypto';
import { joinBytes } from '../../formats/binary';
import type { Cryptography } from '../../ports/Cryptography';

const CIPHER = 'chacha20-poly1305';
const KEY_BYTES = 32;
const TAG_BYTES = 16;
const SCRYPT_R = 8;

// It brings Node's streams and Buffer with it, which no launch should wait for.
const openSsl = async () => (await import('react-native-quick-crypto')).default;

export const phoneCryptography: Cryptography = {
  randomBytes: (length) => getRandomValues(new Uint8Array(length)),

  createSha256() {
    const hash = openSsl().then(({ createHash }) => createHash('sha256'));
    return {
      update: async (bytes) => void (await hash).update(bytes),
      digest: async () => (await hash).digest('hex'),
    };
  },

  async hmacSha256(key, message) {
    const { createHmac } = await openSsl();
    return new Uint8Array(createHmac('sha256', key).update(message).digest());
  },

  async hkdfSha256(key, salt, info) {
    const { hkdfSync } = await openSsl();
    return new Uint8Array(hkdfSync('sha256', key, salt, info, KEY_BYTES));
  },

  async scrypt(passphrase, salt, logN) {
    const { scrypt } = await openSsl();
    // OpenSSL needs a little over 128·N·r bytes, and allows only 32 MB unless told otherwise.
    const cost = { N: 2 ** logN, r: SCRYPT_R, p: 1, maxmem: 128 * SCRYPT_R * 2 ** logN + 2 ** 20 };
    return new Promise((resolve, reject) => {
      scrypt(passphrase, salt, KEY_BYTES, cost, (cause, key) =>
        key ? resolve(new Uint8Array(key)) : reject(new Error('scrypt failed', { cause })),
      );
    });
  },

  async seal(key, chunks) {
    const { createCipheriv } = await openSsl();
    return chunks.map(({ nonce, bytes }) => {
      const cipher = createCipheriv(CIPHER, key, nonce);
      return joinBytes([cipher.update(bytes), cipher.final(), cipher.getAuthTag()]);
    });
  },

  async unseal(key, chunks) {
    const { createDecipheriv, Buffer } = await openSsl();
    const opened = [];
    for (const { nonce, bytes } of chunks) {
      const decipher = createDecipheriv(CIPHER, key, nonce);
      try {
        decipher.setAuthTag(Buffer.from(bytes.subarray(-TAG_BYTES)));
        opened.push(joinBytes([decipher.update(bytes.subarray(0, -TAG_BYTES)), decipher.final()]));
      } catch {
        return null;
      }
    }
    return opened;
  },
};
