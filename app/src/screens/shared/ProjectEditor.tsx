import { valibotResolver } from '@hookform/resolvers/valibot';
import Lock from 'lucide-react-native/icons/lock';
import { observer } from 'mobx-react-lite';
import { useEffect, useState } from 'react';
import { Controller, useForm } from 'react-hook-form';
import * as v from 'valibot';
import { leastUsedColor, type Project, type ProjectDraft } from '../../domain/project';
import { projectNameSchema } from '../../domain/projectName';
import { SAVE_FAILED } from '../../stores/messageOf';
import { useStores } from '../../stores/useStores';
import { FormField } from '../../ui/FormField';
import { Section } from '../../ui/Section';
import { SwitchRow } from '../../ui/SwitchRow';
import { ColorPicker } from './ColorPicker';
import { FormSheet } from './FormSheet';
import { useSubmit } from './useSubmit';

const LOCK_EXPLAINED = "Opening it will ask for this device's face, fingerprint or passcode.";
const LOCK_UNAVAILABLE = 'To lock a project, first set up a screen lock on this device.';

interface Props {
  /** Without one, the editor makes a new project. */
  project?: Project;
  onCreated?: (project: Project) => void;
  onClose: () => void;
}

export const ProjectEditor = observer(function ProjectEditor({ project, onCreated, onClose }: Props) {
  const { notices, ports, projects } = useStores();
  const [canLock, setCanLock] = useState(true);
  useEffect(() => notices.watch(ports.deviceLock.isAvailable().then(setCanLock)), [notices, ports]);

  const takenNames = projects.all.filter(({ id }) => id !== project?.id).map(({ name }) => name);
  const { name = '', color = leastUsedColor(projects.all), locked = false } = project ?? {};
  const form = useForm({
    defaultValues: { name, color, locked },
    resolver: valibotResolver(
      v.object({ name: projectNameSchema(takenNames), color: v.string(), locked: v.boolean() }),
    ),
  });
  const { control, formState } = form;

  async function store(draft: ProjectDraft) {
    if (project) {
      if (await projects.update(project, draft)) onClose();
      return;
    }
    const created = await projects.create(draft);
    onClose();
    onCreated?.(created);
  }
  const save = useSubmit(form, store, SAVE_FAILED);

  return (
    <FormSheet
      title={project ? 'Edit project' : 'New project'}
      submitLabel="Save"
      state={formState}
      onSubmit={save}
      onClose={onClose}
    >
      <FormField
        control={control}
        name="name"
        label="Name"
        placeholder="A job or topic"
        autoFocus
        autoCapitalize="words"
        autoComplete="off"
        enterKeyHint="done"
        onSubmitEditing={save}
      />
      <Controller
        control={control}
        name="color"
        render={({ field }) => <ColorPicker value={field.value} onChange={field.onChange} />}
      />
      <Section footnote={canLock ? LOCK_EXPLAINED : LOCK_UNAVAILABLE}>
        <Controller
          control={control}
          name="locked"
          render={({ field }) => (
            <SwitchRow
              label="Lock project"
              glyph={Lock}
              disabled={!canLock}
              on={field.value}
              onChange={field.onChange}
            />
          )}
        />
      </Section>
    </FormSheet>
  );
});
