import { buffer } from 'node:stream/consumers';
import { fromBufferPromise } from 'yauzl';
import { readZip } from '../../../e2e/support/readers';
import { zipWriter } from './zipWriter';

async function zipOf(entries) {
  const written = [];
  const zip = zipWriter({ write: async (bytes) => void written.push(bytes) });
  for (const entry of entries) await zip.add(...entry);
  await zip.end();
  return Buffer.concat(written);
}

test('another reader gets the names, the exact times and the bytes', async () => {
  const large = Buffer.alloc(1_500_000, 'photo');
  const entries = [
    ['Кухня/台所.jpg', new Date('2027-01-08T14:03:23Z'), [large, Buffer.from('end')]],
    ['Scans/before ZIP had dates.jpg', new Date('1975-06-01T00:00:01Z'), []],
  ];
  const read = await readZip(await zipOf(entries));
  expect(read.map(({ name, modifiedAt }) => [name, modifiedAt])).toEqual(
    entries.map((entry) => entry.slice(0, 2)),
  );
  expect(read.map(({ buffer }, index) => buffer.equals(Buffer.concat(entries[index][2])))).toEqual([
    true,
    true,
  ]);
});

test('another reader accepts more than 65,535 entries', async () => {
  const now = new Date();
  const zip = await zipOf(
    Array.from({ length: 65_540 }, (_, index) => [`${index}`, now, [Uint8Array.of(index)]]),
  );
  const archive = await fromBufferPromise(zip, { lazyEntries: true });
  let last;
  for await (const entry of archive.eachEntry()) last = entry;
  expect([archive.entriesRead, last.fileName]).toEqual([65_540, '65539']);
  expect([...(await buffer(await archive.openReadStreamPromise(last)))]).toEqual([3]);
});
