import { WHOLE_UNIT_CURRENCIES } from '../foundation/money/currencySymbols';
import { getMinorDigitCount } from '../foundation/money/minorUnits';
import { normalizeNumberText } from '../foundation/money/numberReadings';
import { parseAmountInput } from '../foundation/money/parseAmountInput';
import { removeSign, type ExpenseDraft } from './expenseDraft';

/** A valid amount that is more likely a slip, and that the user confirms before it is saved. */
export interface AmountDoubt {
  kind: 'thousands' | 'tax' | 'tip' | 'overpayment';
  amount: string;
  currency: string;
  /** The amount that it exceeds. */
  limit: string;
}

/** A number that `locale` reads as a fraction with three digits, and that is saved as thousands. */
export function findSeparatorDoubt(text: string, currency: string, locale: string): AmountDoubt[] {
  const { amount } = parseAmountInput(text, currency);
  const [, separator] = /^\D*\d{1,3}([.,])\d{3}\D*$/.exec(normalizeNumberText(text)) ?? [];
  const isDecimalSeparator =
    separator && normalizeNumberText(new Intl.NumberFormat(locale).format(0.5)).includes(separator);
  const usesCents = getMinorDigitCount(currency) === 2 && !WHOLE_UNIT_CURRENCIES.includes(currency);
  return amount && isDecimalSeparator && usesCents
    ? [{ kind: 'thousands', amount, currency, limit: amount }]
    : [];
}

export function listExpenseDoubts(
  draft: ExpenseDraft,
  homeCurrency: string,
  locale: string,
): AmountDoubt[] {
  const { currency } = draft;
  const { amount } = parseAmountInput(draft.amount, currency);
  return [
    ...findSeparatorDoubt(draft.amount, currency, locale),
    ...findSeparatorDoubt(draft.chargedHomeAmount, homeCurrency, locale),
    ...(['tax', 'tip'] as const).flatMap(kind =>
      amount ? findExcess(kind, draft[kind], currency, removeSign(amount)) : [],
    ),
  ];
}

export function listPaymentDoubts(
  text: string,
  debt: string,
  currency: string,
  locale: string,
): AmountDoubt[] {
  return [
    ...findExcess('overpayment', text, currency, debt),
    ...findSeparatorDoubt(text, currency, locale),
  ].slice(0, 1);
}

function findExcess(
  kind: AmountDoubt['kind'],
  text: string,
  currency: string,
  limit: string,
): AmountDoubt[] {
  const { amount } = parseAmountInput(text, currency);
  return amount && Number(amount) > Number(limit) ? [{ kind, amount, currency, limit }] : [];
}
