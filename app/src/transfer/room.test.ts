import fc from 'fast-check';
import { inParallel } from './inParallel';
import { shareRoom } from './room';

const RESERVE = 50e6;

test('writes side by side leave the reserve, and none is refused that would still fit', async () => {
  const sizes = fc.array(fc.integer({ min: 1, max: 500 }), { maxLength: 20 });
  await fc.assert(
    fc.asyncProperty(fc.scheduler(), sizes, fc.nat(2000), async (scheduler, wanted, room) => {
      const pause = () => scheduler.schedule(Promise.resolve());
      let left = room;
      const withRoom = shareRoom({ freeBytes: () => pause().then(() => RESERVE + left) });
      const refused = [];
      await scheduler.waitFor(
        inParallel(wanted, 8, (size) =>
          withRoom(size, () => pause().then(() => (left -= size))).catch(() => refused.push(size)),
        ),
      );
      expect(left).toBeGreaterThanOrEqual(0);
      expect(refused.filter((size) => size <= left)).toEqual([]);
    }),
    { seed: 7 },
  );
});
