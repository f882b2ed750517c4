import { getRateTable, RATE_CACHE_KEY } from '../rates/rateCache';
import { findRate, type RateTable } from '../rates/rateTable';
import { listTripIdsNeedingRates } from '../storage/budgetQueries';
import type { RecordStore } from '../storage/RecordStore';
import type { Transaction } from '../storage/Transaction';
import { findFixedRate } from './convertExpense';
import { loadBudget, type Budget } from './loadBudget';

const WATCHED_RECORD_TYPES = ['trip', 'expense', 'settlementPayment'];

/** Runs `completeMissingRates` now and after each relevant write. Returns the function that stops. */
export function watchForMissingRates(store: RecordStore): () => void {
  // After a failure the expenses stay marked as outside the total, and the next write retries.
  const startCompletion = (): void => void completeMissingRates(store).catch(() => undefined);
  startCompletion();
  return store.subscribeToChanges(({ recordTypes, localKeys }) => {
    if (localKeys.has(RATE_CACHE_KEY) || WATCHED_RECORD_TYPES.some(type => recordTypes.has(type))) {
      startCompletion();
    }
  });
}

/**
 * Gives the cached table's rates to expenses saved without one, and fixes a rate for each former
 * home currency of a trip. No stored rate changes.
 */
export async function completeMissingRates(store: RecordStore): Promise<void> {
  const table = await getRateTable(store);
  if (!table) {
    return;
  }
  for (const tripId of await listCandidateTripIds(store)) {
    await store.runTransaction(async transaction => {
      const trip = await store.getRecord('trip', tripId);
      if (trip) {
        const budget = await loadBudget(store, trip);
        await fillExpenseRates(transaction, budget, table);
        createFixedRates(transaction, tripId, budget, table);
      }
    });
  }
}

async function listCandidateTripIds(store: RecordStore): Promise<string[]> {
  const trips = await store.listRecords('trip');
  const homeCurrencies = [...new Set(trips.map(({ data }) => data.homeCurrency))];
  const tripIdGroups = await Promise.all(
    homeCurrencies.map(currency => listTripIdsNeedingRates(store, currency)),
  );
  return tripIdGroups.flat();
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
