import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Images from 'lucide-react-native/icons/images';
import Lock from 'lucide-react-native/icons/lock';
import { StyleSheet, View } from 'react-native';
import type { ProjectSummary } from '../../domain/project';
import { countOf } from '../../domain/wording';
import { Dot } from '../../ui/Dot';
import { IconButton } from '../../ui/IconButton';
import { space } from '../../ui/theme';
import { useNavigator } from '../shared/useNavigator';
import { CoverRow } from './CoverRow';

export function ProjectRow({ project, onOptions }: { project: ProjectSummary; onOptions: () => void }) {
  const navigator = useNavigator();
  const facts = [
    countOf(project.itemCount, 'item'),
    project.locked && 'Locked',
    project.archived && 'Archived',
  ];
  return (
    <View style={styles.row}>
      <CoverRow
        cover={project.cover}
        glyph={project.locked ? Lock : Images}
        badge={<Dot color={project.color} />}
        title={project.name}
        facts={facts.filter((fact) => fact !== false)}
        onPress={() => navigator.navigate('Project', { projectId: project.id })}
        onLongPress={onOptions}
      />
      <IconButton
        label={`Options for ${project.name}`}
        glyph={Ellipsis}
        tone="secondary"
        onPress={onOptions}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', paddingRight: space.xs },
});
