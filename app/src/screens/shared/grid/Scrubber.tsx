import ChevronsUpDown from 'lucide-react-native/icons/chevrons-up-down';
import { memo, useRef, useState } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';
import { clamp } from '../../../domain/geometry';
import { DragArea } from '../../../ui/DragArea';
import { BAR_TEXT_SCALE } from '../../../ui/Header';
import { Icon } from '../../../ui/Icon';
import { Text } from '../../../ui/Text';
import { measure, radius, space, useColors } from '../../../ui/theme';
import { HEADER_HEIGHT } from './gridLayout';

interface Props {
  offset: SharedValue<number>;
  maxOffset: number;
  height: number;
  monthName: string;
  onScrub: (offset: number) => void;
}

/** A handle on the grid's edge that crosses the whole project. "Go to month" does the same by button. */
export const Scrubber = memo(function Scrubber({ offset, maxOffset, height, monthName, onScrub }: Props) {
  const colors = useColors();
  const [held, setHeld] = useState(false);
  const heldAt = useRef(0);
  const travel = height - HEADER_HEIGHT - measure.target;
  const position = useAnimatedStyle(() => ({
    transform: [{ translateY: clamp(offset.get() / maxOffset, 0, 1) * travel }],
  }));
  return (
    <Animated.View aria-hidden style={[styles.scrubber, position]}>
      {held && (
        <View style={[styles.bubble, { backgroundColor: colors.text }]}>
          <Text variant="label" tone="page" maxScale={BAR_TEXT_SCALE}>
            {monthName}
          </Text>
        </View>
      )}
      <DragArea
        testID="scrubber"
        style={styles.target}
        onDragStart={() => {
          heldAt.current = offset.get();
          setHeld(true);
        }}
        onDrag={(from, to) =>
          onScrub(clamp(heldAt.current + ((to.y - from.y) / travel) * maxOffset, 0, maxOffset))
        }
        onDragEnd={() => setHeld(false)}
      >
        <View style={[styles.handle, { backgroundColor: colors.raised, borderColor: colors.line }]}>
          <Icon glyph={ChevronsUpDown} size={18} />
        </View>
      </DragArea>
    </Animated.View>
  );
});

const styles = StyleSheet.create({
  scrubber: {
    // On a layer of its own, so that a browser does not paint the grid again at each move.
    ...Platform.select<object>({ web: { willChange: 'transform' } }),
    position: 'absolute',
    top: HEADER_HEIGHT,
    right: 0,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xl,
    pointerEvents: 'box-none',
  },
  bubble: { paddingHorizontal: space.lg, paddingVertical: space.sm, borderRadius: radius.pill },
  target: { width: measure.target, height: measure.target, alignItems: 'flex-end' },
  handle: {
    flex: 1,
    justifyContent: 'center',
    paddingLeft: space.sm,
    paddingRight: space.hair,
    borderWidth: 1,
    borderRightWidth: 0,
    borderTopLeftRadius: radius.lg,
    borderBottomLeftRadius: radius.lg,
  },
});
