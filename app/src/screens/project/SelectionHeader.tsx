import { observer } from 'mobx-react-lite';
import type { MonthSummary } from '../../domain/months';
import type { SelectionStore } from '../../stores/browsing/SelectionStore';
import { useStores } from '../../stores/useStores';
import { Header } from '../../ui/Header';
import { HeaderButton } from '../../ui/HeaderButton';
import { useDismiss } from '../shared/useDismiss';

interface Props {
  selection: SelectionStore;
  months: readonly MonthSummary[];
}

export const SelectionHeader = observer(function SelectionHeader({ selection, months }: Props) {
  const { notices } = useStores();
  useDismiss(() => selection.end());
  return (
    <Header
      exit="Cancel"
      title={`${selection.count.toLocaleString()} selected`}
      onExit={() => selection.end()}
    >
      <HeaderButton
        label={selection.covers(months) ? 'Select none' : 'Select all'}
        onPress={() => notices.watch(selection.toggleMonths(months))}
      />
    </Header>
  );
});
