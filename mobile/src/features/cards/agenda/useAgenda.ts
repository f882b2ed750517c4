import { buildAgenda, canHaveAgenda, type Agenda } from '@stopfolio/core/agenda/buildAgenda';
import { getDepartureDelayMs } from '@stopfolio/core/flights/lastFlightStatus';
import type { Itinerary } from '@stopfolio/core/timeline/cardEvents';
import { useMemo } from 'react';
import { useCurrentTimeMs, useToday } from '../../../hooks/useCurrentTime';
import { useServices } from '../../../services/useServices';
import { useFlightStatusFinder } from '../../flights/useFlightStatusFinder';

/** Updates each minute. Undefined while loading, and long before or after the trip. */
export function useAgenda(itinerary: Itinerary | undefined): Agenda | undefined {
  const { clock } = useServices().adapters;
  const nowMs = useCurrentTimeMs();
  const deviceDate = useToday();
  const findStatus = useFlightStatusFinder();
  return useMemo(
    () =>
      itinerary && canHaveAgenda(itinerary.range, deviceDate)
        ? buildAgenda(itinerary, nowMs, clock.getTimeZone(), card =>
            getDepartureDelayMs(findStatus(card)),
          )
        : undefined,
    [itinerary, deviceDate, nowMs, clock, findStatus],
  );
}
