import type { ReactElement } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import { measure } from '../../ui/theme';

interface Props<Entry> {
  entries: Entry[];
  render: (entry: Entry) => ReactElement;
  footer?: ReactElement;
  bottomInset?: number;
}

export function HomeList<Entry extends { id: string }>({
  entries,
  render,
  footer,
  bottomInset,
}: Props<Entry>) {
  return (
    <FlatList
      data={entries}
      renderItem={({ item }) => render(item)}
      ListFooterComponent={footer}
      initialNumToRender={10}
      windowSize={3}
      automaticallyAdjustKeyboardInsets
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.column, { paddingBottom: bottomInset }]}
    />
  );
}

const styles = StyleSheet.create({
  column: { width: '100%', maxWidth: measure.list, alignSelf: 'center' },
});
