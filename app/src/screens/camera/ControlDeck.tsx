import SwitchCamera from 'lucide-react-native/icons/refresh-cw';
import { observer } from 'mobx-react-lite';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStores } from '../../stores/useStores';
import { measure, space } from '../../ui/theme';
import { LastCaptureButton } from './LastCaptureButton';
import { ManualPanel } from './ManualPanel';
import { ModeSwitch } from './ModeSwitch';
import { RecordingTime } from './RecordingTime';
import { Shutter } from './Shutter';
import { Tool } from './Tool';
import { ToolRow } from './ToolRow';

/** From the safe area's edge, with Manual folded away. */
export const DECK_HEIGHTS = { whole: 220, shutterRow: 104 };

export const ControlDeck = observer(function ControlDeck() {
  const { capture, plan } = useStores();
  const { abilities } = capture.controls;
  const { bottom } = useSafeAreaInsets();
  const [manualOpen, setManualOpen] = useState(false);
  const onlyCamera = abilities?.canSwitch === false;
  return (
    <View style={[styles.deck, { paddingBottom: bottom + space.xl }]}>
      {manualOpen && plan.isPremium && abilities && !capture.clip.busy && <ManualPanel ranges={abilities} />}
      <ToolRow manualOpen={manualOpen} onToggleManual={() => setManualOpen(!manualOpen)} />
      {capture.clip.recording ? <RecordingTime /> : <ModeSwitch />}
      <View style={styles.shutterRow}>
        <LastCaptureButton style={styles.beside} />
        <Shutter />
        <Tool
          label="Switch camera"
          glyph={SwitchCamera}
          lack={onlyCamera && 'This device has only one camera.'}
          disabled={capture.committed}
          onPress={() => capture.controls.switchCamera()}
          style={styles.beside}
        />
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  deck: {
    position: 'absolute',
    bottom: 0,
    width: '100%',
    maxWidth: 420,
    alignSelf: 'center',
    gap: space.sm,
    paddingHorizontal: space.md,
    pointerEvents: 'box-none',
  },
  shutterRow: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-around' },
  beside: { width: measure.button, height: measure.button },
});
