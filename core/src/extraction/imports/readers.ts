import type { BookingReader } from './model/BookingReader';
import type { BookingFormat } from './model/FoundBooking';

interface ReaderEntry {
  /** Without Smart Paste, only the barcodes and the enclosed files of this format are read. */
  isSmartPaste: boolean;
  /** A file of this format that holds a traveler's barcode is their ticket. */
  isTicket: boolean;
  loadReader(): Promise<BookingReader>;
}

export const READERS: Record<BookingFormat, ReaderEntry> = {
  text: {
    isSmartPaste: true,
    isTicket: false,
    loadReader: async () => (await import('./mail/readTextFiles')).readPlainText,
  },
  html: {
    isSmartPaste: true,
    isTicket: false,
    loadReader: async () => (await import('./mail/readTextFiles')).readHtmlFile,
  },
  mail: {
    isSmartPaste: true,
    isTicket: false,
    loadReader: async () => (await import('./mail/readMail')).readMail,
  },
  pdf: {
    isSmartPaste: true,
    isTicket: true,
    loadReader: async () => (await import('./pages/readPages')).readPdf,
  },
  image: {
    isSmartPaste: true,
    isTicket: true,
    loadReader: async () => (await import('./pages/readPages')).readImage,
  },
  pass: {
    isSmartPaste: false,
    isTicket: true,
    loadReader: async () => (await import('./pass/readPass')).readPass,
  },
  passBundle: {
    isSmartPaste: false,
    isTicket: false,
    loadReader: async () => (await import('./pass/readPass')).readPassBundle,
  },
  calendar: {
    isSmartPaste: false,
    isTicket: false,
    loadReader: async () => (await import('./calendar/readCalendar')).readCalendar,
  },
};
