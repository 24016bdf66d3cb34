import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { useStores } from '../../stores/useStores';
import { duration, easing } from '../../ui/motion';

/** Turns its content against the phone, whose screen stays in portrait. */
export const Upright = observer(function Upright({ children }: { children: ReactNode }) {
  const { orientation } = useStores().capture.viewfinder;
  const degrees = orientation === 270 ? 90 : -orientation;
  const turned = useAnimatedStyle(() => ({
    transform: [{ rotate: withTiming(`${degrees}deg`, { duration: duration.sheet, easing }) }],
  }));
  return <Animated.View style={turned}>{children}</Animated.View>;
});
