import { parseDecimal, serializeDecimal } from '../foundation/money/exactDecimal';
import type { Attachment } from '../records/attachment';
import { getRateTable } from '../rates/rateCache';
import type { RateTable } from '../rates/rateTable';
import { findStopCurrency } from '../rates/tripCurrencies';
import type { Expense, RecordData, Stop, Trip } from '../records/recordTypes';
import type { RecordStore } from '../storage/RecordStore';
import { findStopOnDate } from '../trips/stopOrder';
import type { ExpenseCategory } from '../records/budgetDeclarations';
import { loadBudget, type Budget } from './loadBudget';
import { listActiveTravelers } from './travelers';

/** The expense form's values. Amounts are unsigned text, as typed. */
export interface ExpenseDraft extends Pick<
  RecordData<'expense'>,
  'splitMethod' | 'splitParts' | 'items' | 'cardId'
> {
  isRefund: boolean;
  amount: string;
  currency: string;
  /** A quote of `getQuotedPair`. Blank keeps the stored rate, or else takes the table's. */
  rateQuote: string;
  chargedHomeAmount: string;
  payerId: string | null;
  splitAmong: string[];
  category: ExpenseCategory;
  date: string;
  merchant: string;
  tax: string;
  tip: string;
  notes: string;
  receiptDocId: string | null;
  attachments: Attachment[];
}

/** What a draft is prefilled from and interpreted against. */
export interface ExpenseContext {
  trip: Trip;
  stops: Stop[];
  budget: Budget;
  rateTable: RateTable | null;
}

export async function loadExpenseContext(store: RecordStore, trip: Trip): Promise<ExpenseContext> {
  const [stops, budget, rateTable] = await Promise.all([
    store.listRecords('stop', trip.id),
    loadBudget(store, trip),
    getRateTable(store),
  ]);
  return { trip, stops, budget, rateTable };
}

/** Today, or the last day of a trip that is over. */
export function getDefaultExpenseDate({ data: { endDate } }: Trip, today: string): string {
  return today < endDate ? today : endDate;
}

/** Presets the currency of the stop on `date`, the latest payer, and everyone as participants. */
export function createExpenseDraft({ stops, budget }: ExpenseContext, date: string): ExpenseDraft {
  const travelerIds = listActiveTravelers(budget.travelers).map(({ id }) => id);
  const latestPayerId = budget.expenses
    .map(({ data }) => data.payerId)
    .find(payerId => payerId !== null && travelerIds.includes(payerId));
  return {
    isRefund: false,
    amount: '',
    currency: findStopCurrency(findStopOnDate(stops, date)) ?? budget.homeCurrency,
    rateQuote: '',
    chargedHomeAmount: '',
    payerId: latestPayerId ?? travelerIds[0] ?? null,
    splitAmong: travelerIds,
    splitMethod: 'equal',
    splitParts: [],
    items: [],
    cardId: null,
    category: 'food',
    date,
    merchant: '',
    tax: '',
    tip: '',
    notes: '',
    receiptDocId: null,
    attachments: [],
  };
}

export function convertExpenseToDraft(
  { data }: Pick<Expense, 'data'>,
  homeCurrency: string,
): ExpenseDraft {
  return {
    isRefund: data.amount.startsWith('-'),
    amount: removeSign(data.amount),
    currency: data.currency,
    rateQuote: '',
    chargedHomeAmount: data.homeCurrency === homeCurrency ? removeSign(data.chargedHomeAmount) : '',
    payerId: data.payerId,
    splitAmong: data.splitAmong,
    splitMethod: data.splitMethod,
    splitParts: data.splitParts.map(part =>
      data.splitMethod === 'amounts'
        ? part
        : { ...part, value: serializeDecimal(parseDecimal(part.value)) },
    ),
    items: data.items,
    cardId: data.cardId,
    category: data.category,
    date: data.date,
    merchant: data.merchant,
    tax: removeSign(data.tax),
    tip: removeSign(data.tip),
    notes: data.notes,
    receiptDocId: data.receiptDocId,
    attachments: data.attachments,
  };
}

export function removeSign(amount: string | null): string {
  return amount?.replace('-', '') ?? '';
}
