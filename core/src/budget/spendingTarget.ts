import { parseMinorUnits, serializeMinorUnits } from '../foundation/money/exactDecimal';
import { countDaysBetween } from '../foundation/time/calendarDates';
import { assertNoIssues } from '../foundation/validation/ValidationError';
import type { Trip } from '../records/recordTypes';
import { RecordStore } from '../storage/RecordStore';
import { getHomeAmount } from './convertExpense';
import { removeSign } from './expenseDraft';
import type { Budget } from './loadBudget';
import { parseOptionalAmountField } from './parseAmountField';

/** Amounts are in the home currency. */
export interface TargetProgress {
  target: string;
  /** Negative when the target is exceeded. */
  remainder: string;
  /** For each day from today to the trip's end. Null when no money or no day is left. */
  dailyRemainder: string | null;
}

export function calculateTargetProgress(
  { data }: Trip,
  budget: Budget,
  total: string,
  today: string,
): TargetProgress | null {
  const {
    spendingTarget: amount,
    targetCurrency: currency,
    homeCurrency,
    startDate,
    endDate,
  } = data;
  const target =
    amount &&
    currency &&
    getHomeAmount(
      { amount, currency, homeCurrency: currency, rateToHome: null, chargedHomeAmount: null },
      budget,
    );
  if (!target) {
    return null;
  }
  const remainder = parseMinorUnits(target, homeCurrency) - parseMinorUnits(total, homeCurrency);
  const dayCount = countDaysBetween(today > startDate ? today : startDate, endDate) + 1;
  return {
    target,
    remainder: serializeMinorUnits(remainder, homeCurrency),
    dailyRemainder:
      remainder > 0n && dayCount > 0
        ? serializeMinorUnits(remainder / BigInt(dayCount), homeCurrency)
        : null,
  };
}

/** `text` is as typed. A blank one removes the target. */
export async function saveSpendingTarget(
  store: RecordStore,
  trip: Trip,
  text: string,
): Promise<Trip> {
  const targetCurrency = trip.data.homeCurrency;
  const { amount, issues } = parseOptionalAmountField('amount', text, targetCurrency);
  assertNoIssues(issues);
  return store.runTransaction(transaction =>
    transaction.updateRecord('trip', trip.id, {
      spendingTarget: amount && removeSign(amount),
      targetCurrency,
    }),
  );
}
