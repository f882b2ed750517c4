import { RECORD_TYPES } from '@stopfolio/core/records/recordTypes';
import { listConflicts, type ConflictDetails } from '@stopfolio/core/trash/conflicts';
import { useStoreQuery } from '../../hooks/useStoreQuery';

/** Every conflict that waits for a choice. All rows and notices share this one query. */
export function useConflicts(): ConflictDetails[] | undefined {
  return useStoreQuery({ key: ['conflicts'], recordTypes: RECORD_TYPES, read: listConflicts });
}

export function useConflict(recordId: string): ConflictDetails | undefined {
  return useConflicts()?.find(({ loser }) => loser.id === recordId);
}
