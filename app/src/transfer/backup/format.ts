// What a backup holds. docs/backup.md describes the layout.
import * as v from 'valibot';
import { MEDIA_FORMATS, type MediaFormat } from '../../domain/media';
import { projectNameSchema } from '../../domain/projectName';

export const FORMAT = 'photo-organizer-backup';
export const VERSION = 1;

export const MANIFEST = 'manifest.json';
export const ITEMS_FOLDER = 'Items/';
export const CHECKSUMS_FOLDER = 'Checksums/';

export const ITEMS_PER_PART = 100;

// Ids become paths, and some file systems ignore case.
const id = v.pipe(v.string(), v.uuid(), v.toLowerCase());
const number = v.pipe(v.number(), v.finite());
const integer = v.pipe(v.number(), v.safeInteger());
const pixels = v.pipe(number, v.minValue(1));
const currency = v.pipe(v.string(), v.regex(/^[A-Z]{3}$/));
const color = v.pipe(v.string(), v.hexColor());
const time = v.pipe(
  v.string(),
  v.regex(/^[1-9]\d{3}-/),
  v.check((text) => new Date(text).toJSON() === text),
);
const point = v.object({ x: number, y: number });

const edit = v.object({
  turns: v.pipe(integer, v.minValue(0), v.maxValue(3)),
  crop: v.object({
    ...point.entries,
    width: v.pipe(number, v.gtValue(0)),
    height: v.pipe(number, v.gtValue(0)),
  }),
  marks: v.array(
    v.variant('kind', [
      v.object({ kind: v.picklist(['arrow', 'circle']), from: point, to: point, color }),
      v.object({ kind: v.literal('text'), at: point, text: v.string(), color }),
    ]),
  ),
});

/** What every version starts with. */
export const headingSchema = v.object({ format: v.literal(FORMAT), version: v.pipe(integer, v.minValue(1)) });

export const manifestSchema = v.object({
  ...headingSchema.entries,
  createdAt: time,
  settings: v.object({
    defaultMode: v.picklist(['photo', 'video']),
    projectChoice: v.picklist(['lastUsed', 'ask']),
    lastProjectId: v.nullable(id),
    sortOrder: v.picklist(['lastUsed', 'name', 'created']),
    currency: v.nullable(currency),
    cameraGrid: v.boolean(),
  }),
  projects: v.array(
    v.object({
      id,
      name: projectNameSchema([]),
      color,
      locked: v.boolean(),
      archived: v.boolean(),
      createdAt: time,
      lastUsedAt: time,
      sortIndex: integer,
      itemCount: v.pipe(integer, v.minValue(0)),
    }),
  ),
});

/** `file` and `thumbnail` name entries of the archive. They are never used as paths. */
export const itemSchema = v.object({
  id,
  projectId: id,
  format: v.picklist(Object.keys(MEDIA_FORMATS) as MediaFormat[]),
  file: v.string(),
  thumbnail: v.string(),
  width: pixels,
  height: pixels,
  orientation: v.picklist([0, 90, 180, 270]),
  durationSec: v.nullable(v.pipe(number, v.minValue(0))),
  capturedAt: time,
  filedAt: time,
  addedAt: time,
  hdr: v.boolean(),
  resolution: v.picklist(['std', '1080p', '4k']),
  manual: v.nullable(v.object({ iso: v.nullable(number), shutterSec: v.nullable(number), evBias: number })),
  note: v.string(),
  amount: v.nullable(v.object({ minor: integer, currency })),
  edited: v.nullable(v.object({ file: v.string(), width: pixels, height: pixels, edit })),
});

export type Manifest = v.InferOutput<typeof manifestSchema>;
export type ItemRecord = v.InferOutput<typeof itemSchema>;
