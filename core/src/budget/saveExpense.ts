import type { Expense } from '../records/recordTypes';
import type { Transaction } from '../storage/Transaction';
import { assertNoIssues } from '../foundation/validation/ValidationError';
import type { ExpenseContext, ExpenseDraft } from './expenseDraft';
import { parseExpenseDraft } from './parseExpenseDraft';

/** Creates an expense, or a new version of `storedExpense`. Rejects with `ValidationError`. */
export async function saveExpense(
  transaction: Transaction,
  draft: ExpenseDraft,
  context: ExpenseContext,
  storedExpense: Expense | null = null,
): Promise<Expense> {
  const { data, issues } = parseExpenseDraft(draft, context, storedExpense);
  assertNoIssues(issues);
  const createdAt = storedExpense?.data.createdAt ?? new Date(transaction.timeMs).toISOString();
  return transaction.saveRecord('expense', { ...data, createdAt }, storedExpense);
}
