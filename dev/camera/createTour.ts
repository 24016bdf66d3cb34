import type { View } from './scenes/views';

const STAY_MS = 5000;
const LINGER_MS = 60_000;

/** Moves from view to view while the camera runs, so that a project's shots differ. */
export function createTour(views: [View, ...View[]]) {
  let index = 0;
  let remainingMs = STAY_MS;
  return {
    view: () => views[index % views.length] ?? views[0],
    pass(ms: number) {
      remainingMs -= ms;
      if (remainingMs > 0) return;
      index++;
      remainingMs = STAY_MS;
    },
    /** Exposures can be compared only on one view. */
    linger() {
      remainingMs = LINGER_MS;
    },
  };
}

export type Tour = ReturnType<typeof createTour>;
