import { makeAutoObservable } from 'mobx';

/** The self-timer. */
export class Countdown {
  secondsLeft = 0;
  private timer: ReturnType<typeof setTimeout> | undefined;

  constructor() {
    makeAutoObservable(this);
  }

  get running(): boolean {
    return this.secondsLeft > 0;
  }

  /** With no seconds to count, it fires at once. */
  start(seconds: number, fire: () => void) {
    this.secondsLeft = seconds;
    if (seconds === 0) fire();
    else this.timer = setTimeout(() => this.start(seconds - 1, fire), 1000);
  }

  cancel() {
    clearTimeout(this.timer);
    this.secondsLeft = 0;
  }
}
