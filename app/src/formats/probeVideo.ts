import { UnreadableMediaError } from '../domain/errors';
import type { Size } from '../domain/geometry';
import type { ByteSource } from '../ports/bytes';

interface VideoFacts extends Size {
  durationSec: number;
  /** ISO in UTC, or null if the file does not say. */
  createdAt: string | null;
}

/** Cameras whose clock was never set write the start of 1904 or of 1970. */
const EARLIEST_REAL_DATE = new Date('1971-01-01T00:00:00Z');

/** Reads the container alone, and leaves the source open. The size is upright. */
export async function probeVideo(source: ByteSource): Promise<VideoFacts> {
  const { CustomSource, Input, MATROSKA, MP4, QTFF, WEBM } = await import('mediabunny');
  // A disk that fails says nothing about the file, so its error is passed on as it is.
  const readFailures: unknown[] = [];
  const input = new Input({
    formats: [MP4, QTFF, WEBM, MATROSKA],
    source: new CustomSource({
      getSize: () => source.size,
      read: (start, end) =>
        source.read(start, end - start).catch((failure: unknown) => {
          readFailures.push(failure);
          throw failure;
        }),
      prefetchProfile: 'fileSystem',
    }),
  });
  try {
    const track = await input.getPrimaryVideoTrack();
    // The duration in the header is wrong in what browsers record, and absent after a crash.
    const durationSec = await input.computeDuration();
    if (!track || !(durationSec > 0)) throw new Error('The file holds no pictures');
    const tags = await input.getMetadataTags();
    const date = tags.date ?? tags.creationTime;
    return {
      width: await track.getDisplayWidth(),
      height: await track.getDisplayHeight(),
      durationSec,
      createdAt: date && date > EARLIEST_REAL_DATE ? date.toISOString() : null,
    };
  } catch (cause) {
    throw readFailures.length > 0 ? readFailures[0] : new UnreadableMediaError({ cause });
  } finally {
    input.dispose();
  }
}
