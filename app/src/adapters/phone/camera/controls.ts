import { Platform } from 'react-native';
import type { CameraController, CameraDevice, PreviewView } from 'react-native-vision-camera';
import type { ManualExposure } from '../../../domain/media';
import type { CameraSession } from '../../../ports/Camera';
import { ANDROID_EV_SPAN } from './abilities';

type Controls = Pick<CameraSession, 'setZoom' | 'setTorch' | 'setExposure' | 'focusAt'>;

const AUTOMATIC: ManualExposure = { iso: null, shutterSec: null, evBias: 0 };

export function createControls(
  controller: CameraController,
  view: () => PreviewView | null,
  closed: AbortSignal,
): Controls {
  let isLocked = false;

  /** Android rejects a change that a newer one overtook, as happens all through a pinch, or that a close cut short. */
  function newestCounts<Value>(apply: (value: Value) => Promise<unknown>) {
    let calls = 0;
    return async (value: Value) => {
      const call = ++calls;
      try {
        await apply(value);
      } catch (failure) {
        if (call === calls && !closed.aborted) throw failure;
      }
    };
  }

  return {
    setZoom: newestCounts((factor) => controller.setZoom(factor)),
    setTorch: newestCounts((on) => controller.setTorchMode(on ? 'on' : 'off')),

    setExposure: newestCounts((exposure) => {
      const { iso, shutterSec, evBias } = exposure ?? AUTOMATIC;
      const locks = iso !== null && shutterSec !== null;
      const changesMode = locks !== isLocked;
      isLocked = locks;
      // The camera runs these in order, so asking all at once keeps a later change from slipping between them.
      return Promise.all([
        // The way back to automatic. It also ends an earlier tap, whose timer would undo a lock.
        changesMode ? controller.resetFocus() : Promise.resolve(),
        controller.setExposureBias(nativeBias(evBias, controller.device)),
        locks ? controller.setExposureLocked(shutterSec, iso) : Promise.resolve(),
      ]);
    }),

    async focusAt({ x, y }) {
      const point = view()?.createMeteringPoint(x, y);
      if (!point) return;
      // It rejects when the scene never settles or another tap follows, and neither is a fault.
      await controller.focusTo(point, isLocked ? { modes: ['AF'] } : {}).catch(() => undefined);
    },
  };
}

function nativeBias(ev: number, { minExposureBias, maxExposureBias }: CameraDevice): number {
  if (Platform.OS === 'ios') return ev;
  return Math.round((Math.abs(ev) / ANDROID_EV_SPAN) * (ev < 0 ? minExposureBias : maxExposureBias));
}
