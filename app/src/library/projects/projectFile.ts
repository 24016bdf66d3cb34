// The small file in each project's folder, by which the project outlives a damaged database.
import * as v from 'valibot';
import type { Project } from '../../domain/project';
import { projectNameSchema } from '../../domain/projectName';
import { readAll } from '../../formats/readAll';
import type { Files } from '../../ports/Files';
import { FORMAT, projectFolder } from '../paths';

const Description = v.object({
  name: projectNameSchema([]),
  color: v.pipe(v.string(), v.hexColor()),
  locked: v.boolean(),
  archived: v.boolean(),
  createdAt: v.pipe(v.string(), v.isoTimestamp()),
});

const Newer = v.pipe(
  v.object({ format: v.pipe(v.number(), v.gtValue(FORMAT)) }),
  v.transform(() => 'newer' as const),
);

const ProjectFile = v.pipe(v.string(), v.parseJson(), v.union([Newer, Description]));

const pathOf = (projectId: string) => `${projectFolder(projectId)}/project.json`;

export function writeProjectFile(files: Files, { id, name, color, locked, archived, createdAt }: Project) {
  const text = JSON.stringify({ format: FORMAT, name, color, locked, archived, createdAt });
  return files.write(pathOf(id), new TextEncoder().encode(text));
}

/** Null if it is missing or damaged, and "newer" if a later version of the app wrote it. */
export async function readProjectFile(files: Files, projectId: string) {
  if (!(await files.size(pathOf(projectId)))) return null;
  const result = v.safeParse(ProjectFile, new TextDecoder().decode(await readAll(files, pathOf(projectId))));
  return result.success ? result.output : null;
}
