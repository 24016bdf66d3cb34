import type { DeviceLock } from '@photo-organizer/app/src/ports/DeviceLock';

/** The real lock where this computer has one, and a plain question where it has not. */
export function withStandInLock(real: DeviceLock): DeviceLock {
  return {
    ...real,
    isAvailable: () => Promise.resolve(true),
    enrol: async () => ((await real.isAvailable()) ? real.enrol() : 'passed'),
    async authenticate(reason) {
      if (await real.isAvailable()) return real.authenticate(reason);
      const passed = window.confirm(
        `Stand-in for the screen lock\n\n${reason}?\n\nOK passes and Cancel fails.`,
      );
      return passed ? 'passed' : 'cancelled';
    },
  };
}
