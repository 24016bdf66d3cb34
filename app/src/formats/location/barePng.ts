import { buf as crc32 } from 'crc-32';
import { UnreadableMediaError } from '../../domain/errors';
import { joinBytes, tagAt, tagBytes, viewOf, type Bytes } from '../binary';
import { readOrientation, writeExif } from '../exif';

const SIGNATURE = '\x89PNG\r\n\x1a\n';
/** A chunk's length, type and checksum. */
const FRAME = 12;
/** Pixels, colours and animation. */
const NEEDED = 'PLTE IDAT IEND tRNS bKGD gAMA cHRM sRGB iCCP cICP mDCV cLLI sBIT pHYs acTL fcTL fdAT'.split(
  ' ',
);

const typeOf = (chunk: Uint8Array) => tagAt(chunk, 4);

function exifChunk(exif: Bytes): Bytes {
  const chunk = joinBytes([tagBytes('\0\0\0\0eXIf'), exif, new Uint8Array(4)]);
  viewOf(chunk).setUint32(0, exif.length);
  viewOf(chunk).setInt32(chunk.length - 4, crc32(chunk.subarray(4, -4)));
  return chunk;
}

/** The picture with its colours, its orientation and this time. */
export function barePng(png: Uint8Array, capturedAt: Date): Bytes {
  const chunks = [];
  for (let at = SIGNATURE.length, ended = false; !ended && at + FRAME <= png.length;) {
    const chunk = png.subarray(at, (at += FRAME + viewOf(png).getUint32(at)));
    chunks.push(chunk);
    ended = typeOf(chunk) === 'IEND';
  }
  const [header] = chunks;
  if (!header || typeOf(header) !== 'IHDR') throw new UnreadableMediaError();
  const orientation = readOrientation(chunks.find((chunk) => typeOf(chunk) === 'eXIf')?.subarray(8));
  return joinBytes([
    tagBytes(SIGNATURE),
    header,
    exifChunk(writeExif(capturedAt, orientation)),
    ...chunks.filter((chunk) => NEEDED.includes(typeOf(chunk))),
  ]);
}
