// The boxes that MP4, MOV and HEIC files are made of (ISO/IEC 14496-12).
import { tagAt, viewOf } from '../binary';
import type { Content } from '../content';
import type { Span } from './blanks';

export interface Box extends Span {
  type: string;
  /** Where its content begins. */
  body: number;
}

const HEADER = 8;
const LONG_HEADER = 16;

export async function boxesIn(file: Content, parent: Pick<Box, 'body' | 'end'>): Promise<Box[]> {
  const boxes = [];
  for (let start = parent.body; start + HEADER <= parent.end;) {
    const header = await file.read(start, LONG_HEADER);
    const stated = viewOf(header).getUint32(0);
    const size = stated === 1 ? Number(viewOf(header).getBigUint64(HEADER)) : stated;
    const body = start + (stated === 1 ? LONG_HEADER : HEADER);
    // A size of 0 means "to the end". A maker's trailer, which is no box, is taken the same way.
    const end = start + size < body ? parent.end : Math.min(parent.end, start + size);
    boxes.push({ type: tagAt(header, 4), start, body, end });
    start = end;
  }
  return boxes;
}

/** The first box down a path of types. */
export async function findBox(file: Content, parent: Box, ...path: string[]): Promise<Box | undefined> {
  const [type, ...rest] = path;
  const child = (await boxesIn(file, parent)).find((box) => box.type === type);
  return child && rest.length > 0 ? findBox(file, child, ...rest) : child;
}

/** Reads the fields of a box that starts with a version and flags. Past its end is a `RangeError`. */
export async function fieldsOf(file: Content, box: Box) {
  const bytes = await file.read(box.body, box.end - box.body);
  const view = viewOf(bytes);
  let at = 4;
  return {
    version: view.getUint8(0),
    /** The next unsigned number, of this many bytes. */
    number(size: number): number {
      let value = 0;
      for (const end = at + size; at < end; at++) value = value * 256 + view.getUint8(at);
      return value;
    },
    skip: (size: number) => void (at += size),
    tag: () => tagAt(bytes, (at += 4) - 4),
  };
}
