import { chacha20poly1305 } from '@noble/ciphers/chacha.js';
import { bytesToHex } from '@noble/ciphers/utils.js';
import { createSHA256, scrypt } from 'hash-wasm';
import type { Bytes } from '../../../formats/binary';
import type { Cryptography } from '../../../ports/Cryptography';
import { expose, transfer } from '../workers/connect';

type Chunks = Parameters<Cryptography['seal']>[1];

const handOver = (results: Bytes[]) =>
  transfer(
    results,
    results.map(({ buffer }) => buffer),
  );

const sha256 = createSHA256();

/** A hash travels as its state, so that any worker can go on with it and a cancelled one leaves nothing. */
async function resume(state: Uint8Array | null, bytes: Bytes) {
  const hasher = await sha256;
  return (state ? hasher.load(state) : hasher.init()).update(bytes);
}

const api = {
  hashMore: async (state: Uint8Array | null, bytes: Bytes) => (await resume(state, bytes)).save(),

  // The browser's own digest is several times faster, but takes its input only in one piece.
  hashLast: async (state: Uint8Array | null, bytes: Bytes) =>
    state
      ? (await resume(state, bytes)).digest()
      : bytesToHex(new Uint8Array(await crypto.subtle.digest('SHA-256', bytes))),

  scrypt: (password: Bytes, salt: Bytes, logN: number) =>
    scrypt({
      password,
      salt,
      costFactor: 2 ** logN,
      blockSize: 8,
      parallelism: 1,
      hashLength: 32,
      outputType: 'binary',
    }),

  seal: (key: Bytes, chunks: Chunks) =>
    handOver(chunks.map(({ nonce, bytes }) => chacha20poly1305(key, nonce).encrypt(bytes))),

  unseal(key: Bytes, chunks: Chunks) {
    try {
      return handOver(chunks.map(({ nonce, bytes }) => chacha20poly1305(key, nonce).decrypt(bytes)));
    } catch {
      return null;
    }
  },
};

export type CryptographyWorker = typeof api;

expose(api);
