import type { Parts } from '../openParts';
import { projectFolder } from '../paths';
import { removeUnreadable } from '../recovery/unreadable';
import { bestEffort } from '../tasks';
import { eraseRemovedItems } from './removeItems';
import { settleAll } from './settle';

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
