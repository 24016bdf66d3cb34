import { useStores } from '../../stores/useStores';

/** Returns a `leave` that first asks, if that would lose unsaved changes. */
export function useDiscardGuard(hasChanges: boolean, leave: () => void): () => void {
  const { dialogs } = useStores();
  return () => {
    if (!hasChanges) {
      leave();
      return;
    }
    void dialogs
      .confirm({
        title: 'Discard changes?',
        message: 'What you changed has not been saved.',
        confirmLabel: 'Discard',
        cancelLabel: 'Keep editing',
        danger: true,
      })
      .then((discard) => discard && leave());
  };
}
