// What a backup can do for an item that the library already has.
import { UnreadableMediaError } from '../../domain/errors';
import { wasRebuiltShort, type MediaItem } from '../../domain/media';
import type { ItemRow } from '../database/schemas';
import { checkedDetails, checkedTime } from '../items/newItem';
import { paintAgain } from '../items/saveEdit';
import { requireItem } from '../jobs/settle';
import type { Remembered, Staged } from '../Library';
import type { Parts } from '../openParts';
import { nullIfUnreadable } from './inspect';

/** Takes the offered file if the row's is missing, or has the wrong size where the offered one has the right. */
async function mend({ files }: Parts, held: { filePath: string; sizeBytes: number }, offered: string) {
  const size = await files.size(held.filePath);
  const isBetter =
    size === null || (size !== held.sizeBytes && (await files.size(offered)) === held.sizeBytes);
  await files.remove(isBetter ? held.filePath : offered);
  if (isBetter) await files.move(offered, held.filePath);
  return isBetter || size === held.sizeBytes;
}

/** It runs inside a change of the catalog. */
export async function giveBackFiles(parts: Parts, row: ItemRow, staged: Staged, offered: MediaItem) {
  const { edited, sizeBytes, durationSec } = offered;
  const measures = wasRebuiltShort(row, offered) ? { sizeBytes, durationSec } : null;
  if (measures) await parts.database.items.update([row], () => measures);
  if (edited && row.edited?.sizeBytes === edited.sizeBytes) await mend(parts, row.edited, edited.filePath);
  // The staged thumbnail is of the original, which an edited item does not show.
  if (row.edited || row.thumbPath !== staged.thumbPath) await parts.files.remove(staged.thumbPath);
  if (!(await mend(parts, { ...row, ...measures }, staged.filePath))) throw new UnreadableMediaError();
}

/** Whatever the user has entered since the row was made again stays. */
export async function giveBackDetails(parts: Parts, earlier: Remembered) {
  const { catalog, database } = parts;
  const { id, orientation, hdr, manual, edited } = earlier;
  const item = await catalog.change(() => requireItem(parts, id));
  if (edited && !item.edited) await paintAgain(parts, item, edited.edit).catch(nullIfUnreadable);
  // Last, because the earlier `addedAt` is what marks this as done.
  await catalog.change(async () =>
    database.items.update(await database.items.byIds([id]), (row) => ({
      orientation,
      hdr,
      manual,
      capturedAt: checkedTime(earlier.capturedAt),
      addedAt: checkedTime(earlier.addedAt),
      ...checkedDetails({
        note: row.note || earlier.note,
        amount: row.amount ?? earlier.amount,
        filedAt: row.filedAt === row.capturedAt ? earlier.filedAt : row.filedAt,
      }),
    })),
  );
}
