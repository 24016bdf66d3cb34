import type { Core } from '../createStores';
import type { ProjectsStore } from '../ProjectsStore';
export class CaptureStore {
  constructor(readonly app: Core & { plan: { isPremium: boolean }; projects: ProjectsStore }) {}
  start() {
    return () => undefined;
  }
}
