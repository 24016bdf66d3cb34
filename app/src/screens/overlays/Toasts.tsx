import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { observer } from 'mobx-react-lite';
import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast from 'react-native-toast-message';
import type { Notice } from '../../stores/Notices';
import { useStores } from '../../stores/useStores';
import { Icon } from '../../ui/Icon';
import { Text } from '../../ui/Text';
import { measure, radius, space, useColors } from '../../ui/theme';

const BELOW_HEADER = 64;

export const Toasts = observer(function Toasts() {
  const { notices } = useStores();
  const { top } = useSafeAreaInsets();
  const notice = notices.current;

  useEffect(() => {
    if (notice) Toast.show({ type: 'notice', autoHide: false, swipeable: false });
  }, [notice]);

  if (!notice) return null;
  return (
    <View style={styles.layer}>
      <Toast topOffset={top + BELOW_HEADER} config={{ notice: () => <NoticeCard notice={notice} /> }} />
    </View>
  );
});

function NoticeCard({ notice }: { notice: Notice }) {
  const colors = useColors();
  const failed = notice.kind === 'error';
  return (
    <View role="alert" style={[styles.card, { backgroundColor: failed ? colors.danger : colors.text }]}>
      {failed && <Icon glyph={CircleAlert} tone="page" size={20} />}
      <Text variant="label" tone="page" style={styles.message}>
        {notice.message}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  layer: { position: 'absolute', inset: 0, pointerEvents: 'none' },
  card: {
    maxWidth: measure.form,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    marginHorizontal: space.lg,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    // Sets it off from a dark screen in the light theme.
    borderWidth: 1,
    borderColor: 'rgba(255, 255, 255, 0.25)',
    borderRadius: radius.md,
    pointerEvents: 'none',
  },
  message: { flexShrink: 1 },
});
