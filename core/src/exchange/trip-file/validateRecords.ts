import { EMERGENCY_INFO_ID } from '../../records/emergencyInfoDeclaration';
import { LIMITS } from '../../foundation/limits';
import { exceedsDepth } from '../../records/exceedsDepth';
import { getDeclaration, isRecordType } from '../../records/recordTypes';
import { getOwningTripId, parseRecordData } from '../../records/recordData';
import { countDaysBetween } from '../../foundation/time/calendarDates';
import { selectRecordData } from './fileRecords';
import { assertReadable, TripFileError } from './TripFileError';
import type { FileRecord, TripFileScope } from './tripFileFormat';

/** Far above any record's depth, and far below the depth at which `JSON.stringify` overflows. */
const MAX_DATA_DEPTH = 16;

/**
 * A trip file holds one trip and only valid records of that trip. A backup holds whatever the
 * device stored, which can include records that only a newer release can read.
 */
export function validateRecords(records: FileRecord[], scope: TripFileScope): void {
  const ids = new Set<string>();
  for (const { type, id, data } of records) {
    assertReadable(!ids.has(id), `id (${id}) is used twice`);
    assertReadable(
      !exceedsDepth(data, MAX_DATA_DEPTH),
      `data of record (${id}) is nested too deeply`,
    );
    assertReadable(
      (type === 'emergencyInfo') === (id === EMERGENCY_INFO_ID),
      `id (${id}) does not fit type (${type})`,
    );
    ids.add(id);
  }
  const trips = selectRecordData(records, 'trip');
  for (const { startDate, endDate } of trips) {
    const dayCount = countDaysBetween(startDate, endDate) + 1;
    assertReadable(
      dayCount >= 1 && dayCount <= LIMITS.tripDayCount,
      `dayCount (${dayCount}) must be between 1 and ${LIMITS.tripDayCount}`,
    );
  }
  if (scope === 'trip') {
    assertReadable(trips.length === 1, `trip count (${trips.length}) must be 1`);
    records.forEach(record => validateTripRecord(record, trips[0]?.id));
  }
}

function validateTripRecord(record: FileRecord, tripId: string | undefined): void {
  const { type, id, data, deleted } = record;
  if (!isRecordType(type)) {
    throw new TripFileError('newerTripFile', `type (${type}) of record (${id}) is unknown`);
  }
  const isShareable = getDeclaration(type).audience !== 'ownerOnly';
  assertReadable(!deleted && parseRecordData(type, data), `record (${id}) is not a valid ${type}`);
  assertReadable(
    isShareable && getOwningTripId(record) === tripId,
    `record (${id}) does not belong to trip (${tripId})`,
  );
}
