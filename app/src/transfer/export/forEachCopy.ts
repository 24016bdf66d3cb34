import { pMapIterable } from 'p-map';
import { UnreadableMediaError } from '../../domain/errors';
import { scaleSize } from '../../domain/geometry';
import { PHOTO_QUALITY, shownFile, type MediaItem } from '../../domain/media';
import type { Bytes } from '../../formats/binary';
import { CHUNK_SIZE, chunksOf } from '../../formats/chunksOf';
import { contentOf, type Content } from '../../formats/content';
import { withCaptureTime } from '../../formats/jpegMetadata';
import { withoutLocation } from '../../formats/location/withoutLocation';
import { readAll } from '../../formats/readAll';
import type { ByteSource } from '../../ports/bytes';
import { FILE_MISSING, totalBytes, type ExportJob, type Outgoing } from './ExportJob';
import { paintJpeg } from './paintJpeg';
import { photoDrawing } from './photoDrawing';

/** Safari's largest canvas. It also bounds what stamping takes of a phone's memory. */
const MAX_STAMPED_PIXELS = 4096 * 4095;
const FILES_AHEAD = 3;

async function stampedCopy(job: ExportJob, item: MediaItem): Promise<Content> {
  const shown = shownFile(item);
  const size = scaleSize(shown, Math.min(1, Math.sqrt(MAX_STAMPED_PIXELS / (shown.width * shown.height))));
  const jpeg = await paintJpeg(job, photoDrawing(job, item, size), PHOTO_QUALITY);
  return contentOf(withCaptureTime(jpeg, new Date(item.capturedAt)));
}

/** The bytes that may leave, or the reason why none may. */
async function copyOf(
  job: ExportJob,
  { item, name, format }: Outgoing,
  file: Content,
): Promise<Content | string> {
  if (job.stamp && item.kind === 'photo') {
    return stampedCopy(job, item).catch((failure: unknown) => {
      if (failure instanceof UnreadableMediaError) return `It could not be stamped. ${failure.message}`;
      throw failure;
    });
  }
  // Only our own camera's photos are marked HDR. They hold no location, and need their metadata to shine.
  if (item.hdr && !item.edited) return file;
  const cleaned = await withoutLocation(file, format, new Date(item.capturedAt));
  return cleaned ?? ((await job.allowLocation(name)) ? file : 'It may hold a location.');
}

async function openIfPresent({ ports: { files } }: ExportJob, path: string): Promise<ByteSource | null> {
  try {
    return await files.open(path);
  } catch (failure) {
    if ((await files.size(path)) === null) return null;
    throw failure;
  }
}

/** Reads the next few files while this one is being written. A large or missing one is left for its turn. */
function readingAhead({ ports, outgoing }: ExportJob) {
  async function read(next: Outgoing) {
    const { filePath, sizeBytes } = shownFile(next.item);
    const early =
      sizeBytes > CHUNK_SIZE ? null : await readAll(ports.files, filePath).then(contentOf, () => null);
    return { outgoing: next, early };
  }
  return pMapIterable(outgoing, read, { concurrency: FILES_AHEAD });
}

/** Hands over each item as it leaves the app: edited, without a location, and stamped if asked. */
export async function forEachCopy(
  job: ExportJob,
  take: (outgoing: Outgoing, chunks: AsyncIterable<Bytes>) => Promise<void>,
): Promise<void> {
  const total = totalBytes(job.outgoing);
  let done = 0;

  async function* counted(copy: Content, weight: number) {
    for await (const chunk of chunksOf(copy, job.signal)) {
      yield chunk;
      job.progress((done += (chunk.length / copy.size) * weight), total);
    }
  }

  for await (const { outgoing, early } of readingAhead(job)) {
    job.signal.throwIfAborted();
    const { filePath, sizeBytes } = shownFile(outgoing.item);
    const opened = early ? null : await openIfPresent(job, filePath);
    const file = early ?? opened;
    try {
      const copy = file ? await copyOf(job, outgoing, file) : FILE_MISSING;
      if (typeof copy === 'string') job.leaveOut(outgoing.name, copy);
      else await take(outgoing, counted(copy, sizeBytes));
    } finally {
      opened?.close();
    }
  }
}
