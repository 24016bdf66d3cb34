import { VisionCamera, type CameraDevice, type CameraDeviceFactory } from 'react-native-vision-camera';
import type { Facing } from '../../../ports/Camera';

export interface FoundCamera {
  device: CameraDevice;
  canSwitch: boolean;
}

let factory: CameraDeviceFactory | undefined;

/**
 * The plain lens on that side, or on the other where there is only one. An iPhone's
 * multi-lens cameras are passed over, since they allow no manual exposure.
 */
export async function findCamera(facing: Facing): Promise<FoundCamera | null> {
  factory ??= await VisionCamera.createDeviceFactory();
  const sides = { back: factory.getDefaultCamera('back'), front: factory.getDefaultCamera('front') };
  const device = sides[facing] ?? sides.back ?? sides.front;
  return device ? { device, canSwitch: Boolean(sides.back && sides.front) } : null;
}
