import { PHOTO_QUALITY } from '../../../domain/media';
import { withCaptureTime } from '../../../formats/jpegMetadata';
import type { PhotoRequest, TakenPhoto } from '../../../ports/Camera';
import { writeFile } from '../files/opfs';
import { blankCanvas, encodeJpeg, writeThumbnail } from '../images/canvas';
import { expose } from '../workers/connect';
import { mergeBracket } from './hdr/mergeBracket';
import { park, print, type Negative } from './negatives';

type Print = OffscreenCanvasRenderingContext2D;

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
  park,

  async develop(negative: Negative, bracket: Negative[], request: PhotoRequest): Promise<TakenPhoto> {
    const middle = await print(negative);
    // Whatever spoils a merge, the middle frame is still a photo.
    const merged = bracket.length > 0 ? await merge(middle, bracket).catch(() => null) : null;
    const { canvas } = merged ?? middle;
    const size = { width: canvas.width, height: canvas.height };
    const jpeg = withCaptureTime(await encodeJpeg(canvas, PHOTO_QUALITY), request.capturedAt);
    await writeFile(request.filePath, jpeg);
    await writeThumbnail(canvas, size, request.thumbPath);
    // Frees the pixels now. The collector would leave them for the length of a burst.
    canvas.width = 0;
    return { ...size, hdr: merged !== null };
  },
};

export type DarkroomWorker = typeof api;

expose(api);
