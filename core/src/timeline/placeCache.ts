import { loadPlaceDirectory, type PlaceSource } from '../cities/PlaceDirectory';
import type { PlaceCandidate } from '../cities/selectPlace';
import type { RecordStore } from '../storage/RecordStore';

export const PLACE_CACHE_KEY_PREFIX = 'timeline.places/';
/** Increase it when a bundled table or the reading of names changes. */
const PLACE_CACHE_VERSION = 1;

/** The candidates of each text in one trip, under its kind and the text. */
type PlaceCache = Record<string, PlaceCandidate[]>;

export function getPlaceCacheKey(tripId: string): string {
  return `${PLACE_CACHE_KEY_PREFIX}${PLACE_CACHE_VERSION}/${tripId}`;
}

export async function readPlaceCache(store: RecordStore, tripId: string): Promise<PlaceCache> {
  return (await store.getLocalValue<PlaceCache>(getPlaceCacheKey(tripId))) ?? {};
}

/**
 * Runs `derive` on the look-ups that the device has kept for the trip. Only a text that is not among
 * them loads the bundled tables, so they stay off the start-up path.
 */
export async function deriveWithPlaces<Result>(
  store: RecordStore,
  tripId: string,
  cache: PlaceCache,
  derive: (places: PlaceSource) => Result,
): Promise<Result> {
  let missCount = 0;
  const cachedResult = derive({
    listCandidates(kind, text) {
      const candidates = cache[`${kind}:${text}`];
      missCount += candidates ? 0 : 1;
      return candidates ?? [];
    },
  });
  if (missCount === 0) {
    return cachedResult;
  }

  const directory = await loadPlaceDirectory();
  const newCache: PlaceCache = {};
  const result = derive({
    listCandidates: (kind, text) =>
      (newCache[`${kind}:${text}`] = directory.listCandidates(kind, text)),
  });
  // A read neither waits for the write lock nor fails on a full disk; the next one tries again.
  store.setLocalValue(getPlaceCacheKey(tripId), newCache).catch(() => {});
  return result;
}
