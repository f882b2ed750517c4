import { listDueEvents, type DueEvent } from '../agenda/listDueEvents';
import { getPackingProgress, type PackingProgress } from '../packing/packingList';
import type { Trip } from '../records/recordTypes';
import type { RecordStore } from '../storage/RecordStore';
import { loadItinerary } from '../timeline/loadItinerary';
import { sortTrips } from '../records/tripProgress';

/** More than one, so that widgets and notifications move on while the app stays closed. */
const MAX_TRIP_COUNT = 3;

export interface UpcomingTrip {
  trip: Trip;
  packing: PackingProgress;
  events: DueEvent[];
}

/** The trips that have not ended, soonest first. */
export async function listUnfinishedTrips(store: RecordStore, today: string): Promise<Trip[]> {
  const trips = await store.listRecords('trip');
  return sortTrips(trips, today).filter(trip => trip.data.endDate >= today);
}

export async function readUpcomingTrips(
  store: RecordStore,
  today: string,
): Promise<UpcomingTrip[]> {
  const trips = await listUnfinishedTrips(store, today);
  return Promise.all(trips.slice(0, MAX_TRIP_COUNT).map(trip => readUpcomingTrip(store, trip)));
}

async function readUpcomingTrip(store: RecordStore, trip: Trip): Promise<UpcomingTrip> {
  const [itinerary, packingItems] = await Promise.all([
    loadItinerary(store, trip),
    store.listRecords('packingItem', trip.id),
  ]);
  const events = listDueEvents(itinerary, store.clock.getTimeZone());
  return { trip, events, packing: getPackingProgress(packingItems) };
}
