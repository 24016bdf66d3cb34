import { observer } from 'mobx-react-lite';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { dialStops, formatDial, RESTING, type Dial, type ExposureRanges } from '../../domain/exposure';
import { useStores } from '../../stores/useStores';
import { Slider } from '../../ui/Slider';
import { Tappable } from '../../ui/Tappable';
import { measure, radius, space, useColors } from '../../ui/theme';
import { Label } from './Label';

const DIALS: { dial: Dial; label: string }[] = [
  { dial: 'evBias', label: 'Exposure' },
  { dial: 'iso', label: 'ISO' },
  { dial: 'shutterSec', label: 'Shutter' },
];

export const ManualPanel = observer(function ManualPanel({ ranges }: { ranges: ExposureRanges }) {
  const { controls } = useStores().capture;
  const { exposure } = controls;
  const colors = useColors();
  const [picked, setPicked] = useState<Dial>('evBias');
  const offered = DIALS.filter(({ dial }) => dialStops(dial, ranges).length > 0);
  const shown = offered.find(({ dial }) => dial === picked) ?? offered[0];
  if (!shown) return null;

  const stops = dialStops(shown.dial, ranges);
  const position = exposure?.[shown.dial] ?? RESTING[shown.dial];
  const raised = { backgroundColor: colors.raised };

  function reading(dial: Dial) {
    const value = exposure?.[dial] ?? (dial === 'evBias' ? 0 : null);
    return value === null ? 'Auto' : formatDial(dial, value);
  }

  return (
    <View style={[styles.panel, { backgroundColor: colors.card }]}>
      <View role="radiogroup" aria-label="Manual control" style={styles.row}>
        {offered.map(({ dial, label }) => (
          <Tappable
            key={dial}
            role="radio"
            label={label}
            aria-checked={dial === shown.dial}
            onPress={() => setPicked(dial)}
            style={[styles.button, styles.wide, dial === shown.dial && raised]}
          >
            <Label variant="badge" style={{ color: colors.secondary }}>
              {label}
            </Label>
            <Label digits numberOfLines={1} active={!!exposure?.[dial]}>
              {reading(dial)}
            </Label>
          </Tappable>
        ))}
      </View>
      <View style={styles.row}>
        <View style={styles.wide}>
          <Slider
            label={shown.label}
            min={0}
            max={stops.length - 1}
            value={Math.max(
              0,
              stops.findLastIndex((stop) => stop <= position),
            )}
            valueText={reading(shown.dial)}
            onChange={(index) => controls.turn(shown.dial, stops[index] ?? position)}
          />
        </View>
        <Tappable
          label="Auto"
          disabled={!exposure}
          onPress={() => controls.choose({ exposure: null })}
          style={[styles.button, styles.auto, raised]}
        >
          <Label>Auto</Label>
        </Tappable>
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  panel: { gap: space.sm, padding: space.sm, borderRadius: radius.lg },
  row: { flexDirection: 'row', gap: space.sm },
  wide: { flex: 1 },
  button: {
    minHeight: measure.target,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.md,
  },
  auto: { paddingHorizontal: space.lg },
});
