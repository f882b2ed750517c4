import type { AnyRecord, RecordType } from '../records/recordTypes';
import { queryRecords } from './recordRows';
import type { RecordStore } from './RecordStore';

export interface TextQuery {
  type: RecordType;
  /** At least one result of `normalizeSearchText`. A record must contain all of them. */
  terms: string[];
  preferredTripId: string;
  limit: number;
}

/** The union of up to `limit` matches of any trip and up to `limit` of the preferred trip. */
export function findRecordsByText(
  store: RecordStore,
  { type, terms, preferredTripId, limit }: TextQuery,
): Promise<AnyRecord[]> {
  // Normalized terms hold no GLOB metacharacter, and GLOB scans faster than instr or LIKE.
  const matchCondition = terms.map(() => 'text GLOB ?').join(' AND ');
  const patterns = terms.map(term => `*${term.slice(0, 1000)}*`);
  return queryRecords(
    store.database,
    `type = ? AND id IN (
      SELECT * FROM (SELECT id FROM search_texts WHERE type = ? AND ${matchCondition} LIMIT ${limit})
      UNION ALL
      SELECT * FROM (SELECT id FROM records CROSS JOIN search_texts USING (type, id)
        WHERE trip_id = ? AND type = ? AND ${matchCondition} LIMIT ${limit}))`,
    [type, type, ...patterns, preferredTripId, type, ...patterns],
  );
}
