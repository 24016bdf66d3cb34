import { randomUUID } from 'expo-crypto';
import { openDatabaseAsync } from 'expo-sqlite';
import type { Sql } from '../../ports/Sql';
import { folderAt, plainPath } from './files/locations';
import { moveTo, remove } from './files/nativeFiles';

const DATABASE_FOLDER = 'SQLite';
const SET_ASIDE_FOLDER = 'set-aside';

export const phoneSql: Sql = {
  async open() {
    const database = await openDatabaseAsync('library.db', {}, plainPath(folderAt(DATABASE_FOLDER)));
    return {
      exec: (statements) => database.execAsync(statements),
      all: (statement, parameters = []) => database.getAllAsync(statement, parameters),
      close: () => database.closeAsync(),
    };
  },
  // The whole folder, so that the database and its journal go together.
  setAside: () => moveTo(folderAt(DATABASE_FOLDER), folderAt(`${SET_ASIDE_FOLDER}/${randomUUID()}`)),
  removeSetAside: () => remove(folderAt(SET_ASIDE_FOLDER)),
};
