import Plus from 'lucide-react-native/icons/plus';
import { observer } from 'mobx-react-lite';
import { useState } from 'react';
import type { Project } from '../../domain/project';
import { countOf } from '../../domain/wording';
import { useStores } from '../../stores/useStores';
import { Button } from '../../ui/Button';
import { ButtonRow } from '../../ui/ButtonRow';
import { ChoiceRow } from '../../ui/ChoiceRow';
import { Dot } from '../../ui/Dot';
import { Section } from '../../ui/Section';
import { Sheet } from '../../ui/Sheet';
import { Text } from '../../ui/Text';
import { ProjectEditor } from './ProjectEditor';
import { useProjectLimit } from './useProjectLimit';

interface Props {
  title: string;
  chosenId?: string | null;
  /** A project to leave out. */
  exceptId?: string;
  withArchived?: boolean;
  onPick: (project: Project) => void;
  /** Also called before `onPick`. */
  onClose: () => void;
}

export const ProjectPicker = observer(function ProjectPicker({
  title,
  chosenId,
  exceptId,
  withArchived,
  onPick,
  onClose,
}: Props) {
  const { projects } = useStores();
  const hasRoom = useProjectLimit();
  const [creating, setCreating] = useState(false);
  if (creating) return <ProjectEditor onCreated={onPick} onClose={onClose} />;

  const choices = (withArchived ? projects.all : projects.active).filter(({ id }) => id !== exceptId);
  return (
    <Sheet
      title={title}
      onClose={onClose}
      actions={
        <ButtonRow>
          <Button kind="plain" label="Cancel" onPress={onClose} />
          <Button
            label="New project"
            glyph={Plus}
            onPress={() => (hasRoom() ? setCreating(true) : onClose())}
          />
        </ButtonRow>
      }
    >
      {choices.length === 0 && <Text tone="secondary">There is no project to choose yet.</Text>}
      <Section>
        {choices.map((project) => (
          <ChoiceRow
            key={project.id}
            label={project.name}
            detail={countOf(project.itemCount, 'item') + (project.locked ? ' · Locked' : '')}
            leading={<Dot color={project.color} size={14} />}
            chosen={project.id === chosenId}
            onPress={() => {
              onClose();
              onPick(project);
            }}
          />
        ))}
      </Section>
    </Sheet>
  );
});
