import { useEffect, useEffectEvent, useMemo, useRef } from 'react';
import { Platform, StyleSheet, useWindowDimensions } from 'react-native';
import { callback } from 'react-native-nitro-modules';
import {
  NativePreviewView,
  useOrientation,
  usePreviewOutput,
  type CameraOrientation,
  type PreviewView,
} from 'react-native-vision-camera';
import type { Orientation } from '../../../domain/media';
import type { CameraProblem, CameraSession, PreviewProps } from '../../../ports/Camera';
import { runCamera } from './runCamera';
import { useMicrophone } from './useMicrophone';

const UPRIGHT_FRAME = { photo: 3 / 4, video: 9 / 16 };

/** A phone turned clockwise is `right` on iOS and `left` on Android. */
function clockwiseDegrees(orientation: CameraOrientation): number {
  const [right, left] = Platform.OS === 'ios' ? [90, 270] : [270, 90];
  return { up: 0, right, down: 180, left }[orientation];
}

export function Preview({ setup, ...props }: PreviewProps) {
  const output = usePreviewOutput();
  const view = useRef<PreviewView>(null);
  const hybridRef = useMemo(() => callback((native: PreviewView) => void (view.current = native)), []);

  const screen = useOrientation('interface') ?? 'up';
  // A phone that has lain flat since the camera opened has no orientation of its own.
  const held = useOrientation('device') ?? screen;
  const turn = ((clockwiseDegrees(held) - clockwiseDegrees(screen) + 360) % 360) as Orientation;
  const lastHeld = useRef(held);
  const onOrientation = useEffectEvent(props.onOrientation);
  useEffect(() => {
    lastHeld.current = held;
    onOrientation(turn);
  }, [held, turn]);

  const { width, height } = useWindowDimensions();
  const aspectRatio = UPRIGHT_FRAME[setup.mode] ** (width > height ? -1 : 1);
  const onAspectRatio = useEffectEvent(props.onAspectRatio);
  useEffect(() => {
    onAspectRatio(aspectRatio);
  }, [aspectRatio]);

  const microphone = useMicrophone();
  const audio = setup.audio && !microphone.isBusy;
  const { facing, mode, hdr, uhd } = setup;
  const onSession = useEffectEvent(props.onSession);
  const onProblem = useEffectEvent(props.onProblem);
  useEffect(() => {
    const closer = new AbortController();
    let reported: CameraSession | null = null;
    const reportSession = (session: CameraSession | null) => {
      if (!closer.signal.aborted && session !== reported) onSession((reported = session));
    };
    const reportProblem = (problem: CameraProblem) => {
      if (!closer.signal.aborted) onProblem(problem);
    };
    runCamera({
      setup: { facing, mode, hdr, uhd, audio },
      viewfinder: { output, view: () => view.current, held: () => lastHeld.current },
      closed: closer.signal,
      onSession: reportSession,
      onProblem: reportProblem,
      ...microphone.listeners,
    }).catch(() => reportProblem('failed'));
    return () => {
      reportSession(null);
      closer.abort();
    };
  }, [output, facing, mode, hdr, uhd, audio, microphone.listeners]);

  return (
    <NativePreviewView
      style={StyleSheet.absoluteFill}
      previewOutput={output}
      hybridRef={hybridRef}
      resizeMode="contain"
      // Android's default surface is neither clipped nor moved with the views around it.
      implementationMode="compatible"
    />
  );
}
