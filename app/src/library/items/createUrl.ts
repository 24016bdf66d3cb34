import pLimit from 'p-limit';
import { shownFile, type MediaItem } from '../../domain/media';
import type { FileUrl } from '../../ports/Files';
import { rowsToRead } from '../jobs/settle';
import type { Items } from '../Library';
import type { Parts } from '../openParts';
import { DECODES_AT_ONCE } from '../tasks';
import { remakeThumbnail } from './remakeThumbnail';

const PATHS = {
  thumbnail: (item: MediaItem) => item.thumbPath,
  shown: (item: MediaItem) => shownFile(item).filePath,
  original: (item: MediaItem) => item.filePath,
};

export function createUrl(parts: Parts): Items['url'] {
  const { files, gate } = parts;
  const fewAtOnce = pLimit(DECODES_AT_ONCE);

  /** The item may have been moved or edited since it was read, or have lost its thumbnail. */
  async function lookAgain(id: string, file: keyof typeof PATHS): Promise<FileUrl | null> {
    const [row] = await rowsToRead(parts, [id]);
    if (!row) return null;
    const url = await files.url(PATHS[file](row));
    if (url || file !== 'thumbnail') return url;
    return (await remakeThumbnail(parts, row)) ? files.url(row.thumbPath) : null;
  }

  return async (item, file) => {
    gate.requireVisible(item);
    const url = (await files.url(PATHS[file](item))) ?? (await fewAtOnce(lookAgain, item.id, file));
    try {
      gate.requireVisible(item);
      return url;
    } catch (failure) {
      url?.release();
      throw failure;
    }
  };
}
