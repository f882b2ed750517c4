import { addTraveler } from '@stopfolio/core/budget/travelers';
import type { Trip } from '@stopfolio/core/records/recordTypes';
import type { RecordStore } from '@stopfolio/core/storage/RecordStore';
import { createTripFixture } from './storeFixtures';

const STOPS = [
  { name: 'Lisbon', countryCode: 'PT', arrive: '2027-06-01', depart: '2027-06-06' },
  { name: 'Prague', countryCode: 'CZ', arrive: '2027-06-06', depart: '2027-06-10' },
];

/** Stores Ana and Ben's trip to Lisbon and, from 6 June, Prague. */
export async function createReceiptTripFixture(
  store: RecordStore,
  homeCurrency = 'EUR',
): Promise<Trip> {
  const trip = await createTripFixture(store, { homeCurrency });
  await store.runTransaction(transaction =>
    STOPS.forEach((stop, order) =>
      transaction.createRecord('stop', { ...stop, order, tripId: trip.id }),
    ),
  );
  await addTraveler(store, trip.id, 'Ana');
  await addTraveler(store, trip.id, 'Ben');
  return trip;
}
