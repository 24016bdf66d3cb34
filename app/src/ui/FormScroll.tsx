import { createContext, use, useCallback, useRef, type ComponentRef } from 'react';
import { ScrollView, type ScrollViewProps, type View } from 'react-native';

type Part = ComponentRef<typeof View>;

const Reveal = createContext<((part: Part) => void) | null>(null);

/** Scrolls a form, and lets its fields bring a message up from below the edge. */
export function FormScroll({ children, ...props }: ScrollViewProps) {
  const scroller = useRef<ComponentRef<typeof ScrollView>>(null);
  const offset = useRef(0);
  const reveal = useCallback((part: Part) => {
    scroller.current?.getNativeScrollRef()?.measureInWindow((_x, top, _width, height) => {
      part.measureInWindow((_partX, partTop, _partWidth, partHeight) => {
        const hidden = partTop + partHeight - (top + height);
        if (hidden > 0) scroller.current?.scrollTo({ y: offset.current + hidden, animated: false });
      });
    });
  }, []);
  return (
    <ScrollView
      ref={scroller}
      keyboardShouldPersistTaps="handled"
      scrollEventThrottle={1}
      onScroll={({ nativeEvent }) => (offset.current = nativeEvent.contentOffset.y)}
      {...props}
    >
      <Reveal value={reveal}>{children}</Reveal>
    </ScrollView>
  );
}

/** Null outside a `FormScroll`. */
export const useReveal = () => use(Reveal);
