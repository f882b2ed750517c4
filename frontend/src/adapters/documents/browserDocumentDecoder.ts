import type { DocumentDecoder } from '@stopfolio/core/foundation/adapters/DocumentDecoder';
import type { BarcodeReader } from './readBarcodes';

const readBarcodes: BarcodeReader = async image =>
  (await import('./readBarcodesInWorker')).readBarcodesInWorker(image);

export const browserDocumentDecoder: DocumentDecoder = {
  decodePdf: async bytes => (await import('./decodePdf')).decodePdf(bytes, readBarcodes),
  renderPdf: async bytes => (await import('./renderPdf')).renderPdf(bytes),
  decodeBarcodes: async bytes =>
    (await import('./decodeImageBarcodes')).decodeImageBarcodes(bytes, readBarcodes),
};
