import { reaction } from 'mobx';
import { useEffect } from 'react';
import { StyleSheet } from 'react-native';
import Animated, {
  ReduceMotion,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { useStores } from '../../stores/useStores';
import { overPicture } from '../../ui/theme';

const BLINK = { duration: 80, reduceMotion: ReduceMotion.Never };

/** Dims the preview for an instant at each shot. */
export function Blink() {
  const { capture } = useStores();
  const dim = useSharedValue(0);
  useEffect(() => {
    const blink = () => {
      dim.set(1);
      dim.set(withTiming(0, BLINK));
    };
    return reaction(() => capture.shotsFired, blink);
  }, [capture, dim]);
  const dimmed = useAnimatedStyle(() => ({ opacity: Math.ceil(dim.get()) }));
  return <Animated.View style={[StyleSheet.absoluteFill, { backgroundColor: overPicture.scrim }, dimmed]} />;
}
