import { makeAutoObservable, runInAction, when } from 'mobx';
import { UserError } from '../../domain/errors';
import type { CameraSession, Recording } from '../../ports/Camera';
import type { Core } from '../createStores';
import type { DiskWatch } from './DiskWatch';
import type { Viewfinder } from './Viewfinder';

export type ClipEnding = 'asked' | 'interrupted' | 'diskFull';

/** How long a recorder may take to start, or to let go of its file. */
const PATIENCE_MS = 15_000;
const TICK_MS = 200;

function inTime<T>(answer: Promise<T>): Promise<T> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => reject(new Error('The recorder did not answer')), PATIENCE_MS);
    void answer.then(resolve, reject).finally(() => clearTimeout(timer));
  });
}

/** Runs one recording at a time, and comes to an end whatever the recorder does. */
export class ClipRecorder {
  /** From the press until the recorder has let go. */
  busy = false;
  elapsedSec = 0;
  ending: ClipEnding | null = null;
  private started = false;

  constructor(
    private app: Core,
    private disk: DiskWatch,
    private viewfinder: Viewfinder,
  ) {
    makeAutoObservable<this, 'app'>(this, { app: false });
  }

  get recording(): boolean {
    return this.started && !this.ending;
  }

  /** Resolves, with the reason, when there is no more to wait for. Rejects if nothing was recorded. */
  async record(session: CameraSession, filePath: string): Promise<ClipEnding> {
    const maxBytes = this.disk.roomForClip;
    if (maxBytes === 0)
      throw new UserError('There is too little space for a video. Free some and try again.');
    Object.assign(this, { busy: true, started: false, ending: null, elapsedSec: 0 });
    const starting = session.startRecording({ filePath, maxBytes });
    try {
      return await this.follow(await inTime(starting));
    } catch (cause) {
      // One that starts after all must not run on unseen.
      starting.then((late) => late.stop()).catch(() => undefined);
      throw cause instanceof UserError
        ? cause
        : new UserError("Couldn't start recording; try again", { cause });
    } finally {
      runInAction(() => (this.busy = false));
    }
  }

  /** The first reason given is the one that counts. */
  stop(ending: ClipEnding): ClipEnding {
    return (this.ending ??= ending);
  }

  private async follow(recording: Recording): Promise<ClipEnding> {
    const { ports } = this.app;
    this.started = true;
    if (!recording.hasAudio) this.mentionSilence();
    const startedAt = ports.now().getTime();
    const tick = () =>
      (this.elapsedSec = Math.max(0, Math.floor((ports.now().getTime() - startedAt) / 1000)));
    const clock = setInterval(() => runInAction(tick), TICK_MS);
    // A recorder that reaches `maxBytes` stops without saying why.
    const stopUnasked = () => this.stop(this.disk.level === 'plenty' ? 'interrupted' : 'diskFull');
    const finished = recording.finished.then(stopUnasked, stopUnasked);

    await when(() => this.ending !== null || this.disk.roomForClip === 0);
    const ending = this.stop('diskFull');
    clearInterval(clock);
    recording.stop();
    return inTime(finished).catch(() => ending);
  }

  /** Someone who refused the microphone hears of it once. Anyone else expects sound, and hears each time. */
  private mentionSilence() {
    const { notices, settings } = this.app;
    if (this.viewfinder.setup.audio) {
      notices.info('Recording without sound, because the microphone is in use or missing.');
    } else if (!settings.current.microphoneNoticeShown) {
      notices.info("Recording without sound, because the app can't use the microphone.");
      settings.change({ microphoneNoticeShown: true });
    }
  }
}
