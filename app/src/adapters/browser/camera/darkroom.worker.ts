import { PHOTO_QUALITY } from '../../../domain/media';
import { withCaptureTime } from '../../../formats/jpegMetadata';
import type { PhotoRequest, TakenPhoto } from '../../../ports/Camera';
import { writeFile } from '../files/opfs';
import { blankCanvas, encodeJpeg, encodeThumbnail } from '../images/canvas';
import { expose } from '../workers/connect';
import { mergeBracket } from './hdr/mergeBracket';
import { copyOut, park, print, type Negative, type Print } from './negatives';

type Order = Omit<PhotoRequest, 'thumbPath'> & { thumbPath?: string };

const pixelsOf = (context: Print) => context.getImageData(0, 0, context.canvas.width, context.canvas.height);

async function merge(middle: Print, bracket: Negative[]): Promise<Print> {
  const others = await Promise.all(bracket.map(print));
  const merged = mergeBracket(pixelsOf(middle), others.map(pixelsOf));
  const context = blankCanvas(merged);
  context.putImageData(new ImageData(merged.data, merged.width), 0, 0);
  return context;
}

const api = {
  wake: () => undefined,
  copyOut,
  park,

  async thumbnail(frame: VideoFrame, path: string) {
    const size = { width: frame.displayWidth, height: frame.displayHeight };
    await writeFile(path, await encodeThumbnail(frame, size).finally(() => frame.close()));
  },

  async develop(request: Order, negative: Negative, ...bracket: Negative[]): Promise<TakenPhoto> {
    const middle = await print(negative);
    // Whatever spoils a merge, the middle frame is still a photo.
    const merged = bracket.length > 0 ? await merge(middle, bracket).catch(() => null) : null;
    const { canvas } = merged ?? middle;
    const size = { width: canvas.width, height: canvas.height };
    const [thumbnail, jpeg] = await Promise.all([
      request.thumbPath ? encodeThumbnail(canvas, size) : null,
      encodeJpeg(canvas, PHOTO_QUALITY),
    ]);
    // Frees the pixels now. The collector would leave them for the length of a burst.
    canvas.width = 0;

    const writes = [writeFile(request.filePath, withCaptureTime(jpeg, request.capturedAt))];
    if (request.thumbPath && thumbnail) writes.push(writeFile(request.thumbPath, thumbnail));
    // A failure is reported once both have ended, so that clearing up misses neither.
    await Promise.all(writes).finally(() => Promise.allSettled(writes));
    return { ...size, hdr: merged !== null };
  },
};

export type DarkroomWorker = typeof api;

expose(api);
