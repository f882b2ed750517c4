import type { ApiClient } from '../api/ApiClient';
import type { Stop } from '../records/recordTypes';
import { normalizeSearchText } from '../foundation/text/normalizeSearchText';
import type { RecordStore } from '../storage/RecordStore';
import { findCoordinates } from '../foundation/coordinates';
import { MIN_PLACE_QUERY_LENGTH, type Place } from './place';
import { searchPlaces } from './searchPlaces';

/** Under a stop's id: the `getMatchCriteria` for which a search gave no clear match. */
export const UNMATCHED_STOP_KEY_PREFIX = 'maps.unmatchedStop/';

/** Results this close are one place, such as a city and the island that it is named after. */
const MAX_SPREAD_DEGREES = 0.5;

function getMatchCriteria({ data }: Stop): string {
  return JSON.stringify([data.name, data.countryCode, data.timeZone]);
}

/** The stops that have a country but no position, and have changed since any failed search. */
export async function listStopsToLocate(store: RecordStore): Promise<Stop[]> {
  const unmatchedCriteria = await store.listLocalValues<string>(UNMATCHED_STOP_KEY_PREFIX);
  return (await store.listRecords('stop')).filter(
    stop =>
      findCoordinates(stop.data) === null &&
      stop.data.countryCode !== null &&
      normalizeSearchText(stop.data.name).length >= MIN_PLACE_QUERY_LENGTH &&
      unmatchedCriteria.get(UNMATCHED_STOP_KEY_PREFIX + stop.id) !== getMatchCriteria(stop),
  );
}

/** Fills in the stop's empty position and time zone. Rejects when the request fails. */
export async function locateStop(
  store: RecordStore,
  apiClient: ApiClient,
  stop: Stop,
): Promise<void> {
  const place = findClearMatch(await searchPlaces(apiClient, stop.data.name), stop);
  const criteria = getMatchCriteria(stop);
  await store.runTransaction(async transaction => {
    const storedStop = await store.getRecord('stop', stop.id);
    // The user may have edited the stop during the request.
    if (!storedStop || getMatchCriteria(storedStop) !== criteria) {
      return;
    }
    if (place) {
      const { lat, lon, timeZone } = place;
      await transaction.fillEmptyFields('stop', stop.id, { lat, lon, timeZone });
    } else {
      transaction.setLocalValue(UNMATCHED_STOP_KEY_PREFIX + stop.id, criteria);
    }
  });
}

/** The one place of that name in the stop's country. Its kind and time zone break a tie. */
function findClearMatch(places: Place[], { data }: Stop): Place | null {
  const sameNamePlaces = places.filter(
    ({ name, countryCode, kind }) =>
      kind !== 'address' &&
      countryCode === data.countryCode &&
      normalizeSearchText(name) === normalizeSearchText(data.name),
  );
  const [first, ...others] = preferPlaces(
    preferPlaces(sameNamePlaces, ({ timeZone }) => timeZone === data.timeZone),
    ({ kind }) => kind === 'city' || kind === 'island',
  );
  return first &&
    others.every(
      ({ lat, lon }) => Math.hypot(lat - first.lat, lon - first.lon) <= MAX_SPREAD_DEGREES,
    )
    ? first
    : null;
}

function preferPlaces(places: Place[], isPreferred: (place: Place) => boolean): Place[] {
  return places.some(isPreferred) ? places.filter(isPreferred) : places;
}
