import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';
import type { MediaItem } from '../../domain/media';
import { listSequence } from '../../stores/browsing/Sequence';
import { useStores } from '../../stores/useStores';
import { LockGate } from './LockGate';
import { useItemWindow } from './useItemWindow';
import { useLeaveWhen } from './useLeaveWhen';

interface Props {
  projectId: string;
  mediaId: string;
  children: (photo: MediaItem) => ReactNode;
}

/** Loads one photo through its project's lock. The screen closes if there is no such photo. */
export function PhotoGate(props: Props) {
  return <LockGate projectId={props.projectId}>{() => <Loaded key={props.mediaId} {...props} />}</LockGate>;
}

const Loaded = observer(function Loaded({ projectId, mediaId, children }: Props) {
  const { items } = useStores().library;
  const { current, sequence } = useItemWindow(() => listSequence(items, [mediaId]), { reach: 0 });
  const found = current?.kind === 'photo' && current.projectId === projectId;
  useLeaveWhen(sequence !== null && !found);
  return found && children(current);
});
