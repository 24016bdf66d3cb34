import type { Core } from './createStores';
import type { ProjectsStore } from './ProjectsStore';
export class BackupStore {
  constructor(readonly app: Core & { projects: ProjectsStore }) {}
}
