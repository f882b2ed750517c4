import { calculateBalances } from '@stopfolio/core/budget/calculateBalances';
import { completeMissingRates } from '@stopfolio/core/budget/completeMissingRates';
import {
  convertExpenseToDraft,
  createExpenseDraft,
  loadExpenseContext,
  type ExpenseDraft,
} from '@stopfolio/core/budget/expenseDraft';
import { loadBudget, type Budget } from '@stopfolio/core/budget/loadBudget';
import { saveExpense } from '@stopfolio/core/budget/saveExpense';
import { addTraveler } from '@stopfolio/core/budget/travelers';
import { RATE_CACHE_KEY, type RateCache } from '@stopfolio/core/rates/rateCache';
import type { Expense, Trip } from '@stopfolio/core/records/recordTypes';
import type { RecordStore } from '@stopfolio/core/storage/RecordStore';
import type { FakeClock } from '../fakes/FakeClock';
import { createStoreFixture, createTripFixture } from './storeFixtures';

/** One trip's budget, changed through the functions that the screens call. */
export class BudgetFixture {
  constructor(
    readonly store: RecordStore,
    readonly clock: FakeClock,
    public trip: Trip,
    readonly travelerIds: string[],
  ) {}

  loadBudget(): Promise<Budget> {
    return loadBudget(this.store, this.trip);
  }

  async listBalances(): Promise<string[]> {
    return calculateBalances(await this.loadBudget()).balances.map(({ amount }) => amount);
  }

  async saveExpense(fields: Partial<ExpenseDraft>, stored?: Expense): Promise<Expense> {
    const context = await loadExpenseContext(this.store, this.trip);
    const draft = stored
      ? convertExpenseToDraft(stored, this.trip.data.homeCurrency)
      : createExpenseDraft(context, '2027-06-02');
    this.clock.timeMs += 1;
    return this.store.runTransaction(transaction =>
      saveExpense(transaction, { ...draft, ...fields }, context, stored),
    );
  }

  async receiveRates(base: string, rates: Record<string, number>): Promise<void> {
    const cache: RateCache = {
      table: { base, rates, fetchedAt: new Date(this.clock.timeMs).toISOString() },
      refreshedAtMs: this.clock.timeMs,
    };
    await this.store.setLocalValue(RATE_CACHE_KEY, cache);
    await completeMissingRates(this.store);
  }

  async changeHomeCurrency(homeCurrency: string): Promise<void> {
    this.trip = await this.store.runTransaction(transaction =>
      transaction.updateRecord('trip', this.trip.id, { homeCurrency }),
    );
    await completeMissingRates(this.store);
  }
}

export async function createBudgetFixture(
  homeCurrency: string,
  travelerNames: string[] = [],
): Promise<BudgetFixture> {
  const { store, clock } = await createStoreFixture();
  const trip = await createTripFixture(store, { homeCurrency });
  const travelerIds: string[] = [];
  for (const name of travelerNames) {
    travelerIds.push((await addTraveler(store, trip.id, name)).id);
  }
  return new BudgetFixture(store, clock, trip, travelerIds);
}
