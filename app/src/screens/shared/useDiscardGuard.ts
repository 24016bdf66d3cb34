import { usePreventRemove } from '@react-navigation/native';
import type { Dialogs } from '../../stores/Dialogs';
import { useStores } from '../../stores/useStores';
import { useClosingGuard } from './useClosingGuard';
import { useNavigator } from './useNavigator';

async function ifDiscarded(dialogs: Dialogs, leave: () => void) {
  const discard = await dialogs.confirm({
    title: 'Discard changes?',
    message: 'What you changed has not been saved.',
    confirmLabel: 'Discard',
    cancelLabel: 'Keep editing',
    danger: true,
  });
  if (discard) leave();
}

/** Returns a `leave` that first asks, if that would lose unsaved changes. */
export function useDiscardGuard(hasChanges: boolean, leave: () => void): () => void {
  const { dialogs } = useStores();
  return hasChanges ? () => void ifDiscarded(dialogs, leave) : leave;
}

/** Asks before any way of leaving the screen loses unsaved changes. */
export function useUnsavedScreen(hasChanges: boolean) {
  const { dialogs } = useStores();
  const navigator = useNavigator();
  useClosingGuard(hasChanges);
  usePreventRemove(
    hasChanges,
    ({ data }) => void ifDiscarded(dialogs, () => navigator.dispatch(data.action)),
  );
}
