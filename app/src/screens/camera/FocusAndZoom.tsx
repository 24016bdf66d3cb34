import { useEffect, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  GestureDetector,
  useCompetingGestures,
  usePinchGesture,
  useTapGesture,
} from 'react-native-gesture-handler';
import type { Point } from '../../domain/geometry';
import { useStores } from '../../stores/useStores';
import { overPicture, radius } from '../../ui/theme';

const MARK = 72;
const MARK_MS = 1200;

/** Takes the taps and pinches on the preview. */
export function FocusAndZoom() {
  const { controls, viewfinder } = useStores().capture;
  const [mark, setMark] = useState<Point | null>(null);
  useEffect(() => {
    if (!mark) return;
    const timer = setTimeout(() => setMark(null), MARK_MS);
    return () => clearTimeout(timer);
  }, [mark]);

  const zoomBefore = useRef(1);
  const pinch = usePinchGesture({
    testID: 'zoom',
    disableReanimated: true,
    onActivate: () => {
      zoomBefore.current = controls.zoom;
    },
    onUpdate: ({ scale }) => controls.choose({ zoom: zoomBefore.current * scale }),
  });
  const tap = useTapGesture({
    testID: 'focus',
    disableReanimated: true,
    maxDistance: 10,
    onActivate: ({ x, y }) => {
      const session = viewfinder.live?.session;
      if (!session?.abilities.focus) return;
      setMark({ x, y });
      // A newer tap cancels this one, and a camera that finds no focus shows it in the preview.
      session.focusAt({ x, y }).catch(() => undefined);
    },
  });

  return (
    <GestureDetector gesture={useCompetingGestures(pinch, tap)}>
      <View collapsable={false} style={StyleSheet.absoluteFill}>
        {mark && <View testID="focus-mark" style={[styles.mark, { left: mark.x, top: mark.y }]} />}
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  mark: {
    position: 'absolute',
    width: MARK,
    height: MARK,
    margin: -MARK / 2,
    borderWidth: 2,
    borderColor: overPicture.active,
    borderRadius: radius.md,
    pointerEvents: 'none',
  },
});
