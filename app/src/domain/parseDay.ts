import { isExists } from 'date-fns/isExists';
import { lightFormat } from 'date-fns/lightFormat';
import { set } from 'date-fns/set';
import { UserError } from './errors';
import { foldForSearch } from './searchText';
import { plainTyping } from './typedText';

const FIRST_YEAR = 1900;

const unreadable = () => new UserError('Enter a date, such as 2025-03-14.');

/** 1 to 12, for a month's name or the start of it, in English or the device's language. */
function monthNamed(word: string): number | undefined {
  const months = Array.from({ length: 12 }, (_, index) => index + 1).filter((month) =>
    ['en', undefined].some((locale) =>
      foldForSearch(new Date(2000, month - 1).toLocaleDateString(locale, { month: 'long' })).startsWith(
        foldForSearch(word),
      ),
    ),
  );
  return months.length === 1 ? months[0] : undefined;
}

interface Reading {
  year: string | undefined;
  month: number;
  day: number;
}

/** Every order in which the parts may have been meant. */
function readings(text: string): Reading[] {
  const numbers: string[] = text.replace(/^(\d{4})(\d\d)(\d\d)$/, '$1-$2-$3').match(/\d+/g) ?? [];
  const words = text.match(/\p{L}{3,}/gu) ?? [];
  const named = words.map(monthNamed).findLast(Boolean);
  const yearFirst = numbers[0]?.length === 4;
  const needed = named ? 1 : 2;
  const year = yearFirst ? numbers.shift() : numbers.length > needed ? numbers.pop() : undefined;
  if (numbers.length !== needed || (words.length > 0 && !named)) throw unreadable();

  const [first = 0, second = 0] = numbers.map(Number);
  if (named) return [{ year, month: named, day: first }];
  const monthFirst = { year, month: first, day: second };
  return yearFirst || first === second ? [monthFirst] : [monthFirst, { year, month: second, day: first }];
}

function fullYear({ year, month, day }: Reading, shot: Date): number {
  // A receipt is shot after the day on it, so a missing year is the latest that fits.
  if (!year) return shot.getFullYear() - Number(new Date(shot.getFullYear(), month - 1, day) > shot);
  if (year.length !== 2) return Number(year);
  return Number(year) + (2000 + Number(year) > shot.getFullYear() + 1 ? 1900 : 2000);
}

/** "2025-03-14", in the device's time zone. */
export function dayText(time: string | Date): string {
  return lightFormat(time, 'yyyy-MM-dd');
}

/** The typed day, at the time of day of the capture. Empty is the capture's own day. */
export function parseDay(typed: string, capturedAt: string, now: Date): string {
  const text = plainTyping(typed);
  const shot = new Date(capturedAt);
  if (text === '' || text === dayText(shot)) return capturedAt;

  const [date, other] = readings(text)
    .map((reading) => ({
      year: fullYear(reading, reading.year ? now : shot),
      month: reading.month - 1,
      date: reading.day,
    }))
    .filter(({ year, month, date }) => isExists(year, month, date))
    .map((parts) => set(shot, parts));
  if (!date) throw new UserError(`There is no such day as ${text}.`);
  if (other)
    throw new UserError(
      `In ${text}, either number could be the month. Type ${dayText(date)} or ${dayText(other)}.`,
    );

  const lastYear = now.getFullYear() + 1;
  if (date.getFullYear() < FIRST_YEAR || date.getFullYear() > lastYear) {
    throw new UserError(`Use a year from ${FIRST_YEAR} to ${lastYear}.`);
  }
  return date.toISOString();
}
