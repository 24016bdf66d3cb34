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
import { listed } from '../domain/listed';
import { MEDIA_FORMATS, PHOTO_QUALITY, type Selection } from '../domain/media';
import { countOf } from '../domain/wording';
import type { SharedFile } from '../ports/Share';
import { copiesToShare } from '../transfer/export/copiesToShare';
import { NOTHING_LEFT, readOutgoing, totalBytes, type ExportJob } from '../transfer/export/ExportJob';
import { exportName } from '../transfer/export/exportName';
import { writeExport } from '../transfer/export/writeExport';
import { fillSink } from '../transfer/fillSink';
import { leavesRoom } from '../transfer/room';
import type { Core } from './createStores';
import { Outbox } from './Outbox';
import type { ProjectsStore } from './ProjectsStore';

const SHARING = { doing: 'Preparing', failed: "Couldn't share; try again" };
const EXPORTING = { doing: 'Exporting', failed: "Couldn't export; try again" };

/** Gives the files for the share sheet. Beginning reads every row, so what needs a fresh press goes before it. */
type Preparation = (begin: () => Promise<ExportJob>) => Promise<SharedFile[]>;

/** Shares and exports. Nothing here rejects: each shows its own failure. */
export class ExportStore {
  private outbox;

  constructor(private app: Core & { projects: ProjectsStore }) {
    this.outbox = new Outbox(app);
  }

  start(): () => void {
    return this.outbox.start();
  }

  share(selection: Selection): Promise<void> {
    return this.run(selection, null, async (begin) => {
      checkSharedCount(selection.ids.length);
      const job = await begin();
      await this.checkRoom(job);
      return copiesToShare(job);
    });
  }

  /** `projectIds` are those of the photos in it. */
  shareDrawing(drawing: Drawing, name: string, projectIds: readonly string[]): Promise<void> {
    return this.outbox.send({ key: name, projectIds, failed: SHARING.failed }, async (scratch) => {
      const path = `${scratch}/drawing.jpg`;
      await this.app.ports.images.paint(drawing, { path, quality: PHOTO_QUALITY });
      return [{ path, name: `${safeName(name)}.jpg`, mimeType: MEDIA_FORMATS.jpg.mimeType }];
    });
  }

  export(selection: Selection, options: ExportOptions): Promise<void> {
    const { library, locks, notices, ports } = this.app;
    const { format, delivery } = options;
    const mimeType = EXPORT_TYPES[format];

    return this.run(selection, options, async (begin) => {
      const refusal = reasonAgainst(format, selection);
      if (refusal) throw new UserError(refusal);
      const name = `${await exportName(library.items, this.projectOf(selection), selection)}.${format}`;

      if (delivery === 'share') {
        const job = await begin();
        if (format === 'zip') await this.checkRoom(job);
        const path = `${job.scratch}/export.${format}`;
        await fillSink(await ports.files.create(path), (output) => writeExport(job, options, output));
        return [{ path, name, mimeType }];
      }

      const sink = await locks.whileSystemUi(() => ports.pickers.pickDestination(name, mimeType));
      if (sink) {
        await fillSink(sink, async (output) => writeExport(await begin(), options, output));
        notices.info('Export saved');
      }
      return [];
    });
  }

  /** Prepares with progress and a Cancel button, and names whatever had to be left out. */
  private run(selection: Selection, options: ExportOptions | null, prepare: Preparation): Promise<void> {
    const { dialogs, jobs, library, ports } = this.app;
    const { doing, failed } = options ? EXPORTING : SHARING;
    const stamp = options?.stamp ?? false;
    const leftOut: string[] = [];
    const leaveOut = (name: string, reason: string) => leftOut.push(`${name}: ${reason}`);
    let locationAllowed: Promise<boolean> | undefined;
    const allowLocation = (name: string) => (locationAllowed ??= this.askAboutLocation(name));
    const parcel = { key: JSON.stringify([selection, options]), projectIds: [selection.projectId], failed };

    return this.outbox.send(parcel, async (scratch) => {
      const job = { ports, scratch, project: this.projectOf(selection), stamp, leaveOut, allowLocation };
      const batches = library.items.read(selection);
      const files = await jobs.run(
        `${doing} ${countOf(selection.ids.length, 'item')}`,
        (work) =>
          prepare(async () => ({
            ...job,
            ...work,
            outgoing: await readOutgoing(batches, stamp, work.signal),
          })),
        failed,
      );
      if (files && leftOut.length > 0)
        dialogs.report(`${countOf(leftOut.length, 'item')} left out`, listed(leftOut));
      return files ?? [];
    });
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

  private askAboutLocation(name: string): Promise<boolean> {
    return this.app.dialogs.confirm({
      title: 'Location may be included',
      message: `${name} may say where it was taken, in a form that cannot be removed. Your answer also covers any others like it.`,
      confirmLabel: 'Include it',
      cancelLabel: 'Leave it out',
    });
  }
}
