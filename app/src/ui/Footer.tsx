import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { measure, space } from './theme';

/** Controls at the foot of a screen, clear of the home bar. */
export function Footer({ children }: { children: ReactNode }) {
  return <View style={[styles.footer, { marginBottom: useSafeAreaInsets().bottom }]}>{children}</View>;
}

const styles = StyleSheet.create({
  footer: {
    width: '100%',
    maxWidth: measure.form,
    alignSelf: 'center',
    gap: space.sm,
    padding: space.lg,
    paddingTop: 0,
  },
});
