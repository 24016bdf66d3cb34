import { valibotResolver } from '@hookform/resolvers/valibot';
import { deleteAccountSchema } from '@photo-organizer/api';
import { useForm } from 'react-hook-form';
import { messageOf } from '../../stores/messageOf';
import { useStores } from '../../stores/useStores';
import { Button } from '../../ui/Button';
import { ButtonRow } from '../../ui/ButtonRow';
import { FormField } from '../../ui/FormField';
import { Sheet } from '../../ui/Sheet';
import { Text } from '../../ui/Text';
import { useSubmit } from '../shared/useSubmit';

export function DeleteAccountSheet({ onClose }: { onClose: () => void }) {
  const { account } = useStores();
  const form = useForm({ defaultValues: { password: '' }, resolver: valibotResolver(deleteAccountSchema) });
  const { isSubmitting } = form.formState;

  const remove = useSubmit(form, ({ password }) =>
    account
      .remove(password)
      .then(onClose, (failure: unknown) => form.setError('password', { message: messageOf(failure) })),
  );

  return (
    <Sheet
      title="Delete account?"
      onClose={onClose}
      actions={
        <ButtonRow>
          <Button kind="plain" label="Cancel" onPress={onClose} />
          <Button kind="danger" label="Delete" busy={isSubmitting} onPress={remove} />
        </ButtonRow>
      }
    >
      <Text>
        This removes your email address from our server and returns you to the free plan. Your projects stay
        on this device. A purchase can be restored to a new account from the store where you made it.
      </Text>
      <FormField
        control={form.control}
        name="password"
        label="Password"
        secureTextEntry
        autoFocus
        autoCapitalize="none"
        autoComplete="current-password"
        onSubmitEditing={remove}
      />
    </Sheet>
  );
}
