import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Icon, type Glyph } from './Icon';
import { Text, textLength } from './Text';
import { radius, space, useColors } from './theme';

interface Props {
  glyph: Glyph;
  title: string;
  message: string;
  /** The way forward. */
  children?: ReactNode;
}

/** Fills a screen that is empty, waiting or has failed. */
export function EmptyState({ glyph, title, message, children }: Props) {
  const colors = useColors();
  return (
    <ScrollView contentContainerStyle={styles.content}>
      <View style={[styles.badge, { backgroundColor: colors.card }]}>
        <Icon glyph={glyph} size={36} tone="secondary" />
      </View>
      <Text role="heading" aria-level={2} variant="title" centered style={styles.column}>
        {title}
      </Text>
      <Text tone="secondary" centered style={styles.column}>
        {message}
      </Text>
      <View style={styles.actions}>{children}</View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: space.sm, padding: space.xl },
  badge: { padding: space.xl, marginBottom: space.sm, borderRadius: radius.pill },
  column: { width: '100%', maxWidth: textLength(360) },
  actions: { width: '100%', maxWidth: textLength(260), gap: space.sm, marginTop: space.lg },
});
