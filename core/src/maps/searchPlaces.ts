import type { ApiClient, ApiRequest } from '../api/ApiClient';
import { LIMITS } from '../foundation/limits';
import { calculateDistanceKm, roundCoordinates, type Coordinates } from '../foundation/coordinates';
import { normalizeTypedText } from '../foundation/text/normalizeTypedText';
import { placeListSchema, type Place } from './place';

/** The bundled suggestions that keep their positions when the server's results arrive. */
const LEADING_SUGGESTION_COUNT = 2;
const SAME_PLACE_KM = 2;

/** The suggestions of the bundled city table and those of the server, each place once. */
export function mergeSuggestions(bundledPlaces: Place[], serverPlaces: Place[]): Place[] {
  const places = [
    ...bundledPlaces.slice(0, LEADING_SUGGESTION_COUNT),
    ...serverPlaces,
    ...bundledPlaces,
  ];
  return places.filter(
    (place, index) =>
      index ===
      places.findIndex(
        other =>
          other.name === place.name &&
          other.kind === place.kind &&
          calculateDistanceKm(other, place) <= SAME_PLACE_KM,
      ),
  );
}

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
  return normalizeTypedText(text)
    .replace(/,?[^\S\r\n]*[\r\n]\s*/g, ', ')
    .replace(/\s+/g, ' ')
    .slice(0, LIMITS.shortTextLength);
}
