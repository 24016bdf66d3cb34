import { SaveFormat } from 'expo-image-manipulator';
import type { VideoThumbnail } from 'expo-video';
import pLimit from 'p-limit';
import { resizedPhoto } from '../../../domain/drawing';
import type { Size } from '../../../domain/geometry';
import { THUMBNAIL_QUALITY, thumbnailSize } from '../../../domain/media';
import type { Images } from '../../../ports/Images';
import { fileAt } from '../files/locations';
import { phoneFiles } from '../files/phoneFiles';
import { firstFrame } from './firstFrame';
import type * as Painter from './skiaPainter';
import { mayBeTransparent, pictureSize, transcode } from './systemCodec';

// Importing Skia starts it, which no launch should wait for, and `measureText` cannot await `import()`.
declare const require: (path: './skiaPainter') => typeof Painter;
const painter = () => require('./skiaPainter');

// A 12-megapixel drawing takes about 100 MB.
const oneAtATime = pLimit(1);
// A phone has only a few hardware decoders, and fails when asked for more.
const aFewAtATime = pLimit(3);

async function writeThumbnail(source: string | VideoThumbnail, size: Size, target: string): Promise<Size> {
  const { width, height } = thumbnailSize(size);
  const encoding = { format: SaveFormat.JPEG, compress: THUMBNAIL_QUALITY };
  const thumbnail = await transcode(source, Math.max(width, height), encoding);
  await phoneFiles.write(target, thumbnail.bytes);
  // A HEIC states its rotation twice, so only the decoded pixels tell which way up its size is.
  const isTurned = (thumbnail.width - thumbnail.height) * (size.width - size.height) < 0;
  return isTurned ? { width: size.height, height: size.width } : { width: size.width, height: size.height };
}

async function photoThumbnail(path: string, target: string): Promise<Size> {
  const { uri } = fileAt(path);
  const size = await pictureSize(uri);
  if (!mayBeTransparent(path)) return writeThumbnail(uri, size, target);
  // Android's encoder would put it on black.
  await phoneImages.paint(resizedPhoto(path, thumbnailSize(size)), {
    path: target,
    quality: THUMBNAIL_QUALITY,
  });
  return size;
}

async function videoThumbnail(path: string, target: string): Promise<Size> {
  const frame = await firstFrame(fileAt(path).uri);
  return writeThumbnail(frame, frame, target).finally(() => frame.release());
}

export const phoneImages: Images = {
  thumbnail: (source, kind, target) =>
    aFewAtATime(() => (kind === 'video' ? videoThumbnail : photoThumbnail)(source, target)),

  paint: (drawing, { path, quality, thumbPath }) =>
    oneAtATime(async () => {
      await phoneFiles.write(path, await painter().paintJpeg(drawing, quality));
      if (thumbPath) await writeThumbnail(fileAt(path).uri, drawing, thumbPath);
    }),

  measureText: (text) => painter().measureText(text),
};
