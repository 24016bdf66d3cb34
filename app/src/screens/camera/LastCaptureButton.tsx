import Images from 'lucide-react-native/icons/images';
import { observer } from 'mobx-react-lite';
import { useEffect } from 'react';
import { AccessibilityInfo, Platform, StyleSheet, View, type ViewStyle } from 'react-native';
import { useStores } from '../../stores/useStores';
import { overPicture, radius } from '../../ui/theme';
import { MediaImage } from '../shared/MediaImage';
import { useNavigator } from '../shared/useNavigator';
import { Label } from './Label';
import { Tool } from './Tool';

export const LastCaptureButton = observer(function LastCaptureButton({ style }: { style: ViewStyle }) {
  const { committed, last, project, status } = useStores().capture;
  const { mediaId, thumbnail } = last;
  const navigator = useNavigator();
  const target = project && mediaId && ({ projectId: project.id, mediaId, from: 'camera' } as const);
  return (
    <View>
      <Tool
        label="Last capture"
        glyph={Images}
        aria-busy={status === 'capturing' || status === 'saving'}
        disabled={!target || committed}
        onPress={() => target && navigator.push('Viewer', target)}
        style={[style, styles.square]}
      />
      {thumbnail && (
        <View style={[styles.square, styles.thumbnail]}>
          <MediaImage item={thumbnail} />
        </View>
      )}
      <SaveAnnouncement />
    </View>
  );
});

/** For screen readers. Browsers and Android read a live region; iOS has none and must be told. */
const SaveAnnouncement = observer(function SaveAnnouncement() {
  const { capture, projects } = useStores();
  const { justSaved } = capture.last;
  const project = justSaved && projects.find(justSaved.projectId);
  const message = project && `Saved to ${project.name}`;
  useEffect(() => {
    if (message && Platform.OS === 'ios') AccessibilityInfo.announceForAccessibility(message);
  }, [message, justSaved]);
  return (
    <Label aria-live="polite" style={styles.unseen}>
      {message}
    </Label>
  );
});

const styles = StyleSheet.create({
  square: { borderRadius: radius.md },
  thumbnail: {
    position: 'absolute',
    inset: 0,
    overflow: 'hidden',
    borderWidth: 2,
    borderColor: overPicture.text,
    pointerEvents: 'none',
  },
  unseen: { position: 'absolute', width: 1, height: 1, overflow: 'hidden' },
});
