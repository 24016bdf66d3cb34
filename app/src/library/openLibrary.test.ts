import { filesUnder } from '../../test/standIns/nodeFiles';
import { contents, current } from '../../test/support/contents';
import { addBurst, addProject, addVideo, clip, jpeg } from '../../test/support/seed';
import { selectionOf, startLibrary } from '../../test/support/startLibrary';
import { UnreadableMediaError } from '../domain/errors';
import { DEFAULT_SETTINGS } from '../domain/settings';

const idsOf = (items) => items.map(({ id }) => id);
const counts = (app) => current(app.library.projects.all$).map(({ itemCount }) => itemCount);

describe('projects', () => {
  test('names are checked here too, also when two saves race', async () => {
    const app = await startLibrary();
    const results = await Promise.allSettled([addProject(app, '  Café '), addProject(app, 'CAFE\u0301')]);
    expect(results[0].value.name).toBe('Café');
    expect(results[1].reason.message).toBe('You already have a project with this name.');
    await expect(addProject(app, ' ')).rejects.toThrow('Enter a name.');

    const other = await addProject(app, 'Other');
    await expect(app.library.projects.update(other.id, { name: 'café' })).rejects.toThrow('already have');
    await app.library.projects.update(other.id, { name: 'OTHER' });
    await app.library.projects.merge({ ...other, id: 'from-a-backup' });
    expect((await contents(app.library)).map(({ name }) => name)).toEqual(['Café', 'OTHER', 'Other (2)']);
  });

  test('an id cannot lead out of its folder', async () => {
    const app = await startLibrary();
    const project = await addProject(app, 'A');
    await expect(app.library.projects.merge({ ...project, id: '..' })).rejects.toThrow('did not make');
    const copy = { projectId: project.id, format: 'jpg', capturedAt: project.createdAt, origin: 'copy' };
    expect(() => app.library.intake.stage({ ...copy, id: '../x' })).toThrow('did not make');
  });

  test('counts and covers follow each change, and the other summaries stay the same objects', async () => {
    const app = await startLibrary();
    const a = await addProject(app, 'A', { photos: 2 });
    await addProject(app, 'B', { photos: 1 });
    const [before, untouched] = current(app.library.projects.all$);
    expect(before).toMatchObject({ itemCount: 2, cover: a.items[1] });

    await app.library.items.remove({ projectId: a.id, ids: [a.items[1].id] });
    expect(current(app.library.projects.all$)[0]).toMatchObject({ itemCount: 1, cover: a.items[0] });
    await app.library.items.remove(selectionOf(a));
    expect(current(app.library.projects.all$)[0]).toMatchObject({ itemCount: 0, cover: null });
    expect(current(app.library.projects.all$)[1]).toBe(untouched);
  });
});

describe('items', () => {
  test('a burst within one millisecond keeps its order in ids, pages and offsets', async () => {
    const app = await startLibrary();
    const { id } = await addProject(app, 'A');
    const newestFirst = await addBurst(app, id, 12);
    const [month] = await app.library.items.months(id);
    const page = await app.library.items.page(id, month, 4, 3);

    expect(await app.library.items.ids(id)).toEqual(newestFirst);
    expect(idsOf(page)).toEqual(newestFirst.slice(4, 7));
    expect(await Promise.all(page.map(app.library.items.offsetInMonth))).toEqual([4, 5, 6]);
  });

  test('a corrected date and an amount change the months and their totals', async () => {
    const app = await startLibrary();
    const amounts = [
      { minor: 1250, currency: 'USD' },
      { minor: -1250, currency: 'USD' },
      { minor: 7, currency: 'EUR' },
    ];
    const capturedAt = new Date(2025, 3, 10).toISOString();
    const { id, items } = await addProject(app, 'Receipts', {
      photos: amounts.map((amount) => ({ amount, capturedAt })),
    });
    const [april] = await app.library.items.months(id);
    const tied = await app.library.items.page(id, april, 0, 3);
    expect(await Promise.all(tied.map(app.library.items.offsetInMonth))).toEqual([0, 1, 2]);

    await app.library.items.annotate(items[2].id, { filedAt: '2025-03-15T10:00:00+02:00' });
    expect(await app.library.items.get(items[2].id)).toEqual({
      ...items[2],
      filedAt: '2025-03-15T08:00:00.000Z',
    });
    expect(await app.library.items.months(id)).toMatchObject([
      { start: april.start, count: 2, totals: [{ minor: 0, currency: 'USD' }] },
      { end: april.start, count: 1, totals: [amounts[2]] },
    ]);
    await expect(app.library.items.annotate(items[0].id, { filedAt: 'soon' })).rejects.toThrow('not a date');
  });

  test('search ignores case and accents, and takes % and _ as they are', async () => {
    const app = await startLibrary();
    const notes = ['Café 50% off', 'CAFE_2', "it's 500 off"];
    await addProject(app, 'A', {
      photos: notes.map((note, at) => ({ note, capturedAt: `202${5 - at}-01-01T00:00:00Z` })),
    });
    const found = async (text, limit = 9) =>
      (await app.library.items.search(text, limit)).map(({ note }) => note);

    expect(await found('cafÉ')).toEqual(notes.slice(0, 2));
    expect(await found('off', 1)).toEqual([notes[0]]);
    expect(await found('50%')).toEqual([notes[0]]);
    expect(await found('e_')).toEqual([notes[1]]);
    expect(await found("'")).toEqual([notes[2]]);
    expect(await found(' ')).toEqual([]);
  });

  test.each([
    [
      { width: 3840, height: 2160, rotation: 90 },
      { width: 2160, height: 3840, resolution: '4k' },
    ],
    [
      { width: 1920, height: 1080, fragmented: true },
      { width: 1920, height: 1080, resolution: '1080p' },
    ],
    [{ width: 1280, height: 720 }, { resolution: 'std' }],
  ])('a video row records what the file is: %j', async (made, row) => {
    const app = await startLibrary();
    const { id } = await addProject(app, 'A');
    const video = await addVideo(app, id, { bytes: await clip({ seconds: 3, ...made }) });
    expect(video).toMatchObject({ ...row, kind: 'video', durationSec: expect.closeTo(3, 1) });
    await expect(addVideo(app, id, { bytes: await jpeg() })).rejects.toThrow(UnreadableMediaError);
  });

  test('an edit leaves the original alone, and leaves nothing behind when it is changed or undone', async () => {
    const app = await startLibrary();
    const {
      items: [photo],
    } = await addProject(app, 'A', { photos: 1 });
    const [original, bytesUsed] = [app.read(photo.filePath), current(app.library.bytesUsed$)];

    const first = await app.turn(photo, 1);
    const second = await app.turn(photo, 2);
    expect(first.edited).toMatchObject({ width: 80, height: 60 });
    expect(second.thumbPath).not.toBe(first.thumbPath);
    expect(app.files().filter((file) => !file.startsWith('media'))).toEqual([
      second.edited.filePath,
      second.thumbPath,
    ]);

    await app.library.items.saveEdit(photo.id, null);
    expect(app.files()).toHaveLength(3);
    expect(current(app.library.bytesUsed$)).toBe(bytesUsed);
    expect(app.read(photo.filePath)).toEqual(original);
  });

  test('a long move reports progress, and one that is cancelled stays where it stopped', async () => {
    const app = await startLibrary();
    const [a, b] = [await addProject(app, 'A'), await addProject(app, 'B')];
    const ids = await addBurst(app, a.id, 120);
    const control = new AbortController();
    const progress = jest.fn((done) => done > 0 && control.abort(new Error('Cancelled')));

    await expect(
      app.library.items.move({ projectId: a.id, ids }, b.id, { signal: control.signal, progress }),
    ).rejects.toThrow('Cancelled');
    expect(progress.mock.calls).toEqual([
      [0, 120],
      [100, 120],
    ]);
    await app.restart();
    expect(counts(app)).toEqual([20, 100]);
  });
});

describe('deleting', () => {
  const traces = ({ ports, read }, ...words) =>
    filesUnder(ports.root).filter((file) =>
      words.some((word) => file.includes(word) || read(file).includes(word)),
    );

  test('leaves no trace in any file, the database and its log included, and frees the space', async () => {
    const app = await startLibrary();
    await addProject(app, 'Stays', { photos: 1 });
    const [files, bytesUsed] = [app.files(), current(app.library.bytesUsed$)];
    const project = await addProject(app, 'Surprise party', { photos: [{ note: 'hidden key' }, {}] });
    const [photo] = project.items;
    await app.turn(photo);
    await app.library.projects.markUsed(project.id);
    await app.library.withScratch((folder) =>
      app.ports.files.write(`${folder}/shared.jpg`, app.read(photo.filePath)),
    );
    expect(traces(app, 'hidden key')).not.toEqual([]);

    await app.library.items.remove({ projectId: project.id, ids: [photo.id] });
    expect(traces(app, 'hidden key', 'HIDDEN KEY', photo.id)).toEqual([]);
    await app.library.projects.remove(project.id);
    expect(traces(app, 'Surprise party', project.id, project.items[1].id)).toEqual([]);
    expect([app.files(), current(app.library.bytesUsed$)]).toEqual([files, bytesUsed]);
  });

  test('everything says so if a project made meanwhile is kept', async () => {
    const app = await startLibrary();
    await addProject(app, 'A', { photos: 1 });
    let adding;
    const work = { signal: new AbortController().signal, progress: () => (adding ??= addProject(app, 'B')) };
    await expect(app.library.deleteAll(work)).rejects.toThrow('was kept');
    expect(current(app.library.projects.all$)).toMatchObject([{ name: 'B' }]);
  });

  test('everything keeps only the entitlement', async () => {
    const app = await startLibrary();
    await addProject(app, 'A', { photos: 2 });
    await Promise.all([
      app.library.settings.update({ sortOrder: 'name' }),
      app.library.settings.update({ cameraGrid: true }),
    ]);
    expect(current(app.library.settings.value$)).toEqual({
      ...DEFAULT_SETTINGS,
      sortOrder: 'name',
      cameraGrid: true,
    });
    await app.library.entitlement.update({ plan: 'premium' });

    await app.library.deleteAll();
    expect(await app.restart()).toEqual([]);
    expect([counts(app), app.files(), current(app.library.bytesUsed$)]).toEqual([[], [], 0]);
    expect(current(app.library.settings.value$)).toEqual(DEFAULT_SETTINGS);
    expect(current(app.library.entitlement.value$).plan).toBe('premium');
  });
});
