import { useFocusEffect, useIsFocused } from '@react-navigation/native';
import { observer } from 'mobx-react-lite';
import { useCallback, useLayoutEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Project } from '../../domain/project';
import { useStores } from '../../stores/useStores';
import { Screen } from '../../ui/Screen';
import { ProjectEditor } from '../shared/ProjectEditor';
import { ProjectPicker } from '../shared/ProjectPicker';
import type { ScreenProps } from '../shared/routes';
import { CameraTrouble } from './CameraTrouble';
import { ControlDeck, DECK_HEIGHTS } from './ControlDeck';
import { LiveView } from './LiveView';
import { ProjectPrompt } from './ProjectPrompt';
import { StatusLine } from './StatusLine';
import { TopBar } from './TopBar';
import { useOverlay } from './useOverlay';

export const CameraScreen = observer(function CameraScreen({ navigation, route }: ScreenProps<'Camera'>) {
  const { capture, library, notices, projects, settings } = useStores();
  const { viewfinder } = capture;
  const focused = useIsFocused();
  const asks = settings.current.projectChoice === 'ask';
  const projectId = route.params?.projectId ?? (asks ? undefined : projects.lastUsedId);
  const hasProjects = projects.count > 0;
  const [choosing, setChoosing] = useState(hasProjects && !projectId);
  const overlayId = route.params?.overlayId;
  const overlay = useOverlay(overlayId);

  useLayoutEffect(() => capture.visit(), [capture]);
  useLayoutEffect(() => {
    if (focused) capture.aimAt(projectId ?? null);
  }, [capture, focused, projectId]);
  useLayoutEffect(() => {
    if (overlayId) capture.controls.choose({ mode: 'photo' });
  }, [capture, overlayId]);
  useFocusEffect(useCallback(() => viewfinder.show(), [viewfinder]));

  function pick({ id }: Project) {
    navigation.setParams({ projectId: id });
    notices.watch(library.projects.markUsed(id));
  }

  const startChoosing = () => setChoosing(true);
  const stopChoosing = () => setChoosing(false);

  return (
    <Screen>
      <View style={styles.fill}>
        {focused && viewfinder.running && <LiveView overlay={overlay?.shown ? overlay.item : null} />}
        <TopBar onChooseProject={startChoosing} />
        {viewfinder.problem ? (
          <CameraTrouble problem={viewfinder.problem} />
        ) : (
          <>
            <StatusLine overlay={overlay} />
            <View style={styles.middle}>
              {!capture.project && <ProjectPrompt hasProjects={hasProjects} onPress={startChoosing} />}
            </View>
            <ControlDeck />
          </>
        )}
      </View>
      {choosing &&
        (hasProjects ? (
          <ProjectPicker title="Shoot into" chosenId={projectId} onPick={pick} onClose={stopChoosing} />
        ) : (
          <ProjectEditor onCreated={pick} onClose={stopChoosing} />
        ))}
    </Screen>
  );
});

const styles = StyleSheet.create({
  fill: { flex: 1 },
  middle: {
    flex: 1,
    marginBottom: DECK_HEIGHTS.whole,
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'box-none',
  },
});
