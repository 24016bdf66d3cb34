import type { Drawing } from '../../domain/drawing';
import type { Edit } from '../../domain/edit';
import { editDrawing } from '../../domain/editDrawing';
import { PHOTO_QUALITY } from '../../domain/media';
import type { ItemRow } from '../database/schemas';
import { requireItem, settle } from '../jobs/settle';
import type { Items } from '../Library';
import type { Parts } from '../openParts';
import { derivedPaths } from '../paths';
import { bestEffort } from '../tasks';

/** The original may have moved since the drawing was made. */
function from(path: string, drawing: Drawing): Drawing {
  return {
    ...drawing,
    layers: drawing.layers.map((layer) => (layer.kind === 'picture' ? { ...layer, path } : layer)),
  };
}

/** For an edit whose picture was lost. */
export function paintAgain(parts: Parts, item: ItemRow, edit: Edit): Promise<void> {
  return saveEdit(parts, item, { edit, drawing: editDrawing(item, edit, parts.ports.images.measureText) });
}

export async function saveEdit(
  parts: Parts,
  item: ItemRow,
  change: Parameters<Items['saveEdit']>[1],
): Promise<void> {
  const { ports, files, database, catalog, scratch } = parts;
  const { id } = item;

  // Painting is slow, so it happens aside, where no other change has to wait for it.
  await scratch.lend(async (folder) => {
    const made = { path: `${folder}/edit.jpg`, thumbPath: `${folder}/thumb.jpg` };
    if (change)
      await ports.images.paint(from(item.filePath, change.drawing), { ...made, quality: PHOTO_QUALITY });
    else await ports.images.thumbnail(item.filePath, item.kind, made.thumbPath);

    const { thumbPath, editPath } = derivedPaths(id, ports.newId());
    const thumbBytes = (await files.size(made.thumbPath)) ?? 0;
    const edited = change && {
      edit: change.edit,
      filePath: editPath,
      width: change.drawing.width,
      height: change.drawing.height,
      sizeBytes: (await files.size(made.path)) ?? 0,
    };

    await catalog.change(async () => {
      // At each moment, the files that the row does not show are its leftovers.
      await database.items.update([await requireItem(parts, id)], () => ({
        unsettled: true,
        leftovers: [thumbPath, editPath],
      }));
      try {
        await files.move(made.thumbPath, thumbPath);
        if (edited) await files.move(made.path, editPath);
        await database.items.update(await database.items.byIds([id]), (row) => ({
          edited,
          thumbPath,
          thumbBytes,
          leftovers: row.edited ? [row.thumbPath, row.edited.filePath] : [row.thumbPath],
        }));
      } finally {
        await bestEffort(settle(parts, [id]));
      }
    });
  });
}
