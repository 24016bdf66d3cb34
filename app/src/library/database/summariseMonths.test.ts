import fc from 'fast-check';
import { storagePorts } from '../../../test/standIns/storagePorts';
import { tempFolder } from '../../../test/support/tempFolder';
import { sumMoney } from '../../domain/money';
import { monthOf } from '../../domain/months';
import { groupBy } from '../groupBy';
import { openDatabase } from './openDatabase';

// A test cannot change its process's time zone, so the months of other zones are worked out here.
jest.mock('../../domain/months');

function enterZone(minutesAhead) {
  monthOf.mockImplementation((time) => {
    const local = new Date(Date.parse(time) + minutesAhead * 60_000);
    const bound = (later) =>
      new Date(Date.UTC(local.getUTCFullYear(), local.getUTCMonth() + later, 1, 0, -minutesAhead));
    return { start: bound(0).toISOString(), end: bound(1).toISOString() };
  });
}

const ZONES = [-720, -420, -210, 0, 60, 345, 840];

const items = fc.record({
  // On the start of a month in one of the zones, or a millisecond to either side, or well inside it.
  filedAt: fc
    .tuple(fc.nat(3), fc.constantFrom(...ZONES, 20_000), fc.integer({ min: -1, max: 1 }))
    .map(([month, minutes, ms]) => new Date(Date.UTC(2024, 10 + month, 1, 0, -minutes, 0, ms)).toISOString()),
  amount: fc.option(
    fc.record({ minor: fc.integer({ min: -500, max: 5e11 }), currency: fc.constantFrom('USD', 'JPY') }),
    { freq: 2 },
  ),
});

test('the kept totals give the months that the items themselves give, in any time zone', async () => {
  const ports = storagePorts(tempFolder());
  const sql = await ports.sql.open();
  const asked = jest.spyOn(sql, 'all');
  const database = await openDatabase(sql, ports.files);

  const property = fc.asyncProperty(fc.array(items, { minLength: 2 }), items, async (details, correction) => {
    const projectId = ports.newId();
    const ids = details.map(() => ports.newId());
    await database.items.insert(
      details.map((item, at) => ({ ...item, id: ids[at], projectId, sizeBytes: 1, thumbBytes: 1 })),
    );
    const [corrected, removed] = await database.items.byIds(ids.slice(0, 2));
    await database.items.update([corrected], () => correction);
    await database.items.remove([removed]);
    const rows = (await database.items.byIds(ids)).sort((a, b) => b.filedAt.localeCompare(a.filedAt));

    for (const zone of ZONES) {
      enterZone(zone);
      const expected = Array.from(
        groupBy(rows, ({ filedAt }) => monthOf(filedAt).start),
        ([start, inMonth]) => ({
          ...monthOf(start),
          count: inMonth.length,
          totals: sumMoney(inMonth.flatMap(({ amount }) => amount ?? [])),
        }),
      );
      expect(await database.items.months(projectId)).toEqual(expected);
    }
  });
  await fc.assert(property, { seed: 1, numRuns: 25 });

  const [statement, parameters] = asked.mock.lastCall;
  const plan = await sql.all(`EXPLAIN QUERY PLAN ${statement}`, parameters);
  expect(plan.filter(({ detail }) => detail.includes('items_v0'))).toMatchObject([
    { detail: expect.stringMatching(/^SEARCH .*filedAt.*<expr>>\? AND <expr><\?/) },
  ]);
  await database.release();
  await sql.close();
});
