import type { Drawing } from '../domain/drawing';
import type { Selection } from '../domain/media';
import type { Core } from './createStores';
import type { ProjectsStore } from './ProjectsStore';
export class ExportStore {
  constructor(readonly app: Core & { projects: ProjectsStore }) {}
  start() {
    return () => undefined;
  }
  share: (selection: Selection) => Promise<void> = () => Promise.resolve();
  shareDrawing: (drawing: Drawing, name: string) => Promise<void> = () => Promise.resolve();
}
