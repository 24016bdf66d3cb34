import { useEffect } from 'react';
import { useStores } from '../../stores/useStores';

/** Has a browser ask before its tab is closed or reloaded. */
export function useClosingGuard(wouldLoseWork: boolean) {
  const { askBeforeClosing } = useStores().ports;
  useEffect(() => (wouldLoseWork ? askBeforeClosing?.() : undefined), [askBeforeClosing, wouldLoseWork]);
}
