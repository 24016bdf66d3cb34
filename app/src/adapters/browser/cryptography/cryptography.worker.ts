import { chacha20poly1305 } from '@noble/ciphers/chacha.js';
import { bytesToHex } from '@noble/ciphers/utils.js';
import { createSHA256, scrypt } from 'hash-wasm';
import type { Bytes } from '../../../formats/binary';
import type { Cryptography } from '../../../ports/Cryptography';
import { expose, transfer } from '../workers/connect';
import { thenFree } from '../workers/copies';

export type Chunks = Parameters<Cryptography['seal']>[1];

async function cipher(direction: 'encrypt' | 'decrypt', key: Bytes, chunks: Chunks) {
  const inputs = chunks.map(({ bytes }) => bytes);
  const results = await thenFree(inputs, () =>
    chunks.map(({ nonce, bytes }) => chacha20poly1305(key, nonce)[direction](bytes)),
  );
  const buffers = results.map(({ buffer }) => buffer);
  return transfer(results, buffers);
}

const sha256 = createSHA256();

/** A hash travels as its state, so that any worker can go on with it and a cancelled one leaves nothing. */
async function resume(state: Uint8Array | null, bytes: Bytes) {
  const hasher = await sha256;
  return (state ? hasher.load(state) : hasher.init()).update(bytes);
}

const api = {
  hashMore: (state: Uint8Array | null, bytes: Bytes) =>
    thenFree([bytes], async () => (await resume(state, bytes)).save()),

  // The browser's own digest is several times faster, but takes its input only in one piece.
  hashLast: (state: Uint8Array | null, bytes: Bytes) =>
    thenFree([bytes], async () =>
      state
        ? (await resume(state, bytes)).digest()
        : bytesToHex(new Uint8Array(await crypto.subtle.digest('SHA-256', bytes))),
    ),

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

  seal: (key: Bytes, chunks: Chunks) => cipher('encrypt', key, chunks),
  unseal: (key: Bytes, chunks: Chunks) => cipher('decrypt', key, chunks).catch(() => null),
};

export type CryptographyWorker = typeof api;

expose(api);
