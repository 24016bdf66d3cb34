import { load, type ExpandedTags } from 'exifreader';
import type { Content } from './content';
import { parseShotDate } from './parseShotDate';

/** Holds the tags of nearly every photo. */
export const HEAD_SIZE = 256 * 1024;

/** Each date with its fraction of a second and its offset, the most telling first. */
const DATE_TAGS = [
  ['DateTimeOriginal', 'SubSecTimeOriginal', 'OffsetTimeOriginal'],
  ['DateTimeDigitized', 'SubSecTimeDigitized', 'OffsetTimeDigitized'],
  ['DateTime', 'SubSecTime', 'OffsetTime'],
] as const;

async function tagsIn(source: Content, length: number): Promise<ExpandedTags> {
  const bytes = await source.read(0, length);
  try {
    return load(bytes, {
      expanded: true,
      includeOffsets: true,
      excludeTags: { xmp: true, mpf: true, icc: true, iptc: true, makerNotes: true, thumbnail: true },
    });
  } catch {
    // Broken tags do not spoil the picture.
    return {};
  }
}

function shotDateOf({ exif }: ExpandedTags): string | null {
  for (const names of DATE_TAGS) {
    const [date = '', fraction = '', offset = ''] = names.map((name) => exif?.[name]?.description);
    const digits = /^\d+/.exec(fraction)?.[0];
    const shotAt = parseShotDate(
      `${date}${digits && /:\d\d:\d\d$/.test(date) ? `.${digits}` : ''} ${offset}`,
    );
    if (shotAt) return shotAt;
  }
  return null;
}

/** When a photo says it was shot, and how many pixels it says it has (0 if it does not say). */
export async function readPhotoTags(source: Content): Promise<{ shotAt: string | null; pixels: number }> {
  let tags = await tagsIn(source, HEAD_SIZE);
  // WebP, PNG and some HEIC files keep theirs after the picture.
  if (!shotDateOf(tags) && !tags.metadataRange?.complete) tags = await tagsIn(source, source.size);
  const header = tags.pngFile ?? tags.file;
  return {
    shotAt: shotDateOf(tags),
    pixels: (header?.['Image Width']?.value ?? 0) * (header?.['Image Height']?.value ?? 0),
  };
}
