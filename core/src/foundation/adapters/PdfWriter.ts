import type { ShareOutcome } from './FileSharer';

export interface PrintDocument {
  /** From `buildFileName`. */
  fileName: string;
  /** A whole HTML document that has no scripts and loads nothing. */
  html: string;
}

export interface PdfWriter {
  /** Shares a PDF file on a phone. A browser opens its print dialog, which saves the PDF. */
  exportPdf(document: PrintDocument): Promise<ShareOutcome>;
}
