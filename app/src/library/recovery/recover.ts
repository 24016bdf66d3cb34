import type { Journal } from '../jobs/Journal';
import type { Parts } from '../openParts';
import { PENDING } from '../paths';
import { adoptStaged } from './adoptStaged';
import { Findings } from './Findings';
import { matchFolders } from './matchFolders';
import { measureUnreadable } from './unreadable';

/** Finishes what the last run left undone. It follows marks, so its cost does not grow with the items. */
export async function recover(parts: Parts, journal: Journal, wasDamaged: boolean): Promise<string[]> {
  const findings = new Findings();
  if (wasDamaged) findings.note('damagedDatabase');
  const attempt = <T>(part: Promise<T>) => findings.attempt(part, 'unfinished');

  const unfinished = await attempt(journal.unfinished());
  await attempt(matchFolders(parts, journal, findings).then(() => adoptStaged(parts, PENDING, findings)));
  await attempt(parts.catalog.change(() => measureUnreadable(parts)));
  await attempt(parts.scratch.removeUnused());
  await attempt(journal.resume(unfinished ?? [], findings));
  return parts.catalog.signal.aborted ? [] : findings.inWords();
}
