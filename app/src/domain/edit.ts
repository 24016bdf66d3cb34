import type { Point, Rect } from './geometry';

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
