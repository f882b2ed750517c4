import {
  getDeclaration,
  RECORD_TYPES,
  type AnyRecord,
  type RecordType,
} from '../records/recordTypes';
import { findRecordsByText } from '../storage/searchQueries';
import type { RecordStore } from '../storage/RecordStore';
import { normalizeSearchText } from '../foundation/text/normalizeSearchText';

export const SEARCHABLE_TYPES = RECORD_TYPES.filter(type => getDeclaration(type).listSearchTexts);

const MAX_TERM_COUNT = 12;

export interface SearchGroup {
  type: RecordType;
  records: AnyRecord[];
  hasMore: boolean;
}

export interface SearchOptions {
  /** The most records of each type. */
  groupLimit: number;
  /** This trip's records come first, and are never cut off in favour of another's. */
  preferredTripId?: string;
}

export function splitSearchTerms(query: string): string[] {
  return [...new Set(query.split(/\s+/).map(normalizeSearchText).filter(Boolean))].slice(
    0,
    MAX_TERM_COUNT,
  );
}

/** Finds the records that contain every term anywhere in their searchable text. */
export async function searchRecords(
  store: RecordStore,
  terms: string[],
  { groupLimit, preferredTripId = '' }: SearchOptions,
): Promise<SearchGroup[]> {
  if (terms.length === 0) {
    return [];
  }
  const limit = groupLimit + 1;
  const groups = await Promise.all(
    SEARCHABLE_TYPES.map(async type => {
      const records = await findRecordsByText(store, { type, terms, preferredTripId, limit });
      return {
        type,
        records: rankRecords(records, terms, preferredTripId).slice(0, groupLimit),
        hasMore: records.length > groupLimit,
      };
    }),
  );
  return groups.filter(group => group.records.length > 0);
}

function rankRecords(records: AnyRecord[], terms: string[], preferredTripId: string): AnyRecord[] {
  return records
    .map(record => {
      const title = normalizeSearchText(getDeclaration(record.type).getTitle(record.data));
      const isPreferred = 'tripId' in record.data && record.data.tripId === preferredTripId;
      return {
        record,
        title,
        score: 2 * Number(isPreferred) + Number(terms.every(term => title.includes(term))),
      };
    })
    .sort((left, right) => right.score - left.score || (left.title < right.title ? -1 : 1))
    .map(({ record }) => record);
}
