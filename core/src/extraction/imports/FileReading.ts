import { LIMITS } from '../../foundation/limits';
import { ValidationError } from '../../foundation/validation/ValidationError';
import { detectBookingFormat } from './detectBookingFormat';
import { assignTickets } from './merge/assignTickets';
import { mergeDuplicateLists, mergeReadings, rateReading } from './merge/mergeBookingLists';
import type { EnclosedFile, FileContent, ReaderContext, Section } from './model/BookingReader';
import {
  createTravelers,
  type FoundBooking,
  type FoundTraveler,
  type OriginalFile,
  type SourceFile,
} from './model/FoundBooking';
import { assertBookingCount, ImportError } from './model/ImportError';
import { READERS } from './readers';
import { readSection } from './readSection';

export interface ImportProblem {
  /** The chosen file, or the attachment within it. */
  fileName: string;
  error: ValidationError;
}

interface Findings {
  bookings: FoundBooking[];
  /** Barcodes with no booking beside them. */
  tickets: FoundTraveler[];
}

export type BaseContext = Omit<ReaderContext, 'reserveScan' | 'reportError'>;

/** Each level copies what it encloses. */
const MAX_DEPTH = 5;

/** Reads one chosen file and the files inside it, which share its limits. */
export class FileReading {
  readonly problems: ImportProblem[] = [];
  needsSmartPaste = false;
  private partCount = 0;
  private scanCount = 0;

  /** Null, with a problem, when the file cannot be read. */
  async readFile(
    file: SourceFile,
    baseContext: BaseContext,
    depth = 0,
    allowsImageScan = true,
  ): Promise<(Findings & { original: OriginalFile }) | null> {
    try {
      const format = await detectBookingFormat(file.bytes);
      if (!format) {
        // A mail also carries signatures and contact cards.
        return depth > 0
          ? null
          : this.reportError(
              file,
              new ImportError('unsupportedBookingFile', `file (${file.name}) has no known format`),
            );
      }
      const { isSmartPaste, loadReader } = READERS[format];
      const context: ReaderContext = {
        ...baseContext,
        reserveScan: () =>
          (allowsImageScan || format !== 'image') && this.reserveScan(file, baseContext),
        reportError: error => this.reportError(file, error),
      };
      const content = await (await loadReader())(file.bytes, context);
      context.referenceDate = content.referenceDate ?? context.referenceDate;
      this.needsSmartPaste ||= isSmartPaste && content.text.trim() !== '';
      const original = { name: file.name, bytes: file.bytes, format, text: content.text };
      const sections =
        isSmartPaste && !context.allowsSmartPaste
          ? content.sections.map(({ barcodes }) => ({ barcodes }))
          : content.sections;
      const findings = await this.addEnclosedFiles(
        this.readSections(sections, original, context),
        original,
        content,
        context,
        depth,
      );
      assertBookingCount(findings.bookings.length);
      return { ...findings, original };
    } catch (error) {
      return this.reportError(file, error);
    }
  }

  reportError({ name }: Pick<SourceFile, 'name'>, cause: unknown): null {
    const error =
      cause instanceof ValidationError
        ? cause
        : new ImportError('damagedBookingFile', `file (${name}) could not be parsed: ${cause}`);
    if (
      !this.problems.some(
        problem =>
          problem.fileName === name && problem.error.issues[0]?.code === error.issues[0]?.code,
      )
    ) {
      this.problems.push({ fileName: name, error });
    }
    return null;
  }

  private reserveScan(file: SourceFile, { allowsSmartPaste, signal }: BaseContext): boolean {
    this.needsSmartPaste = true;
    if (!allowsSmartPaste || signal?.aborted) {
      return false;
    }
    if (++this.scanCount > LIMITS.importScanCount) {
      this.reportError(
        file,
        new ImportError('tooManyScans', `scanCount exceeds the limit (${LIMITS.importScanCount})`),
      );
    }
    return this.scanCount <= LIMITS.importScanCount;
  }

  private readSections(
    sections: Section[],
    original: OriginalFile,
    context: ReaderContext,
  ): Findings {
    const markTicket = (traveler: FoundTraveler): FoundTraveler =>
      READERS[original.format].isTicket && (traveler.barcode || original.format === 'pass')
        ? { ...traveler, ticket: original }
        : traveler;
    const results = sections.map(section => {
      if (section.texts?.some(text => text.length > LIMITS.longTextLength)) {
        this.reportError(
          original,
          new ImportError(
            'textTruncated',
            `text.length exceeds the limit (${LIMITS.longTextLength})`,
          ),
        );
      }
      const bookings = readSection(section, context).map(booking => ({
        ...booking,
        travelers: booking.travelers.map(markTicket),
        originals: [original],
      }));
      return settleTickets(
        bookings,
        (section.barcodes ?? []).flatMap(barcode => createTravelers({ barcode })).map(markTicket),
      );
    });
    return settleTickets(
      mergeDuplicateLists(results.map(({ bookings }) => bookings)),
      results.flatMap(({ tickets }) => tickets),
    );
  }

  private async addEnclosedFiles(
    own: Findings,
    original: OriginalFile,
    { enclosedFiles = [] }: FileContent,
    context: ReaderContext,
    depth: number,
  ): Promise<Findings> {
    const results: (Findings & { original: OriginalFile })[] = [];
    for (const file of sortAttachmentsFirst(enclosedFiles)) {
      // A broken logo is not worth a message.
      const reading = file.isInline ? new FileReading() : this;
      if (++this.partCount > LIMITS.importPartCount || depth >= MAX_DEPTH) {
        reading.reportError(
          original,
          new ImportError(
            'tooManyParts',
            `partCount (${this.partCount}) or depth (${depth}) exceeds its limit`,
          ),
        );
        break;
      }
      // Recognition is slow, and most pictures in a mail are decoration.
      const allowsImageScan = !file.isInline && own.bookings.length === 0;
      const result = context.signal?.aborted
        ? null
        : await reading.readFile(
            { name: file.name || original.name, bytes: file.bytes },
            context,
            depth + 1,
            allowsImageScan,
          );
      results.push(...(result ? [result] : []));
    }
    // Files of one format are separate tickets; those of different formats repeat each other.
    const formats = [...new Set(results.map(result => result.original.format))];
    const readings = formats.map(format =>
      mergeDuplicateLists(
        results.filter(result => result.original.format === format).map(({ bookings }) => bookings),
      ),
    );
    const bookings = [own.bookings, ...readings]
      .sort(
        (left, right) =>
          rankReading(right) - rankReading(left) || rateReading(right) - rateReading(left),
      )
      .reduce((merged, reading) => mergeReadings(merged, reading), []);
    return settleTickets(
      bookings,
      [own, ...results].flatMap(({ tickets }) => tickets),
    );
  }
}

function sortAttachmentsFirst(files: EnclosedFile[]): EnclosedFile[] {
  return [...files].sort(
    (left, right) => Number(left.isInline ?? false) - Number(right.isInline ?? false),
  );
}

/** A calendar event states its times, but only suggests what kind of booking it is. */
function rankReading(bookings: FoundBooking[]): number {
  const [booking] = bookings;
  const isPlainEvent = booking?.originals[0]?.format === 'calendar' && booking.kind === 'event';
  return isPlainEvent ? -1 : Number(bookings.some(({ isStructured }) => isStructured));
}

function settleTickets(bookings: FoundBooking[], tickets: FoundTraveler[]): Findings {
  return {
    bookings: assignTickets(bookings, tickets),
    tickets: bookings.length > 0 ? [] : tickets,
  };
}
