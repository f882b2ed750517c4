import { v4 as createUuid } from 'uuid';
import { createScan, getScanKey } from '../../extraction/receipts/scans/receiptScans';
import { findUnreferencedMediaIds } from '../../storage/mediaQueries';
import type { RecordStore } from '../../storage/RecordStore';
import type { Transaction } from '../../storage/Transaction';
import { UNREFERENCED_FILES_KEY } from '../../trash/deleteExpiredData';
import { getBatchKey } from '../incomingBatches';
import type { TripFileContent } from './tripFileFormat';

/** Queues a backup's unreviewed receipts and unfiled files, except those already in use here. */
export async function restorePendingFiles(
  store: RecordStore,
  transaction: Transaction,
  { scans = [], waitingFiles = [] }: Pick<TripFileContent, 'scans' | 'waitingFiles'>,
): Promise<void> {
  const mediaIds = [...scans.map(({ image }) => image), ...waitingFiles].map(file => file.mediaId);
  const unusedIds = new Set(
    await findUnreferencedMediaIds(store, mediaIds, UNREFERENCED_FILES_KEY),
  );
  for (const { tripId, image } of scans.filter(scan => unusedIds.has(scan.image.mediaId))) {
    const scan = createScan(tripId, image, transaction.timeMs);
    transaction.setLocalValue(getScanKey(scan.id), scan);
  }
  const files = waitingFiles.filter(({ mediaId }) => unusedIds.has(mediaId));
  if (files.length > 0) {
    transaction.setLocalValue(getBatchKey(createUuid()), files);
  }
}
