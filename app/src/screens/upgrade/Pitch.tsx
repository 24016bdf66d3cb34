import Folder from 'lucide-react-native/icons/folder';
import { StyleSheet, View } from 'react-native';
import { PROJECT_COLORS } from '../../domain/project';
import { Text } from '../../ui/Text';
import { space, useColors } from '../../ui/theme';

const FOLDER_SIZE = 60;

export function Pitch() {
  const { page } = useColors();
  return (
    <View style={styles.pitch}>
      <View aria-hidden style={styles.folders}>
        {Object.values(PROJECT_COLORS)
          .toReversed()
          .map((color) => (
            <View key={color} style={styles.folder}>
              <Folder size={FOLDER_SIZE} fill={color} color={page} strokeWidth={1} />
            </View>
          ))}
      </View>
      <Text role="heading" aria-level={2} variant="largeTitle" centered>
        Premium
      </Text>
      <Text tone="secondary" centered>
        A project for every job. No subscription.
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  pitch: { alignItems: 'center', gap: space.xs },
  folders: { flexDirection: 'row' },
  folder: { marginHorizontal: -FOLDER_SIZE / 4 },
});
