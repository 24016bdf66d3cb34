import { observer } from 'mobx-react-lite';
import { StyleSheet } from 'react-native';
import Animated from 'react-native-reanimated';
import { useStores } from '../../stores/useStores';
import { haptics } from '../../ui/haptics';
import { duration, useEased } from '../../ui/motion';
import { Tappable } from '../../ui/Tappable';
import { overPicture, radius } from '../../ui/theme';
import { useKey } from '../shared/useKey';

const RING = 76;
const DISC = 60;

export const Shutter = observer(function Shutter() {
  const { capture } = useStores();
  const { canShoot, clip, controls, countdown, project } = capture;
  const isPhoto = controls.mode === 'photo';
  const stops = clip.recording || countdown.running;
  const startLabel = isPhoto ? 'Take photo' : 'Start recording';
  const stopLabel = clip.recording ? 'Stop recording' : 'Cancel timer';

  function press() {
    if (canShoot) haptics.tap();
    capture.pressShutter();
  }
  useKey(' ', press);

  const shape = {
    borderRadius: stops ? radius.md : DISC / 2,
    transform: [{ scale: stops ? 0.5 : 1 }],
    ...useEased(['borderRadius', 'transform'], duration.fade),
  };

  return (
    <Tappable
      label={stops ? stopLabel : startLabel}
      disabled={!stops && !canShoot}
      onPress={press}
      style={[styles.ring, { borderColor: project?.color ?? overPicture.text }]}
    >
      <Animated.View
        style={[styles.disc, { backgroundColor: isPhoto ? overPicture.text : overPicture.recording }, shape]}
      />
    </Tappable>
  );
});

const styles = StyleSheet.create({
  ring: {
    width: RING,
    height: RING,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 4,
    borderRadius: radius.pill,
    backgroundColor: overPicture.scrim,
  },
  disc: { width: DISC, height: DISC },
});
