import type { Card, Trip } from '@stopfolio/core/records/recordTypes';
import type { Itinerary } from '@stopfolio/core/timeline/cardEvents';
import { loadItinerary, loadResolvedCard } from '@stopfolio/core/timeline/loadItinerary';
import { buildQueryOptions, useStoreQuery, type StoreQuery } from '../../hooks/useStoreQuery';
import { useServices } from '../../services/useServices';

function describeItineraryQuery(trip: Trip | null | undefined): StoreQuery<Itinerary | null> {
  return {
    key: ['itinerary', trip?.id],
    recordTypes: ['trip', 'stop', 'card'],
    // `trip` may predate the change that causes this read.
    read: async store =>
      trip ? loadItinerary(store, (await store.getRecord('trip', trip.id)) ?? trip) : null,
  };
}

/** The trip's stops, and its cards with their derived stop, day and zones. */
export function useItinerary(trip: Trip | undefined): Itinerary | undefined {
  return useStoreQuery(describeItineraryQuery(trip)) ?? undefined;
}

/** One card of `useItinerary`. Undefined while loading; null when it is absent or deleted. */
export function useResolvedCard(cardId: string): Card | null | undefined {
  const { queryClient } = useServices();
  return useStoreQuery({
    key: ['resolvedCard', cardId],
    recordTypes: ['trip', 'stop', 'card'],
    read: store =>
      loadResolvedCard(store, cardId, trip =>
        queryClient.fetchQuery(buildQueryOptions(store, describeItineraryQuery(trip))),
      ),
  });
}
