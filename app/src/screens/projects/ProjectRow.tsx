import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Images from 'lucide-react-native/icons/images';
import Lock from 'lucide-react-native/icons/lock';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ProjectSummary } from '../../domain/project';
import { countOf } from '../../domain/wording';
import { Dot } from '../../ui/Dot';
import { IconButton } from '../../ui/IconButton';
import { space } from '../../ui/theme';
import { useNavigator } from '../shared/useNavigator';
import { CoverRow } from './CoverRow';

interface Props {
  project: ProjectSummary;
  onOptions: (projectId: string) => void;
}

export const ProjectRow = memo(function ProjectRow({ project, onOptions }: Props) {
  const navigator = useNavigator();
  const showOptions = () => onOptions(project.id);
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
        onLongPress={showOptions}
      />
      <IconButton
        label={`Options for ${project.name}`}
        glyph={Ellipsis}
        tone="secondary"
        onPress={showOptions}
      />
    </View>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', paddingRight: space.xs },
});
