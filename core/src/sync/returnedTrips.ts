import { createVersionIdentity } from '../records/merge/editedVersions';
import type { Trip } from '../records/recordTypes';
import { queryEnvelopes } from '../storage/recordRows';
import type { RecordStore } from '../storage/RecordStore';
import type { Transaction } from '../storage/Transaction';

// A trip returns when one device deletes it and another edits it later.

export const RETURNED_TRIP_KEY_PREFIX = 'returnedTrip:';

export function markTripReturned(transaction: Transaction, tripId: string): void {
  transaction.setLocalValue(RETURNED_TRIP_KEY_PREFIX + tripId, tripId);
}

/** The live trips whose return the user has not acknowledged on this device. */
export async function listReturnedTrips(store: RecordStore): Promise<Trip[]> {
  const tripIds = await store.listLocalValues<string>(RETURNED_TRIP_KEY_PREFIX);
  const trips = await Promise.all([...tripIds.values()].map(id => store.getRecord('trip', id)));
  return trips.filter(trip => trip !== null);
}

export function acknowledgeReturnedTrip(store: RecordStore, tripId: string): Promise<void> {
  return store.setLocalValue(RETURNED_TRIP_KEY_PREFIX + tripId, null);
}

/**
 * Restores the records that were deleted along with a trip that has returned. Call it only after a
 * complete pull. A restore takes the least possible `updatedAt`, so it loses to any later deletion.
 */
export async function restoreReturnedTrips(
  store: RecordStore,
  transaction: Transaction,
): Promise<void> {
  const tombstones = await queryEnvelopes(
    store.database,
    `WHERE deleted = 1 AND changed_at IS NOT NULL AND instr(stamps, ?) > 0 AND EXISTS (
      SELECT 1 FROM records AS trip WHERE trip.type = 'trip' AND trip.id = records.trip_id
        AND trip.deleted = 0 AND trip.changed_at IS NOT NULL
        AND trip.updated_at >= records.updated_at)`,
    ['"deletedWithTrip":true'],
  );
  for (const tombstone of tombstones) {
    const identity = createVersionIdentity(0, [tombstone]);
    await transaction.writeVersion(tombstone, { ...identity, deleted: false });
    markTripReturned(transaction, String(tombstone.data.tripId));
  }
}
