import { observer } from 'mobx-react-lite';
import {
  useCallback,
  useEffect,
  useImperativeHandle,
  useMemo,
  useRef,
  type ComponentRef,
  type Ref,
} from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { formatMonth } from '../../../domain/wording';
import type { ItemWindow } from '../../../stores/browsing/ItemWindow';
import type { PlacedMonth } from '../../../stores/browsing/Sequence';
import { useSize } from '../../../ui/useSize';
import { GAP, gridLayout, type TileRow } from './gridLayout';
import { MonthHeader } from './MonthHeader';
import { Scrubber } from './Scrubber';
import { Tile, type TileActions } from './Tile';
import { useViewport } from './useViewport';

/** The items are read about this many at a time. */
const READ_STEP = 24;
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
  const { exactOffset, maxOffset, pinned, span, stage, follow } = useViewport(layout, height);

  const scroller = useRef<ComponentRef<typeof ScrollView>>(null);
  const scrollTo = useCallback((y: number) => scroller.current?.scrollTo({ y, animated: false }), []);
  useImperativeHandle(ref, () => ({ showMonth: (month) => scrollTo(layout.topOf(month)) }));

  const rows = layout.rowsBetween(...span);
  const first = rows[0]?.first ?? 0;
  const half = Math.ceil(rows.reduce((sum, row) => sum + row.count, 0) / 2);
  const middle = stage === 'steady' ? Math.round((first + half) / READ_STEP) * READ_STEP : first + half;
  const reach = stage === 'steady' ? (Math.ceil(half / READ_STEP) + 1) * READ_STEP : half;
  useEffect(() => items.moveTo(middle, reach), [items, middle, reach]);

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
      {pinned && stage !== 'opening' && maxOffset > height * SCRUBBER_FROM_SCREENS && (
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
