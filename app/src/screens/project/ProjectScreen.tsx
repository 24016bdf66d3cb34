import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Camera from 'lucide-react-native/icons/camera';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import FileOutput from 'lucide-react-native/icons/file-output';
import ImagePlus from 'lucide-react-native/icons/image-plus';
import Images from 'lucide-react-native/icons/images';
import { observer } from 'mobx-react-lite';
import { useCallback, useRef, useState } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { MediaItem, Selection } from '../../domain/media';
import type { ProjectSummary } from '../../domain/project';
import { countOf } from '../../domain/wording';
import { SelectionStore } from '../../stores/browsing/SelectionStore';
import { useStores } from '../../stores/useStores';
import { Button } from '../../ui/Button';
import { Dot } from '../../ui/Dot';
import { EmptyState } from '../../ui/EmptyState';
import { Header } from '../../ui/Header';
import { IconButton } from '../../ui/IconButton';
import { Screen } from '../../ui/Screen';
import { AdBanner } from '../shared/AdBanner';
import { Grid, type GridHandle } from '../shared/grid/Grid';
import { useProjectItems } from '../shared/grid/useProjectItems';
import { LockGate } from '../shared/LockGate';
import { ProjectEditor } from '../shared/ProjectEditor';
import { ProjectMenu } from '../shared/ProjectMenu';
import type { ScreenProps } from '../shared/routes';
import { useNavigator } from '../shared/useNavigator';
import { useOpenCamera } from '../shared/useOpenCamera';
import { DropZone } from './DropZone';
import { ExportSheet } from './ExportSheet';
import { MonthSheet } from './MonthSheet';
import { SelectionActions } from './SelectionActions';
import { SelectionHeader } from './SelectionHeader';

export function ProjectScreen({ route }: ScreenProps<'Project'>) {
  return (
    <LockGate projectId={route.params.projectId}>
      {(project) => <ProjectDetail key={project.id} project={project} />}
    </LockGate>
  );
}

const ProjectDetail = observer(function ProjectDetail({ project }: { project: ProjectSummary }) {
  const { imports, library, notices } = useStores();
  const navigator = useNavigator();
  const { bottom } = useSafeAreaInsets();
  const projectId = project.id;
  const items = useProjectItems(projectId);
  const months = items.sequence?.months ?? [];
  const hasItems = project.itemCount > 0;

  const grid = useRef<GridHandle>(null);
  const [selection] = useState(() => new SelectionStore(library.items, projectId));
  const [sheet, setSheet] = useState<'more' | 'edit' | 'months' | null>(null);
  const [exported, setExported] = useState<Selection | null>(null);
  const close = () => setSheet(null);

  const open = useCallback(
    ({ id }: MediaItem) => navigator.navigate('Viewer', { projectId, mediaId: id }),
    [navigator, projectId],
  );
  const openCamera = useOpenCamera({ projectId });
  const importFiles = () => void imports.pick(projectId);
  const exportAll = () =>
    notices.watch(library.items.ids(projectId).then((ids) => setExported({ projectId, ids })));

  return (
    <Screen>
      {selection.active ? (
        <SelectionHeader selection={selection} months={months} />
      ) : (
        <Header
          title={project.name}
          subtitle={countOf(project.itemCount, 'item') + (project.archived ? ' · Archived' : '')}
          badge={<Dot color={project.color} />}
          onExit={() => navigator.goBack()}
        >
          <IconButton label="Open camera" glyph={Camera} onPress={openCamera} />
          {hasItems && <IconButton label="Select" glyph={CircleCheck} onPress={() => selection.begin()} />}
          <IconButton label="More" glyph={Ellipsis} onPress={() => setSheet('more')} />
        </Header>
      )}

      {hasItems ? (
        <Grid ref={grid} items={items} selection={selection} onOpen={open} />
      ) : (
        <EmptyState
          glyph={Images}
          title="No photos yet"
          message="What you shoot here stays in this project, and out of your gallery."
        >
          <Button label="Open camera" glyph={Camera} onPress={openCamera} />
          <Button kind="link" label="Import photos" onPress={importFiles} />
        </EmptyState>
      )}

      <View style={{ paddingBottom: bottom }}>
        {selection.active ? (
          <SelectionActions projectId={projectId} selection={selection} onExport={setExported} />
        ) : (
          <AdBanner />
        )}
      </View>

      {sheet === 'more' && (
        <ProjectMenu
          project={project}
          onEdit={() => setSheet('edit')}
          onClose={close}
          extras={[
            { label: 'Import', glyph: ImagePlus, onPress: importFiles },
            hasItems && { label: 'Export', glyph: FileOutput, onPress: exportAll },
            months.length > 1 && {
              label: 'Go to month',
              glyph: CalendarDays,
              onPress: () => setSheet('months'),
            },
          ]}
        />
      )}
      {sheet === 'edit' && <ProjectEditor project={project} onClose={close} />}
      {sheet === 'months' && (
        <MonthSheet months={months} onPick={(month) => grid.current?.showMonth(month)} onClose={close} />
      )}
      {exported && <ExportSheet selection={exported} onClose={() => setExported(null)} />}
      <DropZone projectId={projectId} />
    </Screen>
  );
});
