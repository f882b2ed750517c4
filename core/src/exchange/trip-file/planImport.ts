import { getOwningTripId } from '../../records/recordData';
import { getVersionIdsByRecordId } from '../../storage/envelopeQueries';
import type { RecordStore } from '../../storage/RecordStore';
import type { FileRecord, TripFileContent } from './tripFileFormat';

export interface ImportPlan {
  /** Records that keep their ids. */
  addedRecords: FileRecord[];
  /** Records that get new ids, because the device uses an id of their trip. */
  copiedRecords: FileRecord[];
  /** Records of a backup that the device has in the same version. */
  unchangedRecords: FileRecord[];
  /** A backup's Emergency Card, when the device has another version of its own. */
  emergencyInfoToMerge: FileRecord | undefined;
}

/** Decides per trip, so that an import never changes or adds to a trip that is on the device. */
export async function planImport(
  store: RecordStore,
  { scope, records }: TripFileContent,
): Promise<ImportPlan> {
  const storedVersionIds = await getVersionIdsByRecordId(store);
  const getGroupId = (record: FileRecord): string => getOwningTripId(record) ?? record.id;
  const collidingGroupIds = new Set<string>();
  const changedGroupIds = new Set<string>();
  for (const record of records) {
    const groupId = getGroupId(record);
    if (storedVersionIds.has(record.id) || storedVersionIds.has(groupId)) {
      collidingGroupIds.add(groupId);
    }
    // A copy consists of live records, so tombstones and sync conflicts are no reason for one.
    const isCopyable = !record.deleted && record.type !== 'conflict';
    if (scope === 'trip' || (isCopyable && storedVersionIds.get(record.id) !== record.versionId)) {
      changedGroupIds.add(groupId);
    }
  }

  const plan: ImportPlan = {
    addedRecords: [],
    copiedRecords: [],
    unchangedRecords: [],
    emergencyInfoToMerge: undefined,
  };
  for (const record of records) {
    const groupId = getGroupId(record);
    if (!collidingGroupIds.has(groupId)) {
      plan.addedRecords.push(record);
    } else if (!changedGroupIds.has(groupId)) {
      plan.unchangedRecords.push(record);
    } else if (record.type === 'emergencyInfo') {
      plan.emergencyInfoToMerge = record;
    } else if (!record.deleted) {
      plan.copiedRecords.push(record);
    }
  }
  return plan;
}
