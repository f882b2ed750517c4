import { requireStampedData } from '../../records/merge/editedVersions';
import { mergeForeignVersion } from '../../records/merge/mergeVersions';
import { parseRecord, parseRecordData } from '../../records/recordData';
import { getDeclaration, isRecordType, type AnyRecord } from '../../records/recordTypes';
import { getDeletionTimeMs, getNewestStampTimeMs, getStamps } from '../../records/stamps';
import { getVersionIdsByRecordId, listTripEnvelopes } from '../../storage/envelopeQueries';
import type { RecordStore } from '../../storage/RecordStore';
import { listPurgedRecords } from '../../storage/trashQueries';
import { getDeletionKey, type FileRecord, type TripFileContent } from './tripFileFormat';

/** `record` is the result or, for a deletion, what is deleted. */
export type RecordUpdate =
  | { kind: 'added'; record: AnyRecord; version: FileRecord }
  | { kind: 'changed'; record: AnyRecord; version: FileRecord; previous: AnyRecord }
  | { kind: 'deleted'; record: AnyRecord; deletedAtMs: number };

export interface UpdatePlan {
  tripId: string;
  /** The trip is in "Recently deleted", and returns with the update. */
  isTripDeleted: boolean;
  updates: RecordUpdate[];
}

/** What a trip file changes in the device's copy of its trip. Null when there is no such copy. */
export async function planUpdate(
  store: RecordStore,
  { scope, records, deletions = {} }: TripFileContent,
): Promise<UpdatePlan | null> {
  const tripId = scope === 'trip' && records.find(({ type }) => type === 'trip')?.id;
  const envelopes = tripId ? await listTripEnvelopes(store, tripId) : [];
  const trip = envelopes.find(({ type }) => type === 'trip');
  if (!trip) {
    return null;
  }
  const storedRecords = new Map(
    envelopes.map(record => [
      record.id,
      trip.deleted && record.updatedAt === trip.updatedAt ? { ...record, deleted: false } : record,
    ]),
  );
  const usedIds = await getVersionIdsByRecordId(store);
  const purgeTimesMs = new Map(
    (await listPurgedRecords(store, trip.id)).map(record => [record.id, getDeletionTimeMs(record)]),
  );

  const updates: RecordUpdate[] = [];
  for (const version of records) {
    const stored = storedRecords.get(version.id);
    const other = requireStampedData(version);
    const result = stored?.type === version.type && mergeForeignVersion(stored, other);
    if (stored && result) {
      const record = parseRecord({ ...stored, data: result.data });
      updates.push(
        stored.deleted
          ? { kind: 'added', record, version }
          : { kind: 'changed', record, version, previous: parseRecord(stored) },
      );
    } else if (
      // A file never changes a record outside its trip, such as a passport for all trips.
      !usedIds.has(version.id) &&
      getNewestStampTimeMs(other.stamps) > (purgeTimesMs.get(version.id) ?? -1)
    ) {
      updates.push({ kind: 'added', record: parseRecord(version), version });
    }
    storedRecords.delete(version.id);
  }
  for (const stored of storedRecords.values()) {
    const deletedAtMs = Date.parse(deletions[getDeletionKey(stored.id)] ?? '');
    if (isDeletable(stored) && getNewestStampTimeMs(getStamps(stored)) <= deletedAtMs) {
      updates.push({ kind: 'deleted', record: parseRecord(stored), deletedAtMs });
    }
  }
  return { tripId: trip.id, isTripDeleted: trip.deleted, updates };
}

function isDeletable({ type, data, deleted }: FileRecord): boolean {
  return (
    !deleted &&
    isRecordType(type) &&
    getDeclaration(type).audience !== 'ownerOnly' &&
    parseRecordData(type, data) !== undefined
  );
}
