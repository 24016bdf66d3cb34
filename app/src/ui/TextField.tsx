import {
  useEffect,
  useId,
  useImperativeHandle,
  useRef,
  useState,
  type ComponentProps,
  type ComponentRef,
} from 'react';
import { Platform, StyleSheet, TextInput, View } from 'react-native';
import { useReveal } from './FormScroll';
import { MAX_TEXT_SCALE, Text, textStyle } from './Text';
import { measure, radius, space, useColors, useIsDark } from './theme';

type Input = ComponentRef<typeof TextInput>;

export interface TextFieldProps extends ComponentProps<typeof TextInput> {
  label: string;
  hint?: string;
  error?: string;
}

export function TextField({ ref, label, hint, error, autoFocus, onBlur, style, ...props }: TextFieldProps) {
  const input = useRef<Input>(null);
  useImperativeHandle(ref, () => input.current as Input);
  useEffect(() => {
    // A moment late in a browser, so that a sheet can first note which control to give the focus back to.
    if (autoFocus && Platform.OS === 'web') queueMicrotask(() => input.current?.focus());
  }, [autoFocus]);

  const colors = useColors();
  const isDark = useIsDark();
  const [focused, setFocused] = useState(false);
  const field = useRef<ComponentRef<typeof View>>(null);
  const reveal = useReveal();
  useEffect(() => {
    if (error && focused && field.current) reveal?.(field.current);
  }, [error, focused, reveal]);

  const messageId = useId();
  const message = error ?? hint;
  const edge = error ? colors.danger : focused ? colors.link : colors.outline;
  return (
    <View ref={field} collapsable={false} style={styles.field}>
      <Text variant="label" tone="secondary" aria-hidden>
        {label}
      </Text>
      <TextInput
        ref={input}
        autoFocus={autoFocus && Platform.OS !== 'web'}
        aria-label={label}
        aria-invalid={Boolean(error)}
        aria-describedby={message ? messageId : undefined}
        keyboardAppearance={isDark ? 'dark' : 'light'}
        maxFontSizeMultiplier={MAX_TEXT_SCALE}
        placeholderTextColor={colors.secondary}
        onFocus={() => setFocused(true)}
        onBlur={(event) => {
          setFocused(false);
          onBlur?.(event);
        }}
        style={[
          styles.input,
          textStyle('body'),
          { color: colors.text, borderColor: edge, outlineColor: edge, outlineWidth: focused ? 1 : 0 },
          style,
        ]}
        {...props}
      />
      {message && (
        <Text
          id={messageId}
          role={error ? 'alert' : undefined}
          variant="caption"
          tone={error ? 'danger' : 'secondary'}
        >
          {message}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: space.xs },
  input: {
    minHeight: measure.button,
    padding: space.md,
    borderWidth: 1,
    borderRadius: radius.md,
    outlineStyle: 'solid',
  },
});
