import { StyleSheet, View } from 'react-native';
import { ActionButton, type Action } from './ActionButton';
import { measure, space } from './theme';

export const ACTION_BAR_HEIGHT = 64;

/** A row of actions within the thumb's reach. */
export function ActionBar({ actions }: { actions: (Action | false)[] }) {
  return (
    <View style={styles.bar}>
      {actions.map(
        (action) => action && <ActionButton key={action.label} {...action} style={styles.action} />,
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    width: '100%',
    maxWidth: measure.form,
    minHeight: ACTION_BAR_HEIGHT,
    alignSelf: 'center',
    flexDirection: 'row',
    gap: space.sm,
  },
  action: { flex: 1, paddingHorizontal: 0 },
});
