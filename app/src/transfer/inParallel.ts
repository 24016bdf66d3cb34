/**
 * Runs the task on each item, `width` at a time. After a failure it starts no more, and unlike
 * p-map it waits for those under way, so that nothing is still writing when it rejects.
 */
export async function inParallel<T>(
  items: Iterable<T> | AsyncIterable<T>,
  width: number,
  task: (item: T) => Promise<void>,
): Promise<void> {
  // A loop that fails closes the shared queue, which ends the others.
  const queue = (async function* () {
    yield* items;
  })();
  const lanes = Array.from({ length: width }, async () => {
    for await (const item of queue) await task(item);
  });
  await Promise.all(lanes).finally(() => Promise.allSettled(lanes));
}
