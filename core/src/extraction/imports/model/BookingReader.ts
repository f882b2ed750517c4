import type { CityDirectory } from '../../../cities/CityDirectory';
import type { DocumentDecoder } from '../../../foundation/adapters/DocumentDecoder';
import type { FileStore } from '../../../foundation/adapters/FileStore';
import type { ImageProcessor } from '../../../foundation/adapters/ImageProcessor';
import type { TextRecognizer } from '../../../foundation/adapters/TextRecognizer';
import { addCalendarDays } from '../../../foundation/time/calendarDates';
import type { Barcode } from '../../../records/cardTraveler';
import type { ExtractionContext } from '../../bookings/ExtractionContext';
import type { FoundBooking, SourceFile } from './FoundBooking';

/** `PlatformAdapters` satisfies it. */
export interface ImportAdapters {
  documentDecoder: Omit<DocumentDecoder, 'renderPdf'>;
  imageProcessor: ImageProcessor;
  textRecognizer: TextRecognizer;
  /** Holds an image while it is recognized. Nothing stays in it. */
  mediaFiles: FileStore;
  loadTextDecoding?(): Promise<unknown>;
}

export interface ImportOptions {
  adapters: ImportAdapters;
  /** Dates without a year follow this day. A mail uses its own date instead. */
  referenceDate: string;
  /** Shows a UTC time whose place is unknown: the trip's zone, or else the device's. */
  fallbackTimeZone: string;
  /** BCP 47. It selects a pass's translation. */
  locale: string;
  /** When false, only passes, calendars and barcodes are read. */
  allowsSmartPaste: boolean;
  stopNames?: string[];
  /** Selects the script for text recognition on phones. */
  countryCode?: string | null;
  signal?: { readonly aborted: boolean };
}

export interface ReaderContext extends ExtractionContext, Omit<ImportOptions, 'stopNames'> {
  cities: CityDirectory;
  /** Whether one more image may go through text recognition. */
  reserveScan(): boolean;
  /** Reports a failure that leaves the rest of the file readable. */
  reportError(error: unknown): null;
}

/** Reads dates without a year as following `date`, or the day before it in another time zone. */
export function moveReferenceDate(context: ReaderContext, date: string | undefined): ReaderContext {
  return date ? { ...context, referenceDate: addCalendarDays(date, -1) } : context;
}

/** A part of a file that stands alone, such as one ticket of a PDF or one event of a calendar. */
export interface Section {
  bookings?: FoundBooking[];
  /** Renderings of the same content for the text extractor, the preferred one first. */
  texts?: string[];
  barcodes?: Barcode[];
  /** Completes or corrects the merged bookings of the section. */
  reviseBookings?(bookings: FoundBooking[], context: ReaderContext): FoundBooking[];
}

export interface EnclosedFile extends SourceFile {
  /** A picture within a mail's body. */
  isInline?: boolean;
}

export interface FileContent {
  /** For people to read. */
  text: string;
  sections: Section[];
  enclosedFiles?: EnclosedFile[];
  /** The reference date of this file and of those inside it. */
  referenceDate?: string;
}

export type BookingReader = (bytes: Uint8Array, context: ReaderContext) => Promise<FileContent>;
