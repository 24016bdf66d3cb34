import { computedStruct, makeAutoObservable, observableRef, reaction, runInAction } from 'mobx';
import type { ProjectSummary } from '../../domain/project';
import type { MediaFacts, Staged } from '../../library/Library';
import type { Core } from '../createStores';
import { SAVE_FAILED } from '../messageOf';
import type { Notice } from '../Notices';
import type { ProjectsStore } from '../ProjectsStore';
import { CameraControls } from './CameraControls';
import { ClipRecorder } from './ClipRecorder';
import { Countdown } from './Countdown';
import { DiskWatch } from './DiskWatch';
import { inspectClip, judgeClip, LeftForNextStart } from './finishedClip';
import { LastCapture } from './LastCapture';
import type { LiveCamera } from './LiveCamera';
import { Viewfinder } from './Viewfinder';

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
  private shotsSinceAimed = 0;
  private underWay = { capturing: 0, unsaved: 0 };
  private failure: Notice | null = null;

  constructor(private app: Core & { plan: { isPremium: boolean }; projects: ProjectsStore }) {
    this.controls = new CameraControls(app.plan);
    this.viewfinder = new Viewfinder(app, this.controls);
    this.disk = new DiskWatch(app.ports.files);
    this.clip = new ClipRecorder(app, this.disk, this.viewfinder);
    this.last = new LastCapture(app, this.viewfinder, this);
    makeAutoObservable<this, 'app' | 'failure'>(this, {
      app: false,
      failure: observableRef,
      project: computedStruct,
    });
  }

  /** Returns a function that stops it. */
  start(): () => void {
    const stops = [
      reaction(
        () => this.viewfinder.visible,
        (visible) => (visible ? this.disk.start() : this.rest()),
      ),
      reaction(
        () => this.viewfinder.live,
        () => this.clip.stop('interrupted'),
      ),
      this.viewfinder.start(),
      this.last.start(),
      () => this.rest(),
    ];
    return () => stops.forEach((stop) => stop());
  }

  /** `error` lasts as long as its message shows. */
  get status(): 'idle' | 'capturing' | 'recording' | 'saving' | 'error' {
    if (this.clip.busy && !this.clip.ending) return 'recording';
    if (this.underWay.capturing > 0) return 'capturing';
    if (this.underWay.unsaved > 0) return 'saving';
    return this.failure && this.failure === this.app.notices.current ? 'error' : 'idle';
  }

  get hasUnsaved(): boolean {
    return this.underWay.unsaved > 0;
  }

  private get summary(): ProjectSummary | undefined {
    return this.activeProjectId ? this.app.projects.find(this.activeProjectId) : undefined;
  }

  /** Without what each save changes, so that a save does not redraw the controls. */
  get project() {
    if (!this.summary) return undefined;
    const { id, name, color, locked } = this.summary;
    return { id, name, color, locked };
  }

  get coverId(): string | undefined {
    return this.summary?.cover?.id;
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
    this.shotsSinceAimed = 0;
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
      this.shotsSinceAimed++ === 0 && library.projects.markUsed(project.id),
    ]);
    this.during('unsaved', this.capture(viewfinder.live, project.id)).catch((failure: unknown) => {
      notices.fail(failure, SAVE_FAILED);
      runInAction(() => (this.failure = notices.current));
    });
  }

  private async capture(live: LiveCamera, projectId: string) {
    const { library, notices, ports } = this.app;
    const isPhoto = this.controls.mode === 'photo';
    const format = isPhoto ? 'jpg' : ports.camera.clipFormat;
    const staged = library.intake.stage({
      projectId,
      format,
      capturedAt: ports.now().toISOString(),
      origin: 'capture',
    });
    const { orientation } = this.viewfinder;
    const shooting = isPhoto
      ? this.during('capturing', this.photograph(live, staged))
      : this.film(live, staged);
    const { facts, remark } = await shooting.catch(async (failure: unknown) => {
      if (!(failure instanceof LeftForNextStart)) await library.intake.discard(staged);
      throw failure;
    });
    const item = await library.intake.add(staged, { ...facts, orientation });
    // In a burst, loading thumbnails that nobody has time to see would slow the saves behind them.
    if (this.underWay.unsaved === 1 || !this.last.justSaved) this.last.show(item);
    if (remark) notices.info(remark);
  }

  private async photograph(live: LiveCamera, { filePath, thumbPath, capturedAt }: Staged): Promise<Shot> {
    const { flash, hdr } = this.controls;
    const request = { filePath, thumbPath, capturedAt: new Date(capturedAt), flash };
    const manual = await live.settledExposure();
    const facts = { ...(await live.session.takePhoto(request)), manual };
    return { facts, remark: hdr && !facts.hdr && "HDR didn't work for this shot, so it is a plain photo." };
  }

  private async film(live: LiveCamera, staged: Staged): Promise<Shot> {
    const { uhd } = this.controls;
    const { viewfinder } = this;
    const manual = live.settledExposure();
    const ending = await viewfinder.holdingSetup(() => this.clip.record(live.session, staged.filePath));
    const facts = await inspectClip(this.app.library.intake, staged, this.app.presence);
    return { facts: { ...facts, manual: await manual }, remark: judgeClip(facts, { ending, uhd }) };
  }

  private during<T>(step: 'capturing' | 'unsaved', work: Promise<T>): Promise<T> {
    this.underWay[step]++;
    return work.finally(() => runInAction(() => this.underWay[step]--));
  }

  private rest() {
    this.countdown.cancel();
    this.clip.stop('interrupted');
    this.disk.stop();
  }
}
