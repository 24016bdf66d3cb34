import { useState } from 'react';
import type { Dialog } from '../../stores/Dialogs';
import { useStores } from '../../stores/useStores';
import { Button } from '../../ui/Button';
import { ButtonRow } from '../../ui/ButtonRow';
import { Panel } from '../../ui/Panel';
import { Text } from '../../ui/Text';
import { TextField } from '../../ui/TextField';

const WIDTH = 420;

export function DialogView({ dialog }: { dialog: Dialog }) {
  const { dialogs } = useStores();
  const [typed, setTyped] = useState('');
  const close = () => dialogs.answer(dialog, false);
  const frame = { centered: true, maxWidth: WIDTH, title: dialog.title, onClose: close };

  if ('lines' in dialog) {
    return (
      <Panel
        {...frame}
        actions={
          <ButtonRow>
            <Button label="OK" onPress={close} />
          </ButtonRow>
        }
      >
        {dialog.lines.map((line, index) => (
          <Text key={index}>{line}</Text>
        ))}
      </Panel>
    );
  }

  // Phone keyboards add a space after a completed word.
  const ready = !dialog.typed || typed.trim().toUpperCase() === dialog.typed;
  const confirm = () => ready && dialogs.answer(dialog, true);
  return (
    <Panel
      {...frame}
      actions={
        <ButtonRow>
          <Button kind="plain" label={dialog.cancelLabel ?? 'Cancel'} onPress={close} />
          <Button
            kind={dialog.danger ? 'danger' : 'main'}
            label={dialog.confirmLabel}
            disabled={!ready}
            onPress={confirm}
          />
        </ButtonRow>
      }
    >
      <Text>{dialog.message}</Text>
      {dialog.typed && (
        <TextField
          label={`Type ${dialog.typed} to confirm`}
          value={typed}
          onChangeText={setTyped}
          onSubmitEditing={confirm}
          autoFocus
          autoCapitalize="characters"
          autoComplete="off"
          autoCorrect={false}
        />
      )}
    </Panel>
  );
}
