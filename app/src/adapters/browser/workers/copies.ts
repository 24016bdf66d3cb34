// How bytes go to a worker. Left to the collector, hundreds of megabytes of them pile up over a long job.
import type { Bytes } from '../../../formats/binary';
import { transfer } from './connect';

/** A plain message would copy them twice, and one of those copies cannot be freed. */
export function workersCopy(bytes: Bytes): Bytes {
  const copy = bytes.slice();
  return transfer(copy, [copy.buffer]);
}

/** Sends them to a port that closes. After `ArrayBuffer.transfer(0)`, Chromium would keep them with their message. */
function free(buffers: ArrayBuffer[]) {
  const { port1, port2 } = new MessageChannel();
  port1.postMessage(null, buffers);
  port2.close();
  port1.close();
}

/** In the worker: frees the copies as soon as the task is done. */
export async function thenFree<T>(copies: Bytes[], task: () => T | Promise<T>): Promise<T> {
  try {
    return await task();
  } finally {
    free(copies.map(({ buffer }) => buffer));
  }
}
