// PENDING(maps)
import type { Stop, Trip } from '@stopfolio/core/records/recordTypes';
import type { ReactNode } from 'react';

export interface RouteMapProps {
  trip: Trip;
  stops: Stop[];
}

export function RouteMap(_props: RouteMapProps): ReactNode {
  return null;
}
