import type { Bytes } from './binary';

export type Pieces = Iterable<Uint8Array> | AsyncIterable<Uint8Array>;

/** Few enough calls to a file or a cipher, and little enough in memory. */
export const BLOCK_SIZE = 4 * 2 ** 20;

/** The same bytes in blocks of one size. Only the last is shorter, and it is empty only if all is. */
export async function* inBlocks(pieces: Pieces): AsyncGenerator<{ block: Bytes; isLast: boolean }, void> {
  let block = new Uint8Array(BLOCK_SIZE);
  let filled = 0;
  for await (const piece of pieces) {
    for (let at = 0; at < piece.length;) {
      if (filled === BLOCK_SIZE) {
        yield { block, isLast: false };
        block = new Uint8Array(BLOCK_SIZE);
        filled = 0;
      }
      const part = piece.subarray(at, at + BLOCK_SIZE - filled);
      block.set(part, filled);
      filled += part.length;
      at += part.length;
    }
  }
  yield { block: block.subarray(0, filled), isLast: true };
}
