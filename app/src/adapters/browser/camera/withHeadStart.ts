import type { Facing } from '../../../ports/Camera';
import { delay } from '../../shared/delay';
import { playTrack } from './liveVideo';
import { BACK_CAMERA, frontCamera, hasFrontCamera, openCamera, type Devices } from './streams';

/** Opening takes several turns on the page's thread, which drawing the screen would hold up. */
const HEAD_START_MS = 80;
/** A camera that no preview has taken by then is closed again. */
const UNCLAIMED_MS = 1000;

/** An open camera, with its first frame ready. */
export interface Feed {
  track: MediaStreamTrack;
  video: HTMLVideoElement;
  canSwitch: boolean;
}

/** Lets the back camera start at the press, while its screen is still being drawn. */
export function withHeadStart(devices: Devices) {
  let early: Promise<Feed> | null = null;
  let backId: string | undefined;

  async function start(facing: Facing) {
    if (facing === 'front') return openCamera(devices, await frontCamera(devices, backId));
    const track = await openCamera(devices, BACK_CAMERA);
    backId = track.getSettings().deviceId;
    return track;
  }

  async function play(track: MediaStreamTrack): Promise<Feed> {
    try {
      const [video, canSwitch] = await Promise.all([playTrack(track), hasFrontCamera(devices)]);
      return { track, video, canSwitch };
    } catch (failure) {
      track.stop();
      throw failure;
    }
  }

  async function closeIfUnclaimed(opening: Promise<Feed>) {
    // A refusal is for the preview to report.
    const feed = await opening.catch(() => null);
    await delay(UNCLAIMED_MS);
    if (early !== opening) return;
    early = null;
    feed?.track.stop();
  }

  return {
    async wake() {
      if (early) return;
      const starting = start('back');
      early = starting.then(play);
      void closeIfUnclaimed(early);
      await Promise.race([Promise.allSettled([starting]), delay(HEAD_START_MS)]);
    },

    async open(facing: Facing): Promise<Feed> {
      const opening = early;
      early = null;
      if (opening && facing === 'back') return opening;
      // Many devices run one camera at a time.
      (await opening?.catch(() => null))?.track.stop();
      return play(await start(facing));
    },
  };
}
