import type { AnyRecord, RecordType } from '../records/recordTypes';
import { queryRecords } from './recordRows';
import type { RecordStore } from './RecordStore';

/** A record must match every property that is present. */
export interface RecordFilter {
  types?: RecordType[];
  id?: string;
  /** A trip belongs to itself. Null selects the records of no trip. */
  tripId?: string | null;
  deleted?: boolean;
  /** A nullable text field that must have a value. It spares parsing the other records. */
  filledField?: string;
}

/** The matching records that this release can read, in no defined order. */
export function findRecords(
  store: RecordStore,
  { types, id, tripId, deleted, filledField }: RecordFilter,
): Promise<AnyRecord[]> {
  const conditions = [
    types && `type IN (${types.map(() => '?').join(', ')})`,
    id !== undefined && 'id = ?',
    tripId !== undefined && (tripId === null ? 'trip_id IS NULL' : 'trip_id = ?'),
    deleted !== undefined && `deleted = ${Number(deleted)}`,
    filledField && 'instr(data, ?) > 0',
  ];
  return queryRecords(
    store.database,
    conditions.filter(Boolean).join(' AND ') || '1',
    [...(types ?? []), id, tripId, filledField && `"${filledField}":"`].filter(
      parameter => typeof parameter === 'string',
    ),
  );
}

/** Counts live records by trip id. A trip without one has no entry. */
export async function countRecordsByTrip(
  store: RecordStore,
  type: RecordType,
): Promise<Record<string, number>> {
  const rows = await store.database.queryRows<{ trip_id: string; record_count: number }>(
    `SELECT trip_id, count(*) AS record_count FROM records
     WHERE type = ? AND deleted = 0 AND trip_id IS NOT NULL GROUP BY trip_id`,
    [type],
  );
  return Object.fromEntries(rows.map(row => [row.trip_id, row.record_count]));
}
