import { listed } from '../domain/listed';
import { countOf } from '../domain/wording';
import type { PickedFile } from '../ports/Pickers';
import type { ImportResult } from '../transfer/import/importFiles';
import type { Core } from './createStores';

const FAILED = "Couldn't import; try again";

export class ImportStore {
  /** One import at a time, so that each sees what the one before it added. */
  private latest: Promise<unknown> = Promise.resolve();

  constructor(private app: Core) {}

  /** Opens the system's picker. Never rejects. */
  pick(projectId: string): Promise<void> {
    const { locks, ports } = this.app;
    return this.bring(projectId, () => locks.whileSystemUi(() => ports.pickers.pickMedia()));
  }

  /** Never rejects. */
  drop(projectId: string, files: PickedFile[]): Promise<void> {
    if (files.length === 0) this.app.notices.info('There are no files in what you dropped');
    return this.bring(projectId, () => Promise.resolve(files));
  }

  private async bring(projectId: string, choose: () => Promise<PickedFile[]>) {
    const { jobs, library, notices, ports } = this.app;
    const { intake } = library;
    try {
      // Before the picker, during which the project may lock again.
      const target = { ports, intake, projectId, findBySize: intake.findBySize(projectId) };
      const files = await choose();
      if (files.length === 0) return;
      const earlier = this.latest;
      const job = jobs.run(
        `Importing ${countOf(files.length, 'file')}`,
        async (work) => {
          const { importFiles } = await import('../transfer/import/importFiles');
          await Promise.race([earlier, new Promise((stop) => work.signal.addEventListener('abort', stop))]);
          this.tell(await importFiles(target, files, work));
        },
        FAILED,
      );
      this.latest = earlier.then(() => job);
      await job;
      await Promise.all(files.map((file) => file.release()));
    } catch (failure) {
      notices.fail(failure, FAILED);
    }
  }

  private tell({ added, duplicates, refused }: ImportResult) {
    const skipped = duplicates > 0 ? `; skipped ${duplicates.toLocaleString()} already in this project` : '';
    const summary = `Imported ${countOf(added, 'item')}${skipped}`;
    if (refused.length === 0) {
      this.app.notices.info(summary);
      return;
    }

    this.app.dialogs.report(`Couldn't import ${countOf(refused.length, 'file')}`, [
      ...(added + duplicates > 0 ? [`${summary}.`] : []),
      ...listed(refused.map(({ name, reason }) => `${name}: ${reason}`)),
    ]);
  }
}
