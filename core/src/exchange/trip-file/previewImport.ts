import type { FileStore } from '../../foundation/adapters/FileStore';
import type { RecordData } from '../../records/recordTypes';
import type { RecordStore } from '../../storage/RecordStore';
import { selectRecordData, summarizeContent, type ContentSummary } from './fileRecords';
import { findMissingMedia, type MissingMedia } from './findMissingMedia';
import type { OpenedTripFile } from './openTripFile';
import { planImport } from './planImport';
import { planUpdate, type UpdatePlan } from './planUpdate';

export interface PreviewedTrip extends RecordData<'trip'> {
  id: string;
  outcome: 'added' | 'copied' | 'unchanged';
  stopNames: string[];
}

export interface ImportPreview {
  trips: PreviewedTrip[];
  summary: ContentSummary;
  missingMedia: MissingMedia[];
  mergesEmergencyInfo: boolean;
  /** Null unless the device has a copy of a trip file's trip. */
  update: UpdatePlan | null;
}

export async function previewImport(
  store: RecordStore,
  mediaFiles: FileStore,
  tripFile: OpenedTripFile,
): Promise<ImportPreview> {
  const { records, mediaEntries } = tripFile;
  const content = { ...tripFile.manifest, records };
  const plan = await planImport(store, content);
  const stopNames = new Map<string, string[]>();
  for (const stop of selectRecordData(records, 'stop').sort(
    (left, right) => left.order - right.order,
  )) {
    const names = stopNames.get(stop.tripId) ?? [];
    names.push(stop.name);
    stopNames.set(stop.tripId, names);
  }
  return {
    trips: (['added', 'copied', 'unchanged'] as const).flatMap(outcome =>
      selectRecordData(plan[`${outcome}Records`], 'trip').map(trip => ({
        ...trip,
        outcome,
        stopNames: stopNames.get(trip.id) ?? [],
      })),
    ),
    summary: summarizeContent(records),
    missingMedia: findMissingMedia(records, [
      ...mediaEntries.keys(),
      ...(await mediaFiles.listFileIds()),
    ]),
    mergesEmergencyInfo: plan.emergencyInfoToMerge !== undefined,
    update: await planUpdate(store, content),
  };
}
