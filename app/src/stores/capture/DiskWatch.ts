import { makeAutoObservable, runInAction } from 'mobx';
import { diskLevel, roomForClip, type DiskLevel } from '../../domain/diskSpace';
import type { Files } from '../../ports/Files';

const READ_EVERY_MS = 500;

/** Free space, read ahead of time so that the shutter never waits for it. */
export class DiskWatch {
  private freeBytes = Number.MAX_SAFE_INTEGER;
  private timer: ReturnType<typeof setInterval> | undefined;

  constructor(private files: Files) {
    makeAutoObservable<this, 'files'>(this, { files: false });
  }

  get level(): DiskLevel {
    return diskLevel(this.freeBytes);
  }

  get roomForClip(): number {
    return roomForClip(this.freeBytes);
  }

  start() {
    this.read();
    this.timer = setInterval(() => this.read(), READ_EVERY_MS);
  }

  stop() {
    clearInterval(this.timer);
  }

  private read() {
    this.files.freeBytes().then(
      (bytes) => runInAction(() => (this.freeBytes = bytes)),
      // The last reading stands, and a write that finds no room has its own message.
      () => undefined,
    );
  }
}
