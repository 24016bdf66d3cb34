export function standInLifecycle() {
  const listeners = new Set();
  return {
    onChange(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    enter(...phases) {
      for (const phase of phases) for (const listener of [...listeners]) listener(phase);
    },
  };
}
