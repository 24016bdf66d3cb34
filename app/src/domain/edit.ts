import * as v from 'valibot';
import { clamp, type Point, type Rect, type Size } from './geometry';

export type Mark =
  | { kind: 'arrow' | 'circle'; from: Point; to: Point; color: string }
  | { kind: 'text'; at: Point; text: string; color: string };

/** Points and the crop are fractions of the upright original, so they hold through turning and cropping. */
export interface Edit {
  /** Quarter turns clockwise, 0 to 3. */
  turns: number;
  crop: Rect;
  marks: Mark[];
}

export const NO_EDIT: Edit = { turns: 0, crop: { x: 0, y: 0, width: 1, height: 1 }, marks: [] };

export const MARK_COLORS = { Red: '#FF3B30', Yellow: '#FFD43B', Blue: '#1384FF', White: '#FFFFFF' } as const;

const MAX_TEXT_LENGTH = 40;

export const markTextSchema = v.pipe(
  v.string(),
  v.transform((text) => text.replace(/\s+/g, ' ').trim()),
  v.nonEmpty('Enter a few words.'),
  v.maxCodePoints(MAX_TEXT_LENGTH, `Use ${MAX_TEXT_LENGTH} characters or fewer.`),
);

export function changesNothing({ turns, crop, marks }: Edit): boolean {
  return turns === 0 && crop.width === 1 && crop.height === 1 && marks.length === 0;
}

export function rectBetween(a: Point, b: Point): Rect {
  return {
    x: Math.min(a.x, b.x),
    y: Math.min(a.y, b.y),
    width: Math.abs(a.x - b.x),
    height: Math.abs(a.y - b.y),
  };
}

export function mapRect(rect: Rect, map: (point: Point) => Point): Rect {
  return rectBetween(map(rect), map({ x: rect.x + rect.width, y: rect.y + rect.height }));
}

function turn({ x, y }: Point, turns: number): Point {
  return turns === 0 ? { x, y } : turn({ x: 1 - y, y: x }, turns - 1);
}

/** The turned and cropped picture in whole pixels, and the way between those and fractions of the original. */
export interface Frame extends Size {
  toPixels: (fraction: Point) => Point;
  toFraction: (pixel: Point) => Point;
}

export function frameOf(original: Size, { turns, crop }: Pick<Edit, 'turns' | 'crop'>): Frame {
  const full = turns % 2 === 0 ? original : { width: original.height, height: original.width };
  const toFull = (fraction: Point) => {
    const { x, y } = turn(fraction, turns);
    return { x: x * full.width, y: y * full.height };
  };
  const cut = mapRect(crop, toFull);
  const width = clamp(Math.round(cut.width), 1, full.width);
  const height = clamp(Math.round(cut.height), 1, full.height);
  const left = clamp(Math.round(cut.x), 0, full.width - width);
  const top = clamp(Math.round(cut.y), 0, full.height - height);
  return {
    width,
    height,
    toPixels(fraction) {
      const { x, y } = toFull(fraction);
      return { x: x - left, y: y - top };
    },
    toFraction: ({ x, y }) =>
      turn({ x: (x + left) / full.width, y: (y + top) / full.height }, (4 - turns) % 4),
  };
}

export function shiftMark(mark: Mark, by: Point, tipOnly: boolean): Mark {
  const shift = ({ x, y }: Point) => ({ x: clamp(x + by.x, 0, 1), y: clamp(y + by.y, 0, 1) });
  return mark.kind === 'text'
    ? { ...mark, at: shift(mark.at) }
    : { ...mark, from: tipOnly ? mark.from : shift(mark.from), to: shift(mark.to) };
}
