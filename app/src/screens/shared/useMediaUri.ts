import { useEffect, useEffectEvent, useState } from 'react';
import { pathOf, type MediaFile, type MediaItem } from '../../domain/media';
import { useStores } from '../../stores/useStores';

/** An address for one of an item's files: undefined while it loads, null if it cannot be had. */
export function useMediaUri(item: MediaItem | null | undefined, file: MediaFile): string | null | undefined {
  const { library } = useStores();
  const path = item ? pathOf(item, file) : null;
  const [loaded, setLoaded] = useState<{ path: string; uri: string | null }>();
  const load = useEffectEvent(async () => (item ? library.items.url(item, file) : null));

  useEffect(() => {
    if (!path) return;
    let wanted = true;
    const loading = load().catch(() => null);
    void loading.then((url) => wanted && setLoaded({ path, uri: url?.uri ?? null }));
    return () => {
      wanted = false;
      setLoaded(undefined);
      void loading.then((url) => url?.release());
    };
  }, [path]);

  return loaded?.path === path ? loaded.uri : undefined;
}
