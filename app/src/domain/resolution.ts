import type { Size } from './geometry';
import type { MediaKind, Resolution } from './media';

/** What a file is, whatever was asked for. Only videos come in classes, and either side can earn one. */
export function resolutionOf(kind: MediaKind, { width, height }: Size): Resolution {
  if (kind === 'photo') return 'std';
  const long = Math.max(width, height);
  const short = Math.min(width, height);
  if (long >= 3840 || short >= 2160) return '4k';
  return long >= 1920 || short >= 1080 ? '1080p' : 'std';
}
