import { cubicBezier, Easing, useReducedMotion } from 'react-native-reanimated';

export const duration = { press: 100, fade: 150, sheet: 250, viewer: 300 };

const CURVE = [0.2, 0, 0, 1] as const;
export const easing = Easing.bezier(...CURVE);
const transitionTimingFunction = cubicBezier(...CURVE);

/** The style that eases an `Animated.View` between the values of these properties. */
export function useEased<const Property extends string>(transitionProperty: Property[], ms: number) {
  return { transitionProperty, transitionDuration: useReducedMotion() ? 0 : ms, transitionTimingFunction };
}

/** A spring without bounce, for the end of a gesture. */
export const settle = { duration: duration.viewer, dampingRatio: 1 };
