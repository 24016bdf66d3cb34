import { createVideoPlayer, type VideoThumbnail } from 'expo-video';
import { unreadable } from '../../../domain/errors';
import { delay } from '../../shared/delay';

const LOOKS = 100;
const LOADING_PAUSE_MS = 20;
const DECODER_PAUSE_MS = 500;

/** Upright and at full size. The caller releases it. */
export function firstFrame(uri: string): Promise<VideoThumbnail> {
  // Having no decoder free, as just after a recording, looks the same as a damaged clip.
  return fromNewPlayer(uri).catch(() => delay(DECODER_PAUSE_MS).then(() => fromNewPlayer(uri)));
}

async function fromNewPlayer(uri: string): Promise<VideoThumbnail> {
  const player = createVideoPlayer(null);
  try {
    await player.replaceAsync(uri).catch(unreadable);
    // On iOS the clip reaches the player a moment later, and until then there are no frames.
    for (let look = 0; look < LOOKS; look++) {
      const [frame] = await player.generateThumbnailsAsync([0]).catch(unreadable);
      if (frame) return frame;
      await delay(LOADING_PAUSE_MS);
    }
    // This says nothing about the clip, and one that is called unreadable is not kept.
    throw new Error('The player never loaded the clip');
  } finally {
    player.release();
  }
}
