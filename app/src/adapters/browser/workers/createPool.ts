import pLimit from 'p-limit';
import { wrap, type Remote } from './connect';

/** Runs tasks on up to `size` workers, one task each at a time, starting them as they are needed. */
export function createPool<Api>(size: number, spawn: () => Worker) {
  const limit = pLimit(size);
  const idle: Remote<Api>[] = [];
  return <Result>(task: (worker: Remote<Api>) => Promise<Result>): Promise<Result> =>
    limit(async () => {
      const worker = idle.pop() ?? wrap<Api>(spawn());
      try {
        return await task(worker);
      } finally {
        idle.push(worker);
      }
    });
}
