import { delay } from '../../shared/delay';
import { blankCanvas } from '../images/canvas';

/** A change of light or exposure shows only after the frames that were already on their way. */
const SETTLING = { frames: 3, leastMs: 300, mostMs: 3000 };
const DIM_LEVEL = 60;

/** An element that plays the track, with its first frame ready. */
export async function playTrack(track: MediaStreamTrack): Promise<HTMLVideoElement> {
  const video = Object.assign(document.createElement('video'), {
    muted: true,
    playsInline: true,
    disablePictureInPicture: true,
    srcObject: new MediaStream([track]),
  });
  video.style.cssText = 'width: 100%; height: 100%; object-fit: contain';
  // Leaving the page pauses it, while a shot under way may still need frames.
  video.onpause = () => track.readyState === 'live' && video.play().catch(() => undefined);
  // It can count as playing before it has a frame to give, and it never does if none comes.
  const framed = newFrames(video, 1);
  await Promise.race([framed, video.play().then(() => framed)]);
  return video;
}

/** A hidden page presents no frames, hence the upper bound. */
export async function newFrames(video: HTMLVideoElement, wanted = SETTLING.frames): Promise<void> {
  async function count() {
    for (let seen = 0; seen < wanted; seen++) {
      await new Promise((resolve) => video.requestVideoFrameCallback(resolve));
    }
  }
  await Promise.race([count(), delay(SETTLING.mostMs)]);
}

/** Automatic exposure also takes a moment to follow a large change. */
export async function settle(video: HTMLVideoElement): Promise<void> {
  await Promise.all([delay(SETTLING.leastMs), newFrames(video)]);
}

export function looksDim(video: HTMLVideoElement): boolean {
  const context = blankCanvas({ width: 16, height: 16 });
  context.drawImage(video, 0, 0, 16, 16);
  const greens = context.getImageData(0, 0, 16, 16).data.filter((_, index) => index % 4 === 1);
  return greens.reduce((sum, level) => sum + level, 0) / greens.length < DIM_LEVEL;
}
