import { makeAutoObservable, observableRef } from 'mobx';
import { UserError } from '../domain/errors';
import { timeName } from '../domain/fileNames';
import { countOf, formatMegabytes } from '../domain/wording';
import type { Work } from '../domain/work';
import type { Content } from '../formats/content';
import type { ByteSink } from '../ports/bytes';
import type { RestoreResult } from '../transfer/backup';
import type { Core } from './createStores';
import type { ProjectsStore } from './ProjectsStore';

const loadBackups = () => import('../transfer/backup');

const BACKUP_FAILED = "Couldn't back up; try again";
const RESTORE_FAILED = "Couldn't restore; try again";

export interface PassphrasePrompt {
  fileName: string;
  /** False if it is wrong, and the prompt stays. */
  submit: (passphrase: string) => Promise<boolean>;
  cancel: () => void;
}

export class BackupStore {
  /** A backup or a restore is running. */
  busy = false;
  prompt: PassphrasePrompt | null = null;

  constructor(private app: Core & { projects: ProjectsStore }) {
    makeAutoObservable<this, 'app'>(this, { app: false, prompt: observableRef });
  }

  get needsPassphrase(): boolean {
    return this.app.projects.all.some(({ locked }) => locked);
  }

  /** Asks for the place and for authentication. True once the backup is under way. Never rejects. */
  async start(passphrase: string | null): Promise<boolean> {
    const { jobs, library, locks, notices, ports, projects } = this.app;
    if (jobs.askToWait()) return false;
    const [extension, mimeType] =
      passphrase === null ? ['tar', 'application/x-tar'] : ['tar.age', 'application/octet-stream'];
    const name = `Photo Organizer ${timeName(ports.now().toISOString())}.${extension}`;
    let sink: ByteSink | null = null;
    try {
      // First, because a browser shows its picker only just after the press.
      sink = await locks.whileSystemUi(() => ports.pickers.pickDestination(name, mimeType));
      if (!sink) return false;
      const { takeSnapshot, writeBackup } = await loadBackups();
      // Until then, projects and items may still be coming back.
      await library.recovered;
      if (passphrase === null && this.needsPassphrase)
        throw new UserError('Locked projects need a passphrase.');
      const ids = projects.all.map(({ id }) => id);
      const snapshot = await locks.authorised(ids, 'Back up your locked projects', () =>
        takeSnapshot(library, ports.now()),
      );
      if (snapshot) {
        const order = { snapshot, sink, passphrase };
        void this.run('Backing up', BACKUP_FAILED, (work) =>
          this.follow(writeBackup(ports, order, work), snapshot.takenAt),
        );
        return true;
      }
    } catch (failure) {
      notices.fail(failure, BACKUP_FAILED);
    }
    if (sink) notices.watch(sink.abort(), BACKUP_FAILED);
    return false;
  }

  /** Opens the system's picker. */
  restore() {
    if (!this.app.jobs.askToWait()) this.app.notices.watch(this.restorePicked(), RESTORE_FAILED);
  }

  private async follow(writing: Promise<string[]>, lastBackupAt: string) {
    const { dialogs, library, notices, settings } = this.app;
    let changes = 0;
    const watching = library.items.changed$.subscribe(() => changes++);
    const leftOut = await writing.finally(() => watching.unsubscribe());
    // Otherwise another backup may hold more.
    if (leftOut.length === 0 || changes === 0) settings.change({ lastBackupAt });
    if (leftOut.length === 0) {
      notices.info('Backup saved');
    } else {
      dialogs.report('Backup saved, without some items', [
        'A file of theirs is missing or damaged, or they were moved or deleted while the backup ran. Everything else is in it.',
        ...leftOut,
      ]);
    }
  }

  private async restorePicked() {
    const { locks, ports } = this.app;
    const file = await locks.whileSystemUi(() => ports.pickers.pickFile());
    if (!file) return;
    const opening = file.open();
    await opening
      .then((source) => this.restoreFrom(source, file.name).finally(() => source.close()))
      .finally(() => file.release());
  }

  private async restoreFrom(source: Content, fileName: string) {
    const { dialogs, ports } = this.app;
    const { fits, isEncrypted, readBackup, restoreBackup, withoutLocked } = await loadBackups();
    const archive = (await isEncrypted(source)) ? await this.unlock(source, fileName) : source;
    if (!archive) return;
    await this.run('Restoring', RESTORE_FAILED, async (work) => {
      const whole = await readBackup(ports.cryptography, archive);
      // Such a project could be neither opened nor deleted here.
      const cannotLock =
        whole.manifest.projects.some(({ locked }) => locked) && !(await ports.deviceLock.isAvailable());
      const backup = cannotLock ? withoutLocked(whole) : whole;
      const obstacles = [
        cannotLock && {
          title: 'Screen lock needed',
          message:
            'This backup holds locked projects. To restore them, first set up a screen lock on this device.',
          confirmLabel: 'Restore the others',
        },
        backup.isCutOff && {
          title: 'This backup is cut off',
          message:
            'The end of the file is missing, perhaps because a copy was interrupted. Copy it again if you can.',
          confirmLabel: 'Restore what is left',
        },
        !(await fits(this.app, backup, work.signal)) && {
          title: 'Not enough space',
          message: `This backup holds ${formatMegabytes(backup.size)}, which is more than this device has room for. Free some space and try again.`,
          confirmLabel: 'Restore what fits',
        },
      ];
      for (const obstacle of obstacles) if (obstacle && !(await dialogs.confirm(obstacle))) return;
      this.restored(await restoreBackup(this.app, backup, work));
    });
  }

  /** Null if the user gives up. */
  private async unlock(source: Content, fileName: string): Promise<Content | null> {
    const { unlockBackup } = await loadBackups();
    return new Promise<Content | null>((resolve) => {
      const submit = async (passphrase: string) => {
        const archive = await unlockBackup(this.app.ports.cryptography, source, passphrase);
        if (archive) resolve(archive);
        return archive !== null;
      };
      this.set({ prompt: { fileName, submit, cancel: () => resolve(null) } });
    }).finally(() => this.set({ prompt: null }));
  }

  private restored({ added, alreadyHere, withoutEdit, withoutRoom, shortfall: { lines } }: RestoreResult) {
    const skipped = alreadyHere > 0 ? `; skipped ${alreadyHere.toLocaleString()} already here` : '';
    const summary = `Restored ${countOf(added, 'item')}${skipped}`;
    const problems = [
      ...(withoutRoom > 0
        ? [`${countOf(withoutRoom, 'item')} did not fit. Free some space and restore again.`]
        : []),
      ...(withoutEdit > 0 ? [`${countOf(withoutEdit, 'photo')} came back as shot, without the edits.`] : []),
      ...(lines.length > 0 ? ['These are damaged or missing in the backup:', ...lines] : []),
    ];
    if (problems.length === 0) this.app.notices.info(summary);
    else this.app.dialogs.report("Couldn't restore everything", [`${summary}.`, ...problems]);
  }

  private run(title: string, fallback: string, task: (work: Work) => Promise<void>) {
    this.set({ busy: true });
    return this.app.jobs.run(title, task, fallback).finally(() => this.set({ busy: false }));
  }

  private set(state: Partial<Pick<BackupStore, 'busy' | 'prompt'>>) {
    Object.assign(this, state);
  }
}
