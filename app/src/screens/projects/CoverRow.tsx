import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import type { MediaItem } from '../../domain/media';
import { Icon, type Glyph } from '../../ui/Icon';
import { Tappable, type TappableProps } from '../../ui/Tappable';
import { Text } from '../../ui/Text';
import { radius, space, useColors } from '../../ui/theme';
import { MediaImage } from '../shared/MediaImage';

/** Beside the cover on a small phone, any larger would break a word of ten letters. */
const NARROW_TEXT_SCALE = 1.6;
const NARROW_BELOW = 360;

interface Props extends Pick<TappableProps, 'onPress' | 'onLongPress'> {
  cover: MediaItem | null;
  /** Shown where there is no cover. */
  glyph?: Glyph;
  badge?: ReactNode;
  title: string;
  facts: string[];
}

export function CoverRow({ cover, glyph, badge, title, facts, ...props }: Props) {
  const colors = useColors();
  const maxScale = useWindowDimensions().width < NARROW_BELOW ? NARROW_TEXT_SCALE : undefined;
  return (
    <Tappable label={[title, ...facts].join(', ')} style={styles.row} {...props}>
      <View style={[styles.cover, { backgroundColor: colors.card }]}>
        {cover ? <MediaImage item={cover} /> : glyph && <Icon glyph={glyph} tone="secondary" />}
      </View>
      <View style={styles.words}>
        <View style={styles.titleLine}>
          {badge}
          <Text variant="heading" numberOfLines={4} maxScale={maxScale} style={styles.title}>
            {title}
          </Text>
        </View>
        <Text variant="secondary" tone="secondary" digits numberOfLines={2} maxScale={maxScale}>
          {facts.join(' · ')}
        </Text>
      </View>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexGrow: 1,
    flexShrink: 1,
    minHeight: 80,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingLeft: space.lg,
    paddingRight: space.xs,
    paddingVertical: space.sm,
  },
  cover: {
    width: 64,
    height: 64,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.md,
    overflow: 'hidden',
  },
  words: { flex: 1, gap: space.hair },
  titleLine: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  title: { flexShrink: 1 },
});
