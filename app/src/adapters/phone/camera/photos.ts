import pLimit from 'p-limit';
import { Platform } from 'react-native';
import type { Image } from 'react-native-nitro-image';
import {
  CommonResolutions,
  VisionCamera,
  type CameraPhotoOutput,
  type Photo,
} from 'react-native-vision-camera';
import type { Size } from '../../../domain/geometry';
import { PHOTO_QUALITY, THUMBNAIL_QUALITY, thumbnailSize } from '../../../domain/media';
import { withCaptureTime } from '../../../formats/jpegMetadata';
import type { PhotoRequest } from '../../../ports/Camera';
import { fileAt, fileAtPlainPath } from '../files/locations';
import { moveTo, remove } from '../files/nativeFiles';
import { phoneFiles } from '../files/phoneFiles';
import { writing } from '../files/writing';
import { phoneImages } from '../images/phoneImages';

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

export async function takeUpright(output: CameraPhotoOutput, request: PhotoRequest): Promise<Size> {
  const photo = await output.capturePhoto({ flashMode: request.flash }, {});
  return oneAtATime(() => storeUpright(photo, request));
}

/** Encoding it again would lose the gain map, so the camera's file is kept, with its own EXIF. */
export async function takeUltraHdr(output: CameraPhotoOutput, request: PhotoRequest): Promise<Size> {
  const { filePath } = await writing(() => output.capturePhotoToFile({ flashMode: request.flash }, {}));
  await moveTo(fileAtPlainPath(filePath), fileAt(request.filePath)).finally(() =>
    remove(fileAtPlainPath(filePath)),
  );
  return oneAtATime(() => phoneImages.thumbnail(request.filePath, 'photo', request.thumbPath));
}

async function storeUpright(photo: Photo, { filePath, thumbPath, capturedAt }: PhotoRequest): Promise<Size> {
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
    await phoneFiles.write(thumbPath, await encode(image, thumbnailSize(size), THUMBNAIL_QUALITY));
    return size;
  } finally {
    for (const native of held) native.dispose();
  }
}
