import {
  convertMinorUnits,
  parseMinorUnits,
  roundToMinorUnits,
  serializeMinorUnits,
} from '../foundation/money/exactDecimal';
import type { Expense, Trip } from '../records/recordTypes';
import { listCalendarDates } from '../foundation/time/calendarDates';
import { addToSum, sumAmounts } from './amountSums';
import type { ExpenseCategory } from '../records/budgetDeclarations';
import { convertExpense } from './convertExpense';
import type { Budget } from './loadBudget';

export interface CategoryTotal {
  category: ExpenseCategory;
  amount: string;
  /** Its part of all spending, from 0 to 1; 0 when its refunds exceed its expenses. */
  fraction: number;
}

/** Amounts are in the home currency, net of refunds. */
export interface BudgetTotals {
  total: string;
  /** Largest first. */
  categoryTotals: CategoryTotal[];
  totalsByDate: Map<string, string>;
  /** Outside every total until they have a rate. */
  unconvertedExpenses: Expense[];
}

/** Sums rounded amounts, so the rows that the user sees add up to the total. */
export function calculateTotals({ homeCurrency, expenses, fixedRates }: Budget): BudgetTotals {
  const categorySums = new Map<ExpenseCategory, bigint>();
  const dateSums = new Map<string, bigint>();
  const unconvertedExpenses: Expense[] = [];
  for (const expense of expenses) {
    const value = convertExpense(expense.data, homeCurrency, fixedRates);
    if (value) {
      const homeAmount = roundToMinorUnits(value, homeCurrency);
      addToSum(categorySums, expense.data.category, homeAmount);
      addToSum(dateSums, expense.data.date, homeAmount);
    } else {
      unconvertedExpenses.push(expense);
    }
  }
  const positiveTotal = sumAmounts([...categorySums.values()].filter(sum => sum > 0n));
  return {
    total: serializeMinorUnits(sumAmounts([...categorySums.values()]), homeCurrency),
    categoryTotals: [...categorySums]
      .sort(([, leftSum], [, rightSum]) => Number(rightSum - leftSum))
      .map(([category, sum]) => ({
        category,
        amount: serializeMinorUnits(sum, homeCurrency),
        fraction: sum > 0n ? Number(sum) / Number(positiveTotal) : 0,
      })),
    totalsByDate: new Map(
      [...dateSums].map(([date, sum]) => [date, serializeMinorUnits(sum, homeCurrency)]),
    ),
    unconvertedExpenses,
  };
}

/** Mean spending per trip day so far, without what was paid in advance; null when there is none. */
export function calculateDailyAverage(
  { totalsByDate }: BudgetTotals,
  { data: { startDate, endDate, homeCurrency } }: Trip,
  today: string,
): string | null {
  const elapsedDates = listCalendarDates(startDate, endDate).filter(date => date <= today);
  const sum = sumAmounts(
    elapsedDates.map(date => parseMinorUnits(totalsByDate.get(date) ?? '0', homeCurrency)),
  );
  if (sum <= 0n) {
    return null;
  }
  const average = roundToMinorUnits(
    convertMinorUnits(sum, homeCurrency),
    homeCurrency,
    elapsedDates.length,
  );
  return serializeMinorUnits(average, homeCurrency);
}
