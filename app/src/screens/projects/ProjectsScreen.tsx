import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down';
import Camera from 'lucide-react-native/icons/camera';
import FolderPlus from 'lucide-react-native/icons/folder-plus';
import Plus from 'lucide-react-native/icons/plus';
import SearchGlyph from 'lucide-react-native/icons/search';
import Settings from 'lucide-react-native/icons/settings';
import { observer } from 'mobx-react-lite';
import { useCallback, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStores } from '../../stores/useStores';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { IconButton } from '../../ui/IconButton';
import { Screen } from '../../ui/Screen';
import { Text } from '../../ui/Text';
import { measure, space, useColors } from '../../ui/theme';
import { AD_BANNER_HEIGHT, AdBanner } from '../shared/AdBanner';
import { ProjectEditor } from '../shared/ProjectEditor';
import { ProjectMenu } from '../shared/ProjectMenu';
import type { ScreenProps } from '../shared/routes';
import { useOpenCamera } from '../shared/useOpenCamera';
import { useProjectLimit } from '../shared/useProjectLimit';
import { ProjectList } from './ProjectList';
import { Search } from './Search';
import { SortSheet } from './SortSheet';

const CAMERA_BUTTON = 64;

type OpenSheet = { kind: 'sort' | 'editor' | 'options'; projectId?: string } | null;

export const ProjectsScreen = observer(function ProjectsScreen({ navigation }: ScreenProps<'Projects'>) {
  const { plan, projects } = useStores();
  const colors = useColors();
  const { bottom } = useSafeAreaInsets();
  const openCamera = useOpenCamera();
  const hasRoom = useProjectLimit();
  const [searching, setSearching] = useState(false);
  const [sheet, setSheet] = useState<OpenSheet>(null);
  const project = sheet?.projectId ? projects.find(sheet.projectId) : undefined;
  const hasProjects = projects.count > 0;

  const close = () => setSheet(null);
  const showOptions = useCallback((projectId: string) => setSheet({ kind: 'options', projectId }), []);
  const create = () => {
    if (hasRoom()) setSheet({ kind: 'editor' });
  };
  // The ad's place is kept even while it is empty, so that the button never moves under a finger.
  const lift = space.xl + (plan.isPremium ? 0 : AD_BANNER_HEIGHT);

  return (
    <Screen>
      {searching ? (
        <Search onOptions={showOptions} onClose={() => setSearching(false)} />
      ) : (
        <>
          <View style={styles.header}>
            <View style={styles.tools}>
              <IconButton
                label="Settings"
                glyph={Settings}
                onPress={() => navigation.navigate('Settings')}
                style={styles.apart}
              />
              {hasProjects && (
                <IconButton label="Search" glyph={SearchGlyph} onPress={() => setSearching(true)} />
              )}
              {hasProjects && (
                <IconButton label="Sort" glyph={ArrowUpDown} onPress={() => setSheet({ kind: 'sort' })} />
              )}
              <IconButton label="New project" glyph={Plus} onPress={create} />
            </View>
            <Text role="heading" variant="largeTitle" style={styles.title}>
              Projects
            </Text>
          </View>
          <IconButton
            label="Open camera"
            glyph={Camera}
            tone="page"
            onPress={openCamera}
            style={[styles.camera, { bottom: bottom + lift, backgroundColor: colors.text }]}
          />
          {hasProjects ? (
            <ProjectList onOptions={showOptions} bottomInset={lift + CAMERA_BUTTON + space.lg} />
          ) : (
            <View style={{ flex: 1, marginBottom: lift + CAMERA_BUTTON }}>
              <EmptyState
                glyph={FolderPlus}
                title="No projects yet"
                message="Make one for each job or topic. What you shoot is filed there, and stays out of your gallery."
              >
                <Button label="Create" onPress={create} />
              </EmptyState>
            </View>
          )}
        </>
      )}
      <View style={[{ paddingBottom: bottom }, !hasProjects && styles.floatingAd]}>
        <AdBanner />
      </View>

      {sheet?.kind === 'sort' && <SortSheet onClose={close} />}
      {sheet?.kind === 'editor' && <ProjectEditor project={project} onClose={close} />}
      {sheet?.kind === 'options' && project && (
        <ProjectMenu
          project={project}
          onEdit={() => setSheet({ kind: 'editor', projectId: project.id })}
          onClose={close}
        />
      )}
    </Screen>
  );
});

const styles = StyleSheet.create({
  header: { width: '100%', maxWidth: measure.list, alignSelf: 'center' },
  tools: { flexDirection: 'row', gap: space.sm, padding: space.xs },
  apart: { marginRight: 'auto' },
  title: { paddingHorizontal: space.lg, paddingBottom: space.sm },
  camera: {
    position: 'absolute',
    zIndex: 1,
    alignSelf: 'center',
    width: CAMERA_BUTTON,
    height: CAMERA_BUTTON,
    boxShadow: '0 4px 16px rgba(0, 0, 0, 0.3)',
  },
  floatingAd: { position: 'absolute', left: 0, right: 0, bottom: 0 },
});
