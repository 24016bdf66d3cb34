import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';
import type { Notice } from '../../stores/Notices';
import { useStores } from '../../stores/useStores';
import { haptics } from '../../ui/haptics';

const readingTime = ({ message }: Notice) => 2500 + message.length * 50;

/** For an observer that outlasts the toast, which each sheet mounts anew: announces a notice once, and ends it. */
export function useNoticeClock() {
  const { locks, notices, presence } = useStores();
  const notice = notices.current;
  // A notice about a clip that the background cut off has to be there when the user returns.
  const canBeSeen = presence.phase === 'active' && !locks.covered;

  useEffect(() => {
    if (!notice || !canBeSeen) return;
    AccessibilityInfo.announceForAccessibility(notice.message);
    if (notice.kind === 'error') haptics.error();
    const timer = setTimeout(() => notices.dismiss(notice), readingTime(notice));
    return () => clearTimeout(timer);
  }, [canBeSeen, notices, notice]);
}
