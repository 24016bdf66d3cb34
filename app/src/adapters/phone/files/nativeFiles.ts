import { unlink } from '@dr.pogodin/react-native-fs';
import { FileMode, Paths, type Directory, type File } from 'expo-file-system';
import pLimit from 'p-limit';
import type { ByteSink, ByteSource } from '../../../ports/bytes';
import { plainPath } from './locations';
import { writing } from './writing';

export function fileSource(file: File): ByteSource {
  const handle = file.open(FileMode.ReadOnly);
  const size = handle.size ?? file.size;
  // A handle has one position, which a second read would move under the first.
  const inTurn = pLimit(1);
  return {
    size,
    read: (offset, length) =>
      inTurn(() => {
        if (offset >= size) return new Uint8Array();
        handle.offset = offset;
        return handle.readBytes(Math.min(length, size - offset));
      }),
    close: () => handle.close(),
  };
}

/** For a file that exists and is empty. */
export function fileSink(file: File): ByteSink {
  const handle = file.open(FileMode.WriteOnly);
  const close = () => writing(() => handle.close());
  return {
    write: (bytes) => writing(() => handle.writeBytes(bytes)),
    close,
    abort: () =>
      close().finally(() => {
        if (file.exists) file.delete();
      }),
  };
}

function withItsFolder(target: File | Directory): File | Directory {
  target.parentDirectory.create({ intermediates: true, idempotent: true });
  return target;
}

/** Fails if the target exists. */
export function moveTo(source: File | Directory, target: File | Directory): Promise<void> {
  return writing(() => source.move(withItsFolder(target)));
}

export function copyTo(source: File, target: File): Promise<void> {
  return writing(() => source.copy(withItsFolder(target)));
}

/** Not expo-file-system's `delete`, which holds the JavaScript thread until a whole folder has gone. */
export async function remove(entry: File | Directory): Promise<void> {
  // It rejects for a missing path, and on Android resolves for one that it could not remove.
  const cause = await unlink(plainPath(entry)).catch((failure: unknown) => failure);
  if (Paths.info(entry.uri).exists) throw new Error(`Could not remove ${entry.name}`, { cause });
}
