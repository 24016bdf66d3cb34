import fs from 'node:fs';
import path from 'node:path';
import sqlite from 'node-sqlite3-wasm';

/** The Sql port on a real SQLite file, in `<root>/SQLite` as on a phone. */
export function nodeSql(root) {
  const folder = path.join(root, 'SQLite');
  const file = path.join(folder, 'library.db');
  const asideFolder = path.join(root, 'set-aside');
  return {
    file,
    async open() {
      fs.mkdirSync(folder, { recursive: true });
      // This build locks with a folder, which a staged crash leaves behind.
      fs.rmSync(`${file}.lock`, { recursive: true, force: true });
      const database = new sqlite.Database(file);
      return {
        exec: async (statements) => database.exec(statements),
        all: async (statement, parameters) => database.all(statement, parameters),
        close: async () => database.close(),
      };
    },
    async setAside() {
      fs.mkdirSync(asideFolder, { recursive: true });
      fs.renameSync(folder, path.join(asideFolder, String(fs.readdirSync(asideFolder).length)));
    },
    removeSetAside: async () => fs.rmSync(asideFolder, { recursive: true, force: true }),
  };
}
