import { UserError } from '../../domain/errors';
import { MEDIA_FORMATS, type MediaFormat } from '../../domain/media';
import { MEGABYTE } from '../../domain/wording';
import { isCutOff } from '../../formats/isCutOff';
import { parseShotDate } from '../../formats/parseShotDate';
import { probeVideo } from '../../formats/probeVideo';
import { HEAD_SIZE, readPhotoTags } from '../../formats/readPhotoTags';
import { sniffFormat } from '../../formats/sniffFormat';
import type { ByteSource } from '../../ports/bytes';
import type { PickedFile } from '../../ports/Pickers';

// Phones make photos of up to 200 megapixels, and 4K ProRes video of about 6 GB a minute.
const MAX_MEGAPIXELS = 250;
const SIZE_LIMITS = {
  photo: { bytes: 250 * MEGABYTE, words: '250 MB' },
  video: { bytes: 500_000 * MEGABYTE, words: '500 GB' },
};

/** A time without an offset may come from a zone that is ahead of the device's. */
const CLOCK_SLACK_MS = 26 * 3_600_000;

export interface Examined {
  format: MediaFormat;
  capturedAt: string;
}

/** Most of what follows looks at the start of the file, a few bytes at a time. */
async function withHeadInMemory(source: ByteSource): Promise<ByteSource> {
  const head = await source.read(0, HEAD_SIZE);
  return {
    ...source,
    read: async (offset, length) =>
      offset + length <= HEAD_SIZE ? head.subarray(offset, offset + length) : source.read(offset, length),
  };
}

/** What a file is and when it was shot, without decoding it. Throws the reason if it cannot come in. */
export async function examine(file: PickedFile, opened: ByteSource, now: Date): Promise<Examined> {
  if (opened.size === 0) throw new UserError('The file is empty.');
  const source = await withHeadInMemory(opened);
  const format = await sniffFormat(source);
  if (!format) throw new UserError('It is not a JPEG, PNG, WebP, HEIC, MP4, MOV or WebM file.');
  const { kind } = MEDIA_FORMATS[format];
  const limit = SIZE_LIMITS[kind];
  if (source.size > limit.bytes) throw new UserError(`It is over the limit of ${limit.words} for a ${kind}.`);
  if (await isCutOff(source, format)) throw new UserError('The file is damaged: its end is cut off.');

  const { shotAt, pixels } =
    kind === 'photo'
      ? await readPhotoTags(source)
      : { shotAt: (await probeVideo(source)).createdAt, pixels: 0 };
  if (pixels > MAX_MEGAPIXELS * 1e6)
    throw new UserError(`It is over the limit of ${MAX_MEGAPIXELS} megapixels.`);

  // Messengers strip the tags, but put the day in the name.
  const capturedAt = [shotAt, parseShotDate(file.name), file.modifiedAt].find(
    (time) => time && Date.parse(time) !== 0 && Date.parse(time) < now.getTime() + CLOCK_SLACK_MS,
  );
  return { format, capturedAt: capturedAt ?? now.toISOString() };
}
