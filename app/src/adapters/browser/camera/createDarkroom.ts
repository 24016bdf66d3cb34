import { clamp } from '../../../domain/geometry';
import type { PhotoRequest, TakenPhoto } from '../../../ports/Camera';
import { transfer } from '../workers/connect';
import { createPool } from '../workers/createPool';
import type { DarkroomWorker } from './darkroom.worker';
import type { Negative } from './negatives';

const spawn = () => new Worker(new URL('./darkroom.worker', window.location.href));

const handOver = <T extends Negative>(negative: T) =>
  negative instanceof VideoFrame ? transfer(negative, [negative]) : negative;

/** Turns frames into stored photos, in workers. */
export function createDarkroom() {
  const size = clamp(navigator.hardwareConcurrency - 1, 2, 4);
  const developers = createPool<DarkroomWorker>(size, spawn);
  const porter = createPool<DarkroomWorker>(1, spawn);
  let developing = 0;
  let parked = 0;

  /** An open frame holds one of the camera's few buffers, and megabytes. One that must wait does so on disk. */
  function park(frame: VideoFrame, { filePath }: PhotoRequest): Promise<Negative> {
    return porter((worker) => worker.park(handOver(frame), `${filePath}.${parked++}.frame`));
  }

  return {
    park,

    /** Starts the workers ahead of the first press. */
    warm() {
      for (const pool of [porter, ...Array.from({ length: size }, () => developers)]) {
        // One that cannot start is tried again at the press, which reports it.
        pool((worker) => worker.wake()).catch(() => undefined);
      }
    },

    async develop(
      [middle, ...bracket]: [Negative, ...Negative[]],
      request: PhotoRequest,
    ): Promise<TakenPhoto> {
      try {
        const waits = developing++ >= size && middle instanceof VideoFrame;
        const negative = waits ? await park(middle, request) : middle;
        return await developers((worker) => worker.develop(handOver(negative), bracket, request));
      } finally {
        developing--;
      }
    },
  };
}

export type Darkroom = ReturnType<typeof createDarkroom>;
