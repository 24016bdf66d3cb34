import { useRef } from 'react';
import { View, type ViewProps } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';

interface Spot {
  x: number;
  y: number;
}

interface Props extends ViewProps {
  onDragStart?: () => void;
  /** Both are measured from where the area's corner was when the drag began. */
  onDrag: (from: Spot, to: Spot) => void;
  onDragEnd?: () => void;
}

export function DragArea({ onDragStart, onDrag, onDragEnd, ...props }: Props) {
  const began = useRef({ x: 0, y: 0, absoluteX: 0, absoluteY: 0 });
  const pan = usePanGesture({
    runOnJS: true,
    minDistance: 0,
    maxPointers: 1,
    onBegin(event) {
      began.current = { ...event };
      onDragStart?.();
    },
    onUpdate({ absoluteX, absoluteY }) {
      const from = began.current;
      onDrag(from, { x: from.x + absoluteX - from.absoluteX, y: from.y + absoluteY - from.absoluteY });
    },
    onFinalize: () => onDragEnd?.(),
  });
  return (
    <GestureDetector gesture={pan}>
      <View collapsable={false} {...props} />
    </GestureDetector>
  );
}
