import {
  categorizeBulkWriteRows,
  ensureRxStorageInstanceParamsAreCorrect,
  getPrimaryFieldOfPrimaryKey,
  getQueryMatcher,
  getSortComparator,
  now,
  RXDB_VERSION,
  toArray,
  type BulkWriteRow,
  type EventBulk,
  type PreparedQuery,
  type RxDocumentData,
  type RxStorage,
  type RxStorageChangeEvent,
  type RxStorageCountResult,
  type RxStorageInstance,
  type RxStorageInstanceCreationParams,
  type StringKeys,
} from 'rxdb/plugins/core';
import { Subject } from 'rxjs';
import type { SqlConnection } from '../../ports/Sql';
import type { Connection } from './Connection';
import { columnOf, field, translateQuery } from './translateQuery';

export const tableOf = (collection: string, version: number) => `${collection}_v${version}`;

export function parseDocuments<Doc>(rows: { data: string }[]): RxDocumentData<Doc>[] {
  return rows.map(({ data }) => JSON.parse(data) as RxDocumentData<Doc>);
}

/** RxDB on SQLite: a table of JSON documents for each collection, with its indexes on expressions. */
export function sqliteStorage(connection: Connection): RxStorage<object, object> {
  return {
    name: 'photo-organizer-sqlite',
    rxdbVersion: RXDB_VERSION,
    async createStorageInstance(params) {
      ensureRxStorageInstanceParamsAreCorrect(params);
      const instance = new SqliteCollection(connection, params);
      await instance.createTable();
      return instance;
    },
  };
}

class SqliteCollection<Doc> implements RxStorageInstance<Doc, object, object> {
  readonly internals = {};
  readonly databaseName;
  readonly collectionName;
  readonly schema;
  readonly options;
  private table;
  private primaryKey;
  private changes = new Subject<EventBulk<RxStorageChangeEvent<Doc>, unknown>>();

  constructor(
    private connection: Connection,
    params: RxStorageInstanceCreationParams<Doc, object>,
  ) {
    this.databaseName = params.databaseName;
    this.collectionName = params.collectionName;
    this.schema = params.schema;
    this.options = params.options;
    this.table = tableOf(params.collectionName, params.schema.version);
    this.primaryKey = getPrimaryFieldOfPrimaryKey(params.schema.primaryKey) as StringKeys<Doc>;
  }

  createTable(): Promise<void> {
    const indexes = (this.schema.indexes ?? [])
      .map((index) => toArray(index))
      // RxDB adds this one for replication, which the app does not use.
      .filter(([first]) => first !== '_meta.lwt')
      .map((names) => {
        const columns = names.map((name) => columnOf(name, this.primaryKey)).join(', ');
        return `CREATE INDEX IF NOT EXISTS "${this.table}:${names.join()}" ON "${this.table}" (${columns});`;
      });
    const table = `CREATE TABLE IF NOT EXISTS "${this.table}" (id TEXT PRIMARY KEY NOT NULL, data TEXT NOT NULL);`;
    return this.connection.write((sql) => sql.exec(table + indexes.join('')));
  }

  bulkWrite(writes: BulkWriteRow<Doc>[], context: string) {
    const idOf = (document: Doc) => String(document[this.primaryKey]);
    return this.connection.write(async (sql) => {
      const stored = await this.byIds(
        sql,
        writes.map(({ document }) => idOf(document)),
      );
      const { bulkInsertDocs, bulkUpdateDocs, errors, eventBulk, newestRow } = categorizeBulkWriteRows(
        this,
        this.primaryKey,
        new Map(stored.map((document) => [idOf(document), document])),
        writes,
        context,
      );
      if (!newestRow) return { error: errors };

      const documents = [...bulkInsertDocs, ...bulkUpdateDocs].map(({ document }) => document);
      await this.upsert(sql, documents).catch(async (failure: unknown) => {
        // SQLite tidies its log after a commit, so a write that fails may have been saved all the same.
        const [saved] = await this.byIds(sql, [idOf(newestRow.document)]);
        if (saved?._rev !== newestRow.document._rev) throw failure;
      });
      const checkpoint = { id: idOf(newestRow.document), lwt: newestRow.document._meta.lwt };
      if (eventBulk.events.length > 0) this.changes.next({ ...eventBulk, checkpoint });
      return { error: errors };
    });
  }

  async findDocumentsById(ids: string[], withDeleted: boolean) {
    const documents = await this.byIds(this.connection, ids);
    return documents.filter((document) => withDeleted || !document._deleted);
  }

  async query({ query }: PreparedQuery<Doc>) {
    const clauses = translateQuery(this.schema, this.primaryKey, query);
    if (clauses) {
      const rows = await this.connection.all<{ data: string }>(
        `SELECT data FROM "${this.table}" WHERE ${clauses.where} ORDER BY ${clauses.orderBy} LIMIT ? OFFSET ?`,
        [...clauses.parameters, query.limit ?? -1, query.skip],
      );
      return { documents: parseDocuments<Doc>(rows) };
    }
    const documents = parseDocuments<Doc>(await this.connection.all(`SELECT data FROM "${this.table}"`))
      .filter(getQueryMatcher(this.schema, query))
      .sort(getSortComparator(this.schema, query))
      .slice(query.skip, query.skip + (query.limit ?? Infinity));
    return { documents };
  }

  async count(prepared: PreparedQuery<Doc>): Promise<RxStorageCountResult> {
    const clauses = translateQuery(this.schema, this.primaryKey, prepared.query);
    if (!clauses) return { count: (await this.query(prepared)).documents.length, mode: 'slow' };
    const [row] = await this.connection.all<{ count: number }>(
      `SELECT count(*) AS count FROM "${this.table}" WHERE ${clauses.where}`,
      clauses.parameters,
    );
    return { count: row?.count ?? 0, mode: 'fast' };
  }

  async cleanup(minimumDeletedTime: number) {
    await this.connection.write((sql) =>
      sql.all(`DELETE FROM "${this.table}" WHERE ${field('_deleted')} = 1 AND ${field('_meta.lwt')} < ?`, [
        now() - minimumDeletedTime,
      ]),
    );
    return true;
  }

  getAttachmentData(): Promise<never> {
    return Promise.reject(new Error('This storage holds no attachments'));
  }

  changeStream() {
    return this.changes.asObservable();
  }

  close() {
    this.changes.complete();
    return Promise.resolve();
  }

  async remove() {
    await this.connection.write((sql) => sql.exec(`DROP TABLE "${this.table}"`));
    await this.close();
  }

  /** One statement, and so one transaction. SQLite needs the WHERE to parse it. */
  private upsert(sql: SqlConnection, documents: Doc[]) {
    return sql.all(
      `INSERT INTO "${this.table}" (id, data) SELECT value ->> '$.${this.primaryKey}', value FROM json_each(?)
       WHERE true ON CONFLICT (id) DO UPDATE SET data = excluded.data`,
      [JSON.stringify(documents)],
    );
  }

  private async byIds(sql: Pick<SqlConnection, 'all'>, ids: string[]) {
    const statement = `SELECT data FROM "${this.table}" WHERE id IN (SELECT value FROM json_each(?))`;
    return parseDocuments<Doc>(await sql.all(statement, [JSON.stringify(ids)]));
  }
}
