import MessageSquareText from 'lucide-react-native/icons/message-square-text';
import Play from 'lucide-react-native/icons/play';
import { observer } from 'mobx-react-lite';
import { Platform, StyleSheet, View } from 'react-native';
import type { MediaItem } from '../../../domain/media';
import { formatMoney } from '../../../domain/money';
import { formatDuration } from '../../../domain/wording';
import type { SelectionStore } from '../../../stores/browsing/SelectionStore';
import { BAR_TEXT_SCALE } from '../../../ui/Header';
import { Icon, type Glyph } from '../../../ui/Icon';
import { Tappable } from '../../../ui/Tappable';
import { Text } from '../../../ui/Text';
import { AlwaysDark, overPicture, radius, space } from '../../../ui/theme';
import { describeItem } from '../describeItem';
import { MediaImage } from '../MediaImage';
import { Tick } from './Tick';

export interface TileActions {
  selection?: SelectionStore;
  onOpen: (item: MediaItem) => void;
}

interface Props extends TileActions {
  /** Undefined while it loads. */
  item: MediaItem | undefined;
  left: number;
  top: number;
  size: number;
}

export const Tile = observer(function Tile({ item, left, top, size, selection, onOpen }: Props) {
  const frame = [styles.tile, { left, top, width: size, height: size }];
  if (!item) return <View style={frame} />;

  const ticked = selection?.active ? selection.has(item.id) : undefined;
  return (
    <Tappable
      role={ticked === undefined ? 'button' : 'checkbox'}
      label={describeItem(item)}
      aria-checked={ticked}
      onPress={() => (selection?.active ? selection.toggle(item) : onOpen(item))}
      onLongPress={() => selection?.toggle(item)}
      style={frame}
    >
      <MediaImage item={item} style={ticked ? styles.tickedPicture : undefined} />
      {item.note !== '' && <Badge glyph={MessageSquareText} />}
      {item.amount && <Badge text={formatMoney(item.amount)} />}
      {item.durationSec !== null && <Badge glyph={Play} text={formatDuration(item.durationSec)} />}
      {ticked !== undefined && (
        <View style={styles.tick}>
          <Tick on={ticked} onPicture />
        </View>
      )}
    </Tappable>
  );
});

function Badge({ glyph, text }: { glyph?: Glyph; text?: string }) {
  return (
    <AlwaysDark>
      <View style={styles.badge}>
        {glyph && <Icon glyph={glyph} size={12} />}
        {text && (
          <Text variant="badge" digits numberOfLines={1} maxScale={BAR_TEXT_SCALE}>
            {text}
          </Text>
        )}
      </View>
    </AlwaysDark>
  );
}

const styles = StyleSheet.create({
  tile: {
    // Tells a browser that nothing in a tile affects the layout of the others.
    ...Platform.select<object>({ web: { contain: 'size layout' } }),
    position: 'absolute',
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'flex-end',
    justifyContent: 'flex-end',
    gap: space.hair,
    padding: space.xs,
    backgroundColor: 'rgba(128, 128, 136, 0.16)',
  },
  tickedPicture: { position: 'absolute', inset: space.sm, borderRadius: radius.sm },
  tick: { position: 'absolute', top: space.xs, left: space.xs },
  badge: {
    minHeight: 20,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.hair,
    paddingHorizontal: 6,
    borderRadius: radius.pill,
    backgroundColor: overPicture.scrim,
  },
});
