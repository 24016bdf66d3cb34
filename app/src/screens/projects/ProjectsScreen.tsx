import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down';
import Camera from 'lucide-react-native/icons/camera';
import FolderPlus from 'lucide-react-native/icons/folder-plus';
import Plus from 'lucide-react-native/icons/plus';
import Settings from 'lucide-react-native/icons/settings';
import { observer } from 'mobx-react-lite';
import { useState } from 'react';
import { FlatList, View } from 'react-native';
import { useStores } from '../../stores/useStores';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { IconButton } from '../../ui/IconButton';
import { Screen } from '../../ui/Screen';
import { ProjectEditor } from '../shared/ProjectEditor';
import type { ScreenProps } from '../shared/routes';
import { useProjectLimit } from '../shared/useProjectLimit';
import { ProjectRow } from './ProjectRow';
import { SortSheet } from './SortSheet';

export const ProjectsScreen = observer(function ProjectsScreen({ navigation }: ScreenProps<'Projects'>) {
  const { projects } = useStores();
  const hasRoom = useProjectLimit();
  const [sheet, setSheet] = useState<'new' | 'sort' | null>(null);
  const create = () => hasRoom() && setSheet('new');
  return (
    <Screen>
      <View style={{ flexDirection: 'row' }}>
        <IconButton label="Settings" glyph={Settings} onPress={() => navigation.navigate('Settings')} />
        <IconButton label="Sort" glyph={ArrowUpDown} onPress={() => setSheet('sort')} />
        <IconButton label="New project" glyph={Plus} onPress={create} />
      </View>
      {projects.all.length === 0 ? (
        <EmptyState glyph={FolderPlus} title="No projects yet" message="Make one for each job or topic.">
          <Button label="Create" onPress={create} />
        </EmptyState>
      ) : (
        <FlatList
          data={projects.active}
          renderItem={({ item }) => <ProjectRow project={item} onOptions={() => setSheet(null)} />}
        />
      )}
      <IconButton label="Open camera" glyph={Camera} onPress={() => navigation.navigate('Camera')} />
      {sheet === 'new' && <ProjectEditor onClose={() => setSheet(null)} />}
      {sheet === 'sort' && <SortSheet onClose={() => setSheet(null)} />}
    </Screen>
  );
});
