import {
  listScans,
  SCAN_KEY_PREFIX,
  type ReceiptScan,
} from '@stopfolio/core/extraction/receipts/scans/receiptScans';
import { create } from 'zustand';
import { useStoreQuery } from '../../hooks/useStoreQuery';

export type ScanPhase = 'waiting' | 'reading' | 'canceled' | 'failed' | 'noReceipt' | 'ready';

/** The scan that is being recognized. `fraction` stays 0 on an engine that reports no progress. */
export const useScanProgress = create<{ scanId: string | null; fraction: number }>(() => ({
  scanId: null,
  fraction: 0,
}));

export function useAllScans(): ReceiptScan[] | undefined {
  return useStoreQuery({
    key: ['receiptScans'],
    localKeyPrefixes: [SCAN_KEY_PREFIX],
    read: listScans,
  });
}

export function useTripScans(tripId: string): ReceiptScan[] | undefined {
  return useAllScans()?.filter(scan => scan.tripId === tripId);
}

export function useScanPhase({ id, status, receipt }: ReceiptScan): ScanPhase {
  const isActive = useScanProgress(progress => progress.scanId === id);
  if (status === 'queued') {
    return isActive ? 'reading' : 'waiting';
  }
  if (status === 'recognized') {
    return receipt?.total ? 'ready' : 'noReceipt';
  }
  return status;
}
