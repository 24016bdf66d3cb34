import { observer } from 'mobx-react-lite';
import { useStores } from '../../stores/useStores';
import { ChoiceRow } from '../../ui/ChoiceRow';
import { Section } from '../../ui/Section';
import { Sheet } from '../../ui/Sheet';

const ORDERS = [
  { sortOrder: 'lastUsed', label: 'Last used' },
  { sortOrder: 'name', label: 'Name' },
  { sortOrder: 'created', label: 'Date created' },
] as const;

export const SortSheet = observer(function SortSheet({ onClose }: { onClose: () => void }) {
  const { settings } = useStores();
  return (
    <Sheet title="Sort by" onClose={onClose}>
      <Section>
        {ORDERS.map(({ sortOrder, label }) => (
          <ChoiceRow
            key={sortOrder}
            label={label}
            chosen={sortOrder === settings.current.sortOrder}
            onPress={() => {
              settings.change({ sortOrder });
              onClose();
            }}
          />
        ))}
      </Section>
    </Sheet>
  );
});
