import { current } from '../../test/support/contents';
import { addPhoto, addProject, jpeg } from '../../test/support/seed';
import { selectionOf, startLibrary } from '../../test/support/startLibrary';
import { LockedError } from '../domain/errors';
import { monthOf } from '../domain/months';

let app, library, secret, photo, open;

beforeEach(async () => {
  app = await startLibrary();
  library = app.library;
  secret = await addProject(app, 'Secret', { locked: true, photos: [{ note: 'private note' }] });
  open = await addProject(app, 'Open', { photos: [{ note: 'public note' }] });
  [photo] = secret.items;
});

/** Makes the next prompt wait, and gives the function that answers it. */
function holdPrompt() {
  let answer;
  const answered = new Promise((resolve) => (answer = resolve));
  app.ports.deviceLock.answer = () => answered;
  return answer;
}

const unlock = () => library.locks.unlock([secret.id], 'Open Secret');

const GUARDED = {
  'items.months': () => [secret.id],
  'items.page': () => [secret.id, monthOf(photo.filedAt), 0, 9],
  'items.ids': () => [secret.id],
  'items.get': () => [photo.id],
  'items.offsetInMonth': () => [photo],
  'items.read': () => [selectionOf(secret)],
  'items.url': () => [photo, 'thumbnail'],
  'items.annotate': () => [photo.id, { note: '' }],
  'items.saveEdit': () => [photo.id, null],
  'items.editor': () => [secret.id],
  'library.removeUnreadable': () => [[secret.id]],
  'intake.findBySize': () => [secret.id],
  'projects.update': () => [secret.id, { name: 'Renamed' }],
  'items.move': () => [selectionOf(secret), open.id],
  'items.remove': () => [selectionOf(secret)],
  'projects.remove': () => [secret.id],
  'library.deleteAll': () => [],
};

/** These neither show nor change what a locked project holds. The tests below cover those that come close. */
const FREE = [
  ...['items.search', 'items.countAddedSince', 'projects.create', 'projects.markUsed', 'projects.merge'],
  ...[
    'intake.stage',
    'intake.inspect',
    'intake.add',
    'intake.inBulk',
    'intake.discard',
    'intake.known',
    'intake.giveBackDetails',
  ],
  ...['library.check', 'library.unreadableBytes', 'library.withScratch', 'library.close'],
];

function methods() {
  const { projects, items, intake } = library;
  const members = Object.entries({ library, projects, items, intake }).flatMap(([group, part]) =>
    Object.entries(part).map(([name, member]) => [`${group}.${name}`, member]),
  );
  return Object.fromEntries(members.filter(([, member]) => typeof member === 'function'));
}

test('every method is listed as guarded or free, so that a new one cannot forget the lock', () => {
  expect(Object.keys(methods()).sort()).toEqual([...Object.keys(GUARDED), ...FREE].sort());
});

test('each guarded method refuses until the user authenticates, and changes nothing', async () => {
  const call = async (name) => methods()[name](...GUARDED[name]());
  const before = [app.files(), current(library.projects.all$)];
  for (const answer of ['cancelled', 'unavailable']) {
    app.ports.deviceLock.answer = answer;
    expect(await unlock()).toBe(answer);
    for (const name of Object.keys(GUARDED)) {
      expect([name, await call(name).catch((failure) => failure)]).toEqual([name, expect.any(LockedError)]);
    }
  }
  expect([app.files(), current(library.projects.all$)]).toEqual(before);

  app.ports.deviceLock.answer = 'passed';
  await unlock();
  expect(await library.items.get(photo.id)).toEqual(photo);
  for (const name of Object.keys(GUARDED)) await call(name);
});

test("naming an open project does not reach a locked project's items", async () => {
  const disguised = { projectId: open.id, ids: [photo.id] };
  const third = await addProject(app, 'Third');
  const read = [];
  for await (const batch of library.items.read(disguised)) read.push(...batch);
  await library.items.move(disguised, third.id);
  await library.items.remove(disguised);
  expect(read).toEqual([]);
  expect(current(library.projects.all$).map(({ itemCount }) => itemCount)).toEqual([1, 1, 0]);
});

test('search skips a closed project, and a locked one never has a cover', async () => {
  expect(await library.items.search('note', 9)).toEqual(open.items);
  await unlock();
  expect(await library.items.search('note', 9)).toHaveLength(2);
  expect(current(library.projects.all$)[0].cover).toBeNull();
});

test('anyone may move an item in, and then cannot open it, even as they last saw it', async () => {
  await library.items.move(selectionOf(open), secret.id);
  await expect(library.items.url(open.items[0], 'thumbnail')).rejects.toThrow(LockedError);
});

test('a restore can lock a project but never unlock one', async () => {
  await library.projects.merge({ ...secret, locked: false });
  await library.projects.merge({ ...open, locked: true });
  expect(current(library.projects.all$).map(({ locked }) => locked)).toEqual([true, true]);
});

test('a project that is unlocked and locked again is closed', async () => {
  await unlock();
  await library.projects.update(secret.id, { locked: false });
  await library.projects.update(secret.id, { locked: true });
  await expect(library.projects.update(secret.id, { locked: false })).rejects.toThrow(LockedError);
});

test('work that was authorised finishes after the project locks again', async () => {
  await unlock();
  const save = library.items.editor(secret.id);
  library.locks.relock([secret.id]);
  await save(photo.id, null);
  await expect(library.items.editor(open.id)(photo.id, null)).rejects.toThrow(LockedError);

  await unlock();
  const deleted = library.deleteAll();
  library.locks.relock([secret.id]);
  await deleted;
  expect(app.files()).toEqual([]);
});

test('a read that is under way when the project locks gives nothing', async () => {
  await unlock();
  const reads = [
    library.items.ids(secret.id),
    library.items.get(photo.id),
    library.items.url(photo, 'shown'),
  ];
  const search = library.items.search('private', 9);
  library.locks.relock([secret.id]);
  expect(await Promise.allSettled(reads)).toMatchObject(
    reads.map(() => ({ reason: expect.any(LockedError) })),
  );
  expect(await search).toEqual([]);
});

test.each([
  ['the project was locked again', () => library.locks.relock([secret.id])],
  ['a newer prompt began', () => holdPrompt() && void unlock()],
])('an answer that comes after %s opens nothing', async (_, interrupt) => {
  const answer = holdPrompt();
  const asked = unlock();
  interrupt();
  answer('passed');
  expect(await asked).toBe('cancelled');
  expect(current(library.locks.open$).size).toBe(0);
});

test('a prompt that never answers can be tried again, and an open project needs none', async () => {
  holdPrompt();
  void unlock();
  app.ports.deviceLock.answer = 'passed';
  expect([await unlock(), await unlock()]).toEqual(['passed', 'passed']);
  expect(app.ports.deviceLock.prompts).toBe(2);
});

test("only this visit's shots can be seen and deleted", async () => {
  const first = await addPhoto(app, secret.id, { origin: 'capture' });
  const second = await addPhoto(app, secret.id, { origin: 'capture' });
  expect(library.locks.visitShots(secret.id)).toEqual([second.id, first.id]);
  expect(await library.items.get(first.id)).toEqual(first);
  expect(await library.items.url(first, 'shown')).not.toBeNull();

  await expect(library.items.remove({ projectId: secret.id, ids: [second.id, photo.id] })).rejects.toThrow(
    LockedError,
  );
  await library.items.remove({ projectId: secret.id, ids: [second.id] });
  expect(library.locks.visitShots(secret.id)).toEqual([first.id]);

  const late = library.intake.stage({
    projectId: secret.id,
    format: 'jpg',
    capturedAt: first.capturedAt,
    origin: 'capture',
  });
  library.locks.endVisit();
  await app.ports.files.write(late.filePath, await jpeg());
  await library.intake.add(late, await library.intake.inspect(late));
  expect(library.locks.visitShots(secret.id)).toEqual([]);
  await expect(library.items.get(first.id)).rejects.toThrow(LockedError);
});
