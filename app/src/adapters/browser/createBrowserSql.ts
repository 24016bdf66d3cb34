import {
  deleteDatabaseAsync,
  openDatabaseAsync,
  type SQLiteDatabase,
  type SQLiteStatement,
} from 'expo-sqlite';
import { defer, firstValueFrom, retry } from 'rxjs';
import { readAll } from '../../formats/readAll';
import type { Files } from '../../ports/Files';
import type { Sql, SqlConnection, SqlValue } from '../../ports/Sql';

const NAME = 'library.db';
/** Where expo-sqlite's web build keeps the database and its log, under random names. */
const POOL = 'expo-sqlite';
const SET_ASIDE = 'set-aside';

/** Never released, because expo-sqlite's worker holds its files for as long as the page lives. */
function becomeOnlyTab(onWaiting: () => void): Promise<void> {
  return new Promise((resolve, reject) => {
    const hold = () => new Promise(() => resolve());
    navigator.locks
      .request(NAME, { ifAvailable: true }, (lock) => {
        if (lock) return hold();
        onWaiting();
        return navigator.locks.request(NAME, hold);
      })
      .catch(reject);
  });
}

function connect(): Promise<SQLiteDatabase> {
  const opened = defer(() => openDatabaseAsync(NAME, { useNewConnection: true }));
  // A tab that closes gives up its lock a moment before its worker gives up the files.
  return firstValueFrom(opened.pipe(retry({ count: 50, delay: 100 })));
}

/**
 * Takes a new connection after each failure, with the same settings. A write that the browser refuses
 * throws straight through SQLite, which then stays in that transaction and never commits again.
 */
function renewing(first: SQLiteDatabase): SqlConnection {
  let database: SQLiteDatabase | null = first;
  const settings = new Set<string>();
  // Preparing a write compiles its triggers, and costs two more trips to the worker.
  const prepared = new Map<string, SQLiteStatement>();

  async function run<T>(call: (current: SQLiteDatabase) => Promise<T>): Promise<T> {
    try {
      if (!database) {
        database = await connect();
        for (const statements of settings) await database.execAsync(statements);
      }
      return await call(database);
    } catch (failure) {
      await Promise.allSettled([database?.closeAsync()]);
      database = null;
      prepared.clear();
      throw failure;
    }
  }

  return {
    async exec(statements) {
      await run((current) => current.execAsync(statements));
      if (/^\s*PRAGMA \w+ =/.test(statements)) settings.add(statements);
    },
    all: <Row>(source: string, parameters: SqlValue[] = []) =>
      run(async (current) => {
        const statement = prepared.get(source) ?? (await current.prepareAsync(source));
        prepared.set(source, statement);
        return (await statement.executeAsync<Row>(parameters)).getAllAsync();
      }),
    close: async () => database?.closeAsync(),
  };
}

export function createBrowserSql(files: Files): Sql {
  let onlyTab: Promise<void> | undefined;
  return {
    async open(onWaiting) {
      await (onlyTab ??= becomeOnlyTab(onWaiting));
      return renewing(await connect());
    },

    // The worker's files can be read but not moved, so they are copied.
    async setAside() {
      const folder = `${SET_ASIDE}/${Date.now()}`;
      for (const { name } of await files.list(POOL)) {
        await files.write(`${folder}/${name}`, await readAll(files, `${POOL}/${name}`));
      }
      for (const suffix of ['-wal', '-journal', '']) await deleteDatabaseAsync(NAME + suffix);
    },

    removeSetAside: () => files.remove(SET_ASIDE),
  };
}
