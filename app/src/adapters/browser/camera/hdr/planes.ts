import type { Size } from '../../../../domain/geometry';

/** RGBA, as in `ImageData`. */
export interface Picture extends Size {
  data: Uint8ClampedArray<ArrayBuffer>;
}

/** One number a pixel. */
export interface Plane extends Size {
  data: Float32Array;
}

export function blankPlane({ width, height }: Size): Plane {
  return { width, height, data: new Float32Array(width * height) };
}

export function blankHalf({ width, height }: Size): Plane {
  return blankPlane({ width: (width + 1) >> 1, height: (height + 1) >> 1 });
}

/** From 0 to 255. */
export function brightness(picture: Picture): Plane {
  const plane = blankPlane(picture);
  const [from, to] = [picture.data, plane.data];
  for (let index = 0, at = 0; index < to.length; index++, at += 4) {
    to[index] = 0.299 * (from[at] ?? 0) + 0.587 * (from[at + 1] ?? 0) + 0.114 * (from[at + 2] ?? 0);
  }
  return plane;
}

/** Folds an index back at the edges. */
export function mirrored(index: number, length: number): number {
  const folded = Math.abs(index);
  return folded < length ? folded : Math.max(0, 2 * length - 2 - folded);
}

/** Blurs by 1 4 6 4 1 and keeps every second pixel. */
export function halve({ width, height, data }: Plane): Plane {
  const half = blankHalf({ width, height });
  const out = half.data;
  // Two mirrored pixels at each end spare the inner loop any checks.
  const line = new Float32Array(width + 4);
  for (let y = 0, to = 0; y < half.height; y++) {
    const row = (offset: number) => mirrored(2 * y + offset, height) * width;
    const [a, b, c, d, e] = [row(-2), row(-1), row(0), row(1), row(2)];
    for (let x = 0; x < width; x++) {
      line[x + 2] = blur(data[a + x], data[b + x], data[c + x], data[d + x], data[e + x]);
    }
    for (const x of [-2, -1, width, width + 1]) line[x + 2] = line[mirrored(x, width) + 2] ?? 0;
    for (let x = 0; x < width; x += 2)
      out[to++] = blur(line[x], line[x + 1], line[x + 2], line[x + 3], line[x + 4]);
  }
  return half;
}

const blur = (a = 0, b = 0, c = 0, d = 0, e = 0) => (a + e + 4 * (b + d) + 6 * c) / 16;

/** Doubles the size of `half`, smoothly, and adds it to `target` that many times. */
export function addDoubled(target: Plane, { width, height, data }: Plane, times: number) {
  const out = target.data;
  const line = new Float32Array(width + 2);
  const scale = times / 64;
  for (let y = 0; y < target.height; y++) {
    const here = (y >> 1) * width;
    const above = mirrored((y >> 1) - 1, height) * width;
    const below = Math.min((y >> 1) + 1, height - 1) * width;
    const [a, b, c] = y % 2 ? [0, 4, 4] : [1, 6, 1];
    for (let x = 0; x < width; x++) {
      line[x + 1] =
        (a * (data[above + x] ?? 0) + b * (data[here + x] ?? 0) + c * (data[below + x] ?? 0)) * scale;
    }
    line[0] = line[Math.min(2, width)] ?? 0;
    line[width + 1] = line[width] ?? 0;
    const end = (y + 1) * target.width;
    for (let x = 0, to = y * target.width; to < end; x++, to += 2) {
      const middle = line[x + 1] ?? 0;
      const right = line[x + 2] ?? 0;
      out[to] = (out[to] ?? 0) + (line[x] ?? 0) + 6 * middle + right;
      if (to + 1 < end) out[to + 1] = (out[to + 1] ?? 0) + 4 * (middle + right);
    }
  }
}
