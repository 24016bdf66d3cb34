import { NO_ZOOM, panZoom, scaleZoom } from './zoom';

const layout = { stage: { width: 400, height: 800 }, picture: { width: 400, height: 600 } };

test('what is under the finger stays there', () => {
  // 100 left of the middle becomes 250 left of it, so the picture moves 150 to the right.
  expect(scaleZoom(NO_ZOOM, 2.5, { x: 100, y: 400 }, layout)).toEqual({ scale: 2.5, x: 150, y: 0 });
});

test('zoom stops at 5x, and panning at the edges of the picture', () => {
  const zoomed = scaleZoom(NO_ZOOM, 9, { x: 200, y: 400 }, layout);
  expect(panZoom(zoomed, { x: 9000, y: -9000 }, layout)).toEqual({ scale: 5, x: 800, y: -1100 });
});
