import { observer } from 'mobx-react-lite';
import { useEffect, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';
import { fitInside } from '../../domain/geometry';
import type { MediaItem } from '../../domain/media';
import type { PreviewProps } from '../../ports/Camera';
import { useStores } from '../../stores/useStores';
import { overPicture, radius } from '../../ui/theme';
import { MediaImage } from '../shared/MediaImage';
import { Blink } from './Blink';
import { DECK_HEIGHT } from './ControlDeck';
import { FocusAndZoom } from './FocusAndZoom';
import { Label } from './Label';
import { TOP_BAR_HEIGHT } from './TopBar';
import { Upright } from './Upright';

/** The largest place for the whole frame, and as clear of the controls as its shape allows. */
function useFramePlace(aspectRatio: number) {
  const screen = useSafeAreaFrame();
  const insets = useSafeAreaInsets();
  const room = { width: screen.width - insets.left - insets.right, height: screen.height - insets.top };
  const size = fitInside({ width: aspectRatio, height: 1 }, room);
  const spare = room.height - size.height;
  const between = spare - TOP_BAR_HEIGHT - DECK_HEIGHT - insets.bottom;
  return { ...size, top: spare < TOP_BAR_HEIGHT ? spare / 2 : TOP_BAR_HEIGHT + Math.max(0, between / 2) };
}

/** The preview and what is drawn over it. The camera runs while this is mounted. */
export const LiveView = observer(function LiveView({ overlay }: { overlay: MediaItem | null }) {
  const { capture, ports, settings } = useStores();
  const { countdown, viewfinder } = capture;
  const listeners = useMemo<Omit<PreviewProps, 'setup'>>(
    () => ({
      onSession: (session) => viewfinder.connect(session),
      onProblem: (problem) => viewfinder.report({ problem }),
      onAspectRatio: (aspectRatio) => viewfinder.report({ aspectRatio }),
      onOrientation: (orientation) => viewfinder.report({ orientation }),
    }),
    [viewfinder],
  );
  useEffect(() => () => viewfinder.connect(null), [viewfinder]);

  return (
    <View style={[styles.frame, useFramePlace(viewfinder.aspectRatio)]}>
      <ports.camera.Preview setup={viewfinder.setup} {...listeners} />
      {overlay && <MediaImage item={overlay} file="shown" contentFit="contain" style={styles.overlay} />}
      {settings.current.cameraGrid && (
        <View testID="camera-grid" style={StyleSheet.absoluteFill}>
          <View style={[styles.thirds, styles.columns]} />
          <View style={[styles.thirds, styles.rows]} />
        </View>
      )}
      <Blink />
      {countdown.running && (
        <View style={styles.centre}>
          <Upright>
            <View accessible role="timer" aria-live="assertive" style={styles.countdown}>
              <Label digits style={styles.seconds}>
                {countdown.secondsLeft}
              </Label>
            </View>
          </Upright>
        </View>
      )}
      <FocusAndZoom />
    </View>
  );
});

const styles = StyleSheet.create({
  frame: { position: 'absolute', alignSelf: 'center', overflow: 'hidden' },
  overlay: { position: 'absolute', inset: 0, opacity: 0.35 },
  thirds: { position: 'absolute', borderColor: 'rgba(255, 255, 255, 0.55)' },
  columns: { left: '33.3%', width: '33.4%', height: '100%', borderLeftWidth: 1, borderRightWidth: 1 },
  rows: { top: '33.3%', height: '33.4%', width: '100%', borderTopWidth: 1, borderBottomWidth: 1 },
  centre: { position: 'absolute', inset: 0, alignItems: 'center', justifyContent: 'center' },
  countdown: {
    width: 128,
    height: 128,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    backgroundColor: overPicture.scrim,
  },
  seconds: { fontSize: 64, lineHeight: 76 },
});
