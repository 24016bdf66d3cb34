import fs from 'node:fs';
import path from 'node:path';
import { firstValueFrom } from 'rxjs';
import { fits } from '.';
import { filesUnder } from '../../../test/standIns/nodeFiles';
import {
  addEverything,
  backUp,
  contentsOf,
  newInstall,
  openBackup,
  restore,
  unwatched,
} from '../../../test/support/backups';
import { noise, sha256, withFlippedBit } from '../../../test/support/bytes';
import { tarOf, untar } from '../../../test/support/referenceTar';
import { addProject, jpeg } from '../../../test/support/seed';
import { tempFolder } from '../../../test/support/tempFolder';
import { LockedError } from '../../domain/errors';
import { CHUNK_SIZE } from '../../formats/chunksOf';

const KITCHEN = '12/B: "east" Кухня';
const ALL = { added: 7, alreadyHere: 0, withoutEdit: 0, withoutRoom: 0, lost: [] };

const leftovers = ({ ports }) => filesUnder(ports.root).filter((file) => /^(pending|scratch)/.test(file));
const stored = ({ ports }, { filePath }) => path.join(ports.root, filePath);
const bigPhoto = async () => ({ bytes: Buffer.concat([await jpeg(), noise(2 * CHUNK_SIZE)]) });

async function backedUp() {
  const old = await newInstall();
  const seeded = await addEverything(old);
  return { old, ...seeded, tar: await backUp(old), fresh: await newInstall() };
}

/** Changes one JSON file of a backup, and its checksum to match. */
async function rewritten(tar, name, change) {
  const files = await untar(tar);
  const at = files.findIndex((file) => file.name === name);
  const [json, checksums] = files.slice(at);
  const value = JSON.parse(json.content);
  change(value);
  const content = Buffer.from(JSON.stringify(value));
  checksums.content = Buffer.from(String(checksums.content).replace(sha256(json.content), sha256(content)));
  json.content = content;
  return tarOf(files);
}

function stoppingAt(fraction) {
  const control = new AbortController();
  return { signal: control.signal, progress: (done, total) => done / total > fraction && control.abort() };
}

test.each([null, 'correct horse'])(
  'every byte, field and lock comes back (passphrase: %s)',
  async (passphrase) => {
    const [old, fresh] = [await newInstall(), await newInstall()];
    await addEverything(old);
    await addProject(old, 'Large', { photos: [await bigPhoto()] });
    expect(await restore(fresh, await backUp(old, { passphrase }), { passphrase })).toEqual({
      ...ALL,
      added: 8,
    });

    expect(await contentsOf(fresh)).toEqual(await contentsOf(old));
    expect(await firstValueFrom(fresh.library.bytesUsed$)).toBe(await firstValueFrom(old.library.bytesUsed$));
    expect(await firstValueFrom(fresh.library.settings.value$)).toMatchObject({
      currency: 'JPY',
      sortOrder: 'name',
    });
    expect(leftovers(fresh)).toEqual([]);
  },
);

test('another tar reader finds readable folders, true dates and a right checksum for every file', async () => {
  const files = await untar((await backedUp()).tar);
  const named = (pattern) => files.filter(({ name }) => pattern.test(name));
  expect(named(/^Projects/).map(({ name }) => name.replace(/(🧾)+/u, '🧾'))).toEqual(
    expect.arrayContaining([
      "Projects/12-B- 'east' Кухня/2025-03-11 14.03.22.jpg",
      "Projects/12-B- 'east' Кухня/2025-03-11 14.03.22 edited.jpg",
      "Projects/12-B- 'east' Кухня/2025-03-12 00.00.00.mp4",
      'Projects/🧾/2025-03-31 00.00.00.jpg',
      'Projects/🧾/2025-03-31 00.00.00 (2).jpg',
    ]),
  );
  expect(named(/mp4$/)[0].mtime.getTime()).toBe(new Date(2025, 2, 12).getTime());
  expect(
    named(/^Checksums/)
      .map(({ content }) => content)
      .join(''),
  ).toBe(
    named(/^(?!Checksums)/)
      .map(({ name, content }) => `${sha256(content)}  ${name}\n`)
      .join(''),
  );
});

test('restore overwrites nothing, keeps the stricter lock and gives a clashing name a suffix', async () => {
  const { old, tar, kitchen, receipts, secret } = await backedUp();
  const { items, locks, projects, settings } = old.library;
  await items.annotate(kitchen.items[0].id, { note: 'Written later' });
  fs.rmSync(stored(old, kitchen.items[1]));
  await projects.update(kitchen.id, { locked: true });
  await projects.remove(receipts.id);
  await addProject(old, receipts.name);
  await locks.unlock([secret.id], 'Test');
  await projects.update(secret.id, { locked: false });
  await items.remove({ projectId: secret.id, ids: [secret.items[0].id] });
  await settings.update({ currency: 'CHF' });

  expect(await restore(old, tar)).toEqual({ ...ALL, added: 4, alreadyHere: 3 });
  await expect(items.ids(secret.id)).rejects.toThrow(LockedError);
  const contents = await contentsOf(old);
  expect(contents[KITCHEN]).toMatchObject({ locked: true, items: [{ note: 'Written later' }, {}, {}, {}] });
  expect(contents[`${'🧾'.repeat(56)} (2)`].items).toHaveLength(2);
  expect(await firstValueFrom(settings.value$)).toMatchObject({ currency: 'CHF' });
});

test('a cancelled backup leaves no file, and an interrupted restore resumes without duplicates', async () => {
  const [old, fresh] = [await newInstall(), await newInstall()];
  const bytes = await jpeg({ width: 8, height: 8 });
  await addProject(old, 'Many', {
    photos: Array(130).fill({ bytes: Buffer.concat([bytes, noise(100_000)]) }),
  });
  const file = path.join(tempFolder(), 'backup');
  await expect(backUp(old, { file, work: stoppingAt(0.1) })).rejects.toMatchObject({ name: 'AbortError' });
  expect(fs.existsSync(file)).toBe(false);

  const tar = await backUp(old);
  await expect(restore(fresh, tar, { work: stoppingAt(0.5) })).rejects.toMatchObject({ name: 'AbortError' });
  expect(leftovers(fresh)).toEqual([]);

  // There is room for the rest, though not for the whole.
  fresh.ports.files.free = 50e6 + 0.6 * tar.length;
  expect(await fits(fresh, await openBackup(tar), unwatched.signal)).toBe(true);
  const { added, alreadyHere } = await restore(fresh, tar);
  expect([added + alreadyHere, alreadyHere > 50]).toEqual([130, true]);
  expect(await contentsOf(fresh)).toEqual(await contentsOf(old));
});

test('too little space is seen beforehand, and costs only the items that do not fit', async () => {
  const [old, fresh] = [await newInstall(), await newInstall()];
  await addProject(old, 'Large', { photos: [await bigPhoto()] });
  await addEverything(old);
  const tar = await backUp(old);
  fresh.ports.files.free = 51e6;
  expect(await fits(fresh, await openBackup(tar), unwatched.signal)).toBe(false);
  expect(await restore(fresh, tar)).toEqual({ ...ALL, withoutRoom: 1 });
  expect(leftovers(fresh)).toEqual([]);
});

test('a file that vanishes while it is being backed up costs only itself', async () => {
  const [old, fresh] = [await newInstall(), await newInstall()];
  await addProject(old, 'Site', { photos: [await bigPhoto(), {}] });
  const { open } = old.ports.files;
  old.ports.files.open = async (file) => {
    const source = await open(file);
    return {
      ...source,
      read: (offset, length) => (offset > 0 ? Promise.reject(new Error('Gone')) : source.read(0, length)),
    };
  };
  expect(await restore(fresh, await backUp(old))).toEqual({ ...ALL, added: 1, lost: ['Site: 1 item'] });
});

test('a changed byte costs only the item, the edit or the records that it is in', async () => {
  const { old, tar, fresh } = await backedUp();
  const { items } = (await contentsOf(old))[KITCHEN];
  const spoil = (bytes, file) =>
    withFlippedBit(
      bytes,
      bytes.indexOf(
        fs.readFileSync(stored(old, file)),
        bytes.indexOf(file.edit ? 'edited.jpg' : 'Projects/'),
      ) + 300,
    );

  const wrongAmount = withFlippedBit(tar, tar.indexOf('-123456') + 1);
  expect(await restore(fresh, wrongAmount)).toMatchObject({ added: 0, lost: { length: 3 } });
  expect(await restore(fresh, [items[0], items[2].edited].reduce(spoil, tar))).toEqual({
    ...ALL,
    added: 6,
    withoutEdit: 1,
    lost: [`${KITCHEN}: 1 item`],
  });
  expect(leftovers(fresh)).toEqual([]);
});

test('a cut-off file is noticed before anything is restored', async () => {
  const old = await newInstall();
  await addProject(old, 'Site', { photos: [{ bytes: Buffer.concat([await jpeg(), noise(300_000)]) }] });
  for (const passphrase of [null, 'correct horse']) {
    const whole = await backUp(old, { passphrase });
    for (const end of [-1, -512, 150_016]) {
      expect(await openBackup(whole.subarray(0, end), passphrase)).toMatchObject({ isCutOff: true });
    }
    await expect(openBackup(whole.subarray(0, 600), passphrase)).rejects.toThrow('cut off');
  }
});

test('a file that is no backup, is from a newer version or has an unsound manifest is refused', async () => {
  const { tar } = await backedUp();
  const withManifest = async (change) => openBackup(await rewritten(tar, 'manifest.json', change));
  for (const other of [
    Buffer.alloc(0),
    await jpeg(),
    tarOf([{ name: 'manifest.json', content: Buffer.from('{}') }]),
  ]) {
    await expect(openBackup(other)).rejects.toThrow("isn't a Photo Organizer backup");
  }
  await expect(withManifest((manifest) => (manifest.version = 2))).rejects.toThrow('newer version');
  await expect(withManifest(({ projects }) => (projects[0].id = '../up'))).rejects.toThrow('damaged');
  await expect(withManifest(({ projects }) => delete projects[0].locked)).rejects.toThrow('damaged');
});

test('no path, id or field of an item is trusted', async () => {
  const { tar, fresh } = await backedUp();
  const unsound = [
    { id: '../../outside' },
    { format: 'jpg/../../outside' },
    { file: '../../outside' },
    { projectId: '00000000-0000-4000-8000-000000000000' },
    { filedAt: '2025-13-45T00:00:00.000Z' },
    { amount: { minor: 0.5, currency: 'EUR' } },
  ];
  const crafted = await rewritten(tar, 'Items/000001.json', (records) => {
    unsound.forEach((fields, index) => Object.assign(records[index], fields));
    records.push({ ...records[6], file: records[0].file });
  });
  expect(await restore(fresh, crafted)).toMatchObject({ added: 1 });
  expect(filesUnder(fresh.ports.root).filter((file) => /jpg$|outside/.test(file))).toHaveLength(2);
});
