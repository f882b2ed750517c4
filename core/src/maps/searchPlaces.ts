import type { ApiClient, ApiRequest } from '../api/ApiClient';
import { LIMITS } from '../foundation/limits';
import { roundCoordinates, type Coordinates } from '../foundation/coordinates';
import { placeListSchema, type Place } from './place';

/** Cities, islands, airports and landmarks, best first. */
export function searchPlaces(apiClient: ApiClient, text: string): Promise<Place[]> {
  return requestPlaces(apiClient, { q: cleanQuery(text) });
}

/** The street-level position of `address`, or null. `bias` is sent rounded to 0.1°. */
export async function locateAddress(
  apiClient: ApiClient,
  address: string,
  bias: Coordinates | null,
): Promise<Coordinates | null> {
  const places = await requestPlaces(apiClient, {
    q: cleanQuery(address),
    kind: 'address',
    ...(bias && roundCoordinates(bias)),
  });
  const place = places.find(({ kind }) => kind === 'address');
  return place ? { lat: place.lat, lon: place.lon } : null;
}

async function requestPlaces(apiClient: ApiClient, query: ApiRequest['query']): Promise<Place[]> {
  return placeListSchema.parse(
    await apiClient.requestJson({ purpose: 'placeSearch', path: '/geo/search', query }),
  );
}

/** Joins pasted lines with commas and removes invisible characters. */
function cleanQuery(text: string): string {
  return text
    .normalize('NFKC')
    .replace(/\p{Cf}/gu, '')
    .trim()
    .replace(/,?[^\S\r\n]*[\r\n]\s*/g, ', ')
    .replace(/\s+/g, ' ')
    .slice(0, LIMITS.shortTextLength);
}
