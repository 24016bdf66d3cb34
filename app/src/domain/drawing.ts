import type { Point, Rect, Size } from './geometry';

/** As in SVG and canvas: x' = a·x + c·y + e, y' = b·x + d·y + f. */
type Matrix = readonly [a: number, b: number, c: number, d: number, e: number, f: number];

/** The upright photo at `path`, scaled to this size with its corner at the origin, then transformed. */
export interface PictureLayer extends Size {
  kind: 'picture';
  path: string;
  transform: Matrix;
}

/** An SVG path: stroked with round caps and joins, or filled when `strokeWidth` is null. */
export interface PathLayer {
  kind: 'path';
  d: string;
  color: string;
  strokeWidth: number | null;
}

/** One line in the system's fonts. The point is the left end of its baseline. */
export interface TextLayer extends Point {
  kind: 'text';
  text: string;
  size: number;
  bold: boolean;
  color: string;
}

/** The width of a line as the platform paints it. */
export type MeasureText = (text: Pick<TextLayer, 'text' | 'size' | 'bold'>) => number;

export type Layer = PictureLayer | PathLayer | TextLayer;

/** A picture as data, bottom layer first, on white. Platforms paint it and decide nothing. */
export interface Drawing extends Size {
  layers: Layer[];
}

export function resizedPhoto(path: string, { width, height }: Size): Drawing {
  return { width, height, layers: [{ kind: 'picture', path, width, height, transform: [1, 0, 0, 1, 0, 0] }] };
}

export function rectPath({ x, y, width, height }: Rect): string {
  return `M${x} ${y}h${width}v${height}h${-width}Z`;
}
