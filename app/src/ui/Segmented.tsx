import { StyleSheet, View } from 'react-native';
import { Tappable } from './Tappable';
import { Text } from './Text';
import { measure, radius, space, useColors } from './theme';

interface Props<Value> {
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

export function Segmented<const Value>({ label, options, value, onChange }: Props<Value>) {
  const colors = useColors();
  return (
    <View role="radiogroup" aria-label={label} style={[styles.group, { backgroundColor: colors.card }]}>
      {options.map((option) => {
        const chosen = option.value === value;
        return (
          <Tappable
            key={option.label}
            role="radio"
            label={option.label}
            aria-checked={chosen}
            onPress={() => onChange(option.value)}
            style={styles.target}
          >
            <View style={[styles.segment, chosen && { backgroundColor: colors.text }]}>
              <Text variant="label" tone={chosen ? 'page' : 'text'} centered>
                {option.label}
              </Text>
            </View>
          </Tappable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { flexDirection: 'row', flexWrap: 'wrap', borderRadius: radius.md },
  target: { flexGrow: 1, minHeight: measure.target, padding: space.xs, borderRadius: radius.md },
  segment: { flexGrow: 1, justifyContent: 'center', padding: space.sm, borderRadius: radius.sm },
});
