import fs from 'node:fs';
import sharp from 'sharp';
import { probeVideo } from '../../../src/formats/probeVideo';
import { fileSource } from '../../standIns/nodeFiles';
import { heldUntil, pathOf, phone, saveNew } from './phone';

export const toPixels = (picture) => picture.raw().toBuffer({ resolveWithObject: true });
export const fromPixels = ({ data, info: { width, height, channels } }) =>
  sharp(data, { raw: { width, height, channels } });

/** React Native's `Image.getSize`. */
export async function getImageSize(uri) {
  try {
    return (await sharp(fs.readFileSync(pathOf(uri))).metadata()).autoOrient;
  } catch (failure) {
    if (phone.ios) return { width: 0, height: 0 };
    throw failure;
  }
}

export const expoImageManipulator = {
  SaveFormat: { JPEG: 'jpeg', PNG: 'png' },
  ImageManipulator: {
    manipulate: (source, { maxWidth, maxHeight }) =>
      heldUntil('release', {
        async renderAsync() {
          const upright = source.picture ?? sharp(fs.readFileSync(pathOf(source))).autoOrient();
          const pixels = await toPixels(
            upright.resize(maxWidth, maxHeight, { fit: 'inside', withoutEnlargement: true }),
          );
          return heldUntil('release', {
            async saveAsync({ format, compress }) {
              await phone.encoder?.(compress * 100);
              const bytes = await fromPixels(pixels)
                .toFormat(format, { quality: compress * 100 })
                .toBuffer();
              const { uri } = saveNew(`${phone.cache}/ImageManipulator/`, bytes);
              return { uri, width: pixels.info.width, height: pixels.info.height };
            },
          });
        },
      }),
  },
};

export function createVideoPlayer() {
  let loaded;
  return heldUntil('release', {
    async replaceAsync(uri) {
      if (phone.ios) setTimeout(() => (loaded = uri));
      else loaded = uri;
    },
    async generateThumbnailsAsync() {
      if (!loaded) return [];
      if (phone.busyDecoders-- > 0) throw new Error('Failed to generate thumbnail');
      const source = fileSource(pathOf(loaded));
      const { width, height } = await probeVideo(source).finally(source.close);
      const picture = sharp({ create: { width, height, channels: 3, background: 'grey' } });
      return [heldUntil('release', { width, height, picture })];
    },
  });
}

let canvasKit;

export async function loadCanvasKit() {
  globalThis.WebAssembly = globalThis.nodeOnly.WebAssembly;
  canvasKit ??= await require('canvaskit-wasm/bin/full/canvaskit')();
  globalThis.WebAssembly = undefined;
}

/** Skia itself, in its WebAssembly build. That has no system fonts, so Noto Sans stands for them. */
export function skiaOnCanvasKit() {
  const skia = require('@shopify/react-native-skia/lib/commonjs/skia/types');
  const Skia = require('@shopify/react-native-skia/lib/commonjs/skia/web').JsiSkApi(canvasKit);
  // Where this build throws, the native one gives null.
  const { prototype } = require('@shopify/react-native-skia/lib/commonjs/skia/web/JsiSkImage').JsiSkImage;
  const { encodeToBytes } = prototype;
  prototype.encodeToBytes = function (...encoding) {
    return phone.skiaCannotEncode ? null : encodeToBytes.apply(this, encoding);
  };
  const fonts = Skia.TypefaceFontProvider.Make();
  for (const weight of ['400Regular', '700Bold']) {
    const bytes = fs.readFileSync(
      require.resolve(`@expo-google-fonts/noto-sans/${weight}/NotoSans_${weight}.ttf`),
    );
    fonts.registerFont(Skia.Typeface.MakeFreeTypeFaceFromData(Skia.Data.fromBytes(bytes)), 'sans-serif');
  }
  return {
    ...skia,
    Skia: { ...Skia, ParagraphBuilder: { Make: () => Skia.ParagraphBuilder.Make({}, fonts) } },
  };
}
