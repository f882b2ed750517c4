import { v4 as createUuid } from 'uuid';
import type { FileStore } from '../../foundation/adapters/FileStore';
import { EMERGENCY_INFO_ID } from '../../records/emergencyInfoDeclaration';
import type { RecordStore } from '../../storage/RecordStore';
import type { Transaction } from '../../storage/Transaction';
import { selectRecordData } from './fileRecords';
import { importMedia, type MediaImport } from './importMedia';
import type { OpenedTripFile } from './openTripFile';
import { planImport, type ImportPlan } from './planImport';
import type { FileRecord } from './tripFileFormat';

export interface ImportResult {
  /** The ids that the imported trips have on this device. */
  tripIds: string[];
  skippedMediaCount: number;
}

/** Writes the media, then all records in one transaction. A failure removes the written media. */
export async function importTripFile(
  store: RecordStore,
  mediaFiles: FileStore,
  tripFile: OpenedTripFile,
  onProgress?: (fraction: number) => void,
): Promise<ImportResult> {
  const mediaImport: MediaImport = { writtenIds: [], replacedIds: new Map(), skippedCount: 0 };
  try {
    await importMedia(tripFile, mediaFiles, mediaImport, onProgress);
    const tripIds = await store.runTransaction(async transaction => {
      const plan = await planImport(store, tripFile);
      const records = assignIds(plan, mediaImport.replacedIds);
      records.forEach(record => transaction.importRecord({ ...record, changedAt: null }));
      if (plan.emergencyInfoToMerge) {
        await mergeEmergencyInfo(store, transaction, plan.emergencyInfoToMerge);
      }
      return selectRecordData(records, 'trip').map(trip => trip.id);
    });
    return { tripIds, skippedMediaCount: mediaImport.skippedCount };
  } catch (error) {
    for (const fileId of mediaImport.writtenIds) {
      await mediaFiles.deleteFile(fileId);
    }
    throw error;
  }
}

/** Replaces an id wherever it is a value, so references in a newer release's fields stay intact. */
function assignIds(
  { addedRecords, copiedRecords }: ImportPlan,
  mediaIds: Map<string, string>,
): FileRecord[] {
  const newIds = new Map<unknown, string>(mediaIds);
  copiedRecords.forEach(({ id }) => newIds.set(id, createUuid()));
  if (newIds.size === 0) {
    return addedRecords;
  }
  return [...addedRecords, ...copiedRecords].map(record => {
    const json = JSON.stringify(record, (_, value) => newIds.get(value) ?? value);
    return json === JSON.stringify(record)
      ? record
      : { ...JSON.parse(json), versionId: createUuid(), ancestors: [], revision: 0 };
  });
}

/** There is one Emergency Card, so the device's stays and gains only what it lacks. */
async function mergeEmergencyInfo(
  store: RecordStore,
  transaction: Transaction,
  record: FileRecord,
): Promise<void> {
  const [imported] = selectRecordData([record], 'emergencyInfo');
  if (!imported) {
    return;
  }
  const { id, ...importedData } = imported;
  const stored = await store.getRecord('emergencyInfo', EMERGENCY_INFO_ID);
  const filledFields = Object.entries(stored?.data ?? {}).filter(
    ([, value]) => String(value ?? '') !== '',
  );
  await transaction.saveRecord(
    'emergencyInfo',
    { ...importedData, ...Object.fromEntries(filledFields) },
    stored ?? record,
  );
}
