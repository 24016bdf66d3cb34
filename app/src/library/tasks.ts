import pLimit from 'p-limit';

/** Rows in one write: few enough that the screens stay smooth, and that a capture never waits long. */
const BATCH = 100;

const FILES_AT_ONCE = 8;
/** Each holds a whole photo in memory. */
export const DECODES_AT_ONCE = 2;

export function batches<T>(all: readonly T[], size = BATCH): T[][] {
  return Array.from({ length: Math.ceil(all.length / size) }, (_, at) =>
    all.slice(at * size, (at + 1) * size),
  );
}

/** Runs file work a few at a time. It tries them all, and nothing is still running when it throws. */
export async function forAll<T, Result>(
  all: readonly T[],
  task: (one: T) => Promise<Result>,
  atOnce = FILES_AT_ONCE,
): Promise<Result[]> {
  const limit = pLimit(atOnce);
  const tasks = all.map((one) => limit(task, one));
  await Promise.allSettled(tasks);
  return Promise.all(tasks);
}

/** For tidying whose failure must not hide the outcome. The next start does what is left. */
export async function bestEffort(tidying: Promise<unknown>): Promise<void> {
  await Promise.allSettled([tidying]);
}

export async function undoOnFailure<T>(task: () => Promise<T>, undo: () => Promise<unknown>): Promise<T> {
  try {
    return await task();
  } catch (failure) {
    await bestEffort(undo());
    throw failure;
  }
}
