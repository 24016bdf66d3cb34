// What SQLite keeps beside RxDB's tables, so that no screen has to read rows that it does not show.
import { COLLECTIONS } from './schemas';
import { tableOf } from './sqliteStorage';
import { field } from './translateQuery';

export const ITEMS = tableOf('items', COLLECTIONS.items.schema.version);
export const LIVE = `${field('_deleted')} = 0`;
export const NOTED = `${LIVE} AND ${field('searchText')} <> ''`;
export const UNSETTLED = `${LIVE} AND ${field('unsettled')} = 1`;
export const NEWEST_FIRST = `${field('filedAt')} DESC, id DESC`;

/** Adds a trigger's new row to the totals, or takes its old one from them. */
function tally(row: 'new' | 'old'): string {
  const of = (name: string) => `(${field(name, row)})`;
  const sign = row === 'new' ? '+' : '-';
  const month = `substr(${of('filedAt')}, 1, 7)`;
  return `
    INSERT INTO project_totals
      SELECT ${of('projectId')}, ${sign}1, ${sign}(${of('sizeBytes')} + ${of('thumbBytes')} + ifnull(${of('edited.sizeBytes')}, 0))
      WHERE NOT ${of('_deleted')}
      ON CONFLICT DO UPDATE SET count = count + excluded.count, bytes = bytes + excluded.bytes;
    INSERT INTO month_totals
      SELECT ${of('projectId')}, ${month}, ifnull(${of('amount.currency')}, ''), ${sign}1, ${sign}ifnull(${of('amount.minor')}, 0)
      WHERE NOT ${of('_deleted')}
      ON CONFLICT DO UPDATE SET count = count + excluded.count, minor = minor + excluded.minor;
    DELETE FROM project_totals WHERE projectId = ${of('projectId')} AND count = 0;
    DELETE FROM month_totals WHERE projectId = ${of('projectId')} AND utcMonth = ${month} AND count = 0;`;
}

// RxDB deletes only rows that it has marked as deleted, and those are out of the totals by then.
export const CREATE_DERIVED = `
  CREATE TABLE project_totals (projectId TEXT PRIMARY KEY, count INTEGER, bytes INTEGER) WITHOUT ROWID;
  CREATE TABLE month_totals (
    projectId TEXT, utcMonth TEXT, currency TEXT, count INTEGER, minor INTEGER,
    PRIMARY KEY (projectId, utcMonth, currency)
  ) WITHOUT ROWID;
  CREATE TRIGGER tally_insert AFTER INSERT ON ${ITEMS} BEGIN ${tally('new')} END;
  CREATE TRIGGER tally_update AFTER UPDATE ON ${ITEMS} BEGIN ${tally('new')} ${tally('old')} END;
  CREATE INDEX noted ON ${ITEMS} (${field('filedAt')}, id, ${field('searchText')}, ${field('projectId')}) WHERE ${NOTED};
  CREATE INDEX unsettled ON ${ITEMS} (id) WHERE ${UNSETTLED};`;
