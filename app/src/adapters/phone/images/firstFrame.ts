import { createVideoPlayer, type VideoThumbnail } from 'expo-video';
import { unreadable } from './systemCodec';

const ATTEMPTS = 100;
const PAUSE_MS = 20;

/** Upright and at full size. The caller releases it. */
export async function firstFrame(uri: string): Promise<VideoThumbnail> {
  const player = createVideoPlayer(null);
  try {
    await player.replaceAsync(uri).catch(unreadable);
    // On iOS the clip reaches the player a moment later, and until then there are no frames.
    for (let attempt = 0; attempt < ATTEMPTS; attempt++) {
      const [frame] = await player.generateThumbnailsAsync([0]).catch(unreadable);
      if (frame) return frame;
      await new Promise((resolve) => setTimeout(resolve, PAUSE_MS));
    }
    // This says nothing about the clip, and one that is called unreadable is not kept.
    throw new Error('The player never loaded the clip');
  } finally {
    player.release();
  }
}
