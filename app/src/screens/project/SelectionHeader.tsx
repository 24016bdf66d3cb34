import { useFocusEffect } from '@react-navigation/native';
import { observer } from 'mobx-react-lite';
import { useCallback } from 'react';
import { BackHandler, Platform } from 'react-native';
import type { MonthSummary } from '../../domain/months';
import type { SelectionStore } from '../../stores/browsing/SelectionStore';
import { useStores } from '../../stores/useStores';
import { Header } from '../../ui/Header';
import { HeaderButton } from '../../ui/HeaderButton';
import { useKey } from '../shared/useKey';

interface Props {
  selection: SelectionStore;
  months: readonly MonthSummary[];
}

export const SelectionHeader = observer(function SelectionHeader({ selection, months }: Props) {
  const { notices } = useStores();
  useKey('Escape', () => selection.end());
  useFocusEffect(
    useCallback(() => {
      if (Platform.OS !== 'android') return;
      const back = BackHandler.addEventListener('hardwareBackPress', () => {
        selection.end();
        return true;
      });
      return () => back.remove();
    }, [selection]),
  );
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
