import { Platform } from 'react-native';
import type {
  CameraOrientation,
  CameraPreviewOutput,
  CameraSession as NativeSession,
  PreviewView,
} from 'react-native-vision-camera';
import type { CameraSession, CameraSetup } from '../../../ports/Camera';
import { writing } from '../files/writing';
import { abilitiesOf } from './abilities';
import { createVideoOutput, startClip } from './clips';
import { createControls } from './controls';
import type { FoundCamera } from './findCamera';
import { createPhotoOutput, storeUltraHdr, storeUpright } from './photos';

/** What the mounted preview lends to a running camera. */
interface Viewfinder {
  output: CameraPreviewOutput;
  view: () => PreviewView | null;
  held: () => CameraOrientation;
}

export interface Connection {
  setup: CameraSetup;
  viewfinder: Viewfinder;
  /** The camera must stay on until `delivered` settles, but not while the shot is stored. */
  onShot: (delivered: Promise<unknown>) => void;
  onSilentClip: (over: Promise<unknown>) => void;
}

/** Connects a camera to the viewfinder, and to the one output that its mode needs. */
export async function connect(
  native: NativeSession,
  camera: FoundCamera,
  { setup, viewfinder, onShot, onSilentClip }: Connection,
): Promise<CameraSession> {
  const { device } = camera;
  const output = setup.mode === 'photo' ? createPhotoOutput(setup.hdr) : createVideoOutput(setup);
  const wantsUltraHdr = setup.mode === 'photo' && setup.hdr && device.supportsPhotoHDR;
  let isUltraHdr = false;

  const [controller] = await native.configure(
    [
      {
        input: device,
        // The front camera shows a mirror, as people expect, and stores what is really there.
        outputs: [
          { output: viewfinder.output, mirrorMode: 'auto' },
          { output, mirrorMode: 'off' },
        ],
        constraints: [
          ...(wantsUltraHdr ? [{ photoHDR: true }] : []),
          { resolutionBias: output },
          { resolutionBias: viewfinder.output },
        ],
        initialZoom: 1,
        initialExposureBias: 0,
        // A constraint that cannot be met is dropped without a word.
        onSessionConfigSelected: (config) => (isUltraHdr = wantsUltraHdr && config.isPhotoHDREnabled),
      },
    ],
    { allowHapticsAndSystemSoundsPlayback: true },
  );
  if (!controller) throw new Error('The camera gave no controller');
  // An iPhone's camera remembers a manual exposure from one session to the next.
  if (device.supportsExposureLocking) await controller.resetFocus();

  function expose<Shot>(capture: () => Promise<Shot>) {
    const delivered = writing(capture);
    onShot(delivered);
    return delivered;
  }

  return {
    abilities: abilitiesOf(camera, controller),
    ...createControls(controller, viewfinder.view),

    async takePhoto(request) {
      if (!('capturePhoto' in output)) throw new Error('The camera is set up for video');
      output.outputOrientation = viewfinder.held();
      const settings = { flashMode: request.flash };
      const size = isUltraHdr
        ? await storeUltraHdr(await expose(() => output.capturePhotoToFile(settings, {})), request)
        : await storeUpright(await expose(() => output.capturePhoto(settings, {})), request);
      return { ...size, hdr: Platform.OS === 'ios' ? setup.hdr : isUltraHdr };
    },

    async startRecording(request) {
      if (!('createRecorder' in output)) throw new Error('The camera is set up for photos');
      output.outputOrientation = viewfinder.held();
      const starting = startClip(output, request);
      if (!setup.audio) onSilentClip(Promise.allSettled([starting.then(({ finished }) => finished)]));
      return { ...(await starting), hasAudio: setup.audio };
    },
  };
}
