import type { Bytes } from '../../../formats/binary';

/**
 * Frees a worker's copies of its arguments as soon as the task is done. Left to the collector,
 * tens of megabytes of them pile up in each worker over a long job.
 */
export async function thenFree<T>(copies: Bytes[], task: () => T | Promise<T>): Promise<T> {
  try {
    return await task();
  } finally {
    for (const buffer of new Set(copies.map((copy) => copy.buffer))) buffer.transfer(0);
  }
}
