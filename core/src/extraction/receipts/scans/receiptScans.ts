import type { Attachment } from '../../../records/attachment';
import type { RecordStore } from '../../../storage/RecordStore';
import type { ParsedReceipt } from '../ParsedReceipt';
import type { PrintLayout } from './printLayout';

export const SCAN_KEY_PREFIX = 'receiptScan:';

/** A stored receipt image that is not an expense yet. It never leaves the device. */
export interface ReceiptScan {
  id: string;
  tripId: string;
  /** The picture that is read. */
  image: Attachment;
  /** The picture as it was taken, when `image` is the user's crop of it. */
  originalImage?: Attachment;
  layout?: PrintLayout | null;
  addedAtMs: number;
  status: 'queued' | 'canceled' | 'failed' | 'noScanner' | 'recognized';
  /** Recognitions begun since it was queued. More than one means that the app was killed. */
  attemptCount: number;
  receipt: ParsedReceipt | null;
}

export function getScanKey(scanId: string): string {
  return SCAN_KEY_PREFIX + scanId;
}

/** Every trip's scans, oldest first. */
export async function listScans(store: RecordStore): Promise<ReceiptScan[]> {
  const scans = await store.listLocalValues<ReceiptScan>(SCAN_KEY_PREFIX);
  return [...scans.values()]
    .map(completeScan)
    .sort((first, second) => first.addedAtMs - second.addedAtMs);
}

/** Release 1.0.0 read no items. */
function completeScan({ receipt, ...scan }: ReceiptScan): ReceiptScan {
  const noItems: Partial<ParsedReceipt> = { items: [], discount: null, areItemsReconciled: false };
  return { ...scan, receipt: receipt && { ...noItems, ...receipt } };
}

export function createScan(tripId: string, image: Attachment, addedAtMs: number): ReceiptScan {
  return {
    id: image.mediaId,
    tripId,
    image,
    addedAtMs,
    status: 'queued',
    attemptCount: 0,
    receipt: null,
  };
}

/** `image` must already be in the file store. */
export async function addScan(
  store: RecordStore,
  tripId: string,
  image: Attachment,
): Promise<ReceiptScan> {
  const scan = createScan(tripId, image, store.clock.getTimeMs());
  await storeScan(store, scan);
  return scan;
}

export function storeScan(store: RecordStore, scan: ReceiptScan): Promise<void> {
  return store.setLocalValue(getScanKey(scan.id), scan);
}

export function removeScan(store: RecordStore, scan: ReceiptScan): Promise<void> {
  return store.setLocalValue(getScanKey(scan.id), null);
}

/** Does nothing when the scan was removed, or its status changed, after `scan` was read. */
export function updateScan(
  store: RecordStore,
  scan: ReceiptScan,
  patch: Partial<ReceiptScan>,
): Promise<void> {
  const key = getScanKey(scan.id);
  return store.runTransaction(async transaction => {
    const storedScan = await store.getLocalValue<ReceiptScan>(key);
    if (storedScan?.status === scan.status) {
      transaction.setLocalValue(key, { ...storedScan, ...patch });
    }
  });
}

export function cancelScan(store: RecordStore, scan: ReceiptScan): Promise<void> {
  return updateScan(store, scan, { status: 'canceled' });
}

export function retryScan(store: RecordStore, scan: ReceiptScan): Promise<void> {
  return updateScan(store, scan, { status: 'queued', attemptCount: 0 });
}

/** Queues the user's crop of the scan's original picture. */
export function replaceScanImage(
  store: RecordStore,
  scan: ReceiptScan,
  image: Attachment,
): Promise<void> {
  return updateScan(store, scan, {
    image,
    originalImage: scan.originalImage ?? scan.image,
    layout: null,
    receipt: null,
    status: 'queued',
    attemptCount: 0,
  });
}
