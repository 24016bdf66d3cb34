// Writes a project's row and its file. Each of these runs inside a change of the catalog.
import { leastUsedColor, type Project, type ProjectDraft } from '../../domain/project';
import { freeProjectName } from '../../domain/projectName';
import { NewerFormatError } from '../database/openDatabase';
import type { Parts } from '../openParts';
import { undoOnFailure } from '../tasks';
import { readProjectFile, writeProjectFile } from './projectFile';

export function namesInUse({ catalog }: Parts, exceptId?: string): string[] {
  return catalog.projects.filter(({ id }) => id !== exceptId).map(({ name }) => name);
}

export function newProject(
  { ports, catalog }: Parts,
  id: string,
  { name, color, locked }: ProjectDraft,
): Project {
  const now = ports.now().toISOString();
  const sortIndex = catalog.projects.reduce((next, project) => Math.max(next, project.sortIndex + 1), 0);
  return { id, name, color, locked, archived: false, createdAt: now, lastUsedAt: now, sortIndex };
}

export async function insertProject({ files, database }: Parts, project: Project): Promise<void> {
  await writeProjectFile(files, project);
  await database.projects.insert([project]);
}

/** At no moment does the file say "unlocked" while the row says "locked". */
export async function updateProject(
  { files, database, catalog }: Parts,
  id: string,
  changes: Partial<Project>,
) {
  const before = catalog.require(id);
  const after = { ...before, ...changes };
  await undoOnFailure(
    async () => {
      await writeProjectFile(files, { ...after, locked: before.locked || after.locked });
      await database.projects.update([before], () => changes);
    },
    () => writeProjectFile(files, before),
  );
  if (before.locked && !after.locked) await writeProjectFile(files, after);
}

/** Gives files whose project has no row a project again. It is locked unless it is known not to be. */
export async function reviveProject(parts: Parts, id: string): Promise<void> {
  const { files, catalog, database } = parts;
  if (catalog.find(id)) return;
  const described = await readProjectFile(files, id);
  if (described === 'newer') throw new NewerFormatError();
  const name = freeProjectName(described?.name ?? 'Recovered', namesInUse(parts));
  const draft = { name, color: leastUsedColor(catalog.projects), locked: catalog.lastKnownLock(id) ?? true };
  const project = { ...newProject(parts, id, draft), ...described, name };
  // A sound file is the only record of the project just now, so it is not written over.
  await (described ? database.projects.insert([project]) : insertProject(parts, project));
}
