import type { Point, Rect } from '../../../../domain/geometry';
import { findShift } from './findShift';
import { fuse } from './fuse';
import { brightness, type Picture, type Plane } from './planes';

/** Frames closer than this in mean level come from a camera that ignored the bracket. */
const LEAST_SPREAD = 8;

function mean({ data }: Plane): number {
  let sum = 0;
  for (let index = 0; index < data.length; index++) sum += data[index] ?? 0;
  return sum / data.length;
}

function crop(picture: Picture, { x, y, width, height }: Rect): Picture {
  const data = new Uint8ClampedArray(width * height * 4);
  for (let row = 0; row < height; row++) {
    const start = ((y + row) * picture.width + x) * 4;
    data.set(picture.data.subarray(start, start + width * 4), row * width * 4);
  }
  return { width, height, data };
}

const spread = (values: number[]) => Math.max(...values) - Math.min(...values);

/** Aligns hand-held exposures, crops them to what all of them show, and fuses them. */
export function mergeBracket(middle: Picture, others: Picture[]): Picture {
  const reference = brightness(middle);
  const frames = others.map((picture) => {
    const levels = brightness(picture);
    return { picture, level: mean(levels), shift: findShift(reference, levels) };
  });
  if (spread([mean(reference), ...frames.map(({ level }) => level)]) < LEAST_SPREAD) {
    throw new Error('The frames have the same exposure');
  }

  const along = (axis: keyof Point) => [0, ...frames.map(({ shift }) => shift[axis])];
  const shared = (picture: Picture, shift: Point) =>
    crop(picture, {
      x: shift.x - Math.min(...along('x')),
      y: shift.y - Math.min(...along('y')),
      width: middle.width - spread(along('x')),
      height: middle.height - spread(along('y')),
    });
  return fuse([
    shared(middle, { x: 0, y: 0 }),
    ...frames.map(({ picture, shift }) => shared(picture, shift)),
  ]);
}
