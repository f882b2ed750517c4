import { isJsonEqual } from '../foundation/isJsonEqual';
import { isDerivedId } from '../records/derivedVersions';
import { listLostUnits, readStampedData, type StampedData } from '../records/merge/mergeVersions';
import { getUnitFields, isBlankValue, isOrderUnit, splitUnits } from '../records/merge/units';
import { parseRecord, parseRecordData } from '../records/recordData';
import type { AnyRecord, Conflict } from '../records/recordTypes';
import { getHistory } from '../records/stamps';
import { findEnvelope } from '../storage/envelopeQueries';
import { findRecords } from '../storage/recordQueries';
import type { RecordStore } from '../storage/RecordStore';
import { groupConflicts, readLoser } from '../sync/mergeConflicts';
import { getTrashCutoff } from './listTrash';

/** A value that the record lacks, and that the user can restore by itself. */
export interface LostValue {
  unitKey: string;
  /** The newest version that holds the value. */
  version: StampedData;
  /** The stamps of every edit that set it. */
  history: string[];
}

/** Everything that the conflicts of one record offer. */
export interface ConflictDetails {
  conflicts: Conflict[];
  /** The newest version that lost. */
  loser: AnyRecord;
  /** Null when the record has since been deleted. */
  winner: AnyRecord | null;
  /** Those of the newest version come first. A unit can have several. */
  lostValues: LostValue[];
}

export interface FieldDifference {
  field: string;
  loserValue: unknown;
  winnerValue: unknown;
}

/** What waits for the user's choice, for one record or for all. */
export async function listConflicts(
  store: RecordStore,
  recordId?: string,
): Promise<ConflictDetails[]> {
  const conflicts = await store.listRecords('conflict');
  return describeConflicts(
    store,
    conflicts.filter(({ data }) => data.id === (recordId ?? data.id)),
  );
}

/** The values of live records that the user recently decided against. */
export async function listDiscardedConflicts(store: RecordStore): Promise<ConflictDetails[]> {
  const cutoff = getTrashCutoff(store.clock.getTimeMs());
  const tombstones = (await findRecords(store, {
    types: ['conflict'],
    deleted: true,
  })) as Conflict[];
  const details = await describeConflicts(
    store,
    tombstones.filter(({ updatedAt, versionId }) => updatedAt >= cutoff && !isDerivedId(versionId)),
  );
  return details.filter(({ winner }) => winner);
}

/** The fields in which `lostValues` differ from the record, as this release reads them. */
export function listFieldDifferences(
  details: ConflictDetails,
  lostValues = details.lostValues,
): FieldDifference[] {
  const { winner } = details;
  return lostValues.flatMap(({ unitKey, version: { type, data } }) => {
    const winnerFields = winner ? getUnitFields(type, winner.data, unitKey) : {};
    return Object.entries(getUnitFields(type, parseRecordData(type, data) ?? data, unitKey))
      .map(([field, loserValue]) => ({ field, loserValue, winnerValue: winnerFields[field] }))
      .filter(({ loserValue, winnerValue }) =>
        winner ? !isJsonEqual(loserValue, winnerValue) : !isBlankValue(loserValue),
      );
  });
}

/** Skips conflicts that have lost nothing, and those that only a newer release can read. */
async function describeConflicts(
  store: RecordStore,
  conflicts: Conflict[],
): Promise<ConflictDetails[]> {
  const groups = groupConflicts(conflicts.filter(({ data }) => data.type !== 'conflict'));
  const details = await Promise.all(groups.map(group => describeGroup(store, group)));
  return details
    .filter(entry => entry !== undefined)
    .sort((left, right) => compareNewestFirst(left.loser, right.loser));
}

async function describeGroup(
  store: RecordStore,
  conflicts: [Conflict, ...Conflict[]],
): Promise<ConflictDetails | undefined> {
  const stored = await findEnvelope(store, conflicts[0].data);
  const current = stored && readStampedData(stored);
  const losers = conflicts
    .flatMap(conflict => readLoser(conflict) ?? [])
    .map(loser => ({
      ...loser,
      keys: current ? listLostUnits(loser, current) : listFilledUnits(loser),
    }))
    .filter(({ keys }) => keys.length > 0)
    .sort(compareNewestFirst);
  if (!losers[0] || (stored && !current)) {
    return undefined;
  }
  const lostValues = new Map<string, LostValue>();
  for (const { type, data, stamps, keys } of losers) {
    const units = splitUnits(type, data);
    for (const unitKey of keys) {
      const valueKey = JSON.stringify([unitKey, units.get(unitKey)]);
      const { version = { type, data, stamps }, history = [] } = lostValues.get(valueKey) ?? {};
      history.push(...getHistory(stamps, unitKey));
      lostValues.set(valueKey, { unitKey, version, history });
    }
  }
  return {
    conflicts: losers.map(({ conflict }) => conflict),
    loser: parseRecord({ ...losers[0].conflict.data, versionId: losers[0].versionId }),
    winner: stored && !stored.deleted ? parseRecord(stored) : null,
    lostValues: [...lostValues.values()],
  };
}

function listFilledUnits({ type, data }: StampedData): string[] {
  return [...splitUnits(type, data)]
    .filter(([key, value]) => !isOrderUnit(type, key) && !isBlankValue(value))
    .map(([key]) => key);
}

function compareNewestFirst(left: { updatedAt: string }, right: { updatedAt: string }): number {
  return Date.parse(right.updatedAt) - Date.parse(left.updatedAt);
}
