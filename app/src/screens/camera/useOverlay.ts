import { useEffect, useState } from 'react';
import type { MediaItem } from '../../domain/media';
import { useStores } from '../../stores/useStores';

export interface Overlay {
  item: MediaItem;
  shown: boolean;
  toggle: () => void;
}

/** The photo of "Shoot again", while its project is open. Call it from an observer. */
export function useOverlay(id: string | undefined): Overlay | null {
  const { library, locks } = useStores();
  const [item, setItem] = useState<MediaItem | null>(null);
  const [shown, setShown] = useState(true);
  useEffect(() => {
    if (id) library.items.get(id).then(setItem, () => setItem(null));
  }, [library, id]);

  if (!item || item.id !== id || item.kind !== 'photo' || locks.isClosed(item.projectId)) return null;
  return { item, shown, toggle: () => setShown(!shown) };
}
