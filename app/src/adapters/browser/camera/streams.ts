import type { Facing } from '../../../ports/Camera';

export type Devices = Pick<MediaDevices, 'enumerateDevices' | 'getUserMedia'>;

export const UHD = { long: 3840, short: 2160 };
const FULL_HD = { long: 1920, short: 1080 };
/** Asking for more than a camera has gives its whole frame. A closer guess would crop it. */
const BEYOND_ANY_CAMERA = 4096;

export function stopTracks(stream: MediaStream) {
  for (const track of stream.getTracks()) track.stop();
}

/** A computer's cameras face no way in particular: its first counts as the back, and the next as the front. */
async function findCameras(devices: Devices): Promise<Record<Facing, string | undefined>> {
  const cameras = (await devices.enumerateDevices()).filter(({ kind }) => kind === 'videoinput');
  const faces = (way: string) => (camera: Partial<InputDeviceInfo>) =>
    camera.getCapabilities?.().facingMode?.includes(way);
  const back = cameras.find(faces('environment')) ?? cameras[0];
  const others = cameras.filter((camera) => camera !== back);
  return { back: back?.deviceId, front: (others.find(faces('user')) ?? others[0])?.deviceId };
}

/** Whether opening a camera would show no prompt. */
export async function isCameraAllowed(devices: Devices): Promise<boolean> {
  if ((await findCameras(devices)).back) return true;
  return (await navigator.permissions.query({ name: 'camera' })).state === 'granted';
}

/** Opens a camera at its full size. */
export async function openCamera(devices: Devices, facing: Facing): Promise<MediaStreamTrack> {
  // Cameras have no ids until the user has allowed one.
  const id = (await findCameras(devices))[facing];
  const video = {
    ...(id ? { deviceId: { exact: id } } : { facingMode: facing === 'back' ? 'environment' : 'user' }),
    width: BEYOND_ANY_CAMERA,
    height: BEYOND_ANY_CAMERA,
  };
  const zooming = { ...video, zoom: true };
  const stream = await devices.getUserMedia({ video: zooming }).catch(async (failure: unknown) => {
    // Zoom is a permission of its own, and its refusal fails the whole request.
    if (await isCameraAllowed(devices)) return devices.getUserMedia({ video });
    throw failure;
  });
  const [track] = stream.getVideoTracks();
  if (!track) throw new DOMException('The stream holds no video', 'NotFoundError');
  return track;
}

export async function hasFrontCamera(devices: Devices): Promise<boolean> {
  return (await findCameras(devices)).front !== undefined;
}

export function sizeForClips(track: MediaStreamTrack, uhd: boolean): Promise<void> {
  const { long, short } = uhd ? UHD : FULL_HD;
  const { width, height } = track.getCapabilities();
  const portrait = (height?.max ?? 0) > (width?.max ?? 0);
  return track.applyConstraints({
    width: portrait ? short : long,
    height: portrait ? long : short,
    frameRate: 30,
  });
}
