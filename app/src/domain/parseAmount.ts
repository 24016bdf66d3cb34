import { currencyOfSign } from './currencies';
import { UserError } from './errors';
import { decimalsOf, plainAmount, type Money } from './money';
import { plainTyping } from './typedText';

/** Keeps a sum of amounts exact. */
const MAX_DIGITS = 12;

/** The dot in "Rs.500" ends the abbreviation. After a symbol, as in "$.50", it marks decimals. */
const SIGN = String.raw`(?:\p{L}{3}\.(?= )|\p{L}{1,2}\.|[\p{L}\p{Sc}]{1,3})`;
const AMOUNT = new RegExp(
  String.raw`^([-+]?) ?(${SIGN})? ?(-?) ?([.,]?\d(?:[\d.,'’ ]*\d)?)(?:[.,]-{0,2}|/-)?(-?) ?(${SIGN})?\.?$`,
  'u',
);
/** In threes, or in twos and a last three as in India, with one kind of mark. */
const GROUPED = /^[1-9]\d{0,2}([.,'’ ])(?:(?:\d{3}\1)*|(?:\d{2}\1)*)\d{3}$/;

const unreadable = () => new UserError('Enter an amount, such as 12.50.');

function splitDecimals(number: string, decimals: number): [whole: string, fraction: string] {
  const [, whole = number, mark, fraction = ''] = /^(.*)([.,])(\d+)$/.exec(number) ?? [];
  if (!mark || whole.includes(mark)) return [number, ''];
  if (!GROUPED.test(number) || (decimals === 3 && mark === '.')) return [whole, fraction];
  if (decimals === 0) return [number, ''];
  throw new UserError(
    `The “${mark}” in ${number} could mark thousands or decimals. Type ${whole}${fraction} or ${whole}.${fraction.slice(0, decimals)}.`,
  );
}

/** Reads an amount as people write it, in `home` unless it names another currency. Empty is null. */
export function parseAmount(typed: string, home: string): Money | null {
  const text = plainTyping(typed).replace(/^\( ?(.*?) ?\)$/, '-$1');
  if (text === '') return null;
  const [, lead, before, middle, number, trail, after] = AMOUNT.exec(text) ?? [];
  const minuses = [lead, middle, trail].filter((part) => part === '-').length;
  if (!number || minuses > 1) throw unreadable();
  if (/\p{L}{3}\.\d/u.test(text))
    throw new UserError('The “.” after the currency could mark decimals. Remove it, or put a 0 before it.');

  const sign = after ?? before;
  const currency = sign ? currencyOfSign(sign.replace('.', ''), home) : home;
  if (!currency)
    throw new UserError(`“${sign ?? ''}” does not name one currency. Use a code, such as ${home}.`);

  const decimals = decimalsOf(currency);
  const [whole, fraction] = splitDecimals(number, decimals);
  if (/\D/.test(whole) && !GROUPED.test(whole)) throw unreadable();
  if (/[1-9]/.test(fraction.slice(decimals))) {
    throw new UserError(`${currency} has ${decimals === 0 ? 'no' : `only ${decimals}`} decimals.`);
  }
  const minor = Number(whole.replace(/\D/g, '') + fraction.padEnd(decimals, '0').slice(0, decimals));
  if (minor >= 10 ** MAX_DIGITS) throw new UserError('That amount is too large.');
  return { minor: minuses && minor ? -minor : minor, currency };
}

/** What `parseAmount` reads back as the same amount. */
export function amountText(money: Money | null, home: string): string {
  if (!money) return '';
  return money.currency === home ? plainAmount(money) : `${plainAmount(money)} ${money.currency}`;
}
