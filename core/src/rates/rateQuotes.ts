import Big from 'big.js';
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
export function convertRateToQuote(rate: string, fromCurrency: string, toCurrency: string): string {
  return orientRate(new Big(rate), fromCurrency, toCurrency)
    .prec(QUOTE_SIGNIFICANT_DIGIT_COUNT)
    .toFixed();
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
  const quote = integral?.lt(maxPlausibleQuote) ? integral : (fractional ?? integral);
  return quote && isRateInRange(quote)
    ? orientRate(quote, fromCurrency, toCurrency).toFixed()
    : null;
}

function orientRate(rate: Big, fromCurrency: string, toCurrency: string): Big {
  const isInverted = getQuotedPair(fromCurrency, toCurrency).baseCurrency !== fromCurrency;
  return isInverted ? new Big(1).div(rate) : rate;
}
