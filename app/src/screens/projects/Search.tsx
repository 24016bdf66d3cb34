import SearchX from 'lucide-react-native/icons/search-x';
import { observer } from 'mobx-react-lite';
import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatDate } from '../../domain/wording';
import { MAX_NOTE_RESULTS, SearchStore } from '../../stores/browsing/SearchStore';
import { useStores } from '../../stores/useStores';
import { EmptyState } from '../../ui/EmptyState';
import { HeaderButton } from '../../ui/HeaderButton';
import { Text } from '../../ui/Text';
import { TextField } from '../../ui/TextField';
import { measure, space } from '../../ui/theme';
import { useDismiss } from '../shared/useDismiss';
import { useNavigator } from '../shared/useNavigator';
import { CoverRow } from './CoverRow';
import { HomeList } from './HomeList';
import { ProjectRow } from './ProjectRow';

interface Props {
  onOptions: (projectId: string) => void;
  onClose: () => void;
}

export function Search({ onOptions, onClose }: Props) {
  const stores = useStores();
  const [search] = useState(() => new SearchStore(stores));
  useEffect(() => search.start(), [search]);
  useDismiss(onClose);
  return (
    <>
      <View style={styles.bar}>
        <View style={styles.field}>
          <TextField
            label="Search"
            placeholder="Projects and notes"
            autoFocus
            autoCapitalize="none"
            autoComplete="off"
            autoCorrect={false}
            enterKeyHint="search"
            onChangeText={(text) => search.type(text)}
          />
        </View>
        <HeaderButton label="Cancel" onPress={onClose} />
      </View>
      <Results search={search} onOptions={onOptions} />
    </>
  );
}

const Results = observer(function Results({
  search,
  onOptions,
}: Pick<Props, 'onOptions'> & { search: SearchStore }) {
  const { projects } = useStores();
  const navigator = useNavigator();
  const entries = [...search.projects, ...search.notes];
  if (entries.length === 0 && search.settled) {
    const anyLocked = projects.all.some(({ locked }) => locked);
    const message = `No project or note has these words.${anyLocked ? ' Notes in locked projects are left out.' : ''}`;
    return <EmptyState glyph={SearchX} title="Nothing found" message={message} />;
  }
  return (
    <HomeList
      entries={entries}
      render={(entry) =>
        'name' in entry ? (
          <ProjectRow project={entry} onOptions={onOptions} />
        ) : (
          <CoverRow
            cover={entry}
            title={entry.note}
            facts={[projects.find(entry.projectId)?.name ?? '', formatDate(entry.filedAt)]}
            onPress={() => navigator.navigate('Viewer', { projectId: entry.projectId, mediaId: entry.id })}
          />
        )
      }
      footer={
        search.notes.length < MAX_NOTE_RESULTS ? undefined : (
          <Text variant="caption" tone="secondary" centered style={styles.more}>
            These are the newest {MAX_NOTE_RESULTS} notes that match. Type more to narrow them.
          </Text>
        )
      }
    />
  );
});

const styles = StyleSheet.create({
  bar: {
    width: '100%',
    maxWidth: measure.list,
    alignSelf: 'center',
    flexDirection: 'row',
    alignItems: 'flex-end',
    gap: space.xs,
    padding: space.lg,
    paddingRight: space.xs,
  },
  field: { flex: 1 },
  more: { padding: space.lg },
});
