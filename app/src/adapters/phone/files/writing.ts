import { Paths } from 'expo-file-system';
import { DiskFullError } from '../../../domain/errors';

const SAYS_NO_ROOM = /ENOSPC|No space left|out of space|enough space/;
// Some calls give no reason, such as making a file or folder.
const NO_ROOM_BYTES = 1e6;

/** Runs native code that writes, whose failures carry no code for a full disk. */
export async function writing<T>(work: () => T | Promise<T>): Promise<T> {
  try {
    return await work();
  } catch (cause) {
    const isFull = SAYS_NO_ROOM.test(String(cause)) || Paths.availableDiskSpace < NO_ROOM_BYTES;
    throw isFull ? new DiskFullError({ cause }) : cause;
  }
}
