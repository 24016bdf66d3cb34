import { makeAutoObservable, observableRef } from 'mobx';
import { messageOf } from './messageOf';

export interface Notice {
  kind: 'info' | 'error';
  message: string;
}

/** The toast. A newer notice replaces an older one. */
export class Notices {
  current: Notice | null = null;

  constructor() {
    makeAutoObservable(this, { current: observableRef }, { autoBind: true });
  }

  info(message: string) {
    this.current = { kind: 'info', message };
  }

  error(message: string) {
    this.current = { kind: 'error', message };
  }

  fail(failure: unknown, fallback?: string) {
    this.error(messageOf(failure, fallback));
  }

  /** For a press handler: lets the work run, and shows its failure. */
  watch(work: Promise<unknown>, fallback?: string) {
    work.catch((failure: unknown) => this.fail(failure, fallback));
  }

  dismiss(notice: Notice) {
    if (this.current === notice) this.current = null;
  }
}
