import type { ReactNode } from 'react';
import { KeyboardAvoidingView, Platform, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { FormScroll } from './FormScroll';
import { measure, space } from './theme';

/** A scrolling column of readable width that stays usable with the keyboard open. */
export function FormPage({ children }: { children: ReactNode }) {
  const { bottom } = useSafeAreaInsets();
  return (
    // iOS insets the scroll view itself, which is also right inside a page sheet.
    <KeyboardAvoidingView enabled={Platform.OS === 'android'} behavior="padding" style={styles.page}>
      <FormScroll
        automaticallyAdjustKeyboardInsets
        contentContainerStyle={[styles.column, { paddingBottom: bottom + space.xl }]}
      >
        {children}
      </FormScroll>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1 },
  column: { width: '100%', maxWidth: measure.form, alignSelf: 'center', gap: space.xl, padding: space.lg },
});
