import { firstValueFrom } from 'rxjs';
import type { MediaItem } from '../../domain/media';
import type { Project } from '../../domain/project';
import type { Settings } from '../../domain/settings';
import type { Library } from '../../library/Library';

export interface Snapshot {
  takenAt: string;
  bytes: number;
  settings: Settings;
  projects: { project: Project; itemCount: number; batches: AsyncIterable<MediaItem[]> }[];
}

/** Needs every project open. They may lock again as soon as it resolves, and it can still be read. */
export async function takeSnapshot(library: Library, now: Date): Promise<Snapshot> {
  const projects = [];
  for (const { cover, itemCount, ...project } of await firstValueFrom(library.projects.all$)) {
    const ids = (await library.items.ids(project.id)).reverse();
    projects.push({
      project,
      itemCount: ids.length,
      batches: library.items.read({ projectId: project.id, ids }),
    });
  }
  return {
    takenAt: now.toISOString(),
    bytes: await firstValueFrom(library.bytesUsed$),
    settings: await firstValueFrom(library.settings.value$),
    projects,
  };
}
