const LONGEST_TURN_MS = 40;

/** For a long computation: awaited between its steps, it lets presses and frames through now and then. */
export function createPacer(): () => Promise<void> {
  let since = performance.now();
  return async () => {
    if (performance.now() - since < LONGEST_TURN_MS) return;
    await new Promise((resume) => setTimeout(resume));
    since = performance.now();
  };
}
