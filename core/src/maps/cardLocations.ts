import type { ApiClient } from '../api/ApiClient';
import type { Card } from '../records/recordTypes';
import type { RecordStore } from '../storage/RecordStore';
import { findCoordinates, type Coordinates } from '../foundation/coordinates';
import { loadResolvedCard } from '../timeline/loadItinerary';
import { isServiceAbsent } from './isServiceAbsent';
import { locateAddress } from './searchPlaces';

export const GEOCODE_FAILURE_KEY_PREFIX = 'maps.geocodeFailure/';

/** About 0.1 m. */
const PIN_DIGIT_COUNT = 6;

/** A device-local note, under the card's id, that a look-up of `address` gave no position. */
export interface GeocodeFailure {
  address: string;
  /** `notFound` is final for this address; the others are tried again. */
  reason: 'notFound' | 'serviceAbsent' | 'requestFailed';
  failedAtMs: number;
}

export function needsGeocoding({ data }: Card): boolean {
  return data.address !== '' && findCoordinates(data) === null && !data.isPinChosen;
}

/** Ignores a failure that belongs to an earlier address of the card. */
export function findGeocodeFailure(
  failures: Map<string, GeocodeFailure>,
  card: Card,
): GeocodeFailure | undefined {
  const failure = failures.get(GEOCODE_FAILURE_KEY_PREFIX + card.id);
  return failure?.address === card.data.address ? failure : undefined;
}

export function listGeocodeFailures(store: RecordStore): Promise<Map<string, GeocodeFailure>> {
  return store.listLocalValues(GEOCODE_FAILURE_KEY_PREFIX);
}

/** The cards to look up, untried ones first so that a failing address blocks no other. */
export async function listCardsToGeocode(store: RecordStore, cards: Card[]): Promise<Card[]> {
  const failures = await listGeocodeFailures(store);
  const getFailedAtMs = (card: Card): number => findGeocodeFailure(failures, card)?.failedAtMs ?? 0;
  return cards
    .filter(
      card => needsGeocoding(card) && findGeocodeFailure(failures, card)?.reason !== 'notFound',
    )
    .sort((left, right) => getFailedAtMs(left) - getFailedAtMs(right));
}

/** Fills in the card's coordinates or records why not. Rejects when the request fails. */
export async function geocodeCard(
  store: RecordStore,
  apiClient: ApiClient,
  card: Card,
): Promise<void> {
  const { address } = card.data;
  const stopId = (await loadResolvedCard(store, card.id))?.data.stopId;
  const stop = stopId ? await store.getRecord('stop', stopId) : null;
  let coordinates: Coordinates | null;
  try {
    coordinates = await locateAddress(apiClient, address, stop && findCoordinates(stop.data));
  } catch (error) {
    await recordGeocodeFailures(
      store,
      [card],
      isServiceAbsent(error) ? 'serviceAbsent' : 'requestFailed',
    );
    throw error;
  }
  if (!coordinates) {
    return recordGeocodeFailures(store, [card], 'notFound');
  }
  await store.runTransaction(async transaction => {
    // The user may have changed the address or the pin during the request.
    const storedCard = await store.getRecord('card', card.id);
    if (storedCard?.data.address === address && needsGeocoding(storedCard)) {
      await transaction.fillEmptyFields('card', card.id, coordinates);
      transaction.setLocalValue(GEOCODE_FAILURE_KEY_PREFIX + card.id, null);
    }
  });
}

export function recordGeocodeFailures(
  store: RecordStore,
  cards: Card[],
  reason: GeocodeFailure['reason'],
): Promise<void> {
  return store.runTransaction(transaction => {
    for (const { id, data } of cards) {
      const failure: GeocodeFailure = {
        address: data.address,
        reason,
        failedAtMs: transaction.timeMs,
      };
      transaction.setLocalValue(GEOCODE_FAILURE_KEY_PREFIX + id, failure);
    }
  });
}

/** Stores the position that the user chose, or with null removes the pin. The address is unchanged. */
export async function setCardPin(
  store: RecordStore,
  cardId: string,
  position: Coordinates | null,
): Promise<void> {
  await store.runTransaction(transaction =>
    transaction.updateRecord('card', cardId, {
      isPinChosen: true,
      lat: position && Number(position.lat.toFixed(PIN_DIGIT_COUNT)),
      lon: position && Number(position.lon.toFixed(PIN_DIGIT_COUNT)),
    }),
  );
}
