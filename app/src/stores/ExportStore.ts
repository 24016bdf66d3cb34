import { reaction } from 'mobx';
import type { Drawing } from '../domain/drawing';
import { UserError } from '../domain/errors';
import {
  checkSharedBytes,
  checkSharedCount,
  EXPORT_TYPES,
  reasonAgainst,
  type ExportOptions,
} from '../domain/exportOptions';
import { safeName } from '../domain/fileNames';
import { MEDIA_FORMATS, PHOTO_QUALITY, type Selection } from '../domain/media';
import { countOf } from '../domain/wording';
import type { SharedFile } from '../ports/Share';
import { copiesToShare } from '../transfer/export/copiesToShare';
import { NOTHING_LEFT, readOutgoing, totalBytes, type ExportJob } from '../transfer/export/ExportJob';
import { exportName } from '../transfer/export/exportName';
import { fillSink } from '../transfer/fillSink';
import { writeExport } from '../transfer/export/writeExport';
import { leavesRoom } from '../transfer/needRoom';
import type { Core } from './createStores';
import type { ProjectsStore } from './ProjectsStore';

const SHARE_FAILED = "Couldn't share; try again";
const MOST_NAMED = 20;

/** Gives the files for the share sheet. Beginning reads every row, so what needs a fresh press goes before it. */
type Preparation = (begin: (stamp: boolean) => Promise<ExportJob>) => Promise<SharedFile[]>;

/** Shares and exports. Nothing here rejects: each shows its own failure. */
export class ExportStore {
  /** The selections being copied for the share sheet, so that a double tap opens it once. */
  private copying = new Set<string>();

  constructor(private app: Core & { projects: ProjectsStore }) {}

  /** Android's receivers read late, so their copies are kept until the next start or deletion. */
  start(): () => void {
    const { notices, ports, projects } = this.app;
    return reaction(
      () => projects.all.reduce((sum, { itemCount }) => sum + itemCount, 0),
      (count, before = Infinity) => count < before && notices.watch(ports.share.sweep()),
      { fireImmediately: true },
    );
  }

  share(selection: Selection): Promise<void> {
    const { ids } = selection;
    const key = ids.join();
    return this.run(`Preparing ${countOf(ids.length, 'item')}`, SHARE_FAILED, selection, async (begin) => {
      checkSharedCount(ids.length);
      if (this.copying.has(key)) return [];
      this.copying.add(key);
      try {
        const job = await begin(false);
        await this.checkRoom(job);
        return await copiesToShare(job);
      } finally {
        this.copying.delete(key);
      }
    });
  }

  shareDrawing(drawing: Drawing, name: string): Promise<void> {
    return this.send(SHARE_FAILED, async (scratch) => {
      const path = `${scratch}/drawing.jpg`;
      await this.app.ports.images.paint(drawing, { path, quality: PHOTO_QUALITY });
      return [{ path, name: `${safeName(name)}.jpg`, mimeType: MEDIA_FORMATS.jpg.mimeType }];
    });
  }

  export(selection: Selection, options: ExportOptions): Promise<void> {
    const { library, locks, notices, ports } = this.app;
    const { format, delivery, stamp } = options;
    const mimeType = EXPORT_TYPES[format];
    const title = `Exporting ${countOf(selection.ids.length, 'item')}`;

    return this.run(title, "Couldn't export; try again", selection, async (begin) => {
      const refusal = reasonAgainst(format, selection);
      if (refusal) throw new UserError(refusal);
      const name = `${await exportName(library.items, this.projectOf(selection), selection)}.${format}`;

      if (delivery === 'share') {
        const job = await begin(stamp);
        if (format === 'zip') await this.checkRoom(job);
        const path = `${job.scratch}/export.${format}`;
        await fillSink(await ports.files.create(path), (output) => writeExport(job, options, output));
        return [{ path, name, mimeType }];
      }

      const sink = await locks.whileSystemUi(() => ports.pickers.pickDestination(name, mimeType));
      if (sink) {
        await fillSink(sink, async (output) => writeExport(await begin(stamp), options, output));
        notices.info('Export saved');
      }
      return [];
    });
  }

  /** Prepares with progress and a Cancel button, and names whatever had to be left out. */
  private run(title: string, failed: string, selection: Selection, prepare: Preparation): Promise<void> {
    const { jobs, library, ports } = this.app;
    const leftOut: string[] = [];
    const leaveOut = (name: string, reason: string) => leftOut.push(`${name}: ${reason}`);
    let locationAllowed: Promise<boolean> | undefined;
    const allowLocation = (name: string) => (locationAllowed ??= this.askAboutLocation(name));

    return this.send(failed, async (scratch) => {
      const shared = { ports, scratch, project: this.projectOf(selection), leaveOut, allowLocation };
      const batches = library.items.read(selection);
      const files = await jobs.run(
        title,
        (work) =>
          prepare(async (stamp) => {
            const outgoing = await readOutgoing(batches, stamp, work.signal);
            return { ...shared, ...work, stamp, outgoing };
          }),
        failed,
      );
      if (files && leftOut.length > 0) this.reportLeftOut(leftOut);
      return files ?? [];
    });
  }

  private async send(failed: string, makeFiles: (scratch: string) => Promise<SharedFile[]>): Promise<void> {
    const { library, locks, notices, ports } = this.app;
    try {
      await library.withScratch(async (scratch) => {
        const files = await makeFiles(scratch);
        if (files.length === 0) return;
        if (ports.share.needsFreshPress?.() && !(await this.askForPress(files))) return;
        await locks.whileSystemUi(() => ports.share.send(files));
      });
    } catch (failure) {
      notices.fail(failure, failed);
    }
  }

  private projectOf({ projectId }: Selection) {
    const project = this.app.projects.find(projectId);
    if (!project) throw new UserError(NOTHING_LEFT);
    return project;
  }

  private async checkRoom({ outgoing }: ExportJob) {
    const bytes = totalBytes(outgoing);
    checkSharedBytes(bytes, leavesRoom(await this.app.ports.files.freeBytes(), bytes));
  }

  private askForPress({ length }: SharedFile[]): Promise<boolean> {
    const message = `${countOf(length, 'file')} can now be sent.`;
    return this.app.dialogs.confirm({ title: 'Ready to share', message, confirmLabel: 'Share' });
  }

  private askAboutLocation(name: string): Promise<boolean> {
    return this.app.dialogs.confirm({
      title: 'Location may be included',
      message: `${name} may say where it was taken, in a form that cannot be removed. Your answer also covers any others like it.`,
      confirmLabel: 'Include it',
      cancelLabel: 'Leave it out',
    });
  }

  private reportLeftOut(lines: string[]) {
    const others = lines.length - MOST_NAMED;
    this.app.dialogs.report(`${countOf(lines.length, 'item')} left out`, [
      ...lines.slice(0, MOST_NAMED),
      ...(others > 0 ? [`And ${countOf(others, 'other')}.`] : []),
    ]);
  }
}
