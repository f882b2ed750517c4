import type { AnyRecord, RecordInput, RecordType } from '../records/recordTypes';
import { listTripEnvelopes } from '../storage/envelopeQueries';
import { findRecords } from '../storage/recordQueries';
import { getOwningTripId } from '../records/recordData';
import type { RecordStore } from '../storage/RecordStore';
import type { Transaction } from '../storage/Transaction';
import { createVersionIdentity } from '../records/merge/editedVersions';
import { getStamps } from '../records/stamps';
import { mergeConflicts } from '../sync/mergeConflicts';

export interface TypedRecordKey {
  type: RecordType;
  id: string;
}

/**
 * Tombstones a record. A trip takes its live children along; they all get one `updatedAt`, later
 * than any other in the trip, which tells them apart from children deleted earlier. An expense and
 * its scanned receipt go together; the result lists the one that went along.
 */
export function deleteRecord(store: RecordStore, key: TypedRecordKey): Promise<AnyRecord[]> {
  return store.runTransaction(async transaction => {
    if (key.type !== 'trip') {
      const linkedRecords = await listLinkedRecords(store, key, false);
      await Promise.all(
        [key, ...linkedRecords].map(record => transaction.setDeleted(record, true)),
      );
      return linkedRecords;
    }
    const records = await listTripEnvelopes(store, key.id);
    const latestMs = records.reduce(
      (maxMs, record) => Math.max(maxMs, Date.parse(record.updatedAt)),
      transaction.timeMs,
    );
    const liveRecords = records.filter(({ deleted }) => !deleted);
    // The trip is pushed first, so no device sees these tombstones before its deletion is decided.
    liveRecords.sort((left, right) => Number(right.type === 'trip') - Number(left.type === 'trip'));
    for (const record of liveRecords) {
      await transaction.writeVersion(record, {
        ...createVersionIdentity(latestMs + 1, []),
        deleted: true,
        stamps: { ...getStamps(record), deletedWithTrip: true },
      });
    }
    return [];
  });
}

/** The receipt of an expense, or the expense of a receipt. */
async function listLinkedRecords(
  store: RecordStore,
  { type, id }: TypedRecordKey,
  deleted: boolean,
): Promise<AnyRecord[]> {
  const [record] = await findRecords(store, { types: [type], id });
  if (record?.type === 'expense' && record.data.receiptDocId) {
    return findRecords(store, { types: ['document'], id: record.data.receiptDocId, deleted });
  }
  const expenses =
    type === 'document'
      ? await findRecords(store, { types: ['expense'], filledField: 'receiptDocId', deleted })
      : [];
  return expenses.filter(expense => expense.type === 'expense' && expense.data.receiptDocId === id);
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
    const tripId = getOwningTripId(record);
    if (tripId) {
      if (await transaction.findEnvelope({ type: 'trip', id: tripId })) {
        await restoreTrip(store, transaction, tripId);
      } else if (replacementTrip) {
        transaction.createRecord('trip', replacementTrip, tripId);
      }
    }
    for (const key of [record, ...(await listLinkedRecords(store, record, true))]) {
      if ((await transaction.getEnvelope(key)).deleted) {
        await transaction.setDeleted(key, false);
      }
    }
    await mergeConflicts(transaction);
  });
}

/** Restores a trip with everything deleted along with it. A live trip is left as it is. */
export async function restoreTrip(
  store: RecordStore,
  transaction: Transaction,
  tripId: string,
): Promise<void> {
  const tombstones = (await listTripEnvelopes(store, tripId)).filter(({ deleted }) => deleted);
  const deletedAt = tombstones.find(record => record.type === 'trip')?.updatedAt;
  for (const record of tombstones.filter(({ updatedAt }) => updatedAt === deletedAt)) {
    const identity = createVersionIdentity(transaction.timeMs, [record]);
    await transaction.writeVersion(record, { ...identity, deleted: false });
  }
}
