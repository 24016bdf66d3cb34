import { storagePorts } from '../../test/standIns/storagePorts';
import { addBurst, addPhoto, addProject } from '../../test/support/seed';
import { selectionOf, startLibrary } from '../../test/support/startLibrary';
import { tempFolder } from '../../test/support/tempFolder';

/** Ports that list each database and file call in `calls`. */
function watchedPorts() {
  const ports = storagePorts(tempFolder());
  const watched = { ...ports, calls: [] };
  const watch = (port) =>
    new Proxy(port, {
      get: (_, name) =>
        port[name] &&
        ((...parameters) => {
          watched.calls.push([name, ...parameters]);
          return port[name](...parameters);
        }),
    });
  const open = async () => watch((watched.connection = await ports.sql.open()));
  return Object.assign(watched, { files: watch(ports.files), sql: { ...ports.sql, open } });
}

test('items added in bulk are published together, also when the job fails', async () => {
  const app = await startLibrary();
  const { id } = await addProject(app, 'A');
  const published = [];
  app.library.projects.all$.subscribe(([{ itemCount }]) => published.push(itemCount));
  jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate'] });
  const job = app.library.intake.inBulk(async (intake) => {
    for (const waitMs of [0, 0, 1000, 0, 0]) {
      await addPhoto({ ...app, library: { intake } }, id);
      await jest.advanceTimersByTimeAsync(waitMs);
    }
    throw new Error('Stopped');
  });
  await expect(job.finally(() => jest.useRealTimers())).rejects.toThrow('Stopped');
  expect(published).toEqual([0, 3, 5]);
});

test('no query scans the items or sorts them', async () => {
  const app = await startLibrary(watchedPorts());
  const { items, intake, projects } = app.library;
  const a = await addProject(app, 'A', { photos: 3 });
  const b = await addProject(app, 'B');
  const photo = await addPhoto(app, a.id, { origin: 'capture', note: 'wall' });
  const [month] = await items.months(a.id);
  await Promise.all([
    items.page(a.id, month, 0, 9),
    items.ids(a.id),
    items.ids(a.id, month),
    items.offsetInMonth(photo),
    items.search('wall', 9),
    items.countAddedSince(photo.addedAt),
    items.annotate(photo.id, { note: 'roof' }),
    intake.findBySize(a.id)(photo.sizeBytes),
    intake.known([photo.id]),
    app.turn(photo),
  ]);
  await app.check();
  await items.move(selectionOf(a), b.id);
  await projects.remove(b.id);
  await app.library.deleteAll();

  const steps = new Set();
  for (const [call, statement, parameters] of app.ports.calls) {
    if (call !== 'all' || !/items_v0|_totals/.test(statement)) continue;
    const plan = await app.ports.connection.all(`EXPLAIN QUERY PLAN ${statement}`, parameters);
    // The deleted rows are found by one term of an index, and there are none but in mid-delete.
    const asksForDeleted = parameters[0] === 1 || statement.startsWith('DELETE');
    for (const { detail } of plan) if (!asksForDeleted || detail.startsWith('SCAN')) steps.add(detail);
  }
  const reading = [...steps].filter(
    (step) => /^SCAN|B-TREE|\(<expr>=\?\)/.test(step) && !/json_each|subquery/.test(step),
  );
  // These two indexes hold only the rows with a note, and with unfinished work.
  expect(reading.sort()).toEqual(['SCAN items_v0 USING INDEX noted', 'SCAN items_v0 USING INDEX unsettled']);
});

test('starting makes the same calls for 40 items as for 1, and a capture makes six', async () => {
  const app = await startLibrary(watchedPorts());
  async function callsOf(task) {
    app.ports.calls = [];
    await task();
    return app.ports.calls.map(([name]) => name);
  }
  const { id } = await addProject(app, 'A', { photos: 1 });
  const forOne = await callsOf(app.restart);
  await addBurst(app, id, 39);
  expect(await callsOf(app.restart)).toEqual(forOne);
  // The write is the camera's.
  expect(await callsOf(() => addBurst(app, id, 1))).toEqual([
    'write',
    'size',
    'size',
    'all',
    'all',
    'move',
    'all',
  ]);
});
