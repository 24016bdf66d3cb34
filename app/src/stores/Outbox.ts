import { reaction } from 'mobx';
import pLimit from 'p-limit';
import { countOf } from '../domain/wording';
import type { SharedFile } from '../ports/Share';
import type { Core } from './createStores';
import type { ProjectsStore } from './ProjectsStore';

/** How long a receiver on Android, which reads after the sheet has closed, is given to do so. */
const LATE_READING_MS = 10 * 60_000;

interface Parcel {
  /** A second parcel with this key is ignored while the first is under way, as after a double tap. */
  key: string;
  projectIds: readonly string[];
  /** Shown for a failure that has no message of its own. */
  failed: string;
}

/** The one way to the share sheet. */
export class Outbox {
  private underWay = new Set<string>();
  // On Android a second sheet would leave the first unanswered, and a sweep would take its files.
  private inTurn = pLimit(1);
  private sweepAfter = Infinity;

  constructor(private app: Core & { projects: ProjectsStore }) {}

  /** Copies that were kept for a late reader go at the start, with any deletion, and when they are old. */
  start(): () => void {
    const { ports, projects } = this.app;
    const stops = [
      ports.lifecycle.onChange(() => this.sweepIfOld()),
      reaction(
        () => projects.itemCount,
        (count, before = Infinity) => {
          if (count < before) this.sweep();
        },
        { fireImmediately: true },
      ),
    ];
    return () => stops.forEach((stop) => stop());
  }

  /** Never rejects. `pack` makes the files in a folder that is removed afterwards. */
  async send({ key, projectIds, failed }: Parcel, pack: (scratch: string) => Promise<SharedFile[]>) {
    const { library, locks, notices } = this.app;
    if (this.underWay.has(key)) return;
    this.underWay.add(key);
    this.sweepIfOld();
    try {
      await library.withScratch(async (scratch) => {
        const files = await pack(scratch);
        if (files.length === 0) return;
        // Packing can outlast the visit to a locked project, and the device may have changed hands.
        await this.inTurn(() =>
          locks.authorised(projectIds, 'Share from a locked project', () => this.open(files)),
        );
      });
    } catch (failure) {
      notices.fail(failure, failed);
    } finally {
      this.underWay.delete(key);
    }
  }

  private async open(files: SharedFile[]) {
    const { dialogs, locks, ports } = this.app;
    if (ports.share.needsFreshPress?.()) {
      const message = `${countOf(files.length, 'file')} can now be sent.`;
      if (!(await dialogs.confirm({ title: 'Ready to share', message, confirmLabel: 'Share' }))) return;
    }
    this.sweepAfter = Infinity;
    await locks.whileSystemUi(() => ports.share.send(files));
    this.sweepAfter = ports.now().getTime() + LATE_READING_MS;
  }

  private sweepIfOld() {
    if (this.app.ports.now().getTime() > this.sweepAfter) this.sweep();
  }

  private sweep() {
    this.sweepAfter = Infinity;
    this.app.notices.watch(this.inTurn(() => this.app.ports.share.sweep()));
  }
}
