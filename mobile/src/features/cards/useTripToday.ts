import type { Itinerary } from '@stopfolio/core/timeline/cardEvents';
import { getTripDateTime } from '@stopfolio/core/timeline/tripClock';
import { useMemo } from 'react';
import { useCurrentTimeMs, useToday } from '../../hooks/useCurrentTime';
import { useServices } from '../../services/useServices';

/** Today's date where the plan puts the traveller, even on a device that is still set to home. */
export function useTripToday(itinerary: Itinerary | undefined): string {
  const { clock } = useServices().adapters;
  const nowMs = useCurrentTimeMs();
  const deviceToday = useToday();
  return useMemo(
    () =>
      itinerary ? getTripDateTime(itinerary, nowMs, clock.getTimeZone()).slice(0, 10) : deviceToday,
    [itinerary, nowMs, clock, deviceToday],
  );
}
