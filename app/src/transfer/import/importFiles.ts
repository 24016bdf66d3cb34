import { UnreadableMediaError, UserError } from '../../domain/errors';
import type { Work } from '../../domain/work';
import type { Intake } from '../../library/Library';
import type { PickedFile } from '../../ports/Pickers';
import { inParallel } from '../inParallel';
import { shareRoom } from '../room';
import { createDeduplicator, type Holdings } from './createDeduplicator';
import { examine, type Examined } from './examine';

/** Enough to keep the decoders busy while other files are copied. */
const FILES_AT_ONCE = 8;

const NO_HEIC = 'This device or browser cannot decode this HEIC photo. Save it as a JPEG and import that.';

export interface ImportResult {
  added: number;
  duplicates: number;
  refused: { name: string; reason: string }[];
}

interface Target extends Holdings {
  intake: Intake;
  projectId: string;
}

/** A file that cannot come in is listed with its reason, and the rest still do. */
export function importFiles(target: Target, picked: PickedFile[], work: Work): Promise<ImportResult> {
  return target.intake.inBulk((intake) => importEach({ ...target, intake }, picked, work));
}

async function importEach(target: Target, picked: PickedFile[], work: Work): Promise<ImportResult> {
  const { ports, intake, projectId } = target;
  const unlessDuplicate = createDeduplicator(target, picked, work.signal);
  const withRoom = shareRoom(ports.files);

  async function add(file: PickedFile, facts: Examined) {
    const staged = intake.stage({ projectId, origin: 'copy', ...facts });
    try {
      await file.bringTo(staged.filePath, work.signal);
      const inspected = await intake.inspect(staged);
      work.signal.throwIfAborted();
      return await intake.add(staged, inspected);
    } catch (failure) {
      await intake.discard(staged);
      throw facts.format === 'heic' && failure instanceof UnreadableMediaError
        ? new UserError(NO_HEIC)
        : failure;
    }
  }

  const counts = { added: 0, duplicates: 0 };
  const reasons = new Map<PickedFile, string>();
  await inParallel(picked, FILES_AT_ONCE, async (file) => {
    work.signal.throwIfAborted();
    try {
      const source = await file.open();
      const facts = await examine(file, source, ports.now()).finally(() => source.close());
      const outcome = await unlessDuplicate(file, () =>
        withRoom(file.isCopied ? 0 : file.size, () => add(file, facts)),
      );
      counts[outcome]++;
    } catch (failure) {
      work.signal.throwIfAborted();
      reasons.set(file, failure instanceof UserError ? failure.message : 'The file could not be read.');
    }
    work.progress(counts.added + counts.duplicates + reasons.size, picked.length);
  });

  const refused = picked.flatMap((file) => {
    const reason = reasons.get(file);
    return reason ? { name: file.name, reason } : [];
  });
  return { ...counts, refused };
}
