import fc from 'fast-check';
import {
  fillWithDefaultSettings,
  normalizeMangoQuery,
  now,
  prepareQuery,
  randomToken,
} from 'rxdb/plugins/core';
import { checkSchema } from 'rxdb/plugins/dev-mode';
import { getRxStorageMemory } from 'rxdb/plugins/storage-memory';
import { storagePorts } from '../../../test/standIns/storagePorts';
import { tempFolder } from '../../../test/support/tempFolder';
import { Connection } from './Connection';
import { COLLECTIONS } from './schemas';
import { sqliteStorage } from './sqliteStorage';

const schema = fillWithDefaultSettings({
  version: 0,
  type: 'object',
  primaryKey: 'key',
  properties: {
    key: { type: 'string', maxLength: 8 },
    name: { type: 'string', maxLength: 8 },
    size: { type: 'integer', minimum: -20, maximum: 20, multipleOf: 1 },
    done: { type: 'boolean' },
    remark: { type: ['string', 'null'] },
  },
  required: ['key', 'name', 'size', 'done'],
  indexes: [['name', 'size'], ['size']],
});

const values = {
  key: fc.constantFrom('a', 'b', 'B', '1', '01', "o'k", 'é', 'z"'),
  name: fc.constantFrom('a', 'ab', 'A', '10', '9', 'É', '台所', '%'),
  size: fc.integer({ min: -2, max: 11 }),
  done: fc.boolean(),
  remark: fc.constantFrom(null, 'a', '😀\n\\'),
};
const fields = Object.keys(values);

const comparisons = fc.oneof(
  ...fields.map((name) =>
    fc
      .oneof(
        fc.tuple(
          fc.constantFrom('$eq', '$ne', ...(name === 'done' ? [] : ['$gt', '$gte', '$lt', '$lte'])),
          values[name],
        ),
        fc.tuple(fc.constantFrom('$in', '$in', '$nin'), fc.uniqueArray(values[name], { maxLength: 4 })),
      )
      .map(([operator, operand]) => ({ [name]: { [operator]: operand } })),
  ),
  fc.constantFrom({}, { name: { $regex: '^a' } }, { remark: { $exists: false } }),
);
const some = fc.array(comparisons, { minLength: 1, maxLength: 3 });
const selectors = fc.oneof(
  comparisons,
  some.map(($and) => ({ $and })),
  some.map(($or) => ({ $or })),
);

const writes = fc.record({
  content: fc.record(values, { requiredKeys: ['key', 'name', 'size', 'done'] }),
  deleted: fc.nat(3).map((chance) => chance === 0),
  basis: fc.constantFrom('latest', 'latest', 'latest', 'stale', 'none'),
});

const operations = fc.oneof(
  {
    weight: 4,
    arbitrary: fc.tuple(
      fc.constant('write'),
      fc.uniqueArray(writes, { minLength: 1, maxLength: 5, selector: ({ content }) => content.key }),
    ),
  },
  {
    weight: 5,
    arbitrary: fc.tuple(
      fc.constant('query'),
      selectors,
      fc.uniqueArray(fc.tuple(fc.constantFrom(...fields.slice(0, 4)), fc.constantFrom('asc', 'desc')), {
        minLength: 1,
        maxLength: 2,
        selector: ([name]) => name,
      }),
      fc.nat(1),
      fc.constantFrom(undefined, 1, 3),
    ),
  },
  fc.tuple(fc.constant('count'), selectors),
  fc.tuple(fc.constant('byIds'), fc.uniqueArray(values.key), fc.boolean()),
  fc.tuple(fc.constant('cleanup')),
);

const sortedBy = (key, list) => [...list].sort((a, b) => (a[key] < b[key] ? -1 : 1));
const prepare = (selector, rest) =>
  prepareQuery(schema, normalizeMangoQuery(schema, { selector: { ...selector, _deleted: false }, ...rest }));

const RUN = {
  async write(instance, time, rows) {
    const stored = await instance.findDocumentsById(
      rows.map(({ content }) => content.key),
      true,
    );
    const prepared = rows.map(({ content, deleted, basis }) => {
      const latest = stored.find(({ key }) => key === content.key);
      const previous = latest && { latest, stale: { ...latest, _rev: '1-stale' } }[basis];
      const _deleted = deleted && !latest?._deleted;
      return {
        previous,
        document: { ...content, _deleted, _attachments: {}, _meta: { lwt: time }, _rev: `1-${time}` },
      };
    });
    return (await instance.bulkWrite(prepared, 'test')).error;
  },
  query: (instance, _, selector, sort, skip, limit) =>
    instance.query(prepare(selector, { sort: sort.map(([name, way]) => ({ [name]: way })), skip, limit })),
  count: async (instance, _, selector) => (await instance.count(prepare(selector))).count,
  byIds: async (instance, _, ids, withDeleted) =>
    sortedBy('key', await instance.findDocumentsById(ids, withDeleted)),
  cleanup: (instance) => instance.cleanup(0),
};

test("answers as RxDB's memory storage does, whatever is asked", async () => {
  const ports = storagePorts(tempFolder());
  const sql = await ports.sql.open();
  await sql.exec('PRAGMA synchronous = OFF; PRAGMA journal_mode = MEMORY; PRAGMA locking_mode = EXCLUSIVE');
  const storages = [sqliteStorage(new Connection(sql, ports.files)), getRxStorageMemory()];

  const property = fc.asyncProperty(
    fc.array(operations, { minLength: 30, maxLength: 40 }),
    async (script) => {
      const params = { databaseName: randomToken(), collectionName: 'things', schema, options: {} };
      const [ours, theirs] = await Promise.all(
        storages.map((storage) => storage.createStorageInstance(params)),
      );
      const [ourEvents, theirEvents] = [[], []];
      ours.changeStream().subscribe(({ events, checkpoint }) => ourEvents.push({ events, checkpoint }));
      theirs.changeStream().subscribe(({ events, checkpoint }) => theirEvents.push({ events, checkpoint }));
      try {
        for (const [name, ...parameters] of script) {
          const time = now();
          expect(await RUN[name](ours, time, ...parameters)).toEqual(
            await RUN[name](theirs, time, ...parameters),
          );
        }
        expect(ourEvents).toEqual(theirEvents);
      } finally {
        await Promise.all([ours.remove(), theirs.remove()]);
      }
    },
  );
  await fc.assert(property, { seed: 1, numRuns: 60 });
  await sql.close();
});

test.each(Object.keys(COLLECTIONS))("the %s schema passes RxDB's own checks", (name) => {
  expect(() => checkSchema(COLLECTIONS[name].schema)).not.toThrow();
});
