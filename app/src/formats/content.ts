import type { ByteSource } from '../ports/bytes';
import type { Bytes } from './binary';

/** Bytes that can be read in parts, from a file or from memory. */
export type Content = Pick<ByteSource, 'size' | 'read'>;

export function contentOf(bytes: Bytes): Content {
  return {
    size: bytes.length,
    read: (offset, length) => Promise.resolve(bytes.subarray(offset, offset + length)),
  };
}
