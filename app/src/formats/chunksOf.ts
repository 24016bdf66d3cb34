import type { Bytes } from './binary';
import type { Content } from './content';

/** Most photos fit in one. */
export const CHUNK_SIZE = 8 * 2 ** 20;

/** A source's bytes in order. The next chunk is read while the caller works on this one. */
export async function* chunksOf(source: Content, signal?: AbortSignal): AsyncGenerator<Bytes, void> {
  function readFrom(offset: number) {
    if (offset >= source.size) return null;
    const length = Math.min(CHUNK_SIZE, source.size - offset);
    const reading = source.read(offset, length).then((chunk) => {
      if (chunk.length < length) throw new Error('The file became shorter while it was being read');
      return chunk;
    });
    // Its failure waits until the caller gets there.
    return { reading, settled: reading.catch(() => undefined), end: offset + length };
  }

  let next = readFrom(0);
  try {
    while (next) {
      const chunk = await next.reading;
      signal?.throwIfAborted();
      next = readFrom(next.end);
      yield chunk;
    }
  } finally {
    // A caller that stops early closes the source next.
    await next?.settled;
  }
}
