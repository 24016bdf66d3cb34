import { clamp } from '../../../domain/geometry';
import type { PhotoRequest, TakenPhoto } from '../../../ports/Camera';
import { createPool } from '../workers/createPool';
import type { DarkroomWorker } from './darkroom.worker';
import { handOver, type Negative } from './negatives';

/** Sixteen 1080p frames, or four of 4K. Any more wait on disk. */
const MOST_WAITING_PIXELS = 16 * 1920 * 1080;

const spawn = () => new Worker(new URL('./darkroom.worker', window.location.href));

/** Turns frames into stored photos, in workers. */
export function createDarkroom() {
  const size = clamp(navigator.hardwareConcurrency, 2, 4);
  const developers = createPool<DarkroomWorker>(size, spawn);
  const porter = createPool<DarkroomWorker>(1, spawn);
  let developing = 0;
  let parked = 0;

  /** A frame holds one of the camera's few buffers, so one that must wait is copied out of it. */
  function setAside(frame: VideoFrame, { filePath }: PhotoRequest): Promise<Negative> {
    const hasRoom = (developing - size) * frame.codedWidth * frame.codedHeight <= MOST_WAITING_PIXELS;
    return porter<Negative>((worker) =>
      hasRoom
        ? worker.copyOut(handOver(frame))
        : worker.park(handOver(frame), `${filePath}.${parked++}.frame`),
    );
  }

  /** With the other workers idle, one of them makes the thumbnail meanwhile. */
  async function developAlone(frame: VideoFrame, { thumbPath, ...request }: PhotoRequest) {
    const copy = frame.clone();
    const photo = developers((worker) => worker.develop(request, handOver(frame)));
    const thumbnail = developers((worker) => worker.thumbnail(handOver(copy), thumbPath));
    await Promise.allSettled([photo, thumbnail]);
    return thumbnail.then(() => photo);
  }

  return {
    setAside,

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
        if (++developing === 1 && middle instanceof VideoFrame && bracket.length === 0)
          return await developAlone(middle, request);
        const waits = developing > size && middle instanceof VideoFrame;
        const negative = waits ? await setAside(middle, request) : middle;
        return await developers((worker) =>
          worker.develop(request, handOver(negative), ...bracket.map(handOver)),
        );
      } finally {
        developing--;
      }
    },
  };
}

export type Darkroom = ReturnType<typeof createDarkroom>;
