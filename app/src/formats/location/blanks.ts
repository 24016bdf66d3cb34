import type { Content } from '../content';

export interface Span {
  start: number;
  end: number;
}

/** A span that reads as `head`, where that fits, and then as `fill`, which is zero unless given. */
export interface Blank extends Span {
  head?: Uint8Array;
  fill?: number;
}

/** Nothing moves, so the offsets that a file holds stay true, and it can be streamed. */
export function withBlanks(content: Content, blanks: readonly Blank[]): Content {
  return {
    size: content.size,
    async read(offset, length) {
      const bytes = await content.read(offset, length);
      for (const { start, end, head, fill = 0 } of blanks) {
        if (end <= offset || start >= offset + bytes.length) continue;
        const covered = bytes.subarray(Math.max(0, start - offset), end - offset).fill(fill);
        const passed = Math.max(0, offset - start);
        if (head && head.length <= end - start) covered.set(head.subarray(passed, passed + covered.length));
      }
      return bytes;
    },
  };
}
