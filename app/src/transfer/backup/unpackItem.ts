import { UnreadableMediaError } from '../../domain/errors';
import type { EditedCopy, MediaItem } from '../../domain/media';
import { chunksOf } from '../../formats/chunksOf';
import { nullIfDamaged } from '../../formats/DamagedError';
import type { Intake } from '../../library/Library';
import type { Ports } from '../../ports/Ports';
import { sha256Of } from '../sha256Of';
import type { BackedUpItem, ListedFile } from './readBackup';

export interface Unpacking {
  ports: Pick<Ports, 'files' | 'cryptography'>;
  intake: Intake;
  scratch: string;
  signal: AbortSignal;
  advance: (bytes: number) => void;
}

/** Leaves nothing at the path unless the checksum is right. */
async function extract(
  { ports, signal, advance }: Unpacking,
  file: ListedFile | undefined,
  path: string,
): Promise<boolean> {
  if (!file) return false;
  const sink = await ports.files.create(path);
  let isSound = false;
  try {
    const sha256 = await sha256Of(ports.cryptography, chunksOf(file, signal), (chunk) => {
      advance(chunk.length);
      return sink.write(chunk);
    }).catch(nullIfDamaged);
    isSound = sha256 === file.sha256;
    return isSound;
  } finally {
    await (isSound ? sink.close() : sink.abort());
  }
}

async function extractEditedCopy(
  place: Unpacking,
  { record, files }: BackedUpItem,
): Promise<EditedCopy | null> {
  const filePath = `${place.scratch}/${record.id}.jpg`;
  if (!record.edited || !files.edited || !(await extract(place, files.edited, filePath))) return null;
  const { width, height, edit } = record.edited;
  return { width, height, edit, filePath, sizeBytes: files.edited.size };
}

/** Throws `UnreadableMediaError` if the backup does not hold its original whole. */
export async function unpackItem(place: Unpacking, item: BackedUpItem): Promise<MediaItem> {
  const { intake } = place;
  const { id, projectId, format, capturedAt, file, thumbnail, edited, ...facts } = item.record;
  const staged = intake.stage({ id, projectId, format, capturedAt, origin: 'copy' });
  try {
    if (!(await extract(place, item.files.original, staged.filePath))) throw new UnreadableMediaError();
    // The library makes an edited photo's thumbnail itself, and a missing one when it is first needed.
    if (!edited) await extract(place, item.files.thumbnail, staged.thumbPath);
    return await intake.add(staged, { ...facts, edited: await extractEditedCopy(place, item) });
  } finally {
    await intake.discard(staged);
  }
}
