import { diskLevel } from '../domain/diskSpace';
import { DiskFullError } from '../domain/errors';
import type { Files } from '../ports/Files';

/** Whether adding these bytes still leaves the room that the camera needs. */
export const leavesRoom = (freeBytes: number, bytes: number) => diskLevel(freeBytes - bytes) !== 'full';

/** Starts each write only if it leaves room. One that may not fit beside those under way waits for them. */
export function shareRoom(files: Files) {
  const underWay = new Map<Promise<unknown>, number>();

  async function awaitRoom(bytes: number) {
    const earlier = [...underWay.keys()];
    const together = [...underWay.values()].reduce((sum, some) => sum + some, bytes);
    if (leavesRoom(await files.freeBytes(), together)) return;
    await Promise.allSettled(earlier);
    if (!leavesRoom(await files.freeBytes(), bytes)) throw new DiskFullError();
  }

  return <T>(bytes: number, write: () => Promise<T>): Promise<T> => {
    const writing = awaitRoom(bytes).then(write);
    underWay.set(writing, bytes);
    return writing.finally(() => underWay.delete(writing));
  };
}
