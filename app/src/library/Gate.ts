import { BehaviorSubject } from 'rxjs';
import { LockedError } from '../domain/errors';
import type { MediaItem } from '../domain/media';
import type { Authentication, DeviceLock } from '../ports/DeviceLock';
import type { Catalog } from './Catalog';
import type { Database } from './database/openDatabase';
import type { Locks } from './Library';

type Shot = Pick<MediaItem, 'id' | 'projectId' | 'capturedAt'>;

/** Knows which locked projects are open, and refuses the rest. */
export class Gate implements Locks {
  readonly open$ = new BehaviorSubject<ReadonlySet<string>>(new Set());
  /** What the newest prompt will open if it passes. */
  private asking: readonly string[] | null = null;
  /** This visit's captures. One that is staged and not yet added is null. */
  private shots = new Map<string, Shot | null>();
  /** Where moved items are now, since a screen may still hold one as it was. */
  private movedTo = new Map<string, string>();

  constructor(
    private deviceLock: DeviceLock,
    private catalog: Catalog,
    database: Database,
  ) {
    database.projects.changes$.subscribe((events) => {
      for (const { documentId, documentData } of events) {
        if (documentData._deleted || !documentData.locked) this.relock([documentId]);
      }
    });
    database.items.changes$.subscribe((events) => {
      for (const { operation, documentData, previousDocumentData } of events) {
        const { id, projectId, capturedAt } = documentData;
        const moved = operation === 'UPDATE' && previousDocumentData?.projectId !== projectId;
        if (moved || this.movedTo.has(id)) this.movedTo.set(id, projectId);
        if (moved || operation === 'DELETE') this.shots.delete(id);
        else if (this.shots.has(id)) this.shots.set(id, { id, projectId, capturedAt });
      }
    });
  }

  async unlock(projectIds: readonly string[], reason: string): Promise<Authentication> {
    const closed = projectIds.filter((id) => this.isClosed(id));
    if (closed.length === 0) return 'passed';
    this.asking = closed;
    const answer = await this.deviceLock.authenticate(reason);
    if (this.asking !== closed) return 'cancelled';
    if (answer === 'passed') this.open$.next(new Set([...this.open$.value, ...closed]));
    return answer;
  }

  relock(projectIds: Iterable<string>) {
    const ids = new Set(projectIds);
    if (this.asking?.some((id) => ids.has(id))) this.asking = null;
    const stillOpen = [...this.open$.value].filter((id) => !ids.has(id));
    if (stillOpen.length < this.open$.value.size) this.open$.next(new Set(stillOpen));
  }

  visitShots(projectId: string): string[] {
    return [...this.shots.values()]
      .filter((shot): shot is Shot => shot?.projectId === projectId)
      .sort((a, b) => (a.capturedAt < b.capturedAt ? 1 : -1))
      .map(({ id }) => id);
  }

  endVisit() {
    this.shots.clear();
  }

  expectShot(id: string) {
    this.shots.set(id, null);
  }

  isClosed(projectId: string): boolean {
    return this.catalog.find(projectId)?.locked === true && !this.open$.value.has(projectId);
  }

  requireOpen(projectId: string) {
    if (this.isClosed(projectId)) throw new LockedError();
  }

  /** Like `requireOpen`, but lets this visit's shots through. */
  requireVisible({ id, projectId }: Pick<MediaItem, 'id' | 'projectId'>) {
    if (!this.shots.get(id)) this.requireOpen(this.movedTo.get(id) ?? projectId);
  }

  /** Checks afterwards too, so that nothing arrives on a screen once its project has locked again. */
  async whileOpen<T>(projectId: string, read: () => Promise<T>): Promise<T> {
    this.requireOpen(projectId);
    const result = await read();
    this.requireOpen(projectId);
    return result;
  }
}
