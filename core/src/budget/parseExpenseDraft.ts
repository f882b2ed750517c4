import { parseQuoteInput } from '../rates/rateQuotes';
import { findRate } from '../rates/rateTable';
import type { Expense, RecordData } from '../records/recordTypes';
import { findMissingFields, type ValidationIssue } from '../foundation/validation/ValidationError';
import type { ExpenseValue } from './convertExpense';
import { removeSign, type ExpenseContext, type ExpenseDraft } from './expenseDraft';
import { parseAmountField, parseOptionalAmountField } from './parseAmountField';
import { parseSplitDraft } from './parseSplitDraft';

export interface ParsedExpenseDraft {
  /** With issues, unreadable fields are null and an unreadable amount is 0: fit for a preview. */
  data: Omit<RecordData<'expense'>, 'createdAt'>;
  issues: ValidationIssue[];
}

type Conversion = Omit<ExpenseValue, 'amount' | 'currency'>;

/** `storedExpense` is the expense being edited. A minus sign also makes the draft a refund. */
export function parseExpenseDraft(
  draft: ExpenseDraft,
  { trip, rateTable }: ExpenseContext,
  storedExpense: Pick<Expense, 'data'> | null,
): ParsedExpenseDraft {
  const { isRefund, rateQuote, ...fields } = draft;
  const { currency } = draft;
  const { homeCurrency } = trip.data;
  const isForeign = currency !== homeCurrency;
  const total = parseAmountField('amount', draft.amount, currency);
  const tax = parseOptionalAmountField('tax', draft.tax, currency);
  const tip = parseOptionalAmountField('tip', draft.tip, currency);
  const chargedText = isForeign ? draft.chargedHomeAmount : '';
  const charged = parseOptionalAmountField('chargedHomeAmount', chargedText, homeCurrency);
  const hasQuote = isForeign && rateQuote.trim() !== '';
  const typedRate = hasQuote ? parseQuoteInput(rateQuote, currency, homeCurrency) : null;

  const split = parseSplitDraft(draft, total.amount ?? '0');
  const issues = [total, tax, tip, charged, split].flatMap(field => field.issues);
  issues.push(...findMissingFields(draft, ['currency', 'date']));
  if (hasQuote && typedRate === null) {
    const message = `rateQuote must be a positive rate of ${currency} and ${homeCurrency}`;
    issues.push({ field: 'rateQuote', code: 'rateInvalid', message });
  }

  const sign = isRefund || total.amount?.startsWith('-') ? '-' : '';
  const applySign = (value: string | null): string | null => value && sign + removeSign(value);
  const amount = applySign(total.amount) ?? '0';
  const stored = storedExpense?.data.currency === currency ? storedExpense.data : null;
  const storedRate = stored?.homeCurrency === homeCurrency ? stored.rateToHome : null;
  const conversion: Conversion =
    stored && stored.homeCurrency !== homeCurrency && !typedRate && !charged.amount
      ? keepFormerConversion(stored, amount)
      : {
          homeCurrency,
          rateToHome: typedRate ?? storedRate ?? findRate(rateTable, currency, homeCurrency),
          chargedHomeAmount: applySign(charged.amount),
        };
  return {
    data: {
      ...fields,
      ...conversion,
      ...split.data,
      tripId: trip.id,
      amount,
      tax: applySign(tax.amount),
      tip: applySign(tip.amount),
    },
    issues,
  };
}

function keepFormerConversion(stored: ExpenseValue, amount: string): Conversion {
  return {
    homeCurrency: stored.homeCurrency,
    rateToHome: stored.rateToHome,
    chargedHomeAmount: Number(stored.amount) === Number(amount) ? stored.chargedHomeAmount : null,
  };
}
