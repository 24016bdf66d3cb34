import { useEffect, useState } from 'react';
import { ItemWindow } from '../../stores/browsing/ItemWindow';
import type { Sequence } from '../../stores/browsing/Sequence';
import { useStores } from '../../stores/useStores';

/** A live window for an observer, made once from its first arguments. A failure goes to the screen's boundary. */
export function useItemWindow(
  load: () => Sequence | Promise<Sequence>,
  reach: number,
  followedId?: string,
): ItemWindow {
  const { changed$ } = useStores().library.items;
  const [window] = useState(() => new ItemWindow({ load, changed$ }, reach, followedId));
  useEffect(() => window.start(), [window]);
  if (window.failure) throw new Error("Couldn't read the items", { cause: window.failure });
  return window;
}
