import fc from 'fast-check';
import { readCsv } from '../../../e2e/support/readers';
import { writeCsv } from './csv';

const roundTrip = (cell, locale = 'en-US', delimiter = ',') =>
  readCsv(
    Buffer.from(
      writeCsv(
        [
          ['Cell', 'Next'],
          [cell, 'next'],
        ],
        locale,
      ),
    ),
    delimiter,
  );

test.each(['=SUM(A1)', '+1+1', '-2+3', '@cmd', ' =1', '\t=1', '\r=1', '=1\n2', '-1\n=2', '＝1'])(
  'a spreadsheet shows %j as text',
  (text) => expect(roundTrip(text)[0].Cell).toBe(`'${text}`),
);

test('a refund stays a number, written as the region writes it', () => {
  expect(roundTrip({ decimal: '-1234.50' })[0].Cell).toBe('-1234.50');
  expect(roundTrip({ decimal: '-1234.50' }, 'de-DE', ';')[0].Cell).toBe('-1234,50');
});

test('it is marked as UTF-8, so that accents survive', () => {
  expect(Buffer.from(writeCsv([['é']])).toString('hex')).toBe('efbbbfc3a90d0a');
});

test('any other text comes back as it was, in its own cell', () => {
  const unit = fc.constantFrom(...'a,;"\n\r é台😀');
  fc.assert(
    fc.property(fc.string({ unit }), (text) => {
      expect(roundTrip(text)).toEqual([{ Cell: text, Next: 'next' }]);
    }),
    { seed: 1 },
  );
});
