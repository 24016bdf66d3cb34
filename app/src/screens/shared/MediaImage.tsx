import { Image, type ImageProps } from 'expo-image';
import type { MediaItem } from '../../domain/media';
import { useMediaUri } from './useMediaUri';

interface Props extends Pick<ImageProps, 'style' | 'contentFit' | 'onLoad' | 'onError'> {
  item: MediaItem;
  file?: Parameters<typeof useMediaUri>[1];
}

/** The one way to show a user's picture: through the lock, and never through a disk cache. */
export function MediaImage({ item, file = 'thumbnail', ...props }: Props) {
  const uri = useMediaUri(item, file);
  return (
    <Image testID={`media-${file}`} source={uri} cachePolicy="memory" accessibilityLabel="" {...props} />
  );
}
