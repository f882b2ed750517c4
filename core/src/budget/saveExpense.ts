import type { Expense } from '../records/recordTypes';
import type { Transaction } from '../storage/Transaction';
import { assertNoIssues } from '../foundation/validation/ValidationError';
import { readBaseData, type EditBase } from '../records/merge/editBase';
import { convertExpenseToDraft, type ExpenseContext, type ExpenseDraft } from './expenseDraft';
import { parseExpenseDraft } from './parseExpenseDraft';

/** Creates an expense, or saves what `draft` changes in `base`. Rejects with `ValidationError`. */
export async function saveExpense(
  transaction: Transaction,
  draft: ExpenseDraft,
  context: ExpenseContext,
  base: EditBase | null = null,
): Promise<Expense> {
  const stored =
    base && !base.data && (await transaction.findEnvelope({ type: 'expense', ...base }));
  const openedData = readBaseData('expense', stored || base);
  const opened = openedData ? { data: openedData } : null;
  const { data, issues } = parseExpenseDraft(draft, context, opened);
  assertNoIssues(issues);
  if (!base?.data || !opened) {
    const createdAt = openedData?.createdAt ?? new Date(transaction.timeMs).toISOString();
    return transaction.saveRecord('expense', { ...data, createdAt }, base);
  }
  // What the untouched form would save, such as a rate that is now known, is not the user's edit.
  const untouchedDraft = convertExpenseToDraft(opened, context.trip.data.homeCurrency);
  const untouchedData = parseExpenseDraft(untouchedDraft, context, opened).data;
  return transaction.saveRecord('expense', data, {
    ...base,
    data: { ...openedData, ...untouchedData },
  });
}
