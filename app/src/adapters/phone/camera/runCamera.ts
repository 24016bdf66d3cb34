import pLimit from 'p-limit';
import { Platform } from 'react-native';
import { VisionCamera, type CameraSession as NativeSession } from 'react-native-vision-camera';
import type { CameraSession, PreviewProps } from '../../../ports/Camera';
import { connect, type Connection } from './connect';
import { findCamera, type FoundCamera } from './findCamera';

interface Run extends Pick<PreviewProps, 'onSession' | 'onProblem'>, Omit<Connection, 'onShot'> {
  closed: AbortSignal;
  onMicrophoneBusy: () => void;
}

/** How long a closed camera stays on for shots that it has not yet delivered. */
const SHOT_PATIENCE_MS = 30_000;
/** Both systems bring the camera back from a passing interruption by themselves. */
const INTERRUPTION_PATIENCE_MS = 3000;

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
    else if (!run.closed.aborted) await keepOpen(camera, run).finally(releaseSession);
  });
}

/** On Android a session ends for good with its window, which a change of text size or language replaces. */
function releaseSession() {
  if (Platform.OS !== 'android') return;
  nativeSession?.dispose();
  nativeSession = undefined;
}

async function keepOpen(camera: FoundCamera, run: Run) {
  const closing = new Promise((resolve) => run.closed.addEventListener('abort', resolve));
  const native = (nativeSession ??= await VisionCamera.createCameraSession(false));
  const { onShot, shotsDelivered } = watchShots();
  let stopListening;
  try {
    const session = await connect(native, camera, { ...run, onShot });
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
  let patience: ReturnType<typeof setTimeout> | undefined;
  function onRunning() {
    clearTimeout(patience);
    patience = undefined;
    run.onSession(session);
  }
  const subscriptions = [
    native.addOnStartedListener(onRunning),
    native.addOnErrorListener(() => run.onProblem('failed')),
    // Android says this as soon as its error has gone, even if it still waits for the camera.
    native.addOnInterruptionEndedListener(() => native.isRunning && onRunning()),
    native.addOnInterruptionStartedListener((reason) => {
      run.onSession(null);
      if (reason === 'audio-device-in-use-by-another-client') run.onMicrophoneBusy();
      else if (reason !== 'video-device-not-available-in-background')
        patience ??= setTimeout(() => run.onProblem('busy'), INTERRUPTION_PATIENCE_MS);
    }),
  ];
  return () => {
    clearTimeout(patience);
    for (const subscription of subscriptions) subscription.remove();
  };
}

function watchShots() {
  let shots: Promise<unknown> = Promise.resolve();
  const onShot = (delivered: Promise<unknown>) => {
    shots = Promise.allSettled([shots, delivered]).then(() => undefined);
  };
  const shotsDelivered = () =>
    new Promise((resolve) => {
      const patience = setTimeout(resolve, SHOT_PATIENCE_MS);
      void shots.then(() => clearTimeout(patience)).then(resolve);
    });
  return { onShot, shotsDelivered };
}
