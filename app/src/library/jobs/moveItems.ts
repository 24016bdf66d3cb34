import type { Selection } from '../../domain/media';
import type { Parts } from '../openParts';
import { settle, settledRows } from './settle';

/** The rows change project in one write, and with it their lock. The files follow, by renaming alone. */
export function moveItems(parts: Parts, { projectId, ids }: Selection, toProjectId: string): Promise<void> {
  const { catalog, database } = parts;
  return catalog.change(async () => {
    catalog.require(toProjectId);
    const rows = (await settledRows(parts, ids)).filter((row) => row.projectId === projectId);
    await database.items.update(rows, () => ({ projectId: toProjectId, unsettled: true }));
    await settle(parts, ids);
  });
}
