import { observer } from 'mobx-react-lite';
import { useState } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { MediaItem } from '../../domain/media';
import type { Project } from '../../domain/project';
import { useStores } from '../../stores/useStores';
import { Header } from '../../ui/Header';
import { HeaderButton } from '../../ui/HeaderButton';
import { Screen } from '../../ui/Screen';
import { Grid } from '../shared/grid/Grid';
import { useProjectItems } from '../shared/grid/useProjectItems';
import { ProjectPicker } from '../shared/ProjectPicker';
import { useNavigator } from '../shared/useNavigator';

interface Props {
  project: Project;
  firstId: string;
  onPick: (choice: { otherProjectId: string; otherId?: string }) => void;
}

export const OtherPhotoPicker = observer(function OtherPhotoPicker({ project, firstId, onPick }: Props) {
  const { notices } = useStores();
  const navigator = useNavigator();
  const { bottom } = useSafeAreaInsets();
  const items = useProjectItems(project.id);
  const [switching, setSwitching] = useState(false);

  function pick({ id, kind }: MediaItem) {
    if (kind === 'photo' && id !== firstId) onPick({ otherProjectId: project.id, otherId: id });
    else notices.info('Choose another photo.');
  }

  return (
    <Screen>
      <Header exit="Close" title="Compare with…" subtitle={project.name} onExit={() => navigator.goBack()}>
        <HeaderButton label="Project" onPress={() => setSwitching(true)} />
      </Header>
      <View style={{ flex: 1, marginBottom: bottom }}>
        <Grid items={items} onOpen={pick} />
      </View>
      {switching && (
        <ProjectPicker
          title="Compare with a photo in"
          withArchived
          chosenId={project.id}
          onPick={({ id }) => onPick({ otherProjectId: id })}
          onClose={() => setSwitching(false)}
        />
      )}
    </Screen>
  );
});
