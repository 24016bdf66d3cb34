import { isValid } from 'date-fns/isValid';
import { parseISO } from 'date-fns/parseISO';

/** Year first, with one kind of mark. After a day and a month, as in "14_03_2025_10_06", a time follows the year. */
const DAY =
  /(?<!\d)((?:18|19|20)\d\d)(?:([:./_-])(?<!(?<!\d)\d\d?\2\d\d?\2\d{4}.) ?(\d\d?)\2 ?(\d\d?)|(\d\d)(\d\d))/;
const TIME =
  /^(?:[\sT:_-]*|\sat\s)(?:([01]?\d|2[0-4])[:._-] ?([0-5]?\d)(?:[:._-] ?([0-5]?\d))?(?!\d)|([01]\d|2[0-4])([0-5]\d)([0-5]\d))/;
const ENDING = /^(\.\d+)?\s*([ap]m\b)?\s*(Z|[+-](?:0\d|1[0-4]):?[0-5]\d$)?/i;

/** What a clock that was never set says. */
const UNSET = /^(1904|1970|1980)-01-01T00:00:00$/;

const pad = (part: string | number = 0) => String(part).padStart(2, '0');
const after = (text: string, match: RegExpExecArray) => text.slice(match.index + match[0].length);

/**
 * The first date in a tag or a file name, as ISO. Cameras differ in their separators and padding.
 * A time without an offset is the device's, and a day without a time is its noon.
 */
export function parseShotDate(text: string): string | null {
  const day = DAY.exec(text);
  if (!day) return null;
  const rest = after(text, day);
  const time = TIME.exec(rest);
  if (!time && /^\d/.test(rest)) return null;
  const [hour = 12, minute, second] = time?.slice(1).filter(Boolean).map(Number) ?? [];
  const [, fraction = '', half, offset = ''] = (time && ENDING.exec(after(rest, time).trimEnd())) ?? [];
  // Some Android cameras call the hour after midnight 24.
  const hours = half || hour === 24 ? (hour % 12) + (half?.toLowerCase() === 'pm' ? 12 : 0) : hour;
  const clock = `${[day[1], ...day.slice(3)].filter(Boolean).map(pad).join('-')}T${[hours, minute, second].map(pad).join(':')}`;
  const date = parseISO(clock + fraction + offset.toUpperCase());
  return isValid(date) && !UNSET.test(clock) ? date.toISOString() : null;
}
