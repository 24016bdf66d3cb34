import { Platform } from 'react-native';
import type { CameraController, CameraDevice } from 'react-native-vision-camera';
import type { Range } from '../../../domain/exposure';
import type { CameraAbilities } from '../../../ports/Camera';
import type { FoundCamera } from './findCamera';

/** Android counts compensation in steps and does not say how large they are. Most cameras span this. */
export const ANDROID_EV_SPAN = 2;

// The library cuts a shutter time to whole microseconds, and iOS aborts on one below the minimum.
const SHUTTER_PRECISION_SEC = 1e-6;

const NOT_YET_KNOWN: Range = { min: 0, max: 0 };

/** The ranges of ISO and shutter speed are known only to the controller of a running camera. */
export function abilitiesOf(
  { device, canSwitch }: FoundCamera,
  controller?: CameraController,
): CameraAbilities {
  const { minZoom, maxZoom } = controller ?? device;
  return {
    canSwitch,
    flash: device.hasFlash,
    torch: device.hasTorch,
    focus: device.supportsFocusMetering,
    zoom: maxZoom > minZoom ? { min: minZoom, max: maxZoom } : null,
    hdr: hdrOf(device),
    uhd: device
      .getSupportedResolutions('video')
      .some(({ width, height }) => Math.max(width, height) === 3840 && Math.min(width, height) === 2160),
    evBias: device.supportsExposureBias ? evRangeOf(device) : null,
    manual: device.supportsExposureLocking ? manualRangesOf(controller) : null,
  };
}

function hdrOf(device: CameraDevice): CameraAbilities['hdr'] {
  if (Platform.OS === 'ios') return 'auto';
  return device.supportsPhotoHDR ? 'switch' : null;
}

function evRangeOf(device: CameraDevice): Range {
  return Platform.OS === 'ios'
    ? { min: device.minExposureBias, max: device.maxExposureBias }
    : { min: -ANDROID_EV_SPAN, max: ANDROID_EV_SPAN };
}

function manualRangesOf(controller?: CameraController): CameraAbilities['manual'] {
  if (!controller) return { iso: NOT_YET_KNOWN, shutterSec: NOT_YET_KNOWN };
  const { minISO, maxISO, minExposureDuration, maxExposureDuration } = controller;
  return {
    iso: { min: minISO, max: maxISO },
    shutterSec: { min: minExposureDuration + SHUTTER_PRECISION_SEC, max: maxExposureDuration },
  };
}
