// How bytes go to a worker. Left to the collector, hundreds of megabytes of them pile up over a long job.
import type { Bytes } from '../../../formats/binary';
import { transfer } from './connect';

/** A plain message would copy them twice, and one of those copies cannot be freed. */
export function workersCopy(bytes: Bytes): Bytes {
  const copy = bytes.slice();
  return transfer(copy, [copy.buffer]);
}

/** What is sent here is dropped. After `ArrayBuffer.transfer(0)`, Chromium would hold it for as long as its message. */
const { port1: nowhere, port2 } = new MessageChannel();
port2.close();

/** In the worker: frees the copies as soon as the task is done. */
export async function thenFree<T>(copies: Bytes[], task: () => T | Promise<T>): Promise<T> {
  try {
    return await task();
  } finally {
    nowhere.postMessage(
      null,
      copies.map(({ buffer }) => buffer),
    );
  }
}
