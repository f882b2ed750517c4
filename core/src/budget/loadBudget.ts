import type {
  Expense,
  SettlementPayment,
  StoredRecord,
  Traveler,
  Trip,
} from '../records/recordTypes';
import type { RecordStore } from '../storage/RecordStore';
import { numberEqualNames } from './travelers';

export type FixedRate = StoredRecord<'fixedRate'>;

/** Everything that a trip's totals and balances depend on, in the same order on every device. */
export interface Budget {
  homeCurrency: string;
  /** In the order added, archived ones included. */
  travelers: Traveler[];
  /** Newest first. */
  expenses: Expense[];
  /** Newest first. */
  payments: SettlementPayment[];
  /** Oldest first: of two devices' rates for one pair, the older applies. */
  fixedRates: FixedRate[];
}

export async function loadBudget(store: RecordStore, trip: Trip): Promise<Budget> {
  const [travelers, expenses, payments, fixedRates] = await Promise.all([
    store.listRecords('traveler', trip.id),
    store.listRecords('expense', trip.id),
    store.listRecords('settlementPayment', trip.id),
    store.listRecords('fixedRate', trip.id),
  ]);
  return {
    homeCurrency: trip.data.homeCurrency,
    travelers: numberEqualNames(
      sortByKey(travelers, ({ data }) => data.name).sort(
        (left, right) => left.data.order - right.data.order,
      ),
    ),
    expenses: sortByKey(expenses, ({ data }) => data.date + (data.createdAt ?? '')).reverse(),
    payments: sortByKey(payments, ({ data, updatedAt }) => data.date + updatedAt).reverse(),
    fixedRates: sortByKey(fixedRates, ({ updatedAt }) => updatedAt),
  };
}

function sortByKey<Item extends { id: string }>(
  items: Item[],
  getKey: (item: Item) => string,
): Item[] {
  return items
    .map(item => ({ item, key: `${getKey(item)} ${item.id}` }))
    .sort((left, right) => (left.key < right.key ? -1 : 1))
    .map(({ item }) => item);
}
