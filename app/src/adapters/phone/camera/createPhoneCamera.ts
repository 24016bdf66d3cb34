import { Linking, Platform } from 'react-native';
import { VisionCamera } from 'react-native-vision-camera';
import type { Camera } from '../../../ports/Camera';
import { abilitiesOf } from './abilities';
import { findCamera } from './findCamera';
import { Preview } from './Preview';

export function createPhoneCamera(): Camera {
  // Android would ask again after a refusal, and its prompt looks like a return from the background.
  const prompts: { camera?: Promise<boolean>; microphone?: Promise<boolean> } = {};
  return {
    Preview,
    // A QuickTime file is written in fragments, so one that a crash cut off still plays. Android has no choice.
    clipFormat: Platform.OS === 'ios' ? 'mov' : 'mp4',

    async requestAccess(device) {
      const status = VisionCamera[`${device}PermissionStatus`];
      if (status !== 'not-determined') return status === 'authorized';
      return (prompts[device] ??=
        device === 'camera'
          ? VisionCamera.requestCameraPermission()
          : VisionCamera.requestMicrophonePermission());
    },

    openSettings: () => Linking.openSettings().then(() => true),

    async describe() {
      const camera = await findCamera('back');
      return camera && abilitiesOf(camera);
    },
  };
}
