import type { Stop } from '../../../records/recordTypes';
import type { RecordStore } from '../../../storage/RecordStore';
import { getToday } from '../../../foundation/time/calendarDates';
import { findCurrentOrNextStop, findStopOnDate, sortStops } from '../../../trips/stopOrder';
import type { ParsedReceipt } from '../ParsedReceipt';
import type {
  RecognitionRequest,
  TextRecognizer,
} from '../../../foundation/adapters/TextRecognizer';
import { updateScan, type ReceiptScan } from './receiptScans';

export interface ScanJob extends Pick<RecognitionRequest, 'files' | 'signal' | 'onProgress'> {
  store: RecordStore;
  textRecognizer: TextRecognizer;
}

/** Keeps an image that crashes the engine from crashing the app at every start. */
const MAX_ATTEMPT_COUNT = 3;

/** Moves a queued scan to `recognized` or `failed`. An aborted job leaves it as it is. */
export async function recognizeScan(scan: ReceiptScan, job: ScanJob): Promise<void> {
  const attemptCount = scan.attemptCount + 1;
  await updateScan(job.store, scan, { attemptCount });
  const receipt =
    attemptCount > MAX_ATTEMPT_COUNT ? null : await readReceipt(scan, job).catch(() => null);
  if (!job.signal.aborted) {
    await updateScan(job.store, scan, { status: receipt ? 'recognized' : 'failed', receipt });
  }
}

async function readReceipt(
  scan: ReceiptScan,
  { store, textRecognizer, ...request }: ScanJob,
): Promise<ParsedReceipt> {
  const trip = await store.getRecord('trip', scan.tripId);
  const stops = await store.listRecords('stop', scan.tripId);
  const today = getToday(store.clock);
  const countryCode = findNearestStop(stops, today)?.data.countryCode ?? null;
  const [boxes, { parseReceipt }] = await Promise.all([
    textRecognizer.recognizeText({ ...request, fileId: scan.image.mediaId, countryCode }),
    import('../parseReceipt'),
  ]);
  const context = { countryCode, tripDates: trip?.data ?? null, today };
  const receipt = parseReceipt(boxes, context);
  // A receipt scanned days later belongs to the stop of its own date.
  const datedCountryCode = receipt.date && findStopOnDate(stops, receipt.date)?.data.countryCode;
  return datedCountryCode && datedCountryCode !== countryCode
    ? parseReceipt(boxes, { ...context, countryCode: datedCountryCode })
    : receipt;
}

function findNearestStop(stops: Stop[], today: string): Stop | undefined {
  return findCurrentOrNextStop(stops, today) ?? sortStops(stops).at(-1);
}
