import { Children, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from './theme';

/** A panel's buttons: side by side, or stacked when their labels need the room. */
export function ButtonRow({ children }: { children: ReactNode }) {
  return (
    <View style={styles.row}>
      {Children.map(Children.toArray(children), (button) => (
        <View style={styles.cell}>{button}</View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap-reverse',
    gap: space.sm,
    padding: space.lg,
    paddingTop: space.sm,
  },
  cell: { flexGrow: 1, minWidth: '45%', maxWidth: '100%' },
});
