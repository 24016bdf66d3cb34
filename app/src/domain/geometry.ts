export interface Point {
  x: number;
  y: number;
}

export interface Size {
  width: number;
  height: number;
}

export interface Rect extends Point, Size {}

export function clamp(value: number, min: number, max: number): number {
  'worklet';
  return Math.min(Math.max(value, min), max);
}

/** In whole pixels, and never less than one. */
export function scaleSize({ width, height }: Size, factor: number): Size {
  return { width: Math.max(1, Math.round(width * factor)), height: Math.max(1, Math.round(height * factor)) };
}

export function scaleToFit(size: Size, box: Size, margin = 0): number {
  const room = (side: number) => Math.max(1, side - 2 * margin);
  return Math.min(room(box.width) / size.width, room(box.height) / size.height);
}

/** The largest size of the same shape that fits in the box. */
export function fitInside(size: Size, box: Size): Size {
  return scaleSize(size, scaleToFit(size, box));
}
