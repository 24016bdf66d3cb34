// Captures that were set aside because they do not open. Each of these runs inside a change of the catalog.
import type { Parts } from '../openParts';
import { DAMAGED, damagedFolder } from '../paths';
import { forAll } from '../tasks';

export async function measureUnreadable({ files, catalog }: Parts): Promise<void> {
  const bytes = new Map<string, number>();
  for (const { name: projectId } of await files.list(DAMAGED)) {
    for (const { name } of await files.list(damagedFolder(projectId))) {
      const size = await files.size(`${damagedFolder(projectId)}/${name}`);
      bytes.set(projectId, (bytes.get(projectId) ?? 0) + (size ?? 0));
    }
  }
  catalog.countUnreadable(bytes);
}

export async function removeUnreadable(parts: Parts, projectIds: readonly string[]): Promise<void> {
  await forAll(projectIds, (id) => parts.files.remove(damagedFolder(id)));
  await measureUnreadable(parts);
}
