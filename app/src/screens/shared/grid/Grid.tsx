import { observer } from 'mobx-react-lite';
import {
  useCallback,
  useEffect,
  useImperativeHandle,
  useMemo,
  useRef,
  useState,
  type ComponentRef,
  type Ref,
} from 'react';
import { ScrollView, StyleSheet, View, type NativeScrollEvent } from 'react-native';
import { useSharedValue } from 'react-native-reanimated';
import { clamp } from '../../../domain/geometry';
import { formatMonth } from '../../../domain/wording';
import type { ItemWindow } from '../../../stores/browsing/ItemWindow';
import type { PlacedMonth } from '../../../stores/browsing/Sequence';
import { useSize } from '../../../ui/useSize';
import { GAP, gridLayout, type TileRow } from './gridLayout';
import { MonthHeader } from './MonthHeader';
import { Scrubber } from './Scrubber';
import { Tile, type TileActions } from './Tile';

/** How far beyond the screen rows are made ready, in screens: the way it is moving, and the other. */
const AHEAD = 1.5;
const BEHIND = 0.4;
/** The items are read about this many at a time. */
const READ_STEP = 24;
/** After opening or a jump, what is on screen loads alone for this long. */
const HEAD_START_MS = 150;
const SCRUBBER_FROM_SCREENS = 4;

export interface GridHandle {
  showMonth(month: PlacedMonth): void;
}

interface Props extends TileActions {
  items: ItemWindow;
  ref?: Ref<GridHandle>;
}

/** Thumbnails by month. Only the rows near the screen exist, placed by arithmetic. */
export const Grid = observer(function Grid({ ref, items, selection, onOpen }: Props) {
  const [{ width, height }, onLayout] = useSize();
  const months = items.sequence?.months;
  const layout = useMemo(() => gridLayout(months ?? [], width), [months, width]);
  const maxOffset = Math.max(0, layout.height - height);

  const scroller = useRef<ComponentRef<typeof ScrollView>>(null);
  const scrollTo = useCallback((y: number) => scroller.current?.scrollTo({ y, animated: false }), []);
  useImperativeHandle(ref, () => ({ showMonth: (month) => scrollTo(layout.topOf(month)) }));

  const exactOffset = useSharedValue(0);
  const [view, setView] = useState({ offset: 0, downwards: true, justLanded: true });
  const offset = clamp(view.offset, 0, maxOffset);
  const pinned = layout.monthAt(offset);

  function follow({ contentOffset: { y }, layoutMeasurement }: NativeScrollEvent) {
    // In a browser, a grid that another screen has just covered reports that it is at the top.
    if (layoutMeasurement.height === 0) return;
    exactOffset.set(y);
    const moved = Math.abs(y - view.offset);
    if (moved > layout.tile || layout.monthAt(y) !== pinned)
      setView({ offset: y, downwards: y > view.offset, justLanded: moved > height * (AHEAD + 1) });
  }

  useEffect(() => {
    if (!view.justLanded) return;
    const timer = setTimeout(() => setView({ ...view, justLanded: false }), HEAD_START_MS);
    return () => clearTimeout(timer);
  }, [view]);

  const margin = (ahead: boolean) =>
    view.justLanded ? 0 : Math.max(layout.tile, height * (ahead ? AHEAD : BEHIND));
  const span = [offset - margin(!view.downwards), offset + height + margin(view.downwards)] as const;
  const rows = layout.rowsBetween(...span);
  const first = rows[0]?.first ?? 0;
  const half = Math.ceil(rows.reduce((sum, row) => sum + row.count, 0) / 2);
  const middle = view.justLanded ? first + half : Math.round((first + half) / READ_STEP) * READ_STEP;
  const reach = view.justLanded ? half : (Math.ceil(half / READ_STEP) + 1) * READ_STEP;
  useEffect(() => items.moveTo(middle, reach), [items, middle, reach]);
  const opening = view.justLanded && view.offset === 0 && view.downwards;

  // Keyed by item, so that a picture moves along, and does not load again, when one is added before it.
  const tilesOf = (row: TileRow) =>
    Array.from({ length: row.count }, (_, column) => {
      const item = items.at(row.first + column);
      const place = { left: column * (layout.tile + GAP), top: row.top, size: layout.tile };
      return (
        <Tile
          key={item?.id ?? row.first + column}
          item={item}
          selection={selection}
          onOpen={onOpen}
          {...place}
        />
      );
    });

  const headers = layout.blocksBetween(...span).filter(({ month }) => month !== pinned);
  return (
    <View style={styles.grid} onLayout={onLayout}>
      <View style={styles.pinned}>
        {pinned && <MonthHeader month={pinned} top={0} selection={selection} />}
      </View>
      <ScrollView
        ref={scroller}
        testID="grid"
        scrollEventThrottle={1}
        showsVerticalScrollIndicator={false}
        onScroll={({ nativeEvent }) => follow(nativeEvent)}
        contentContainerStyle={{ height: layout.height }}
      >
        {[...headers, ...rows]
          .sort((a, b) => a.top - b.top)
          .flatMap((part) =>
            'month' in part ? (
              <MonthHeader key={part.month.start} month={part.month} top={part.top} selection={selection} />
            ) : (
              tilesOf(part)
            ),
          )}
      </ScrollView>
      {pinned && !opening && maxOffset > height * SCRUBBER_FROM_SCREENS && (
        <Scrubber
          offset={exactOffset}
          maxOffset={maxOffset}
          height={height}
          monthName={formatMonth(pinned)}
          onScrub={scrollTo}
        />
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  grid: { flex: 1 },
  pinned: { zIndex: 1 },
});
