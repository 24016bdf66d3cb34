import { StyleSheet, View } from 'react-native';
import { PROJECT_COLORS } from '../../domain/project';
import { Swatches } from '../../ui/Swatches';
import { Text } from '../../ui/Text';
import { space } from '../../ui/theme';

const PRESETS = Object.entries(PROJECT_COLORS);

export function ColorPicker(choice: { value: string; onChange: (color: string) => void }) {
  return (
    <View style={styles.field}>
      <Text variant="label" tone="secondary" aria-hidden>
        Colour
      </Text>
      {/* In two halves, so that a narrow sheet wraps into even rows. */}
      <View role="radiogroup" aria-label="Colour" style={styles.halves}>
        <Swatches choices={PRESETS.slice(0, PRESETS.length / 2)} {...choice} />
        <Swatches choices={PRESETS.slice(PRESETS.length / 2)} {...choice} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: space.xs },
  halves: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
});
