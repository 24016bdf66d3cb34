import crypto from 'node:crypto';
import path from 'node:path';
import { pathToFileURL } from 'node:url';
import { Image as ExpoImage } from 'expo-image';
import { Image } from 'react-native';
import * as expoVideo from '../../standIns/expoVideo';
import { phone } from './phone';
import { createVideoPlayer, expoImageManipulator, getImageSize, skiaOnCanvasKit } from './pictures';
import { expoSqlite, nativeFileSystem, reactNativeFs } from './storage';
import { documentPicker, imagePicker, localAuthentication, screenCapture, shareSheet } from './systemUi';
import { nitroModules } from './visionCamera';

const asDefault = (value) => ({ __esModule: true, default: value });
const font = require.resolve('@expo-google-fonts/noto-sans/400Regular/NotoSans_400Regular.ttf');

const doubles = {
  [path.join(require.resolve('expo-file-system'), '../ExpoFileSystem')]: asDefault(nativeFileSystem),
  '@dr.pogodin/react-native-fs': reactNativeFs,
  '@react-native-documents/picker': documentPicker,
  'expo-asset': {
    Asset: { fromModule: () => ({ downloadAsync: async () => ({ localUri: pathToFileURL(font).href }) }) },
  },
  'expo-crypto': { randomUUID: crypto.randomUUID, getRandomValues: crypto.randomFillSync },
  'expo-image-manipulator': expoImageManipulator,
  'expo-image-picker': imagePicker,
  'expo-local-authentication': localAuthentication,
  'expo-localization': { getLocales: () => [{ currencyCode: phone.currency ?? null }] },
  'expo-screen-capture': screenCapture,
  'expo-sqlite': expoSqlite,
  'expo-video': { ...expoVideo, createVideoPlayer },
  'react-native-nitro-modules': nitroModules,
  'react-native-share': asDefault(shareSheet),
};
for (const [name, double] of Object.entries(doubles)) jest.doMock(name, () => double);

/** The heavy libraries that have been loaded so far. */
export const loaded = [];

for (const [name, load] of Object.entries({
  '@shopify/react-native-skia': skiaOnCanvasKit,
  'react-native-quick-crypto': () => asDefault({ ...crypto, Buffer }),
})) {
  jest.doMock(name, () => loaded.push(name) && load());
}

Image.getSize = getImageSize;
ExpoImage.clearMemoryCache = async () => (phone.picturesDropped = true);
