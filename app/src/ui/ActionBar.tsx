import { StyleSheet, View } from 'react-native';
import { BAR_TEXT_SCALE } from './Header';
import { Icon, type Glyph } from './Icon';
import { Tappable, type TappableProps } from './Tappable';
import { Text } from './Text';
import { measure, radius, space } from './theme';

interface Action extends Pick<TappableProps, 'ref' | 'label' | 'onPress' | 'disabled'> {
  glyph: Glyph;
  /** Makes it a switch. */
  on?: boolean;
}

/** A row of labelled icons within the thumb's reach. */
export function ActionBar({ actions }: { actions: (Action | false)[] }) {
  return (
    <View style={styles.bar}>
      {actions
        .filter((action) => action !== false)
        .map(({ glyph, on, ...action }) => (
          <Tappable
            key={action.label}
            role={on === undefined ? 'button' : 'switch'}
            aria-checked={on}
            style={styles.action}
            {...action}
          >
            <Icon glyph={glyph} tone={on ? 'warning' : 'text'} />
            <Text variant="badge" tone={on ? 'warning' : 'text'} numberOfLines={1} maxScale={BAR_TEXT_SCALE}>
              {action.label}
            </Text>
          </Tappable>
        ))}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { width: '100%', maxWidth: measure.form, alignSelf: 'center', flexDirection: 'row' },
  action: {
    flex: 1,
    minHeight: 64,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
    borderRadius: radius.md,
  },
});
