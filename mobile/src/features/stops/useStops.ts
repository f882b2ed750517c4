import type { Stop } from '@stopfolio/core/records/recordTypes';
import { sortStops } from '@stopfolio/core/trips/stopOrder';
import { useMemo } from 'react';
import { useRecords } from '../../hooks/useStoreQuery';

/** The trip's stops in route order. */
export function useStops(tripId: string): Stop[] | undefined {
  const stops = useRecords('stop', tripId);
  return useMemo(() => stops && sortStops(stops), [stops]);
}
