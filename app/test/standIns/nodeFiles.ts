import fs from 'node:fs';
import path from 'node:path';
import { pathToFileURL } from 'node:url';
import type { ByteSink, ByteSource } from '../../src/ports/bytes';
import type { Files } from '../../src/ports/Files';

export function fileSource(file: string): ByteSource {
  const descriptor = fs.openSync(file, 'r');
  const { size } = fs.fstatSync(descriptor);
  return {
    size,
    async read(offset, length) {
      const bytes = new Uint8Array(Math.max(0, Math.min(length, size - offset)));
      if (bytes.length > 0) fs.readSync(descriptor, bytes, 0, bytes.length, offset);
      return bytes;
    },
    close: () => fs.closeSync(descriptor),
  };
}

export function fileSink(file: string): ByteSink {
  const descriptor = fs.openSync(file, 'w');
  let isOpen = true;
  const close = async () => {
    if (isOpen) fs.closeSync(descriptor);
    isOpen = false;
  };
  return {
    write: async (bytes) => fs.writeFileSync(descriptor, bytes),
    close,
    abort: () => close().then(() => fs.rmSync(file, { force: true })),
  };
}

/** The Files port on a real folder. Set `free` to stage a filling disk. */
export function nodeFiles(root: string) {
  const at = (relative: string) => path.join(root, relative);
  const withFolder = (relative: string) => {
    fs.mkdirSync(path.dirname(at(relative)), { recursive: true });
    return at(relative);
  };
  const size = async (relative: string) => {
    const stats = fs.statSync(at(relative), { throwIfNoEntry: false });
    return stats?.isFile() ? stats.size : null;
  };
  const files: Files & { free: number } = {
    free: 64e9,
    open: async (relative) => fileSource(at(relative)),
    create: async (relative) => fileSink(withFolder(relative)),
    write: async (relative, bytes) => fs.writeFileSync(withFolder(relative), bytes),
    async move(from, to) {
      if (fs.existsSync(at(to))) throw new Error(`${to} already exists`);
      fs.accessSync(at(from));
      fs.renameSync(at(from), withFolder(to));
    },
    remove: async (relative) => fs.rmSync(at(relative), { recursive: true, force: true }),
    size,
    async list(folder) {
      const entries = fs.existsSync(at(folder)) ? fs.readdirSync(at(folder), { withFileTypes: true }) : [];
      return Array.from(entries, (entry) => ({ name: entry.name, isFolder: entry.isDirectory() }));
    },
    url: async (relative) =>
      (await size(relative)) === null ? null : { uri: pathToFileURL(at(relative)).href, release() {} },
    freeBytes: async () => files.free,
    isPersistent: async () => true,
    async requestPersistence() {},
  };
  return files;
}

/** Every file under a folder, as sorted relative paths. */
export function filesUnder(folder: string) {
  if (!fs.existsSync(folder)) return [];
  const entries = [...fs.readdirSync(folder, { recursive: true, encoding: 'utf8' })];
  return entries.filter((entry) => fs.statSync(path.join(folder, entry)).isFile()).sort();
}
