import { isRecordType, type AnyRecord, type Conflict } from '../records/recordTypes';
import { parseRecordData } from '../records/recordData';
import type { RecordStore } from '../storage/RecordStore';

export interface ConflictDetails {
  conflict: Conflict;
  /** The version that lost. */
  loser: AnyRecord;
  /** Null when the record has since been deleted. */
  winner: AnyRecord | null;
}

/** The unresolved conflicts of one record, or of all. Skips those that only a newer release can read. */
export async function listConflicts(
  store: RecordStore,
  recordId?: string,
): Promise<ConflictDetails[]> {
  const details: ConflictDetails[] = [];
  for (const conflict of await store.listRecords('conflict')) {
    const { type, id } = conflict.data;
    const data = (recordId ?? id) === id && parseRecordData(type, conflict.data.data);
    if (data && isRecordType(type)) {
      details.push({
        conflict,
        loser: { ...conflict.data, data } as AnyRecord,
        winner: (await store.getRecord(type, id)) as AnyRecord | null,
      });
    }
  }
  return details;
}

export interface FieldDifference {
  field: string;
  loserValue: unknown;
  winnerValue: unknown;
}

export function listFieldDifferences({ loser, winner }: ConflictDetails): FieldDifference[] {
  const winnerData: Record<string, unknown> = winner?.data ?? {};
  return Object.entries(loser.data)
    .map(([field, loserValue]) => ({ field, loserValue, winnerValue: winnerData[field] }))
    .filter(
      ({ loserValue, winnerValue }) => JSON.stringify(loserValue) !== JSON.stringify(winnerValue),
    );
}

/** Makes the losing version the current one, and deletes the conflict. */
export function restoreConflict(
  store: RecordStore,
  { conflict, loser }: ConflictDetails,
): Promise<void> {
  return store.runTransaction(async transaction => {
    await transaction.overwriteRecord(loser.type, loser.id, loser.data);
    await transaction.setDeleted(conflict, true);
  });
}
