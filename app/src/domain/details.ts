import * as v from 'valibot';
import { UserError } from './errors';
import type { MediaItem } from './media';
import { amountText, parseAmount } from './parseAmount';
import { dayText, parseDay } from './parseDay';

const MAX_NOTE_LENGTH = 2000;
const MAX_FIELD_LENGTH = 60;

export type Details = Pick<MediaItem, 'note' | 'amount' | 'filedAt'>;

/** A short field, read by a parser that throws `UserError`. */
function parsed<Output>(parse: (typed: string) => Output) {
  return v.pipe(
    v.string(),
    v.maxLength(MAX_FIELD_LENGTH, 'That is too long.'),
    v.rawCheck(({ dataset, addIssue }) => {
      try {
        if (!dataset.issues) parse(dataset.value);
      } catch (failure) {
        if (!(failure instanceof UserError)) throw failure;
        addIssue({ message: failure.message });
      }
    }),
    v.transform(parse),
  );
}

export function detailsText(item: MediaItem, currency: string): Record<keyof Details, string> {
  return { amount: amountText(item.amount, currency), filedAt: dayText(item.filedAt), note: item.note };
}

export function detailsSchema(item: MediaItem, currency: string, now: Date) {
  return v.object({
    amount: parsed((typed) => parseAmount(typed, currency)),
    filedAt: parsed((typed) =>
      typed === dayText(item.filedAt) ? item.filedAt : parseDay(typed, item.capturedAt, now),
    ),
    note: v.pipe(
      v.string(),
      v.trim(),
      v.normalize('NFC'),
      v.maxCodePoints(MAX_NOTE_LENGTH, `Use ${MAX_NOTE_LENGTH.toLocaleString()} characters or fewer.`),
    ),
  });
}
