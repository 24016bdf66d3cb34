import { isCutOff } from '../../formats/isCutOff';
import { probeVideo } from '../../formats/probeVideo';
import { withSource } from '../../formats/withSource';
import type { Files } from '../../ports/Files';
import { inspect, nullIfUnreadable } from '../intake/inspect';
import { isFileable } from '../items/newItem';
import type { Staged } from '../Library';
import type { Parts } from '../openParts';
import { parseMediaName } from '../paths';

/** In bytes. Less than this does not hold even a header. */
const SMALLEST_PHOTO = 12;

/** Like `inspect`, for a file that a crash may have cut off. Null if it cannot be shown whole. */
export async function inspectFound(parts: Parts, found: Parameters<typeof inspect>[1]) {
  // Only photos: a clip is kept for as long as it plays.
  const photo = found.kind === 'photo' && parseMediaName(found.filePath);
  if (
    photo &&
    (await withSource(
      parts.files,
      found.filePath,
      async (source) => source.size < SMALLEST_PHOTO || isCutOff(source, photo.format),
    ))
  )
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
