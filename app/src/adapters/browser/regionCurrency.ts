import countryToCurrency from 'country-to-currency';

const CURRENCIES: Partial<Record<string, string>> = countryToCurrency;

/** Browsers tell the region, but not its currency. */
export function regionCurrency(): string {
  return CURRENCIES[new Intl.Locale(navigator.language).maximize().region ?? ''] ?? 'USD';
}
