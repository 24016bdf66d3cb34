import type { Core } from './createStores';
export class ImportStore {
  constructor(readonly app: Core) {}
  pick: (projectId: string) => Promise<void> = () => Promise.resolve();
}
