import fc from 'fast-check';
import { counted, hasLapsed, isCheckDue, verified } from './entitlement';

const DAY = 24 * 60 * 60 * 1000;
const day = (number) => new Date(Date.UTC(2025, 2, 2) + number * DAY);
const checked = verified({ plan: 'premium', purchasedAt: day(0).toISOString() }, 'pat', day(0));

/** After the app has seen the clock read each of these days. */
const after = (...days) => days.map(day).reduce(counted, checked);

test('a check is due after 24 hours, or for another account', () => {
  expect(isCheckDue(after(0.999), 'pat')).toBe(false);
  expect(isCheckDue(after(1), 'pat')).toBe(true);
  expect(isCheckDue(checked, 'sam')).toBe(true);
});

test('Premium lapses after 30 days without a good check', () => {
  expect(hasLapsed(after(10, 29.999))).toBe(false);
  expect(hasLapsed(after(10, 30))).toBe(true);
});

describe('setting the clock back', () => {
  const forAnySetBack = (check) =>
    fc.assert(fc.property(fc.integer({ min: 2, max: 20_000 }), check), { seed: 1 });
  const daily = (from, to, back) => Array.from({ length: to - from + 1 }, (_, index) => from + index - back);

  test('does not extend Premium', () =>
    forAnySetBack((back) => {
      expect(hasLapsed(after(20, ...daily(20, 29, back)))).toBe(false);
      expect(hasLapsed(after(20, ...daily(20, 30, back)))).toBe(true);
    }));

  test('does not end it, nor does putting it right again', () =>
    forAnySetBack((back) => {
      expect(after(5, ...daily(5, 8, back), 9).unverifiedMs).toBe(9 * DAY);
      expect(after(5, 5 - back, 4.99).unverifiedMs).toBe(5 * DAY);
    }));
});
