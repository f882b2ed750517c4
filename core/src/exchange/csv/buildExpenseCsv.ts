import Papa from 'papaparse';
import { serializeMinorUnits } from '../../foundation/money/exactDecimal';
import type { ExpenseCategory } from '../../records/budgetDeclarations';
import { convertExpense, findEffectiveRate, getHomeAmount } from '../../budget/convertExpense';
import type { Budget } from '../../budget/loadBudget';
import { calculateShares } from '../../budget/splitAmount';

export const CSV_COLUMNS = [
  'date',
  'merchant',
  'category',
  'amount',
  'currency',
  'rate',
  'homeAmount',
  'homeCurrency',
  'tax',
  'tip',
  'notes',
  'payer',
] as const;

export type CsvColumn = (typeof CSV_COLUMNS)[number];

export interface CsvLabels {
  getColumnTitle(column: CsvColumn): string;
  getShareColumnTitle(travelerName: string): string;
  getCategoryName(category: ExpenseCategory): string;
  getTravelerName(travelerId: string): string;
}

/** Whatever a spreadsheet would evaluate, except a negative number. */
const FORMULA_PATTERN = /^(?!-\d+(\.\d+)?$)([\t\r]|\s*[=+\-@＝＋－＠])/;

/** One row per expense, oldest first, and one share column per traveler. UTF-8 with a BOM. */
export function buildExpenseCsv(budget: Budget, labels: CsvLabels): string {
  const { homeCurrency, expenses, fixedRates } = budget;
  const travelerIds = listReferencedTravelerIds(budget);
  const rows = expenses.map(({ data }) => {
    const value = convertExpense(data, homeCurrency, fixedRates);
    const shares =
      value && data.payerId
        ? calculateShares(value, homeCurrency, data.payerId, data.splitAmong)
        : null;
    const cells: Record<CsvColumn, string | null | undefined> = {
      ...data,
      category: labels.getCategoryName(data.category),
      rate: findEffectiveRate(data, budget),
      homeAmount: getHomeAmount(data, budget),
      homeCurrency,
      payer: data.payerId && labels.getTravelerName(data.payerId),
    };
    return [
      ...CSV_COLUMNS.map(column => cells[column]),
      ...travelerIds
        .map(travelerId => shares?.get(travelerId))
        .map(share => (share === undefined ? null : serializeMinorUnits(share, homeCurrency))),
    ];
  });
  const header = [
    ...CSV_COLUMNS.map(column => labels.getColumnTitle(column)),
    ...travelerIds.map(id => labels.getShareColumnTitle(labels.getTravelerName(id))),
  ];
  const csv = Papa.unparse([header, ...rows.reverse()], {
    escapeFormulae: FORMULA_PATTERN,
    // Some spreadsheets also split at these.
    quotes: cell => /[;\t]/.test(cell),
  });
  return `${Papa.BYTE_ORDER_MARK}${csv}\r\n`;
}

function listReferencedTravelerIds({ travelers, expenses }: Budget): string[] {
  const referencedIds = new Set(
    expenses.flatMap(({ data }) => (data.payerId ? [data.payerId, ...data.splitAmong] : [])),
  );
  const orderedIds = travelers.map(({ id }) => id).filter(id => referencedIds.has(id));
  return [...new Set([...orderedIds, ...referencedIds])];
}
