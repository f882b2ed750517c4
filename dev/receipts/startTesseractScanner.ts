import type { Point } from '@stopfolio/core/foundation/geometry';
import { parseReceipt } from '@stopfolio/core/extraction/receipts/parseReceipt';
import type { TextBox } from '@stopfolio/core/foundation/adapters/TextRecognizer';
import { dirname } from 'node:path';
import { createWorker, OEM, type Line } from 'tesseract.js';
import { createManifestContext } from './createManifestContext';
import type { ReceiptScanner } from './ReceiptScanner';

/** The English model that tesseract.js would otherwise download. */
export const TESSERACT_MODEL_DIRECTORY = dirname(
  require.resolve('@tesseract.js-data/eng/4.0.0_best_int/eng.traineddata.gz'),
);

/** The app's parser on another engine's word boxes, to show that it depends on no one engine. */
export async function startTesseractScanner(): Promise<ReceiptScanner> {
  const worker = await createWorker('eng', OEM.LSTM_ONLY, {
    langPath: TESSERACT_MODEL_DIRECTORY,
    cacheMethod: 'none',
    // Without a handler, an unreadable image also throws outside the rejected promise.
    errorHandler: () => {},
  });
  return {
    async scanImage(image, countryCode) {
      const { data } = await worker.recognize(image, {}, { blocks: true });
      const lines = (data.blocks ?? []).flatMap(block =>
        block.paragraphs.flatMap(({ lines }) => lines),
      );
      return parseReceipt(lines.flatMap(listWordBoxes), createManifestContext(countryCode));
    },
    async stopScanner() {
      await worker.terminate();
    },
  };
}

function listWordBoxes({ words, baseline, rowAttributes }: Line): TextBox[] {
  const slope = (baseline.y1 - baseline.y0) / (baseline.x1 - baseline.x0 || 1);
  const getPoint = (x: number, rise: number): Point => ({
    x,
    y: baseline.y0 + slope * (x - baseline.x0) - rise,
  });
  const height = rowAttributes.rowHeight;
  return words.map(({ text, confidence, bbox: { x0, x1 } }) => ({
    text,
    confidence: confidence / 100,
    corners: [getPoint(x0, height), getPoint(x1, height), getPoint(x1, 0), getPoint(x0, 0)],
  }));
}
