export type PdfDefect = 'corruptPdf' | 'lockedPdf';

/** Opens a PDF as a trial. */
export type PdfInspector = (bytes: Uint8Array) => Promise<PdfDefect | null>;
