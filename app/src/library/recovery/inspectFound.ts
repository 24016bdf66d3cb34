import { probeVideo } from '../../formats/probeVideo';
import { readAll, withSource } from '../../formats/readAll';
import type { Files } from '../../ports/Files';
import { inspect, nullIfUnreadable } from '../intake/inspect';
import { isFileable } from '../items/details';
import type { Staged } from '../Library';
import type { Parts } from '../openParts';

const MARKER = 0xff;
const START_OF_SCAN = 0xda;
const END_OF_IMAGE = 0xd9;

/** Some decoders fill in what a cut-off JPEG lacks, so the end marker is what tells. */
function isWholeJpeg(bytes: Uint8Array): boolean {
  let at = 2;
  // The segments before the picture are skipped, because a preview inside one has an end marker of its own.
  while (bytes[at] === MARKER && bytes[at + 1] !== START_OF_SCAN) {
    at += bytes[at + 1] === MARKER ? 1 : 2 + (bytes[at + 2] ?? 0) * 256 + (bytes[at + 3] ?? 0);
  }
  return bytes.findLastIndex((byte, index) => byte === END_OF_IMAGE && bytes[index - 1] === MARKER) > at;
}

/** Like `inspect`, for a file that a crash may have cut off. Null if it cannot be shown whole. */
export async function inspectFound(parts: Parts, found: Parameters<typeof inspect>[1]) {
  if (found.filePath.endsWith('.jpg') && !isWholeJpeg(await readAll(parts.files, found.filePath)))
    return null;
  return inspect(parts, found).catch(nullIfUnreadable);
}

/** When the file says that it was shot, or null if it gives no date that can be filed. */
export function statedDate(files: Files, { kind, filePath }: Pick<Staged, 'kind' | 'filePath'>) {
  return withSource(files, filePath, async (source) => {
    const { readPhotoTags } = await import('../../formats/readPhotoTags');
    const date =
      kind === 'photo'
        ? (await readPhotoTags(source)).shotAt
        : (await probeVideo(source).catch(nullIfUnreadable))?.createdAt;
    return date && isFileable(date) ? date : null;
  });
}
