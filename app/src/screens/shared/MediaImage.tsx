import { Image, type ImageProps } from 'expo-image';
import { memo } from 'react';
import type { MediaFile, MediaItem } from '../../domain/media';
import { useMediaUri } from './useMediaUri';

type Look = Pick<ImageProps, 'style' | 'contentFit' | 'onLoad' | 'onError'>;

interface PictureProps extends Look {
  testID: string;
  uri: string;
  /** Keeps every pixel, where a phone would decode only as many as the view shows. */
  zoomable?: boolean;
}

/**
 * A user's picture, never through a disk cache. Memoised because in a browser expo-image measures
 * itself whenever it renders again, which forces a layout.
 */
export const Picture = memo(function Picture({ uri, zoomable, ...props }: PictureProps) {
  return (
    <Image
      source={uri}
      cachePolicy={zoomable ? 'none' : 'memory'}
      allowDownscaling={!zoomable}
      loading="eager"
      draggable={false}
      accessibilityLabel=""
      {...props}
    />
  );
});

export function MediaImage({
  item,
  file = 'thumbnail',
  ...look
}: Look & { item: MediaItem; file?: MediaFile }) {
  const uri = useMediaUri(item, file);
  return uri ? <Picture testID={`media-${file}`} uri={uri} {...look} /> : null;
}
