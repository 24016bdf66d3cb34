import type { Size } from '../domain/geometry';
import { tagAt, viewOf } from './binary';
import type { Content } from './content';
import { EXIF_SIGNATURE, readOrientation } from './exif';

const APP1 = 0xe1;
/** Baseline, extended and progressive. */
const FRAME_MARKERS = [0xc0, 0xc1, 0xc2];

interface JpegFrame extends Size {
  /** Where it starts, after the tags and any thumbnail in them. */
  at: number;
  /** Whether it is shown with its width and height exchanged. */
  isSideways: boolean;
}

/** The main picture as it is stored. Null if the file is no JPEG, or is not laid out as cameras do it. */
export async function readJpegFrame(file: Content): Promise<JpegFrame | null> {
  let exif: Uint8Array | undefined;
  if (tagAt(await file.read(0, 2), 0) !== '\xff\xd8') return null;
  for (let at = 2; ;) {
    const head = viewOf(await file.read(at, 9));
    if (head.byteLength < 9 || head.getUint8(0) !== 0xff) return null;
    const [marker, length] = [head.getUint8(1), head.getUint16(2)];
    if (FRAME_MARKERS.includes(marker)) {
      return {
        at,
        height: head.getUint16(5),
        width: head.getUint16(7),
        isSideways: readOrientation(exif) > 4,
      };
    }
    if (marker === APP1) {
      const content = await file.read(at + 4, length);
      if (tagAt(content, 0, EXIF_SIGNATURE.length) === EXIF_SIGNATURE)
        exif ??= content.subarray(EXIF_SIGNATURE.length);
    }
    at += 2 + length;
  }
}
