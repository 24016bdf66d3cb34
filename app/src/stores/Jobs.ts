import { action, observable, runInAction } from 'mobx';
import type { Work } from '../domain/work';
import type { Notices } from './Notices';

export interface Job {
  id: number;
  title: string;
  percent: number;
  cancel: () => void;
}

/** Slow work, shown with its progress and a Cancel button while the app stays usable. */
export class Jobs {
  readonly running = observable.array<Job>([], { deep: false });
  private nextId = 0;

  constructor(private notices: Notices) {}

  /** For what would spoil a running job, or be spoilt by one. True if there is one, and the user was told. */
  askToWait(): boolean {
    const [job] = this.running;
    if (job) this.notices.error(`Wait for “${job.title}” to finish, or cancel it.`);
    return job !== undefined;
  }

  /** Returns a function that cancels them all, since no screen would show how they end. */
  start(): () => void {
    return () => this.running.forEach((job) => job.cancel());
  }

  /** Never rejects: after a failure, which it shows, or a cancellation, it gives undefined. */
  async run<T>(title: string, task: (work: Work) => Promise<T>, fallback?: string): Promise<T | undefined> {
    const control = new AbortController();
    const job = observable({ id: this.nextId++, title, percent: 0, cancel: () => control.abort() });
    const progress = action((done: number, total: number) => {
      job.percent = total > 0 ? Math.min(100, Math.floor((done / total) * 100)) : 0;
    });
    runInAction(() => this.running.push(job));
    try {
      return await task({ signal: control.signal, progress });
    } catch (failure) {
      if (failure !== control.signal.reason) this.notices.fail(failure, fallback);
      return undefined;
    } finally {
      runInAction(() => this.running.remove(job));
    }
  }
}
