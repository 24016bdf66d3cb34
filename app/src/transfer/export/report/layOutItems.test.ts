import fc from 'fast-check';
import { createTypesetter, LEADING } from './createTypesetter';
import { layOutItems } from './layOutItems';
import { Pages, STYLE } from './Pages';

const typeset = createTypesetter(
  { fontHas: (text) => text < '\u0500', widthOf: (text, size) => text.length * size * 0.5 },
  { measureText: ({ text, size }) => text.length * size * 0.5 },
);
const runsOf = (text, width = 500) =>
  typeset(text, STYLE.body, width).map((line) => line.runs.map((run) => [run.text, run.embedded]));

test('only what the font lacks is left to the system, and a right-to-left line is left whole', () => {
  expect(runsOf('Кухня 台所 e\u0301\n\nمطبخ 12!')).toEqual([
    [
      ['Кухня ', true],
      ['台所 ', false],
      ['é', true],
    ],
    [],
    [['\u202Bمطبخ 12!\u202C', false]],
  ]);
});

test('a line never breaks inside an emoji or a flag', () => {
  expect(runsOf('👩🏽‍🔧🇺🇦🇯🇵', 10).map(([[text]]) => text)).toEqual(['👩🏽‍🔧', '🇺🇦', '🇯🇵']);
});

const photo = ({ width = 300, height = 400, words = 0 }) => {
  const time = '2025-03-10T09:00:00.000Z';
  const note = Array.from({ length: words }, (_, index) => '#'.repeat(index === 5 ? 120 : 6)).join(' ');
  return { item: { kind: 'photo', width, height, note, capturedAt: time, filedAt: time } };
};

async function layOut(outgoing, photosPerPage, filled = 70) {
  const pages = new Pages({ width: 612, height: 792 }, typeset);
  pages.y += filled;
  await layOutItems(pages, outgoing, photosPerPage);
  return pages;
}

test.each([1, 2, 4])('ordinary notes leave %i photos on every page', async (photosPerPage) => {
  const outgoing = [0, 20, 3, 0, 5, 30, 0, 1].map((words) => photo({ words }));
  const { all } = await layOut(outgoing, photosPerPage);
  expect(all.map((page) => page.filter(({ kind }) => kind === 'item').length)).toEqual(
    Array(8 / photosPerPage).fill(photosPerPage),
  );
});

test('whatever the shapes and notes, nothing is lost, overlaps or leaves the page, and no page is blank', async () => {
  const side = fc.integer({ min: 1, max: 9000 });
  const photos = fc.array(fc.record({ width: side, height: side, words: fc.nat(700) }).map(photo), {
    maxLength: 6,
  });
  const boxOf = (part) => part.frame ?? { ...part, height: part.size * LEADING };
  const shared = (a, b, start, length) =>
    Math.max(0, Math.min(a[start] + a[length], b[start] + b[length]) - Math.max(a[start], b[start]));
  const overlap = (a, b) => shared(a, b, 'x', 'width') * shared(a, b, 'y', 'height');

  await fc.assert(
    fc.asyncProperty(
      photos,
      fc.constantFrom(1, 2, 4),
      fc.nat(700),
      async (outgoing, photosPerPage, filled) => {
        const { all, body } = await layOut(outgoing, photosPerPage, filled);
        const marks = (texts) => texts.join('').replace(/[^#]/g, '').length;
        expect(all.flat().flatMap(({ item }) => item ?? [])).toEqual(outgoing.map(({ item }) => item));
        expect(marks(all.flat().map(({ text }) => text))).toBe(marks(outgoing.map(({ item }) => item.note)));
        expect(all.slice(1)).not.toContainEqual([]);
        for (const boxes of all.map((page) => page.map(boxOf))) {
          expect(boxes.filter((box) => box.width * box.height - overlap(box, body) > 5)).toEqual([]);
          expect(boxes.filter((a) => boxes.some((b) => a !== b && overlap(a, b) > 0.1))).toEqual([]);
        }
      },
    ),
    { seed: 1, numRuns: 40 },
  );
});
