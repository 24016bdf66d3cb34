import { Children, useDeferredValue, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from './Text';
import { radius, space, useColors } from './theme';

/** More than a screen holds. The rest follow a moment later, so that a long list opens at once. */
const FIRST_ROWS = 20;

interface Props {
  title?: string;
  footnote?: string;
  children: ReactNode;
}

/** A card of rows with hairlines between them. */
export function Section({ title, footnote, children }: Props) {
  const colors = useColors();
  const divided = { borderTopWidth: StyleSheet.hairlineWidth, borderColor: colors.line };
  const rows = Children.toArray(children).slice(0, useDeferredValue(Infinity, FIRST_ROWS));
  return (
    <View style={styles.section}>
      {title && (
        <Text role="heading" aria-level={2} variant="label" tone="secondary" style={styles.inset}>
          {title}
        </Text>
      )}
      <View style={[styles.card, { backgroundColor: colors.card }]}>
        {Children.map(rows, (row, index) => (
          <View style={index > 0 && divided}>{row}</View>
        ))}
      </View>
      {footnote && (
        <Text variant="caption" tone="secondary" style={styles.inset}>
          {footnote}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: space.sm },
  card: { borderRadius: radius.md },
  inset: { paddingHorizontal: space.lg },
});
