import { parseDay } from './parseDay';

const SHOT = new Date(2025, 3, 2, 14, 30, 5).toISOString();
const read = (typed) => parseDay(typed, SHOT, new Date(2025, 5, 1));

test.each([
  '2025-03-14',
  '2025/3/14',
  '20250314',
  ' 2025–03–14 ',
  '２０２５年３月１４日',
  '3/14/2025',
  '14/03/2025',
  '14.3.25',
  '3/14',
  'March 14',
  '14 mar 2025',
  'Mar 14th, 2025',
  'Friday, March 14, 2025',
  '14-MAR-25',
])('%j is the 14th of March, at the time of day of the capture', (typed) => {
  expect(read(typed)).toBe(new Date(2025, 2, 14, 14, 30, 5).toISOString());
});

test('without a year, it is the last such day before the capture', () => {
  expect(read('Dec 30')).toBe(new Date(2024, 11, 30, 14, 30, 5).toISOString());
});

test('an empty field returns to the capture', () => {
  expect(read('')).toBe(SHOT);
});

test.each([
  ['03/04/2025', 'In 03/04/2025, either number could be the month. Type 2025-03-04 or 2025-04-03.'],
  ['2025-02-30', 'There is no such day as 2025-02-30.'],
  ['2205-03-14', 'Use a year from 1900 to 2026.'],
  ['March 2025', 'Enter a date'],
  ['soon', 'Enter a date'],
])('%j is refused with its cause', (typed, message) => {
  expect(() => read(typed)).toThrow(message);
});
