import { purgeOrphanedScans } from '@stopfolio/core/extraction/receipts/scans/purgeOrphanedScans';
import type { ReceiptScan } from '@stopfolio/core/extraction/receipts/scans/receiptScans';
import { recognizeScan } from '@stopfolio/core/extraction/receipts/scans/recognizeScan';
import { useEffect, useState, type ReactNode } from 'react';
import { useAction } from '../../hooks/useAction';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useServices } from '../../services/useServices';
import { useAllScans, useScanProgress } from './useScans';

/** Lets the app cache itself first. */
const MODEL_CACHE_DELAY_MS = 5000;

/** Recognizes queued scans one at a time, whichever screen is open, and resumes after a restart. */
export function RecognitionTask(): ReactNode {
  const { store, adapters } = useServices();
  const isOnline = useIsOnline();
  const nextScan = useAllScans()?.find(scan => scan.status === 'queued');

  // Both effects run again at the next start, so their failures need no message.
  useEffect(() => void purgeOrphanedScans(store).catch(() => undefined), [store]);
  useEffect(() => {
    const { cacheModels } = adapters.textRecognizer;
    if (!isOnline || !cacheModels) {
      return undefined;
    }
    const timer = setTimeout(() => cacheModels().catch(() => undefined), MODEL_CACHE_DELAY_MS);
    return () => clearTimeout(timer);
  }, [adapters, isOnline]);

  return nextScan ? <ScanRecognition key={nextScan.id} queuedScan={nextScan} /> : null;
}

/** Recognizes one scan while mounted. Canceling or discarding the scan unmounts it. */
function ScanRecognition({ queuedScan }: { queuedScan: ReceiptScan }): null {
  const { store, adapters } = useServices();
  const action = useAction((signal: AbortSignal) => {
    const onProgress = (fraction: number): void => {
      if (!signal.aborted) {
        useScanProgress.setState({ scanId: queuedScan.id, fraction });
      }
    };
    onProgress(0);
    const { textRecognizer, mediaFiles: files } = adapters;
    return recognizeScan(queuedScan, { store, textRecognizer, files, signal, onProgress });
  });
  const [startRecognition] = useState(() => action);

  useEffect(() => {
    const controller = new AbortController();
    void startRecognition(controller.signal);
    return () => controller.abort();
  }, [startRecognition]);
  return null;
}
