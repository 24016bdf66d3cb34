import type { Bytes } from '../../../formats/binary';
import type { Cryptography } from '../../../ports/Cryptography';
import { transfer, wrap } from '../workers/connect';
import { workersCopy } from '../workers/copies';
import { createPool } from '../workers/createPool';
import type { Chunks, CryptographyWorker } from './cryptography.worker';

const WORKERS = 4;

const spawn = () => new Worker(new URL('./cryptography.worker', window.location.href));

function copiesOf(chunks: Chunks): Chunks {
  const copies = chunks.map(({ nonce, bytes }) => ({ nonce, bytes: bytes.slice() }));
  return transfer(
    copies,
    copies.map(({ bytes }) => bytes.buffer),
  );
}

export function createBrowserCryptography(): Cryptography {
  const run = createPool<CryptographyWorker>(WORKERS, spawn);
  return {
    randomBytes: (length) => crypto.getRandomValues(new Uint8Array(length)),

    createSha256() {
      let state: Uint8Array | null = null;
      // Held back until it is known whether it is the last piece.
      let held: Bytes = new Uint8Array();
      return {
        async update(bytes) {
          if (held.length > 0) state = await run((worker) => worker.hashMore(state, workersCopy(held)));
          held = bytes;
        },
        digest: () => run((worker) => worker.hashLast(state, workersCopy(held))),
      };
    },

    async hmacSha256(key, message) {
      const secret = await crypto.subtle.importKey('raw', key, { name: 'HMAC', hash: 'SHA-256' }, false, [
        'sign',
      ]);
      return new Uint8Array(await crypto.subtle.sign('HMAC', secret, message));
    },

    async hkdfSha256(key, salt, info) {
      const secret = await crypto.subtle.importKey('raw', key, 'HKDF', false, ['deriveBits']);
      const algorithm = { name: 'HKDF', hash: 'SHA-256', salt, info: new TextEncoder().encode(info) };
      return new Uint8Array(await crypto.subtle.deriveBits(algorithm, secret, 256));
    },

    async scrypt(passphrase, salt, logN) {
      // In a worker of its own, because WebAssembly gives its memory back only when that ends.
      const worker = spawn();
      try {
        return Uint8Array.from(await wrap<CryptographyWorker>(worker).scrypt(passphrase, salt, logN));
      } finally {
        worker.terminate();
      }
    },

    seal: (key, chunks) => run((worker) => worker.seal(key, copiesOf(chunks))),
    unseal: (key, chunks) => run((worker) => worker.unseal(key, copiesOf(chunks))),
  };
}
