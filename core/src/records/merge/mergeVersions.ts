import type { RecordEnvelope, RecordType } from '../recordTypes';
import {
  getDeletionTimeMs,
  getHistory,
  getNewestStampTimeMs,
  getStamp,
  getStamps,
  setHistories,
  ZERO_STAMP,
  type Stamps,
} from '../stamps';
import { copyUnits, isOrderUnit, isUndeclaredUnit, listChangedUnits, splitUnits } from './units';
import { fillDefaults } from './unknownValues';

/** The part of a version that a merge reads: from a record, a conflict, a draft or a trip file. */
export type VersionContent = Pick<
  RecordEnvelope,
  'type' | 'id' | 'updatedAt' | 'versionId' | 'data' | 'stamps'
>;

export interface StampedData {
  type: RecordType;
  /** Has every declared field, and a newer release's values rather than their fallbacks. */
  data: Record<string, unknown>;
  stamps: Stamps;
}

/** Undefined for a version that only a newer release can read. */
export function readStampedData(version: VersionContent): StampedData | undefined {
  const data = fillDefaults(version.type, version.data);
  return data && { type: version.type as RecordType, data, stamps: getStamps(version) };
}

/** The version that results from changing `base` to `data`. Only changed units get `stamp`. */
export function stampEdit(
  base: StampedData,
  data: StampedData['data'],
  stamp: string,
): StampedData {
  const { type, stamps } = base;
  const keys = listChangedUnits(type, base.data, data);
  return {
    type,
    data,
    stamps: setHistories(stamps, keys, key => [stamp, ...getHistory(stamps, key)]),
  };
}

/** Takes each unit from the side with the greater stamp. Returns `current` itself if it has all. */
export function mergeVersions(current: StampedData, other: StampedData): StampedData {
  const { type } = current;
  const allKeys = [current, other].flatMap(({ data, stamps }) => [
    ...splitUnits(type, data).keys(),
    ...Object.keys(stamps.units),
  ]);
  const keys = [...new Set(allKeys)].filter(
    key =>
      getStamp(other.stamps, key) > getStamp(current.stamps, key) && !isUndeclaredUnit(type, key),
  );
  if (keys.length === 0) {
    return current;
  }
  return {
    type,
    data: copyUnits(type, current.data, other.data, keys),
    stamps: setHistories(current.stamps, keys, key => getHistory(other.stamps, key)),
  };
}

/**
 * The result of merging a version from outside sync, or undefined when `stored` stays as it is. A
 * deleted record returns only for an edit later than the deletion.
 */
export function mergeForeignVersion(
  stored: RecordEnvelope,
  other: StampedData,
): StampedData | undefined {
  const current = readStampedData(stored);
  const result = current && mergeVersions(current, other);
  const staysDeleted =
    stored.deleted && getNewestStampTimeMs(other.stamps) <= getDeletionTimeMs(stored);
  return result === current || staysDeleted ? undefined : result;
}

/**
 * The units whose value in `version` is not in `result`, and was not seen by the edit that replaced
 * it. An order holds no content, so it is never lost.
 */
export function listLostUnits(version: StampedData, result: StampedData): string[] {
  return listChangedUnits(version.type, version.data, result.data).filter(
    key => !isOrderUnit(version.type, key) && !hasSeenUnit(result, version, key),
  );
}

/** Whether `version` has an edit that `current` lacks and only a newer release can merge. */
export function hasUndeclaredEdit(version: StampedData, current: StampedData): boolean {
  return Object.keys(version.stamps.units).some(
    key => isUndeclaredUnit(version.type, key) && !hasSeenUnit(current, version, key),
  );
}

function hasSeenUnit(result: StampedData, version: StampedData, key: string): boolean {
  const stamp = getStamp(version.stamps, key);
  return stamp === ZERO_STAMP || getHistory(result.stamps, key).includes(stamp);
}
