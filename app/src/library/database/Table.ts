import {
  normalizeMangoQuery,
  prepareQuery,
  type MangoQuery,
  type RxCollection,
  type RxDocumentData,
  type RxStorageChangeEvent,
} from 'rxdb/plugins/core';
import { map, type Observable } from 'rxjs';

function throwConflict({ error: [conflict] }: { error: { documentId: string }[] }) {
  if (conflict) throw new Error(`Row ${conflict.documentId} is not as it was read`);
}

/**
 * An RxDB collection as plain rows. Reads go round RxDB's query cache, which would keep a hundred
 * pages in memory and repeat a failed read's error for good.
 */
export class Table<Doc> {
  readonly changes$: Observable<RxStorageChangeEvent<Doc>[]>;

  constructor(private collection: RxCollection<Doc>) {
    this.changes$ = collection.eventBulks$.pipe(map(({ events }) => events as RxStorageChangeEvent<Doc>[]));
  }

  async find(query: MangoQuery<Doc> = {}): Promise<RxDocumentData<Doc>[]> {
    return (await this.collection.storageInstance.query(this.prepare(query))).documents;
  }

  async count(query: MangoQuery<Doc>): Promise<number> {
    return (await this.collection.storageInstance.count(this.prepare(query))).count;
  }

  byIds(ids: readonly string[]): Promise<RxDocumentData<Doc>[]> {
    return this.collection.storageInstance.findDocumentsById([...ids], false);
  }

  async get(id: string): Promise<RxDocumentData<Doc> | undefined> {
    return (await this.byIds([id]))[0];
  }

  async insert(documents: Doc[]): Promise<void> {
    throwConflict(await this.collection.bulkInsert(documents));
  }

  async update(
    rows: readonly RxDocumentData<Doc>[],
    change: (row: RxDocumentData<Doc>) => Partial<Doc> | { _deleted: true },
  ): Promise<void> {
    if (rows.length === 0) return;
    const writes = rows.map((previous) => ({ previous, document: { ...previous, ...change(previous) } }));
    throwConflict(await this.collection.storageInstance.bulkWrite(writes, 'library'));
  }

  /** Hides the rows. They keep their content until `purge`. */
  remove(rows: readonly RxDocumentData<Doc>[]): Promise<void> {
    return this.update(rows, () => ({ _deleted: true }));
  }

  async removed(): Promise<RxDocumentData<Doc>[]> {
    return (await this.collection.storageInstance.query(this.prepare({}, true))).documents;
  }

  /** Whatever their age, which is negative once the clock has been set back. */
  async purge(): Promise<void> {
    await this.collection.storageInstance.cleanup(Number.MIN_SAFE_INTEGER);
  }

  private prepare(query: MangoQuery<Doc>, _deleted = false) {
    const schema = this.collection.schema.jsonSchema;
    const selector = { ...query.selector, _deleted } as MangoQuery<Doc>['selector'];
    return prepareQuery(schema, normalizeMangoQuery(schema, { ...query, selector }));
  }
}
