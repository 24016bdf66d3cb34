import fs from 'node:fs';
import path from 'node:path';
import sharp from 'sharp';
import { clip } from '../../support/seed';
import { quarters } from '../quarters';
import { heldUntil, nativeTurn, phone, saveNew } from './phone';
import { fromPixels, toPixels } from './pictures';

/** What each system calls a phone that is turned clockwise by so many degrees. */
export const orientationName = (degrees) =>
  (phone.ios ? ['up', 'right', 'down', 'left'] : ['up', 'left', 'down', 'right'])[degrees / 90];

const degreesOf = (name) => [0, 90, 180, 270].find((degrees) => orientationName(degrees) === name);

const tagged = (pixels, rotation) =>
  fromPixels(pixels).withMetadata({ orientation: { 0: 1, 90: 6, 180: 3, 270: 8 }[rotation] });

/** The scene as the sensor sees it, on its side, and the rotation that the output believes will right it. */
async function expose(output, { flashMode }) {
  const turn = phone.turn ?? 0;
  const rotation = (90 + degreesOf(output.outputOrientation)) % 360;
  phone.flash = flashMode;
  await (phone.slowShutter ?? nativeTurn());
  if (!phone.running || phone.output !== output) throw new Error('Camera is closed.');
  const scene = await quarters(turn % 180 === 0 ? { width: 60, height: 80 } : { width: 80, height: 60 })
    .flop(output.mirrored)
    .png()
    .toBuffer();
  return { pixels: await toPixels(sharp(scene).rotate(-90 - turn)), rotation };
}

/** An image of react-native-nitro-image. `rotation` is a tag that has not been applied to the pixels. */
function nitroImage(pixels, rotation = 0) {
  const sides = [pixels.info.width, pixels.info.height];
  const [width, height] = rotation % 180 === 0 ? sides : sides.reverse();
  const image = heldUntil('dispose', {
    isBitmap: true,
    width,
    height,
    async resizeAsync(toWidth, toHeight) {
      if (!phone.held.has(image)) throw new Error('Cannot use a recycled bitmap');
      if (!phone.ios && toWidth === width && toHeight === height) return image;
      return nitroImage(
        await toPixels(fromPixels(pixels).rotate(rotation).resize(toWidth, toHeight, { fit: 'fill' })),
      );
    },
    async toEncodedImageDataAsync(_format, quality) {
      await phone.encoder?.(quality);
      const picture = rotation === 0 ? fromPixels(pixels) : tagged(pixels, rotation);
      return { buffer: new Uint8Array(await picture.jpeg({ quality }).toBuffer()).buffer };
    },
  });
  return image;
}

export function createPhotoOutput(options) {
  const output = {
    options,
    outputOrientation: 'up',
    async capturePhoto(settings) {
      const { pixels, rotation } = await expose(output, settings);
      return heldUntil('dispose', {
        toImageAsync: async () =>
          phone.ios
            ? nitroImage(pixels, rotation)
            : nitroImage(await toPixels(fromPixels(pixels).rotate(rotation))),
      });
    },
    async capturePhotoToFile(settings) {
      const { pixels, rotation } = await expose(output, settings);
      const gainMap = output.photoHdr && options.containerFormat === 'jpeg' ? 'gain map' : '';
      phone.cameraFile = Buffer.concat([
        await tagged(pixels, rotation).jpeg().toBuffer(),
        Buffer.from(gainMap),
      ]);
      return { filePath: saveNew(`${phone.tmp}/VisionCamera_`, phone.cameraFile).path };
    },
  };
  return output;
}

export function createVideoOutput(options) {
  const output = {
    options,
    outputOrientation: 'up',
    codec: phone.ios ? 'h265' : 'h264',
    getSupportedVideoCodecs: () => (phone.ios ? ['h265', 'h264'] : []),
    setOutputSettings: async ({ codec }) => void (output.codec = codec),
    async createRecorder({ filePath, maxFileSize }) {
      fs.mkdirSync(path.dirname(filePath), { recursive: true });
      return {
        async startRecording(onFinished, onError) {
          const [width, height] =
            phone.uhd && options.targetResolution.width === 2160 ? [3840, 2160] : [1920, 1080];
          const rotation = (90 + degreesOf(output.outputOrientation)) % 360;
          fs.writeFileSync(filePath, await clip({ width, height, rotation }));
          phone.recording = { maxFileSize, onFinished, onError };
        },
        async stopRecording() {
          if (!phone.ios && !phone.recording) throw new Error('Not currently recording!');
          endRecording();
        },
      };
    },
  };
  return output;
}

/** The recorder answers later. iOS calls an interruption an error, though the file plays. */
export function endRecording({ interrupted = false } = {}) {
  const { recording, ios } = phone;
  phone.recording = null;
  setTimeout(() =>
    interrupted && ios ? recording?.onError(new Error('Recording Stopped')) : recording?.onFinished(),
  );
}
