// How a staged file becomes an item. Each of these runs inside a change of the catalog.
import { UnreadableMediaError } from '../../domain/errors';
import type { ItemDocument } from '../database/schemas';
import { newItem } from '../items/newItem';
import type { MediaFacts, Staged } from '../Library';
import type { Parts } from '../openParts';
import { derivedPaths } from '../paths';

export async function rowFor(
  { files, ports }: Parts,
  staged: Staged,
  facts: MediaFacts,
): Promise<ItemDocument> {
  const [sizeBytes, thumbBytes] = await Promise.all([
    files.size(staged.filePath),
    files.size(staged.thumbPath),
  ]);
  if (!sizeBytes) throw new UnreadableMediaError();
  const addedAt = facts.addedAt ?? ports.now().toISOString();
  return newItem(staged, { ...facts, addedAt, sizeBytes, thumbBytes: thumbBytes ?? 0 });
}

/** The file leaves the pending folder last, so until all is done it marks the work for the next start. */
export async function admit(
  { files, database, catalog, arriving }: Parts,
  staged: Staged,
  item: ItemDocument,
): Promise<void> {
  await database.items.insert([item]);
  arriving.delete(staged.filePath);
  try {
    await files.move(staged.filePath, item.filePath);
  } catch {
    // Both row and file are safe, so the item is shown from where it is until it can be moved.
    await catalog.insistOn(async () => {
      const rows = await database.items.byIds([item.id]);
      await database.items.update(rows, () => ({ filePath: staged.filePath, unsettled: true }));
    });
  }
}

/** Removes all that was made for an item that got no row, the marking file last. */
export async function removeStaged({ files }: Parts, staged: Staged): Promise<void> {
  for (const path of [staged.thumbPath, derivedPaths(staged.id).editPath, staged.filePath])
    await files.remove(path);
}
