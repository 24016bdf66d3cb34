import { getRandomValues } from 'expo-crypto';
import { joinBytes } from '../../formats/binary';
import type { Cryptography } from '../../ports/Cryptography';

const CIPHER = 'chacha20-poly1305';
const KEY_BYTES = 32;
const TAG_BYTES = 16;
const SCRYPT_R = 8;

// It brings Node's streams and Buffer with it, which no launch should wait for.
const loadOpenSsl = async () => (await import('react-native-quick-crypto')).default;

export const phoneCryptography: Cryptography = {
  randomBytes: (length) => getRandomValues(new Uint8Array(length)),

  createSha256() {
    const hash = loadOpenSsl().then((openSsl) => openSsl.createHash('sha256'));
    return {
      update: async (bytes) => void (await hash).update(bytes),
      digest: async () => (await hash).digest('hex'),
    };
  },

  async hmacSha256(key, message) {
    const openSsl = await loadOpenSsl();
    return new Uint8Array(openSsl.createHmac('sha256', key).update(message).digest());
  },

  async hkdfSha256(key, salt, info) {
    const openSsl = await loadOpenSsl();
    return new Uint8Array(openSsl.hkdfSync('sha256', key, salt, info, KEY_BYTES));
  },

  async scrypt(passphrase, salt, logN) {
    const openSsl = await loadOpenSsl();
    // OpenSSL needs a little over 128·N·r bytes, and allows only 32 MB unless told otherwise.
    const cost = { N: 2 ** logN, r: SCRYPT_R, p: 1, maxmem: 128 * SCRYPT_R * 2 ** logN + 2 ** 20 };
    return new Promise((resolve, reject) => {
      openSsl.scrypt(passphrase, salt, KEY_BYTES, cost, (cause, key) =>
        key ? resolve(new Uint8Array(key)) : reject(new Error('scrypt failed', { cause })),
      );
    });
  },

  async seal(key, chunks) {
    const openSsl = await loadOpenSsl();
    return chunks.map(({ nonce, bytes }) => {
      const cipher = openSsl.createCipheriv(CIPHER, key, nonce, { authTagLength: TAG_BYTES });
      return joinBytes([cipher.update(bytes), cipher.final(), cipher.getAuthTag()]);
    });
  },

  async unseal(key, chunks) {
    const openSsl = await loadOpenSsl();
    const opened = [];
    for (const { nonce, bytes } of chunks) {
      const decipher = openSsl.createDecipheriv(CIPHER, key, nonce, { authTagLength: TAG_BYTES });
      try {
        decipher.setAuthTag(openSsl.Buffer.from(bytes.subarray(-TAG_BYTES)));
        opened.push(joinBytes([decipher.update(bytes.subarray(0, -TAG_BYTES)), decipher.final()]));
      } catch {
        return null;
      }
    }
    return opened;
  },
};
