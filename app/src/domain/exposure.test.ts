import fc from 'fast-check';
import { dialStops, fitExposure, formatDial } from './exposure';

const rangeWithin = (min, max) =>
  fc
    .tuple(fc.double({ min, max: min * 4, noNaN: true }), fc.double({ min: max / 4, max, noNaN: true }))
    .map(([min, max]) => ({ min, max }));

test('values read as photographers write them', () => {
  expect(formatDial('iso', 399.6)).toBe('ISO 400');
  expect([0.004, 0.25, 0.5, 1].map((value) => formatDial('shutterSec', value))).toEqual([
    '1/250',
    '1/4',
    '0.5 s',
    '1 s',
  ]);
  expect([-2, 0, 0.7].map((value) => formatDial('evBias', value))).toEqual(['−2.0 EV', '0.0 EV', '+0.7 EV']);
});

test('compensation runs from -2 to +2 in tenths, however far the camera goes', () => {
  const stops = dialStops('evBias', { evBias: { min: -8, max: 8 }, manual: null });
  expect([stops.length, stops[0], stops[1], stops.at(-1)]).toEqual([41, -2, -1.9, 2]);
});

test("ISO and shutter stops rise from the camera's least to its most, each with its own name", () => {
  const cameras = fc.record({ iso: rangeWithin(20, 12_000), shutterSec: rangeWithin(1e-5, 1) });
  fc.assert(
    fc.property(cameras, fc.constantFrom('iso', 'shutterSec'), (manual, dial) => {
      const stops = dialStops(dial, { evBias: null, manual });
      expect({ min: stops[0], max: stops.at(-1) }).toEqual(manual[dial]);
      expect(stops).toEqual([...stops].sort((a, b) => a - b));
      expect(new Set(stops.map((stop) => formatDial(dial, stop))).size).toBe(stops.length);
    }),
    { seed: 1 },
  );
});

test('an exposure is brought within another camera, or becomes automatic there', () => {
  const wanted = { iso: 6400, shutterSec: 1, evBias: 0 };
  const manual = { iso: { min: 50, max: 800 }, shutterSec: { min: 0.001, max: 0.25 } };
  expect(fitExposure(wanted, { evBias: null, manual })).toEqual({ iso: 800, shutterSec: 0.25, evBias: 0 });
  expect(fitExposure(wanted, { evBias: { min: -2, max: 2 }, manual: null })).toBeNull();
});
