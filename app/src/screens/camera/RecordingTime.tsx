import { useKeepAwake } from 'expo-keep-awake';
import { observer } from 'mobx-react-lite';
import { StyleSheet, View } from 'react-native';
import { formatDuration } from '../../domain/wording';
import { useStores } from '../../stores/useStores';
import { measure, overPicture, radius, space } from '../../ui/theme';
import { Label } from './Label';

/** The screen stays awake while this is mounted. */
export const RecordingTime = observer(function RecordingTime() {
  const { clip } = useStores().capture;
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  return (
    <View accessible role="timer" style={styles.row}>
      <Label variant="heading" digits style={styles.time}>
        {formatDuration(clip.elapsedSec)}
      </Label>
    </View>
  );
});

const styles = StyleSheet.create({
  row: { height: measure.target, alignSelf: 'center', justifyContent: 'center' },
  time: {
    overflow: 'hidden',
    paddingHorizontal: space.lg,
    paddingVertical: space.xs,
    borderRadius: radius.sm,
    backgroundColor: overPicture.recording,
  },
});
