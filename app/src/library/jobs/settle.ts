import type { ItemRow } from '../database/schemas';
import type { Parts } from '../openParts';
import { homePath } from '../paths';
import { forAll } from '../tasks';

async function finishFileWork({ files }: Parts, row: ItemRow) {
  if (row.filePath !== homePath(row)) {
    await files.move(row.filePath, homePath(row)).catch(async (failure: unknown) => {
      // With nothing left to move, an earlier attempt got this far.
      if ((await files.size(row.filePath)) !== null) throw failure;
    });
  }
  for (const path of row.leftovers) await files.remove(path);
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

async function settleRows(parts: Parts, rows: ItemRow[]) {
  const finished: ItemRow[] = [];
  try {
    await forAll(
      rows.filter((row) => row.unsettled),
      async (row) => {
        await finishFileWork(parts, row);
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
