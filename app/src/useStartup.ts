import { useEffect, useState } from 'react';
import { openLibrary } from './library/openLibrary';
import type { Ports } from './ports/Ports';
import { createStores, type Stores } from './stores/createStores';

type Startup =
  | { phase: 'opening' | 'waiting' }
  | { phase: 'failed'; failure: unknown }
  | { phase: 'ready'; stores: Stores };

async function start(ports: Ports, report: (startup: Startup) => void): Promise<() => Promise<void>> {
  const library = await openLibrary(ports, () => report({ phase: 'waiting' }));
  const stores = createStores(ports, library);
  const stop = stores.start();
  report({ phase: 'ready', stores });
  stores.notices.watch(
    library.recovered.then(
      (findings) => findings.length > 0 && stores.dialogs.report('About your library', findings),
    ),
  );
  return () => {
    stop();
    return library.close();
  };
}

/** Keeps the library open while the app is mounted. */
export function useStartup(ports: Ports): Startup & { retry: () => void } {
  const [startup, setStartup] = useState<Startup>({ phase: 'opening' });
  const [attempt, setAttempt] = useState(0);
  useEffect(() => {
    const started = start(ports, setStartup).catch((failure: unknown) =>
      setStartup({ phase: 'failed', failure }),
    );
    return () => void started.then((shutDown) => shutDown?.());
  }, [ports, attempt]);

  const retry = () => {
    setStartup({ phase: 'opening' });
    setAttempt(attempt + 1);
  };
  return { ...startup, retry };
}
