import { currencyOfRegion } from '../../domain/currencies';

/** Browsers tell the region, but not its currency. */
export function regionCurrency(): string {
  return currencyOfRegion(new Intl.Locale(navigator.language).maximize().region);
}
