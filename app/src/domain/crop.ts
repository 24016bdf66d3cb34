// Crops, points and shifts are all fractions of the upright original.
import { mapRect, rectBetween } from './edit';
import { clamp, type Point, type Rect, type Size } from './geometry';

const MIN_SIDE = 0.05;

export function shiftCrop(crop: Rect, by: Point): Rect {
  return { ...crop, x: clamp(crop.x + by.x, 0, 1 - crop.width), y: clamp(crop.y + by.y, 0, 1 - crop.height) };
}

/** Like `shiftCrop`, but an edge of the picture squeezes it. That is how keys change a free crop's shape. */
export function pushCrop(crop: Rect, by: Point): Rect {
  const pushed = mapRect(crop, ({ x, y }) => ({ x: clamp(x + by.x, 0, 1), y: clamp(y + by.y, 0, 1) }));
  return Math.min(pushed.width, pushed.height) < MIN_SIDE ? shiftCrop(crop, by) : pushed;
}

function resize(crop: Rect, size: Size): Rect {
  return shiftCrop(
    { ...crop, ...size },
    { x: (crop.width - size.width) / 2, y: (crop.height - size.height) / 2 },
  );
}

/** The largest square of whole pixels within this size. */
function squareWithin(size: Size, original: Size): Size {
  const side = Math.max(1, Math.round(Math.min(size.width * original.width, size.height * original.height)));
  return { width: side / original.width, height: side / original.height };
}

export function squareCrop(crop: Rect, original: Size): Rect {
  return resize(crop, squareWithin(crop, original));
}

/** Keeps its shape and, as far as the edges allow, its middle. */
export function scaleCrop(crop: Rect, factor: number): Rect {
  const longest = Math.max(crop.width, crop.height);
  const wanted = clamp(longest * factor, MIN_SIDE, 1);
  return resize(crop, { width: (crop.width / longest) * wanted, height: (crop.height / longest) * wanted });
}

/** Clockwise from the top left. */
export function cornersOf({ x, y, width, height }: Rect): [Point, Point, Point, Point] {
  return [
    { x, y },
    { x: x + width, y },
    { x: x + width, y: y + height },
    { x, y: y + height },
  ];
}

/** Moves one corner and holds the opposite one. With `squareIn`, the original's size, it stays square. */
export function dragCorner(crop: Rect, corner: Point, by: Point, squareIn: Size | null): Rect {
  const along = (axis: 'x' | 'y', length: number) => {
    const direction = corner[axis] > crop[axis] ? 1 : -1;
    const held = corner[axis] - direction * length;
    const room = direction > 0 ? 1 - held : held;
    return { direction, held, length: clamp(length + direction * by[axis], MIN_SIDE, room) };
  };
  const across = along('x', crop.width);
  const down = along('y', crop.height);
  const free = { width: across.length, height: down.length };
  const size = squareIn ? squareWithin(free, squareIn) : free;
  const dragged = {
    x: across.held + across.direction * size.width,
    y: down.held + down.direction * size.height,
  };
  return shiftCrop({ ...rectBetween({ x: across.held, y: down.held }, dragged), ...size }, { x: 0, y: 0 });
}
