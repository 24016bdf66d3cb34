import Camera from 'lucide-react-native/icons/camera';
import Columns2 from 'lucide-react-native/icons/columns-2';
import type { MediaItem } from '../../domain/media';
import { formatDate, formatTime } from '../../domain/wording';
import { Header } from '../../ui/Header';
import { ActionButton } from '../../ui/ActionButton';
import { useNavigator } from '../shared/useNavigator';
import { useOpenCamera } from '../shared/useOpenCamera';

export function ViewerHeader({ item, plain }: { item: MediaItem; plain: boolean }) {
  const navigator = useNavigator();
  const { id, projectId, capturedAt, filedAt } = item;
  const shootAgain = useOpenCamera({ projectId, overlayId: id });
  const refiled = filedAt === capturedAt ? '' : ` · Filed under ${formatDate(filedAt)}`;
  return (
    <Header
      overPicture
      exit="Close"
      title={formatDate(capturedAt)}
      subtitle={formatTime(capturedAt) + refiled}
      onExit={() => navigator.goBack()}
    >
      {item.kind === 'photo' && !plain && (
        <>
          <ActionButton
            label="Compare"
            glyph={Columns2}
            onPress={() => navigator.navigate('Compare', { projectId, mediaId: id })}
          />
          <ActionButton label="Shoot again" glyph={Camera} onPress={shootAgain} />
        </>
      )}
    </Header>
  );
}
