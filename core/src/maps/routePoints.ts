import type { Stop } from '../records/recordTypes';
import { sortStops } from '../trips/stopOrder';
import { findCoordinates, type Coordinates } from '../foundation/coordinates';

export interface RoutePoint extends Coordinates {
  name: string;
  /** The stop's 1-based position in the stop list, which also counts stops with no coordinates. */
  stopNumber: number;
}

/** The located stops in route order. */
export function listRoutePoints(stops: Stop[]): RoutePoint[] {
  return sortStops(stops).flatMap((stop, stopIndex) => {
    const coordinates = findCoordinates(stop.data);
    return coordinates ? [{ ...coordinates, name: stop.data.name, stopNumber: stopIndex + 1 }] : [];
  });
}
