import type { RxDocumentData, RxJsonSchema } from 'rxdb/plugins/core';
import type { MediaItem } from '../../domain/media';
import type { Project } from '../../domain/project';

export interface ItemDocument extends MediaItem {
  thumbBytes: number;
  /** The note, folded for search. */
  searchText: string;
  /** The mark of unfinished file work: the original is not yet at home, or there are leftovers. */
  unsettled: boolean;
  /** Files of this item that are to be removed. */
  leftovers: string[];
}

export type ItemRow = RxDocumentData<ItemDocument>;

/** One part of a long job. Doing it twice is the same as doing it once. */
export type Step =
  | { kind: 'move'; projectId: string; ids: string[]; toProjectId: string }
  | { kind: 'remove'; projectId: string; ids: string[] }
  | { kind: 'removeProject' | 'adoptFolder'; projectId: string }
  | { kind: 'wipe' };

export interface StepDocument {
  id: string;
  order: number;
  step: Step;
}

export interface KeptDocument {
  id: string;
  value: object;
}

export function withoutMetadata<Doc>(row: Doc & Partial<RxDocumentData<object>>) {
  const { _attachments, _deleted, _meta, _rev, ...document } = row;
  return document;
}

export function toItem(row: ItemDocument): MediaItem {
  const { thumbBytes, searchText, unsettled, leftovers, ...item } = withoutMetadata<ItemDocument>(row);
  return item;
}

const id = { type: 'string', maxLength: 64 } as const;
const time = { type: 'string', maxLength: 24 } as const;
const text = { type: 'string' } as const;
const flag = { type: 'boolean' } as const;
const whole = { type: 'integer', minimum: 0, maximum: 1e15, multipleOf: 1 } as const;
const objectOrNull = { type: ['object', 'null'] } as const;

function schemaOf<Doc extends { id: string }>(
  properties: RxJsonSchema<Doc>['properties'],
  indexes: (keyof Doc & string)[][] = [],
) {
  const required = Object.keys(properties);
  return { schema: { version: 0, type: 'object', primaryKey: 'id', properties, required, indexes } };
}

export const COLLECTIONS = {
  projects: schemaOf<Project>({
    id,
    name: text,
    color: text,
    locked: flag,
    archived: flag,
    createdAt: time,
    lastUsedAt: time,
    sortIndex: whole,
  }),
  items: schemaOf<ItemDocument>(
    {
      id,
      projectId: id,
      kind: text,
      filePath: text,
      thumbPath: text,
      width: whole,
      height: whole,
      orientation: whole,
      durationSec: { type: ['number', 'null'] },
      sizeBytes: whole,
      capturedAt: time,
      filedAt: time,
      addedAt: time,
      hdr: flag,
      resolution: text,
      manual: objectOrNull,
      note: text,
      amount: objectOrNull,
      edited: objectOrNull,
      thumbBytes: whole,
      searchText: text,
      unsettled: flag,
      leftovers: { type: 'array', items: text },
    },
    [['projectId', 'filedAt'], ['sizeBytes', 'projectId'], ['addedAt']],
  ),
  steps: schemaOf<StepDocument>({ id, order: whole, step: { type: 'object' } }),
  kept: schemaOf<KeptDocument>({ id, value: { type: 'object' } }),
};
