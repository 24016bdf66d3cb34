import { computedStruct, makeAutoObservable, observableRef, reaction, runInAction } from 'mobx';
import type { Orientation } from '../../domain/media';
import type { CameraProblem, CameraSession, CameraSetup } from '../../ports/Camera';
import type { Core } from '../createStores';
import type { CameraControls } from './CameraControls';
import { LiveCamera } from './LiveCamera';

/** Decides when the camera runs and how it is set up, and hears what its preview reports. */
export class Viewfinder {
  live: LiveCamera | null = null;
  problem: CameraProblem | null = null;
  orientation: Orientation = 0;
  aspectRatio = 3 / 4;
  /** A count, because one Camera screen may come to the front before another has left it. */
  private screensInFront = 0;
  /** Null until the system has answered. */
  private access: Record<'camera' | 'microphone', boolean | null> = { camera: null, microphone: null };
  private heldSetup: CameraSetup | null = null;

  constructor(
    private app: Core,
    private controls: CameraControls,
  ) {
    makeAutoObservable<this, 'app' | 'heldSetup'>(this, {
      app: false,
      heldSetup: observableRef,
      setup: computedStruct,
    });
  }

  /** Returns a function that stops it. */
  start(): () => void {
    const stops = [
      // Asked at each showing, since the user may have been to the system's settings.
      reaction(
        () => this.visible,
        (visible) => visible && this.retry(),
      ),
      reaction(
        () => this.running && this.controls.mode === 'video',
        (filming) => filming && this.ask('microphone'),
      ),
    ];
    return () => stops.forEach((stop) => stop());
  }

  get visible(): boolean {
    return this.screensInFront > 0 && this.app.presence.phase !== 'background';
  }

  get running(): boolean {
    return this.visible && this.access.camera === true && !this.problem;
  }

  get setup(): CameraSetup {
    const { chosen, hdr, uhd } = this.controls;
    const { microphone } = this.access;
    // Waiting for the microphone's answer saves restarting the camera twice.
    const mode = microphone === null ? 'photo' : chosen.mode;
    return (
      this.heldSetup ?? { facing: chosen.facing, mode, hdr, uhd, audio: mode === 'video' && !!microphone }
    );
  }

  get ready(): boolean {
    return this.running && this.live !== null && this.setup.mode === this.controls.mode;
  }

  /** Returns a function that hides it again. */
  show(): () => void {
    this.screensInFront++;
    return () => runInAction(() => this.screensInFront--);
  }

  retry() {
    this.problem = this.access.camera = null;
    this.ask('camera');
  }

  connect(session: CameraSession | null) {
    this.live?.release();
    if (session) this.controls.abilities = session.abilities;
    this.live = session && new LiveCamera(session, this.controls, this.app.notices);
  }

  report(news: Partial<Pick<Viewfinder, 'problem' | 'orientation' | 'aspectRatio'>>) {
    Object.assign(this, news);
  }

  /** Keeps the camera from restarting during the task, whatever happens to the plan. */
  async holdingSetup<T>(task: () => Promise<T>): Promise<T> {
    this.heldSetup = this.setup;
    try {
      return await task();
    } finally {
      runInAction(() => (this.heldSetup = null));
    }
  }

  private ask(device: 'camera' | 'microphone') {
    const settle = (granted: boolean) =>
      runInAction(() => {
        this.access[device] = granted;
        if (device === 'camera') this.problem = granted ? null : 'denied';
      });
    const { locks, ports } = this.app;
    locks.whilePrompt(() => ports.camera.requestAccess(device)).then(settle, () => settle(false));
  }
}
