import type { Library } from '../library/Library';
import type { Ports } from '../ports/Ports';
import { createAccountStores } from './account/createAccountStores';
import { BackupStore } from './BackupStore';
import { CaptureStore } from './capture/CaptureStore';
import { Dialogs } from './Dialogs';
import { ExportStore } from './ExportStore';
import { ImportStore } from './ImportStore';
import { ItemsStore } from './ItemsStore';
import { Jobs } from './Jobs';
import { LockStore } from './LockStore';
import { Notices } from './Notices';
import { Presence } from './Presence';
import { ProjectsStore } from './ProjectsStore';
import { SettingsStore } from './SettingsStore';
import { StorageStore } from './StorageStore';

/** What every feature's store is given. */
export interface Core {
  ports: Ports;
  library: Library;
  notices: Notices;
  dialogs: Dialogs;
  jobs: Jobs;
  presence: Presence;
  settings: SettingsStore;
  locks: LockStore;
}

export function createStores(ports: Ports, library: Library) {
  const notices = new Notices();
  const presence = new Presence(ports.lifecycle);
  const base = { ports, library, notices, dialogs: new Dialogs(), jobs: new Jobs(notices), presence };
  const core: Core = { ...base, settings: new SettingsStore(base), locks: new LockStore(base) };
  const accountStores = createAccountStores(core);
  const { plan } = accountStores;
  const projects = new ProjectsStore(core, plan);
  const capture = new CaptureStore({ ...core, plan, projects });
  const exports = new ExportStore({ ...core, projects });

  return {
    ...core,
    ...accountStores,
    projects,
    capture,
    exports,
    items: new ItemsStore(core),
    storage: new StorageStore({ ...core, projects }),
    imports: new ImportStore(core),
    backups: new BackupStore({ ...core, projects }),
    /** Starts whatever listens to the device, and returns a function that stops it. */
    start() {
      const stops = [presence, core.locks, core.jobs, plan, capture, exports].map((store) => store.start());
      return () => stops.forEach((stop) => stop());
    },
  };
}

export type Stores = ReturnType<typeof createStores>;
