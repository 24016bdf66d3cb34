// The age-encryption package runs its ciphers in JavaScript, which a phone interprets far too slowly.
import { pMapIterable } from 'p-map';
import { clamp } from '../../domain/geometry';
import type { Cryptography } from '../../ports/Cryptography';
import { joinBytes, tagAt, viewOf, type Bytes } from '../binary';
import type { Content } from '../content';
import { DamagedError } from '../DamagedError';
import { BLOCK_SIZE, inBlocks, type Pieces } from '../inBlocks';
import { MAX_HEADER_SIZE, readHeader, VERSION, writeHeader } from './header';

const PLAIN_CHUNK = 64 * 1024;
const TAG_SIZE = 16;
const SEALED_CHUNK = PLAIN_CHUNK + TAG_SIZE;
const SALT_SIZE = 16;
const BLOCKS_AT_ONCE = 4;

/** Cuts bytes into chunks. A nonce is the chunk's number, and whether it ends the file. */
function numbered(bytes: Bytes, chunkSize: number, first: number, endsFile: boolean) {
  const count = Math.max(1, Math.ceil(bytes.length / chunkSize));
  return Array.from({ length: count }, (_, index) => {
    const nonce = new Uint8Array(12);
    viewOf(nonce).setUint32(7, first + index);
    nonce[11] = Number(endsFile && index === count - 1);
    return { nonce, bytes: bytes.subarray(index * chunkSize, (index + 1) * chunkSize) };
  });
}

export async function* encryptAge(
  cryptography: Cryptography,
  plain: Pieces,
  passphrase: string,
): AsyncGenerator<Bytes, void> {
  const fileKey = cryptography.randomBytes(16);
  const salt = cryptography.randomBytes(SALT_SIZE);
  const key = await cryptography.hkdfSha256(fileKey, salt, 'payload');
  yield await writeHeader(cryptography, fileKey, passphrase);
  yield salt;
  const sealed = pMapIterable(
    inBlocks(plain),
    ({ block, isLast }, index) =>
      cryptography.seal(key, numbered(block, PLAIN_CHUNK, index * (BLOCK_SIZE / PLAIN_CHUNK), isLast)),
    { concurrency: BLOCKS_AT_ONCE },
  );
  for await (const chunks of sealed) yield* chunks;
}

export async function isAge(source: Content): Promise<boolean> {
  return tagAt(await source.read(0, VERSION.length), 0, VERSION.length) === VERSION;
}

/**
 * The plain bytes, to be read in any order, or null if the passphrase is wrong. Reading a part
 * that was changed, or the end of a file that was cut off, throws `DamagedError`.
 */
export async function decryptAge(
  cryptography: Cryptography,
  source: Content,
  passphrase: string,
): Promise<Content | null> {
  const header = await readHeader(cryptography, await source.read(0, MAX_HEADER_SIZE), passphrase);
  if (!header) return null;
  const key = await cryptography.hkdfSha256(
    header.fileKey,
    await source.read(header.size, SALT_SIZE),
    'payload',
  );
  const start = header.size + SALT_SIZE;
  const chunkCount = Math.max(1, Math.ceil((source.size - start) / SEALED_CHUNK));
  const size = Math.max(0, source.size - start - chunkCount * TAG_SIZE);
  return {
    size,
    async read(offset, length) {
      const first = Math.min(chunkCount - 1, Math.floor(offset / PLAIN_CHUNK));
      const end = clamp(Math.ceil((offset + length) / PLAIN_CHUNK), first + 1, chunkCount);
      const sealed = await source.read(start + first * SEALED_CHUNK, (end - first) * SEALED_CHUNK);
      const chunks = await cryptography.unseal(
        key,
        numbered(sealed, SEALED_CHUNK, first, end === chunkCount),
      );
      if (!chunks) throw new DamagedError();
      const skipped = offset - first * PLAIN_CHUNK;
      return joinBytes(chunks).subarray(skipped, skipped + length);
    },
  };
}
