import type { Facing } from '../../../ports/Camera';
import { delay } from '../../shared/delay';
import { BACK_CAMERA, frontCamera, openCamera, type Devices } from './streams';

/** Opening takes several turns on the page's thread, which drawing the screen would hold up. */
const HEAD_START_MS = 50;
/** A camera that no preview has taken by then is closed again. */
const UNCLAIMED_MS = 1000;

/** Lets the back camera start at the press, while its screen is still being drawn. */
export function withHeadStart(devices: Devices) {
  let early: Promise<MediaStreamTrack> | null = null;
  let backId: string | undefined;

  async function start(facing: Facing) {
    if (facing === 'front') return openCamera(devices, await frontCamera(devices, backId));
    const track = await openCamera(devices, BACK_CAMERA);
    backId = track.getSettings().deviceId;
    return track;
  }

  async function closeIfUnclaimed(opening: Promise<MediaStreamTrack>) {
    // A refusal is for the preview to report.
    const track = await opening.catch(() => null);
    await delay(UNCLAIMED_MS);
    if (early !== opening) return;
    early = null;
    track?.stop();
  }

  return {
    async wake() {
      early ??= start('back');
      void closeIfUnclaimed(early);
      await Promise.race([Promise.allSettled([early]), delay(HEAD_START_MS)]);
    },

    async open(facing: Facing): Promise<MediaStreamTrack> {
      const opening = early;
      early = null;
      if (opening && facing === 'back') return opening;
      // Many devices run one camera at a time.
      (await opening?.catch(() => null))?.stop();
      return start(facing);
    },
  };
}
