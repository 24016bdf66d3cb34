import FolderInput from 'lucide-react-native/icons/folder-input';
import Info from 'lucide-react-native/icons/info';
import PencilLine from 'lucide-react-native/icons/pencil-line';
import Share from 'lucide-react-native/icons/share';
import Trash from 'lucide-react-native/icons/trash';
import { useEffect, useRef, useState, type ComponentRef } from 'react';
import type { View } from 'react-native';
import type { MediaItem, Selection } from '../../domain/media';
import { useStores } from '../../stores/useStores';
import { ActionBar } from '../../ui/ActionBar';
import { ProjectPicker } from '../shared/ProjectPicker';
import { useNavigator } from '../shared/useNavigator';

interface Props {
  item: MediaItem;
  /** Someone who has not authenticated may only delete what they have just shot. */
  visiting: boolean;
  detailsOpen: boolean;
  onDetails: () => void;
}

export function ItemActions({ item, visiting, detailsOpen, onDetails }: Props) {
  const { exports, items } = useStores();
  const navigator = useNavigator();
  const [moving, setMoving] = useState<Selection | null>(null);
  const detailsButton = useRef<ComponentRef<typeof View>>(null);
  useEffect(() => {
    const button = detailsButton.current;
    // The sheet gives the focus back when it closes.
    if (detailsOpen) return () => button?.focus();
  }, [detailsOpen]);

  const { id, kind, projectId } = item;
  const selection = { projectId, ids: [id] };
  const remove = { label: 'Delete', glyph: Trash, onPress: () => void items.remove(selection, kind) };
  if (visiting) return <ActionBar actions={[remove]} />;
  return (
    <>
      <ActionBar
        actions={[
          { label: 'Share', glyph: Share, onPress: () => void exports.share(selection) },
          kind === 'photo' && {
            label: 'Edit',
            glyph: PencilLine,
            onPress: () => navigator.navigate('Markup', { projectId, mediaId: id }),
          },
          { label: 'Details', glyph: Info, ref: detailsButton, onPress: onDetails },
          { label: 'Move', glyph: FolderInput, onPress: () => setMoving(selection) },
          remove,
        ]}
      />
      {moving && (
        <ProjectPicker
          title="Move to"
          exceptId={projectId}
          onPick={(project) => void items.move(moving, project)}
          onClose={() => setMoving(null)}
        />
      )}
    </>
  );
}
