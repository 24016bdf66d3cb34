import Eraser from 'lucide-react-native/icons/eraser';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { observer } from 'mobx-react-lite';
import { useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { changesNothing } from '../../domain/edit';
import { MarkupStore } from '../../stores/MarkupStore';
import { SAVE_FAILED } from '../../stores/messageOf';
import { useStores } from '../../stores/useStores';
import { Header } from '../../ui/Header';
import { HeaderButton } from '../../ui/HeaderButton';
import { IconButton } from '../../ui/IconButton';
import { Screen } from '../../ui/Screen';
import { PhotoGate } from '../shared/PhotoGate';
import type { ScreenProps } from '../shared/routes';
import { useUnsavedScreen } from '../shared/useDiscardGuard';
import { useKey } from '../shared/useKey';
import { useLeaveWhen } from '../shared/useLeaveWhen';
import { useNavigator } from '../shared/useNavigator';
import { Canvas } from './Canvas';
import { Tools } from './Tools';

export const MarkupScreen = observer(function MarkupScreen({ route }: ScreenProps<'Markup'>) {
  const { locks } = useStores();
  // Above the gate, so that an edit in the making outlasts a relock.
  const markup = useRef<MarkupStore>(null);
  useUnsavedScreen(locks.isClosed(route.params.projectId) && Boolean(markup.current?.changed));
  return (
    <PhotoGate {...route.params}>
      {(photo) => <Editor markup={(markup.current ??= new MarkupStore(photo))} />}
    </PhotoGate>
  );
});

const Editor = observer(function Editor({ markup }: { markup: MarkupStore }) {
  const { items, notices } = useStores();
  const navigator = useNavigator();
  const [phase, setPhase] = useState<'editing' | 'saving' | 'saved'>('editing');
  const cancel = () => navigator.goBack();
  useUnsavedScreen(markup.changed && phase === 'editing');
  useLeaveWhen(phase === 'saved');
  useKey('Escape', cancel);

  async function save() {
    setPhase('saving');
    try {
      await items.saveEdit(markup.photo, markup.edit);
      setPhase('saved');
    } catch (failure) {
      notices.fail(failure, SAVE_FAILED);
      setPhase('editing');
    }
  }

  return (
    <Screen>
      <Header exit="Cancel" title={phase === 'editing' ? 'Edit' : 'Saving…'} onExit={cancel}>
        <IconButton
          label="Revert to original"
          glyph={Eraser}
          disabled={changesNothing(markup.edit)}
          onPress={() => markup.revert()}
        />
        <IconButton label="Undo" glyph={Undo2} disabled={!markup.canUndo} onPress={() => markup.undo()} />
        <HeaderButton
          label="Save"
          disabled={!markup.changed || phase !== 'editing'}
          onPress={() => void save()}
        />
      </Header>
      <Canvas markup={markup} />
      <Tools markup={markup} />
      {/* Takes every touch, since a change made now would not be saved. */}
      {phase !== 'editing' && <View collapsable={false} style={StyleSheet.absoluteFill} />}
    </Screen>
  );
});
