import type { PdfDefect } from './PdfInspector';
import type { TextBox } from './TextRecognizer';

// Results are plain JSON, because on a phone they cross from a web view.

export type DecodedBarcode = {
  format: 'qr' | 'aztec' | 'pdf417' | 'dataMatrix' | 'code128';
  /** The exact bytes in Base64. */
  payload: string;
};

export interface DecodedPage {
  boxes: TextBox[];
  barcodes: DecodedBarcode[];
  /** The page has so little text that it may be a picture of one. */
  isScan: boolean;
  /** A JPEG in Base64, for the scans among the first `LIMITS.importScanCount` pages. */
  image: string | null;
}

export type DecodedPdf = { pages: DecodedPage[] } | { defect: PdfDefect | 'tooManyPages' };

/** Barcodes are listed from top to bottom. */
export interface DocumentDecoder {
  decodePdf(bytes: Uint8Array): Promise<DecodedPdf>;
  /** Every page as a JPEG in Base64. Rejects for a file that cannot be opened. */
  renderPdf(bytes: Uint8Array): Promise<string[]>;
  decodeBarcodes(imageBytes: Uint8Array): Promise<DecodedBarcode[]>;
}
