import { Image } from 'expo-image';
import type { PictureProps } from '../../../ports/Picture';

export function PhonePicture({ uri, zoomable, ...props }: PictureProps) {
  return (
    <Image source={uri} cachePolicy={zoomable ? 'none' : 'memory'} allowDownscaling={!zoomable} {...props} />
  );
}
