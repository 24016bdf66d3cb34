import fc from 'fast-check';
import { sumMoney } from './money';
import { amountText, parseAmount } from './parseAmount';

test.each([
  ['12.5', 'USD', 1250, 'USD'],
  ['12,50', 'USD', 1250, 'USD'],
  [' 12 ', 'USD', 1200, 'USD'],
  ['12.', 'USD', 1200, 'USD'],
  ['.99', 'USD', 99, 'USD'],
  ['0.100', 'USD', 10, 'USD'],
  ['19.99', 'USD', 1999, 'USD'],
  ['$1,234.56', 'USD', 123456, 'USD'],
  ['$1,234.56', 'CAD', 123456, 'CAD'],
  ['$5', 'EUR', 500, 'USD'],
  ['$5 CAD', 'USD', 500, 'CAD'],
  ['1.234,56 €', 'EUR', 123456, 'EUR'],
  ['1.234,56 €', 'USD', 123456, 'EUR'],
  ['1\u202F234,56\u00A0€', 'EUR', 123456, 'EUR'],
  ['1 234', 'EUR', 123400, 'EUR'],
  ['CHF 1’234.50', 'EUR', 123450, 'CHF'],
  ['Fr. 12.–', 'CHF', 1200, 'CHF'],
  ['49,- kr.', 'NOK', 4900, 'NOK'],
  ['Rs.500', 'INR', 50000, 'INR'],
  ['Rs.500/-', 'INR', 50000, 'INR'],
  ['Fr.20.50', 'CHF', 2050, 'CHF'],
  ['kr.100', 'DKK', 10000, 'DKK'],
  ['$.50', 'USD', 50, 'USD'],
  ['usd .50', 'USD', 50, 'USD'],
  ['₹1,23,456.50', 'INR', 12345650, 'INR'],
  ['1,234,567', 'USD', 123456700, 'USD'],
  ['¥1,234', 'JPY', 1234, 'JPY'],
  ['１２３４円', 'JPY', 1234, 'JPY'],
  ['١٢٫٥', 'EGP', 1250, 'EGP'],
  ['1.234', 'KWD', 1234, 'KWD'],
  ['-12.50', 'USD', -1250, 'USD'],
  ['−$12.50', 'USD', -1250, 'USD'],
  ['$-12.50', 'USD', -1250, 'USD'],
  ['($12.50)', 'USD', -1250, 'USD'],
  ['12.50-', 'USD', -1250, 'USD'],
  ['-0', 'USD', 0, 'USD'],
])('%j, where the currency is %s, is %d %s', (typed, home, minor, currency) => {
  expect(parseAmount(typed, home)).toEqual({ minor, currency });
});

test.each([
  ['1.234', 'The “.” in 1.234 could mark thousands or decimals. Type 1234 or 1.23.'],
  ['1,234', 'The “,” in 1,234 could mark thousands or decimals. Type 1234 or 1.23.'],
  ['INR.500/-', 'The “.” after the currency could mark decimals.'],
  ['usd.50', 'The “.” after the currency could mark decimals.'],
  ['12.3456', 'USD has only 2 decimals.'],
  ['12.5 JPY', 'JPY has no decimals.'],
  ['12 kr', '“kr” does not name one currency'],
  ['5k', '“k” does not name one currency'],
  ['99999999999999', 'too large'],
  ...['abc', '1,2,3', '12 50', '1.2.3', '--5', '5+5', '1e3', '1,23.45'].map((typed) => [
    typed,
    'Enter an amount',
  ]),
])('%j is refused with its cause', (typed, message) => {
  expect(() => parseAmount(typed, 'USD')).toThrow(message);
});

test('an empty field is no amount', () => {
  expect(parseAmount('  ', 'USD')).toBeNull();
});

const minors = fc.integer({ min: -99_999_999_999, max: 99_999_999_999 });

test("an amount written in any region's style is read exactly", () => {
  const styles = [
    ['en-US', 'USD'],
    ['de-DE', 'EUR'],
    ['fr-FR', 'EUR'],
    ['nl-NL', 'EUR'],
    ['de-CH', 'CHF'],
    ['en-IN', 'INR'],
    ['pt-BR', 'BRL'],
    ['sv-SE', 'SEK'],
    ['da-DK', 'DKK'],
    ['pl-PL', 'PLN'],
    ['he-IL', 'ILS'],
    ['fr-CA', 'CAD'],
  ];
  fc.assert(
    fc.property(minors, fc.constantFrom(...styles), (minor, [locale, currency]) => {
      const written = (minor / 100).toLocaleString(locale, { style: 'currency', currency });
      expect(parseAmount(written, currency)).toEqual({ minor, currency });
    }),
    { seed: 7, numRuns: 500 },
  );
});

test('a stored amount survives its field', () => {
  const currencies = fc.constantFrom('USD', 'JPY', 'KWD');
  fc.assert(
    fc.property(minors, currencies, currencies, (minor, currency, home) => {
      expect(parseAmount(amountText({ minor, currency }, home), home)).toEqual({ minor, currency });
    }),
    { seed: 7, numRuns: 300 },
  );
});

test('totals are exact, and currencies are not mixed', () => {
  expect(sumMoney(['0.1', '0.2', '€3', '-0.05'].map((typed) => parseAmount(typed, 'USD')))).toEqual([
    { minor: 300, currency: 'EUR' },
    { minor: 25, currency: 'USD' },
  ]);
});
