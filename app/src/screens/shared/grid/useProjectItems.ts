import { useWindowDimensions } from 'react-native';
import type { ItemWindow } from '../../../stores/browsing/ItemWindow';
import { projectSequence } from '../../../stores/browsing/Sequence';
import { useStores } from '../../../stores/useStores';
import { useItemWindow } from '../useItemWindow';
import { tilingOf } from './gridLayout';

/** An import or a large move changes the items many times a second. */
const REST_MS = 500;

/** A project's items for a `Grid`, starting with one screenful. */
export function useProjectItems(projectId: string): ItemWindow {
  const { items } = useStores().library;
  const { width, height } = useWindowDimensions();
  const { columns, pitch } = tilingOf(width);
  const reach = Math.ceil(height / pitch) * columns;
  return useItemWindow(() => projectSequence(items, projectId), { reach, restMs: REST_MS });
}
