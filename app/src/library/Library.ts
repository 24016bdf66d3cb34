import type { Observable } from 'rxjs';
import type { Drawing } from '../domain/drawing';
import type { Edit } from '../domain/edit';
import type { Entitlement } from '../domain/entitlement';
import type { MediaFile, MediaFormat, MediaItem, Selection } from '../domain/media';
import type { Month, MonthSummary } from '../domain/months';
import type { Project, ProjectDraft, ProjectSummary } from '../domain/project';
import type { Settings } from '../domain/settings';
import type { Work } from '../domain/work';
import type { Authentication } from '../ports/DeviceLock';
import type { FileUrl } from '../ports/Files';

/**
 * The one reader and writer of rows and files. Whatever would show or change what is in a locked
 * project throws `LockedError` unless that project is open. Observables of state give their
 * current value on subscription, and a write resolves after they have given the new one.
 */
export interface Library {
  projects: Projects;
  items: Items;
  intake: Intake;
  locks: Locks;
  settings: Kept<Settings>;
  entitlement: Kept<Entitlement>;
  /** Originals, edited copies, thumbnails and unreadable captures. */
  bytesUsed$: Observable<number>;
  /** Resolves when start-up has finished what was cut short, with what the user should be told. */
  recovered: Promise<string[]>;
  /** Compares every row with its file and mends what it can. Returns its findings in plain words. */
  check(work: Work): Promise<string[]>;
  /** By project, the bytes of the captures that a crash left unreadable. They are kept until the user says. */
  unreadableBytes(): ReadonlyMap<string, number>;
  removeUnreadable(projectIds: readonly string[]): Promise<void>;
  /** Lends a folder of `Files`, which is removed afterwards or at the next start. */
  withScratch<T>(use: (folder: string) => Promise<T>): Promise<T>;
  /** All but the entitlement. Locks are checked at the call. What is made after that stays, and this throws. */
  deleteAll(work?: Work): Promise<void>;
  close(): Promise<void>;
}

export interface Kept<T> {
  value$: Observable<T>;
  update(changes: Partial<T>): Promise<void>;
}

export interface Projects {
  all$: Observable<ProjectSummary[]>;
  create(draft: ProjectDraft): Promise<Project>;
  update(id: string, changes: Partial<ProjectDraft & Pick<Project, 'archived'>>): Promise<void>;
  /** Sets `lastUsedAt`, and makes it the project that Camera opens with. Allowed while locked. */
  markUsed(id: string): Promise<void>;
  /** For restore. Adds it under a free name, or locks the one with its id if this one is locked. */
  merge(project: Project): Promise<void>;
  /** The lock is checked at the call. If the project gains items after that, it stays and this throws. */
  remove(id: string, work?: Work): Promise<void>;
}

export interface Items {
  /** Fires after items change. */
  changed$: Observable<void>;
  /** Newest first, without the empty ones. */
  months(projectId: string): Promise<MonthSummary[]>;
  /** Newest first. `offset` counts from the month's newest item. */
  page(projectId: string, month: Month, offset: number, limit: number): Promise<MediaItem[]>;
  /** Newest first. */
  ids(projectId: string, month?: Month): Promise<string[]>;
  get(id: string): Promise<MediaItem | null>;
  /** The `offset` at which `page` gives this item. */
  offsetInMonth(item: MediaItem): Promise<number>;
  /** In batches, in the order of the ids. The lock is checked at the call, so authorised work finishes. */
  read(selection: Selection, batchSize?: number): AsyncIterable<MediaItem[]>;
  /** Items whose note holds the text, whatever its case or accents, newest first. Skips closed projects. */
  search(text: string, limit: number): Promise<MediaItem[]>;
  countAddedSince(time: string | null): Promise<number>;
  /** A missing thumbnail is made again. Null if the file is missing. */
  url(item: MediaItem, file: MediaFile): Promise<FileUrl | null>;
  annotate(id: string, details: Partial<Pick<MediaItem, 'note' | 'amount' | 'filedAt'>>): Promise<void>;
  /** Paints the edited copy and its thumbnail, both under new paths. Null returns to the original. */
  saveEdit: (id: string, change: { edit: Edit; drawing: Drawing } | null) => Promise<void>;
  /** `saveEdit` for many of a project's items. The lock is checked at the outer call. */
  editor(projectId: string): Items['saveEdit'];
  move(selection: Selection, toProjectId: string, work?: Work): Promise<void>;
  remove(selection: Selection, work?: Work): Promise<void>;
}

/** Where a new item's files are written before it is added. After a crash, start-up adopts them. */
export type Staged = Pick<MediaItem, 'id' | 'projectId' | 'kind' | 'filePath' | 'thumbPath' | 'capturedAt'>;

/** What is known of a new item. The rest takes its default. */
export type MediaFacts = Pick<MediaItem, 'width' | 'height'> &
  Partial<Omit<MediaItem, keyof Staged | 'sizeBytes'>>;

export interface Known extends Pick<MediaItem, 'addedAt' | 'sizeBytes'> {
  /** Its original is there, at the size that the row gives. */
  hasFile: boolean;
}

/** What a backup says of an item that its file cannot. */
export type Remembered = Pick<
  MediaItem,
  'id' | 'capturedAt' | 'filedAt' | 'addedAt' | 'orientation' | 'hdr' | 'manual' | 'note' | 'amount'
> & { edited: { edit: Edit } | null };

/** The one way in, for captures, imports and restores. Adding is allowed while locked. */
export interface Intake {
  /** Touches no disk. Only a capture is adopted after a crash: a half-made copy still has its source. */
  stage(item: {
    projectId: string;
    format: MediaFormat;
    capturedAt: string;
    origin: 'capture' | 'copy';
    id?: string;
  }): Staged;
  /** Makes the staged file's thumbnail and reads what the file is. Throws `UnreadableMediaError`. */
  inspect(staged: Staged): Promise<Pick<MediaItem, 'width' | 'height' | 'durationSec' | 'resolution'>>;
  /** If this fails, the staged files are deleted. A file at `facts.edited.filePath` is moved in too. */
  add(staged: Staged, facts: MediaFacts): Promise<MediaItem>;
  /** Lends an intake whose items reach the screens a few times a second, and not one by one. */
  inBulk<T>(task: (intake: Intake) => Promise<T>): Promise<T>;
  discard(staged: Staged): Promise<void>;
  /** Those of these ids that the library holds, in any project. */
  known(ids: readonly string[]): Promise<Map<string, Known>>;
  /** For an item whose row was made again from its file alone. */
  giveBackDetails(earlier: Remembered): Promise<void>;
  /** For finding duplicates: the project's items by size. The lock is checked at the outer call. */
  findBySize(projectId: string): (sizeBytes: number) => Promise<MediaItem[]>;
}

export interface Locks {
  /** The locked projects that are open now. */
  open$: Observable<ReadonlySet<string>>;
  /** Opens them with one prompt, or none if none of them is closed. */
  unlock(projectIds: readonly string[], reason: string): Promise<Authentication>;
  relock(projectIds: Iterable<string>): void;
  /** Captures since the visit to Camera began, newest first. They can be seen and deleted while locked. */
  visitShots(projectId: string): string[];
  /** Ends the visit. A capture that was staged before this is never one of the next visit's shots. */
  endVisit(): void;
}
