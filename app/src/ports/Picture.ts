import type { ComponentType } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

export interface PictureProps {
  testID: string;
  uri: string;
  contentFit: 'cover' | 'contain' | 'fill';
  /** Keeps every pixel, where a phone would decode only as many as the view shows. */
  zoomable?: boolean;
  style: StyleProp<Omit<ViewStyle, 'overflow'>>;
  onError?: () => void;
}

/** Shows a user's picture, never through a disk cache. */
export type Picture = ComponentType<PictureProps>;
