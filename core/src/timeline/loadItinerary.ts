import { deriveSchedules } from '../cards/schedule/deriveSchedules';
import type { PlaceSource } from '../cities/PlaceDirectory';
import type { Card, Trip } from '../records/recordTypes';
import type { RecordStore } from '../storage/RecordStore';
import { findDayInTrip } from '../trips/findDayInTrip';
import { sortStops } from '../trips/stopOrder';
import { completeStopPlace } from '../trips/stopPlaces';
import type { Itinerary } from './cardEvents';
import { deriveWithPlaces, readPlaceCache } from './placeCache';

/**
 * The trip as every reader sees it: stops in route order, and cards with their derived stop, day,
 * zones and end date. An edit starts from the stored card instead, which holds only choices.
 */
export async function loadItinerary(store: RecordStore, trip: Trip): Promise<Itinerary> {
  const [stops, cards, cache] = await Promise.all([
    store.listRecords('stop', trip.id),
    store.listRecords('card', trip.id),
    readPlaceCache(store, trip.id),
  ]);
  return deriveWithPlaces(store, trip.id, cache, places =>
    resolveItinerary({ range: trip.data, stops, cards }, places),
  );
}

/** One card of `loadItinerary`. Resolves to null when the card is absent or deleted. */
export async function loadResolvedCard(
  store: RecordStore,
  cardId: string,
  readItinerary = (trip: Trip): Promise<Itinerary | null> => loadItinerary(store, trip),
): Promise<Card | null> {
  const card = await store.getRecord('card', cardId);
  const trip = card && (await store.getRecord('trip', card.data.tripId));
  const itinerary = trip && (await readItinerary(trip));
  return itinerary?.cards.find(({ id }) => id === cardId) ?? card;
}

/** `loadItinerary` for records that are already in memory. */
export function resolveItinerary(
  { range, stops, cards }: Itinerary,
  places: PlaceSource,
): Itinerary {
  const schedules = deriveSchedules(
    cards.map(card => card.data),
    stops,
    places,
  );
  return {
    range,
    stops: sortStops(stops).map(stop => ({
      ...stop,
      data: { ...stop.data, ...completeStopPlace(stop.data, stops, places) },
    })),
    cards: cards.map((card, index) => {
      const data = { ...card.data, ...schedules[index] };
      // Without a start, `dayDate` is the only record of the card's date.
      data.dayDate = data.startAt ? findDayInTrip(data, range) : data.dayDate;
      return { ...card, data };
    }),
  };
}
