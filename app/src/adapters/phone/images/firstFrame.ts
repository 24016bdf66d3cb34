import { createVideoPlayer, type VideoThumbnail } from 'expo-video';

const ATTEMPTS = 100;
const PAUSE_MS = 20;

/** Upright and at full size. The caller releases it. */
export async function firstFrame(uri: string): Promise<VideoThumbnail> {
  const player = createVideoPlayer(null);
  try {
    await player.replaceAsync(uri);
    // On iOS the clip reaches the player a moment later, and until then there are no frames.
    for (let attempt = 0; attempt < ATTEMPTS; attempt++) {
      const [frame] = await player.generateThumbnailsAsync([0]);
      if (frame) return frame;
      await new Promise((resolve) => setTimeout(resolve, PAUSE_MS));
    }
    throw new Error('The player never loaded the clip');
  } finally {
    player.release();
  }
}
