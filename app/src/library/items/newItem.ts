import { UserError } from '../../domain/errors';
import type { MediaItem } from '../../domain/media';
import { resolutionOf } from '../../domain/resolution';
import { foldForSearch } from '../../domain/searchText';
import type { ItemDocument } from '../database/schemas';
import type { MediaFacts, Staged } from '../Library';
import { homePath } from '../paths';

export function isFileable(time: string): boolean {
  const year = new Date(time).getUTCFullYear();
  return year > 1000 && year < 9999;
}

/** Times are ordered as text, so they all need the one form, with four digits of year. */
export function checkedTime(time: string): string {
  if (!isFileable(time)) throw new UserError('That is not a date that the app can file under.');
  return new Date(time).toISOString();
}

/** What the user can change of an item, as it is stored. */
export function checkedDetails({ note, amount, filedAt }: Pick<MediaItem, 'note' | 'amount' | 'filedAt'>) {
  if (amount && !(Number.isSafeInteger(amount.minor) && /^[A-Z]{3}$/.test(amount.currency))) {
    throw new UserError('That is not an amount that the app can add up.');
  }
  return { note, searchText: foldForSearch(note), amount, filedAt: checkedTime(filedAt) };
}

/** A new item's row, with a default for each fact that is not given. */
export function newItem(
  staged: Staged,
  facts: MediaFacts & Pick<ItemDocument, 'addedAt' | 'sizeBytes' | 'thumbBytes'>,
): ItemDocument {
  const { id, projectId, kind, thumbPath, capturedAt } = staged;
  const { width, height, sizeBytes, thumbBytes, note = '', amount = null, filedAt = capturedAt } = facts;
  return {
    id,
    projectId,
    kind,
    filePath: homePath(staged),
    thumbPath,
    width,
    height,
    sizeBytes,
    thumbBytes,
    capturedAt,
    addedAt: checkedTime(facts.addedAt),
    orientation: facts.orientation ?? 0,
    durationSec: facts.durationSec ?? null,
    hdr: facts.hdr ?? false,
    resolution: facts.resolution ?? resolutionOf(kind, facts),
    manual: facts.manual ?? null,
    edited: facts.edited ?? null,
    ...checkedDetails({ note, amount, filedAt }),
    unsettled: false,
    leftovers: [],
  };
}
