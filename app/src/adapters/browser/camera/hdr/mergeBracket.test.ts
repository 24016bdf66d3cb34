import fc from 'fast-check';
import { photograph } from '../../../../../../bench/photograph';
import { findShift } from './findShift';
import { fuse } from './fuse';
import { mergeBracket } from './mergeBracket';
import { brightness } from './planes';

async function frame(seed, { x = 0, y = 0, gain = 1, width = 200, height = 200 } = {}) {
  const scene = await photograph(seed, 220, 220);
  const view = scene.extract({ left: 10 - x, top: 10 - y, width, height }).linear(gain, 0);
  return { width, height, data: new Uint8ClampedArray(await view.ensureAlpha().raw().toBuffer()) };
}

test('hand shake is found to the pixel, two stops darker or brighter', async () => {
  const shake = fc.integer({ min: -6, max: 6 });
  await fc.assert(
    fc.asyncProperty(fc.nat(), shake, shake, fc.constantFrom(0.53, 1.88), async (seed, x, y, gain) => {
      const [steady, shaken] = [await frame(seed), await frame(seed, { x, y, gain })];
      expect(findShift(brightness(steady), brightness(shaken))).toEqual({ x, y });
    }),
    { seed: 1, numRuns: 10 },
  );
});

test('fusing a picture with itself changes nothing, whatever its size', async () => {
  const side = fc.integer({ min: 1, max: 40 });
  await fc.assert(
    fc.asyncProperty(side, side, async (width, height) => {
      const picture = await frame(1, { width, height });
      expect(fuse([picture, picture]).data.join()).toBe(picture.data.join());
    }),
    { seed: 1, numRuns: 10 },
  );
});

test('frames of one exposure are not passed off as HDR', async () => {
  const [middle, other] = [await frame(1), await frame(1, { x: 2 })];
  expect(() => mergeBracket(middle, [other])).toThrow('same exposure');
});
