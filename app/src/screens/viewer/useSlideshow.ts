import { useEffect, useState } from 'react';
import type { ItemWindow } from '../../stores/browsing/ItemWindow';

import { useStores } from '../../stores/useStores';

const SLIDE_MS = 1200;

/** For an observer: steps to the last item while running. */
export function useSlideshow(items: ItemWindow, startsRunning: boolean) {
  const { notices } = useStores();
  const [running, setRunning] = useState(startsRunning);
  const { index, count } = items;
  const atEnd = index === count - 1;

  useEffect(() => {
    if (!running || count === 0) return;
    const timer = setTimeout(() => (atEnd ? setRunning(false) : items.moveTo(index + 1)), SLIDE_MS);
    return () => clearTimeout(timer);
  }, [atEnd, count, index, items, running]);

  function toggle() {
    if (!running && atEnd) notices.watch(items.fetch(0).then((first) => first && items.follow(first.id)));
    setRunning(!running);
  }
  return { running, toggle };
}
