import { getMinorDigitCount } from './minorUnits';

/** Takes a stored amount, such as `1234.50`. */
export type MoneyFormatter = (amount: string, currency: string) => string;

/** Uses ISO 4217 digits, because the locale's own would round IDR and others on screen. */
export function createMoneyFormatter(locale: string): MoneyFormatter {
  const numberFormats: Record<string, Intl.NumberFormat> = {};
  return (amount, currency) => {
    const digitCount = getMinorDigitCount(currency);
    numberFormats[currency] ??= new Intl.NumberFormat(locale, {
      style: 'currency',
      currency,
      minimumFractionDigits: digitCount,
      maximumFractionDigits: digitCount,
    });
    return numberFormats[currency].format(Number(amount));
  };
}
