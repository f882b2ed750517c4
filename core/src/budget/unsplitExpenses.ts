import type { Expense } from '../records/recordTypes';
import { RecordStore } from '../storage/RecordStore';
import type { Budget } from './loadBudget';
import { isShared } from './splitAmount';
import { listActiveTravelers } from './travelers';

/** The expenses that were added before there was anybody to share them with. */
export function listUnsplitExpenses({ travelers, expenses }: Budget): Expense[] {
  return listActiveTravelers(travelers).length > 1
    ? expenses.filter(({ data }) => !isShared(data))
    : [];
}

export function splitExpensesEqually(
  store: RecordStore,
  budget: Budget,
  payerId: string,
): Promise<void> {
  const splitAmong = listActiveTravelers(budget.travelers).map(({ id }) => id);
  return store.runTransaction(async transaction => {
    for (const { id } of listUnsplitExpenses(budget)) {
      await transaction.updateRecord('expense', id, { payerId, splitAmong });
    }
  });
}
