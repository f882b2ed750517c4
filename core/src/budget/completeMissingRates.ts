import { getRateTable } from '../rates/rateCache';
import { findRate, type RateTable } from '../rates/rateTable';
import type { Trip } from '../records/recordTypes';
import type { RecordStore } from '../storage/RecordStore';
import type { Transaction } from '../storage/Transaction';
import { findFixedRate } from './convertExpense';
import { loadBudget, type Budget } from './loadBudget';

/**
 * Gives the cached table's rates to expenses saved without one, and fixes a rate for each former
 * home currency of `trip`. No stored rate changes.
 */
export async function completeMissingRates(store: RecordStore, trip: Trip): Promise<void> {
  const table = await getRateTable(store);
  if (!table) {
    return;
  }
  await store.runTransaction(async transaction => {
    const budget = await loadBudget(store, trip);
    await fillExpenseRates(transaction, budget, table);
    createFixedRates(transaction, trip.id, budget, table);
  });
}

async function fillExpenseRates(
  transaction: Transaction,
  { expenses }: Budget,
  table: RateTable,
): Promise<void> {
  for (const { id, data } of expenses.filter(expense => expense.data.rateToHome === null)) {
    const rateToHome = findRate(table, data.currency, data.homeCurrency);
    if (rateToHome) {
      await transaction.fillEmptyFields('expense', id, { rateToHome });
    }
  }
}

function createFixedRates(
  transaction: Transaction,
  tripId: string,
  { homeCurrency: toCurrency, expenses, payments, fixedRates }: Budget,
  table: RateTable,
): void {
  const formerCurrencies = new Set([
    ...expenses.map(({ data }) => data.homeCurrency),
    ...payments.map(({ data }) => data.currency),
  ]);
  formerCurrencies.delete(toCurrency);
  for (const fromCurrency of formerCurrencies) {
    const rate = findRate(table, fromCurrency, toCurrency);
    if (rate && !findFixedRate(fixedRates, fromCurrency, toCurrency)) {
      transaction.createRecord('fixedRate', { tripId, fromCurrency, toCurrency, rate });
    }
  }
}
