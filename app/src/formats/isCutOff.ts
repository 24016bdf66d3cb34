import type { MediaFormat } from '../domain/media';
import { tagAt, viewOf } from './binary';
import type { Content } from './content';
import { readJpegFrame } from './readJpegFrame';

const WINDOW = 256 * 1024;
const JPEG_END = '\xff\xd9';

/** Looks from the end, where the marker is unless a camera has added data of its own. */
async function holds(source: Content, marker: string, from: number): Promise<boolean> {
  const first = marker.charCodeAt(0);
  for (let end = source.size; end > from; end -= WINDOW) {
    const bytes = await source.read(Math.max(from, end - WINDOW), WINDOW + marker.length);
    for (let at = bytes.indexOf(first); at >= 0; at = bytes.indexOf(first, at + 1)) {
      if (bytes[at + 1] === marker.charCodeAt(1) && tagAt(bytes, at, marker.length) === marker) return true;
    }
  }
  return false;
}

async function jpegIsCutOff(source: Content): Promise<boolean> {
  if (tagAt(await source.read(source.size - 2, 2), 0) === JPEG_END) return false;
  // A thumbnail among the tags has an end marker of its own.
  return !(await holds(source, JPEG_END, (await readJpegFrame(source))?.at ?? 0));
}

async function boxesAreCutOff(source: Content): Promise<boolean> {
  for (let at = 0; at + 16 <= source.size;) {
    const head = await source.read(at, 16);
    const view = viewOf(head);
    const size = view.getUint32(0) === 1 ? Number(view.getBigUint64(8)) : view.getUint32(0);
    // Zero means "to the end of the file".
    if (size < 8) return false;
    at += size;
    // Anything else that runs past the end is a trailer, which only looks like a box.
    if (at > source.size) return /^(mdat|moov|moof|meta)$/.test(tagAt(head, 4));
  }
  return false;
}

async function webmIsCutOff(source: Content): Promise<boolean> {
  const head = await source.read(0, 256);
  const sizeAt = tagAt(head, 0, head.length).indexOf('\x18\x53\x80\x67') + 4;
  // The leading zeros of the segment's size say how many more bytes it has.
  const first = head[sizeAt] ?? 0;
  const width = Math.clz32(first) - 23;
  const rest = head.subarray(sizeAt + 1, sizeAt + width);
  const size = rest.reduce((sum, byte) => sum * 256 + byte, first & (0xff >> width));
  // A recorder that cannot know the size sets every bit.
  return size < 2 ** (7 * width) - 1 && sizeAt + width + size > source.size;
}

const CHECKS: Record<MediaFormat, (source: Content) => Promise<boolean>> = {
  jpg: jpegIsCutOff,
  png: async (source) => !(await holds(source, 'IEND\xae\x42\x60\x82', 0)),
  webp: async (source) => 8 + viewOf(await source.read(4, 4)).getUint32(0, true) > source.size,
  heic: boxesAreCutOff,
  mp4: boxesAreCutOff,
  mov: boxesAreCutOff,
  webm: webmIsCutOff,
};

/** Whether a file ends before its own structure does. Many decoders show such a file without complaint. */
export function isCutOff(source: Content, format: MediaFormat): Promise<boolean> {
  return CHECKS[format](source);
}
