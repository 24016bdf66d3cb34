import fc from 'fast-check';
import { Subject } from 'rxjs';
import { ItemWindow } from './ItemWindow';

const REACH = 3;

test('whatever arrives and whenever reads answer, it stays on its item and ends up current', async () => {
  const steps = fc.array(fc.constantFrom('arrive', 'next', 'previous', 'answer', 'answer'), {
    maxLength: 40,
    size: 'max',
  });
  await fc.assert(
    fc.asyncProperty(steps, async (steps) => {
      const ids = Array.from({ length: 20 }, (_, index) => `old ${index}`);
      const reads = [];
      const slowly = (read) => new Promise((resolve) => reads.push(() => resolve(read())));
      const load = () =>
        slowly(() => ({
          count: ids.length,
          slice: (first, end) => slowly(() => ids.slice(first, end).map((id) => ({ id }))),
          indexOf: (id) => slowly(() => ids.indexOf(id)),
        }));
      async function answer() {
        reads.shift()?.();
        await new Promise(require('node:timers').setImmediate);
      }
      async function answerAll() {
        do await answer();
        while (reads.length > 0);
      }

      const changed$ = new Subject();
      let expected = ids[10];
      const window = new ItemWindow({ load, changed$ }, REACH, expected);
      window.start();
      await answerAll();
      for (const step of steps) {
        if (step === 'answer') await answer();
        else if (step === 'arrive') changed$.next(ids.unshift(`new ${ids.length}`));
        else {
          const index = window.index + (step === 'next' ? 1 : -1);
          expected = window.at(index)?.id ?? expected;
          window.moveTo(index);
        }
        expect(window.current.id).toBe(expected);
      }

      await answerAll();
      const near = (index) => Math.abs(index - ids.indexOf(expected)) <= REACH;
      expect(ids.map((_, index) => window.at(index)?.id)).toEqual(
        ids.map((id, index) => (near(index) ? id : undefined)),
      );
    }),
    { seed: 11, numRuns: 200 },
  );
});
