import { purgeOrphanedScans } from '@stopfolio/core/extraction/receipts/scans/purgeOrphanedScans';
import {
  listScans,
  SCAN_KEY_PREFIX,
  type ReceiptScan,
} from '@stopfolio/core/extraction/receipts/scans/receiptScans';
import { recognizeScan } from '@stopfolio/core/extraction/receipts/scans/recognizeScan';
import type { TaskScope } from '@stopfolio/core/foundation/async/TaskScope';
import { isPurposeAllowed } from '@stopfolio/core/settings/settings';
import type { RecordStore } from '@stopfolio/core/storage/RecordStore';
import { createErrorMessages } from '../../i18n/createErrorMessages';
import type { AppServices } from '../createServices';
import { scanProgressStore } from '../scanProgressStore';
import type { TaskHost } from './TaskHost';
import { watchStore } from './watchStore';

/** Lets the app cache itself first. */
const MODEL_CACHE_DELAY_MS = 5000;

/** Recognizes queued scans one at a time, whichever screen is open, and resumes after a restart. */
export function startRecognitionTask(
  scope: TaskScope,
  services: AppServices,
  host: TaskHost,
): void {
  const { store } = services;
  // Both run again at the next start, so their failures need no message.
  purgeOrphanedScans(store).catch(() => undefined);
  cacheModelsWhenOnline(scope, services);

  const scans = watchStore(scope, store, { localKeyPrefixes: [SCAN_KEY_PREFIX], read: listScans });
  const findQueuedScan = (): ReceiptScan | undefined =>
    scans.getResult()?.find(scan => scan.status === 'queued');
  scope.watchValues(
    [scans.subscribeToResults],
    () => [findQueuedScan()?.id],
    (_values, scanScope) => {
      const scan = findQueuedScan();
      return scan && runRecognition(scan, scanScope, services, host);
    },
  );
}

function cacheModelsWhenOnline(scope: TaskScope, { store, settings, adapters }: AppServices): void {
  const {
    connectivity,
    textRecognizer: { cacheModels },
  } = adapters;
  if (!cacheModels) {
    return;
  }
  const countries = watchStore(scope, store, { recordTypes: ['stop'], read: listStopCountries });
  const getCountryCodes = (): string[] => countries.getResult() ?? [];
  scope.watchValues(
    [connectivity.subscribeToChanges, settings.subscribe, countries.subscribeToResults],
    () => [
      connectivity.isOnline() && isPurposeAllowed(settings.getState(), 'scanner'),
      getCountryCodes().join(),
    ],
    ([canDownload], childScope) => {
      if (canDownload) {
        const timer = setTimeout(
          () => cacheModels(getCountryCodes()).catch(() => undefined),
          MODEL_CACHE_DELAY_MS,
        );
        childScope.addCleanup(() => clearTimeout(timer));
      }
    },
  );
}

async function listStopCountries(store: RecordStore): Promise<string[]> {
  const stops = await store.listRecords('stop');
  return [...new Set(stops.flatMap(({ data }) => data.countryCode ?? []))].sort();
}

/** Canceling or discarding the scan stops `scanScope`, which aborts the recognition. */
async function runRecognition(
  scan: ReceiptScan,
  scanScope: TaskScope,
  { store, adapters, taskSupervisor }: AppServices,
  host: TaskHost,
): Promise<void> {
  const { textRecognizer, mediaFiles: files } = adapters;
  const controller = new AbortController();
  const { signal } = controller;
  scanScope.addCleanup(() => controller.abort());
  const onProgress = (fraction: number): void => {
    if (!signal.aborted) {
      scanProgressStore.setState({ scanId: scan.id, fraction });
    }
  };
  onProgress(0);
  try {
    await recognizeScan(scan, { store, textRecognizer, files, signal, onProgress });
  } catch (error) {
    // The user is waiting for this scan, and is told once rather than at every restart.
    if (!taskSupervisor.getFailedTaskNames().includes('recognition')) {
      host.showMessage(createErrorMessages().describeError(error));
    }
    throw error;
  }
}
