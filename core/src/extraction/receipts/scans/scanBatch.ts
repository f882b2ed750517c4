import type { ExpenseContext, ExpenseDraft } from '../../../budget/expenseDraft';
import { parseExpenseDraft } from '../../../budget/parseExpenseDraft';
import { createReceiptDraft, findDuplicateExpense } from './receiptExpense';
import type { ReceiptScan } from './receiptScans';

/** Why a recognized receipt cannot be saved unseen. */
export type ReviewReason = 'edited' | 'duplicate' | 'uncertain';

export interface BatchEntry {
  scan: ReceiptScan;
  draft: ExpenseDraft;
  reviewReason: ReviewReason | null;
}

/** The scans that have a total. `editedScanIds` are those with unsaved changes from a review. */
export function listBatchEntries(
  scans: ReceiptScan[],
  context: ExpenseContext,
  today: string,
  editedScanIds: string[],
): BatchEntry[] {
  const earlierKeys = new Set<string>();
  return scans.flatMap(scan => {
    if (scan.status !== 'recognized' || !scan.receipt?.total) {
      return [];
    }
    const draft = createReceiptDraft(scan.receipt, context, today);
    const key = [draft.isRefund, draft.amount, draft.currency, draft.date].join();
    const reasons: [ReviewReason, boolean][] = [
      ['edited', editedScanIds.includes(scan.id)],
      ['duplicate', earlierKeys.has(key) || findDuplicateExpense(draft, context) !== undefined],
      ['uncertain', scan.receipt.uncertainFields.length > 0],
      ['uncertain', parseExpenseDraft(draft, context, null).issues.length > 0],
    ];
    earlierKeys.add(key);
    return [{ scan, draft, reviewReason: reasons.find(([, applies]) => applies)?.[0] ?? null }];
  });
}
