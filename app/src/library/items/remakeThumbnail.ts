import { shownFile } from '../../domain/media';
import type { ItemRow } from '../database/schemas';
import { nullIfUnreadable } from '../intake/inspect';
import type { Parts } from '../openParts';

/** False if there is nothing readable to make it from. */
export async function remakeThumbnail(
  { ports, files, database, catalog, scratch }: Parts,
  row: ItemRow,
): Promise<boolean> {
  const source = shownFile(row).filePath;
  if ((await files.size(source)) === null) return false;

  return scratch.lend(async (folder) => {
    const made = `${folder}/thumb.jpg`;
    if (!(await ports.images.thumbnail(source, row.kind, made).catch(nullIfUnreadable))) return false;
    await catalog.change(async () => {
      const current = await database.items.get(row.id);
      // It may have been edited or deleted meanwhile.
      if (current?.thumbPath !== row.thumbPath) return;
      const thumbBytes = (await files.size(made)) ?? 0;
      await files.remove(row.thumbPath);
      if (thumbBytes !== current.thumbBytes) await database.items.update([current], () => ({ thumbBytes }));
      await files.move(made, row.thumbPath);
    });
    return true;
  });
}
