import pLimit from 'p-limit';
import { pathOf, type MediaFile } from '../../domain/media';
import type { FileUrl } from '../../ports/Files';
import { rowsToRead } from '../jobs/settle';
import type { Items } from '../Library';
import type { Parts } from '../openParts';
import { DECODES_AT_ONCE } from '../tasks';
import { remakeThumbnail } from './remakeThumbnail';

export function createUrl(parts: Parts): Items['url'] {
  const { files, gate } = parts;
  const fewAtOnce = pLimit(DECODES_AT_ONCE);

  /** The item may have been moved or edited since it was read, or have lost its thumbnail. */
  async function lookAgain(id: string, file: MediaFile): Promise<FileUrl | null> {
    const [row] = await rowsToRead(parts, [id]);
    if (!row) return null;
    const url = await files.url(pathOf(row, file));
    if (url || file !== 'thumbnail') return url;
    return (await remakeThumbnail(parts, row)) ? files.url(row.thumbPath) : null;
  }

  return async (item, file) => {
    gate.requireVisible(item);
    const url = (await files.url(pathOf(item, file))) ?? (await fewAtOnce(lookAgain, item.id, file));
    try {
      gate.requireVisible(item);
      return url;
    } catch (failure) {
      url?.release();
      throw failure;
    }
  };
}
