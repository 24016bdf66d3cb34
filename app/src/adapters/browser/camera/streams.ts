export type Devices = Pick<MediaDevices, 'enumerateDevices' | 'getUserMedia'>;

export const UHD = { long: 3840, short: 2160 };
const FULL_HD = { long: 1920, short: 1080 };
/** Asking for more than a camera has gives its whole frame. A closer guess would crop it. */
const BEYOND_ANY_CAMERA = 4096;

export function stopTracks(stream: MediaStream) {
  for (const track of stream.getTracks()) track.stop();
}

/** They have no ids until the user has allowed one. */
async function listCameras(devices: Devices): Promise<Partial<InputDeviceInfo>[]> {
  return (await devices.enumerateDevices()).filter(({ kind, deviceId }) => kind === 'videoinput' && deviceId);
}

/** Left to the browser, since listing cameras is slow. On a computer it gives the user's preferred one. */
export const BACK_CAMERA = { facingMode: 'environment' };

/** A computer's cameras face no way in particular, so any but the back one counts. */
export async function frontCamera(
  devices: Devices,
  backId: string | undefined,
): Promise<MediaTrackConstraints> {
  const others = (await listCameras(devices)).filter(({ deviceId }) => deviceId !== backId);
  const front = others.find((camera) => camera.getCapabilities?.().facingMode?.includes('user')) ?? others[0];
  return front ? { deviceId: { exact: front.deviceId } } : { facingMode: 'user' };
}

/** Whether opening a camera would show no prompt. */
export async function isCameraAllowed(devices: Devices): Promise<boolean> {
  if ((await listCameras(devices)).length > 0) return true;
  return (await navigator.permissions.query({ name: 'camera' })).state === 'granted';
}

/** Opens a camera at its full size. */
export async function openCamera(devices: Devices, which: MediaTrackConstraints): Promise<MediaStreamTrack> {
  const video = { ...which, width: BEYOND_ANY_CAMERA, height: BEYOND_ANY_CAMERA };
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
  return (await listCameras(devices)).length > 1;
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
