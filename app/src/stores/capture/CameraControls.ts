import { computedStruct, makeAutoObservable, observableRef } from 'mobx';
import { fitExposure, turnDial, type Dial } from '../../domain/exposure';
import { clamp } from '../../domain/geometry';
import type { ManualExposure, MediaKind } from '../../domain/media';
import type { CameraAbilities, Facing, Flash } from '../../ports/Camera';

interface Choices {
  mode: MediaKind;
  facing: Facing;
  flash: Flash;
  torch: boolean;
  zoom: number;
  timerSec: number;
  hdr: boolean;
  uhd: boolean;
  exposure: ManualExposure | null;
}

/** What the user chose, and through the getters what the plan and the camera allow of it. */
export class CameraControls {
  chosen: Choices = {
    mode: 'photo',
    facing: 'back',
    flash: 'off',
    torch: false,
    zoom: 1,
    timerSec: 0,
    hdr: false,
    uhd: false,
    exposure: null,
  };
  /** Of the camera that ran last, so that controls hold still while it restarts. */
  abilities: CameraAbilities | null = null;

  constructor(private plan: { isPremium: boolean }) {
    makeAutoObservable<this, 'plan'>(this, {
      plan: false,
      chosen: observableRef,
      abilities: observableRef,
      exposure: computedStruct,
    });
  }

  get mode(): MediaKind {
    return this.chosen.mode;
  }

  get flash(): Flash {
    return this.abilities?.flash ? this.chosen.flash : 'off';
  }

  get torch(): boolean {
    return this.mode === 'video' && this.chosen.torch && !!this.abilities?.torch;
  }

  get zoom(): number {
    const range = this.abilities?.zoom;
    return range ? clamp(this.chosen.zoom, range.min, range.max) : 1;
  }

  get hdr(): boolean {
    return this.mode === 'photo' && this.chosen.hdr && !!this.premiumAbilities?.hdr;
  }

  get uhd(): boolean {
    return this.mode === 'video' && this.chosen.uhd && !!this.premiumAbilities?.uhd;
  }

  get exposure(): ManualExposure | null {
    const { exposure } = this.chosen;
    return exposure && this.premiumAbilities && fitExposure(exposure, this.premiumAbilities);
  }

  private get premiumAbilities(): CameraAbilities | null {
    return this.plan.isPremium ? this.abilities : null;
  }

  choose(changes: Partial<Choices>) {
    const chosen = { ...this.chosen, ...changes };
    // HDR varies the exposure, so it and a fixed one each switch the other off.
    if (changes.exposure?.iso) chosen.hdr = false;
    if (changes.hdr && chosen.exposure?.iso) chosen.exposure = null;
    this.chosen = chosen;
  }

  turn(dial: Dial, value: number) {
    this.choose({ exposure: turnDial(this.exposure, dial, value) });
  }

  switchCamera() {
    this.choose({ facing: this.chosen.facing === 'back' ? 'front' : 'back', zoom: 1 });
  }
}
