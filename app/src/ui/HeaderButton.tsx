import { StyleSheet } from 'react-native';
import { BAR_TEXT_SCALE } from './Header';
import { Tappable, type TappableProps } from './Tappable';
import { Text } from './Text';
import { measure, radius, space } from './theme';

export function HeaderButton(props: Pick<TappableProps, 'label' | 'onPress' | 'disabled'>) {
  return (
    <Tappable style={styles.button} {...props}>
      <Text variant="heading" tone="link" maxScale={BAR_TEXT_SCALE}>
        {props.label}
      </Text>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: measure.target,
    justifyContent: 'center',
    paddingHorizontal: space.md,
    borderRadius: radius.md,
  },
});
