import { useFocusEffect } from '@react-navigation/native';
import ImageDown from 'lucide-react-native/icons/image-down';
import { useCallback, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStores } from '../../stores/useStores';
import { EmptyState } from '../../ui/EmptyState';
import { radius, space, useColors } from '../../ui/theme';

/** Imports files that are dropped on the window while the project is in front. */
export function DropZone({ projectId }: { projectId: string }) {
  const { imports, ports } = useStores();
  const colors = useColors();
  const [hovered, hover] = useState(false);
  useFocusEffect(
    useCallback(
      () => ports.pickers.onDrop?.({ hover, drop: (files) => void imports.drop(projectId, files) }),
      [imports, ports, projectId],
    ),
  );
  if (!hovered) return null;
  return (
    <View style={[StyleSheet.absoluteFill, styles.cover, { backgroundColor: colors.page }]}>
      <View style={[styles.frame, { borderColor: colors.link }]}>
        <EmptyState
          glyph={ImageDown}
          title="Drop to import"
          message="Photos and videos are filed under the date they were shot."
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  cover: { padding: space.lg, pointerEvents: 'none' },
  frame: { flex: 1, borderWidth: 2, borderStyle: 'dashed', borderRadius: radius.lg },
});
