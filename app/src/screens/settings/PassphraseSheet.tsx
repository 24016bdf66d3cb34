import { valibotResolver } from '@hookform/resolvers/valibot';
import { useForm } from 'react-hook-form';
import * as v from 'valibot';
import type { PassphrasePrompt } from '../../stores/BackupStore';
import { FormField } from '../../ui/FormField';
import { Text } from '../../ui/Text';
import { FormSheet } from '../shared/FormSheet';
import { useSubmit } from '../shared/useSubmit';

const schema = v.object({ passphrase: v.pipe(v.string(), v.regex(/\S/, 'Enter the passphrase.')) });

/** Asks for the passphrase of the backup that is about to be restored. */
export function PassphraseSheet({ prompt }: { prompt: PassphrasePrompt }) {
  const form = useForm({ defaultValues: { passphrase: '' }, resolver: valibotResolver(schema) });
  const { control, formState, setError } = form;

  const restore = useSubmit(form, async ({ passphrase }) => {
    if (await prompt.submit(passphrase)) return;
    setError(
      'passphrase',
      { message: 'Wrong passphrase. Check capitals and try again.' },
      { shouldFocus: true },
    );
  });

  return (
    <FormSheet
      title="Restore backup"
      onClose={prompt.cancel}
      submitLabel="Restore"
      state={formState}
      onSubmit={restore}
    >
      <Text tone="secondary">{`${prompt.fileName} is encrypted. Enter the passphrase that it was made with.`}</Text>
      <FormField
        control={control}
        name="passphrase"
        label="Passphrase"
        secureTextEntry
        autoFocus
        autoCapitalize="none"
        autoComplete="current-password"
        enterKeyHint="done"
        onSubmitEditing={restore}
      />
    </FormSheet>
  );
}
