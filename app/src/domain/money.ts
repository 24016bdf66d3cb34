export interface Money {
  /** A whole number of the currency's smallest unit, so that sums are exact. */
  minor: number;
  /** ISO 4217. */
  currency: string;
}

// ISO 4217's own digits. Intl's differ between devices, which would change a restored amount.
const NO_DECIMALS = 'BIF CLP DJF GNF ISK JPY KMF KRW PYG RWF UGX VND VUV XAF XOF XPF'.split(' ');
const THREE_DECIMALS = 'BHD IQD JOD KWD LYD OMR TND'.split(' ');

export function decimalsOf(currency: string): number {
  if (NO_DECIMALS.includes(currency)) return 0;
  return THREE_DECIMALS.includes(currency) ? 3 : 2;
}

/** "-1234.50": for files and fields. */
export function plainAmount({ minor, currency }: Money): string {
  const decimals = decimalsOf(currency);
  return (minor / 10 ** decimals).toFixed(decimals);
}

const formats = new Map<string, Intl.NumberFormat>();

function formatOf(currency: string): Intl.NumberFormat {
  const digits = { minimumFractionDigits: decimalsOf(currency), maximumFractionDigits: decimalsOf(currency) };
  const format =
    formats.get(currency) ?? new Intl.NumberFormat(undefined, { style: 'currency', currency, ...digits });
  formats.set(currency, format);
  return format;
}

/** "-$1,234.50", in the device's style. */
export function formatMoney(money: Money): string {
  return formatOf(money.currency).format(Number(plainAmount(money)));
}

/** One total for each currency. */
export function sumMoney(amounts: readonly Money[]): Money[] {
  const totals = new Map<string, number>();
  for (const { minor, currency } of amounts) totals.set(currency, (totals.get(currency) ?? 0) + minor);
  return Array.from(totals, ([currency, minor]) => ({ minor, currency })).sort((a, b) =>
    a.currency.localeCompare(b.currency),
  );
}

export function formatTotals(totals: readonly Money[]): string {
  return totals.map(formatMoney).join(' · ');
}
