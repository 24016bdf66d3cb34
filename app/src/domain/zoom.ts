import { clamp, type Point, type Size } from './geometry';

/** `x` and `y` are how far the picture's middle lies from the stage's. */
type Zoom = Record<'scale' | 'x' | 'y', number>;

export interface Stage {
  stage: Size;
  /** The picture at scale 1. */
  picture: Size;
}

export const NO_ZOOM: Zoom = { scale: 1, x: 0, y: 0 };
export const DOUBLE_TAP_SCALE = 2.5;
const MAX_SCALE = 5;

/** Stops where an edge of the picture would come inside the stage. */
export function panZoom({ scale, x, y }: Zoom, by: Point, { stage, picture }: Stage): Zoom {
  'worklet';
  const slackX = Math.max(0, (picture.width * scale - stage.width) / 2);
  const slackY = Math.max(0, (picture.height * scale - stage.height) / 2);
  return { scale, x: clamp(x + by.x, -slackX, slackX), y: clamp(y + by.y, -slackY, slackY) };
}

/** What is under `finger`, a point of the stage, stays under it. */
export function scaleZoom(zoom: Zoom, wanted: number, finger: Point, layout: Stage): Zoom {
  'worklet';
  const scale = clamp(wanted, 1, MAX_SCALE);
  const growth = scale / zoom.scale - 1;
  const by = {
    x: (zoom.x + layout.stage.width / 2 - finger.x) * growth,
    y: (zoom.y + layout.stage.height / 2 - finger.y) * growth,
  };
  return panZoom({ ...zoom, scale }, by, layout);
}
