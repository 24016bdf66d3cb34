import { StyleSheet } from 'react-native';
import { BAR_TEXT_SCALE } from './Header';
import { Icon, type Glyph } from './Icon';
import { Tappable, type TappableProps } from './Tappable';
import { Text } from './Text';
import { measure, radius, space } from './theme';

export interface Action extends Pick<TappableProps, 'ref' | 'label' | 'onPress' | 'disabled' | 'style'> {
  glyph: Glyph;
  /** Makes it a switch. */
  on?: boolean;
}

/** An icon over its name. */
export function ActionButton({ glyph, on, style, ...props }: Action) {
  const tone = on ? 'warning' : 'text';
  return (
    <Tappable
      role={on === undefined ? 'button' : 'switch'}
      aria-checked={on}
      style={[styles.button, style]}
      {...props}
    >
      <Icon glyph={glyph} tone={tone} />
      <Text variant="badge" tone={tone} numberOfLines={1} maxScale={BAR_TEXT_SCALE}>
        {props.label}
      </Text>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  button: {
    minWidth: measure.target,
    minHeight: measure.target,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.hair,
    paddingHorizontal: space.xs,
    borderRadius: radius.md,
  },
});
