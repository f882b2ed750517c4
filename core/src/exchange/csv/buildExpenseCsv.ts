import Papa from 'papaparse';
import { roundToMinorUnits, serializeMinorUnits } from '../../foundation/money/exactDecimal';
import type { ExpenseCategory } from '../../records/budgetDeclarations';
import { convertExpense, findEffectiveRate, getHomeAmount } from '../../budget/convertExpense';
import type { Budget } from '../../budget/loadBudget';
import { calculateShares, isShared } from '../../budget/splitAmount';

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
  repaymentLabel: string;
}

/** Whatever a spreadsheet would evaluate, except a negative number. */
const FORMULA_PATTERN = /^(?!-\d+(\.\d+)?$)([\t\r]|\s*[=+\-@＝＋－＠])/;

/**
 * One row per expense and then per repayment, oldest first, and one share column per traveler. A
 * repayment moves shares and has no amount, so the amounts sum to the total, and what a traveler
 * paid less their shares is their balance. UTF-8 with a BOM.
 */
export function buildExpenseCsv(budget: Budget, labels: CsvLabels): string {
  const { homeCurrency, expenses, payments, fixedRates } = budget;
  const travelerIds = listReferencedTravelerIds(budget);
  const buildRow = (
    cells: Partial<Record<CsvColumn, string | null>>,
    shares: Map<string, bigint>,
  ): unknown[] => [
    ...CSV_COLUMNS.map(column => cells[column]),
    ...travelerIds
      .map(travelerId => shares.get(travelerId))
      .map(share => (share === undefined ? null : serializeMinorUnits(share, homeCurrency))),
  ];
  const paymentRows = payments.map(({ data }) => {
    const value = convertExpense(
      { ...data, homeCurrency: data.currency, rateToHome: null, chargedHomeAmount: null },
      homeCurrency,
      fixedRates,
    );
    const amount = value && roundToMinorUnits(value, homeCurrency);
    const [payer, merchant] = [data.payerId, data.payeeId].map(labels.getTravelerName);
    return buildRow(
      {
        date: data.date,
        merchant,
        payer,
        category: labels.repaymentLabel,
        notes: `${data.amount} ${data.currency}`,
      },
      new Map(
        amount
          ? [
              [data.payerId, -amount],
              [data.payeeId, amount],
            ]
          : [],
      ),
    );
  });
  const rows = expenses.map(({ data }) => {
    const value = convertExpense(data, homeCurrency, fixedRates);
    const cells = {
      ...data,
      category: labels.getCategoryName(data.category),
      rate: findEffectiveRate(data, budget),
      homeAmount: getHomeAmount(data, budget),
      homeCurrency,
      payer: data.payerId && labels.getTravelerName(data.payerId),
    };
    return buildRow(
      cells,
      new Map(value && isShared(data) ? calculateShares(value, homeCurrency, data) : []),
    );
  });
  const header = [
    ...CSV_COLUMNS.map(column => labels.getColumnTitle(column)),
    ...travelerIds.map(id => labels.getShareColumnTitle(labels.getTravelerName(id))),
  ];
  const csv = Papa.unparse([header, ...rows.reverse(), ...paymentRows.reverse()], {
    escapeFormulae: FORMULA_PATTERN,
    // Some spreadsheets also split at these.
    quotes: cell => /[;\t]/.test(cell),
  });
  return `${Papa.BYTE_ORDER_MARK}${csv}\r\n`;
}

function listReferencedTravelerIds({ travelers, expenses, payments }: Budget): string[] {
  const referencedIds = new Set([
    ...expenses.flatMap(({ data }) => (data.payerId ? [data.payerId, ...data.splitAmong] : [])),
    ...payments.flatMap(({ data }) => [data.payerId, data.payeeId]),
  ]);
  const orderedIds = travelers.map(({ id }) => id).filter(id => referencedIds.has(id));
  return [...new Set([...orderedIds, ...referencedIds])];
}
