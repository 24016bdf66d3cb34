import { valibotResolver } from '@hookform/resolvers/valibot';
import KeyRound from 'lucide-react-native/icons/key-round';
import { observer } from 'mobx-react-lite';
import { useController, useForm } from 'react-hook-form';
import { backupFormSchema } from '../../domain/passphrase';
import { countOf } from '../../domain/wording';
import { useStores } from '../../stores/useStores';
import { FormField } from '../../ui/FormField';
import { Section } from '../../ui/Section';
import { SwitchRow } from '../../ui/SwitchRow';
import { Text } from '../../ui/Text';
import { FormSheet } from '../shared/FormSheet';
import { useSubmit } from '../shared/useSubmit';

const REQUIRED = 'You have a locked project, so the backup needs a passphrase.';
const OPTIONAL = 'Without one, anyone who has the file can see your photos.';

export const BackupSheet = observer(function BackupSheet({ onClose }: { onClose: () => void }) {
  const { backups, projects } = useStores();
  const form = useForm({
    defaultValues: { protect: backups.needsPassphrase, passphrase: '', repeated: '' },
    resolver: valibotResolver(backupFormSchema),
  });
  const { control, formState, setFocus } = form;
  const { field: protect } = useController({ control, name: 'protect' });

  const start = useSubmit(form, async ({ passphrase }) => {
    if (await backups.start(passphrase)) onClose();
  });

  const secret = {
    control,
    secureTextEntry: true,
    autoCapitalize: 'none',
    autoComplete: 'new-password',
  } as const;

  return (
    <FormSheet
      title="Back up everything"
      onClose={onClose}
      submitLabel="Back up"
      state={{ isDirty: Boolean(formState.dirtyFields.passphrase), isSubmitting: formState.isSubmitting }}
      onSubmit={start}
    >
      <Text tone="secondary">
        {`Saves ${countOf(projects.count, 'project')} and ${countOf(projects.itemCount, 'item')} as one file, in a place that you choose.`}
      </Text>
      <Section footnote={backups.needsPassphrase ? REQUIRED : OPTIONAL}>
        <SwitchRow
          label="Use a passphrase"
          glyph={KeyRound}
          disabled={backups.needsPassphrase}
          on={protect.value}
          onChange={protect.onChange}
        />
      </Section>
      {protect.value && (
        <>
          <FormField
            {...secret}
            name="passphrase"
            label="Passphrase"
            hint="Write it down. Nobody can open the backup without it."
            autoFocus
            enterKeyHint="next"
            submitBehavior="submit"
            onSubmitEditing={() => setFocus('repeated')}
          />
          <FormField
            {...secret}
            name="repeated"
            label="Repeat passphrase"
            enterKeyHint="done"
            onSubmitEditing={start}
          />
        </>
      )}
    </FormSheet>
  );
});
