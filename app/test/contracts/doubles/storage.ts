import fs from 'node:fs';
import path from 'node:path';
import { pathToFileURL } from 'node:url';
import sqlite from 'node-sqlite3-wasm';
import { assertRoom, coded, nativeTurn, outsideUri, pathOf, phone } from './phone';

const statsOf = (uri) => fs.statSync(pathOf(uri), { throwIfNoEntry: false });

class Entry {
  constructor(uri) {
    this.uri = uri;
  }
  validatePath() {}
  delete() {
    fs.rmSync(pathOf(this.uri), { recursive: true });
  }
  async copy(target) {
    assertRoom();
    fs.copyFileSync(pathOf(this.uri), pathOf(target.uri), fs.constants.COPYFILE_EXCL);
  }
  async move(target) {
    if (statsOf(target.uri)) throw new Error('Destination already exists');
    fs.renameSync(pathOf(this.uri), pathOf(target.uri));
    this.uri = target.uri;
  }
}

class FileSystemFile extends Entry {
  get exists() {
    return statsOf(this.uri)?.isFile() ?? false;
  }
  get size() {
    return statsOf(this.uri)?.size ?? (phone.ios ? 0 : null);
  }
  create({ intermediates, overwrite } = {}) {
    if (phone.freeBytes === 0) throw new Error('file already exists or could not be created');
    if (intermediates) fs.mkdirSync(path.dirname(pathOf(this.uri)), { recursive: true });
    fs.writeFileSync(pathOf(this.uri), '', { flag: overwrite ? 'w' : 'wx' });
  }
  async bytes() {
    return new Uint8Array(fs.readFileSync(pathOf(this.uri)));
  }
  open(mode) {
    const descriptor = fs.openSync(pathOf(this.uri), mode === 'r' ? 'r' : 'r+');
    const { held } = phone;
    const handle = {
      offset: 0,
      size: this.size,
      async readBytes(length) {
        await nativeTurn();
        const bytes = new Uint8Array(length);
        const count = fs.readSync(descriptor, bytes, 0, length, handle.offset);
        handle.offset += count;
        return bytes.slice(0, count);
      },
      async writeBytes(bytes) {
        assertRoom();
        handle.offset += fs.writeSync(descriptor, bytes, 0, bytes.length, handle.offset);
      },
      close() {
        if (held.delete(handle)) fs.closeSync(descriptor);
      },
    };
    held.add(handle);
    return handle;
  }
}

class FileSystemDirectory extends Entry {
  constructor(uri) {
    super(uri.replace(/\/?$/, '/'));
  }
  get exists() {
    return statsOf(this.uri)?.isDirectory() ?? false;
  }
  create({ intermediates, idempotent } = {}) {
    if (!this.exists) fs.mkdirSync(pathOf(this.uri), { recursive: intermediates });
    else if (!idempotent) throw new Error('it already exists');
  }
  createFile(name) {
    let file = path.join(pathOf(this.uri), name);
    if (!phone.ios && fs.existsSync(file)) file = file.replace(/\.\w+$/, ' (1)$&');
    fs.writeFileSync(file, '', { flag: 'wx' });
    return { uri: outsideUri(file) };
  }
  listAsRecords() {
    return fs.readdirSync(pathOf(this.uri), { withFileTypes: true }).map((entry) => ({
      isDirectory: entry.isDirectory(),
      uri: this.uri + encodeURIComponent(entry.name),
    }));
  }
}

/** The native half of expo-file-system. Its JavaScript half runs as it is. */
export const nativeFileSystem = {
  FileSystemFile,
  FileSystemDirectory,
  get documentDirectory() {
    return pathToFileURL(phone.documents).href;
  },
  get cacheDirectory() {
    return pathToFileURL(phone.cache).href;
  },
  get availableDiskSpace() {
    return phone.freeBytes;
  },
  info: (uri) => ({ exists: Boolean(statsOf(uri)) }),
  async pickDirectoryAsync() {
    if (phone.chosenFolder) return { uri: outsideUri(phone.chosenFolder) };
    throw coded(phone.ios ? 'ERR_FILE_PICKING_CANCELLED' : 'ERR_PICKER_CANCELLED');
  },
};

export const reactNativeFs = {
  get TemporaryDirectoryPath() {
    return phone.tmp;
  },
  async mkdir(folder, { NSURLIsExcludedFromBackupKey }) {
    fs.mkdirSync(folder, { recursive: true });
    if (phone.ios && NSURLIsExcludedFromBackupKey) phone.outOfCloudBackup.push(path.resolve(folder));
  },
  readDir: async (folder) =>
    Array.from(fs.readdirSync(folder, { withFileTypes: true }), (entry) => ({
      name: entry.name,
      path: path.join(folder, entry.name),
      isDirectory: () => entry.isDirectory(),
    })),
  async unlink(file) {
    if (!phone.readOnly) fs.rmSync(file, { recursive: true });
    else if (phone.ios) throw new Error('You don’t have permission');
  },
};

export const expoSqlite = {
  async openDatabaseAsync(name, _options, folder) {
    fs.mkdirSync(folder, { recursive: true });
    const database = new sqlite.Database(path.join(folder, name));
    return {
      execAsync: async (statements) => database.exec(statements),
      getAllAsync: async (statement, parameters) => database.all(statement, parameters),
      closeAsync: async () => database.close(),
    };
  },
};
