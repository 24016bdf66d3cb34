import { observer } from 'mobx-react-lite';
import { useImperativeHandle, type ReactNode, type Ref } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { fitInside, type Point } from '../../domain/geometry';
import { shownFile, type MediaItem } from '../../domain/media';
import { NO_ZOOM, panZoom } from '../../domain/zoom';
import type { ItemWindow } from '../../stores/browsing/ItemWindow';
import { space } from '../../ui/theme';
import { useSize } from '../../ui/useSize';
import { usePagerGestures, type Paging } from './usePagerGestures';

const KEY_STEP = 60;

export interface PagerHandle {
  toggleZoom(): void;
  /** Moves over a zoomed picture. False when it is not zoomed. */
  look(direction: Point): boolean;
}

interface Props extends Pick<Paging, 'flips' | 'held' | 'onTap' | 'onClose'> {
  ref: Ref<PagerHandle>;
  items: ItemWindow;
  current: MediaItem;
  render: (item: MediaItem) => ReactNode;
}

/** The current item with one ready on each side: swipe, pinch, double-tap and drag down. */
export const Pager = observer(function Pager({ ref, items, current, render, ...paging }: Props) {
  const [stage, onLayout] = useSize();
  const { index, count } = items;
  const layout = { stage, picture: fitInside(shownFile(current), stage) };
  const { gesture, toggleZoom, ...motion } = usePagerGestures(
    { ...paging, index, count, onPage: (page) => items.moveTo(page) },
    layout,
    current.id,
  );
  useImperativeHandle(ref, () => ({
    toggleZoom: () => toggleZoom({ x: stage.width / 2, y: stage.height / 2 }),
    look({ x, y }) {
      const zoom = motion.zoom.get();
      if (zoom.scale <= 1) return false;
      motion.zoom.set(panZoom(zoom, { x: -x * KEY_STEP, y: -y * KEY_STEP }, layout));
      return true;
    },
  }));

  return (
    <GestureDetector gesture={gesture}>
      <View collapsable={false} style={styles.stage} onLayout={onLayout}>
        {[index - 1, index, index + 1].map((page) => {
          const item = items.at(page);
          return (
            item && (
              <Page
                key={item.id}
                page={page}
                isCurrent={page === index}
                pitch={stage.width + space.lg}
                {...motion}
              >
                {render(item)}
              </Page>
            )
          );
        })}
      </View>
    </GestureDetector>
  );
});

interface PageProps extends Pick<ReturnType<typeof usePagerGestures>, 'position' | 'zoom' | 'drop'> {
  page: number;
  isCurrent: boolean;
  pitch: number;
  children: ReactNode;
}

function Page({ page, isCurrent, pitch, position, zoom, drop, children }: PageProps) {
  const placed = useAnimatedStyle(() => {
    const { scale, x, y } = isCurrent ? zoom.get() : NO_ZOOM;
    return {
      transform: [
        { translateX: (page - position.get()) * pitch + x },
        { translateY: drop.get() + y },
        { scale: scale / (1 + drop.get() / 1200) },
      ],
    };
  });
  return (
    <Animated.View aria-hidden={!isCurrent} style={[StyleSheet.absoluteFill, placed]}>
      {children}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  stage: { position: 'absolute', inset: 0, overflow: 'hidden' },
});
