import { ActivityIndicator, StyleSheet } from 'react-native';
import { Icon, type Glyph } from './Icon';
import { Tappable, type TappableProps } from './Tappable';
import { Text } from './Text';
import { measure, radius, space, useColors } from './theme';

const KINDS = {
  main: { fill: 'text', ink: 'page' },
  plain: { fill: 'card', ink: 'text' },
  danger: { fill: 'danger', ink: 'page' },
  link: { fill: null, ink: 'link' },
} as const;

interface Props extends Omit<TappableProps, 'children'> {
  kind?: keyof typeof KINDS;
  glyph?: Glyph;
  busy?: boolean;
}

export function Button({ kind = 'main', glyph, busy = false, disabled, style, ...props }: Props) {
  const colors = useColors();
  const { fill, ink } = KINDS[kind];
  return (
    <Tappable
      aria-busy={busy}
      disabled={busy || disabled}
      style={[styles.button, fill ? { backgroundColor: colors[fill] } : styles.link, style]}
      {...props}
    >
      {busy ? (
        <ActivityIndicator aria-hidden color={colors[ink]} />
      ) : (
        glyph && <Icon glyph={glyph} tone={ink} size={20} />
      )}
      <Text variant="heading" tone={ink} centered style={styles.label}>
        {props.label}
      </Text>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: measure.button,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    paddingHorizontal: space.xl,
    paddingVertical: space.sm,
    borderRadius: radius.md,
  },
  link: { minHeight: measure.target, paddingHorizontal: space.md },
  label: { flexShrink: 1 },
});
