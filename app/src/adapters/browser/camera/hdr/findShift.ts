import { clamp, type Point } from '../../../../domain/geometry';
import { blankPlane, halve, type Plane } from './planes';

/** The search starts at about this size, which lets it reach some 3% of the frame. */
const COARSEST_SIDE = 48;
const MOST_SAMPLES = 100_000;
/** Levels beyond these are lost to noise or clipping. */
const [BLACK, WHITE] = [4, 250];
const STEPS = [0, -1, 1];

/** For each level, the share of the pixels that are darker, counting half of those at it. */
function ranks({ data }: Plane): Float32Array {
  const counts = new Uint32Array(256);
  for (let index = 0; index < data.length; index++) {
    const level = Math.trunc(data[index] ?? 0);
    counts[level] = (counts[level] ?? 0) + 1;
  }
  let seen = 0;
  return Float32Array.from(counts, (count) => ((seen += count) - count / 2) / data.length);
}

function mapLevels(plane: Plane, table: Float32Array): Plane {
  const mapped = blankPlane(plane);
  const [from, to] = [plane.data, mapped.data];
  for (let index = 0; index < to.length; index++) to[index] = table[Math.trunc(from[index] ?? 0)] ?? 0;
  return mapped;
}

function difference(
  { width, height, data }: Plane,
  { data: other }: Plane,
  shift: Point,
  margin: number,
): number {
  const stride = Math.ceil(data.length / MOST_SAMPLES);
  const offset = shift.y * width + shift.x;
  let sum = 0;
  for (let y = margin; y < height - margin; y++) {
    // Each row starts further along, so that no upright edge falls between the samples.
    for (let at = y * width + margin + (y % stride); at < (y + 1) * width - margin; at += stride) {
      const gap = (data[at] ?? 0) - (other[at + offset] ?? 0);
      sum += gap * gap;
    }
  }
  return sum;
}

/** From coarse to fine, one pixel each way at each scale. */
function search(reference: Plane, other: Plane): Point {
  const isCoarsest = Math.min(reference.width, reference.height) < 2 * COARSEST_SIDE;
  const rough = isCoarsest ? { x: 0, y: 0 } : search(halve(reference), halve(other));
  const margin = 2 * Math.max(Math.abs(rough.x), Math.abs(rough.y)) + 1;
  return STEPS.flatMap((y) => STEPS.map((x) => ({ x: 2 * rough.x + x, y: 2 * rough.y + y })))
    .map((shift) => ({ shift, cost: difference(reference, other, shift, margin) }))
    .reduce((best, next) => (next.cost < best.cost ? next : best)).shift;
}

/**
 * How far the scene has moved in `other`, given two planes of brightness. Exposure changes a
 * pixel's level but not its rank, so ranks are compared, as far as both frames can tell them.
 */
export function findShift(reference: Plane, other: Plane): Point {
  const [ours, theirs] = [ranks(reference), ranks(other)];
  const least = Math.max(ours[BLACK] ?? 0, theirs[BLACK] ?? 0);
  const most = Math.min(ours[WHITE] ?? 1, theirs[WHITE] ?? 1);
  const shared = (rank: number) => clamp(rank, least, most);
  return search(mapLevels(reference, ours.map(shared)), mapLevels(other, theirs.map(shared)));
}
