import { countOf, formatMegabytes } from '../domain/wording';
import type { Core } from './createStores';
import { mirror } from './mirror';
import type { ProjectsStore } from './ProjectsStore';

const ALL_WELL = 'Every item matches its file. Nothing needed mending.';

/** The library as a whole. */
export class StorageStore {
  private used;

  constructor(private app: Core & { projects: ProjectsStore }) {
    this.used = mirror(app.library.bytesUsed$);
  }

  get bytesUsed(): number {
    return this.used.get();
  }

  async check() {
    const { dialogs, jobs, library } = this.app;
    if (jobs.askToWait()) return;
    const findings = await jobs.run('Checking library', (work) => library.check(work));
    if (!findings) return;
    dialogs.report('Library checked', findings.length > 0 ? findings : [ALL_WELL]);
    await this.offerToRemoveUnreadable();
  }

  async deleteAll() {
    const { dialogs, jobs, library, locks, notices, projects } = this.app;
    if (jobs.askToWait()) return;
    const confirmed = await dialogs.confirm({
      title: 'Delete all data?',
      message: `This deletes ${countOf(projects.count, 'project')}, ${countOf(projects.itemCount, 'item')} and your settings from this device. It cannot be undone. Your account and purchase stay.`,
      confirmLabel: 'Delete',
      danger: true,
      typed: 'DELETE',
    });
    if (!confirmed) return;
    const ids = projects.all.map(({ id }) => id);
    await locks.authorised(ids, 'Delete all data', () => {
      // Not awaited, so that the projects lock again while it runs.
      void jobs.run('Deleting all data', async (work) => {
        await library.deleteAll(work);
        notices.info('All data deleted');
      });
    });
  }

  private async offerToRemoveUnreadable() {
    const { dialogs, library, locks } = this.app;
    const bytesByProject = library.unreadableBytes();
    if (bytesByProject.size === 0) return;
    const bytes = [...bytesByProject.values()].reduce((sum, some) => sum + some);
    const confirmed = await dialogs.confirm({
      title: 'Delete files that cannot be opened?',
      message: `They take up ${formatMegabytes(bytes)}. Deleting them cannot be undone.`,
      confirmLabel: 'Delete',
      cancelLabel: 'Keep',
      danger: true,
      // It opens where the report's OK was, so a double tap would answer it.
      typed: 'DELETE',
    });
    const ids = [...bytesByProject.keys()];
    if (confirmed) await locks.authorised(ids, 'Delete damaged files', () => library.removeUnreadable(ids));
  }
}
