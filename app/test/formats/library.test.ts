import fs from 'node:fs';
import path from 'node:path';
import { LockedError } from '../../src/domain/errors';
import { storagePorts } from '../standIns/storagePorts';
import { contents, current } from '../support/contents';
import { addPhoto } from '../support/seed';
import { selectionOf, startLibrary } from '../support/startLibrary';
import { tempFolder } from '../support/tempFolder';
import frozen from './1/library.json';

function openCopy(filter) {
  const root = tempFolder();
  fs.cpSync(path.join(__dirname, '1/library'), root, { recursive: true, filter });
  return startLibrary(storagePorts(root));
}

test('a format 1 library opens whole, and can be worked on', async () => {
  const app = await openCopy();
  const { items, settings, entitlement } = app.library;
  const [kitchen, receipts, locked] = frozen;

  await expect(items.ids(locked.id)).rejects.toThrow(LockedError);
  expect(await contents(app.library)).toMatchObject(frozen);
  expect(await app.check()).toEqual([]);
  expect(await items.search('FACADE', 9)).toMatchObject([{ edited: { width: 40, height: 60 } }]);
  expect(await items.months(receipts.id)).toMatchObject([
    { count: 2, totals: [{ minor: 950, currency: 'EUR' }] },
  ]);
  expect(current(settings.value$)).toMatchObject({ sortOrder: 'name', currency: 'EUR' });
  expect(current(entitlement.value$)).toMatchObject({ plan: 'premium', userId: 'u_test1' });

  await addPhoto(app, kitchen.id);
  await items.move(selectionOf(receipts), kitchen.id);
  expect((await contents(app.library)).map(({ itemCount }) => itemCount)).toEqual([6, 0, 1]);
});

test("format 1's project files bring back names, colours and locks", async () => {
  const app = await openCopy((file) => path.basename(file) !== 'SQLite');
  const described = (projects) =>
    new Set(projects.map(({ id, name, color, locked, archived }) => ({ id, name, color, locked, archived })));
  expect(described(await contents(app.library))).toEqual(described(frozen));
});
