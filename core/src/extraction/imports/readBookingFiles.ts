import type { IncomingFile } from '../../foundation/adapters/IncomingFile';
import { LIMITS } from '../../foundation/limits';
import { consumeFile } from '../../media/importAttachment';
import type { Barcode } from '../../records/cardTraveler';
import { loadExtractionContext } from '../bookings/ExtractionContext';
import { createImportedCards, type ImportedCard } from './createImportedCards';
import { FileReading, type BaseContext, type ImportProblem } from './FileReading';
import { mergeDuplicateLists } from './merge/mergeBookingLists';
import type { ImportOptions } from './model/BookingReader';
import type { FoundBooking, OriginalFile } from './model/FoundBooking';
import { ImportError } from './model/ImportError';

export interface BookingImport {
  /** In travel order. A booking that several files hold is one card. */
  cards: ImportedCard[];
  /** The files that were read but hold no booking, with any barcodes in them. */
  filesWithoutBookings: { original: OriginalFile; barcodes: Barcode[] }[];
  /** What was not read. The other files, and the rest of a mail, still were. */
  problems: ImportProblem[];
  /** A file has content that only Smart Paste reads. Without `allowsSmartPaste` it was skipped. */
  needsSmartPaste: boolean;
}

/**
 * Turns booking files of any format into proposed cards, on the device, and releases `files`.
 * Nothing is stored. Rejects only when there are too many files. Import this module on first use.
 */
export async function readBookingFiles(
  files: IncomingFile[],
  options: ImportOptions,
): Promise<BookingImport> {
  if (files.length > LIMITS.importFileCount) {
    await Promise.all(files.map(file => file.releaseFile()));
    throw new ImportError(
      'tooManyFiles',
      `files.length (${files.length}) exceeds the limit (${LIMITS.importFileCount})`,
    );
  }
  const context = await loadReaderContext(options);
  const result: Omit<BookingImport, 'cards'> = {
    filesWithoutBookings: [],
    problems: [],
    needsSmartPaste: false,
  };
  const bookingLists: FoundBooking[][] = [];
  for (const file of files) {
    const reading = new FileReading();
    const bytes = await consumeFile(file).catch(error => reading.reportError(file, error));
    const findings =
      bytes && !options.signal?.aborted
        ? await reading.readFile({ name: file.name, bytes }, context)
        : null;
    if (findings?.bookings.length === 0) {
      result.filesWithoutBookings.push({
        original: findings.original,
        barcodes: findings.tickets.flatMap(({ barcode }) => barcode ?? []),
      });
    }
    bookingLists.push(findings?.bookings ?? []);
    result.problems.push(...reading.problems);
    result.needsSmartPaste ||= reading.needsSmartPaste;
  }
  return {
    ...result,
    cards: createImportedCards(mergeDuplicateLists(bookingLists), context.airports),
  };
}

export async function loadReaderContext(options: ImportOptions): Promise<BaseContext> {
  const [extractionContext] = await Promise.all([
    loadExtractionContext(options.referenceDate, options.stopNames),
    options.adapters.loadTextDecoding?.(),
  ]);
  return { ...options, ...extractionContext };
}
