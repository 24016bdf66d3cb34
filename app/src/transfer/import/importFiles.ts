import { UnreadableMediaError, UserError } from '../../domain/errors';
import type { MediaItem } from '../../domain/media';
import type { Work } from '../../domain/work';
import type { Intake } from '../../library/Library';
import type { PickedFile } from '../../ports/Pickers';
import type { Ports } from '../../ports/Ports';
import { inParallel } from '../inParallel';
import { needRoom } from '../needRoom';
import { createDuplicateCheck } from './createDuplicateCheck';
import { examine } from './examine';

/** Enough to keep the decoders busy while other files are copied. */
const FILES_AT_ONCE = 8;

const NO_HEIC = 'This device or browser cannot decode this HEIC photo. Save it as a JPEG and import that.';

export interface ImportResult {
  added: number;
  duplicates: number;
  refused: { name: string; reason: string }[];
}

interface Target {
  ports: Pick<Ports, 'files' | 'cryptography' | 'now'>;
  intake: Intake;
  projectId: string;
  findBySize: (sizeBytes: number) => Promise<MediaItem[]>;
}

/** A file that cannot come in is listed with its reason, and the rest still do. */
export async function importFiles(target: Target, picked: PickedFile[], work: Work): Promise<ImportResult> {
  const { ports, intake, projectId } = target;
  const isDuplicate = createDuplicateCheck(ports, target.findBySize, work.signal);

  async function examineNew(file: PickedFile) {
    const source = await file.open();
    try {
      const facts = await examine(file, source, ports.now());
      return (await isDuplicate(source)) ? null : facts;
    } finally {
      source.close();
    }
  }

  async function importOne(file: PickedFile): Promise<'added' | 'duplicates'> {
    const facts = await examineNew(file);
    if (!facts) return 'duplicates';
    await needRoom(ports.files, file.size);
    const staged = intake.stage({ projectId, origin: 'copy', ...facts });
    try {
      await file.bringTo(staged.filePath, work.signal);
      const inspected = await intake.inspect(staged);
      work.signal.throwIfAborted();
      await intake.add(staged, inspected);
      return 'added';
    } catch (failure) {
      await intake.discard(staged);
      throw facts.format === 'heic' && failure instanceof UnreadableMediaError
        ? new UserError(NO_HEIC)
        : failure;
    }
  }

  const counts = { added: 0, duplicates: 0 };
  const reasons = new Map<PickedFile, string>();
  // Files of one size go in turn, so that the second of two equal files finds the first.
  const bySize = new Map<number, PickedFile[]>(picked.map(({ size }) => [size, []]));
  for (const file of picked) bySize.get(file.size)?.push(file);
  await inParallel(bySize.values(), FILES_AT_ONCE, async (files) => {
    for (const file of files) {
      work.signal.throwIfAborted();
      try {
        const outcome = await importOne(file);
        counts[outcome]++;
      } catch (failure) {
        work.signal.throwIfAborted();
        reasons.set(file, failure instanceof UserError ? failure.message : 'The file could not be read.');
      }
      work.progress(counts.added + counts.duplicates + reasons.size, picked.length);
    }
  });

  const refused = picked.flatMap((file) => {
    const reason = reasons.get(file);
    return reason ? { name: file.name, reason } : [];
  });
  return { ...counts, refused };
}
