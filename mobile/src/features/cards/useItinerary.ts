import type { Trip } from '@stopfolio/core/records/recordTypes';
import type { Itinerary } from '@stopfolio/core/timeline/cardEvents';
import { useMemo } from 'react';
import { useRecords } from '../../hooks/useStoreQuery';
import { useStops } from '../stops/useStops';

export function useItinerary(trip: Trip): Itinerary | undefined {
  const cards = useRecords('card', trip.id);
  const stops = useStops(trip.id);
  return useMemo(
    () => cards && stops && { range: trip.data, stops, cards },
    [trip.data, stops, cards],
  );
}
