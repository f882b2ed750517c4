import Big from 'big.js';
import { serializeAmount } from '../money/minorUnits';
import type { RecordData } from '../records/recordTypes';
import type { Budget, FixedRate } from './loadBudget';

export type ExpenseValue = Pick<
  RecordData<'expense'>,
  'amount' | 'currency' | 'homeCurrency' | 'rateToHome' | 'chargedHomeAmount'
>;

export function findFixedRate(
  fixedRates: FixedRate[],
  fromCurrency: string,
  toCurrency: string,
): string | null {
  const fixedRate = fixedRates.find(
    ({ data }) => data.fromCurrency === fromCurrency && data.toCurrency === toCurrency,
  );
  return fixedRate?.data.rate ?? null;
}

/** The unrounded value in `currency`, or null while a rate is missing. No rate defaults to 1. */
export function convertExpense(
  expense: ExpenseValue,
  currency: string,
  fixedRates: FixedRate[],
): Big | null {
  if (expense.currency === currency) {
    return new Big(expense.amount);
  }
  if (expense.homeCurrency !== currency) {
    const formerValue = convertExpense(expense, expense.homeCurrency, fixedRates);
    const fixedRate = findFixedRate(fixedRates, expense.homeCurrency, currency);
    return formerValue && fixedRate ? formerValue.times(fixedRate) : null;
  }
  if (expense.chargedHomeAmount !== null) {
    return new Big(expense.chargedHomeAmount);
  }
  return expense.rateToHome === null ? null : new Big(expense.amount).times(expense.rateToHome);
}

/** What the expense adds to the trip's total, or null when it is outside the total. */
export function getHomeAmount(
  expense: ExpenseValue,
  { homeCurrency, fixedRates }: Pick<Budget, 'homeCurrency' | 'fixedRates'>,
): string | null {
  const value = convertExpense(expense, homeCurrency, fixedRates);
  return value && serializeAmount(value, homeCurrency);
}
