import type { Edit } from './edit';
import { scaleSize, type Size } from './geometry';
import type { Money } from './money';

export type MediaKind = 'photo' | 'video';
export type Orientation = 0 | 90 | 180 | 270;
export type Resolution = 'std' | '1080p' | '4k';

/** Every kind of file that the library holds, by the extension it is stored under. */
export const MEDIA_FORMATS = {
  jpg: { kind: 'photo', mimeType: 'image/jpeg' },
  png: { kind: 'photo', mimeType: 'image/png' },
  webp: { kind: 'photo', mimeType: 'image/webp' },
  heic: { kind: 'photo', mimeType: 'image/heic' },
  mp4: { kind: 'video', mimeType: 'video/mp4' },
  mov: { kind: 'video', mimeType: 'video/quicktime' },
  webm: { kind: 'video', mimeType: 'video/webm' },
} as const;

export type MediaFormat = keyof typeof MEDIA_FORMATS;

/** ISO and shutter speed are set together, and are null when automatic. */
export interface ManualExposure {
  iso: number | null;
  shutterSec: number | null;
  evBias: number;
}

/** An edit, and the JPEG that it produces from the untouched original. */
export interface EditedCopy extends Size {
  edit: Edit;
  filePath: string;
  sizeBytes: number;
}

/** Sizes are upright, times are ISO in UTC, and paths are relative to the app's private folder. */
export interface MediaItem extends Size {
  id: string;
  projectId: string;
  kind: MediaKind;
  filePath: string;
  thumbPath: string;
  /** How the device was held. */
  orientation: Orientation;
  durationSec: number | null;
  sizeBytes: number;
  capturedAt: string;
  /** What order and months go by: `capturedAt`, unless the user corrected it. */
  filedAt: string;
  /** When it was shot in the app or imported. */
  addedAt: string;
  hdr: boolean;
  resolution: Resolution;
  manual: ManualExposure | null;
  note: string;
  amount: Money | null;
  edited: EditedCopy | null;
}

/** A row that is younger than a backup's record of the same item was made again, from its file alone. */
export const wasRebuilt = (row: { addedAt: string }, record: { addedAt: string }) =>
  row.addedAt > record.addedAt;

type Measured = Pick<MediaItem, 'addedAt' | 'sizeBytes'>;

/** Such a row has the measures of its cut-short file, so nothing in the library shows the loss. */
export const wasRebuiltShort = (row: Measured, record: Measured) =>
  wasRebuilt(row, record) && row.sizeBytes < record.sizeBytes;

/** Items of one project. */
export interface Selection {
  projectId: string;
  ids: readonly string[];
}

/** The file that is shown, shared and exported. */
export function shownFile(item: MediaItem): Omit<EditedCopy, 'edit'> {
  return item.edited ?? item;
}

export type MediaFile = 'thumbnail' | 'shown' | 'original';

export function pathOf(item: MediaItem, file: MediaFile): string {
  return { thumbnail: item.thumbPath, shown: shownFile(item).filePath, original: item.filePath }[file];
}

export const PHOTO_QUALITY = 0.9;
export const THUMBNAIL_QUALITY = 0.8;
const THUMBNAIL_SHORT_SIDE = 400;
const THUMBNAIL_LONG_SIDE = 1600;

export function thumbnailSize(size: Size): Size {
  const short = Math.min(size.width, size.height);
  const long = Math.max(size.width, size.height);
  return scaleSize(size, Math.min(1, THUMBNAIL_SHORT_SIDE / short, THUMBNAIL_LONG_SIDE / long));
}
