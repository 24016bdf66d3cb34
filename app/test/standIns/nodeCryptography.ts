import crypto from 'node:crypto';

const CIPHER = 'chacha20-poly1305';
const TAG = { authTagLength: 16 };

// scrypt is slow by design, and tests open the same backup many times.
const stretched = new Map();

/** The Cryptography port on OpenSSL. */
export const nodeCryptography = {
  randomBytes: (length) => new Uint8Array(crypto.randomBytes(length)),
  createSha256() {
    const hash = crypto.createHash('sha256');
    return { update: async (bytes) => void hash.update(bytes), digest: async () => hash.digest('hex') };
  },
  hmacSha256: async (key, message) =>
    new Uint8Array(crypto.createHmac('sha256', key).update(message).digest()),
  hkdfSha256: async (key, salt, info) => new Uint8Array(crypto.hkdfSync('sha256', key, salt, info, 32)),
  async scrypt(passphrase, salt, logN) {
    const call = [passphrase, salt, logN].join(' ');
    if (!stretched.has(call))
      stretched.set(call, crypto.scryptSync(passphrase, salt, 32, { N: 2 ** logN, maxmem: 2 ** 31 }));
    return new Uint8Array(stretched.get(call));
  },
  seal: async (key, chunks) =>
    chunks.map(({ nonce, bytes }) => {
      const cipher = crypto.createCipheriv(CIPHER, key, nonce, TAG);
      return new Uint8Array(Buffer.concat([cipher.update(bytes), cipher.final(), cipher.getAuthTag()]));
    }),
  async unseal(key, chunks) {
    try {
      return chunks.map(({ nonce, bytes }) => {
        const cipher = crypto.createDecipheriv(CIPHER, key, nonce, TAG).setAuthTag(bytes.subarray(-16));
        return new Uint8Array(Buffer.concat([cipher.update(bytes.subarray(0, -16)), cipher.final()]));
      });
    } catch {
      return null;
    }
  },
};
