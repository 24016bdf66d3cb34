import type { MediaFormat } from '../domain/media';
import type { ByteSource } from '../ports/bytes';
import { tagAt, viewOf } from './binary';

const WINDOW = 256 * 1024;

/** Looks from the end, where the marker is unless a camera has added data of its own. */
async function holds(source: ByteSource, marker: string, from: number): Promise<boolean> {
  const first = marker.charCodeAt(0);
  for (let end = source.size; end > from; end -= WINDOW) {
    const bytes = await source.read(Math.max(from, end - WINDOW), WINDOW + marker.length);
    for (let at = bytes.indexOf(first); at >= 0; at = bytes.indexOf(first, at + 1)) {
      if (bytes[at + 1] === marker.charCodeAt(1) && tagAt(bytes, at, marker.length) === marker) return true;
    }
  }
  return false;
}

async function jpegIsCutOff(source: ByteSource): Promise<boolean> {
  // The segments before the picture may hold a thumbnail, with an end marker of its own.
  let at = 2;
  for (;;) {
    const head = await source.read(at, 4);
    if (head.length < 4) return true;
    if (!/^\xff[\xe0-\xef]/.test(tagAt(head, 0, 2))) return !(await holds(source, '\xff\xd9', at));
    at += 2 + viewOf(head).getUint16(2);
  }
}

async function boxesAreCutOff(source: ByteSource): Promise<boolean> {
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

async function webmIsCutOff(source: ByteSource): Promise<boolean> {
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

const CHECKS: Record<MediaFormat, (source: ByteSource) => Promise<boolean>> = {
  jpg: jpegIsCutOff,
  png: async (source) => !(await holds(source, 'IEND\xae\x42\x60\x82', 0)),
  webp: async (source) => 8 + viewOf(await source.read(4, 4)).getUint32(0, true) > source.size,
  heic: boxesAreCutOff,
  mp4: boxesAreCutOff,
  mov: boxesAreCutOff,
  webm: webmIsCutOff,
};

/** Whether a file ends before its own structure does. Many decoders show such a file without complaint. */
export function isCutOff(source: ByteSource, format: MediaFormat): Promise<boolean> {
  return CHECKS[format](source);
}
