import {
  divideDecimal,
  parseDecimal,
  roundToSignificantDigits,
  serializeDecimal,
  type ExactDecimal,
} from '../foundation/money/exactDecimal';
import { normalizeNumberText, readNumber } from '../foundation/money/numberReadings';
import { MAX_NUMBER_TEXT_LENGTH } from '../foundation/money/parseAmountInput';
import { estimateRateExponent } from './currencyMagnitudes';
import { isRateInRange } from './rateTable';

const QUOTE_SIGNIFICANT_DIGIT_COUNT = 6;

/** Reads as "1 `baseCurrency` = … `quoteCurrency`". */
export interface CurrencyPair {
  baseCurrency: string;
  quoteCurrency: string;
}

/** Puts the stronger currency first, as an exchange office does: 1 USD = 25,400 VND. */
export function getQuotedPair(fromCurrency: string, toCurrency: string): CurrencyPair {
  return estimateRateExponent(fromCurrency, toCurrency) < 0
    ? { baseCurrency: toCurrency, quoteCurrency: fromCurrency }
    : { baseCurrency: fromCurrency, quoteCurrency: toCurrency };
}

/** Turns `rate`, in `toCurrency` per `fromCurrency`, into the rounded quote of their pair. */
export function convertRateToQuote(
  rate: string,
  fromCurrency: string,
  toCurrency: string,
  digitCount = QUOTE_SIGNIFICANT_DIGIT_COUNT,
): string {
  const quote = orientRate(parseDecimal(rate), fromCurrency, toCurrency);
  return serializeDecimal(roundToSignificantDigits(quote, digitCount));
}

/**
 * Parses a typed quote into `toCurrency` per `fromCurrency`; null when it is no usable rate. The
 * two readings of `25,400` differ by a factor of 1,000, so the currencies' magnitudes pick one.
 */
export function parseQuoteInput(
  text: string,
  fromCurrency: string,
  toCurrency: string,
): string | null {
  if (text.length > MAX_NUMBER_TEXT_LENGTH) {
    return null;
  }
  const { baseCurrency, quoteCurrency } = getQuotedPair(fromCurrency, toCurrency);
  const { fractional, integral } = readNumber(normalizeNumberText(text));
  const maxPlausibleQuote = 10 ** (estimateRateExponent(baseCurrency, quoteCurrency) + 1.5);
  const reading =
    integral && Number(integral) < maxPlausibleQuote ? integral : (fractional ?? integral);
  const quote = reading === null ? null : parseDecimal(reading);
  return quote && isRateInRange(quote)
    ? serializeDecimal(orientRate(quote, fromCurrency, toCurrency))
    : null;
}

function orientRate(rate: ExactDecimal, fromCurrency: string, toCurrency: string): ExactDecimal {
  const isInverted = getQuotedPair(fromCurrency, toCurrency).baseCurrency !== fromCurrency;
  return isInverted ? divideDecimal(parseDecimal('1'), rate) : rate;
}
