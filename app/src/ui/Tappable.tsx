import type { ComponentProps, ReactNode } from 'react';
import { Platform, Pressable, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { duration } from './motion';

export interface TappableProps extends Omit<
  ComponentProps<typeof Pressable>,
  'style' | 'children' | 'onPress'
> {
  /** The accessible name. */
  label: string;
  onPress: () => void;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

export function Tappable({ label, role = 'button', disabled, onPress, style, ...props }: TappableProps) {
  return (
    <Pressable
      role={role}
      aria-label={label}
      disabled={disabled}
      onPress={() => onPress()}
      onKeyDown={(event) => {
        // A browser presses only buttons with Space, and people expect it of switches and radios too.
        if (role === 'button' || disabled || event.nativeEvent.key !== ' ') return;
        event.preventDefault();
        onPress();
      }}
      style={({ pressed }) => [styles.eased, style, pressed && styles.pressed, disabled && styles.disabled]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  // Phones dim at once, as their own buttons do.
  eased: Platform.select<object>({ web: { transition: `opacity ${duration.press}ms` }, default: {} }),
  pressed: { opacity: 0.6 },
  disabled: { opacity: 0.4 },
});
