import pLimit from 'p-limit';
import { Platform } from 'react-native';
import type { Image } from 'react-native-nitro-image';
import {
  CommonResolutions,
  VisionCamera,
  type CameraPhotoOutput,
  type Photo,
  type PhotoFile,
} from 'react-native-vision-camera';
import type { Size } from '../../../domain/geometry';
import { PHOTO_QUALITY, THUMBNAIL_QUALITY, thumbnailSize } from '../../../domain/media';
import { withCaptureTime } from '../../../formats/jpegMetadata';
import type { PhotoRequest } from '../../../ports/Camera';
import { fileAt, fileAtPlainPath } from '../files/locations';
import { moveTo, remove } from '../files/nativeFiles';
import { phoneFiles } from '../files/phoneFiles';
import { phoneImages } from '../images/phoneImages';
import { pictureSize } from '../images/systemCodec';

// A shot waits as a small JPEG and takes 100 MB once decoded, so memory stays flat through a burst.
const oneAtATime = pLimit(1);

export function createPhotoOutput(hdr: boolean): CameraPhotoOutput {
  // An iPhone has no HDR switch: `quality` lets it blend frames. Only `speed` forbids that, and keeps manual values.
  const iPhonePriority = hdr ? 'quality' : 'speed';
  return VisionCamera.createPhotoOutput({
    targetResolution: CommonResolutions.UHD_4_3,
    containerFormat: 'jpeg',
    quality: PHOTO_QUALITY,
    qualityPrioritization: Platform.OS === 'ios' ? iPhonePriority : 'balanced',
  });
}

export function storeUpright(photo: Photo, request: PhotoRequest): Promise<Size> {
  return oneAtATime(encodeUpright, photo, request);
}

/** Encoding it again would lose the gain map, so the camera's file is kept, with its own EXIF. */
export async function storeUltraHdr(shot: PhotoFile, { filePath, thumbPath }: PhotoRequest): Promise<Size> {
  await moveTo(fileAtPlainPath(shot.filePath), fileAt(filePath)).finally(() =>
    remove(fileAtPlainPath(shot.filePath)),
  );
  await oneAtATime(() => phoneImages.thumbnail(filePath, 'photo', thumbPath)).catch(forgo(thumbPath));
  return pictureSize(fileAt(filePath).uri);
}

/** A thumbnail is not worth losing the photo for. The library makes a missing one when it is wanted. */
const forgo = (thumbPath: string) => () => phoneFiles.remove(thumbPath);

async function encodeUpright(photo: Photo, { filePath, thumbPath, capturedAt }: PhotoRequest): Promise<Size> {
  // All are freed together, because on Android a resized image may share the pixels of its source.
  const held: (Photo | Image)[] = [photo];

  // On iOS the image is only tagged with its orientation. Resizing, even to the same size, draws it upright.
  async function encode(image: Image, { width, height }: Size, quality: number) {
    const drawn = await image.resizeAsync(width, height);
    held.push(drawn);
    return new Uint8Array((await drawn.toEncodedImageDataAsync('jpg', Math.round(quality * 100))).buffer);
  }

  try {
    const image = await photo.toImageAsync();
    held.push(image);
    const size = { width: image.width, height: image.height };
    await phoneFiles.write(filePath, withCaptureTime(await encode(image, size, PHOTO_QUALITY), capturedAt));
    await encode(image, thumbnailSize(size), THUMBNAIL_QUALITY)
      .then((bytes) => phoneFiles.write(thumbPath, bytes))
      .catch(forgo(thumbPath));
    return size;
  } finally {
    for (const native of held) native.dispose();
  }
}
