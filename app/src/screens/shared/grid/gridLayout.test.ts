import fc from 'fast-check';
import { gridLayout, tilingOf } from './gridLayout';

function monthsOf(counts) {
  let first = 0;
  return counts.map((count, index) => ({ start: String(index), count, first: (first += count) - count }));
}

test.each([
  [320, 3],
  [390, 3],
  [768, 6],
  [1280, 7],
])('a width of %d has %d columns', (width, columns) => {
  expect(tilingOf(width).columns).toBe(columns);
});

test('every item has one place, and any stretch holds just the rows that touch it', () => {
  const counts = fc.array(fc.integer({ min: 1, max: 60 }), { minLength: 1, maxLength: 8 });
  fc.assert(
    fc.property(counts, fc.integer({ min: 280, max: 2000 }), fc.nat(5000), (counts, width, from) => {
      const months = monthsOf(counts);
      const layout = gridLayout(months, width);
      const rows = layout.rowsBetween(0, Infinity);
      const indexes = rows.flatMap(({ first, count }) =>
        Array.from({ length: count }, (_, column) => first + column),
      );
      expect(indexes).toEqual([...Array(counts.reduce((sum, count) => sum + count)).keys()]);

      const [top, bottom] = [from + 0.123, from + 800.123];
      const touching = rows.filter((row) => row.top < bottom && row.top + tilingOf(width).pitch > top);
      expect(layout.rowsBetween(top, bottom)).toEqual(touching);
      expect(months.map((month) => layout.monthAt(Math.floor(layout.topOf(month))))).toEqual(months);
    }),
    { seed: 5 },
  );
});
