import { lightFormat } from 'date-fns/lightFormat';
import { safeName } from '../../domain/fileNames';
import type { Selection } from '../../domain/media';
import type { ProjectSummary } from '../../domain/project';
import type { Items } from '../../library/Library';

/** The project's name, and for a part of it the months too, so that March's export does not replace April's. */
export async function exportName(items: Items, project: ProjectSummary, { ids }: Selection): Promise<string> {
  if (ids.length >= project.itemCount) return safeName(project.name);
  const ends = await Promise.all([...ids.slice(-1), ...ids.slice(0, 1)].map((id) => items.get(id)));
  const months = new Set(ends.flatMap((item) => (item ? lightFormat(item.filedAt, 'yyyy-MM') : [])));
  return `${safeName(project.name)} ${[...months].join(' to ')}`.trimEnd();
}
