import pLimit from 'p-limit';
import { deepEqual, type RxDocumentData } from 'rxdb/plugins/core';
import { BehaviorSubject, Subject } from 'rxjs';
import { UserError } from '../domain/errors';
import type { Project, ProjectSummary } from '../domain/project';
import type { ProjectTotals } from './database/ItemTable';
import type { Database } from './database/openDatabase';
import { withoutMetadata } from './database/schemas';
import { bestEffort } from './tasks';

/** Keeps the earlier object when nothing in it changed, so that lists redraw only what did. */
const reuse = <T>(earlier: T | undefined, fresh: T): T =>
  earlier && deepEqual(earlier, fresh) ? earlier : fresh;

/** The projects and their totals, in memory. Changes take turns here, and each is published whole. */
export class Catalog {
  readonly summaries$ = new BehaviorSubject<ProjectSummary[]>([]);
  readonly bytesUsed$ = new BehaviorSubject(0);
  readonly itemsChanged$ = new Subject<void>();
  unreadableBytes: ReadonlyMap<string, number> = new Map();
  /** Deleted projects stay here, marked, so that a late capture still knows its lock. */
  private rows = new Map<string, RxDocumentData<Project>>();
  private totals = new Map<string, ProjectTotals | undefined>();
  private summaries = new Map<string, ProjectSummary>();
  private staleTotals = new Set<string>();
  private staleSummaries = new Set<string>();
  private delayed: ReturnType<typeof setTimeout> | undefined;
  private owed = new Set<() => Promise<void>>();
  private turns = pLimit(1);
  private closing = new AbortController();

  private constructor(private database: Database) {
    database.projects.changes$.subscribe((events) => {
      for (const { documentId, documentData } of events) {
        this.rows.set(documentId, documentData);
        this.staleSummaries.add(documentId);
      }
    });
    database.items.changes$.subscribe((events) => {
      for (const { documentData, previousDocumentData } of events) {
        this.staleTotals.add(documentData.projectId).add((previousDocumentData ?? documentData).projectId);
      }
    });
  }

  static async open(database: Database): Promise<Catalog> {
    const catalog = new Catalog(database);
    for (const row of await database.projects.find({ sort: [{ sortIndex: 'asc' }] })) {
      catalog.rows.set(row.id, row);
      catalog.staleTotals.add(row.id);
    }
    await catalog.readTotals();
    catalog.publishSummaries();
    return catalog;
  }

  /** Aborted once the library is closing. */
  get signal(): AbortSignal {
    return this.closing.signal;
  }

  get projects(): RxDocumentData<Project>[] {
    return [...this.rows.values()].filter((row) => !row._deleted);
  }

  get itemCount(): number {
    return this.summaries$.value.reduce((sum, { itemCount }) => sum + itemCount, 0);
  }

  find(id: string): RxDocumentData<Project> | undefined {
    const row = this.rows.get(id);
    return row?._deleted ? undefined : row;
  }

  require(id: string): RxDocumentData<Project> {
    const row = this.find(id);
    if (!row) throw new UserError('That project has been deleted.');
    return row;
  }

  /** Also for a project deleted since the app started. Undefined when it cannot be known. */
  lastKnownLock(id: string): boolean | undefined {
    return this.rows.get(id)?.locked;
  }

  countUnreadable(bytesByProject: ReadonlyMap<string, number>) {
    this.unreadableBytes = bytesByProject;
    this.publishBytes();
  }

  /**
   * Runs a change of rows and files while no other runs. It must not wait for another change.
   * With `delayMs`, it is published that much later, together with any that follow it.
   */
  change<T>(task: () => Promise<T>, delayMs = 0): Promise<T> {
    if (this.signal.aborted) return Promise.reject(new Error('The library is closed'));
    return this.turns(async () => {
      for (const write of this.owed) await bestEffort(this.insistOn(write));
      return task().finally(() => (delayMs > 0 ? this.publishIn(delayMs) : this.publish()));
    });
  }

  /** Publishes what has been delayed. */
  catchUp(): Promise<void> {
    return bestEffort(this.change(() => Promise.resolve()));
  }

  /** Inside a change: makes a write that, for as long as it fails, is tried again before each later change. */
  async insistOn(write: () => Promise<void>): Promise<void> {
    this.owed.add(write);
    await write();
    this.owed.delete(write);
  }

  /** Refuses new changes, and waits for those that were already asked for. */
  async close(): Promise<void> {
    this.closing.abort();
    await this.turns(() => undefined);
  }

  private publishIn(delayMs: number) {
    this.delayed ??= setTimeout(() => void this.catchUp(), delayMs);
  }

  private async publish() {
    clearTimeout(this.delayed);
    this.delayed = undefined;
    const itemsChanged = this.staleTotals.size > 0;
    // The change is saved by now, so a failed read must not fail it. The next change reads again.
    if (itemsChanged) await bestEffort(this.readTotals().catch(() => this.readTotals()));
    if (this.staleSummaries.size > 0) this.publishSummaries();
    if (itemsChanged) this.itemsChanged$.next();
  }

  private async readTotals() {
    const totals = await this.database.items.totals([...this.staleTotals]);
    for (const id of this.staleTotals) {
      this.totals.set(id, totals.get(id));
      this.staleSummaries.add(id);
    }
    this.staleTotals.clear();
  }

  private publishSummaries() {
    for (const id of this.staleSummaries) {
      const row = this.find(id);
      if (row) this.summaries.set(id, this.summarise(row));
      else this.summaries.delete(id);
    }
    this.staleSummaries.clear();
    this.summaries$.next([...this.summaries.values()]);
    this.publishBytes();
  }

  private publishBytes() {
    const ofItems = Array.from(this.totals.values(), (totals) => totals?.bytes ?? 0);
    this.bytesUsed$.next(
      [...ofItems, ...this.unreadableBytes.values()].reduce((sum, bytes) => sum + bytes, 0),
    );
  }

  private summarise(row: RxDocumentData<Project>): ProjectSummary {
    const earlier = this.summaries.get(row.id);
    const totals = this.totals.get(row.id);
    const cover = totals && !row.locked ? reuse(earlier?.cover, totals.newest) : null;
    return reuse(earlier, { ...withoutMetadata<Project>(row), itemCount: totals?.count ?? 0, cover });
  }
}
