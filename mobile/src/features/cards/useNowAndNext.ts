import type { Itinerary } from '@stopfolio/core/timeline/cardEvents';
import { findNowAndNext, type NowAndNextCards } from '@stopfolio/core/timeline/findNowAndNext';
import { getTripProgress } from '@stopfolio/core/records/tripProgress';
import { useMemo } from 'react';
import { useCurrentTimeMs, useToday } from '../../hooks/useCurrentTime';
import { useServices } from '../../services/useServices';

/** Updates each minute. Undefined while loading, and when today is outside the trip. */
export function useNowAndNext(itinerary: Itinerary | undefined): NowAndNextCards | undefined {
  const { clock } = useServices().adapters;
  const nowMs = useCurrentTimeMs();
  const today = useToday();
  return useMemo(
    () =>
      itinerary && getTripProgress(itinerary.range, today).phase === 'current'
        ? findNowAndNext(itinerary, nowMs, clock.getTimeZone())
        : undefined,
    [itinerary, today, nowMs, clock],
  );
}
