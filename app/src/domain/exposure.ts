import { clamp } from './geometry';
import type { ManualExposure } from './media';

export interface Range {
  min: number;
  max: number;
}

/** Null means that the camera has no such control. */
export interface ExposureRanges {
  /** In EV. */
  evBias: Range | null;
  manual: { iso: Range; shutterSec: Range } | null;
}

export type Dial = keyof ManualExposure;

/** Where a dial rests while it is automatic, and what it takes when its partner is set. */
export const RESTING: Record<Dial, number> = { iso: 200, shutterSec: 1 / 60, evBias: 0 };

// Thirds of a stop, rounded as cameras print them.
const ISO_THIRDS = [
  25, 32, 40, 50, 64, 80, 100, 125, 160, 200, 250, 320, 400, 500, 640, 800, 1000, 1250, 1600, 2000, 2500,
  3200, 4000, 5000, 6400, 8000, 10000, 12800,
];
const SHUTTER_THIRDS = [
  32000, 16000, 8000, 6400, 5000, 4000, 3200, 2500, 2000, 1600, 1250, 1000, 800, 640, 500, 400, 320, 250, 200,
  160, 125, 100, 80, 60, 50, 40, 30, 25, 20, 15, 13, 10, 8, 6, 5, 4,
]
  .map((denominator) => 1 / denominator)
  .concat(0.3, 0.4, 0.5, 0.6, 0.8, 1, 2, 4, 8, 15, 30);
const EV_TENTHS = Array.from({ length: 41 }, (_, index) => (index - 20) / 10);

/** "ISO 400", "1/250", "+0.7 EV". */
export function formatDial(dial: Dial, value: number): string {
  switch (dial) {
    case 'iso':
      return `ISO ${Math.round(value)}`;
    case 'shutterSec':
      return value < 0.3 ? `1/${Math.round(1 / value)}` : `${Number(value.toFixed(1))} s`;
    case 'evBias':
      return `${value > 0 ? '+' : ''}${value.toFixed(1).replace('-', '−')} EV`;
  }
}

/** The values that a dial offers, in rising order. Empty where the camera lacks it. */
export function dialStops(dial: Dial, ranges: ExposureRanges): number[] {
  const range = dial === 'evBias' ? ranges.evBias : ranges.manual?.[dial];
  if (!range) return [];
  const { min, max } = range;
  if (dial === 'evBias') return EV_TENTHS.filter((stop) => stop >= min && stop <= max);
  // The camera's own limits are the ends, in place of any stop that nearly equals one.
  const thirds = dial === 'iso' ? ISO_THIRDS : SHUTTER_THIRDS;
  return [min, ...thirds.filter((stop) => stop > min * 1.2 && stop < max / 1.2), max];
}

/** ISO and shutter speed go together. Compensation steers automatic exposure, so it excludes them. */
export function turnDial(current: ManualExposure | null, dial: Dial, value: number): ManualExposure {
  if (dial === 'evBias') return { iso: null, shutterSec: null, evBias: value };
  return { ...(current?.iso ? current : RESTING), [dial]: value };
}

/** The nearest that a camera can do. Null is automatic. */
export function fitExposure(
  wanted: ManualExposure,
  { evBias, manual }: ExposureRanges,
): ManualExposure | null {
  const within = (value: number, { min, max }: Range) => clamp(value, min, max);
  if (manual && wanted.iso && wanted.shutterSec) {
    return {
      iso: within(wanted.iso, manual.iso),
      shutterSec: within(wanted.shutterSec, manual.shutterSec),
      evBias: 0,
    };
  }
  return evBias && wanted.evBias
    ? { iso: null, shutterSec: null, evBias: within(wanted.evBias, evBias) }
    : null;
}
