import { box, group, line, oneOf, oval, placed, repeat, SHADE, shape, SIDE, solid } from './shapes';
import { BRASS, floor, OAK, pendant, plant, tap, tiles } from './things';

export const bathroom = group(
  tiles(32, 9, 50, 150, ['#2f6f78', '#377c84', '#2a646e', '#43888c']),
  placed(0, 1350, tiles(16, 5, 100, 50, ['#e4ddcd', '#c9bfab', '#ebe6da'])) +
    box(0, 1350, SIDE, 140, SHADE.down),
  oval(815, 530, 310, 310, SHADE.pool) +
    oval(800, 500, 250, 250, BRASS) +
    oval(800, 500, 238, 238, '#cfdcdc'),
  line('M680 520 L820 360 M730 600 L920 390', '#e4eded', 26),
  placed(390, 160, pendant, { scale: 0.9 }) +
    placed(1210, 160, pendant, { scale: 0.9 }) +
    line('M390 0 V170 M1210 0 V170', '#26282a', 5),
  box(400, 1240, 800, 110, SHADE.down) + box(400, 990, 800, 260, '#b5834f', 10),
  repeat(39, (index) => box(418 + index * 20, 1010, 4, 236, '#96693c')),
  placed(760, 930, tap) + solid('M620 880 H980 Q970 976 880 976 H720 Q630 976 620 880Z', '#f1efe9'),
  placed(1090, 976, plant('#c9764d'), { scale: 0.7 }),
  box(450, 936, 130, 40, '#e0b9a0', 20) +
    box(458, 898, 114, 38, '#ebe6da', 19) +
    box(386, 974, 828, 30, '#efece5', 6),
);

export const livingRoom = group(
  box(0, 0, SIDE, 1240, '#c98a6b') + box(0, 0, SIDE, 400, SHADE.down) + box(0, 1190, SIDE, 50, '#ebe6da'),
  box(540, 700, 380, 50, SHADE.down) +
    box(530, 260, 400, 460, '#3a2f28') +
    box(544, 274, 372, 432, '#ebe3d2'),
  oval(790, 410, 62, 62, '#dfa23c') + shape('M584 666 V560 Q670 440 750 560 T876 540 V666Z', '#41645a'),
  floor(1240, OAK),
  shape('M280 1320 H1240 L1420 1560 H100Z', '#ddd3bd') +
    line('M300 1345 H1220 L1360 1535 H160Z', '#35557a', 8),
  oval(740, 1330, 560, 60, SHADE.pool) + line('M360 1230 l-14 100 M1100 1230 l14 100', '#5e4028', 20),
  repeat(
    2,
    (side) =>
      box(340 + side * 392, 840, 388, 280, '#2f4c70', 48) +
      box(340 + side * 392, 1070, 388, 110, '#3d5f88', 34),
  ),
  box(300, 1170, 860, 80, '#2a4364', 20) +
    repeat(2, (side) => box(260 + side * 840, 980, 100, 270, '#35557a', 44)),
  placed(410, 920, box(0, 0, 180, 170, '#dfa23c', 30), { turn: -9 }) +
    placed(890, 896, box(0, 0, 170, 165, '#ebe3d2', 30), { turn: 10 }),
  placed(1320, 1320, plant('#ebe6da'), { scale: 1.9 }),
);

const BOUGHT = {
  'Wall tile x12': 86.4,
  'Grout, white': 14.25,
  'Primer 1 gal': 27.98,
  'Brass pull x8': 52,
  'Masking tape': 6.49,
};

const typed = (y: number, text: string, weight = 400) =>
  `<text y="${y}" xml:space="preserve" text-anchor="middle" font-family="monospace" font-size="34" font-weight="${weight}" fill="#33343a">${text}</text>`;

const charge = (name: string, price: number) => name.padEnd(16) + price.toFixed(2).padStart(7);

const slip = group(
  shape('M-270 -450 H306 V490 H-270Z', 'black', 0.2),
  shape(`M-290 -470 H290 V460 ${repeat(20, () => 'l-14.5 14 l-14.5 -14 ')}Z`, '#efece5'),
  typed(-360, 'HARDWARE &amp; TILE', 700) + typed(-290, '-'.repeat(23)),
  ...Object.entries(BOUGHT).map(([name, price], index) => typed(-220 + index * 60, charge(name, price))),
  typed(90, '-'.repeat(23)) +
    typed(
      160,
      charge(
        'TOTAL',
        Object.values(BOUGHT).reduce((sum, price) => sum + price),
      ),
      700,
    ),
  repeat(36, (index) => box(-215 + index * 12, 250, 3 + ((index * index) % 7), 110, '#33343a')),
);

export const receipt = group(
  box(0, 0, SIDE, SIDE, '#4a3524') +
    repeat(8, (index) => box(0, index * 200, SIDE, 197, oneOf(['#8a623c', '#7e5735', '#946b43'], index))),
  repeat(32, (index) =>
    line(`M0 ${index * 50 + 20} q400 ${((index * 13) % 40) - 20} 800 0 t800 0`, '#755030', 2),
  ),
  placed(790, 800, slip, { turn: -4 }),
  oval(1290, 330, 190, 190, SHADE.pool) +
    oval(1270, 300, 130, 130, '#8ba398') +
    oval(1270, 300, 108, 108, '#3c2415'),
  placed(330, 900, box(0, 0, 34, 480, '#d8452f', 4) + shape('M0 0 L17 -64 L34 0Z', '#e2c28e'), { turn: 10 }),
);

export const builder = group(
  tiles(20, 20, 80, 80, ['#dcd6c8', '#e4ddcd', '#d5cfc0']),
  placed(1330, 1400, plant('#c9764d'), { scale: 2.2 }),
  solid('M280 1600 Q280 1130 680 1080 H920 Q1320 1130 1320 1600Z', '#35557a'),
  solid('M700 940 H900 V1090 Q800 1210 700 1090Z', '#b57d57'),
  solid('M570 640 H1030 Q1040 1020 800 1030 Q560 1020 570 640Z', '#cf9870'),
  oval(710, 760, 17, 22, '#2b2420') + oval(890, 760, 17, 22, '#2b2420'),
  line('M800 790 l-18 62 h30', '#a86f4b', 9) + shape('M715 895 H885 Q800 1000 715 895Z', '#efece5'),
  solid('M550 650 A250 270 0 0 1 1050 650Z', '#e8bf2e') +
    box(765, 366, 70, 280, '#f0cf4c', 24) +
    box(505, 630, 590, 48, '#d9ab20', 24),
);
