import { valibotResolver } from '@hookform/resolvers/valibot';
import { useForm } from 'react-hook-form';
import * as v from 'valibot';
import type { PassphrasePrompt } from '../../stores/BackupStore';
import { useStores } from '../../stores/useStores';
import { Button } from '../../ui/Button';
import { ButtonRow } from '../../ui/ButtonRow';
import { FormField } from '../../ui/FormField';
import { Sheet } from '../../ui/Sheet';
import { Text } from '../../ui/Text';

const schema = v.object({ passphrase: v.pipe(v.string(), v.regex(/\S/, 'Enter the passphrase.')) });

/** Asks for the passphrase of the backup that is about to be restored. */
export function PassphraseSheet({ prompt }: { prompt: PassphrasePrompt }) {
  const { notices } = useStores();
  const { control, formState, handleSubmit, setError } = useForm({
    defaultValues: { passphrase: '' },
    resolver: valibotResolver(schema),
  });

  const submit = handleSubmit(async ({ passphrase }) => {
    if (await prompt.submit(passphrase)) return;
    setError(
      'passphrase',
      { message: 'Wrong passphrase. Check capitals and try again.' },
      { shouldFocus: true },
    );
  });
  const restore = () => {
    if (!formState.isSubmitting) notices.watch(submit());
  };

  return (
    <Sheet
      title="Restore backup"
      onClose={prompt.cancel}
      actions={
        <ButtonRow>
          <Button kind="plain" label="Cancel" onPress={prompt.cancel} />
          <Button label="Restore" busy={formState.isSubmitting} onPress={restore} />
        </ButtonRow>
      }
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
    </Sheet>
  );
}
