import { getMinorDigitCount } from '../../../foundation/money/minorUnits';
import { parseAmountInput } from '../../../foundation/money/parseAmountInput';
import { findCurrency } from '../../../foundation/regions/regions';
import type { BookingFields } from '../../bookings/Booking';
import { listCurrencyMarks } from '../../printed/currencyMarks';
import { CONFIDENCE, createFields } from '../model/FoundBooking';

/** Without `currencyCode`, `text` must name its currency. */
export function createPriceFields(text: string, currencyCode = ''): BookingFields {
  const statedCurrency = findCurrency(currencyCode.toUpperCase())?.code;
  const [currency, otherCurrency] = statedCurrency
    ? [statedCurrency]
    : (listCurrencyMarks(`${currencyCode} ${text}`).sort(
        (left, right) => left.currencies.length - right.currencies.length,
      )[0]?.currencies ?? []);
  const numberText = /\d(?:[\d.,'\s]{0,20}\d)?/.exec(text)?.[0] ?? '';
  // A program writes a decimal point, also in "89.000" and "36.570000001".
  const isPlainDecimal = statedCurrency && /^\d{1,12}\.\d{1,20}$/.test(text);
  const price =
    currency &&
    (isPlainDecimal
      ? Number(text).toFixed(getMinorDigitCount(currency))
      : parseAmountInput(numberText, currency).amount);
  if (!Number(price)) {
    return {};
  }
  return {
    ...createFields({ price }),
    ...createFields(
      { priceCurrency: currency },
      otherCurrency ? CONFIDENCE.doubtful : CONFIDENCE.stated,
    ),
  };
}
