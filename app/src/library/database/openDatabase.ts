import { createRxDatabase, randomToken, type RxCollection } from 'rxdb/plugins/core';
import { UserError } from '../../domain/errors';
import type { Project } from '../../domain/project';
import type { Files } from '../../ports/Files';
import type { SqlConnection } from '../../ports/Sql';
import { FORMAT } from '../paths';
import { undoOnFailure } from '../tasks';
import { Connection, saysDamaged } from './Connection';
import { CREATE_DERIVED } from './derived';
import { ItemTable } from './ItemTable';
import { COLLECTIONS, type ItemDocument, type KeptDocument, type StepDocument } from './schemas';
import { sqliteStorage } from './sqliteStorage';
import { Table } from './Table';

export type Database = Awaited<ReturnType<typeof openDatabase>>;

interface Collections {
  projects: RxCollection<Project>;
  items: RxCollection<ItemDocument>;
  steps: RxCollection<StepDocument>;
  kept: RxCollection<KeptDocument>;
}

export class NewerFormatError extends UserError {
  constructor() {
    super(
      'This library was made by a newer version of the app. Update the app to open it. Nothing was changed.',
    );
  }
}

// The web build has no shared memory, and takes a write-ahead log only if this comes first.
const EXCLUSIVE = 'PRAGMA locking_mode = EXCLUSIVE;';

const SETTINGS = `
  PRAGMA journal_mode = WAL;
  PRAGMA synchronous = FULL;
  PRAGMA fullfsync = ON;
  PRAGMA secure_delete = ON;
  PRAGMA temp_store = MEMORY;
  PRAGMA cache_size = -16000;`;

/** Reads the whole database. A failure that is not damage, such as a busy disk, is thrown. */
export async function isDamaged(sql: SqlConnection): Promise<boolean> {
  try {
    await sql.exec(EXCLUSIVE);
    const [first] = await sql
      .all<{ quick_check: string }>('PRAGMA quick_check(1)')
      .catch(async (failure: unknown) => {
        // The web build keeps SQLite's message only through `exec`.
        await sql.exec('PRAGMA quick_check(1)');
        throw failure;
      });
    return first?.quick_check !== 'ok';
  } catch (failure) {
    if (saysDamaged(failure)) return true;
    throw failure;
  }
}

/** If this fails, `sql` is left open for the caller to examine. */
export async function openDatabase(sql: SqlConnection, files: Files) {
  await sql.exec(EXCLUSIVE);
  const [stored] = await sql.all<{ user_version: number }>('PRAGMA user_version');
  const format = stored?.user_version ?? 0;
  if (format > FORMAT) throw new NewerFormatError();
  await sql.exec(SETTINGS);

  const connection = new Connection(sql, files);
  const rxdb = await createRxDatabase<Collections>({
    // The name only tells open databases apart. The Sql port chooses the file.
    name: `library-${randomToken()}`,
    storage: sqliteStorage(connection),
    multiInstance: false,
    // RxDB's own needs `crypto`, which phones lack. It only compares schemas, so their text serves.
    hashFunction: (schema) => Promise.resolve(schema as string),
  });

  return undoOnFailure(
    async () => {
      await rxdb.addCollections(COLLECTIONS);
      if (format === 0) {
        await connection.write(() =>
          sql.exec(`BEGIN; ${CREATE_DERIVED} PRAGMA user_version = ${FORMAT}; COMMIT;`),
        );
      }
      return {
        connection,
        projects: new Table(rxdb.projects),
        items: new ItemTable(rxdb.items, connection),
        steps: new Table(rxdb.steps),
        kept: rxdb.kept,
        /** Lets go of RxDB's part. The connection stays open. */
        release: () => rxdb.close(),
      };
    },
    () => rxdb.close(),
  );
}
