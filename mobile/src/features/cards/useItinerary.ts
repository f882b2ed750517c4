import type { Card, Trip } from '@stopfolio/core/records/recordTypes';
import type { Itinerary } from '@stopfolio/core/timeline/cardEvents';
import { loadItinerary, loadResolvedCard } from '@stopfolio/core/timeline/loadItinerary';
import { useStoreQuery } from '../../hooks/useStoreQuery';

/** The trip's stops, and its cards with their derived stop, day and zones. */
export function useItinerary(trip: Trip | undefined): Itinerary | undefined {
  const itinerary = useStoreQuery({
    key: ['itinerary', trip?.id],
    recordTypes: ['trip', 'stop', 'card'],
    // `trip` may predate the change that causes this read.
    read: async store =>
      trip ? loadItinerary(store, (await store.getRecord('trip', trip.id)) ?? trip) : null,
  });
  return itinerary ?? undefined;
}

/** One card of `useItinerary`. Undefined while loading; null when it is absent or deleted. */
export function useResolvedCard(cardId: string): Card | null | undefined {
  return useStoreQuery({
    key: ['resolvedCard', cardId],
    recordTypes: ['trip', 'stop', 'card'],
    read: store => loadResolvedCard(store, cardId),
  });
}
