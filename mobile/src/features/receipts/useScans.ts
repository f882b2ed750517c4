import {
  listScans,
  SCAN_KEY_PREFIX,
  type ReceiptScan,
} from '@stopfolio/core/extraction/receipts/scans/receiptScans';
import { useStore } from 'zustand';
import { useStoreQuery } from '../../hooks/useStoreQuery';
import { scanProgressStore } from '../../services/scanProgressStore';

export type ScanPhase =
  'waiting' | 'reading' | 'canceled' | 'failed' | 'noScanner' | 'noReceipt' | 'ready';

export function useTripScans(tripId: string): ReceiptScan[] | undefined {
  return useStoreQuery({
    key: ['receiptScans'],
    localKeyPrefixes: [SCAN_KEY_PREFIX],
    read: listScans,
  })?.filter(scan => scan.tripId === tripId);
}

export function useScanFraction(): number {
  return useStore(scanProgressStore, progress => progress.fraction);
}

export function useScanPhase({ id, status, receipt }: ReceiptScan): ScanPhase {
  const isActive = useStore(scanProgressStore, progress => progress.scanId === id);
  if (status === 'queued') {
    return isActive ? 'reading' : 'waiting';
  }
  if (status === 'recognized') {
    return receipt?.total ? 'ready' : 'noReceipt';
  }
  return status;
}
