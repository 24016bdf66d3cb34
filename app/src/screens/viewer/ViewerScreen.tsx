import { observer } from 'mobx-react-lite';
import { useEffect, useMemo, useState } from 'react';
import { listSequence, projectSequence } from '../../stores/browsing/Sequence';
import { useStores } from '../../stores/useStores';
import { LockGate } from '../shared/LockGate';
import type { ScreenProps } from '../shared/routes';
import { useUnsavedScreen } from '../shared/useDiscardGuard';
import { useLeaveWhen } from '../shared/useLeaveWhen';
import { Place } from './Place';
import { Viewer } from './Viewer';

export const ViewerScreen = observer(function ViewerScreen({ route }: ScreenProps<'Viewer'>) {
  const { items, library, locks } = useStores();
  const { projectId, mediaId, from } = route.params;
  const place = useMemo(() => new Place(mediaId), [mediaId]);
  useUnsavedScreen(place.unsaved);
  const [visiting] = useState(() => from === 'camera' && locks.isClosed(projectId));
  if (visiting) return <VisitViewer projectId={projectId} place={place} />;

  const playlist = from === 'playlist' ? items.playlist : null;
  async function load() {
    if (!playlist) return projectSequence(library.items, projectId);
    const present = new Set(await library.items.ids(projectId));
    return listSequence(
      library.items,
      playlist.ids.filter((id) => present.has(id)),
    );
  }
  return (
    <LockGate projectId={projectId}>
      {() => <Viewer key={mediaId} load={load} place={place} mode={playlist ? 'playlist' : 'project'} />}
    </LockGate>
  );
});

/** The shots of this visit to Camera, for someone who has not unlocked their project. */
function VisitViewer({ projectId, place }: { projectId: string; place: Place }) {
  const { library, locks } = useStores();
  const [over, setOver] = useState(false);
  useEffect(() => locks.showVisit(() => setOver(true)), [locks]);
  useLeaveWhen(over);
  return (
    !over && (
      <Viewer
        load={() => listSequence(library.items, library.locks.visitShots(projectId))}
        place={place}
        mode="visit"
      />
    )
  );
}
