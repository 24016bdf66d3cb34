import fs from 'node:fs';
import { contents, current } from '../../../test/support/contents';
import { addPhoto, addProject, addVideo, clip } from '../../../test/support/seed';
import {
  SHOT_AT,
  app,
  erase,
  kitchen,
  overview,
  restartGuarded,
  secret,
} from '../../../test/support/recovering';

const DATABASE = 'SQLite/library.db';

test.each([
  ['is not a database', (bytes) => bytes.fill(7)],
  ['has damaged pages', (bytes) => bytes.fill(7, 8192)],
  ['is cut off', (bytes) => bytes.subarray(0, 10_000)],
])('one that %s is set aside untouched, and the projects come back from their folders', async (_, spoil) => {
  await app.stop();
  const damaged = spoil(app.read(DATABASE));
  fs.writeFileSync(app.at(DATABASE), damaged);

  expect(await app.restart()).toEqual([
    expect.stringMatching(/index was damaged/),
    'Brought back 2 projects.',
    expect.stringMatching(/^Brought back 3 items .* Notes, amounts and corrected dates come back only/),
  ]);
  expect(app.read('set-aside/0/library.db').equals(damaged)).toBe(true);
  expect(await overview()).toEqual(['Kitchen: 2', 'Secret (locked): 1']);
  await app.library.deleteAll();
  expect(fs.existsSync(app.at('set-aside'))).toBe(false);
});

test('damage that start-up does not meet is found by a check, and mended at the next start', async () => {
  await app.restart(async () => {
    const sql = await app.ports.sql.open();
    await sql.exec('PRAGMA locking_mode = EXCLUSIVE');
    const [{ rootpage }] = await sql.all("SELECT rootpage FROM sqlite_schema WHERE name = 'month_totals'");
    await sql.close();
    fs.writeFileSync(app.at(DATABASE), app.read(DATABASE).fill(7, (rootpage - 1) * 4096, rootpage * 4096));
  });
  await expect(app.library.items.months(kitchen.id)).rejects.toThrow('Run Check library');
  expect(await app.check()).toEqual([expect.stringMatching(/index is damaged/)]);
  await app.restart();
  expect(await overview()).toEqual(['Kitchen: 2', 'Secret (locked): 1']);
  expect(await app.restart()).toEqual([]);
});

test('with only the files, items come back under their own dates, and an unknown lock is locked', async () => {
  await app.turn(kitchen.items[0]);
  await addVideo(app, kitchen.id, { bytes: await clip({ date: new Date(SHOT_AT) }) });
  const third = await addProject(app, 'Third', { photos: 1 });
  await app.library.projects.update(kitchen.id, { archived: true, color: '#009E5D' });

  await app.restart(() => {
    erase('SQLite');
    fs.truncateSync(app.at(`media/${third.id}/project.json`), 20);
  });
  expect(await overview()).toEqual(['Kitchen: 4', 'Recovered (locked): 1', 'Secret (locked): 1']);
  const back = (await contents(app.library)).find(({ id }) => id === kitchen.id);
  expect(back).toMatchObject({ archived: true, color: '#009E5D', createdAt: kitchen.createdAt });
  expect(back.items.map(({ capturedAt }) => capturedAt)).toEqual(Array(4).fill(SHOT_AT));
  await addPhoto(app, kitchen.id, { origin: 'capture' });
  expect(await overview()).toContain('Kitchen: 5');
  expect(await app.check()).toEqual([]);
  const media = app.files().filter((file) => !file.endsWith('.json'));
  expect(current(app.library.bytesUsed$)).toBe(media.reduce((sum, file) => sum + app.read(file).length, 0));
});

test('deleting a project that looks empty while it is being brought back deletes nothing', async () => {
  const { thumbnail } = app.ports.images;
  let deleted;
  jest.spyOn(app.ports.images, 'thumbnail').mockImplementation((...parameters) => {
    deleted ??= app.library.projects.remove(kitchen.id);
    return thumbnail(...parameters);
  });
  await app.restart(() => erase('SQLite'));
  await expect(deleted).rejects.toThrow('Kitchen was kept');
  expect(await overview()).toEqual(['Kitchen: 2', 'Secret (locked): 1']);
});

test('a file that cannot be read just now holds up no other, and is safe until the next start', async () => {
  await addPhoto(app, secret.id);
  const { open } = app.ports.files;
  const busy = [kitchen.items[0].filePath, secret.items[0].filePath];
  const spy = jest
    .spyOn(app.ports.files, 'open')
    .mockImplementation((path) => (busy.includes(path) ? Promise.reject(new Error('Busy')) : open(path)));

  const skipped = expect.stringMatching(/^Some files could not be read/);
  expect(await app.restart(() => erase('SQLite'))).toContainEqual(skipped);
  expect(await app.check()).toContainEqual(skipped);
  expect(await overview()).toEqual(['Kitchen: 1', 'Secret (locked): 1']);
  await expect(app.library.projects.remove(kitchen.id)).rejects.toThrow('still to be brought back');
  await app.restart(() => spy.mockRestore());
  expect(await overview()).toEqual(['Kitchen: 2', 'Secret (locked): 2']);
});

test('one that merely fails to answer is not set aside', async () => {
  const busy = (statement) => {
    if (statement.includes('projects')) throw new Error('database is locked');
  };
  await expect(restartGuarded(busy)).rejects.toThrow('database is locked');
  expect(await app.restart()).toEqual([]);
  expect(fs.existsSync(app.at('set-aside'))).toBe(false);
});

test('one from a newer version is refused, untouched', async () => {
  await app.stop();
  const sql = await app.ports.sql.open();
  await sql.exec('PRAGMA locking_mode = EXCLUSIVE; PRAGMA user_version = 2');
  await sql.close();
  const [bytes, files] = [app.read(DATABASE), app.files()];

  await expect(app.restart()).rejects.toThrow('newer version of the app');
  expect(app.read(DATABASE).equals(bytes)).toBe(true);
  expect(app.files()).toEqual(files);
});

test("a newer version's project folder is left alone", async () => {
  const files = app.files();
  const told = await app.restart(() => {
    erase('SQLite');
    fs.writeFileSync(app.at(`media/${secret.id}/project.json`), '{"format":2}');
  });
  expect(told).toContainEqual(expect.stringMatching(/^Left 1 project from a newer version/));
  expect([await overview(), app.files()]).toEqual([['Kitchen: 2'], files]);
});
