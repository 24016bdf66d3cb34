import { createContext, use, useId, useLayoutEffect, useState, type ReactNode } from 'react';

interface Layers {
  content: ReactNode;
  hosts: string[];
  setHosts: (change: (hosts: string[]) => string[]) => void;
}

const LayersContext = createContext<Layers>({ content: null, hosts: [], setHosts: () => undefined });

/**
 * Keeps `content` above everything. A native modal covers the whole React tree under it, so each
 * one holds a `TopLayerHost`, and the content shows in the newest.
 */
export function TopLayer({ content, children }: { content: ReactNode; children: ReactNode }) {
  const [hosts, setHosts] = useState<string[]>([]);
  return (
    <LayersContext value={{ content, hosts, setHosts }}>
      {children}
      {hosts.length === 0 && content}
    </LayersContext>
  );
}

export function TopLayerHost() {
  const id = useId();
  const { content, hosts, setHosts } = use(LayersContext);
  useLayoutEffect(() => {
    setHosts((others) => [...others, id]);
    return () => setHosts((all) => all.filter((host) => host !== id));
  }, [id, setHosts]);
  return hosts.at(-1) === id ? content : null;
}
