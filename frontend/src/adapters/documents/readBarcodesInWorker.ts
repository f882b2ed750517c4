import { transfer, wrap } from 'comlink';
import type { BarcodeReader } from './readBarcodes';

const readBarcodes = wrap<BarcodeReader>(
  new Worker(new URL('./barcode.worker.ts', import.meta.url), { type: 'module' }),
);

export const readBarcodesInWorker: BarcodeReader = image =>
  readBarcodes(transfer(image, [image.data.buffer]));
