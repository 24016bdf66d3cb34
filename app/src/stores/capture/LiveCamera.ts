import { compareStructural, makeObservable, observableRef, reaction, runInAction, when } from 'mobx';
import type { ManualExposure } from '../../domain/media';
import type { CameraSession } from '../../ports/Camera';
import { coalesce } from '../coalesce';
import type { Notices } from '../Notices';
import type { CameraControls } from './CameraControls';

const PATIENCE_MS = 3000;

/** Keeps one running camera in step with the controls, until it is released. */
export class LiveCamera {
  /** The last exposure that the camera answered, and what it made of it. */
  exposure: Record<'asked' | 'applied', ManualExposure | null> = { asked: null, applied: null };
  private following = new AbortController();

  constructor(
    readonly session: CameraSession,
    private controls: CameraControls,
    private notices: Notices,
  ) {
    makeObservable(this, { exposure: observableRef });
    const { zoom, torch, evBias, manual } = session.abilities;
    if (zoom) this.follow('zoom', 1, "The camera couldn't zoom.", (factor) => session.setZoom(factor));
    if (torch) this.follow('torch', false, "The light wouldn't turn on.", (on) => session.setTorch(on));
    if (evBias ?? manual) {
      this.follow(
        'exposure',
        null,
        'The camera refused that setting, so it is back on Auto.',
        async (asked) => {
          const applied = await session.setExposure(asked);
          runInAction(() => (this.exposure = { asked, applied }));
        },
      );
    }
  }

  /** What the camera has applied, once it has caught up with the controls. */
  async settledExposure(): Promise<ManualExposure | null> {
    const caughtUp = () => compareStructural(this.exposure.asked, this.controls.exposure);
    if (!caughtUp()) await when(caughtUp, { timeout: PATIENCE_MS }).catch(() => undefined);
    return this.exposure.applied;
  }

  release() {
    this.following.abort();
  }

  private follow<Name extends 'zoom' | 'torch' | 'exposure'>(
    name: Name,
    plain: CameraControls[Name],
    refusal: string,
    apply: (value: CameraControls[Name]) => Promise<void>,
  ) {
    const { signal } = this.following;
    // A finger moves faster than a camera answers, and only the newest value matters.
    const send = coalesce(
      async () => (signal.aborted ? undefined : apply(this.controls[name])),
      () => {
        if (signal.aborted || this.controls[name] === plain) return;
        this.controls.choose({ [name]: plain });
        this.notices.error(refusal);
      },
    );
    reaction(() => this.controls[name], send, { fireImmediately: true, signal });
  }
}
