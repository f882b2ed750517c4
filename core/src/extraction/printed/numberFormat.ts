import { WHOLE_UNIT_CURRENCIES } from '../../foundation/money/currencySymbols';
import {
  convertNumberToDecimal,
  divideDecimal,
  serializeAmount,
} from '../../foundation/money/exactDecimal';
import { getMinorDigitCount } from '../../foundation/money/minorUnits';
import { readNumber } from '../../foundation/money/numberReadings';
import type { PrintedNumber } from './findPrintedNumbers';

/** Amounts are held as integer thousandths, so that sums are exact in every currency. */
export const UNIT = 1000;

export interface NumberFormat {
  /** 0 when prices are printed without a fraction. */
  fractionDigitCount: number;
  decimalSeparator: string | null;
  /** True when a number without a fraction is an ordinary price. */
  hasWholePrices: boolean;
}

export function detectNumberFormat(tokens: PrintedNumber[], currency: string | null): NumberFormat {
  const countMatches = (pattern: RegExp): number =>
    tokens.filter(token => pattern.test(token.text)).length;
  const [pointCount, commaCount] = [countMatches(/\.\d\d$/), countMatches(/,\d\d$/)];
  const threeDigitCount = countMatches(/[.,]\d{3}$/);
  const fractionalCount = pointCount + commaCount;
  const minorDigitCount = currency ? getMinorDigitCount(currency) : 2;
  if (minorDigitCount === 3 && threeDigitCount >= fractionalCount) {
    return { fractionDigitCount: 3, decimalSeparator: null, hasWholePrices: false };
  }
  const markedCount = tokens.filter(
    token => token.currencyMark?.isDistinct && /^\d+$/.test(token.text),
  ).length;
  if (fractionalCount <= threeDigitCount + markedCount) {
    return { fractionDigitCount: 0, decimalSeparator: null, hasWholePrices: true };
  }
  return {
    fractionDigitCount: 2,
    decimalSeparator: pointCount >= commaCount ? '.' : ',',
    hasWholePrices: minorDigitCount === 0 || WHOLE_UNIT_CURRENCIES.includes(currency ?? ''),
  };
}

/** The unsigned value of a token in thousandths, or null when its separators are inconsistent. */
export function readTokenValue(text: string, format: NumberFormat): number | null {
  const { fractional, integral } = readNumber(text);
  const lastSeparator = /([.,])\d+$/.exec(text)?.[1];
  const isFractional =
    format.fractionDigitCount === 3 ||
    (lastSeparator === format.decimalSeparator && !format.hasWholePrices);
  const reading = isFractional ? (fractional ?? integral) : (integral ?? fractional);
  if (reading === null) {
    return null;
  }
  const [integerDigits, fractionDigits = ''] = reading.split('.');
  // A digit beyond the format's own is a misread tax code or currency sign.
  const digitCount = Math.max(2, format.fractionDigitCount);
  return Number(integerDigits + fractionDigits.slice(0, digitCount).padEnd(3, '0'));
}

/** The stored form of an amount that is held in thousandths. */
export function serializeThousandths(value: number, currency: string): string {
  return serializeAmount(
    divideDecimal(convertNumberToDecimal(value), convertNumberToDecimal(UNIT)),
    currency,
  );
}

export function isPriceFormatted(
  { text, currencyMark }: PrintedNumber,
  format: NumberFormat,
): boolean {
  if (/[.,]\d{2,3}$/.test(text)) {
    return true;
  }
  return (
    Boolean(currencyMark?.isDistinct) ||
    (format.hasWholePrices && /^[\d ]{2,7}$/.test(text)) ||
    (format.fractionDigitCount === 0 && /[.,]\d$/.test(text))
  );
}
