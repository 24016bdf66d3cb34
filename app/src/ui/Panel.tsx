import { useEffect, type ReactNode } from 'react';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import Animated, {
  ReduceMotion,
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { FormScroll } from './FormScroll';
import { ModalLayer } from './ModalLayer';
import { duration, easing } from './motion';
import { Text } from './Text';
import { radius, space, useColors } from './theme';

export interface PanelProps {
  title: string;
  /** Called for Escape, Android's Back and a press outside. */
  onClose: () => void;
  /** Buttons that stay in view under the scrolling content. */
  actions?: ReactNode;
  children?: ReactNode;
}

interface Props extends PanelProps {
  centered: boolean;
  maxWidth: number;
  above?: ReactNode;
}

/** What sheets and dialogs share: a modal surface that holds focus while it is mounted. */
export function Panel({ title, onClose, actions, centered, maxWidth, above, children }: Props) {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const rise = useReducedMotion() || centered ? 0 : space.huge;
  const shown = useSharedValue(0);
  useEffect(() => {
    shown.set(withTiming(1, { duration: duration.sheet, easing, reduceMotion: ReduceMotion.Never }));
  }, [shown]);
  const fading = useAnimatedStyle(() => ({ opacity: shown.get() }));
  const rising = useAnimatedStyle(() => ({
    opacity: shown.get(),
    transform: [{ translateY: (1 - shown.get()) * rise }],
  }));

  return (
    <ModalLayer label={title} onClose={onClose}>
      <Animated.View
        style={[StyleSheet.absoluteFill, styles.backdrop, fading]}
        onStartShouldSetResponder={() => true}
        onResponderRelease={onClose}
      />
      <KeyboardAvoidingView behavior="padding" style={[styles.frame, { marginTop: insets.top }]}>
        <View style={[styles.frame, centered ? styles.centered : styles.docked]}>
          <Animated.View
            onAccessibilityEscape={onClose}
            style={[
              styles.panel,
              { maxWidth, backgroundColor: colors.raised },
              !centered && [styles.dockedPanel, { paddingBottom: insets.bottom }],
              rising,
            ]}
          >
            <FormScroll contentContainerStyle={styles.content}>
              <Text role="heading" aria-level={2} variant="title" maxScale={1.5}>
                {title}
              </Text>
              {children}
            </FormScroll>
            {actions}
          </Animated.View>
        </View>
      </KeyboardAvoidingView>
      {above}
    </ModalLayer>
  );
}

const styles = StyleSheet.create({
  backdrop: { backgroundColor: 'rgba(0, 0, 0, 0.5)' },
  frame: { flex: 1, pointerEvents: 'box-none' },
  centered: { justifyContent: 'center', padding: space.lg },
  docked: { justifyContent: 'flex-end', paddingTop: space.xl },
  panel: { flexShrink: 1, width: '100%', alignSelf: 'center', borderRadius: radius.lg, overflow: 'hidden' },
  dockedPanel: { borderBottomLeftRadius: 0, borderBottomRightRadius: 0 },
  content: { gap: space.lg, padding: space.lg, paddingTop: space.xl },
});
