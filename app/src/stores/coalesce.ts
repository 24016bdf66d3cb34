/** Runs the task one at a time. Any number of calls during a run lead to one more run after it. */
export function coalesce(task: () => Promise<void>, onFailure: (failure: unknown) => void): () => void {
  let last = Promise.resolve();
  let waiting = false;
  return () => {
    if (waiting) return;
    waiting = true;
    last = last.then(() => {
      waiting = false;
      return task().catch(onFailure);
    });
  };
}
