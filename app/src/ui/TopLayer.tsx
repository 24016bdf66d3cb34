import { createContext, use, useId, useLayoutEffect, useState, type ReactNode } from 'react';
import { Platform } from 'react-native';

interface Layers {
  content: ReactNode;
  topHost: string | undefined;
  sheetsAside: boolean;
  setHosts: (change: (hosts: Host[]) => Host[]) => void;
}

interface Host {
  id: string;
  inSheet: boolean;
}

const LayersContext = createContext<Layers>({
  content: null,
  topHost: undefined,
  sheetsAside: false,
  setHosts: () => undefined,
});

interface Props {
  content: ReactNode;
  /** Whether a picker or the share sheet is up. */
  systemUiShown: boolean;
  children: ReactNode;
}

/**
 * Keeps `content` above everything. A native modal covers the whole React tree under it, so each
 * one holds a `TopLayerHost`, and the content shows in the newest.
 */
export function TopLayer({ content, systemUiShown, children }: Props) {
  const [hosts, setHosts] = useState<Host[]>([]);
  const sheetsAside = systemUiShown && Platform.OS === 'ios';
  const topHost = hosts.findLast(({ inSheet }) => !(inSheet && sheetsAside))?.id;
  return (
    <LayersContext value={{ content, topHost, sheetsAside, setHosts }}>
      {children}
      {!topHost && content}
    </LayersContext>
  );
}

export function TopLayerHost({ inSheet = false }: { inSheet?: boolean }) {
  const id = useId();
  const { content, topHost, setHosts } = use(LayersContext);
  useLayoutEffect(() => {
    setHosts((others) => [...others, { id, inSheet }]);
    return () => setHosts((all) => all.filter((host) => host.id !== id));
  }, [id, inSheet, setHosts]);
  return topHost === id ? content : null;
}

/** On iOS our sheets would lie over the system's own, so they step aside while one is up. */
export const useSheetsAside = () => use(LayersContext).sheetsAside;
