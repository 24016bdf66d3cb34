import { DiskFullError } from '../../domain/errors';
import type { Selection } from '../../domain/media';
import type { ItemRow, Step } from '../database/schemas';
import type { Parts } from '../openParts';
import { homePath, parseStaged, PENDING } from '../paths';
import { batches, bestEffort, forAll } from '../tasks';

/** Every path at which the item may have a file. */
export function pathsOf(row: ItemRow): string[] {
  const edited = row.edited ? [row.edited.filePath] : [];
  return [...new Set([row.filePath, homePath(row), row.thumbPath, ...edited, ...row.leftovers])];
}

const removeFiles = ({ files }: Parts, rows: ItemRow[]) =>
  forAll(rows.flatMap(pathsOf), (path) => files.remove(path));

/** A save that failed at its last step left its file pending, from where the next start would bring it back. */
async function removeStranded({ files, arriving }: Parts, rows: ItemRow[]) {
  const stranded = (await files.list(PENDING))
    .flatMap(({ name }) => parseStaged(PENDING, name) ?? [])
    .filter(({ id, filePath }) => !arriving.has(filePath) && rows.some((row) => row.id === id));
  await forAll(stranded, ({ filePath }) => files.remove(filePath));
}

export function stepsToRemove({ projectId, ids }: Selection): Step[] {
  return batches(ids).map((batch) => ({ kind: 'remove', projectId, ids: batch }));
}

export function removeItems(parts: Parts, { projectId, ids }: Selection): Promise<void> {
  const { catalog, database } = parts;
  return catalog.change(async () => {
    const rows = (await database.items.byIds(ids)).filter((row) => row.projectId === projectId);
    await database.items.remove(rows).catch(async (failure: unknown) => {
      if (!(failure instanceof DiskFullError)) throw failure;
      // There is no room even for the mark, so the files go first and make some.
      await removeFiles(parts, rows);
      await bestEffort(database.connection.eraseLog());
      await database.items.remove(rows);
    });
    await eraseRemovedItems(parts);
  });
}

/** Removes the files of the rows that are marked as deleted, and then every trace of the rows. */
export async function eraseRemovedItems(parts: Parts): Promise<void> {
  const { items, connection } = parts.database;
  const rows = await items.removed();
  if (rows.length === 0) return;
  await removeFiles(parts, rows);
  await removeStranded(parts, rows);
  await items.purge();
  await connection.eraseLog();
}
