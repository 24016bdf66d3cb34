import { firstValueFrom } from 'rxjs';
import { DiskFullError, UnreadableMediaError } from '../../domain/errors';
import { wasRebuilt, wasRebuiltShort } from '../../domain/media';
import type { Work } from '../../domain/work';
import type { Known, Library } from '../../library/Library';
import type { Ports } from '../../ports/Ports';
import { inParallel } from '../inParallel';
import { leavesRoom, shareRoom } from '../room';
import type { Manifest } from './format';
import type { BackedUpItem, Backup } from './readBackup';
import { Shortfall } from './Shortfall';
import { unpackItem, type Unpacking } from './unpackItem';

const ITEMS_AT_ONCE = 6;

interface Target {
  library: Library;
  ports: Pick<Ports, 'files' | 'cryptography'>;
}

export interface RestoreResult {
  added: number;
  alreadyHere: number;
  /** Added as they were shot, because their edited copy is damaged. */
  withoutEdit: number;
  withoutRoom: number;
  shortfall: Shortfall;
}

const sizeOf = ({ files }: BackedUpItem) =>
  Object.values(files).reduce((sum, file) => sum + (file?.size ?? 0), 0);

function withNeeds(item: BackedUpItem, known: Known | undefined) {
  const offered = { addedAt: item.record.addedAt, sizeBytes: item.files.original?.size ?? 0 };
  return {
    ...item,
    needsDetails: known !== undefined && wasRebuilt(known, offered),
    needsFiles: !known?.hasFile || wasRebuiltShort(known, offered),
  };
}

async function* itemsOf({ intake }: Library, backup: Backup, signal: AbortSignal) {
  for await (const items of backup.items(signal)) {
    const known = await intake.known(items.map(({ record }) => record.id));
    for (const item of items) yield withNeeds(item, known.get(item.record.id));
  }
}

/** Whether there is room for the items that the library does not have yet. */
export async function fits(
  { library, ports }: Target,
  backup: Backup,
  signal: AbortSignal,
): Promise<boolean> {
  const free = await ports.files.freeBytes();
  if (leavesRoom(free, backup.size)) return true;
  let needed = 0;
  for await (const item of itemsOf(library, backup, signal)) {
    if (item.needsFiles && !leavesRoom(free, (needed += sizeOf(item)))) return false;
  }
  return true;
}

async function mergeProjects(library: Library, { projects }: Manifest) {
  for (const { itemCount, ...project } of projects) await library.projects.merge(project);
}

/** Adds what the library lacks and overwrites nothing sound, so running it again finishes an interrupted one. */
export async function restoreBackup(
  { library, ports }: Target,
  backup: Backup,
  work: Work,
): Promise<RestoreResult> {
  const { manifest } = backup;
  const result = {
    added: 0,
    alreadyHere: 0,
    withoutEdit: 0,
    withoutRoom: 0,
    shortfall: new Shortfall(manifest),
  };
  const withRoom = shareRoom(ports.files);
  let bytesDone = 0;
  const advance = (bytes: number) => work.progress((bytesDone += bytes), backup.size);

  async function restoreItem(item: ReturnType<typeof withNeeds>, place: Unpacking) {
    if (!item.needsFiles) {
      advance(sizeOf(item));
    } else {
      const { edited } = await withRoom(sizeOf(item), () => unpackItem(place, item));
      if (item.record.edited && !edited) result.withoutEdit++;
    }
    if (item.needsDetails) await library.intake.giveBackDetails(item.record);
    return item.needsFiles || item.needsDetails ? 'added' : 'alreadyHere';
  }

  const restoreItems = (place: Unpacking) =>
    inParallel(itemsOf(library, backup, work.signal), ITEMS_AT_ONCE, async (item) => {
      try {
        const outcome = await restoreItem(item, place);
        result[outcome]++;
      } catch (failure) {
        if (failure instanceof UnreadableMediaError) return;
        if (!(failure instanceof DiskFullError)) throw failure;
        result.withoutRoom++;
      }
      result.shortfall.found(item.record.projectId);
    });

  const isNewInstall = (await firstValueFrom(library.projects.all$)).length === 0;
  // Before any item, so that each arrives behind its lock.
  await mergeProjects(library, manifest);
  if (isNewInstall) await library.settings.update({ ...manifest.settings, lastBackupAt: manifest.createdAt });

  await library.withScratch((scratch) =>
    library.intake.inBulk((intake) => restoreItems({ ports, intake, scratch, signal: work.signal, advance })),
  );
  return result;
}
