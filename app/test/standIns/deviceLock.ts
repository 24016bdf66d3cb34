/** Set `answer` to a result, or to a function that gives one. */
export function standInDeviceLock() {
  const lock = {
    answer: 'passed',
    prompts: 0,
    shielded: false,
    isAvailable: async () => lock.answer !== 'unavailable',
    enrol: async () => (lock.answer === 'unavailable' ? 'unavailable' : 'passed'),
    async authenticate() {
      lock.prompts++;
      return typeof lock.answer === 'function' ? lock.answer() : lock.answer;
    },
    async shieldScreen(on) {
      lock.shielded = on;
    },
  };
  return lock;
}
