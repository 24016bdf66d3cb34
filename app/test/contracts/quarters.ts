import sharp from 'sharp';

export { corners, UPRIGHT } from '../../../e2e/support/corners';

/** A picture whose `corners` are `UPRIGHT`. */
export function quarters({ width, height }) {
  const colors = [
    [255, 0, 0],
    [0, 255, 0],
    [0, 0, 255],
    [255, 255, 255],
  ];
  const row = (first) =>
    [first, first + 1].map((index) => Buffer.alloc((width / 2) * 3, Buffer.from(colors[index])));
  const rows = Array.from({ length: height }, (_, y) => row(y < height / 2 ? 0 : 2));
  return sharp(Buffer.concat(rows.flat()), { raw: { width, height, channels: 3 } });
}
