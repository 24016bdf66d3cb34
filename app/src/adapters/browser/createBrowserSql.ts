import { deleteDatabaseAsync, openDatabaseAsync } from 'expo-sqlite';
import { defer, firstValueFrom, retry } from 'rxjs';
import { readAll } from '../../formats/readAll';
import type { Files } from '../../ports/Files';
import type { Sql } from '../../ports/Sql';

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

export function createBrowserSql(files: Files): Sql {
  let onlyTab: Promise<void> | undefined;
  return {
    async open(onWaiting) {
      await (onlyTab ??= becomeOnlyTab(onWaiting));
      // A tab that closes gives up its lock a moment before its worker gives up the files.
      const database = await firstValueFrom(
        defer(() => openDatabaseAsync(NAME)).pipe(retry({ count: 50, delay: 100 })),
      );
      return {
        exec: (statements) => database.execAsync(statements),
        all: (statement, parameters = []) => database.getAllAsync(statement, parameters),
        close: () => database.closeAsync(),
      };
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
