import { resizedPhoto, type Drawing } from '../../../domain/drawing';
import { UnreadableMediaError } from '../../../domain/errors';
import { scaleSize, type Size } from '../../../domain/geometry';
import { shownFile, thumbnailSize, type MediaItem } from '../../../domain/media';
import { MEGABYTE } from '../../../domain/wording';
import type { Bytes } from '../../../formats/binary';
import { FILE_MISSING, type ExportJob, type Outgoing } from '../ExportJob';
import { paintJpeg } from '../paintJpeg';
import { photoDrawing } from '../photoDrawing';

/** With the font and the text, 50 photos then fit in 10 MB, which any mail server takes. */
const BUDGET = { photos: 50, bytes: 8.5 * MEGABYTE };
const PIXELS_PER_POINT = 220 / 72;
const QUALITY = 0.72;

async function drawingAt(job: ExportJob, item: MediaItem, scale: number): Promise<Drawing> {
  if (item.kind === 'photo') return photoDrawing(job, item, scaleSize(shownFile(item), scale));
  const { files, images } = job.ports;
  const hasStill = (await files.size(item.thumbPath)) !== null;
  const still = hasStill ? item.thumbPath : `${job.scratch}/${item.id}.jpg`;
  if (!hasStill) await images.thumbnail(item.filePath, 'video', still);
  return resizedPhoto(still, thumbnailSize(scaleSize(item, scale)));
}

async function paintWithinBudget(job: ExportJob, item: MediaItem, scale: number): Promise<Bytes> {
  const budget = BUDGET.bytes / Math.min(BUDGET.photos, job.outgoing.length);
  const jpeg = await paintJpeg(job, await drawingAt(job, item, scale), QUALITY);
  if (jpeg.length <= budget) return jpeg;
  return paintWithinBudget(job, item, scale * Math.sqrt(budget / jpeg.length) * 0.92);
}

/** A JPEG to print at this size. If none can be made, the job is told why. */
export async function itemPicture(
  job: ExportJob,
  { item, name }: Outgoing,
  printed: Size,
): Promise<Bytes | null> {
  const { filePath, width } = shownFile(item);
  try {
    return await paintWithinBudget(job, item, Math.min(1, (printed.width * PIXELS_PER_POINT) / width));
  } catch (failure) {
    job.signal.throwIfAborted();
    if ((await job.ports.files.size(filePath)) === null) job.leaveOut(name, FILE_MISSING);
    else if (failure instanceof UnreadableMediaError) job.leaveOut(name, failure.message);
    else throw failure;
    return null;
  }
}
