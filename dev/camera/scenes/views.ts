import { bathroom, builder, livingRoom, receipt } from './elsewhere';
import { kitchenAfter, kitchenBefore, kitchenDuring } from './kitchen';
import { garden } from './things';

export interface View {
  inside: string;
  /** What shows through the window. */
  outside?: string;
  /** For a close-up. */
  crop?: [x: number, y: number, side: number];
}

export const BACK_VIEWS: [View, ...View[]] = [
  { inside: kitchenAfter, outside: garden },
  { inside: kitchenBefore, outside: garden },
  { inside: kitchenDuring, outside: garden },
  { inside: kitchenAfter, outside: garden, crop: [250, 480, 680] },
  { inside: bathroom },
  { inside: kitchenBefore, outside: garden, crop: [700, 840, 740] },
  { inside: receipt },
  { inside: kitchenDuring, outside: garden, crop: [480, 940, 660] },
  { inside: livingRoom },
  { inside: kitchenAfter, outside: garden, crop: [1000, 180, 600] },
];

export const FRONT_VIEWS: [View] = [{ inside: builder }];
