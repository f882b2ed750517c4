import type { DecodedBarcode } from '@stopfolio/core/foundation/adapters/DocumentDecoder';
import { scaleSize } from '@stopfolio/core/foundation/geometry';
import type { BarcodeReader } from './readBarcodes';
import { readCanvasPixels, runWithCanvas } from './runWithCanvas';

/** Below the 16.7 megapixels of a canvas on iOS. */
const MAX_PIXEL_COUNT = 12_000_000;
/** A screenshot whose modules are under two pixels wide decodes only when it is enlarged. */
const SCALES = [1, 2];

export async function decodeImageBarcodes(
  bytes: Uint8Array,
  readBarcodes: BarcodeReader,
): Promise<DecodedBarcode[]> {
  const bitmap = await createImageBitmap(new Blob([bytes as Uint8Array<ArrayBuffer>]));
  const maxScale = Math.sqrt(MAX_PIXEL_COUNT / (bitmap.width * bitmap.height));
  try {
    for (const scale of new Set(SCALES.map(candidate => Math.min(candidate, maxScale)))) {
      const size = scaleSize(bitmap, scale);
      const barcodes = await runWithCanvas(size, context => {
        context.drawImage(bitmap, 0, 0, size.width, size.height);
        return readBarcodes(readCanvasPixels(context));
      });
      if (barcodes.length > 0) {
        return barcodes;
      }
    }
    return [];
  } finally {
    bitmap.close();
  }
}
