import { formatTotals } from '../../domain/money';
import { countOf, formatMonth } from '../../domain/wording';
import type { PlacedMonth } from '../../stores/browsing/Sequence';
import { Row } from '../../ui/Row';
import { Section } from '../../ui/Section';
import { Sheet } from '../../ui/Sheet';

interface Props {
  months: readonly PlacedMonth[];
  onPick: (month: PlacedMonth) => void;
  onClose: () => void;
}

export function MonthSheet({ months, onPick, onClose }: Props) {
  return (
    <Sheet title="Go to month" onClose={onClose}>
      <Section>
        {months.map((month) => (
          <Row
            key={month.start}
            label={formatMonth(month)}
            value={countOf(month.count, 'item')}
            detail={formatTotals(month.totals) || undefined}
            onPress={() => {
              onClose();
              onPick(month);
            }}
          />
        ))}
      </Section>
    </Sheet>
  );
}
