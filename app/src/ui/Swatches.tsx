import { StyleSheet, View } from 'react-native';
import { Dot } from './Dot';
import { Tappable } from './Tappable';
import { measure, radius, space, useColors } from './theme';

interface Props {
  choices: [name: string, color: string][];
  value: string;
  onChange: (color: string) => void;
}

export function Swatches({ choices, value, onChange }: Props) {
  const colors = useColors();
  return (
    <View style={styles.row}>
      {choices.map(([name, color]) => (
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
  );
}

const styles = StyleSheet.create({
  row: { flexGrow: 1, flexDirection: 'row', justifyContent: 'space-around', gap: space.sm },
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
