import type { RecordInput, RecordType } from '../records/recordTypes';
import { hasEnvelope } from '../storage/envelopeQueries';
import { findRecords } from '../storage/recordQueries';
import { getOwningTripId } from '../records/recordData';
import type { RecordStore } from '../storage/RecordStore';
import type { Transaction } from '../storage/Transaction';

export interface TypedRecordKey {
  type: RecordType;
  id: string;
}

/**
 * Tombstones a record. A trip takes its live children along; they all get one `updatedAt`, later
 * than any other in the trip, which tells them apart from children deleted earlier.
 */
export function deleteRecord(store: RecordStore, key: TypedRecordKey): Promise<void> {
  return store.runTransaction(async transaction => {
    if (key.type !== 'trip') {
      await transaction.setDeleted(key, true);
      return;
    }
    const records = await findRecords(store, { tripId: key.id });
    const latestMs = records.reduce(
      (maxMs, record) => Math.max(maxMs, Date.parse(record.updatedAt)),
      transaction.timeMs,
    );
    const deletedAt = new Date(latestMs + 1).toISOString();
    for (const record of records.filter(({ deleted }) => !deleted)) {
      await transaction.setDeleted(record, true, deletedAt);
    }
  });
}

/**
 * Restores a record and, if its trip is deleted, the trip with everything deleted along with it.
 * `replacementTrip` is created when the trip has already been purged.
 */
export function restoreRecord(
  store: RecordStore,
  { type, id }: TypedRecordKey,
  replacementTrip?: RecordInput<'trip'>,
): Promise<void> {
  return store.runTransaction(async transaction => {
    const [record] = await findRecords(store, { types: [type], id });
    if (!record) {
      throw new Error(`no record of type (${type}) has id (${id})`);
    }
    if (record.type === 'trip') {
      return restoreTrip(store, transaction, id);
    }
    const tripId = getOwningTripId(record);
    if (tripId) {
      if (await hasEnvelope(store, { type: 'trip', id: tripId })) {
        await restoreTrip(store, transaction, tripId);
      } else if (replacementTrip) {
        transaction.createRecord('trip', replacementTrip, tripId);
      }
    }
    if (record.deleted) {
      await transaction.setDeleted(record, false);
    }
  });
}

async function restoreTrip(
  store: RecordStore,
  transaction: Transaction,
  tripId: string,
): Promise<void> {
  const tombstones = await findRecords(store, { tripId, deleted: true });
  const deletedAt = tombstones.find(record => record.type === 'trip')?.updatedAt;
  for (const record of tombstones.filter(({ updatedAt }) => updatedAt === deletedAt)) {
    await transaction.setDeleted(record, false);
  }
}
