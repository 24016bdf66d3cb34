import { observer } from 'mobx-react-lite';
import { StyleSheet, View } from 'react-native';
import { useStores } from '../../stores/useStores';
import { haptics } from '../../ui/haptics';
import { Tappable } from '../../ui/Tappable';
import { measure, overPicture, radius, space, useColors } from '../../ui/theme';
import { Label } from './Label';

const MODES = [
  { mode: 'photo', label: 'Photo' },
  { mode: 'video', label: 'Video' },
] as const;

export const ModeSwitch = observer(function ModeSwitch() {
  const { committed, controls } = useStores().capture;
  const colors = useColors();
  return (
    <View role="radiogroup" aria-label="Mode" style={styles.group}>
      {MODES.map(({ mode, label }) => (
        <Tappable
          key={mode}
          role="radio"
          label={label}
          aria-checked={mode === controls.mode}
          disabled={committed}
          onPress={() => {
            haptics.tick();
            controls.choose({ mode });
          }}
          style={styles.target}
        >
          <View style={[styles.segment, mode === controls.mode && { backgroundColor: colors.raised }]}>
            <Label active={mode === controls.mode}>{label}</Label>
          </View>
        </Tappable>
      ))}
    </View>
  );
});

const styles = StyleSheet.create({
  group: {
    flexDirection: 'row',
    alignSelf: 'center',
    borderRadius: radius.pill,
    backgroundColor: overPicture.scrim,
  },
  target: { height: measure.target, padding: space.xs + space.hair, borderRadius: radius.pill },
  segment: { flex: 1, justifyContent: 'center', paddingHorizontal: space.lg, borderRadius: radius.pill },
});
