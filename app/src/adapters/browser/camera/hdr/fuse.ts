// Exposure fusion, after Mertens, Kautz and Van Reeth (2007).
import type { Size } from '../../../../domain/geometry';
import {
  addDoubled,
  blankHalf,
  blankPlane,
  brightness,
  halve,
  mirrored,
  type Picture,
  type Plane,
} from './planes';

/** A plane at every scale, from the finest. */
interface Pyramid extends Plane {
  coarser: Pyramid | null;
}

const WELL_EXPOSED = Float32Array.from({ length: 256 }, (_, level) =>
  Math.exp(-((level / 255 - 0.5) ** 2) / 0.08),
);
/** Shares a pixel evenly where no frame has anything to show. */
const LEAST_WEIGHT = 1e-7;

/** How much each pixel has to offer: its contrast, times its saturation, times how well exposed it is. */
function weigh(picture: Picture): Plane {
  const { width, height, data } = picture;
  const grey = brightness(picture).data;
  const weights = blankPlane(picture);
  const out = weights.data;
  for (let y = 0; y < height; y++) {
    const [above, row, below] = [mirrored(y - 1, height) * width, y * width, mirrored(y + 1, height) * width];
    for (let x = 0; x < width; x++) {
      const beside = (grey[row + mirrored(x - 1, width)] ?? 0) + (grey[row + mirrored(x + 1, width)] ?? 0);
      const contrast = Math.abs(
        beside + (grey[above + x] ?? 0) + (grey[below + x] ?? 0) - 4 * (grey[row + x] ?? 0),
      );
      const at = (row + x) * 4;
      const r = data[at] ?? 0;
      const g = data[at + 1] ?? 0;
      const b = data[at + 2] ?? 0;
      const saturation = Math.sqrt(((r - g) * (r - g) + (g - b) * (g - b) + (b - r) * (b - r)) / 3);
      const exposure = (WELL_EXPOSED[r] ?? 0) * (WELL_EXPOSED[g] ?? 0) * (WELL_EXPOSED[b] ?? 0);
      out[row + x] = contrast * saturation * exposure + LEAST_WEIGHT;
    }
  }
  return weights;
}

/** Scales the weights so that each pixel's add up to one. */
function normalise(size: Size, weights: Plane[]) {
  const sums = blankPlane(size).data;
  for (const { data } of weights) {
    for (let index = 0; index < sums.length; index++) sums[index] = (sums[index] ?? 0) + (data[index] ?? 0);
  }
  for (const { data } of weights) {
    for (let index = 0; index < sums.length; index++) data[index] = (data[index] ?? 0) / (sums[index] ?? 1);
  }
}

function pyramid(plane: Plane, shrink: (plane: Plane) => Plane): Pyramid {
  return {
    ...plane,
    coarser: Math.min(plane.width, plane.height) > 2 ? pyramid(shrink(plane), shrink) : null,
  };
}

/** Adds the plane's detail at each scale, weighted at that scale, so that no seam shows. Uses up the plane. */
function blendInto(blend: Pyramid, plane: Plane, weights: Pyramid) {
  if (blend.coarser && weights.coarser) {
    const half = halve(plane);
    addDoubled(plane, half, -1);
    blendInto(blend.coarser, half, weights.coarser);
  }
  const [sum, detail, weight] = [blend.data, plane.data, weights.data];
  for (let index = 0; index < sum.length; index++) {
    sum[index] = (sum[index] ?? 0) + (detail[index] ?? 0) * (weight[index] ?? 0);
  }
}

function collapse(blend: Pyramid): Plane {
  if (blend.coarser) addDoubled(blend, collapse(blend.coarser), 1);
  return blend;
}

function readChannel({ data: from }: Picture, channel: number, { data: to }: Plane) {
  for (let index = 0; index < to.length; index++) to[index] = from[index * 4 + channel] ?? 0;
}

function writeChannel({ data: from }: Plane, channel: number, { data: to }: Picture) {
  for (let index = 0; index < from.length; index++) to[index * 4 + channel] = from[index] ?? 0;
}

/** Blends aligned exposures of one size, taking each part from those that show it best. */
export function fuse(pictures: [Picture, ...Picture[]]): Picture {
  const [{ width, height }] = pictures;
  const fused = { width, height, data: new Uint8ClampedArray(width * height * 4).fill(255) };
  const weighed = pictures.map((picture) => ({ picture, weights: weigh(picture) }));
  normalise(
    fused,
    weighed.map(({ weights }) => weights),
  );
  const frames = weighed.map(({ picture, weights }) => ({ picture, weights: pyramid(weights, halve) }));

  const plane = blankPlane(fused);
  for (const channel of [0, 1, 2]) {
    const blend = pyramid(blankPlane(fused), blankHalf);
    for (const { picture, weights } of frames) {
      readChannel(picture, channel, plane);
      blendInto(blend, plane, weights);
    }
    writeChannel(collapse(blend), channel, fused);
  }
  return fused;
}
