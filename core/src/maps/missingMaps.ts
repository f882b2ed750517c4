import type { Card } from '../records/recordTypes';
import type { RecordStore } from '../storage/RecordStore';
import { findGeocodeFailure, listGeocodeFailures, needsGeocoding } from './cardLocations';
import { findCoordinates, type Coordinates } from '../foundation/coordinates';
import { getCardSnapshotKey, SNAPSHOT_KEY_PREFIX, TILES_ABSENT_KEY } from './mapSnapshots';

/** The distinct positions of `cards` that have no image, in the order of `cards`. */
export async function listUncapturedPositions(
  store: RecordStore,
  cards: Card[],
): Promise<Coordinates[]> {
  const snapshots = await store.listLocalValues(SNAPSHOT_KEY_PREFIX);
  const positions = new Map(
    cards
      .flatMap(card => findCoordinates(card.data) ?? [])
      .map(position => [getCardSnapshotKey(position), position]),
  );
  return [...positions].flatMap(([key, position]) => (snapshots.has(key) ? [] : [position]));
}

/**
 * The images that a connection would add to a trip: those of located cards and, with `canGeocode`,
 * of addresses not yet looked up. An image that the server cannot supply is not missing.
 */
export async function countMissingMaps(
  store: RecordStore,
  tripId: string,
  canGeocode: boolean,
): Promise<number> {
  if (await store.getLocalValue(TILES_ABSENT_KEY)) {
    return 0;
  }
  const [cards, failures] = await Promise.all([
    listMappableCards(store, tripId),
    listGeocodeFailures(store),
  ]);
  const pendingCards = cards.filter(card => {
    const failure = findGeocodeFailure(failures, card);
    return canGeocode && needsGeocoding(card) && (!failure || failure.reason === 'requestFailed');
  });
  return pendingCards.length + (await listUncapturedPositions(store, cards)).length;
}

/** The live cards with an address or a position, most recently edited first. */
export async function listMappableCards(store: RecordStore, tripId?: string): Promise<Card[]> {
  return (await store.listRecords('card', tripId))
    .filter(({ data }) => data.address !== '' || data.lat !== null)
    .sort((left, right) => Date.parse(right.updatedAt) - Date.parse(left.updatedAt));
}
