import { canDenoteCurrency, findMarkMeaning } from './currencySymbols';
import { parseDecimal, serializeAmount } from './exactDecimal';
import { getMinorDigitCount } from './minorUnits';
import { normalizeNumberText, readNumber } from './numberReadings';

export const MAX_NUMBER_TEXT_LENGTH = 60;
const AMOUNT_LIMIT = 1e12;
const MARK = String.raw`[\p{Sc}\p{L}][\p{Sc}\p{L}\p{M}]{0,7}\/?`;
/** Sign, currency mark, sign, number, the dash of `12.-`, `125:-` or `500/-`, currency mark. */
const AMOUNT_PATTERN = new RegExp(
  String.raw`^([+-]?) ?(?:(${MARK})(?:\. )?)? ?([+-]?)([\d.,](?:[\d., ]*?[\d.,])??)(?:[.,:/](?:--?|=))? ?(?:(${MARK})\.?)?$`,
  'u',
);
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
  const [, outerSign, prefix = '', innerSign, numberText = '', suffix = ''] =
    splitAmountText(normalizedText);
  const { fractional, integral } = readNumber(numberText);
  const value =
    getMinorDigitCount(currency) === 3 ? (fractional ?? integral) : (integral ?? fractional);
  if (!value || (outerSign && innerSign)) {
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

/** The currency that the mark in `text` names: the first of `likelyCurrencies` that it can. */
export function findTypedCurrency(text: string, likelyCurrencies: string[]): string | undefined {
  const [, , prefix, , , suffix] = splitAmountText(
    normalizeNumberText(text.slice(0, MAX_NUMBER_TEXT_LENGTH)),
  );
  const mark = prefix ?? suffix ?? '';
  const { currencies = [] } = findMarkMeaning(mark) ?? {};
  // One letter may begin a longer mark, and a word such as `kr` names no single currency.
  const isConclusive = /\p{Sc}/u.test(mark) || (currencies.length === 1 && !/^[a-z]$/i.test(mark));
  return (
    likelyCurrencies.find(currency => canDenoteCurrency(mark, currency)) ??
    (isConclusive ? currencies[0] : undefined)
  );
}

function splitAmountText(normalizedText: string): (string | undefined)[] {
  const text = normalizedText
    // The point of `Rs.500` ends the abbreviation and is no decimal separator.
    .replace(/([\p{L}/])\.(?=\d)/u, '$1 ')
    // The sign of `12€50` stands for the decimal separator.
    .replace(/^([+-]?\d[\d ]*?) ?(\p{Sc}) ?(\d\d)$/u, '$1.$3$2');
  return AMOUNT_PATTERN.exec(text) ?? [];
}

function checkCurrencyMark(mark: string, currency: string): AmountErrorCode | undefined {
  const sign = QUALIFIED_SIGN_PATTERN.exec(mark)?.[1];
  const knownMark = [mark, sign].find(candidate => candidate && findMarkMeaning(candidate));
  if (knownMark) {
    return canDenoteCurrency(knownMark, currency) ? undefined : 'amountCurrencyMismatch';
  }
  // Other letters, such as the multiplier in `50k`, are refused.
  return mark === '' || sign ? undefined : 'amountInvalid';
}
