import { diskLevel } from '../domain/diskSpace';
import { DiskFullError } from '../domain/errors';
import type { Files } from '../ports/Files';

/** Whether adding these bytes still leaves the room that the camera needs. */
export const leavesRoom = (freeBytes: number, bytes: number) => diskLevel(freeBytes - bytes) !== 'full';

export async function needRoom(files: Files, bytes: number): Promise<void> {
  if (!leavesRoom(await files.freeBytes(), bytes)) throw new DiskFullError();
}
