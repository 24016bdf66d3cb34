import { UnreadableMediaError } from '../domain/errors';
import { joinBytes, tagAt, tagBytes, viewOf, type Bytes } from './binary';
import { EXIF_SIGNATURE, readOrientation, writeExif } from './exif';

const MARKER = { start: 0xd8, end: 0xd9, scan: 0xda, app0: 0xe0, app1: 0xe1 };
/** The marker and the length come before a segment's content. */
const CONTENT = 4;
/** The application segments that decoders need for the right colours. */
const COLOR_SIGNATURES = ['JFIF\0', 'ICC_PROFILE\0', 'Adobe\0'];

interface Segment {
  marker: number;
  bytes: Uint8Array;
}

const isSigned = ({ bytes }: Segment, signature: string) =>
  tagAt(bytes, CONTENT, signature.length) === signature;
const isExif = (segment: Segment) => segment.marker === MARKER.app1 && isSigned(segment, EXIF_SIGNATURE);

/** Passes over compressed data, its restart markers, and the padding that some cameras leave. */
function nextMarker(jpeg: Uint8Array, from: number): number {
  for (let at = jpeg.indexOf(0xff, from); at >= 0; at = jpeg.indexOf(0xff, at + 1)) {
    const code = jpeg[at + 1] ?? 0;
    if (code > 1 && code !== 0xff && (code < 0xd0 || code > 0xd7)) return at;
  }
  return jpeg.length;
}

/** The segments before the first marker of the given kind, and where that marker is. */
function readUpTo(jpeg: Uint8Array, lastMarker: number): { segments: Segment[]; end: number } {
  if (jpeg[0] !== 0xff || jpeg[1] !== MARKER.start) throw new UnreadableMediaError();
  const view = viewOf(jpeg);
  const segments = [];
  let end = nextMarker(jpeg, 2);
  while (end + CONTENT <= jpeg.length && jpeg[end + 1] !== lastMarker) {
    const start = end;
    end = nextMarker(jpeg, start + 2 + view.getUint16(start + 2));
    segments.push({ marker: view.getUint8(start + 1), bytes: jpeg.subarray(start, end) });
  }
  return { segments, end };
}

function assemble(segments: Segment[], capturedAt: Date, rest: Uint8Array): Bytes {
  const exif = writeExif(capturedAt, readOrientation(segments.find(isExif)?.bytes.subarray(CONTENT)));
  const content = [...tagBytes(EXIF_SIGNATURE), ...exif];
  const parts = segments.filter((segment) => !isExif(segment)).map(({ bytes }) => bytes);
  const afterJfif = segments[0]?.marker === MARKER.app0 ? 1 : 0;
  parts.splice(afterJfif, 0, Uint8Array.of(0xff, MARKER.app1, 0, 2 + content.length, ...content));
  return joinBytes([Uint8Array.of(0xff, MARKER.start), ...parts, rest]);
}

/** Replaces the EXIF block with one of this time and the same orientation. The picture is not read. */
export function withCaptureTime(jpeg: Uint8Array, capturedAt: Date): Bytes {
  const { segments, end } = readUpTo(jpeg, MARKER.scan);
  return assemble(segments, capturedAt, jpeg.subarray(end));
}

/**
 * The main picture with its colours, its orientation and this time. What follows it goes too,
 * because a motion photo's clip or a second picture holds metadata of its own.
 */
export function bareJpeg(jpeg: Uint8Array, capturedAt: Date): Bytes {
  const kept = readUpTo(jpeg, MARKER.end).segments.filter(
    (segment) =>
      segment.marker < MARKER.app0 ||
      isExif(segment) ||
      COLOR_SIGNATURES.some((signature) => isSigned(segment, signature)),
  );
  return assemble(kept, capturedAt, Uint8Array.of(0xff, MARKER.end));
}
