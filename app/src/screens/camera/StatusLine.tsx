import Layers from 'lucide-react-native/icons/layers-2';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { observer } from 'mobx-react-lite';
import { StyleSheet, View } from 'react-native';
import { DISK_MESSAGES } from '../../domain/diskSpace';
import { useStores } from '../../stores/useStores';
import { Icon } from '../../ui/Icon';
import { radius, space, useColors } from '../../ui/theme';
import { Label } from './Label';
import { Tool } from './Tool';
import type { Overlay } from './useOverlay';

/** What shows under the project chip, only while it applies. */
export const StatusLine = observer(function StatusLine({ overlay }: { overlay: Overlay | null }) {
  const { disk } = useStores().capture;
  const colors = useColors();
  return (
    <View style={styles.line}>
      {disk.level !== 'plenty' && (
        <View accessible role="alert" style={[styles.warning, { backgroundColor: colors.card }]}>
          <Icon glyph={TriangleAlert} size={20} tone={disk.level === 'full' ? 'danger' : 'warning'} />
          <Label variant="secondary" style={styles.message}>
            {DISK_MESSAGES[disk.level]}
          </Label>
        </View>
      )}
      {overlay && (
        <Tool
          role="switch"
          label="Earlier photo"
          glyph={Layers}
          aria-checked={overlay.shown}
          active={overlay.shown}
          onPress={overlay.toggle}
          style={styles.toggle}
        />
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  line: { alignItems: 'center', gap: space.sm, padding: space.md, pointerEvents: 'box-none' },
  warning: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    padding: space.md,
    borderRadius: radius.md,
  },
  message: { flexShrink: 1 },
  toggle: { alignSelf: 'flex-end' },
});
