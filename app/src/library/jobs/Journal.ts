import { DiskFullError } from '../../domain/errors';
import type { Work } from '../../domain/work';
import type { Step } from '../database/schemas';
import type { Parts } from '../openParts';
import { adoptFolder } from '../recovery/adoptFolder';
import { Findings } from '../recovery/Findings';
import { bestEffort } from '../tasks';
import { moveItems } from './moveItems';
import { removeItems } from './removeItems';
import { removeProject } from './removeProject';
import { wipe } from './wipe';

/** Only a step that is written down has an id. */
interface Entry {
  id?: string;
  step: Step;
}

const sizeOf = (step: Step) => ('ids' in step ? step.ids.length : 0);

/**
 * Runs long jobs a step at a time, so that captures get their turn in between. The steps are written
 * down first and struck off as they are done, so the next start can finish a job that a crash cut short.
 */
export class Journal {
  /** Steps of jobs that failed or were cancelled, until they are struck off. */
  private abandoned = new Set<string>();

  constructor(private parts: Parts) {}

  async run(steps: Step[], work?: Work): Promise<void> {
    // A single batch of items needs no entry: the marks on its rows are enough.
    const isOneBatch = steps.length === 1 && steps.every((step) => 'ids' in step);
    const written = await this.strikeOffAbandoned()
      .then(() => (isOneBatch ? null : this.plan(steps)))
      .catch((failure: unknown) => {
        // Deleting is how the user frees space, so it goes ahead without a record.
        if (failure instanceof DiskFullError && steps.some(({ kind }) => kind === 'remove')) return null;
        throw failure;
      });
    await this.resume(written ?? steps.map((step) => ({ step })), new Findings(), work);
  }

  /** Writes the steps down, for `resume` to take. */
  async plan(steps: Step[]): Promise<Entry[]> {
    const entries = steps.map((step, order) => ({ id: this.parts.ports.newId(), order, step }));
    await this.parts.database.steps.insert(entries);
    return entries;
  }

  /** What earlier runs of the app left undone. Ask before any job starts. */
  unfinished(): Promise<Entry[]> {
    return this.parts.database.steps.find({ sort: [{ order: 'asc' }] });
  }

  async resume(entries: Entry[], findings: Findings, work?: Work): Promise<void> {
    const total = entries.reduce((sum, { step }) => sum + sizeOf(step), 0);
    let done = 0;
    try {
      work?.progress(done, total);
      for (const { id, step } of entries) {
        work?.signal.throwIfAborted();
        const taken = this.take(step, findings).then(() => true);
        // One project's repair does not depend on another's.
        const isDone = await (step.kind === 'adoptFolder' ? findings.attempt(taken, 'skipped') : taken);
        if (id && isDone) await this.strikeOff([id]);
        done += sizeOf(step);
        work?.progress(done, total);
      }
    } catch (failure) {
      // A move or delete that the user saw stop must not go on at some later start. A repair must.
      for (const { id, step } of entries) if (id && step.kind !== 'adoptFolder') this.abandoned.add(id);
      await bestEffort(this.strikeOffAbandoned());
      throw failure;
    }
    // The steps named the items, which may be deleted by now.
    if (entries[0]?.id) await this.parts.database.connection.eraseLog();
  }

  private take(step: Step, findings: Findings): Promise<void> {
    switch (step.kind) {
      case 'move':
        return moveItems(this.parts, step, step.toProjectId);
      case 'remove':
        return removeItems(this.parts, step);
      case 'removeProject':
        return removeProject(this.parts, step.projectId);
      case 'adoptFolder':
        return adoptFolder(this.parts, step.projectId, findings);
      case 'wipe':
        return wipe(this.parts);
    }
  }

  private async strikeOffAbandoned() {
    const ids = [...this.abandoned];
    if (ids.length > 0) await this.strikeOff(ids);
    for (const id of ids) this.abandoned.delete(id);
  }

  private strikeOff(ids: string[]) {
    const { catalog, database } = this.parts;
    return catalog.change(async () => {
      await database.steps.remove(await database.steps.byIds(ids));
      await database.steps.purge();
    });
  }
}
