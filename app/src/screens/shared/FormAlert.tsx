import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Clock from 'lucide-react-native/icons/clock';
import { useEffect } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { Icon } from '../../ui/Icon';
import { Text } from '../../ui/Text';
import { space } from '../../ui/theme';

/** What became of a request, shown beside the button that made it. */
export function FormAlert({ message, waiting = false }: { message: string; waiting?: boolean }) {
  useEffect(() => AccessibilityInfo.announceForAccessibility(message), [message]);
  const tone = waiting ? 'warning' : 'danger';
  return (
    <View style={styles.alert}>
      <Icon glyph={waiting ? Clock : CircleAlert} tone={tone} size={20} />
      <Text role="alert" variant="secondary" tone={tone} style={styles.message}>
        {message}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  alert: { flexDirection: 'row', gap: space.sm },
  message: { flex: 1 },
});
