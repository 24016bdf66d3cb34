import { useRef, useState } from 'react';
import { StyleSheet, View, type GestureResponderEvent } from 'react-native';
import { haptics } from './haptics';
import { measure, radius, useColors } from './theme';

const KNOB = 28;
const KEY_STEPS: Record<string, number> = {
  ArrowRight: 1,
  ArrowUp: 1,
  ArrowLeft: -1,
  ArrowDown: -1,
  PageUp: 10,
  PageDown: -10,
  End: Infinity,
  Home: -Infinity,
};

interface Props {
  label: string;
  value: number;
  min: number;
  max: number;
  /** What a screen reader says for the value. */
  valueText: string;
  onChange: (value: number) => void;
}

/** Over whole numbers. */
export function Slider({ label, value, min, max, valueText, onChange }: Props) {
  const colors = useColors();
  const [width, setWidth] = useState(0);
  const leftEdge = useRef(0);
  const lastStop = max - min;
  const stop = value - min;
  const filled = `${lastStop && (stop / lastStop) * 100}%` as const;

  function moveTo(wanted: number) {
    const next = Math.min(Math.max(Math.round(wanted), 0), lastStop);
    if (next === stop) return;
    haptics.tick();
    onChange(min + next);
  }

  function follow({ nativeEvent }: GestureResponderEvent) {
    moveTo(((nativeEvent.pageX - leftEdge.current - KNOB / 2) / (width - KNOB)) * lastStop);
  }

  return (
    <View
      accessible
      focusable
      accessibilityRole="adjustable"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={lastStop}
      aria-valuenow={stop}
      aria-valuetext={valueText}
      accessibilityActions={[{ name: 'increment' }, { name: 'decrement' }]}
      onAccessibilityAction={({ nativeEvent }) =>
        moveTo(stop + (nativeEvent.actionName === 'increment' ? 1 : -1))
      }
      onKeyDown={(event) => {
        const steps = KEY_STEPS[event.nativeEvent.key];
        if (!steps) return;
        event.preventDefault();
        moveTo(stop + steps);
      }}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      onStartShouldSetResponder={() => true}
      onResponderTerminationRequest={() => false}
      onResponderGrant={(event) => {
        leftEdge.current = event.nativeEvent.pageX - event.nativeEvent.locationX;
        follow(event);
      }}
      onResponderMove={follow}
      style={styles.target}
    >
      <View style={[styles.track, { backgroundColor: colors.outline }]}>
        <View style={[styles.track, { width: filled, backgroundColor: colors.text }]} />
        <View
          style={[styles.knob, { left: filled, backgroundColor: colors.text, borderColor: colors.page }]}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  target: {
    height: measure.target,
    justifyContent: 'center',
    paddingHorizontal: KNOB / 2,
    cursor: 'pointer',
  },
  track: { height: 4, justifyContent: 'center', borderRadius: radius.pill, pointerEvents: 'none' },
  knob: {
    position: 'absolute',
    width: KNOB,
    height: KNOB,
    marginLeft: -KNOB / 2,
    borderWidth: 3,
    borderRadius: radius.pill,
  },
});
