import { UnreadableMediaError } from '../domain/errors';
import { joinBytes, tagAt, tagBytes, viewOf, type Bytes } from './binary';
import { readOrientation, writeExif } from './exif';

const MARKER = { start: 0xd8, scan: 0xda, app0: 0xe0, app1: 0xe1 };
const EXIF = 'Exif\0\0';
/** The marker and the length come before a segment's content. */
const CONTENT = 4;

const isExif = (segment: Uint8Array) =>
  segment[1] === MARKER.app1 && tagAt(segment, CONTENT, EXIF.length) === EXIF;

/** Replaces the EXIF block with one of this time and the same orientation. The picture is not decoded. */
export function withCaptureTime(jpeg: Uint8Array, capturedAt: Date): Bytes {
  if (jpeg[0] !== 0xff || jpeg[1] !== MARKER.start) throw new UnreadableMediaError();
  const segments = [];
  let at = 2;
  while (at + CONTENT <= jpeg.length && jpeg[at] === 0xff && jpeg[at + 1] !== MARKER.scan) {
    segments.push(jpeg.subarray(at, (at += 2 + viewOf(jpeg).getUint16(at + 2))));
  }
  const exif = writeExif(capturedAt, readOrientation(segments.find(isExif)?.subarray(CONTENT + EXIF.length)));
  return joinBytes([
    jpeg.subarray(0, 2),
    ...segments.filter((segment) => segment[1] === MARKER.app0),
    Uint8Array.of(0xff, MARKER.app1, 0, 2 + EXIF.length + exif.length, ...tagBytes(EXIF), ...exif),
    ...segments.filter((segment) => segment[1] !== MARKER.app0 && !isExif(segment)),
    jpeg.subarray(at),
  ]);
}
