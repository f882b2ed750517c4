import { toByteArray } from 'base64-js';
import { azteccode, code128, datamatrix, drawingSVG, pdf417, qrcode } from 'bwip-js/generic';
import type { Size } from '../foundation/geometry';
import type { Barcode } from '../records/cardTraveler';

/** `padding` is the quiet zone. A square module is two units wide, and a bar one. */
const SYMBOLOGIES = {
  qr: { encode: qrcode, bcid: 'qrcode', padding: 8 },
  aztec: { encode: azteccode, bcid: 'azteccode', padding: 4 },
  pdf417: { encode: pdf417, bcid: 'pdf417', padding: 4 },
  dataMatrix: { encode: datamatrix, bcid: 'datamatrix', padding: 4 },
  code128: { encode: code128, bcid: 'code128', padding: 10 },
};
/** The capacity of the largest symbol, a numeric QR code. Encoding more would block the screen. */
const MAX_BYTE_COUNT = 7089;

/** `width` and `height` are in units of the SVG's view box, and include the quiet zone. */
export interface BarcodeImage extends Size {
  svg: string;
}

/** Encodes the payload byte for byte. Throws when the format cannot hold it. Import it lazily. */
export function renderBarcode({ format, payload }: Barcode): BarcodeImage {
  const { encode, ...options } = SYMBOLOGIES[format];
  const bytes = toByteArray(payload);
  if (bytes.length > MAX_BYTE_COUNT) {
    throw new Error(`barcode.payload (${bytes.length} bytes) exceeds ${MAX_BYTE_COUNT} bytes`);
  }
  const text = String.fromCharCode(...bytes);
  const svg = encode({ ...options, text, binarytext: true, scale: 1 }, drawingSVG());
  const [, width, height] = /viewBox="0 0 (\S+) (\S+)"/.exec(svg) ?? [];
  return { svg, width: Number(width), height: Number(height) };
}
