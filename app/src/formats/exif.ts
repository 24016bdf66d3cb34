import { lightFormat } from 'date-fns/lightFormat';
import { tagAt, tagBytes, viewOf, type Bytes } from './binary';

/** Comes before the block in JPEG and HEIC, and by some writers' mistake in WebP. */
export const EXIF_SIGNATURE = 'Exif\0\0';
const UPRIGHT = 1;

const TAG = {
  orientation: 0x0112,
  exifDirectory: 0x8769,
  exifVersion: 0x9000,
  dateTimeOriginal: 0x9003,
  offsetTimeOriginal: 0x9011,
};
const TYPE = { text: 2, short: 3, long: 4, bytes: 7 };
const HEADER_SIZE = 8;
const ENTRY_SIZE = 12;

const short = (value: number) => [value >> 8, value & 0xff];
const long = (value: number) => [...short(value >>> 16), ...short(value & 0xffff)];
const entry = (tag: number, type: number, count: number, value: Iterable<number>) => [
  ...short(tag),
  ...short(type),
  ...long(count),
  ...value,
];
const directory = (...entries: number[][]) => [...short(entries.length), ...entries.flat(), ...long(0)];
const directorySize = (entries: number) => 2 + entries * ENTRY_SIZE + 4;

function utcOffset(time: Date): string {
  const minutes = -Math.trunc(time.getTimezoneOffset());
  const pad = (part: number) => String(Math.floor(Math.abs(part))).padStart(2, '0');
  return `${minutes < 0 ? '-' : '+'}${pad(minutes / 60)}:${pad(minutes % 60)}`;
}

/** An EXIF block that holds the time, the device's offset at that time, the orientation and nothing else. */
export function writeExif(capturedAt: Date, orientation: number): Bytes {
  const time = tagBytes(`${lightFormat(capturedAt, 'yyyy:MM:dd HH:mm:ss')}\0`);
  const offset = tagBytes(`${utcOffset(capturedAt)}\0`);
  const exifDirectoryAt = HEADER_SIZE + directorySize(2);
  const timeAt = exifDirectoryAt + directorySize(3);
  return Uint8Array.from([
    ...tagBytes('MM\0*'),
    ...long(HEADER_SIZE),
    ...directory(
      entry(TAG.orientation, TYPE.short, 1, [...short(orientation), 0, 0]),
      entry(TAG.exifDirectory, TYPE.long, 1, long(exifDirectoryAt)),
    ),
    ...directory(
      entry(TAG.exifVersion, TYPE.bytes, 4, tagBytes('0232')),
      entry(TAG.dateTimeOriginal, TYPE.text, time.length, long(timeAt)),
      entry(TAG.offsetTimeOriginal, TYPE.text, offset.length, long(timeAt + time.length)),
    ),
    ...time,
    ...offset,
    0, // To an even length.
  ]);
}

/** 1 to 8. A block that has none, or is damaged, counts as upright, as it does for decoders. */
export function readOrientation(block: Uint8Array = new Uint8Array()): number {
  const isSigned = tagAt(block, 0, EXIF_SIGNATURE.length) === EXIF_SIGNATURE;
  const exif = block.subarray(isSigned ? EXIF_SIGNATURE.length : 0);
  if (exif.length < HEADER_SIZE) return UPRIGHT;
  const view = viewOf(exif);
  const littleEndian = tagAt(exif, 0, 2) === 'II';
  const start = view.getUint32(4, littleEndian) + 2;
  if (start > exif.length) return UPRIGHT;
  const end = Math.min(exif.length, start + view.getUint16(start - 2, littleEndian) * ENTRY_SIZE);
  for (let at = start; at + ENTRY_SIZE <= end; at += ENTRY_SIZE) {
    const value = view.getUint16(at + 8, littleEndian);
    if (view.getUint16(at, littleEndian) === TAG.orientation && value >= 1 && value <= 8) return value;
  }
  return UPRIGHT;
}
