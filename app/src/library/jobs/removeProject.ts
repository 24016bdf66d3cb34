import type { Step } from '../database/schemas';
import type { Parts } from '../openParts';
import { DAMAGED, EDITS, MEDIA, PENDING, projectFolder, THUMBS } from '../paths';
import { removeUnreadable } from '../recovery/unreadable';
import { bestEffort, forAll } from '../tasks';
import { eraseRemovedItems, stepsToRemove } from './removeItems';
import { settleAll } from './settle';

export async function stepsToRemoveProject({ database }: Parts, projectId: string): Promise<Step[]> {
  const ids = await database.items.ids(projectId);
  return [...stepsToRemove({ projectId, ids }), { kind: 'removeProject', projectId }];
}

/** The user agreed to lose what was there when they asked, so a project that has gained items stays. */
export function removeProject(parts: Parts, id: string): Promise<void> {
  const { catalog, database } = parts;
  return catalog.change(async () => {
    const row = catalog.find(id);
    if (row && !(await database.items.totals([id])).has(id)) await database.projects.remove([row]);
    await finishMarkedWork(parts);
  });
}

/** Finishes whatever the marks on rows call for. It runs inside a change of the catalog. */
export async function finishMarkedWork(parts: Parts): Promise<void> {
  const { files, database, settings } = parts;
  // Items first: one that has moved out of a deleted project may still have its file in that folder.
  await settleAll(parts).finally(() => eraseRemovedItems(parts));
  for (const { id } of await database.projects.removed()) {
    await files.remove(projectFolder(id));
    await removeUnreadable(parts, [id]);
    if (settings.current().lastProjectId === id) await settings.update({ lastProjectId: null });
  }
  await database.projects.purge();
  await bestEffort(database.connection.eraseLog());
}

/** The last step of deleting everything. It spares what has been made since that was asked for. */
export function wipe({ ports, files, catalog, scratch, settings, arriving }: Parts): Promise<void> {
  return catalog.change(async () => {
    const pending = (await files.list(PENDING)).map(({ name }) => `${PENDING}/${name}`);
    const folders = catalog.projects.length === 0 ? [MEDIA, THUMBS, EDITS, DAMAGED] : [DAMAGED];
    await forAll([...folders, ...pending.filter((path) => !arriving.has(path))], (path) =>
      files.remove(path),
    );
    catalog.countUnreadable(new Map());
    await scratch.removeUnused();
    await ports.sql.removeSetAside();
    await settings.reset();
  });
}
