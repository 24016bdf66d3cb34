import Columns2 from 'lucide-react-native/icons/columns-2';
import Crop from 'lucide-react-native/icons/crop';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import FileOutput from 'lucide-react-native/icons/file-output';
import FolderInput from 'lucide-react-native/icons/folder-input';
import Play from 'lucide-react-native/icons/play';
import Share from 'lucide-react-native/icons/share';
import Trash from 'lucide-react-native/icons/trash';
import { observer } from 'mobx-react-lite';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Selection } from '../../domain/media';
import type { Project } from '../../domain/project';
import { countOf } from '../../domain/wording';
import type { SelectionStore } from '../../stores/browsing/SelectionStore';
import { useStores } from '../../stores/useStores';
import { ActionBar } from '../../ui/ActionBar';
import { Menu } from '../../ui/Menu';
import { useColors } from '../../ui/theme';
import { ProjectPicker } from '../shared/ProjectPicker';
import { useNavigator } from '../shared/useNavigator';

interface Props {
  projectId: string;
  selection: SelectionStore;
  onExport: (chosen: Selection) => void;
}

export const SelectionActions = observer(function SelectionActions({
  projectId,
  selection,
  onExport,
}: Props) {
  const { exports, items, library, notices } = useStores();
  const navigator = useNavigator();
  const colors = useColors();
  const [sheet, setSheet] = useState<'move' | 'more' | null>(null);
  const close = () => setSheet(null);

  const withChosen = (act: (chosen: Selection) => unknown) => () =>
    notices.watch(selection.resolve().then(act));

  async function compare({ ids }: Selection) {
    const [one, other] = await Promise.all(ids.map((id) => library.items.get(id)));
    if (one?.kind !== 'photo' || other?.kind !== 'photo') notices.error('Only photos can be compared.');
    else
      navigator.navigate('Compare', {
        projectId,
        mediaId: one.id,
        otherProjectId: projectId,
        otherId: other.id,
      });
  }

  function play(chosen: Selection) {
    const ids = chosen.ids.toReversed();
    items.playlist = { projectId, ids };
    // Viewer can refile and delete them, which the ticks would not follow.
    selection.end();
    if (ids[0]) navigator.navigate('Viewer', { projectId, mediaId: ids[0], from: 'playlist' });
  }

  function move(chosen: Selection, to: Project) {
    selection.end();
    return items.move(chosen, to);
  }

  async function remove(chosen: Selection) {
    if (await items.remove(chosen)) selection.end();
  }

  const actions = [
    { label: 'Share', glyph: Share, onPress: withChosen((chosen) => exports.share(chosen)) },
    { label: 'Export', glyph: FileOutput, onPress: withChosen(onExport) },
    { label: 'Move', glyph: FolderInput, onPress: () => setSheet('move') },
    { label: 'Delete', glyph: Trash, onPress: withChosen(remove) },
    { label: 'More', glyph: Ellipsis, onPress: () => setSheet('more') },
  ];
  return (
    <View style={{ borderTopWidth: StyleSheet.hairlineWidth, borderColor: colors.line }}>
      <ActionBar actions={actions.map((action) => ({ ...action, disabled: selection.count === 0 }))} />
      {sheet === 'move' && (
        <ProjectPicker
          title={`Move ${countOf(selection.count, 'item')} to`}
          exceptId={projectId}
          onClose={close}
          onPick={(project) => withChosen((chosen) => move(chosen, project))()}
        />
      )}
      {sheet === 'more' && (
        <Menu
          title={countOf(selection.count, 'item')}
          onClose={close}
          items={[
            {
              label: 'Compare',
              detail: 'Two photos, as before and after',
              glyph: Columns2,
              disabled: selection.count !== 2,
              onPress: withChosen(compare),
            },
            {
              label: 'Play',
              detail: 'Oldest to newest',
              glyph: Play,
              disabled: selection.count < 2,
              onPress: withChosen(play),
            },
            {
              label: 'Crop square',
              detail: 'The originals are kept',
              glyph: Crop,
              onPress: withChosen((chosen) => items.cropSquare(chosen)),
            },
          ]}
        />
      )}
    </View>
  );
});
