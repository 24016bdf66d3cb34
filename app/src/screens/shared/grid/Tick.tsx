import Check from 'lucide-react-native/icons/check';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../../../ui/Icon';
import { overPicture, radius, useColors } from '../../../ui/theme';

export function Tick({ on, onPicture }: { on: boolean; onPicture?: boolean }) {
  const colors = useColors();
  const edge = onPicture ? overPicture.text : on ? colors.link : colors.outline;
  return (
    <View
      style={[
        styles.tick,
        onPicture && styles.shaded,
        { borderColor: edge },
        on && { backgroundColor: colors.link },
      ]}
    >
      {on && <Icon glyph={Check} tone="page" size={16} />}
    </View>
  );
}

const styles = StyleSheet.create({
  tick: {
    width: 24,
    height: 24,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderRadius: radius.pill,
  },
  shaded: { backgroundColor: 'rgba(0, 0, 0, 0.3)' },
});
