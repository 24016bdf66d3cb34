// Where everything is kept. docs/storage.md describes the layout.
import { UserError } from '../domain/errors';
import { extensionOf } from '../domain/fileNames';
import { MEDIA_FORMATS, type MediaFormat, type MediaItem } from '../domain/media';
import type { Staged } from './Library';

/** The version of the layout, the rows and the project files. */
export const FORMAT = 1;

export const MEDIA = 'media';
export const THUMBS = 'thumbs';
export const EDITS = 'edits';
export const PENDING = 'pending';
export const DAMAGED = 'damaged';
export const SCRATCH = 'scratch';
/** While this file exists, start-up examines the whole database. */
export const SUSPECT_MARK = 'database-suspect';

/** Ids become parts of file names, and those in a backup come from outside. */
export const isId = (text: string) => /^[\da-z-]{1,64}$/i.test(text);

export function checkedId(text: string): string {
  if (!isId(text)) throw new UserError('This holds an id that the app did not make.');
  return text;
}

const isFormat = (text: string): text is MediaFormat => Object.hasOwn(MEDIA_FORMATS, text);

export const projectFolder = (projectId: string) => `${MEDIA}/${projectId}`;
export const damagedFolder = (projectId: string) => `${DAMAGED}/${projectId}`;
export const nameOf = (path: string) => path.slice(path.lastIndexOf('/') + 1);

/** Where an item's original belongs, wherever it is now. */
export function homePath({ id, projectId, filePath }: Pick<MediaItem, 'id' | 'projectId' | 'filePath'>) {
  return `${projectFolder(projectId)}/${id}.${extensionOf(filePath)}`;
}

/** Each edit has a `version` of its own, so that no cache can show the one before. */
export function derivedPaths(id: string, version?: string) {
  const name = version ? `${id}_${version}.jpg` : `${id}.jpg`;
  return { thumbPath: `${THUMBS}/${name}`, editPath: `${EDITS}/${name}` };
}

/** The id of the item that a thumbnail or edited copy was made from. */
export const ownerOf = (name: string) => name.replace(/[_.].*/, '');

/** Null unless the name is that of a photo or video. */
export function parseMediaName(name: string): { stem: string; format: MediaFormat } | null {
  const format = extensionOf(name);
  return isFormat(format) ? { stem: name.slice(0, -format.length - 1), format } : null;
}

interface Arrival extends Pick<Staged, 'id' | 'projectId'> {
  origin: string;
  time: number;
  format: MediaFormat;
}

/** The name says all that adopting the file needs, so the file is its own mark. */
export function stagedFor({ origin, time, projectId, id, format }: Arrival, folder = PENDING): Staged {
  return {
    id,
    projectId,
    kind: MEDIA_FORMATS[format].kind,
    capturedAt: new Date(time).toISOString(),
    filePath: `${folder}/${origin}_${time}_${checkedId(projectId)}_${checkedId(id)}.${format}`,
    thumbPath: derivedPaths(id).thumbPath,
  };
}

export function parseStaged(folder: string, name: string): Staged | null {
  const media = parseMediaName(name);
  const [origin = '', time = '', projectId = '', id = ''] = media?.stem.split('_') ?? [];
  if (!media || !/^-?\d{1,15}$/.test(time) || !isId(projectId) || !isId(id)) return null;
  return stagedFor({ origin, time: Number(time), projectId, id, format: media.format }, folder);
}

export const isCapture = ({ filePath }: Staged) => nameOf(filePath).startsWith('capture_');
export const isCopy = (path: string) => nameOf(path).startsWith('copy_');
