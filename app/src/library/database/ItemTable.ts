import type { RxCollection } from 'rxdb/plugins/core';
import type { MediaItem } from '../../domain/media';
import { monthOf, type Month, type MonthSummary } from '../../domain/months';
import type { SqlValue } from '../../ports/Sql';
import type { Connection } from './Connection';
import { ITEMS, LIVE, NEWEST_FIRST, NOTED, UNSETTLED } from './derived';
import { toItem, type ItemDocument, type ItemRow } from './schemas';
import { parseDocuments } from './sqliteStorage';
import { summariseMonths } from './summariseMonths';
import { Table } from './Table';
import { field } from './translateQuery';

export interface ProjectTotals {
  count: number;
  bytes: number;
  newest: MediaItem;
}

const ALL_TIME: Month = { start: '', end: '~' };
const IN_MONTH = `${LIVE} AND ${field('projectId')} = ? AND ${field('filedAt')} >= ? AND ${field('filedAt')} < ?`;

/** Every question that is asked about items. Those that RxDB's queries cannot put are SQL. */
export class ItemTable extends Table<ItemDocument> {
  constructor(
    collection: RxCollection<ItemDocument>,
    private connection: Connection,
  ) {
    super(collection);
  }

  /** Empty projects are left out. */
  async totals(projectIds: readonly string[]): Promise<Map<string, ProjectTotals>> {
    // The plus drops the column's affinity, which would keep SQLite from using the index.
    const rows = await this.connection.all<{
      projectId: string;
      count: number;
      bytes: number;
      newest: string;
    }>(
      `SELECT projectId, count, bytes,
         (SELECT data FROM ${ITEMS} WHERE ${LIVE} AND ${field('projectId')} = +projectId
          ORDER BY ${NEWEST_FIRST} LIMIT 1) AS newest
       FROM project_totals WHERE projectId IN (SELECT value FROM json_each(?))`,
      [JSON.stringify(projectIds)],
    );
    return new Map(
      rows.map(({ projectId, count, bytes, newest }) => [
        projectId,
        { count, bytes, newest: toItem(JSON.parse(newest) as ItemRow) },
      ]),
    );
  }

  months(projectId: string): Promise<MonthSummary[]> {
    return this.connection.read((sql) => summariseMonths(sql, projectId));
  }

  page(projectId: string, { start, end }: Month, skip: number, limit: number): Promise<ItemRow[]> {
    const selector = { projectId, filedAt: { $gte: start, $lt: end } };
    return this.find({ selector, sort: [{ filedAt: 'desc' }, { id: 'desc' }], skip, limit });
  }

  async ids(projectId: string, { start, end } = ALL_TIME): Promise<string[]> {
    const [row] = await this.connection.all<{ ids: string | null }>(
      `SELECT group_concat(id) AS ids FROM (SELECT id FROM ${ITEMS} WHERE ${IN_MONTH} ORDER BY ${NEWEST_FIRST})`,
      [projectId, start, end],
    );
    return row?.ids?.split(',') ?? [];
  }

  async offsetInMonth({ id, projectId, filedAt }: MediaItem): Promise<number> {
    const [row] = await this.connection.all<{ count: number }>(
      `SELECT count(*) AS count FROM ${ITEMS} WHERE ${IN_MONTH} AND NOT (${field('filedAt')} = ? AND id <= ?)`,
      [projectId, filedAt, monthOf(filedAt).end, filedAt, id],
    );
    return row?.count ?? 0;
  }

  ofSize(projectId: string, sizeBytes: number): Promise<ItemRow[]> {
    return this.find({ selector: { sizeBytes, projectId }, sort: [{ id: 'asc' }] });
  }

  search(folded: string, projectIds: readonly string[], limit: number): Promise<ItemRow[]> {
    return this.select(
      `INDEXED BY noted WHERE ${NOTED} AND instr(${field('searchText')}, ?)
       AND ${field('projectId')} IN (SELECT value FROM json_each(?)) ORDER BY ${NEWEST_FIRST} LIMIT ?`,
      [folded, JSON.stringify(projectIds), limit],
    );
  }

  unsettled(): Promise<ItemRow[]> {
    return this.select(`INDEXED BY unsettled WHERE ${UNSETTLED}`);
  }

  private async select(clauses: string, parameters?: SqlValue[]): Promise<ItemRow[]> {
    return parseDocuments(await this.connection.all(`SELECT data FROM ${ITEMS} ${clauses}`, parameters));
  }
}
