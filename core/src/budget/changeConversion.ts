import { divideDecimal, parseDecimal, serializeDecimal } from '../foundation/money/exactDecimal';
import { findTypedCurrency } from '../foundation/money/parseAmountInput';
import { convertRateToQuote } from '../rates/rateQuotes';
import { listTripCurrencies } from '../rates/tripCurrencies';
import { removeSign, type ExpenseContext, type ExpenseDraft } from './expenseDraft';
import { parseAmountField } from './parseAmountField';

const QUOTE_DIGIT_COUNT = 8;

export type ConversionPatch = Partial<Pick<ExpenseDraft, 'amount' | 'currency' | 'rateQuote'>>;

/**
 * `patch` with what follows from it. A typed currency mark selects its currency. A bank's charge
 * holds only for its own amount, currency and rate: another amount keeps just the bank's rate.
 */
export function changeConversion(
  draft: ExpenseDraft,
  patch: ConversionPatch,
  { trip, stops }: ExpenseContext,
): Partial<ExpenseDraft> {
  const currency =
    patch.currency ??
    findTypedCurrency(patch.amount ?? '', [draft.currency, ...listTripCurrencies(trip, stops)]) ??
    draft.currency;
  if (currency !== draft.currency) {
    return { ...patch, currency, rateQuote: '', chargedHomeAmount: '' };
  }
  if (patch.rateQuote !== undefined) {
    return { ...patch, chargedHomeAmount: '' };
  }
  const { homeCurrency } = trip.data;
  const [amount, newAmount] = [draft.amount, patch.amount ?? draft.amount].map(
    text => parseAmountField('amount', text, currency).amount,
  );
  const charge = parseAmountField(
    'chargedHomeAmount',
    draft.chargedHomeAmount,
    homeCurrency,
  ).amount;
  if (!amount || !charge || amount === newAmount) {
    return patch;
  }
  const rate = removeSign(
    serializeDecimal(divideDecimal(parseDecimal(charge), parseDecimal(amount))),
  );
  const rateQuote = convertRateToQuote(rate, currency, homeCurrency, QUOTE_DIGIT_COUNT);
  // Exactly three fraction digits could be read as a group of thousands.
  return { ...patch, rateQuote: rateQuote.replace(/\.\d{3}$/, '$&0'), chargedHomeAmount: '' };
}
