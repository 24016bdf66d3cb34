import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import ZoomIn from 'lucide-react-native/icons/zoom-in';
import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ItemWindow } from '../../stores/browsing/ItemWindow';
import { BAR_TEXT_SCALE } from '../../ui/Header';
import { IconButton } from '../../ui/IconButton';
import { Text } from '../../ui/Text';
import { measure, space } from '../../ui/theme';

interface Props {
  items: ItemWindow;
  onZoom: () => void;
  /** One more button, opposite Zoom. */
  children?: ReactNode;
}

/** The buttons for what swiping and pinching do. */
export const Steppers = observer(function Steppers({ items, onZoom, children }: Props) {
  const { index, count } = items;
  return (
    <View style={styles.row}>
      <View style={styles.corner}>{children}</View>
      <View style={styles.middle}>
        <IconButton
          label="Previous"
          glyph={ChevronLeft}
          disabled={index === 0}
          onPress={() => items.moveTo(index - 1)}
        />
        <Text variant="caption" digits maxScale={BAR_TEXT_SCALE} aria-live="polite">
          {(index + 1).toLocaleString()} of {count.toLocaleString()}
        </Text>
        <IconButton
          label="Next"
          glyph={ChevronRight}
          disabled={index === count - 1}
          onPress={() => items.moveTo(index + 1)}
        />
      </View>
      <IconButton label="Zoom" glyph={ZoomIn} onPress={onZoom} />
    </View>
  );
});

const styles = StyleSheet.create({
  row: {
    width: '100%',
    maxWidth: measure.form,
    alignSelf: 'center',
    flexDirection: 'row',
    paddingHorizontal: space.xs,
  },
  corner: { width: measure.target },
  middle: { flex: 1, flexDirection: 'row', alignItems: 'center', justifyContent: 'center' },
});
