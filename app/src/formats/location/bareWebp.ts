import { UnreadableMediaError } from '../../domain/errors';
import { joinBytes, tagAt, tagBytes, viewOf, type Bytes } from '../binary';
import { readOrientation, writeExif } from '../exif';

/** A chunk's type and length. */
const FRAME = 8;
/** Pixels, colours and animation. */
const NEEDED = ['VP8 ', 'VP8L', 'ALPH', 'ICCP', 'ANIM', 'ANMF'];
const HAS_XMP = 0b100;

function chunkOf(type: string, ...parts: Uint8Array[]): Bytes {
  const length = parts.reduce((sum, part) => sum + part.length, 0);
  const chunk = joinBytes([tagBytes(`${type}\0\0\0\0`), ...parts, new Uint8Array(length % 2)]);
  viewOf(chunk).setUint32(4, length, true);
  return chunk;
}

/** The picture with its colours and, if it had EXIF, its orientation and this time. */
export function bareWebp(webp: Uint8Array, capturedAt: Date): Bytes {
  if (tagAt(webp, FRAME) !== 'WEBP') throw new UnreadableMediaError();
  const view = viewOf(webp);
  const end = Math.min(webp.length, FRAME + view.getUint32(4, true));
  const chunks = [];
  for (let at = FRAME + 4; at + FRAME <= end;) {
    const type = tagAt(webp, at);
    const body = webp.subarray(at + FRAME, at + FRAME + view.getUint32(at + 4, true));
    if (NEEDED.includes(type)) chunks.push(chunkOf(type, body));
    if (type === 'EXIF') chunks.push(chunkOf(type, writeExif(capturedAt, readOrientation(body))));
    if (type === 'VP8X') {
      chunks.push(chunkOf(type, Uint8Array.of(view.getUint8(at + FRAME) & ~HAS_XMP), body.subarray(1)));
    }
    at += FRAME + body.length + (body.length % 2);
  }
  return chunkOf('RIFF', tagBytes('WEBP'), joinBytes(chunks));
}
