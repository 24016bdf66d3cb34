import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconButton } from './IconButton';
import { Text } from './Text';
import { space } from './theme';

/** Bars share their width with buttons, so their text grows less than the page's. */
export const BAR_TEXT_SCALE = 1.3;

interface Props {
  title: string;
  subtitle?: string;
  /** Grey text is too faint over a picture. */
  overPicture?: boolean;
  /** Sits before the title. */
  badge?: ReactNode;
  exit?: 'Back' | 'Close' | 'Cancel';
  onExit: () => void;
  /** Actions, at the far end. */
  children?: ReactNode;
}

export function Header({ title, subtitle, overPicture, badge, exit = 'Back', onExit, children }: Props) {
  return (
    <View style={styles.header}>
      <IconButton label={exit} glyph={exit === 'Back' ? ChevronLeft : X} onPress={onExit} />
      <View style={styles.titles}>
        <View style={styles.row}>
          {badge}
          <Text
            role="heading"
            variant="heading"
            numberOfLines={1}
            maxScale={BAR_TEXT_SCALE}
            style={styles.title}
          >
            {title}
          </Text>
        </View>
        {subtitle && (
          <Text
            variant="caption"
            tone={overPicture ? 'text' : 'secondary'}
            digits
            numberOfLines={1}
            maxScale={BAR_TEXT_SCALE}
          >
            {subtitle}
          </Text>
        )}
      </View>
      <View style={styles.row}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { minHeight: 56, flexDirection: 'row', alignItems: 'center', paddingHorizontal: space.xs },
  titles: { flex: 1, paddingHorizontal: space.xs },
  row: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  title: { flexShrink: 1 },
});
