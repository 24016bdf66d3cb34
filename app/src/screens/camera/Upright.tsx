import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';
import Animated from 'react-native-reanimated';
import { useStores } from '../../stores/useStores';
import { duration, useEased } from '../../ui/motion';

/** Turns its content against the phone, whose screen stays in portrait. */
export const Upright = observer(function Upright({ children }: { children: ReactNode }) {
  const { orientation } = useStores().capture.viewfinder;
  const degrees = orientation === 270 ? 90 : -orientation;
  const turning = useEased(['transform'], duration.sheet);
  return (
    <Animated.View style={{ transform: [{ rotate: `${degrees}deg` }], ...turning }}>{children}</Animated.View>
  );
});
