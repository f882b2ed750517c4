import { findCurrency } from '../regions/regions';
import { getMinorDigitCount, roundToCurrency, serializeAmount } from './minorUnits';
import { normalizeNumberText, readNumber } from './numberReadings';

export const MAX_NUMBER_TEXT_LENGTH = 60;
const AMOUNT_LIMIT = 1e12;
/** Sign, currency mark, sign, number, the dash of `12.-`, currency mark. */
const AMOUNT_PATTERN =
  /^([+-]?) ?([\p{Sc}\p{L}]{0,4})((?:\. )?) ?([+-]?)([\d.,](?:[\d., ]*[\d.,])?)(-?) ?([\p{Sc}\p{L}]{1,4}\.?)?$/u;
/** Abbreviations without a currency sign. Others, such as the multiplier in `50k`, are refused. */
const CURRENCY_ABBREVIATION_PATTERN = /^(kr|kč|zł|ft|fr|lei|rm|rp|rs|tl|r|đ|円|元|원|руб|บาท)$/i;

/** The dollar sign stands for any currency that is not listed here. */
const CURRENCIES_BY_SIGN: Record<string, string> = {
  '€': 'EUR',
  '£': 'GBP EGP FKP GIP LBP SDG SHP SSP SYP',
  '¥': 'JPY CNY',
  '₹': 'INR',
  '₩': 'KRW KPW',
  '฿': 'THB',
  '₫': 'VND',
};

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
  if (value.gte(AMOUNT_LIMIT)) {
    return { errorCode: 'amountTooLarge' };
  }
  if (!roundToCurrency(value, currency).eq(value)) {
    return { errorCode: 'amountTooPrecise' };
  }
  const isNegative = outerSign === '-' || innerSign === '-';
  return { amount: serializeAmount(isNegative ? value.neg() : value, currency) };
}

function checkCurrencyMark(text: string, currency: string): AmountErrorCode | undefined {
  const mark = text.replace('.', '');
  const namedCurrency = findCurrency(mark.toUpperCase());
  if (namedCurrency) {
    return namedCurrency.code === currency ? undefined : 'amountCurrencyMismatch';
  }
  const isOtherSign = Object.entries(CURRENCIES_BY_SIGN).some(([sign, currencies]) =>
    mark.includes(currencies.includes(currency) ? '$' : sign),
  );
  if (isOtherSign) {
    return 'amountCurrencyMismatch';
  }
  const isCurrencyMark =
    /^(([A-JN-Z]|[A-Z]{2,3})?\p{Sc}([A-Z]{2,3})?)?$/u.test(mark) ||
    CURRENCY_ABBREVIATION_PATTERN.test(mark);
  return isCurrencyMark ? undefined : 'amountInvalid';
}
