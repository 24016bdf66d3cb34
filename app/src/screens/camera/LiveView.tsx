import { observer } from 'mobx-react-lite';
import { useDeferredValue, useEffect, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import type { MediaItem } from '../../domain/media';
import type { PreviewProps } from '../../ports/Camera';
import { useStores } from '../../stores/useStores';
import { overPicture, radius } from '../../ui/theme';
import { MediaImage } from '../shared/MediaImage';
import { Blink } from './Blink';
import { FocusAndZoom } from './FocusAndZoom';
import { Label } from './Label';
import { Upright } from './Upright';
import { useFramePlace } from './useFramePlace';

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

  // Setting them up is slow, so the preview goes first.
  const takesGestures = useDeferredValue(true, false);
  const place = useFramePlace(viewfinder.aspectRatio);
  const { width, height } = place;
  const sizeAsHeld = viewfinder.orientation % 180 ? { width: height, height: width } : { width, height };

  return (
    <View style={[styles.frame, place]}>
      <ports.camera.Preview setup={viewfinder.setup} {...listeners} />
      {overlay && (
        <View style={styles.centre}>
          <Upright>
            <MediaImage
              item={overlay}
              file="shown"
              contentFit="contain"
              style={[styles.overlay, sizeAsHeld]}
            />
          </Upright>
        </View>
      )}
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
      {takesGestures && <FocusAndZoom />}
    </View>
  );
});

const styles = StyleSheet.create({
  frame: { position: 'absolute', alignSelf: 'center', overflow: 'hidden' },
  overlay: { opacity: 0.35 },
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
