import { Image } from 'expo-image';
import {
  authenticateAsync,
  cancelAuthenticate,
  getEnrolledLevelAsync,
  SecurityLevel,
} from 'expo-local-authentication';
import {
  allowScreenCaptureAsync,
  disableAppSwitcherProtectionAsync,
  enableAppSwitcherProtectionAsync,
  preventScreenCaptureAsync,
} from 'expo-screen-capture';
import { AppState, Platform } from 'react-native';
import { firstValueFrom } from 'rxjs';
import type { DeviceLock } from '../../ports/DeviceLock';
import { returns$ } from './returns';

const FULL_BLUR = 1;

// Not `isEnrolledAsync`, which counts only faces and fingers. A passcode is enough.
const isAvailable = async () => (await getEnrolledLevelAsync()) !== SecurityLevel.NONE;

/** The library skips a shield that it thinks is up, even in a window that Android has since replaced. */
const shieldWindow = (on: boolean) =>
  Promise.all([allowScreenCaptureAsync(), on && preventScreenCaptureAsync()]);

export const phoneDeviceLock: DeviceLock = {
  isAvailable,
  enrol: async () => ((await isAvailable()) ? 'passed' : 'unavailable'),

  async authenticate(reason) {
    // From the background, as when an export ends there, iOS refuses a prompt and Android never answers it.
    if (AppState.currentState === 'background') await firstValueFrom(returns$);
    if (!(await isAvailable())) return 'unavailable';
    // iOS replaces an open prompt by itself. Android refuses the new one.
    if (Platform.OS === 'android') await cancelAuthenticate();
    const { success } = await authenticateAsync({ promptMessage: reason });
    return success ? 'passed' : 'cancelled';
  },

  async shieldScreen(on) {
    if (Platform.OS === 'android') await shieldWindow(on);
    else await (on ? enableAppSwitcherProtectionAsync(FULL_BLUR) : disableAppSwitcherProtectionAsync());
    if (!on) await Image.clearMemoryCache();
  },
};
