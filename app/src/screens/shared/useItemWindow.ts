import { useEffect, useState } from 'react';
import { identity, throttleTime } from 'rxjs';
import { ItemWindow } from '../../stores/browsing/ItemWindow';
import type { Sequence } from '../../stores/browsing/Sequence';
import { useStores } from '../../stores/useStores';

interface Options {
  reach: number;
  followedId?: string;
  /** The least time between two reloads. */
  restMs?: number;
}

/** A live window for an observer, made once from its first arguments. A failure goes to the screen's boundary. */
export function useItemWindow(
  load: () => Sequence | Promise<Sequence>,
  { reach, followedId, restMs }: Options,
): ItemWindow {
  const { items } = useStores().library;
  const [window] = useState(() => {
    const changed$ = items.changed$.pipe(
      restMs ? throttleTime(restMs, undefined, { trailing: true }) : identity,
    );
    return new ItemWindow({ load, changed$ }, reach, followedId);
  });
  useEffect(() => window.start(), [window]);
  if (window.failure) throw new Error("Couldn't read the items", { cause: window.failure });
  return window;
}
