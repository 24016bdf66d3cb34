import Archive from 'lucide-react-native/icons/archive';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import type { ComponentProps } from 'react';
import type { ProjectSummary } from '../../domain/project';
import { useStores } from '../../stores/useStores';
import { Menu } from '../../ui/Menu';

interface Props {
  project: ProjectSummary;
  /** Listed first. */
  extras?: ComponentProps<typeof Menu>['items'];
  onEdit: () => void;
  onClose: () => void;
}

export function ProjectMenu({ project, extras = [], onEdit, onClose }: Props) {
  const { notices, projects } = useStores();
  return (
    <Menu
      title={project.name}
      onClose={onClose}
      items={[
        ...extras,
        { label: 'Rename', detail: 'Name, colour and lock', glyph: Pencil, onPress: onEdit },
        {
          label: project.archived ? 'Unarchive' : 'Archive',
          glyph: project.archived ? ArchiveRestore : Archive,
          onPress: () => notices.watch(projects.setArchived(project, !project.archived)),
        },
        {
          label: 'Delete project',
          glyph: Trash,
          tone: 'danger',
          onPress: () => notices.watch(projects.remove(project)),
        },
      ]}
    />
  );
}
