import type { ReactNode } from 'react';
import { Button } from '../../ui/Button';
import { ButtonRow } from '../../ui/ButtonRow';
import { Sheet } from '../../ui/Sheet';
import { useDiscardGuard } from './useDiscardGuard';

interface Props {
  title: string;
  submitLabel: string;
  state: { isDirty: boolean; isSubmitting: boolean };
  onSubmit: () => void;
  onClose: () => void;
  children: ReactNode;
}

/** Cancel closes it at once. A stray press outside asks before it loses what was typed. */
export function FormSheet({ title, submitLabel, state, onSubmit, onClose, children }: Props) {
  return (
    <Sheet
      title={title}
      onClose={useDiscardGuard(state.isDirty, onClose)}
      actions={
        <ButtonRow>
          <Button kind="plain" label="Cancel" onPress={onClose} />
          <Button label={submitLabel} busy={state.isSubmitting} onPress={onSubmit} />
        </ButtonRow>
      }
    >
      {children}
    </Sheet>
  );
}
