import { canDenoteCurrency, findMarkMeaning } from './currencySymbols';
import { parseDecimal, serializeAmount } from './exactDecimal';
import { getMinorDigitCount } from './minorUnits';
import { normalizeNumberText, readNumber } from './numberReadings';

export const MAX_NUMBER_TEXT_LENGTH = 60;
const AMOUNT_LIMIT = 1e12;
/** Sign, currency mark, sign, number, the dash of `12.-`, currency mark. */
const AMOUNT_PATTERN =
  /^([+-]?) ?([\p{Sc}\p{L}]{0,4})((?:\. )?) ?([+-]?)([\d.,](?:[\d., ]*[\d.,])?)(-?) ?([\p{Sc}\p{L}]{1,4}\.?)?$/u;
/** A sign with a country's letters, as in `RD$` or `$US`. A lone K, L or M is a multiplier. */
const QUALIFIED_SIGN_PATTERN = /^(?:[A-JN-Z]|[A-Z]{2,3})?(\p{Sc})(?:[A-Z]{2,3})?$/u;

/** Each is also the translation key `errors.<code>`. */
export type AmountErrorCode =
  'required' | 'amountInvalid' | 'amountTooPrecise' | 'amountTooLarge' | 'amountCurrencyMismatch';

export type AmountParseResult =
  { amount: string; errorCode?: undefined } | { amount?: undefined; errorCode: AmountErrorCode };

/**
 * Parses a typed or pasted amount into its stored form. A single separator before three digits
 * is decimal in a currency with three minor digits, and grouping in any other.
 */
export function parseAmountInput(text: string, currency: string): AmountParseResult {
  if (text.length > MAX_NUMBER_TEXT_LENGTH) {
    return { errorCode: 'amountTooLarge' };
  }
  const normalizedText = normalizeNumberText(text);
  if (normalizedText === '') {
    return { errorCode: 'required' };
  }
  // The point of `Rs.500` ends the abbreviation and is no decimal separator.
  const [, outerSign, prefix = '', , innerSign, numberText = '', dash, suffix = ''] =
    AMOUNT_PATTERN.exec(normalizedText.replace(/(\p{L})\.(?=\d)/u, '$1 ')) ?? [];
  const { fractional, integral } = readNumber(dash ? numberText.slice(0, -1) : numberText);
  const value =
    getMinorDigitCount(currency) === 3 ? (fractional ?? integral) : (integral ?? fractional);
  if (!value || (outerSign && innerSign) || (dash && /\d$/.test(numberText))) {
    return { errorCode: 'amountInvalid' };
  }
  const markErrorCode = checkCurrencyMark(prefix, currency) ?? checkCurrencyMark(suffix, currency);
  if (markErrorCode) {
    return { errorCode: markErrorCode };
  }
  const [integerDigits, fractionDigits = ''] = value.split('.');
  if (Number(integerDigits) >= AMOUNT_LIMIT) {
    return { errorCode: 'amountTooLarge' };
  }
  if (/[1-9]/.test(fractionDigits.slice(getMinorDigitCount(currency)))) {
    return { errorCode: 'amountTooPrecise' };
  }
  const isNegative = outerSign === '-' || innerSign === '-';
  return { amount: serializeAmount(parseDecimal(isNegative ? `-${value}` : value), currency) };
}

function checkCurrencyMark(text: string, currency: string): AmountErrorCode | undefined {
  const mark = text.replace('.', '');
  const sign = QUALIFIED_SIGN_PATTERN.exec(mark)?.[1];
  const knownMark = [mark, sign].find(candidate => candidate && findMarkMeaning(candidate));
  if (knownMark) {
    return canDenoteCurrency(knownMark, currency) ? undefined : 'amountCurrencyMismatch';
  }
  // Other letters, such as the multiplier in `50k`, are refused.
  return mark === '' || sign ? undefined : 'amountInvalid';
}
