import pLimit from 'p-limit';
import { VisionCamera, type CameraSession as NativeSession } from 'react-native-vision-camera';
import type { CameraSession, CameraSetup, PreviewProps } from '../../../ports/Camera';
import { connect, type Viewfinder } from './connect';
import { findCamera, type FoundCamera } from './findCamera';

interface Run extends Pick<PreviewProps, 'onSession' | 'onProblem'> {
  setup: CameraSetup;
  viewfinder: Viewfinder;
  closed: AbortSignal;
  onMicrophoneBusy: () => void;
}

/** How long a closed camera stays on for shots that it has not yet delivered. */
const SHOT_PATIENCE_MS = 30_000;

// Android's sessions all share one camera, so a run that ended late would cut off the next.
const inTurn = pLimit(1);
let nativeSession: NativeSession | undefined;

/**
 * Runs the camera until `closed`. This is not VisionCamera's own component, which mirrors all its
 * outputs alike and drops a shot under way when it unmounts.
 */
export function runCamera(run: Run): Promise<void> {
  return inTurn(async () => {
    const camera = await findCamera(run.setup.facing);
    if (!camera) run.onProblem('missing');
    else if (VisionCamera.cameraPermissionStatus !== 'authorized') run.onProblem('denied');
    else if (!run.closed.aborted) await keepOpen(camera, run);
  });
}

async function keepOpen(camera: FoundCamera, run: Run) {
  const closing = new Promise((resolve) => run.closed.addEventListener('abort', resolve));
  const native = (nativeSession ??= await VisionCamera.createCameraSession(false));
  let stopListening;
  try {
    const { session, shotsDelivered } = watchShots(await connect(native, camera, run));
    stopListening = listen(native, session, run);
    await native.start();
    // Android has only begun to open the camera, and tells the listener when it has.
    if (native.isRunning) run.onSession(session);
    await closing;
    await shotsDelivered();
  } finally {
    stopListening?.();
    await native.stop();
    await native.configure([]);
  }
}

function listen(native: NativeSession, session: CameraSession, run: Run): () => void {
  const subscriptions = [
    native.addOnStartedListener(() => run.onSession(session)),
    native.addOnErrorListener(() => run.onProblem('failed')),
    native.addOnInterruptionEndedListener(() => run.onSession(session)),
    native.addOnInterruptionStartedListener((reason) => {
      run.onSession(null);
      if (reason === 'audio-device-in-use-by-another-client') run.onMicrophoneBusy();
      else if (reason !== 'video-device-not-available-in-background') run.onProblem('busy');
    }),
  ];
  return () => subscriptions.forEach((subscription) => subscription.remove());
}

function watchShots(unwatched: CameraSession) {
  let shots: Promise<unknown> = Promise.resolve();
  const session: CameraSession = {
    ...unwatched,
    takePhoto(request) {
      const shot = unwatched.takePhoto(request);
      shots = Promise.allSettled([shots, shot]).then(() => undefined);
      return shot;
    },
  };
  const shotsDelivered = () =>
    new Promise((resolve) => {
      const patience = setTimeout(resolve, SHOT_PATIENCE_MS);
      void shots.then(() => clearTimeout(patience)).then(resolve);
    });
  return { session, shotsDelivered };
}
