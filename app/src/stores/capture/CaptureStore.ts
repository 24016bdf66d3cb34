import { makeAutoObservable, observableRef, reaction, runInAction, when } from 'mobx';
import { UnreadableMediaError, UserError } from '../../domain/errors';
import type { ProjectSummary } from '../../domain/project';
import type { MediaFacts, Staged } from '../../library/Library';
import type { CameraSession } from '../../ports/Camera';
import type { Core } from '../createStores';
import type { Notice } from '../Notices';
import type { ProjectsStore } from '../ProjectsStore';
import { CameraControls } from './CameraControls';
import { ClipRecorder } from './ClipRecorder';
import { Countdown } from './Countdown';
import { DiskWatch } from './DiskWatch';
import { LastCapture } from './LastCapture';
import type { LiveCamera } from './LiveCamera';
import { Viewfinder } from './Viewfinder';

const SHORTEST_INTERRUPTED_SEC = 1;
const ADJUSTING_PATIENCE_MS = 3000;
const EARLY_ENDINGS = {
  interrupted: 'Recording was interrupted.',
  diskFull: 'Recording stopped because storage is almost full.',
};

/** A staged file that is ready for its row, and what the user should hear once it has one. */
interface Shot {
  facts: MediaFacts;
  remark: string | false;
}

/** Turns presses of the shutter into items of the library. It outlives the screen, and so do its saves. */
export class CaptureStore {
  readonly controls;
  readonly viewfinder;
  readonly disk;
  readonly clip;
  readonly last;
  readonly countdown = new Countdown();
  shotsFired = 0;
  private activeProjectId: string | null = null;
  private underWay = { capturing: 0, saving: 0 };
  private failure: Notice | null = null;

  constructor(private app: Core & { plan: { isPremium: boolean }; projects: ProjectsStore }) {
    this.controls = new CameraControls(app.plan);
    this.viewfinder = new Viewfinder(app, this.controls);
    this.disk = new DiskWatch(app.ports.files);
    this.clip = new ClipRecorder(app, this.disk);
    this.last = new LastCapture(app.library, this.viewfinder, this);
    makeAutoObservable<this, 'app' | 'failure'>(this, { app: false, failure: observableRef });
  }

  /** Returns a function that stops it. */
  start(): () => void {
    const stops = [
      reaction(
        () => this.viewfinder.visible,
        (visible) => (visible ? this.disk.start() : this.rest()),
      ),
      this.viewfinder.start(),
      this.last.start(),
      () => this.rest(),
    ];
    return () => stops.forEach((stop) => stop());
  }

  /** `error` lasts as long as its message shows. */
  get status(): 'idle' | 'capturing' | 'recording' | 'saving' | 'error' {
    if (this.clip.recording) return 'recording';
    if (this.underWay.capturing > 0) return 'capturing';
    if (this.underWay.saving > 0 || this.clip.stopping) return 'saving';
    return this.failure && this.failure === this.app.notices.current ? 'error' : 'idle';
  }

  get project(): ProjectSummary | undefined {
    return this.activeProjectId ? this.app.projects.find(this.activeProjectId) : undefined;
  }

  /** While this holds, the project, the mode and the camera cannot change. */
  get committed(): boolean {
    return this.clip.busy || this.countdown.running;
  }

  get canShoot(): boolean {
    return !!this.project && this.viewfinder.ready && this.disk.level !== 'full' && !this.clip.busy;
  }

  /** Begins a visit to Camera, and returns a function that ends it. */
  visit(): () => void {
    const { library, settings } = this.app;
    this.controls.choose({
      mode: settings.current.defaultMode,
      facing: 'back',
      zoom: 1,
      torch: false,
      timerSec: 0,
    });
    return () => library.locks.endVisit();
  }

  aimAt(projectId: string | null) {
    this.activeProjectId = projectId;
  }

  pressShutter() {
    if (this.clip.busy) this.clip.stop('asked');
    else if (this.countdown.running) this.countdown.cancel();
    else if (this.canShoot) this.countdown.start(this.controls.chosen.timerSec, () => this.fire());
  }

  private fire() {
    const { library, notices, ports } = this.app;
    const { project, viewfinder } = this;
    if (!this.canShoot || !project || !viewfinder.live) return;
    // Neither is worth a message of its own: a shot that cannot be saved says so.
    void Promise.allSettled([
      this.shotsFired++ === 0 && ports.files.requestPersistence(),
      this.underWay.capturing === 0 && library.projects.markUsed(project.id),
    ]);
    this.capture(viewfinder.live, project.id).catch((failure: unknown) => {
      notices.fail(failure, "Couldn't save; try again");
      runInAction(() => (this.failure = notices.current));
    });
  }

  private async capture(live: LiveCamera, projectId: string) {
    const { library, notices, ports } = this.app;
    const isPhoto = this.controls.mode === 'photo';
    const format = isPhoto ? 'jpg' : ports.camera.clipFormat;
    const staged = library.intake.stage({ projectId, format, capturedAt: ports.now().toISOString(), origin: 'capture' });
    if (isPhoto && live.adjusting) {
      await when(() => !live.adjusting, { timeout: ADJUSTING_PATIENCE_MS }).catch(() => undefined);
    }
    const held = { orientation: this.viewfinder.orientation, manual: live.exposure.applied };
    const shooting = isPhoto ? this.photograph(live.session, staged) : this.film(live.session, staged);
    const { facts, remark } = await shooting.catch(async (failure: unknown) => {
      await library.intake.discard(staged);
      throw failure;
    });
    this.last.show(await this.during('saving', library.intake.add(staged, { ...held, ...facts })));
    if (remark) notices.info(remark);
  }

  private async photograph(
    session: CameraSession,
    { filePath, thumbPath, capturedAt }: Staged,
  ): Promise<Shot> {
    const { flash, hdr } = this.controls;
    const request = { filePath, thumbPath, capturedAt: new Date(capturedAt), flash };
    const facts = await this.during('capturing', session.takePhoto(request));
    return { facts, remark: hdr && !facts.hdr && "HDR didn't work for this shot, so it is a plain photo." };
  }

  private async film(session: CameraSession, staged: Staged): Promise<Shot> {
    const { uhd } = this.controls;
    const ending = await this.viewfinder.holdingSetup(() => this.clip.record(session, staged.filePath));
    const facts = await this.during('saving', this.inspectClip(staged));
    const early = ending !== 'asked' && EARLY_ENDINGS[ending];
    if (early && (facts.durationSec ?? 0) < SHORTEST_INTERRUPTED_SEC) {
      throw new UserError(`${early} The video was under a second long, so it wasn't kept.`);
    }
    const remarks = [
      early && `${early} The video so far is saved.`,
      uhd &&
        facts.resolution !== '4k' &&
        `The camera couldn't record 4K, so this video is ${facts.width}×${facts.height}.`,
    ];
    return { facts, remark: remarks.filter(Boolean).join(' ') };
  }

  private async inspectClip(staged: Staged): Promise<MediaFacts> {
    const inBackground = () => this.viewfinder.phase === 'background';
    const beganInBackground = inBackground();
    try {
      return await this.app.library.intake.inspect(staged);
    } catch (cause) {
      if (!(cause instanceof UnreadableMediaError)) throw cause;
      if (!beganInBackground && !inBackground()) {
        throw new UserError("The recording ended before it could be played, so it wasn't kept.", { cause });
      }
      // A system may withhold its decoders from a hidden app, which says nothing about the clip.
      await when(() => !inBackground());
      return this.inspectClip(staged);
    }
  }

  private during<T>(step: 'capturing' | 'saving', work: Promise<T>): Promise<T> {
    this.underWay[step]++;
    return work.finally(() => runInAction(() => this.underWay[step]--));
  }

  private rest() {
    this.countdown.cancel();
    this.clip.stop('interrupted');
    this.disk.stop();
  }
}
