import pLimit from 'p-limit';
import { useEffect, useEffectEvent, useRef } from 'react';
import type { Camera, CameraAbilities, CameraProblem, PreviewProps } from '../../../ports/Camera';
import type { Files } from '../../../ports/Files';
import { createDarkroom } from './createDarkroom';
import { openSession } from './openSession';
import { CLIP } from './recordClip';
import { isCameraAllowed, stopTracks, type Devices } from './streams';
import { abilitiesOf } from './trackControls';
import { withHeadStart } from './withHeadStart';

const PROBLEMS: Record<string, CameraProblem> = {
  NotAllowedError: 'denied',
  SecurityError: 'denied',
  NotFoundError: 'missing',
  NotReadableError: 'busy',
};

const problemOf = (failure: unknown) => PROBLEMS[(failure as Error).name] ?? 'failed';

export function createBrowserCamera(devices: Devices, files: Files): Camera {
  const darkroom = createDarkroom();
  const cameras = withHeadStart(devices);
  // Many cameras cannot be opened twice, so each use waits for the last to let go.
  const withCamera = pLimit(1);
  let mainAbilities: CameraAbilities | null = null;

  /** Runs the camera in `host` until the signal is aborted. */
  async function run(host: Element, props: PreviewProps, signal: AbortSignal) {
    signal.throwIfAborted();
    const feed = await cameras.open(props.setup.facing);
    const { track, video } = feed;
    const { session, close } = await openSession({ devices, files, darkroom }, feed, props.setup);
    try {
      if (props.setup.facing === 'back') mainAbilities = session.abilities;
      signal.throwIfAborted();
      const measure = () =>
        video.videoHeight > 0 && props.onAspectRatio(video.videoWidth / video.videoHeight);
      video.addEventListener('resize', measure, { signal });
      track.addEventListener('ended', () => props.onProblem('failed'), { signal });
      measure();
      host.replaceChildren(video);
      props.onSession(session);
      await new Promise((resolve) => signal.addEventListener('abort', resolve));
    } finally {
      await close();
    }
  }

  // A page turns with its device and its frames arrive upright, so there is no orientation to report.
  function Preview(props: PreviewProps) {
    const host = useRef<HTMLDivElement>(null);
    const start = useEffectEvent((element: Element) => {
      const running = new AbortController();
      withCamera(run, element, props, running.signal).catch((failure: unknown) => {
        if (!running.signal.aborted) props.onProblem(problemOf(failure));
      });
      return () => {
        running.abort();
        props.onSession(null);
      };
    });
    const { facing, mode, hdr, uhd, audio } = props.setup;
    useEffect(() => (host.current ? start(host.current) : undefined), [facing, mode, hdr, uhd, audio]);
    return <div ref={host} aria-hidden style={{ position: 'absolute', inset: 0 }} />;
  }

  const lookAtMainCamera = () =>
    withCamera(async () => {
      const { track, canSwitch } = await cameras.open('back');
      mainAbilities = abilitiesOf(track, canSwitch);
      track.stop();
    });

  /** A browser asks for a device only when it is opened. */
  async function tryOut(device: 'camera' | 'microphone') {
    if (device === 'microphone') stopTracks(await devices.getUserMedia({ audio: true }));
    else if (!(await isCameraAllowed(devices))) await lookAtMainCamera();
  }

  return {
    Preview,
    clipFormat: CLIP.format,
    async wake() {
      if (withCamera.activeCount === 0) await cameras.wake();
    },
    requestAccess: (device) =>
      tryOut(device).then(
        () => true,
        (failure: unknown) => problemOf(failure) !== 'denied',
      ),
    openSettings: () => Promise.resolve(false),
    async describe() {
      if (!mainAbilities && (await isCameraAllowed(devices))) await lookAtMainCamera().catch(() => undefined);
      return mainAbilities;
    },
  };
}
