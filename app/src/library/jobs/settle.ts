import { UserError } from '../../domain/errors';
import type { ItemRow } from '../database/schemas';
import type { Parts } from '../openParts';
import { homePath } from '../paths';
import { forAll } from '../tasks';

async function moveHome({ files, ports }: Parts, row: ItemRow) {
  const home = homePath(row);
  try {
    await files.move(row.filePath, home);
  } catch (failure) {
    // With nothing left to move, an earlier attempt got this far.
    if ((await files.size(row.filePath)) === null) return;
    if ((await files.size(home)) === null) throw failure;
    // A file that has no row is in the way. It keeps its place under a new name, for a check to adopt.
    await files.move(home, homePath({ ...row, id: ports.newId() }));
    await files.move(row.filePath, home);
  }
}

/**
 * Does the file work that these items are marked with, and clears the marks of those that succeed.
 * It runs inside a change of the catalog.
 */
export async function settle(parts: Parts, ids: readonly string[]): Promise<void> {
  await settleRows(parts, await parts.database.items.byIds(ids));
}

export async function settleAll(parts: Parts): Promise<void> {
  await settleRows(parts, await parts.database.items.unsettled());
}

/** The rows of these items, once their paths can be relied on. */
export async function settledRows(parts: Parts, ids: readonly string[]): Promise<ItemRow[]> {
  const rows = await parts.database.items.byIds(ids);
  if (!rows.some((row) => row.unsettled)) return rows;
  await settleRows(parts, rows);
  return parts.database.items.byIds(ids);
}

export async function requireItem(parts: Parts, id: string): Promise<ItemRow> {
  const [row] = await settledRows(parts, [id]);
  if (!row) throw new UserError('That item has been deleted.');
  return row;
}

/** For reading, which goes on even while the disk is too full to finish a move. It takes its own turn. */
export function rowsToRead(parts: Parts, ids: readonly string[]): Promise<ItemRow[]> {
  return parts.catalog.change(() => settledRows(parts, ids).catch(() => parts.database.items.byIds(ids)));
}

async function settleRows(parts: Parts, rows: ItemRow[]) {
  const finished: ItemRow[] = [];
  try {
    await forAll(
      rows.filter((row) => row.unsettled),
      async (row) => {
        if (row.filePath !== homePath(row)) await moveHome(parts, row);
        for (const path of row.leftovers) await parts.files.remove(path);
        finished.push(row);
      },
    );
  } finally {
    await parts.database.items.update(finished, (row) => ({
      filePath: homePath(row),
      unsettled: false,
      leftovers: [],
    }));
  }
}
