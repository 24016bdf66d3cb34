import fs from 'node:fs';
import path from 'node:path';
import { AppState } from 'react-native';
import { coded, outsideUri, pathOf, phone, saveNew } from './phone';

function onlyOn(os, call) {
  return async () => {
    if (phone.os !== os) throw new Error(`Not available on ${phone.os}`);
    call();
  };
}

/** A prompt gives `phone.passes`, or stays open while that is undefined. */
export const localAuthentication = {
  SecurityLevel: { NONE: 0 },
  getEnrolledLevelAsync: async () => ({ none: 0, passcode: 1, face: 3 })[phone.screenLock],
  async authenticateAsync({ disableDeviceFallback }) {
    if (!phone.ios && phone.cancelPrompt) return { success: false, error: 'app_cancel' };
    if (AppState.currentState === 'background')
      return phone.ios ? { success: false } : new Promise(() => undefined);
    if (disableDeviceFallback && phone.screenLock !== 'face')
      return { success: false, error: 'not_enrolled' };
    phone.cancelPrompt?.();
    if (phone.passes !== undefined) return { success: phone.passes };
    await new Promise((resolve) => (phone.cancelPrompt = resolve));
    return { success: false, error: 'user_cancel' };
  },
  cancelAuthenticate: onlyOn('android', () => (phone.cancelPrompt = phone.cancelPrompt?.())),
};

export const screenCapture = {
  async preventScreenCaptureAsync() {
    if (!phone.shieldAsked) phone.shieldAsked = phone.shielded = true;
  },
  allowScreenCaptureAsync: async () => void (phone.shieldAsked = phone.shielded = false),
  enableAppSwitcherProtectionAsync: onlyOn('ios', () => (phone.shielded = true)),
  disableAppSwitcherProtectionAsync: onlyOn('ios', () => (phone.shielded = false)),
};

/** Adds to `phone.sent` a function that reads the files as the receiver would: on Android, late. */
export const shareSheet = {
  async open({ url, urls = [url], excludedActivityTypes = [], failOnCancel = true }) {
    const files = urls.map(pathOf);
    if (!phone.ios && !files.every((file) => file.startsWith(phone.cache)))
      throw new Error('No configured root');
    phone.offersSaveImage =
      phone.ios && !excludedActivityTypes.includes('com.apple.UIKit.activity.SaveToCameraRoll');
    if (phone.dismissesSheet && failOnCancel) throw new Error('User did not share');

    const read = () => files.map((file) => ({ name: path.basename(file), bytes: fs.readFileSync(file) }));
    const readAtOnce = phone.ios && read();
    phone.sent.push(() => readAtOnce || read());
    if (phone.receiverHasOwnResultCode) await new Promise(() => undefined);
    return { success: phone.ios && !phone.dismissesSheet };
  },
};

export const imagePicker = {
  UIImagePickerPreferredAssetRepresentationMode: { Current: 'current' },
  async launchImageLibraryAsync({ quality, preferredAssetRepresentationMode }) {
    const keepsBytes = quality === 1 && preferredAssetRepresentationMode === 'current';
    const assets = phone.offered.splice(0).map((file) => {
      if (!phone.ios && !path.extname(file)) return { type: null, uri: outsideUri(file) };
      const { uri } = saveNew(
        `${phone.cache}/ImagePicker/`,
        keepsBytes ? fs.readFileSync(file) : 're-encoded',
      );
      return { uri, fileName: path.basename(file) };
    });
    return assets.length > 0 ? { canceled: false, assets } : { canceled: true, assets: null };
  },
};

export const documentPicker = {
  errorCodes: { OPERATION_CANCELED: 'OPERATION_CANCELED' },
  isErrorWithCode: (error) => 'code' in error,
  async pick({ mode }) {
    const [file] = phone.offered.splice(0);
    if (!file) throw coded('OPERATION_CANCELED');
    const copies = phone.ios && mode !== 'open';
    const uri = copies ? saveNew(`${phone.tmp}/Inbox/`, fs.readFileSync(file)).uri : outsideUri(file);
    return [{ uri, name: path.basename(file) }];
  },
  releaseSecureAccess: async () => null,
};
