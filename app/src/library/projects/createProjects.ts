import * as v from 'valibot';
import { UserError } from '../../domain/errors';
import { freeProjectName, projectNameSchema } from '../../domain/projectName';
import type { Journal } from '../jobs/Journal';
import { stepsToRemoveProject } from '../jobs/removeProject';
import type { Projects } from '../Library';
import type { Parts } from '../openParts';
import { checkedId, projectFolder } from '../paths';
import { undoOnFailure } from '../tasks';
import { insertProject, namesInUse, newProject, updateProject } from './saveProject';

function checkedName(name: string, takenNames: readonly string[]): string {
  const result = v.safeParse(projectNameSchema(takenNames), name);
  if (!result.success) throw new UserError(result.issues[0].message);
  return result.output;
}

export function createProjects(parts: Parts, journal: Journal, recovered: Promise<unknown>): Projects {
  const { ports, files, database, catalog, gate, settings } = parts;
  return {
    all$: catalog.summaries$,

    create: (draft) =>
      catalog.change(async () => {
        const name = checkedName(draft.name, namesInUse(parts));
        const project = newProject(parts, ports.newId(), { ...draft, name });
        await undoOnFailure(
          () => insertProject(parts, project),
          () => files.remove(projectFolder(project.id)),
        );
        return project;
      }),

    update: (id, changes) =>
      catalog.change(async () => {
        gate.requireOpen(id);
        const before = catalog.require(id);
        await updateProject(parts, id, {
          name: checkedName(changes.name ?? before.name, namesInUse(parts, id)),
          color: changes.color ?? before.color,
          locked: changes.locked ?? before.locked,
          archived: changes.archived ?? before.archived,
        });
      }),

    markUsed: (id) =>
      catalog.change(async () => {
        const row = catalog.find(id);
        if (!row) return;
        await database.projects.update([row], () => ({ lastUsedAt: ports.now().toISOString() }));
        if (settings.current().lastProjectId !== id) await settings.update({ lastProjectId: id });
      }),

    async merge({ id, name, color, locked, archived, createdAt, lastUsedAt, sortIndex }) {
      // A project that is still to come back from its folder may be locked where the backup's is not.
      await recovered;
      await catalog.change(async () => {
        const existing = catalog.find(checkedId(id));
        if (!existing) {
          const free = checkedName(freeProjectName(name, namesInUse(parts)), []);
          await insertProject(parts, {
            id,
            name: free,
            color,
            locked,
            archived,
            createdAt,
            lastUsedAt,
            sortIndex,
          });
        } else if (locked && !existing.locked) {
          await updateProject(parts, id, { locked });
        }
      });
    },

    async remove(id, work) {
      gate.requireOpen(id);
      // Before waiting, because the user has not agreed to lose what recovery is still to bring back.
      const steps = await stepsToRemoveProject(parts, id);
      await recovered;
      const unfinished = await journal.unfinished();
      if (unfinished.some(({ step }) => step.kind === 'adoptFolder' && step.projectId === id)) {
        throw new UserError(
          'This project has files that are still to be brought back. Restart the app first.',
        );
      }
      await journal.run(steps, work);
      const kept = catalog.find(id);
      if (kept)
        throw new UserError(`${kept.name} was kept, because it gained items after you chose to delete it.`);
    },
  };
}
