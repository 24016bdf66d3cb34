// One kitchen from one spot, at three stages of its remodel.
import { box, group, line, oneOf, oval, placed, repeat, SHADE, shape, SIDE } from './shapes';
import { BRASS, floor, ladder, lemons, OAK, paintCan, pendant, plant, tap, tiles, toolbox } from './things';

const GREEN = '#41645a';
const PINE = ['#dcb87f', '#d2aa6e', '#e2c28e'];
const ZELLIGE = ['#ebe6da', '#e4ddcd', '#f0ece2', '#ded8c9'];

const wall = (color: string) => shape('M0 0 H1600 V1310 H0Z M570 350 V830 H1030 V350Z', color);

const windowFrame = (color: string) =>
  group(
    line('M570 350 H1030 V830 H570Z', color, 24),
    line('M800 350 V830 M570 590 H1030', color, 10),
    box(540, 834, 520, 22, color, 3),
  );

const sunlight = shape('M600 1380 H810 L860 1580 H570Z M830 1380 H1040 L1190 1580 H890Z', '#f6ead0', 0.28);

const cabinet = (index: number) =>
  placed(
    index * 230 - 120,
    990,
    group(
      box(0, 0, 230, 320, '#1f302b'),
      box(3, 0, 224, 286, GREEN),
      box(29, 34, 172, 226, '#395a50'),
      box(29, 34, 172, 14, SHADE.down),
      box(index % 2 ? 210 : 12, 48, 8, 84, BRASS, 4),
      box(0, 0, 230, 40, SHADE.down),
    ),
  );

const shelf = (x: number, y: number, things: string) =>
  placed(x, y, group(box(0, 20, 400, 40, SHADE.down), things, box(0, 0, 400, 22, '#b5834f', 3)));

const jars = repeat(4, (index) => {
  const height = 118 - ((index * 29) % 56);
  return group(
    box(
      50 + index * 82,
      -height,
      62,
      height,
      oneOf(['#c9764d', '#d9b36a', '#8ba398', '#35557a'], index + 2),
      12,
    ),
    box(50 + index * 82, -height, 62, height, SHADE.across, 12),
    box(58 + index * 82, -height - 12, 46, 14, '#8a623c', 4),
  );
});

const crockery = group(
  repeat(6, (index) => box(40, -13 - index * 13, 150, 10, '#8ba398', 5)),
  placed(300, 0, plant('#c9764d'), { scale: 0.48 }),
);

const stud = (x: number, y: number, height: number) =>
  box(x + 36, y, 14, height, '#5c4634') + box(x, y, 38, height, oneOf(PINE, x));

export const kitchenBefore = group(
  wall('#7d6148'),
  repeat(12, (index) => {
    const [x, y] = [(index < 6 ? 60 : 1090) + (index % 3) * 170, 110 + (Math.floor(index / 3) % 2) * 590];
    return index === 5
      ? ''
      : box(x, y, 124, 580, oneOf(['#e3a3a0', '#dc9896'], index), 22) + box(x, y, 124, 580, SHADE.across, 22);
  }),
  repeat(8, (index) => stud(index * 170 + (index < 4 ? 10 : 360), 0, 1310)),
  repeat(2, (index) => stud(690 + index * 180, 0, 300) + stud(690 + index * 180, 850, 460)),
  box(0, 40, SIDE, 64, '#d2aa6e') + box(520, 262, 560, 80, '#dcb87f') + box(0, 1272, SIDE, 40, '#d2aa6e'),
  line('M0 930 Q200 980 430 920 T820 950 T1180 930 T1600 960', '#e6c53e', 8) +
    box(1078, 890, 54, 84, '#2f6fb5', 6),
  line('M770 1290 V1080 h-26 M826 1290 V1080 h22', '#c0703f', 14),
  windowFrame('#e6e2d8'),
  floor(1310, ['#b3a28a', '#a8977f', '#bcab92']),
  sunlight,
  placed(400, 1490, ladder),
  placed(1130, 1470, toolbox),
);

export const kitchenDuring = group(
  wall('#c9cdcb'),
  repeat(4, (index) => box(130 + index * 290 + (index > 1 ? 440 : 0), 0, 56, 1310, '#e2e2dc', 20)),
  box(0, 200, SIDE, 52, '#e2e2dc'),
  placed(0, 620, tiles(9, 4, 60, 60, ZELLIGE)) + placed(0, 860, tiles(15, 2, 60, 60, ZELLIGE)),
  line('M548 328 H1052 V850 H548Z', '#3f86cf', 16),
  windowFrame('#2e3336'),
  floor(1310, OAK),
  shape('M620 1350 L1500 1330 L1600 1570 Q1100 1540 520 1585Z', '#ddd5c3'),
  repeat(5, cabinet),
  box(360, 962, 400, 28, '#e8bf2e', 4) + box(535, 969, 50, 14, '#7fbf5a', 7),
  placed(1220, 1460, ladder),
  placed(720, 1490, paintCan(GREEN)) + placed(880, 1530, paintCan('#c9764d'), { scale: 0.85 }),
);

export const kitchenAfter = group(
  wall('#e6dfd0'),
  placed(20, 620, tiles(9, 4, 60, 60, ZELLIGE)) + placed(1040, 620, tiles(10, 4, 60, 60, ZELLIGE)),
  placed(-40, 860, tiles(28, 2, 60, 60, ZELLIGE)),
  box(0, 0, SIDE, 260, SHADE.down),
  windowFrame('#2e3336'),
  shelf(100, 420, jars) + shelf(100, 620, crockery) + shelf(1100, 420, crockery) + shelf(1100, 620, jars),
  placed(660, -30, pendant) + placed(940, -30, pendant),
  floor(1310, OAK),
  sunlight,
  repeat(8, cabinet),
  box(290, 770, 130, 190, '#b07f4e', 22) + oval(355, 798, 10, 10, '#e4ddcd'),
  placed(470, 958, lemons) + placed(780, 958, tap) + placed(1180, 958, plant('#ebe6da'), { scale: 0.8 }),
  box(0, 956, SIDE, 36, '#efece5'),
  box(620, 956, 360, 140, '#f1efe9', 16) + box(620, 956, 360, 140, SHADE.across, 16),
);
