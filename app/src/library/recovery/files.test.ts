import fs from 'node:fs';
import { storagePorts } from '../../../test/standIns/storagePorts';
import { contents } from '../../../test/support/contents';
import { addPhoto, addProject, jpeg } from '../../../test/support/seed';
import { selectionOf, startLibrary } from '../../../test/support/startLibrary';
import { tempFolder } from '../../../test/support/tempFolder';
import { app, erase, kitchen, overview, secret, shoot } from '../../../test/support/recovering';

test('everything opens after the storage root is renamed', async () => {
  const before = await contents(app.library);
  await app.stop();
  const root = `${tempFolder()}/elsewhere`;
  fs.renameSync(app.ports.root, root);

  const moved = await startLibrary(storagePorts(root));
  expect(await contents(moved.library)).toEqual(before);
  expect((await moved.library.items.url(secret.items[0], 'original')).uri).toContain('/elsewhere/');
  expect(await moved.check()).toEqual([]);
});

test('cleared thumbnails come back when they are shown', async () => {
  const edited = await app.turn(kitchen.items[0]);
  expect(await app.restart(() => erase('thumbs'))).toEqual([]);
  const urls = await Promise.all([edited, edited].map((item) => app.library.items.url(item, 'thumbnail')));
  expect(urls).not.toContain(null);
  expect(await app.ports.images.thumbnail(edited.thumbPath, 'photo', 'scratch/look.jpg')).toEqual({
    width: 80,
    height: 60,
  });
});

test('a move that fails can be retried, even twice at once, and each file exists once', async () => {
  const bytes = kitchen.items.map(({ filePath }) => app.read(filePath));
  const move = () => app.library.items.move(selectionOf(kitchen), secret.id);
  jest.spyOn(app.ports.files, 'move').mockRejectedValueOnce(new Error('Busy'));
  await expect(move()).rejects.toThrow('Busy');
  await Promise.all([move(), move()]);

  expect(await overview()).toEqual(['Kitchen: 0', 'Secret (locked): 3']);
  const moved = await Promise.all(kitchen.items.map(({ id }) => app.library.items.get(id)));
  expect(moved.map(({ filePath }) => app.read(filePath))).toEqual(bytes);
  expect(app.files().filter((file) => file.includes(kitchen.id))).toEqual([
    `media/${kitchen.id}/project.json`,
  ]);
});

test('whichever call of a move fails, a retry brings every file and row to the new project', async () => {
  const bytes = kitchen.items.map(({ filePath }) => app.read(filePath));
  let callsLeft = -1;
  const failInTurn = (owner, ...names) =>
    names.forEach((name) => {
      const call = owner[name];
      owner[name] = (...given) => (callsLeft-- === 0 ? Promise.reject(new Error('Busy')) : call(...given));
    });
  const { open } = app.ports.sql;
  app.ports.sql.open = async () => {
    const connection = await open();
    failInTurn(connection, 'all', 'exec');
    return connection;
  };
  failInTurn(app.ports.files, 'move', 'size', 'remove');
  await app.restart();

  let [from, to] = [kitchen.id, (await addProject(app, 'Other')).id];
  const move = () => app.library.items.move({ ...selectionOf(kitchen), projectId: from }, to);
  let failures = 0;
  for (let failed = true; failed; [from, to] = [to, from]) {
    callsLeft = failures++;
    await Promise.allSettled([move()]);
    failed = callsLeft < 0;
    callsLeft = -1;
    await move();
    const moved = await Promise.all(kitchen.items.map(({ id }) => app.library.items.get(id)));
    expect(moved.map(({ filePath }) => filePath)).toEqual(moved.map(({ id }) => `media/${to}/${id}.jpg`));
    expect(moved.map(({ filePath }) => app.read(filePath))).toEqual(bytes);
    expect(app.files().filter((file) => file.includes(from))).toEqual([`media/${from}/project.json`]);
  }
  expect(failures).toBeGreaterThan(8);
});

test('with only the rows, it says what is missing, keeps them, and takes new shots and restored files', async () => {
  const [lost] = kitchen.items;
  const bytes = app.read(lost.filePath);
  expect(await app.restart(() => erase('media', 'thumbs'))).toEqual([
    expect.stringMatching(/missing for 3 items in /),
  ]);
  expect(await app.library.items.url(lost, 'thumbnail')).toBeNull();
  const shot = await addPhoto(app, kitchen.id, { origin: 'capture' });
  expect(Object.fromEntries(await app.library.intake.known([lost.id, shot.id]))).toMatchObject({
    [lost.id]: { hasFile: false },
    [shot.id]: { hasFile: true },
  });

  const staged = app.library.intake.stage({ ...lost, projectId: secret.id, format: 'jpg', origin: 'copy' });
  await app.ports.files.write(staged.filePath, bytes);
  await app.library.intake.add(staged, { ...lost, note: 'from the backup' });
  expect(await app.library.items.get(lost.id)).toEqual(lost);
  expect(app.read(lost.filePath)).toEqual(bytes);
  expect(await overview()).toEqual(['Kitchen: 3', 'Secret (locked): 1']);
});

test('a check mends what it can, names the rest and deletes no row or original', async () => {
  const more = await addProject(app, 'More', { photos: 4 });
  const [missing, cut, misplaced] = more.items;
  const edited = await app.turn(more.items[3]);
  const stillArriving = await shoot(kitchen, await jpeg());
  await app.library.intake.inspect(stillArriving);
  erase(missing.filePath, edited.edited.filePath, secret.items[0].thumbPath);
  fs.truncateSync(app.at(cut.filePath), 100);
  fs.truncateSync(app.at(kitchen.items[0].thumbPath), 100);
  fs.renameSync(app.at(misplaced.filePath), app.at(`media/${secret.id}/${misplaced.id}.jpg`));
  fs.writeFileSync(app.at(`media/${kitchen.id}/IMG_0001.jpg`), await jpeg());
  fs.writeFileSync(app.at('thumbs/nobody.jpg'), await jpeg());

  const progress = jest.fn();
  const unmendable = [
    expect.stringMatching(/missing for 1 item in More/),
    expect.stringMatching(/damaged for 1 item in More/),
  ];
  expect(await app.check(progress)).toEqual([
    expect.stringMatching(/^Brought back 1 item in Kitchen /),
    'Found the misplaced files of 1 item in Secret.',
    'Made 1 edited picture again.',
    'Made 2 thumbnails again.',
    'Removed 1 unused thumbnail.',
    ...unmendable,
  ]);
  expect(progress).toHaveBeenLastCalledWith(8, 8);
  expect(await app.check()).toEqual(unmendable);
  expect(await overview()).toEqual(['Kitchen: 3', 'More: 3', 'Secret (locked): 2']);
  expect(app.files()).toEqual(expect.arrayContaining([stillArriving.filePath, stillArriving.thumbPath]));
});
