import type { Card, Stop } from '../records/recordTypes';
import { findCoordinates } from '../foundation/coordinates';
import { listRoutePoints } from './routePoints';
import { CITY_ZOOM, STREET_ZOOM, WORLD_CAMERA, type MapCamera } from './viewport';

/** Where placing a card's pin begins: at the card, else its stop, else the trip's first stop. */
export function getPinCamera(card: Card, stops: Stop[]): MapCamera {
  const cardPosition = findCoordinates(card.data);
  if (cardPosition) {
    return { center: cardPosition, zoom: STREET_ZOOM };
  }
  const [point] = [
    ...listRoutePoints(stops.filter(stop => stop.id === card.data.stopId)),
    ...listRoutePoints(stops),
  ];
  return point ? { center: { lat: point.lat, lon: point.lon }, zoom: CITY_ZOOM } : WORLD_CAMERA;
}
