import type { RecordStore } from '../../../storage/RecordStore';
import { getToday } from '../../../foundation/time/calendarDates';
import { findVisitedStop, sortStops } from '../../../trips/stopOrder';
import {
  MissingModelError,
  type RecognitionRequest,
  type TextRecognizer,
} from '../../../foundation/adapters/TextRecognizer';
import type { ReceiptReading } from './readReceipt';
import { updateScan, type ReceiptScan } from './receiptScans';

export interface ScanJob extends Pick<RecognitionRequest, 'files' | 'signal' | 'onProgress'> {
  store: RecordStore;
  textRecognizer: TextRecognizer;
}

/** Keeps an image that crashes the engine from crashing the app at every start. */
const MAX_ATTEMPT_COUNT = 3;

/** Moves a queued scan to `recognized` or to a failure. An aborted job leaves it as it is. */
export async function recognizeScan(scan: ReceiptScan, job: ScanJob): Promise<void> {
  const attemptCount = scan.attemptCount + 1;
  await updateScan(job.store, scan, { attemptCount });
  const result =
    attemptCount > MAX_ATTEMPT_COUNT
      ? describeFailure()
      : await readScan(scan, job).then(
          reading => ({ ...reading, status: 'recognized' as const }),
          describeFailure,
        );
  if (!job.signal.aborted) {
    await updateScan(job.store, scan, result);
  }
}

function describeFailure(error?: unknown): Pick<ReceiptScan, 'receipt' | 'status'> {
  return { receipt: null, status: error instanceof MissingModelError ? 'noScanner' : 'failed' };
}

async function readScan(
  scan: ReceiptScan,
  { store, textRecognizer, ...request }: ScanJob,
): Promise<ReceiptReading> {
  const [trip, stops, { readReceipt }] = await Promise.all([
    store.getRecord('trip', scan.tripId),
    store.listRecords('stop', scan.tripId),
    import('./readReceipt'),
  ]);
  const today = getToday(store.clock);
  return readReceipt(
    countryCode =>
      textRecognizer.recognizeText({ ...request, fileId: scan.image.mediaId, countryCode }),
    {
      countryCode: findVisitedStop(stops, today)?.data.countryCode ?? null,
      stops: sortStops(stops).map(({ data }) => data),
      tripDates: trip?.data ?? null,
      today,
    },
  );
}
