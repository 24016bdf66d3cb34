import { File } from 'expo-file-system';
import { ImageManipulator, type SaveOptions } from 'expo-image-manipulator';
import type { VideoThumbnail } from 'expo-video';
import { Image } from 'react-native';
import { unreadable } from '../../../domain/errors';
import type { Size } from '../../../domain/geometry';
import { remove } from '../files/nativeFiles';
import { writing } from '../files/writing';

export const mayBeTransparent = (path: string) => /\.(png|webp)$/.test(path);

export async function pictureSize(uri: string): Promise<Size> {
  const size = await Image.getSize(uri).catch(unreadable);
  // iOS gives no error for a file that is no picture, only a size of nothing.
  return size.width === 0 ? unreadable(size) : size;
}

/**
 * Has the system decode a picture, upright and no larger than needed, and encode it again.
 * It reads HEIC, and never holds the full size of a large photo in memory.
 */
export async function transcode(
  source: string | VideoThumbnail,
  longSide: number,
  encoding: SaveOptions,
): Promise<Size & { bytes: Uint8Array<ArrayBuffer> }> {
  const context = ImageManipulator.manipulate(source, { maxWidth: longSide, maxHeight: longSide });
  const image = await context
    .renderAsync()
    .catch(unreadable)
    .finally(() => context.release());
  const { uri, width, height } = await writing(() => image.saveAsync(encoding)).finally(() =>
    image.release(),
  );
  // The library can only save to the cache.
  const saved = new File(uri);
  return { width, height, bytes: await saved.bytes().finally(() => remove(saved)) };
}
