import { StyleSheet, View } from 'react-native';
import { PROJECT_COLORS } from '../../domain/project';
import { Dot } from '../../ui/Dot';
import { Tappable } from '../../ui/Tappable';
import { Text } from '../../ui/Text';
import { measure, radius, space, useColors } from '../../ui/theme';

const PRESETS = Object.entries(PROJECT_COLORS);
// Two halves, so that a narrow sheet wraps into even rows.
const HALVES = [PRESETS.slice(0, PRESETS.length / 2), PRESETS.slice(PRESETS.length / 2)];

export function ColorPicker({ value, onChange }: { value: string; onChange: (color: string) => void }) {
  const colors = useColors();
  return (
    <View style={styles.field}>
      <Text variant="label" tone="secondary" aria-hidden>
        Colour
      </Text>
      <View role="radiogroup" aria-label="Colour" style={styles.swatches}>
        {HALVES.map((half, index) => (
          <View key={index} style={styles.half}>
            {half.map(([name, color]) => (
              <Tappable
                key={name}
                role="radio"
                label={name}
                aria-checked={color === value}
                onPress={() => onChange(color)}
                style={[styles.swatch, color === value && { borderColor: colors.text }]}
              >
                <Dot color={color} size={36} />
              </Tappable>
            ))}
          </View>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: space.xs },
  swatches: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  half: { flexGrow: 1, flexDirection: 'row', justifyContent: 'space-around', gap: space.sm },
  swatch: {
    width: measure.target,
    height: measure.target,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderColor: 'transparent',
    borderRadius: radius.pill,
  },
});
