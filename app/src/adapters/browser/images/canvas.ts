import type { TextLayer } from '../../../domain/drawing';
import { scaleSize, type Size } from '../../../domain/geometry';
import { THUMBNAIL_QUALITY, thumbnailSize } from '../../../domain/media';

/** White, because JPEG has no transparency. */
export function blankCanvas({ width, height }: Size): OffscreenCanvasRenderingContext2D {
  const context = new OffscreenCanvas(width, height).getContext('2d', { alpha: false });
  if (!context) throw new Error(`The browser gave no ${width}x${height} canvas`);
  context.fillStyle = 'white';
  context.fillRect(0, 0, width, height);
  return context;
}

export function drawAt(size: Size, picture: CanvasImageSource): OffscreenCanvasRenderingContext2D {
  const context = blankCanvas(size);
  context.drawImage(picture, 0, 0, size.width, size.height);
  return context;
}

export async function encodeJpeg(canvas: OffscreenCanvas, quality: number): Promise<Uint8Array<ArrayBuffer>> {
  const blob = await canvas.convertToBlob({ type: 'image/jpeg', quality });
  return new Uint8Array(await blob.arrayBuffer());
}

/** Plain steps of about a half average enough pixels, at a fraction of the cost of the browser's smooth scaling. */
function shrink(picture: CanvasImageSource, from: Size, to: Size): OffscreenCanvas {
  if (from.width <= to.width * 2.5) return drawAt(to, picture).canvas;
  const double = shrink(picture, from, scaleSize(to, 2));
  const { canvas } = drawAt(to, double);
  double.width = 0;
  return canvas;
}

export function encodeThumbnail(picture: CanvasImageSource, upright: Size): Promise<Uint8Array<ArrayBuffer>> {
  return encodeJpeg(shrink(picture, upright, thumbnailSize(upright)), THUMBNAIL_QUALITY);
}

export function cssFont({ size, bold }: Pick<TextLayer, 'size' | 'bold'>): string {
  return `${bold ? 700 : 400} ${size}px system-ui, sans-serif`;
}
