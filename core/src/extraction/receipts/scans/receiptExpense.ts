import {
  createExpenseDraft,
  getDefaultExpenseDate,
  removeSign,
  type ExpenseContext,
  type ExpenseDraft,
} from '../../../budget/expenseDraft';
import { parseExpenseDraft } from '../../../budget/parseExpenseDraft';
import { saveExpense } from '../../../budget/saveExpense';
import { LIMITS } from '../../../foundation/limits';
import type { MediaDependencies } from '../../../media/importAttachment';
import type { Expense } from '../../../records/recordTypes';
import type { RecordStore } from '../../../storage/RecordStore';
import type { ParsedReceipt } from '../ParsedReceipt';
import { getScanKey, type ReceiptScan } from './receiptScans';
import { v4 as createUuid } from 'uuid';

export interface ReviewedScan {
  scan: ReceiptScan;
  draft: ExpenseDraft;
  context: ExpenseContext;
  /** The document's title when the draft has no merchant. */
  defaultTitle: string;
}

/** The expense form's values for a receipt. What was not read keeps the form's own default. */
export function createReceiptDraft(
  receipt: ParsedReceipt | null,
  context: ExpenseContext,
  today: string,
): ExpenseDraft {
  const defaultDate = getDefaultExpenseDate(context.trip, today);
  if (!receipt?.total) {
    return createExpenseDraft(context, defaultDate);
  }
  const draft = createExpenseDraft(context, receipt.date ?? defaultDate);
  return {
    ...draft,
    isRefund: Number(receipt.total) < 0,
    amount: removeSign(receipt.total),
    currency: receipt.currency ?? draft.currency,
    merchant: receipt.merchant ?? '',
    tax: removeSign(receipt.tax),
    tip: removeSign(receipt.tip),
    category: receipt.category,
    items: receipt.items.map(({ name, amount, quantity }) => ({
      name: Number.isInteger(quantity) && quantity > 1 ? `${quantity} × ${name}` : name,
      amount,
      travelerIds: [],
    })),
  };
}

/** An expense of the trip with the draft's amount, currency and date. */
export function findDuplicateExpense(
  draft: ExpenseDraft,
  context: ExpenseContext,
): Expense | undefined {
  const { amount, currency, date } = parseExpenseDraft(draft, context, null).data;
  return context.budget.expenses.find(
    ({ data }) =>
      Number(data.amount) === Number(amount) && data.currency === currency && data.date === date,
  );
}

/** Atomically replaces the scan with an expense and its receipt document. */
export async function saveReceiptExpense(
  store: RecordStore,
  media: MediaDependencies,
  { scan, draft, context, defaultTitle }: ReviewedScan,
): Promise<Expense> {
  // The expense is saved with the whole picture if the crop fails, as on a nearly full disk.
  const page = await import('./cropReceipt')
    .then(({ cropReceipt }) => cropReceipt(media, scan))
    .catch(() => scan.image);
  return store.runTransaction(async transaction => {
    const receiptDocId = createUuid();
    const expense = await saveExpense(transaction, { ...draft, receiptDocId }, context);
    transaction.createRecord(
      'document',
      {
        tripId: scan.tripId,
        kind: 'receipt',
        title: expense.data.merchant || defaultTitle,
        pages: [page],
        recognizedText: scan.receipt?.text.slice(0, LIMITS.longTextLength),
      },
      receiptDocId,
    );
    transaction.setLocalValue(getScanKey(scan.id), null);
    return expense;
  });
}
