import type { FolderEntry } from '../../../ports/Files';
import { expose } from '../workers/connect';
import { thenFree } from '../workers/copies';
import {
  folderAt,
  handleAt,
  inFolderOf,
  needingSpace,
  nullIfMissing,
  openWriter,
  readFile,
  writeFile,
} from './opfs';

interface Movable extends FileSystemFileHandle {
  move(folder: FileSystemDirectoryHandle, name: string): Promise<void>;
}

const writers = new Map<string, Awaited<ReturnType<typeof openWriter>>>();

const api = {
  readFile,
  writeFile,

  async begin(path: string) {
    writers.set(path, await openWriter(path));
  },

  append(path: string, bytes: Uint8Array<ArrayBuffer>) {
    const writer = writers.get(path);
    if (!writer) throw new Error(`${path} is not open for writing`);
    return thenFree([bytes], () => writer.write(bytes));
  },

  end(path: string) {
    const writer = writers.get(path);
    writers.delete(path);
    writer?.close();
  },

  async move(from: string, to: string) {
    const source = (await handleAt(from)) as Movable;
    await needingSpace(() =>
      inFolderOf(to, true, async (folder, name) => {
        // The browser's own move would replace it.
        if (await folder.getFileHandle(name).catch(nullIfMissing)) throw new Error(`${to} already exists`);
        await source.move(folder, name);
      }),
    );
  },

  async remove(path: string) {
    await inFolderOf(path, false, (folder, name) => folder.removeEntry(name, { recursive: true })).catch(
      nullIfMissing,
    );
  },

  size: (path: string) => readFile(path).then((file) => file.size, nullIfMissing),

  async list(path: string) {
    const entries: FolderEntry[] = [];
    const folder = await folderAt(path).catch(nullIfMissing);
    for await (const { name, kind } of folder?.values() ?? [])
      entries.push({ name, isFolder: kind === 'directory' });
    return entries;
  },

  // Making an address blocks its thread, so it is made here and not on the page.
  url: (path: string) => readFile(path).then((file) => URL.createObjectURL(file), nullIfMissing),
  release: (uri: string) => URL.revokeObjectURL(uri),
};

export type FilesWorker = typeof api;

expose(api);
