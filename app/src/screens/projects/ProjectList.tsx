import Archive from 'lucide-react-native/icons/archive';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { observer } from 'mobx-react-lite';
import { useState } from 'react';
import { useStores } from '../../stores/useStores';
import { Icon } from '../../ui/Icon';
import { Row } from '../../ui/Row';
import { HomeList } from './HomeList';
import { ProjectRow } from './ProjectRow';
import { useHeldWhileShooting } from './useHeldWhileShooting';

interface Props {
  onOptions: (projectId: string) => void;
  bottomInset: number;
}

const ARCHIVE_TOGGLE = { id: 'archive' };

export const ProjectList = observer(function ProjectList({ onOptions, bottomInset }: Props) {
  const { projects } = useStores();
  const [expanded, setExpanded] = useState(false);
  const all = useHeldWhileShooting(() => projects.all);
  const archived = all.filter((project) => project.archived);
  const archive = archived.length === 0 ? [] : [ARCHIVE_TOGGLE, ...(expanded ? archived : [])];
  return (
    <HomeList<typeof ARCHIVE_TOGGLE | (typeof archived)[number]>
      entries={[...all.filter((project) => !project.archived), ...archive]}
      bottomInset={bottomInset}
      render={(entry) =>
        'name' in entry ? (
          <ProjectRow project={entry} onOptions={onOptions} />
        ) : (
          <Row
            label="Archived"
            value={archived.length.toLocaleString()}
            glyph={Archive}
            tone="secondary"
            aria-expanded={expanded}
            trailing={<Icon glyph={expanded ? ChevronUp : ChevronDown} tone="secondary" />}
            onPress={() => setExpanded(!expanded)}
          />
        )
      }
    />
  );
});
