import { Platform } from 'react-native';
import type { CameraController, CameraDevice, PreviewView } from 'react-native-vision-camera';
import type { ManualExposure } from '../../../domain/media';
import type { CameraSession } from '../../../ports/Camera';
import { ANDROID_EV_SPAN } from './abilities';

type Controls = Pick<CameraSession, 'setZoom' | 'setTorch' | 'setExposure' | 'focusAt'>;

const AUTOMATIC: ManualExposure = { iso: null, shutterSec: null, evBias: 0 };

export function createControls(controller: CameraController, view: () => PreviewView | null): Controls {
  let isLocked = false;
  return {
    setZoom: (factor) => controller.setZoom(factor),
    setTorch: (on) => controller.setTorchMode(on ? 'on' : 'off'),

    async setExposure(exposure) {
      const { iso, shutterSec, evBias } = exposure ?? AUTOMATIC;
      const locks = iso !== null && shutterSec !== null;
      if (locks !== isLocked) {
        isLocked = locks;
        // The way back to automatic. It also ends an earlier tap, whose timer would undo a lock.
        await controller.resetFocus();
      }
      const bias = nativeBias(evBias, controller.device);
      if (controller.device.supportsExposureBias) await controller.setExposureBias(bias.value);
      if (locks) await controller.setExposureLocked(shutterSec, iso);
      return exposure && { ...exposure, evBias: bias.ev };
    },

    async focusAt({ x, y }) {
      const point = view()?.createMeteringPoint(x, y);
      if (!point) return;
      // It rejects when the scene never settles or another tap follows, and neither is a fault.
      await controller.focusTo(point, isLocked ? { modes: ['AF'] } : {}).catch(() => undefined);
    },
  };
}

/** What to ask the camera for, and the EV that this stands for. Android takes only whole steps. */
function nativeBias(ev: number, { minExposureBias, maxExposureBias }: CameraDevice) {
  if (Platform.OS === 'ios' || ev === 0) return { value: ev, ev };
  const stepsPerEv = (ev < 0 ? -minExposureBias : maxExposureBias) / ANDROID_EV_SPAN;
  const steps = Math.round(ev * stepsPerEv);
  return { value: steps, ev: Math.round((steps / stepsPerEv) * 10) / 10 };
}
