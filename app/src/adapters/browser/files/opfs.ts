// The origin-private file system by path. Writing works only in a worker.
import { DiskFullError } from '../../../domain/errors';

/** Each step down a path is a call to the browser's process, so folders are remembered. */
const knownFolders = new Map<string, FileSystemDirectoryHandle>();

export async function folderAt(path: string, create = false): Promise<FileSystemDirectoryHandle> {
  let folder = await navigator.storage.getDirectory();
  for (const name of path.split('/').filter(Boolean))
    folder = await folder.getDirectoryHandle(name, { create });
  knownFolders.set(path, folder);
  return folder;
}

function split(path: string) {
  const slash = path.lastIndexOf('/') + 1;
  return { parent: path.slice(0, slash), name: path.slice(slash) };
}

export async function locate(path: string, create = false) {
  const { parent, name } = split(path);
  return { folder: await folderAt(parent, create), name };
}

/** Runs a task on the folder that holds `path`, and on the last part of that path. */
export async function inFolderOf<T>(
  path: string,
  create: boolean,
  task: (folder: FileSystemDirectoryHandle, name: string) => Promise<T>,
): Promise<T> {
  const { parent, name } = split(path);
  const known = knownFolders.get(parent);
  try {
    if (known) return await task(known, name);
  } catch (failure) {
    // The folder may have been removed since, by this worker or another.
    nullIfMissing(failure);
  }
  return task((await locate(path, create)).folder, name);
}

export function handleAt(path: string, create = false): Promise<FileSystemFileHandle> {
  return inFolderOf(path, create, (folder, name) => folder.getFileHandle(name, { create }));
}

export async function readFile(path: string): Promise<File> {
  return (await handleAt(path)).getFile();
}

export function nullIfMissing(failure: unknown): null {
  if (failure instanceof DOMException && ['NotFoundError', 'TypeMismatchError'].includes(failure.name))
    return null;
  throw failure;
}

export async function needingSpace<T>(write: () => T | Promise<T>): Promise<T> {
  try {
    return await write();
  } catch (cause) {
    throw cause instanceof DOMException && cause.name === 'QuotaExceededError'
      ? new DiskFullError({ cause })
      : cause;
  }
}

/** Chromium never answers a request for access if the handle is garbage-collected while it waits. */
const awaitingAccess = new Set<FileSystemFileHandle>();

/** Makes the file if it is missing. */
export function openAccess(path: string): Promise<FileSystemSyncAccessHandle> {
  return needingSpace(async () => {
    const handle = await handleAt(path, true);
    awaitingAccess.add(handle);
    return handle.createSyncAccessHandle().finally(() => awaitingAccess.delete(handle));
  });
}

/** Unlike `createWritable`, this writes in place, so a crash keeps what was written. */
export async function openWriter(path: string) {
  const access = await openAccess(path);
  if (access.getSize() > 0) access.truncate(0);
  return {
    write: (bytes: Uint8Array) =>
      needingSpace(() => {
        if (access.write(bytes) !== bytes.length) throw new DiskFullError();
      }),
    close() {
      try {
        access.flush();
      } finally {
        access.close();
      }
    },
  };
}

export async function writeFile(path: string, ...parts: Uint8Array[]): Promise<void> {
  const writer = await openWriter(path);
  try {
    for (const part of parts) await writer.write(part);
  } finally {
    writer.close();
  }
}
