import { StyleSheet, View } from 'react-native';
import { Row, type RowProps } from './Row';
import { radius, useColors } from './theme';

interface Props extends Pick<RowProps, 'label' | 'detail' | 'glyph' | 'disabled'> {
  on: boolean;
  onChange: (on: boolean) => void;
}

/** The whole row is the switch, which gives a thumb a far larger target than the knob. */
export function SwitchRow({ on, onChange, ...props }: Props) {
  const colors = useColors();
  return (
    <Row
      role="switch"
      aria-checked={on}
      onPress={() => onChange(!on)}
      trailing={
        <View style={[styles.track, on && styles.on, { backgroundColor: on ? colors.link : colors.outline }]}>
          <View style={[styles.knob, { backgroundColor: colors.page }]} />
        </View>
      }
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  track: { width: 50, padding: 3, borderRadius: radius.pill },
  on: { alignItems: 'flex-end' },
  knob: { width: 24, height: 24, borderRadius: radius.pill },
});
