import { StyleSheet } from 'react-native';
import type { MediaFile, MediaItem } from '../../domain/media';
import type { PictureProps } from '../../ports/Picture';
import { useStores } from '../../stores/useStores';
import { useMediaUri } from './useMediaUri';

interface Props extends Partial<Pick<PictureProps, 'style' | 'contentFit'>> {
  item: MediaItem;
  file?: MediaFile;
}

export function MediaImage({
  item,
  file = 'thumbnail',
  contentFit = 'cover',
  style = StyleSheet.absoluteFill,
}: Props) {
  const { Picture } = useStores().ports;
  const uri = useMediaUri(item, file);
  return uri ? <Picture testID={`media-${file}`} uri={uri} contentFit={contentFit} style={style} /> : null;
}
