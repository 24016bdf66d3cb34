import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, type Glyph } from './Icon';
import { Tappable, type TappableProps } from './Tappable';
import { Text } from './Text';
import { measure, radius, space, type Tone } from './theme';

export interface RowProps extends Partial<Omit<TappableProps, 'children' | 'style'>> {
  label: string;
  /** A second line. */
  detail?: string;
  /** Shown at the far end. */
  value?: string;
  tone?: Tone;
  glyph?: Glyph;
  leading?: ReactNode;
  trailing?: ReactNode;
}

/** One line of a list. It is a button when it has `onPress`. */
export function Row({ label, detail, value, tone, glyph, leading, trailing, onPress, ...props }: RowProps) {
  const content = (
    <>
      {glyph ? <Icon glyph={glyph} tone={tone} /> : leading}
      <View style={styles.words}>
        <View style={styles.firstLine}>
          <Text tone={tone} style={styles.shrinks}>
            {label}
          </Text>
          {value && (
            <Text tone="secondary" digits style={styles.shrinks}>
              {value}
            </Text>
          )}
        </View>
        {detail && (
          <Text variant="caption" tone="secondary">
            {detail}
          </Text>
        )}
      </View>
      {trailing}
    </>
  );
  if (!onPress) return <View style={styles.row}>{content}</View>;
  return (
    <Tappable
      label={value ? `${label}, ${value}` : label}
      accessibilityHint={detail}
      onPress={onPress}
      style={styles.row}
      {...props}
    >
      {content}
    </Tappable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: measure.button,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    borderRadius: radius.md,
  },
  words: { flex: 1, gap: space.hair },
  firstLine: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', columnGap: space.md },
  shrinks: { flexShrink: 1, maxWidth: '100%' },
});
