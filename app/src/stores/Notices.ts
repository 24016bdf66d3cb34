import { makeAutoObservable, observableRef } from 'mobx';
import { UserError } from '../domain/errors';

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

  /** Shows a `UserError` as it is, and the fallback for any other failure. */
  fail(failure: unknown, fallback = "That didn't work; try again") {
    if (!(failure instanceof UserError)) console.warn(failure);
    this.error(failure instanceof UserError ? failure.message : fallback);
  }

  /** For a press handler: lets the work run, and shows its failure. */
  watch(work: Promise<unknown>, fallback?: string) {
    work.catch((failure: unknown) => this.fail(failure, fallback));
  }

  dismiss(notice: Notice) {
    if (this.current === notice) this.current = null;
  }
}
