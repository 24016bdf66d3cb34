import fc from 'fast-check';
import { changesNothing, frameOf, NO_EDIT } from '../domain/edit';
import { editDrawing } from '../domain/editDrawing';
import { MarkupStore } from './MarkupStore';

const photo = (width = 400, height = 300, edited = null) => ({
  filePath: 'photo.jpg',
  width,
  height,
  edited,
});
const drawingOf = (markup) => editDrawing(markup.photo, markup.edit, ({ text, size }) => text.length * size);

function drag(markup, [fromX, fromY], [toX, toY]) {
  markup.drag({ x: fromX, y: fromY }, { x: toX, y: toY }, 40);
  markup.endDrag();
}

test('a quarter turn puts the top left corner at the top right', () => {
  const markup = new MarkupStore(photo());
  markup.rotate();
  expect(drawingOf(markup)).toMatchObject({
    width: 300,
    height: 400,
    layers: [{ transform: [0, 1, -1, 0, 300, 0] }],
  });
});

test('a crop and its marks stay on the same part of the picture through a turn', () => {
  const markup = new MarkupStore(photo());
  drag(markup, [0, 0], [100, 150]);
  markup.chooseTool('arrow');
  drag(markup, [0, 0], [300, 150]);
  markup.rotate();
  const { width, height, layers } = drawingOf(markup);
  expect([width, height]).toEqual([150, 300]);
  expect(layers.at(-1).d).toMatch(/^M150 0L0 300/);
});

test('keys reshape a free crop by pushing it against an edge', () => {
  const markup = new MarkupStore(photo());
  for (let press = 0; press < 5; press++) markup.nudge({ x: 1, y: 0 });
  expect(drawingOf(markup)).toMatchObject({ width: 360, height: 300 });
});

test('keys turn an arrow by moving only its tip', () => {
  const markup = new MarkupStore(photo());
  markup.chooseTool('arrow');
  markup.addShape('arrow');
  const [{ from, to }] = markup.edit.marks;
  markup.nudge({ x: 0, y: 1 }, true);
  expect(markup.edit.marks).toMatchObject([{ from, to: { x: to.x, y: expect.closeTo(to.y + 0.02, 4) } }]);
});

test('a label that is cropped away is not drawn', () => {
  const markup = new MarkupStore(photo());
  markup.addText('Gate code 4821');
  expect(JSON.stringify(drawingOf(markup))).toContain('4821');
  drag(markup, [0, 0], [0, 200]);
  expect(JSON.stringify(drawingOf(markup))).not.toContain('4821');
});

test('Undo takes a saved edit apart, newest mark first', () => {
  const marks = ['one', 'two'].map((text) => ({ kind: 'text', text, at: { x: 0.5, y: 0.5 }, color: 'red' }));
  const markup = new MarkupStore(
    photo(400, 300, { width: 300, height: 400, edit: { ...NO_EDIT, turns: 1, marks } }),
  );
  markup.undo();
  expect(markup.edit).toMatchObject({ turns: 1, marks: [{ text: 'one' }] });
  markup.undo();
  markup.undo();
  expect([changesNothing(markup.edit), markup.canUndo]).toEqual([true, false]);
});

test('whatever is done, the crop stays in the picture and a square stays square', () => {
  const fraction = fc.integer({ min: -20, max: 120 }).map((percent) => percent / 100);
  const dragCorner =
    ([corner, x, y]) =>
    (markup) => {
      const { crop, frame } = markup;
      const from = frame.toPixels({
        x: crop.x + crop.width * (corner % 2),
        y: crop.y + crop.height * Math.floor(corner / 2),
      });
      drag(markup, [from.x, from.y], [x * frame.width, y * frame.height]);
    };
  const step = fc.oneof(
    fc.constantFrom(
      (markup) => markup.rotate(),
      (markup) => markup.toggleSquare(),
      (markup) => markup.scaleCrop(0.9),
      (markup) => markup.scaleCrop(1.3),
      (markup) => markup.nudge({ x: 1, y: -1 }),
      (markup) => markup.undo(),
    ),
    fc.tuple(fc.nat(3), fraction, fraction).map(dragCorner),
  );
  const side = fc.integer({ min: 60, max: 8000 });
  fc.assert(
    fc.property(side, side, fc.array(step, { maxLength: 12 }), (width, height, steps) => {
      const markup = new MarkupStore(photo(width, height));
      for (const take of steps) {
        take(markup);
        const { crop } = markup.edit;
        expect(Math.min(crop.x, crop.y, crop.width, crop.height)).toBeGreaterThanOrEqual(0);
        expect(Math.max(crop.x, crop.y, crop.width, crop.height)).toBeLessThanOrEqual(1);
        expect(Math.max(crop.x + crop.width, crop.y + crop.height)).toBeLessThan(1 + 1e-9);
        const frame = frameOf(markup.photo, markup.edit);
        if (markup.square) expect(frame.width).toBe(frame.height);
        expect(frame.toPixels(frame.toFraction({ x: 3, y: 5 }))).toEqual({
          x: expect.closeTo(3),
          y: expect.closeTo(5),
        });
      }
    }),
    { seed: 3, numRuns: 300 },
  );
});
