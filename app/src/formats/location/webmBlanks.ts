import { UnreadableMediaError } from '../../domain/errors';
import { viewOf } from '../binary';
import type { Content } from '../content';
import type { Blank } from './blanks';

const ID = { segment: 0x18538067, tags: 0x1254c367, attachments: 0x1941a469, void: 0xec };
const LONGEST_HEADER = 12;

/** The first byte of an EBML number tells its width by its leading zeros (RFC 8794). */
function numberAt(bytes: Uint8Array, at: number): Uint8Array {
  const width = Math.clz32(viewOf(bytes).getUint8(at)) - 23;
  if (width > 8) throw new UnreadableMediaError();
  return bytes.subarray(at, at + width);
}

const valueOf = (bytes: Uint8Array) => bytes.reduce((value, byte) => value * 256 + byte, 0);

async function elementAt(file: Content, start: number) {
  const header = await file.read(start, LONGEST_HEADER);
  const id = numberAt(header, 0);
  const size = numberAt(header, id.length);
  const mask = (index: number) => (index === 0 ? 0xff >> size.length : 0xff);
  const digits = size.map((byte, index) => byte & mask(index));
  const isOpenEnded = digits.every((digit, index) => digit === mask(index));
  const body = start + id.length + size.length;
  return { id: valueOf(id), body, end: isOpenEnded ? file.size : body + valueOf(digits) };
}

function asVoid(start: number, end: number): Blank {
  const head = new Uint8Array(9);
  viewOf(head).setBigInt64(1, BigInt(end - start - head.length));
  head.set([ID.void, 0x01]);
  return { start, end, head };
}

/** Tags and attachments. A live recording's clusters are open-ended, and nothing is written after them. */
export async function webmBlanks(file: Content): Promise<Blank[]> {
  const blanks = [];
  for (let start = 0; start + LONGEST_HEADER < file.size;) {
    const { id, body, end } = await elementAt(file, start);
    const holdsText = (id === ID.tags || id === ID.attachments) && end - start > LONGEST_HEADER;
    if (holdsText) blanks.push(asVoid(start, end));
    start = id === ID.segment ? body : end;
  }
  return blanks;
}
