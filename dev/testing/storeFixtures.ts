import type { RecordInput, Trip } from '@stopfolio/core/records/recordTypes';
import { openRecordStore, type RecordStore } from '@stopfolio/core/storage/RecordStore';
import { FakeClock } from '../fakes/FakeClock';
import { createInMemoryDatabase, type InMemoryDatabase } from './InMemoryDatabase';

export interface StoreFixture {
  store: RecordStore;
  database: InMemoryDatabase;
  clock: FakeClock;
}

export async function createStoreFixture(clock = new FakeClock()): Promise<StoreFixture> {
  const database = await createInMemoryDatabase();
  return { store: await openRecordStore(database, clock), database, clock };
}

/** Stores a trip from 1 to 10 June 2027, in euros. */
export function createTripFixture(
  store: RecordStore,
  overrides: Partial<RecordInput<'trip'>> = {},
): Promise<Trip> {
  return store.runTransaction(transaction =>
    transaction.createRecord('trip', {
      name: 'Summer trip',
      startDate: '2027-06-01',
      endDate: '2027-06-10',
      homeCurrency: 'EUR',
      ...overrides,
    }),
  );
}
