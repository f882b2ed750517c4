import { v4 as createUuid } from 'uuid';
import type { FileStore } from '../../foundation/adapters/FileStore';
import { EMERGENCY_INFO_ID } from '../../records/emergencyInfoDeclaration';
import type { RecordStore } from '../../storage/RecordStore';
import type { Transaction } from '../../storage/Transaction';
import { applyUpdate } from './applyUpdate';
import { listContentMediaIds, selectRecordData } from './fileRecords';
import { findMissingMedia, type MissingMedia } from './findMissingMedia';
import { importMedia, type MediaImport } from './importMedia';
import type { OpenedTripFile } from './openTripFile';
import { planImport } from './planImport';
import { planUpdate } from './planUpdate';
import { restorePendingFiles } from './restorePendingFiles';
import type { FileRecord, TripFileContent } from './tripFileFormat';

export interface ImportOptions {
  /** Merges the file into the device's copy of its trip, instead of adding a separate trip. */
  updatesCopy?: boolean;
  onProgress?: (fraction: number) => void;
}

export interface ImportResult {
  /** The ids that the imported trips have on this device. */
  tripIds: string[];
  damagedMedia: MissingMedia[];
}

/** Writes the media, then all records in one transaction. A failure removes the written media. */
export async function importTripFile(
  store: RecordStore,
  mediaFiles: FileStore,
  tripFile: OpenedTripFile,
  { updatesCopy, onProgress }: ImportOptions = {},
): Promise<ImportResult> {
  const content = { ...tripFile.manifest, records: tripFile.records };
  const mediaImport: MediaImport = { writtenIds: [], replacedIds: new Map(), skippedIds: [] };
  const { replacedIds, skippedIds } = mediaImport;
  try {
    await importMedia(tripFile, mediaFiles, mediaImport, onProgress);
    const tripIds = await store.runTransaction(async transaction => {
      const plan = updatesCopy && (await planUpdate(store, replaceIds(content, replacedIds)));
      if (!plan) {
        return addContent(store, transaction, content, replacedIds);
      }
      await applyUpdate(store, transaction, plan);
      return [plan.tripId];
    });
    return {
      tripIds,
      damagedMedia: skippedIds.length > 0 ? describeMedia(content, skippedIds) : [],
    };
  } catch (error) {
    for (const fileId of mediaImport.writtenIds) {
      await mediaFiles.deleteFile(fileId);
    }
    throw error;
  }
}

function describeMedia(content: TripFileContent, mediaIds: string[]): MissingMedia[] {
  const describedIds = new Set(mediaIds);
  const otherIds = listContentMediaIds(content).filter(id => !describedIds.has(id));
  return findMissingMedia(content.records, otherIds);
}

async function addContent(
  store: RecordStore,
  transaction: Transaction,
  content: TripFileContent,
  mediaIds: Map<string, string>,
): Promise<string[]> {
  const { addedRecords, copiedRecords, emergencyInfoToMerge } = await planImport(store, content);
  const newIds = new Map(mediaIds);
  copiedRecords.forEach(({ id }) => newIds.set(id, createUuid()));
  const copiedAt = new Date(transaction.timeMs).toISOString();
  const records = [
    ...addedRecords,
    ...copiedRecords.map(record =>
      record.type === 'trip' ? { ...record, data: { ...record.data, copiedAt } } : record,
    ),
  ].map(record => {
    const result = replaceIds(record, newIds);
    return result === record
      ? record
      : { ...result, versionId: createUuid(), ancestors: [], revision: 0 };
  });
  records.forEach(record => transaction.importRecord({ ...record, changedAt: null }));
  if (emergencyInfoToMerge) {
    await mergeEmergencyInfo(store, transaction, emergencyInfoToMerge);
  }
  const { scans, waitingFiles } = content;
  if (content.scope === 'backup') {
    await restorePendingFiles(store, transaction, replaceIds({ scans, waitingFiles }, newIds));
  }
  return selectRecordData(records, 'trip').map(trip => trip.id);
}

/**
 * Replaces an id wherever it is a value, so references in a newer release's fields stay intact.
 * Returns `source` itself when it has none of the ids.
 */
function replaceIds<Source>(source: Source, newIds: Map<string, string>): Source {
  if (newIds.size === 0) {
    return source;
  }
  const json = JSON.stringify(source, (_, value) => newIds.get(value) ?? value);
  return json === JSON.stringify(source) ? source : JSON.parse(json);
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
