import { sumMoney } from '../../domain/money';
import { monthOf, type MonthSummary } from '../../domain/months';
import type { SqlConnection } from '../../ports/Sql';
import { groupBy } from '../groupBy';
import { ITEMS, LIVE } from './derived';
import { field } from './translateQuery';

/** The month is "2025-03", and the currency is empty for items without an amount. */
type Tally = [month: string, currency: string, count: number, minor: number];

const localMonth = (month: string) => monthOf(`${month}-15T00:00:00.000Z`);
const utcMonthOf = (time: string) => time.slice(0, 7);

function utcStart(month: string, monthsLater = 0): string {
  const start = new Date(`${month}-01T00:00:00.000Z`);
  start.setUTCMonth(start.getUTCMonth() + monthsLater);
  return start.toISOString();
}

/** The hours of a UTC month that belong to the month before or after it on this device. */
function strayHours(month: string) {
  const { start, end } = localMonth(month);
  return [
    { month, start: utcStart(month), end: start, belongsTo: utcMonthOf(utcStart(month, -1)) },
    { month, start: end, end: utcStart(month, 1), belongsTo: utcMonthOf(utcStart(month, 1)) },
  ].filter((hours) => hours.start < hours.end);
}

// Each gives one JSON value, which crosses from SQLite far quicker than many rows do.
const KEPT = `
  SELECT json_group_array(json_array(utcMonth, currency, count, minor)) AS list
  FROM month_totals WHERE projectId = ?`;

const STRAYS = `
  SELECT json_group_array(json_array(belongsTo, month, currency, count, minor)) AS list FROM (
    SELECT hours.value ->> 'belongsTo' AS belongsTo, hours.value ->> 'month' AS month,
      ifnull(${field('amount.currency')}, '') AS currency,
      count(*) AS count, ifnull(sum(${field('amount.minor')}), 0) AS minor
    FROM json_each(?) AS hours CROSS JOIN ${ITEMS}
    WHERE ${LIVE} AND ${field('projectId')} = ?
      AND ${field('filedAt')} >= hours.value ->> 'start' AND ${field('filedAt')} < hours.value ->> 'end'
    GROUP BY hours.key, currency
  )`;

/**
 * Totals are kept by UTC month, since the time zone can change. A local month differs from that by
 * a few hours at each end, and only the items of those hours are read.
 */
export async function summariseMonths(sql: SqlConnection, projectId: string): Promise<MonthSummary[]> {
  const list = async <Entry>(statement: string, ...parameters: string[]) =>
    (await sql.all<{ list: string }>(statement, parameters)).flatMap(
      (row) => JSON.parse(row.list) as Entry[],
    );

  const tallies = await list<Tally>(KEPT, projectId);
  const hours = [...new Set(tallies.map(([month]) => month))].flatMap(strayHours);
  const strays =
    hours.length > 0 ? await list<[string, ...Tally]>(STRAYS, JSON.stringify(hours), projectId) : [];
  for (const [belongsTo, month, currency, count, minor] of strays) {
    tallies.push([month, currency, -count, -minor], [belongsTo, currency, count, minor]);
  }

  return Array.from(
    groupBy(tallies, ([month]) => month),
    ([month, parts]) => summarise(month, parts),
  )
    .filter(({ count }) => count > 0)
    .sort((a, b) => (a.start < b.start ? 1 : -1));
}

function summarise(month: string, tallies: Tally[]): MonthSummary {
  const countOf = (some: Tally[]) => some.reduce((sum, [, , count]) => sum + count, 0);
  const amounts = Array.from(groupBy(tallies, ([, currency]) => currency))
    .filter(([currency, some]) => currency !== '' && countOf(some) > 0)
    .flatMap(([currency, some]) => some.map(([, , , minor]) => ({ currency, minor })));
  return { ...localMonth(month), count: countOf(tallies), totals: sumMoney(amounts) };
}
