import { CURRENCIES } from '../regions/regions';

const DEFAULT_MINOR_DIGIT_COUNT = 2;
const MINOR_DIGIT_COUNTS = new Map(
  CURRENCIES.map(currency => [currency.code, currency.minorDigitCount]),
);

/** ISO 4217 digits after the decimal separator: 0 for JPY, 2 for EUR, 3 for OMR. */
export function getMinorDigitCount(currency: string): number {
  return MINOR_DIGIT_COUNTS.get(currency) ?? DEFAULT_MINOR_DIGIT_COUNT;
}
