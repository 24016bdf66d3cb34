import fc from 'fast-check';
import { Parser } from 'tar';
import { collect, noise, sha256, sourceOf, withFlippedBit } from '../../../test/support/bytes';
import { tarHeader, tarOf, untar } from '../../../test/support/referenceTar';
import { packTar } from './packTar';
import { hasTarEnd, tarEntries } from './readTar';

const modifiedAt = '2027-01-08T14:03:22.000Z';
const NINE_GB = 9e9;

const word = fc.string({ unit: fc.constantFrom(...'a =1éК台🙂'), minLength: 1, maxLength: 70, size: 'max' });
const someFiles = fc.array(
  fc.record({
    name: fc.array(word, { minLength: 1, maxLength: 3 }).map((parts) => parts.join('/')),
    content: fc.constantFrom(0, 1, 511, 512, 513, 70_000).map(noise),
  }),
  { minLength: 1, maxLength: 4 },
);
const check = (test) => fc.assert(fc.asyncProperty(someFiles, test), { seed: 1, numRuns: 40 });

const pack = async (files) =>
  Buffer.concat(
    await collect(
      packTar(
        files.map((file) => ({ modifiedAt, ...file, size: file.content.length, content: [file.content] })),
      ),
    ),
  );
const digests = (files) => files.map(({ name, content }) => [name, sha256(content)]);

async function read(bytes) {
  const entries = await collect(tarEntries(sourceOf(bytes)));
  return Promise.all(entries.map(async ({ name, size, read }) => ({ name, content: await read(0, size) })));
}

test('node-tar and our reader both read what we write, whatever the names', () =>
  check(async (files) => {
    const tar = await pack(files);
    expect(digests(await untar(tar))).toEqual(digests(files));
    expect(digests(await read(tar))).toEqual(digests(files));
    expect(await hasTarEnd(sourceOf(tar))).toBe(true);
  }));

test('we read what node-tar writes', () =>
  check(async (files) => expect(digests(await read(tarOf(files)))).toEqual(digests(files))));

test('a file keeps its date, and one from before 1970 still goes in', async () => {
  const old = { name: 'old', content: noise(1), modifiedAt: '1965-01-01T00:00:00.000Z' };
  const files = await untar(await pack([{ name: 'new', content: noise(1) }, old]));
  expect(files.map(({ mtime }) => mtime.getTime())).toEqual([Date.parse(modifiedAt), 0]);
});

test('a size past 8 GB is understood both ways', async () => {
  const pieces = [];
  for await (const piece of packTar([
    { name: 'long.mov', size: NINE_GB, modifiedAt, content: Array(1e4).fill(noise(9e5)) },
  ])) {
    if (piece.length > 512) break;
    pieces.push(piece);
  }
  const entry = await new Promise((onReadEntry) => new Parser({ onReadEntry }).write(Buffer.concat(pieces)));
  expect(entry).toMatchObject({ path: 'long.mov', size: NINE_GB });

  const [head, tail] = [tarHeader('long.mov', NINE_GB), tarOf([{ name: 'after', content: noise(5) }])];
  const tailAt = head.length + NINE_GB;
  const hollow = {
    size: tailAt + tail.length,
    read: async (offset) =>
      offset < head.length ? head.subarray(offset) : Buffer.concat([Buffer.alloc(tailAt - offset), tail]),
  };
  expect(await collect(tarEntries(hollow))).toMatchObject([
    { name: 'long.mov', size: NINE_GB },
    { name: 'after', size: 5 },
  ]);
});

test('a damaged header or a cut loses only the file that it hits', async () => {
  const tar = tarOf(['a', 'b', 'c'].map((name) => ({ name, content: noise(1024) })));
  const names = async (bytes) => (await read(bytes)).map(({ name }) => name);
  expect(await names(withFlippedBit(tar, 1536))).toEqual(['a', 'c']);
  expect(await names(tar.subarray(0, 4096))).toEqual(['a', 'b']);
  expect(await hasTarEnd(sourceOf(tar.subarray(0, 4096)))).toBe(false);
});
