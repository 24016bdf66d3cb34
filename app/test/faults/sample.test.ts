import fc from 'fast-check';
import { choices } from './actions';
import { runFaults } from './runFaults';

test('a fault in any action loses nothing, exposes nothing and brings nothing back', async () => {
  // `npm run test:faults` takes every call of far more scripts.
  const scripts = fc.array(choices, { minLength: 5, maxLength: 5 });
  const property = fc.asyncProperty(scripts, async (script) => {
    expect(await runFaults(script, { every: 13 })).toBeGreaterThan(0);
  });
  await fc.assert(property, { seed: 1, numRuns: 6, unbiased: true, endOnFailure: true });
});
