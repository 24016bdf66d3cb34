// Each loose thing stands on its origin.
import { box, group, line, oneOf, oval, placed, repeat, SHADE, shape, SIDE, solid } from './shapes';

export const BRASS = '#c79a4b';
export const OAK = ['#c39461', '#b98855', '#cb9f6d', '#b07f4e'];
const LEAVES = ['#3f7048', '#568a55', '#2f5c3e', '#6c9c5f'];

export const garden = group(
  box(0, 0, SIDE, SIDE, '#8fb4da'),
  box(0, 200, SIDE, 420, SHADE.down),
  repeat(9, (index) => oval(520 + index * 70, 440 + (index % 3) * 22 + (index % 2) * 30, 90, 30, '#d9dee4')),
  shape('M0 720 Q400 560 760 660 T1600 620 V1600 H0Z', '#6f958c'),
  repeat(26, (index) =>
    oval(index * 64, 770 - ((index * 37) % 70), 70, 80, oneOf(['#4f7a43', '#63894a', '#416b42'], index)),
  ),
  box(0, 800, SIDE, 800, '#6b8f47'),
);

/** Boards that run towards the eye from the line `top`. */
export function floor(top: number, colors: string[]): string {
  const board = (index: number) => {
    const [far, near] = [index * 100, 800 + (index - 8) * 170];
    return shape(`M${far} ${top} h99 L${near + 168} ${SIDE} H${near}Z`, oneOf(colors, index + 1));
  };
  return group(
    box(0, top, SIDE, SIDE - top, '#5e4a38'),
    repeat(16, board),
    box(0, top, SIDE, 90, SHADE.down),
  );
}

export function tiles(
  columns: number,
  rows: number,
  width: number,
  height: number,
  colors: string[],
): string {
  const tile = (index: number) =>
    box(
      (index % columns) * width + 2,
      Math.floor(index / columns) * height + 2,
      width - 4,
      height - 4,
      oneOf(colors, index),
      3,
    );
  return box(0, 0, columns * width, rows * height, '#d6d0c4') + repeat(columns * rows, tile);
}

export function plant(pot: string): string {
  const leaf = (index: number) =>
    placed(
      0,
      -80,
      line('M0 0 V-120', '#3f6040', 4) +
        solid('M0 -90 C-46 -130 -34 -200 0 -236 C34 -200 46 -130 0 -90', oneOf(LEAVES, index)),
      {
        turn: ((index * 4) % 9) * 14 - 56,
        scale: 1.1 - index * 0.06,
      },
    );
  return group(
    oval(8, 0, 90, 14, SHADE.pool),
    repeat(9, leaf),
    solid('M-58 -100 H58 L46 -8 Q44 0 36 0 H-36 Q-44 0 -46 -8Z', pot),
  );
}

export const paintCan = (paint: string) =>
  group(
    oval(10, 4, 110, 26, SHADE.pool),
    solid('M-62 -130 V0 Q0 26 62 0 V-130Z', '#cfd2d4'),
    solid('M-62 -92 Q0 -68 62 -92 V-30 Q0 -6 -62 -30Z', paint),
    oval(0, -130, 62, 15, '#e4e6e6'),
    oval(0, -129, 53, 11, paint),
  );

export const ladder = group(
  oval(20, 0, 260, 36, SHADE.pool),
  line('M-40 -740 L-70 -60 M70 -740 L190 -50', '#a8641a', 18),
  repeat(5, (step) => box(-72 - step * 13, -630 + step * 130, 144 + step * 26, 24, '#c4c8cc', 4)),
  line('M-62 -750 L-140 0 M62 -750 L140 0', '#e8932a', 26),
  box(-88, -782, 176, 44, '#2f3338', 10),
);

export const toolbox = group(
  oval(10, 0, 190, 28, SHADE.pool),
  line('M-44 -122 v-30 h88 v30', '#2b2d30', 13),
  solid('M-130 0 V-96 L-108 -124 H108 L130 -96 V0Z', '#c93a2e'),
  box(-130, -84, 260, 26, SHADE.down),
  repeat(2, (side) => box(-86 + side * 150, -98, 22, 36, '#d5d8da', 4)),
);

export const lemons = group(
  oval(6, 0, 100, 12, SHADE.pool),
  repeat(5, (index) =>
    oval(-52 + index * 26, -58 - (index % 2) * 20, 27, 22, oneOf(['#ecc53c', '#e2b22c', '#f0d35c'], index)),
  ),
  solid('M-92 -54 H92 Q80 0 30 0 H-30 Q-80 0 -92 -54Z', '#35557a'),
);

export const tap = group(
  line('M0 0 V-120 a42 42 0 0 1 84 0 v22 M0 -34 h-34', BRASS, 13),
  box(-16, -12, 32, 12, BRASS, 3),
);

/** Hangs from its origin. */
export const pendant = group(
  line('M0 0 V210', '#26282a', 5),
  oval(0, 306, 28, 26, '#f4e6b4'),
  box(-13, 196, 26, 34, BRASS, 4),
  solid('M-92 306 A92 84 0 0 1 92 306Z', '#2e3336'),
);
