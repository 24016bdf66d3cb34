import fc from 'fast-check';
import fs from 'node:fs';
import { choices } from '../../../test/faults/actions';
import { runFaults } from '../../../test/faults/runFaults';
import { storagePorts } from '../../../test/standIns/storagePorts';
import { contents, current } from '../../../test/support/contents';
import { addPhoto, addProject, addVideo, clip, jpeg } from '../../../test/support/seed';
import { selectionOf, startLibrary } from '../../../test/support/startLibrary';
import { tempFolder } from '../../../test/support/tempFolder';
import { DiskFullError, UnreadableMediaError } from '../../domain/errors';
import { withCaptureTime } from '../../formats/jpegMetadata';

const SHOT_AT = '2024-05-06T00:00:00.000Z';
const DATABASE = 'SQLite/library.db';

let app, kitchen, secret;

async function fill() {
  app = await startLibrary();
  const dated = async () => ({
    bytes: withCaptureTime(await jpeg(), new Date(SHOT_AT)),
    capturedAt: SHOT_AT,
  });
  kitchen = await addProject(app, 'Kitchen', { photos: [await dated(), await dated()] });
  secret = await addProject(app, 'Secret', { locked: true, photos: [await dated()] });
}

const erase = (...paths) => paths.forEach((path) => fs.rmSync(app.at(path), { recursive: true }));
const overview = async () =>
  (await contents(app.library))
    .map(({ name, locked, items }) => `${name}${locked ? ' (locked)' : ''}: ${items.length}`)
    .sort();

/** A capture that is on disk and has no row. */
async function shoot(project, bytes, format = 'jpg') {
  const staged = app.library.intake.stage({
    projectId: project.id,
    format,
    capturedAt: '2025-01-02T03:04:05.678Z',
    origin: 'capture',
  });
  await app.ports.files.write(staged.filePath, bytes);
  return staged;
}

/** Restarts on a database whose statements go through `guard` first. */
async function restartGuarded(guard) {
  const { open } = app.ports.sql;
  jest.spyOn(app.ports.sql, 'open').mockImplementationOnce(async () => {
    const connection = await open();
    return {
      ...connection,
      all: async (statement, parameters) =>
        (await guard(statement, () => connection.all(statement, parameters))) ??
        connection.all(statement, parameters),
    };
  });
  await app.restart();
}

describe('captures', () => {
  beforeEach(fill);

  test('a stop between file and row leaves the shot in its project, with its time', async () => {
    const bytes = await jpeg();
    const { id, capturedAt, filePath } = await shoot(kitchen, bytes);
    await app.ports.files.write(`${filePath}.0.frame`, bytes);

    expect(await app.restart()).toEqual([expect.stringMatching(/^Saved 1 capture in Kitchen /)]);
    const item = await app.library.items.get(id);
    expect(item).toMatchObject({ projectId: kitchen.id, capturedAt, width: 60, height: 80 });
    expect(app.read(item.filePath).equals(bytes)).toBe(true);
    expect(app.files().filter((file) => file.startsWith('pending'))).toEqual([]);
  });

  test('a cut-off clip is kept for as long as it plays', async () => {
    const whole = await clip({ seconds: 6, fragmented: true });
    const { id } = await shoot(kitchen, whole.subarray(0, whole.length * 0.6), 'mp4');
    await app.restart();
    const { durationSec } = await app.library.items.get(id);
    expect(durationSec).toBeGreaterThan(1);
    expect(durationSec).toBeLessThan(5);
  });

  test('a half-written photo or unplayable clip is set aside once, and counted until it is removed', async () => {
    const [photo, video] = [await jpeg(), await clip()];
    const [files, bytesUsed] = [app.files(), current(app.library.bytesUsed$)];
    await shoot(kitchen, photo.subarray(0, -10));
    await shoot(kitchen, video.subarray(0, 900), 'mp4');

    expect(await app.restart()).toEqual([
      expect.stringMatching(/^Could not open 2 cut-off or damaged files in Kitchen/),
    ]);
    expect(await app.restart()).toEqual([]);
    expect(await overview()).toEqual(['Kitchen: 2', 'Secret (locked): 1']);
    const bytes = photo.length - 10 + 900;
    expect([...app.library.unreadableBytes()]).toEqual([[kitchen.id, bytes]]);
    expect(current(app.library.bytesUsed$)).toBe(bytesUsed + bytes);
    await app.library.removeUnreadable([kitchen.id]);
    expect([app.files(), current(app.library.bytesUsed$)]).toEqual([files, bytesUsed]);
  });

  test('a recorded clip that gives no thumbnail is kept, and an imported one refused', async () => {
    jest.spyOn(app.ports.images, 'thumbnail').mockRejectedValue(new UnreadableMediaError());
    expect(await addVideo(app, kitchen.id, { origin: 'capture' })).toMatchObject({
      width: 1920,
      durationSec: 2,
    });
    await expect(addVideo(app, kitchen.id)).rejects.toThrow(UnreadableMediaError);
  });

  test('a shot whose project was deleted meanwhile gets a project with the same lock', async () => {
    const shots = [await shoot(kitchen, await jpeg()), await shoot(secret, await jpeg())];
    await app.library.locks.unlock([secret.id], 'Delete');
    for (const staged of shots) {
      await app.library.projects.remove(staged.projectId);
      await app.library.intake.add(staged, await app.library.intake.inspect(staged));
    }
    expect(await overview()).toEqual(['Recovered (2) (locked): 1', 'Recovered: 1']);
  });

  test('a save that is under way when the app closes is finished first', async () => {
    const saved = app.library.intake.add(await shoot(secret, await jpeg()), { width: 60, height: 80 });
    expect(await app.restart()).toEqual([]);
    expect(await saved).toMatchObject({ projectId: secret.id });
    expect(await overview()).toEqual(['Kitchen: 2', 'Secret (locked): 2']);
  });

  test('a row that is saved although the database reports a failure keeps its file', async () => {
    await restartGuarded(async (statement, run) => {
      if (!statement.startsWith('INSERT')) return;
      await run();
      throw new Error('disk I/O error');
    });
    await addPhoto(app, kitchen.id, { origin: 'capture' });
    expect(await app.check()).toEqual([]);
  });

  test('on a full disk a capture fails, says why and leaves no file, and deleting still works', async () => {
    const files = app.files();
    const isFull = () => app.files().length >= files.length;
    await restartGuarded((statement) => {
      if (statement.startsWith('INSERT') && isFull()) throw new Error('disk I/O error');
    });
    const staged = await shoot(kitchen, await jpeg());
    jest.spyOn(app.ports.files, 'write').mockRejectedValue(new DiskFullError());

    await expect(app.library.intake.add(staged, { width: 60, height: 80 })).rejects.toThrow(DiskFullError);
    expect(app.files()).toEqual(files);
    await app.library.projects.remove(kitchen.id);
    expect(await overview()).toEqual(['Secret (locked): 1']);
  });
});

describe('files', () => {
  beforeEach(fill);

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
    expect(await app.library.intake.known([lost.id, shot.id])).toEqual(new Set([shot.id]));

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
});

describe('the database', () => {
  beforeEach(fill);

  test.each([
    ['is not a database', (bytes) => bytes.fill(7)],
    ['has damaged pages', (bytes) => bytes.fill(7, 8192)],
    ['is cut off', (bytes) => bytes.subarray(0, 10_000)],
  ])(
    'one that %s is set aside untouched, and the projects come back from their folders',
    async (_, spoil) => {
      await app.stop();
      const damaged = spoil(app.read(DATABASE));
      fs.writeFileSync(app.at(DATABASE), damaged);

      expect(await app.restart()).toEqual([
        expect.stringMatching(/index was damaged/),
        'Brought back 2 projects.',
        expect.stringMatching(/^Brought back 3 items .* Notes, amounts and corrected dates could not/),
      ]);
      expect(app.read('set-aside/0/library.db').equals(damaged)).toBe(true);
      expect(await overview()).toEqual(['Kitchen: 2', 'Secret (locked): 1']);
      await app.library.deleteAll();
      expect(fs.existsSync(app.at('set-aside'))).toBe(false);
    },
  );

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
});

test('a fault in any action loses nothing, exposes nothing and brings nothing back', async () => {
  // `npm run test:faults` takes every call of far more scripts.
  const scripts = fc.array(choices, { minLength: 5, maxLength: 5 });
  const property = fc.asyncProperty(scripts, async (script) => {
    expect(await runFaults(script, { every: 13 })).toBeGreaterThan(0);
  });
  await fc.assert(property, { seed: 1, numRuns: 6, unbiased: true, endOnFailure: true });
});
