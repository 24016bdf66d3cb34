import pLimit from 'p-limit';
import { wrap, type Remote } from './connect';

/** Runs tasks on up to `size` workers, one task each at a time, starting them as they are needed. */
export function createPool<Api>(size: number, spawn: () => Worker) {
  const limit = pLimit(size);
  const hire = (worker: Worker) => ({ worker, remote: wrap<Api>(worker) });
  const idle: ReturnType<typeof hire>[] = [];
  return <Result>(task: (worker: Remote<Api>) => Promise<Result>): Promise<Result> =>
    limit(() => {
      const hired = idle.pop() ?? hire(spawn());
      return new Promise<Result>((resolve, reject) => {
        // One whose script did not load would never answer.
        hired.worker.onerror = () => reject(new Error('The worker failed'));
        task(hired.remote)
          .finally(() => idle.push(hired))
          .then(resolve, reject);
      });
    });
}
