import { NIL as NIL_UUID } from 'uuid';
import { parseRecordData } from '../recordData';
import type { RecordData, RecordType } from '../recordTypes';
import { getHistory, setHistories, ZERO_STAMP } from '../stamps';
import type { StampedData, VersionContent } from './mergeVersions';
import { copyUnits, isBlankValue, listChangedUnits, splitUnits } from './units';

/**
 * The version that an editor opened. Its content is unknown only in a draft of release 1.0.0 whose
 * record had changed before the upgrade.
 */
export type EditBase = Pick<VersionContent, 'id' | 'versionId'> &
  Partial<Pick<VersionContent, 'updatedAt' | 'data' | 'stamps'>>;

/** The values that the editor opened, against which it derives what it saves. */
export function readBaseData<Type extends RecordType>(
  type: Type,
  base: EditBase | null | undefined,
): RecordData<Type> | undefined {
  return (base?.data && parseRecordData(type, base.data)) as RecordData<Type> | undefined;
}

/** The common origin of a record that each device creates for itself, under one id. */
export function createEmptyBase(id: string): Required<EditBase> {
  const stamps = { base: ZERO_STAMP, units: {} };
  return { id, versionId: NIL_UUID, updatedAt: new Date(0).toISOString(), data: {}, stamps };
}

/**
 * Stands in for a base whose content is unknown, so that saving `editedData` loses nothing: what is
 * blank in it counts as untouched, and a value of `current` that it replaces counts as unseen.
 */
export function inferBase(current: StampedData, editedData: StampedData['data']): StampedData {
  const { type } = current;
  const changedKeys = listChangedUnits(type, current.data, editedData);
  const listBlankKeys = (data: StampedData['data']): string[] => {
    const units = splitUnits(type, data);
    return changedKeys.filter(key => isBlankValue(units.get(key)));
  };
  return {
    type,
    data: copyUnits(type, current.data, editedData, listBlankKeys(editedData)),
    stamps: setHistories({ base: ZERO_STAMP, units: {} }, listBlankKeys(current.data), key =>
      getHistory(current.stamps, key),
    ),
  };
}
