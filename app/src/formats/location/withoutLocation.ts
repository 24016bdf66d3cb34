import { UnreadableMediaError } from '../../domain/errors';
import type { MediaFormat } from '../../domain/media';
import { contentOf, type Content } from '../content';
import { bareJpeg } from '../jpegMetadata';
import { barePng } from './barePng';
import { bareWebp } from './bareWebp';
import { withBlanks } from './blanks';
import { boxBlanks } from './boxBlanks';
import { webmBlanks } from './webmBlanks';

const BARE = { jpg: bareJpeg, png: barePng, webp: bareWebp };

/**
 * The same picture and sound, not encoded again, less all the metadata that can hold a location.
 * Null if the file is laid out in a way that leaves this in doubt.
 */
export async function withoutLocation(
  file: Content,
  format: MediaFormat,
  capturedAt: Date,
): Promise<Content | null> {
  try {
    switch (format) {
      case 'mp4':
      case 'mov':
        return withBlanks(file, await boxBlanks(file, 'movie', capturedAt));
      case 'heic':
        return withBlanks(file, await boxBlanks(file, 'heic', capturedAt));
      case 'webm':
        return withBlanks(file, await webmBlanks(file));
      default:
        return contentOf(BARE[format](await file.read(0, file.size), capturedAt));
    }
  } catch (failure) {
    if (failure instanceof UnreadableMediaError || failure instanceof RangeError) return null;
    throw failure;
  }
}
