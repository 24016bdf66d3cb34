import { Decrypter, Encrypter } from 'age-encryption';
import { nodeCryptography } from '../../../test/standIns/nodeCryptography';
import { collect, noise, sha256, sourceOf, withFlippedBit } from '../../../test/support/bytes';
import { DamagedError } from '../DamagedError';
import { BLOCK_SIZE } from '../inBlocks';
import { decryptAge, encryptAge } from './age';

const PASSPHRASE = 'crème brûlée 台所';
const CHUNK = 64 * 1024;
const SIZES = [0, 1, CHUNK - 1, CHUNK, CHUNK + 1, 3 * CHUNK];

const open = (bytes, passphrase = PASSPHRASE) => decryptAge(nodeCryptography, sourceOf(bytes), passphrase);

function encryptWithReference(plain) {
  const encrypter = new Encrypter();
  encrypter.setScryptWorkFactor(4);
  encrypter.setPassphrase(PASSPHRASE);
  return encrypter.encrypt(new Uint8Array(plain));
}

beforeAll(() => {
  globalThis.crypto = globalThis.nodeOnly.crypto;
});

test('the reference implementation opens what we write, at every edge of a chunk and a block', async () => {
  // The reference's scrypt takes a minute under Jest, so it is given the file key. The browser tests give it the passphrase.
  const cryptography = { ...nodeCryptography, randomBytes: (length) => new Uint8Array(noise(length)) };

  const byFileKey = new Decrypter();
  byFileKey.addIdentity({ unwrapFileKey: () => cryptography.randomBytes(16) });

  for (const size of [...SIZES, BLOCK_SIZE, BLOCK_SIZE + 1]) {
    const plain = noise(size);
    const sealed = await collect(
      encryptAge(cryptography, [plain.subarray(0, 7), plain.subarray(7)], PASSPHRASE),
    );
    const opened = Buffer.concat(await collect(await byFileKey.decrypt(ReadableStream.from(sealed))));
    expect([size, sha256(opened)]).toEqual([size, sha256(plain)]);
  }
});

test.each(SIZES)('we read any range of %i bytes that the reference wrote', async (size) => {
  const plain = noise(size);
  const opened = await open(await encryptWithReference(plain));
  expect(opened.size).toBe(size);
  for (const offset of SIZES.filter((offset) => offset <= size)) {
    for (const length of SIZES) {
      expect(sha256(await opened.read(offset, length))).toBe(sha256(plain.subarray(offset, offset + length)));
    }
  }
});

test('a wrong passphrase, a changed byte and a cut at the edge of a chunk are each noticed', async () => {
  const sealed = await encryptWithReference(noise(3 * CHUNK));
  expect(await open(sealed, 'creme brulee')).toBeNull();

  const changed = await open(withFlippedBit(sealed, 1.5 * CHUNK));
  await expect(changed.read(CHUNK, 1)).rejects.toThrow(DamagedError);
  await expect(changed.read(2 * CHUNK, 1)).resolves.toHaveLength(1);

  const cut = await open(sealed.subarray(0, -CHUNK - 16));
  await expect(cut.read(cut.size - 1, 1)).rejects.toThrow(DamagedError);
});

test('a header with a changed MAC, or one that asks for too much memory, is refused', async () => {
  const text = Buffer.from(await encryptWithReference(noise(1))).toString('latin1');
  const edited = (pattern, replacement) => open(Buffer.from(text.replace(pattern, replacement), 'latin1'));
  await expect(edited(/--- .{8}/, '--- AAAAAAAA')).rejects.toThrow('damaged');
  await expect(edited(' 4\n', ' 21\n')).rejects.toThrow('over 1 GB of memory');
});
