import { createNamer, extensionOf, timeName } from '../../domain/fileNames';
import type { MediaFormat, MediaItem } from '../../domain/media';
import { FORMAT, ITEMS_PER_PART, VERSION, type ItemRecord, type Manifest } from './format';
import type { Snapshot } from './takeSnapshot';

export interface PlannedFile {
  /** In the library. */
  path: string;
  /** In the archive. */
  name: string;
  record: ItemRecord;
  /** What its row says. None for a thumbnail, which can be made again. */
  sizeBytes?: number;
}

export function manifestOf({ takenAt, settings, projects }: Snapshot): Manifest {
  // These two are about this device.
  const { microphoneNoticeShown, lastBackupAt, ...preferences } = settings;
  return {
    format: FORMAT,
    version: VERSION,
    createdAt: takenAt,
    settings: preferences,
    projects: projects.map(({ project, itemCount }) => ({ ...project, itemCount })),
  };
}

function planItem(item: MediaItem, nameFor: (stem: string, extension: string) => string) {
  const { kind, filePath, thumbPath, sizeBytes, edited, ...fields } = item;
  const format = extensionOf(filePath) as MediaFormat;
  const stem = timeName(item.filedAt);
  const record: ItemRecord = {
    ...fields,
    format,
    file: nameFor(stem, format),
    thumbnail: `Thumbnails/${item.id}.jpg`,
    edited: edited && {
      file: nameFor(`${stem} edited`, 'jpg'),
      width: edited.width,
      height: edited.height,
      edit: edited.edit,
    },
  };
  const files: PlannedFile[] = [
    { path: filePath, name: record.file, record, sizeBytes },
    { path: thumbPath, name: record.thumbnail, record },
  ];
  if (edited && record.edited)
    files.push({ path: edited.filePath, name: record.edited.file, record, sizeBytes: edited.sizeBytes });
  return { record, files };
}

/** Every item's record and files, in parts small enough to hold in memory. */
export async function* planParts({
  projects,
}: Snapshot): AsyncGenerator<ReturnType<typeof planItem>[], void> {
  const nameFolder = createNamer();
  let part = [];
  for (const { project, batches } of projects) {
    const folder = nameFolder(project.name);
    const nameFile = createNamer();
    for await (const batch of batches) {
      for (const item of batch) {
        part.push(planItem(item, (stem, extension) => `Projects/${folder}/${nameFile(stem, extension)}`));
        if (part.length < ITEMS_PER_PART) continue;
        yield part;
        part = [];
      }
    }
  }
  if (part.length > 0) yield part;
}
