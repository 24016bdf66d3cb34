// The controls of the MediaStream Image Capture specification, which TypeScript's DOM types lack.
import type { Range } from '../../../domain/exposure';
import { clamp, type Point } from '../../../domain/geometry';
import type { ManualExposure } from '../../../domain/media';
import type { CameraAbilities } from '../../../ports/Camera';
import { UHD } from './streams';

type Numeric = 'zoom' | 'iso' | 'exposureTime' | 'exposureCompensation';

type Capabilities = MediaTrackCapabilities &
  Partial<Record<Numeric, Range & { step?: number }> & Record<'exposureMode' | 'focusMode', string[]>> & {
    torch?: boolean;
  };

type Controls = Partial<
  Record<Numeric, number> & {
    exposureMode: string;
    focusMode: string;
    torch: boolean;
    pointsOfInterest: Point[];
  }
>;

/** `exposureTime` counts in these. */
export const TICKS_PER_SEC = 10_000;
const EV_TOLERANCE = 0.05;

/** Phones count zoom from 1, and webcams from 100 or so. */
const plainZoom = ({ zoom }: Capabilities) => Math.max(1, zoom?.min ?? 1);

function scaled(range: Range | undefined, unit = 1): Range | null {
  return range && range.max > range.min ? { min: range.min / unit, max: range.max / unit } : null;
}

export function abilitiesOf(track: MediaStreamTrack, canSwitch: boolean): CameraAbilities {
  const capabilities: Capabilities = track.getCapabilities();
  const { width, height, torch = false, focusMode, exposureMode } = capabilities;
  const sides = [width?.max ?? 0, height?.max ?? 0];
  const zoom = scaled(capabilities.zoom, plainZoom(capabilities));
  const evBias = scaled(capabilities.exposureCompensation);
  const iso = scaled(capabilities.iso);
  const shutterSec = scaled(capabilities.exposureTime, TICKS_PER_SEC);
  // Some webcams report their gain as compensation, which shows in a range that does not span zero.
  const compensates = evBias !== null && evBias.min < 0 && evBias.max > 0;
  return {
    canSwitch,
    flash: torch,
    torch,
    focus: focusMode?.includes('single-shot') ?? false,
    zoom: zoom && { ...zoom, min: zoom.min || 1 },
    hdr: compensates ? 'switch' : null,
    uhd: Math.max(...sides) >= UHD.long && Math.min(...sides) >= UHD.short,
    evBias: compensates ? evBias : null,
    manual: iso && shutterSec && exposureMode?.includes('manual') ? { iso, shutterSec } : null,
  };
}

export function trackControls(track: MediaStreamTrack) {
  const capabilities: Capabilities = track.getCapabilities();
  const apply = (controls: Controls) =>
    track.applyConstraints({ advanced: [controls as MediaTrackConstraintSet] });

  function nearest(name: Numeric, value: number): number {
    const { min, max, step } = capabilities[name] ?? { min: value, max: value };
    return clamp(step ? min + Math.round((value - min) / step) * step : value, min, max);
  }

  return {
    setZoom: (factor: number) => apply({ zoom: nearest('zoom', factor * plainZoom(capabilities)) }),
    setTorch: (torch: boolean) => apply({ torch }),
    /** From 0 to 1 across the frame. */
    focusAt: (point: Point) => apply({ focusMode: 'single-shot', pointsOfInterest: [point] }),

    /** A browser may skip a constraint without a word, so each is read back. */
    async setExposure(exposure: ManualExposure | null): Promise<ManualExposure | null> {
      if (exposure?.iso && exposure.shutterSec) {
        const exposureTime = nearest('exposureTime', exposure.shutterSec * TICKS_PER_SEC);
        await apply({ exposureMode: 'manual', iso: nearest('iso', exposure.iso), exposureTime });
        const applied: Controls = track.getSettings();
        if (applied.exposureMode !== 'manual' || !applied.iso || !applied.exposureTime) {
          throw new Error('The camera kept its automatic exposure');
        }
        return { iso: applied.iso, shutterSec: applied.exposureTime / TICKS_PER_SEC, evBias: 0 };
      }
      const asked = nearest('exposureCompensation', exposure?.evBias ?? 0);
      await apply({
        ...(capabilities.exposureMode?.includes('continuous') && { exposureMode: 'continuous' }),
        ...(capabilities.exposureCompensation && { exposureCompensation: asked }),
      });
      const { exposureCompensation = 0 }: Controls = track.getSettings();
      if (Math.abs(exposureCompensation - asked) > EV_TOLERANCE)
        throw new Error('The camera kept its compensation');
      const evBias = Number(exposureCompensation.toFixed(2));
      return exposure && evBias !== 0 ? { iso: null, shutterSec: null, evBias } : null;
    },
  };
}
