import {
  divideDecimal,
  multiplyDecimal,
  parseDecimal,
  roundToSignificantDigits,
  serializeAmount,
  serializeDecimal,
  type ExactDecimal,
} from '../foundation/money/exactDecimal';
import { isRateInRange } from '../rates/rateTable';
import type { RecordData } from '../records/recordTypes';
import type { Budget, FixedRate } from './loadBudget';

const RATE_SIGNIFICANT_DIGIT_COUNT = 12;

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
): ExactDecimal | null {
  if (expense.currency === currency) {
    return parseDecimal(expense.amount);
  }
  if (expense.homeCurrency !== currency) {
    const formerValue = convertExpense(expense, expense.homeCurrency, fixedRates);
    const fixedRate = findFixedRate(fixedRates, expense.homeCurrency, currency);
    return formerValue && fixedRate ? multiplyDecimal(formerValue, fixedRate) : null;
  }
  if (expense.chargedHomeAmount !== null) {
    return parseDecimal(expense.chargedHomeAmount);
  }
  return expense.rateToHome === null
    ? null
    : multiplyDecimal(parseDecimal(expense.amount), expense.rateToHome);
}

/** Units of the home currency per unit spent, after any bank charge; null without a usable rate. */
export function findEffectiveRate(expense: ExpenseValue, budget: Budget): string | null {
  const pricedExpense =
    Number(expense.amount) === 0 ? { ...expense, amount: '1', chargedHomeAmount: null } : expense;
  const value = convertExpense(pricedExpense, budget.homeCurrency, budget.fixedRates);
  const rate = value && divideDecimal(value, parseDecimal(pricedExpense.amount));
  return rate && isRateInRange(rate)
    ? serializeDecimal(roundToSignificantDigits(rate, RATE_SIGNIFICANT_DIGIT_COUNT))
    : null;
}

/** What the expense adds to the trip's total, or null when it is outside the total. */
export function getHomeAmount(
  expense: ExpenseValue,
  { homeCurrency, fixedRates }: Pick<Budget, 'homeCurrency' | 'fixedRates'>,
): string | null {
  const value = convertExpense(expense, homeCurrency, fixedRates);
  return value && serializeAmount(value, homeCurrency);
}
