import type { Step } from '../database/schemas';
import type { Parts } from '../openParts';
import { finishMarkedWork } from './finishMarkedWork';
import { stepsToRemove } from './removeItems';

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
