import type { ByteSink, ByteSource } from './bytes';

/** An address that an image or video view can load, until it is released. */
export interface FileUrl {
  uri: string;
  release(): void;
}

export interface FolderEntry {
  name: string;
  isFolder: boolean;
}

/**
 * The app's private folder. Paths are relative to it, with forward slashes. Whatever writes also
 * makes the missing folders, and throws `DiskFullError` when there is no room.
 */
export interface Files {
  open(path: string): Promise<ByteSource>;
  /** Replaces any file there. What has been written outlives a crash before `close`. */
  create(path: string): Promise<ByteSink>;
  /** Replaces any file there, but not atomically. */
  write(path: string, bytes: Uint8Array<ArrayBuffer>): Promise<void>;
  /** Atomic. Fails if `from` is missing or `to` exists. */
  move(from: string, to: string): Promise<void>;
  /** Removes a file, or a folder with all that is in it. A missing path is no failure. */
  remove(path: string): Promise<void>;
  /** Null if there is no such file. */
  size(path: string): Promise<number | null>;
  /** Empty if there is no such folder. */
  list(folder: string): Promise<FolderEntry[]>;
  /** Null if there is no such file. */
  url(path: string): Promise<FileUrl | null>;
  freeBytes(): Promise<number>;
  /** Whether the system has promised not to evict these files. */
  isPersistent(): Promise<boolean>;
  requestPersistence(): Promise<void>;
}
