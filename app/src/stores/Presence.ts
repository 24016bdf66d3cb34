import { action, makeObservable } from 'mobx';
import type { AppPhase, Lifecycle } from '../ports/Lifecycle';

/** Whether the app is in front. */
export class Presence {
  phase: AppPhase = 'active';

  constructor(private lifecycle: Lifecycle) {
    makeObservable(this, { phase: true });
  }

  /** Returns a function that stops it. */
  start(): () => void {
    return this.lifecycle.onChange(action((phase) => (this.phase = phase)));
  }
}
