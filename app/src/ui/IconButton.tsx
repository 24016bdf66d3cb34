import { StyleSheet } from 'react-native';
import { Icon, type Glyph } from './Icon';
import { Tappable, type TappableProps } from './Tappable';
import { measure, radius, type Tone } from './theme';

interface Props extends Omit<TappableProps, 'children'> {
  glyph: Glyph;
  tone?: Tone;
}

export function IconButton({ glyph, tone, style, ...props }: Props) {
  return (
    <Tappable style={[styles.button, style]} {...props}>
      <Icon glyph={glyph} tone={tone} />
    </Tappable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: measure.target,
    height: measure.target,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
  },
});
