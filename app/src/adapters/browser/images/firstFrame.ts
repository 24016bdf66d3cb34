import { UnreadableMediaError } from '../../../domain/errors';

const PATIENCE_MS = 20_000;

/** Workers have no video element, so this runs on the page. The browser turns the frame upright. */
export async function firstFrame(file: Blob): Promise<ImageBitmap> {
  const video = document.createElement('video');
  const uri = URL.createObjectURL(file);
  try {
    await new Promise((resolve, reject) => {
      // Only a finished seek promises a decoded frame in an element that is not on screen.
      video.onloadeddata = () => (video.currentTime = 0.001);
      video.onseeked = resolve;
      video.onerror = AbortSignal.timeout(PATIENCE_MS).onabort = reject;
      video.muted = true;
      video.preload = 'auto';
      video.src = uri;
    });
    return await createImageBitmap(video);
  } catch (cause) {
    throw new UnreadableMediaError({ cause });
  } finally {
    video.removeAttribute('src');
    video.load();
    URL.revokeObjectURL(uri);
  }
}
