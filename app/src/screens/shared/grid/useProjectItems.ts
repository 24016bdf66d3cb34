import { useWindowDimensions } from 'react-native';
import type { ItemWindow } from '../../../stores/browsing/ItemWindow';
import { projectSequence } from '../../../stores/browsing/Sequence';
import { useStores } from '../../../stores/useStores';
import { useItemWindow } from '../useItemWindow';
import { tilingOf } from './gridLayout';

/** A project's items for a `Grid`, starting with one screenful. */
export function useProjectItems(projectId: string): ItemWindow {
  const { items } = useStores().library;
  const { width, height } = useWindowDimensions();
  const { columns, pitch } = tilingOf(width);
  return useItemWindow(() => projectSequence(items, projectId), Math.ceil(height / pitch) * columns);
}
