import { observer } from 'mobx-react-lite';
import { StyleSheet, View } from 'react-native';
import { formatTotals } from '../../../domain/money';
import { formatMonth } from '../../../domain/wording';
import type { SelectionStore } from '../../../stores/browsing/SelectionStore';
import type { PlacedMonth } from '../../../stores/browsing/Sequence';
import { useStores } from '../../../stores/useStores';
import { BAR_TEXT_SCALE } from '../../../ui/Header';
import { Tappable } from '../../../ui/Tappable';
import { Text } from '../../../ui/Text';
import { measure, radius, space, useColors } from '../../../ui/theme';
import { HEADER_HEIGHT } from './gridLayout';
import { Tick } from './Tick';

interface Props {
  month: PlacedMonth;
  top: number;
  selection?: SelectionStore;
}

export const MonthHeader = observer(function MonthHeader({ month, top, selection }: Props) {
  const { notices } = useStores();
  const colors = useColors();
  const name = formatMonth(month);
  const ticked = selection?.covers([month]) ?? false;
  return (
    <View style={[styles.header, { top, backgroundColor: colors.page }]}>
      <Text
        role="heading"
        aria-level={2}
        variant="heading"
        numberOfLines={1}
        maxScale={BAR_TEXT_SCALE}
        style={styles.name}
      >
        {name}
      </Text>
      {month.totals.length > 0 && (
        <Text variant="label" tone="secondary" digits numberOfLines={2} maxScale={1.1} style={styles.totals}>
          {formatTotals(month.totals)}
        </Text>
      )}
      {selection && (
        <Tappable
          role="checkbox"
          label={`All of ${name}`}
          aria-checked={ticked}
          onPress={() => notices.watch(selection.toggleMonths([month]))}
          style={styles.tick}
        >
          <Tick on={ticked} />
        </Tappable>
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  header: {
    position: 'absolute',
    left: 0,
    right: 0,
    height: HEADER_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: space.lg,
  },
  name: { flexGrow: 1, flexShrink: 0, marginRight: space.sm },
  totals: { flexShrink: 1, textAlign: 'right' },
  tick: {
    width: measure.target,
    height: HEADER_HEIGHT,
    marginRight: -space.md,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.md,
  },
});
