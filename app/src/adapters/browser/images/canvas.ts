import type { TextLayer } from '../../../domain/drawing';
import type { Size } from '../../../domain/geometry';
import { THUMBNAIL_QUALITY, thumbnailSize } from '../../../domain/media';
import { writeFile } from '../files/opfs';

/** White, because JPEG has no transparency. */
export function blankCanvas({ width, height }: Size): OffscreenCanvasRenderingContext2D {
  const context = new OffscreenCanvas(width, height).getContext('2d', { alpha: false });
  if (!context) throw new Error(`The browser gave no ${width}x${height} canvas`);
  context.fillStyle = 'white';
  context.fillRect(0, 0, width, height);
  context.imageSmoothingQuality = 'medium';
  return context;
}

export async function encodeJpeg(canvas: OffscreenCanvas, quality: number): Promise<Uint8Array<ArrayBuffer>> {
  const blob = await canvas.convertToBlob({ type: 'image/jpeg', quality });
  return new Uint8Array(await blob.arrayBuffer());
}

export async function writeThumbnail(picture: CanvasImageSource, upright: Size, path: string): Promise<void> {
  const size = thumbnailSize(upright);
  const context = blankCanvas(size);
  context.drawImage(picture, 0, 0, size.width, size.height);
  await writeFile(path, await encodeJpeg(context.canvas, THUMBNAIL_QUALITY));
}

export function cssFont({ size, bold }: Pick<TextLayer, 'size' | 'bold'>): string {
  return `${bold ? 700 : 400} ${size}px system-ui, sans-serif`;
}
