import { Easing } from 'react-native-reanimated';

export const duration = { press: 100, fade: 150, sheet: 250, viewer: 300 };
export const easing = Easing.bezier(0.2, 0, 0, 1);

/** A spring without bounce, for the end of a gesture. */
export const settle = { duration: duration.viewer, dampingRatio: 1 };
