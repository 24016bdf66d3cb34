import type { Drawing, Layer } from '../../../domain/drawing';
import { unreadable } from '../../../domain/errors';
import type { Size } from '../../../domain/geometry';
import type { Images } from '../../../ports/Images';
import { readFile, writeFile } from '../files/opfs';
import { expose } from '../workers/connect';
import { blankCanvas, cssFont, encodeJpeg, encodeThumbnail } from './canvas';
import { decodeReduced } from './decodeReduced';

/** The browser applies the file's orientation tag. */
async function decode(path: string): Promise<ImageBitmap> {
  return createImageBitmap(await readFile(path)).catch(unreadable);
}

const whole = (picture: ImageBitmap) => ({ picture, size: { width: picture.width, height: picture.height } });

async function decodeForThumbnail(path: string) {
  return (await decodeReduced(await readFile(path)).catch(unreadable)) ?? whole(await decode(path));
}

async function paintLayer(context: OffscreenCanvasRenderingContext2D, layer: Layer) {
  switch (layer.kind) {
    case 'picture': {
      const picture = await decode(layer.path);
      // An edit moves whole pixels, which is far quicker without smoothing.
      context.imageSmoothingEnabled = picture.width !== layer.width;
      context.imageSmoothingQuality = 'medium';
      context.setTransform(...layer.transform);
      context.drawImage(picture, 0, 0, layer.width, layer.height);
      context.resetTransform();
      picture.close();
      return;
    }
    case 'path':
      context.fillStyle = context.strokeStyle = layer.color;
      context.lineCap = context.lineJoin = 'round';
      if (layer.strokeWidth === null) {
        context.fill(new Path2D(layer.d));
      } else {
        context.lineWidth = layer.strokeWidth;
        context.stroke(new Path2D(layer.d));
      }
      return;
    case 'text':
      context.font = cssFont(layer);
      context.fillStyle = layer.color;
      context.fillText(layer.text, layer.x, layer.y);
  }
}

const api = {
  async thumbnail(source: string | ImageBitmap, target: string): Promise<Size> {
    const { picture, size } = typeof source === 'string' ? await decodeForThumbnail(source) : whole(source);
    await writeFile(target, await encodeThumbnail(picture, size).finally(() => picture.close()));
    return size;
  },

  async paint(drawing: Drawing, { path, quality, thumbPath }: Parameters<Images['paint']>[1]) {
    const context = blankCanvas(drawing);
    for (const layer of drawing.layers) await paintLayer(context, layer);
    await writeFile(path, await encodeJpeg(context.canvas, quality));
    if (thumbPath) await writeFile(thumbPath, await encodeThumbnail(context.canvas, drawing));
  },
};

export type ImagesWorker = typeof api;

expose(api);
