import fs from 'node:fs';
import path from 'node:path';
import { fileURLToPath, pathToFileURL } from 'node:url';
import { AppState, Platform } from 'react-native';
import { tempFolder } from '../../support/tempFolder';

export const IPHONE = { name: 'an iPhone', os: 'ios', uhd: true, ultraHdr: false };
export const ANDROID = { name: 'an Android phone with Ultra HDR', os: 'android', uhd: true, ultraHdr: true };
export const BASIC_ANDROID = {
  ...ANDROID,
  name: 'an Android phone without HDR or 4K',
  uhd: false,
  ultraHdr: false,
};

/**
 * What the doubles of the native modules share. Each follows its library's Swift, Kotlin or C++ source,
 * so they show that the adapters agree with our reading of it, and not that a phone does.
 */
export const phone = {};

export function switchOn(model) {
  Platform.OS = model.os;
  AppState.currentState = 'active';
  // The space catches a plain path that is passed as an address, or the reverse.
  const sandbox = path.join(tempFolder(), 'app data');
  const [documents, cache, tmp] = ['documents', 'cache', 'tmp'].map((name) => path.join(sandbox, name));
  for (const folder of [documents, cache, tmp]) fs.mkdirSync(folder, { recursive: true });

  for (const key of Object.keys(phone)) Reflect.deleteProperty(phone, key);
  Object.assign(phone, model, {
    ios: model.os === 'ios',
    sandbox,
    documents,
    cache,
    tmp: model.os === 'ios' ? tmp : cache,
    freeBytes: 64e9,
    outOfCloudBackup: [],
    /** Native objects that have not been released. */
    held: new Set(),
    sent: [],
    offered: [],
    screenLock: 'passcode',
    access: { camera: 'authorized', microphone: 'authorized' },
    sides: ['back', 'front'],
  });
}

/** Gives the object a method of this name, and counts it as held until that is called. */
export function heldUntil(method, object) {
  const { held } = phone;
  held.add(object);
  phone.mostHeld = Math.max(phone.mostHeld ?? 0, [...held].filter(({ isBitmap }) => isBitmap).length);
  return Object.assign(object, { [method]: () => void held.delete(object) });
}

/** Tells the newest listener, which is the adapter under test. */
export function returnToApp() {
  AppState.currentState = 'active';
  AppState.addEventListener.mock.lastCall[1]('active');
}

/** As Android does at a change of text size or language, while the app's JavaScript lives on. */
export function replaceWindow() {
  Object.assign(phone, { window: {}, shielded: false });
}

export const nativeTurn = () => new Promise((resolve) => setTimeout(resolve));

export const coded = (code) => Object.assign(new Error(code), { code });

const DOCUMENT = 'content://provider/document/';

/** The address that a picker gives for a file outside the app. */
export const outsideUri = (file) =>
  phone.ios ? pathToFileURL(file).href : DOCUMENT + encodeURIComponent(file);

export function pathOf(uri) {
  if (!phone.ios && /[[\]|^ ]/.test(uri)) throw new Error(`Illegal character in path: ${uri}`);
  return path.resolve(
    uri.startsWith(DOCUMENT) ? decodeURIComponent(uri.slice(DOCUMENT.length)) : fileURLToPath(uri),
  );
}

export function assertRoom() {
  if (phone.freeBytes > 0) return;
  throw new Error(
    phone.ios ? 'The file couldn’t be saved because there isn’t enough space.' : 'No space left on device',
  );
}

let named = 0;

/** Saves a file under a new name, as libraries do in the cache. */
export function saveNew(prefix, bytes) {
  assertRoom();
  const file = `${prefix}${++named}`;
  fs.mkdirSync(path.dirname(file), { recursive: true });
  fs.writeFileSync(file, bytes);
  return { path: file, uri: pathToFileURL(file).href };
}
