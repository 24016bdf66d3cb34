import { expect, test } from '@playwright/test';
import path from 'node:path';
import sharp from 'sharp';
import { mergeBracket } from '../../app/src/adapters/browser/camera/hdr/mergeBracket';

async function load(name, region) {
  const image = sharp(path.join(process.env.SAMPLES, 'hdr', name)).ensureAlpha();
  const { data, info } = await (region ? image.extract(region) : image)
    .raw()
    .toBuffer({ resolveWithObject: true });
  return { width: info.width, height: info.height, data: new Uint8ClampedArray(data) };
}

/** Peak signal-to-noise ratio over red, green and blue. */
function decibels(ours, theirs) {
  expect([ours.width, ours.height]).toEqual([theirs.width, theirs.height]);
  const squares = ours.data.reduce((sum, level, index) => sum + (level - theirs.data[index]) ** 2, 0);
  return 10 * Math.log10((255 ** 2 * ours.width * ours.height * 3) / squares);
}

test("the fusion scores at least 40 dB against OpenCV's", async () => {
  const [middle, ...others] = await Promise.all([...'CABD'].map((name) => load(`${name}.jpg`)));
  expect(decibels(mergeBracket(middle, others), await load('fused.png'))).toBeGreaterThanOrEqual(40);
});

test('frames shifted by a few pixels merge as steady ones do, with no double edges', async () => {
  const shakes = { C: [4, 4], A: [0, 9], B: [10, 2], D: [7, 0] };
  const merge = async (regionAt) => {
    const frames = Object.entries(shakes).map(([name, shake]) => load(`${name}.jpg`, regionAt(shake)));
    const [middle, ...others] = await Promise.all(frames);
    return mergeBracket(middle, others);
  };
  const shaken = await merge(([left, top]) => ({ left, top, width: 730, height: 480 }));
  const steady = await merge(() => ({ left: 10, top: 9, width: 720, height: 471 }));
  expect(decibels(shaken, steady)).toBe(Infinity);
});
