import fs from 'node:fs';
import { addEverything, backUp, contentsOf, newInstall, restore } from '../../../test/support/backups';
import { addProject, addVideo, clip } from '../../../test/support/seed';

const loseDatabase = (app) => app.restart(() => fs.rmSync(app.at('SQLite'), { recursive: true }));

/** By id, all that the user could notice of each item. */
async function detailsOf(app) {
  const items = Object.values(await contentsOf(app)).flatMap((project) => project.items);
  return Object.fromEntries(
    items.map(({ thumbPath, edited, hashes: [hash], ...item }) => [
      item.id,
      { ...item, hash, edit: edited?.edit },
    ]),
  );
}

test('after the database is lost, a backup gives back notes, amounts, dates and edits', async () => {
  const app = await newInstall();
  await addEverything(app);
  const [before, tar] = [await detailsOf(app), await backUp(app)];
  await loseDatabase(app);

  expect(await restore(app, tar)).toMatchObject({ added: 7, lost: [] });
  expect(await detailsOf(app)).toMatchObject(before);
  expect(await restore(app, tar)).toMatchObject({ added: 0, alreadyHere: 7 });
  expect(await app.check()).toEqual([]);
});

test('what was entered since the database was lost stays', async () => {
  const app = await newInstall();
  const amount = { minor: 500, currency: 'EUR' };
  const {
    items: [{ id }],
  } = await addProject(app, 'Receipts', { photos: [{ note: 'Old', amount }] });
  const tar = await backUp(app);
  await loseDatabase(app);
  const entered = { note: 'New', filedAt: '2020-02-02T12:00:00.000Z' };
  await app.library.items.annotate(id, entered);

  await restore(app, tar);
  expect(await app.library.items.get(id)).toMatchObject({ ...entered, amount });
});

test('a file that was cut short is replaced, unless the backup holds it cut short too', async () => {
  const app = await newInstall();
  const {
    items: [{ filePath }],
  } = await addProject(app, 'Site', { photos: 1 });
  const [whole, sound] = [app.read(filePath), await backUp(app)];
  fs.truncateSync(app.at(filePath), 100);
  const unsound = await backUp(app);
  fs.writeFileSync(app.at(filePath), whole.subarray(0, 200));

  expect(await restore(app, unsound)).toMatchObject({ added: 0, lost: ['Site: 1 item'] });
  expect(app.read(filePath)).toHaveLength(200);
  expect(await restore(app, sound)).toMatchObject({ added: 1, lost: [] });
  expect(app.read(filePath)).toEqual(whole);
});

test('a clip that was cut short along with the database comes back whole', async () => {
  const app = await newInstall();
  const bytes = await clip({ seconds: 5, fragmented: true });
  const { id, filePath } = await addVideo(app, (await addProject(app, 'Site')).id, { bytes });
  const tar = await backUp(app);
  fs.truncateSync(app.at(filePath), Math.round(bytes.length * 0.6));
  await loseDatabase(app);
  expect((await app.library.items.get(id)).durationSec).toBeLessThan(4);

  await restore(app, tar);
  expect(await app.library.items.get(id)).toMatchObject({ durationSec: 5, sizeBytes: bytes.length });
  expect(app.read(filePath).equals(bytes)).toBe(true);
});

test('an edited copy that was already unreadable when backed up does not cost the original', async () => {
  const [old, fresh] = [await newInstall(), await newInstall()];
  const {
    items: [photo],
  } = await addProject(old, 'Site', { photos: 1 });
  fs.truncateSync(old.at((await old.turn(photo)).edited.filePath));

  expect(await restore(fresh, await backUp(old))).toMatchObject({ added: 1, withoutEdit: 1, lost: [] });
  expect(fresh.read(photo.filePath)).toEqual(old.read(photo.filePath));
});
