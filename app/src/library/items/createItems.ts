import type { MediaItem, Selection } from '../../domain/media';
import { foldForSearch } from '../../domain/searchText';
import { toItem } from '../database/schemas';
import type { Journal } from '../jobs/Journal';
import { stepsToRemove } from '../jobs/removeItems';
import { requireItem, rowsToRead } from '../jobs/settle';
import type { Items } from '../Library';
import type { Parts } from '../openParts';
import { batches } from '../tasks';
import { createUrl } from './createUrl';
import { checkedDetails, checkedTime } from './newItem';
import { saveEdit } from './saveEdit';

async function* readBatches(
  parts: Parts,
  { projectId, ids }: Selection,
  size?: number,
): AsyncIterable<MediaItem[]> {
  for (const batch of batches(ids, size)) {
    const rows = await rowsToRead(parts, batch);
    const inProject = new Map(
      rows.filter((row) => row.projectId === projectId).map((row) => [row.id, toItem(row)]),
    );
    if (inProject.size > 0) yield batch.flatMap((id) => inProject.get(id) ?? []);
  }
}

export function createItems(parts: Parts, journal: Journal): Items {
  const { catalog, gate } = parts;
  const { items } = parts.database;

  async function edit(id: string, change: Parameters<Items['saveEdit']>[1], authorisedId?: string) {
    const row = await catalog.change(() => requireItem(parts, id));
    if (row.projectId !== authorisedId) gate.requireOpen(row.projectId);
    await saveEdit(parts, row, change);
  }

  return {
    changed$: catalog.itemsChanged$,
    months: (projectId) => gate.whileOpen(projectId, () => items.months(projectId)),
    page: (projectId, month, offset, limit) =>
      gate.whileOpen(projectId, async () => (await items.page(projectId, month, offset, limit)).map(toItem)),
    ids: (projectId, month) => gate.whileOpen(projectId, () => items.ids(projectId, month)),
    offsetInMonth: (item) => gate.whileOpen(item.projectId, () => items.offsetInMonth(item)),
    url: createUrl(parts),

    async get(id) {
      const row = await items.get(id);
      if (!row) return null;
      gate.requireVisible(row);
      return toItem(row);
    },

    read(selection, batchSize) {
      gate.requireOpen(selection.projectId);
      return readBatches(parts, selection, batchSize);
    },

    async search(text, limit) {
      const folded = foldForSearch(text);
      if (folded === '') return [];
      const open = catalog.projects.map(({ id }) => id).filter((id) => !gate.isClosed(id));
      const rows = await items.search(folded, open, limit);
      return rows.filter((row) => !gate.isClosed(row.projectId)).map(toItem);
    },

    countAddedSince: async (time) =>
      time === null ? catalog.itemCount : items.count({ selector: { addedAt: { $gt: checkedTime(time) } } }),

    annotate: (id, details) =>
      catalog.change(async () => {
        const row = await requireItem(parts, id);
        gate.requireOpen(row.projectId);
        const { note = row.note, amount = row.amount, filedAt = row.filedAt } = details;
        await items.update([row], () => checkedDetails({ note, amount, filedAt }));
      }),

    saveEdit: (id, change) => edit(id, change),

    editor(projectId) {
      gate.requireOpen(projectId);
      return (id, change) => edit(id, change, projectId);
    },

    async move({ projectId, ids }, toProjectId, work) {
      gate.requireOpen(projectId);
      if (toProjectId === projectId) return;
      await journal.run(
        batches(ids).map((batch) => ({ kind: 'move', projectId, ids: batch, toProjectId })),
        work,
      );
    },

    async remove({ projectId, ids }, work) {
      const shots = new Set(gate.visitShots(projectId));
      if (!ids.every((id) => shots.has(id))) gate.requireOpen(projectId);
      await journal.run(stepsToRemove({ projectId, ids }), work);
    },
  };
}
