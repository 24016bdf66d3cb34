import countryToCurrency from 'country-to-currency';

const BY_REGION: Partial<Record<string, string>> = countryToCurrency;

/** The ISO 4217 codes in use. */
export const CURRENCIES: readonly string[] = [...new Set(Object.values(countryToCurrency))].sort();

export function currencyOfRegion(region: string | null | undefined): string {
  return BY_REGION[region ?? ''] ?? 'USD';
}

/** What each sign can stand for. The first is its meaning abroad, and null where it has none. */
const SIGNS = new Map<string, (string | null)[]>([
  ['$', 'USD CAD AUD NZD MXN SGD HKD TWD ARS CLP COP DOP UYU JMD TTD BSD BBD BZD FJD NAD XCD'.split(' ')],
  ['US$', ['USD']],
  ['CA$', ['CAD']],
  ['A$', ['AUD']],
  ['NZ$', ['NZD']],
  ['HK$', ['HKD']],
  ['MX$', ['MXN']],
  ['NT$', ['TWD']],
  ['R$', ['BRL']],
  ['€', ['EUR']],
  ['£', ['GBP', 'EGP', 'GIP', 'FKP']],
  ['¥', [null, 'JPY', 'CNY']],
  ['円', ['JPY']],
  ['元', ['CNY', 'TWD']],
  ['₹', ['INR']],
  ['RS', [null, 'INR', 'PKR', 'LKR', 'NPR']],
  ['KR', [null, 'SEK', 'NOK', 'DKK', 'ISK']],
  ['FR', [null, 'CHF']],
  ['R', [null, 'ZAR']],
  ['RM', ['MYR']],
  ['RP', ['IDR']],
  ['ZŁ', ['PLN']],
  ['KČ', ['CZK']],
  ['FT', ['HUF']],
  ['₩', ['KRW']],
  ['₽', ['RUB']],
  ['₴', ['UAH']],
  ['₺', ['TRY']],
  ['₪', ['ILS']],
  ['₫', ['VND']],
  ['₱', ['PHP']],
  ['₦', ['NGN']],
  ['฿', ['THB']],
]);

/** The currency that a code or sign means to someone whose own is `home`. Null if that is unclear. */
export function currencyOfSign(sign: string, home: string): string | null {
  const key = sign.toUpperCase();
  if (CURRENCIES.includes(key)) return key;
  const meanings = SIGNS.get(key) ?? [];
  return meanings.includes(home) ? home : (meanings[0] ?? null);
}
