import type { Drawing, MeasureText } from '../domain/drawing';
import type { Size } from '../domain/geometry';
import type { MediaKind } from '../domain/media';

/**
 * Decoding and encoding, on paths of `Files`. Every picture is read upright and written as a JPEG
 * without metadata. One that cannot be decoded throws `UnreadableMediaError`.
 */
export interface Images {
  /** Writes a thumbnail of `thumbnailSize`, and returns the upright size of the source. */
  thumbnail(source: string, kind: MediaKind, target: string): Promise<Size>;
  /** `quality` is 0 to 1. With `thumbPath`, a thumbnail is made from the same pixels. */
  paint(drawing: Drawing, output: { path: string; quality: number; thumbPath?: string }): Promise<void>;
  measureText: MeasureText;
}
