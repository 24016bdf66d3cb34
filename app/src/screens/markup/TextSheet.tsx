import { valibotResolver } from '@hookform/resolvers/valibot';
import { useForm } from 'react-hook-form';
import * as v from 'valibot';
import { markTextSchema } from '../../domain/edit';
import { FormField } from '../../ui/FormField';
import { FormSheet } from '../shared/FormSheet';
import { useSubmit } from '../shared/useSubmit';

export function TextSheet({ onAdd, onClose }: { onAdd: (text: string) => void; onClose: () => void }) {
  const form = useForm({
    defaultValues: { text: '' },
    resolver: valibotResolver(v.object({ text: markTextSchema })),
  });
  const { control, formState } = form;
  const add = useSubmit(form, ({ text }) => {
    onAdd(text);
    onClose();
  });
  return (
    <FormSheet title="Add text" submitLabel="Add" state={formState} onSubmit={add} onClose={onClose}>
      <FormField
        control={control}
        name="text"
        label="Text"
        hint="Drag it into place afterwards."
        autoFocus
        autoComplete="off"
        enterKeyHint="done"
        onSubmitEditing={add}
      />
    </FormSheet>
  );
}
