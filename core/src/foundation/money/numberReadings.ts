import { normalizeTypedText } from '../text/normalizeTypedText';

/** Code points of the digit zero: Arabic-Indic, Persian, Devanagari, Bengali and Thai. */
const ZERO_CODE_POINTS = [0x0660, 0x06f0, 0x0966, 0x09e6, 0x0e50];
const NATIVE_DIGIT_PATTERN = /[٠-٩۰-۹०-९০-৯๐-๙]/g;
/** Western (1,234,567) or Indian (12,34,567) groups, with one kind of separator. */
const GROUPED_INTEGER_PATTERN = /^[1-9]\d{0,2}([., ])((\d{3}\1)*|(\d{2}\1)+)\d{3}$/;

/** The values that a number can have, as decimal text. `1,234` has both; most input has one. */
export interface NumberReadings {
  /** The value when the last comma or point is the decimal separator. */
  fractional: string | null;
  /** The value when every separator groups digits. */
  integral: string | null;
}

/** Maps digits, separators and dashes of any script to ASCII and drops invisible characters. */
export function normalizeNumberText(text: string): string {
  return normalizeTypedText(text)
    .replace(NATIVE_DIGIT_PATTERN, convertNativeDigit)
    .replaceAll('٫', '.')
    .replaceAll('،', ',')
    .replace(/[\s'’٬]+/g, ' ')
    .replace(/[‐-―−]/g, '-')
    .trim();
}

/** `text` is unsigned and normalized. A comma and a point are interchangeable. */
export function readNumber(text: string): NumberReadings {
  const [, integerText = '', separator = '', fractionDigits = ''] =
    /^(.*)([.,])(\d*)$/.exec(text) ?? [];
  const hasDecimalSeparator = /\d/.test(text) && !integerText.includes(separator);
  const integerDigits = hasDecimalSeparator ? removeGrouping(integerText || '0') : null;
  return {
    fractional: integerDigits === null ? null : `${integerDigits}.${fractionDigits || '0'}`,
    integral: removeGrouping(text),
  };
}

function removeGrouping(text: string): string | null {
  return /^\d+$/.test(text) || GROUPED_INTEGER_PATTERN.test(text) ? text.replace(/\D/g, '') : null;
}

function convertNativeDigit(digit: string): string {
  const offsets = ZERO_CODE_POINTS.map(zeroCodePoint => digit.charCodeAt(0) - zeroCodePoint);
  return String(offsets.find(offset => offset >= 0 && offset <= 9));
}
