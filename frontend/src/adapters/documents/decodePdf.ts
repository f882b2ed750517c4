import type { DecodedPage, DecodedPdf } from '@stopfolio/core/foundation/adapters/DocumentDecoder';
import type { TextBox } from '@stopfolio/core/foundation/adapters/TextRecognizer';
import type { Point } from '@stopfolio/core/foundation/geometry';
import { LIMITS } from '@stopfolio/core/foundation/limits';
import { Util, type PageViewport, type PDFPageProxy } from 'pdfjs-dist/legacy/build/pdf.mjs';
import { getPdfDefect, openPdfDocument } from '../media/pdf/openPdf';
import { readTextItems, type TextItem } from '../media/pdf/readTextItems';
import type { BarcodeReader } from './readBarcodes';
import { encodeCanvas, fitPageViewport, runWithRenderedPage } from './renderPdf';
import { readCanvasPixels } from './runWithCanvas';

/** About 200 dpi on A4, which resolves the densest rail tickets. */
const PAGE_LONG_SIDE_PX = 2400;
/** A scan can carry a header or a footer as text. */
const MAX_SCAN_CHARACTER_COUNT = 150;

export async function decodePdf(
  bytes: Uint8Array,
  readBarcodes: BarcodeReader,
): Promise<DecodedPdf> {
  const controller = new AbortController();
  const timer = setTimeout(() => controller.abort(), LIMITS.decodeTimeoutMs);
  try {
    return await Promise.race([
      decodePages(bytes, readBarcodes, controller.signal).catch(describeFailure),
      new Promise<never>((_resolve, reject) =>
        controller.signal.addEventListener('abort', () =>
          reject(new Error(`decoding exceeded the timeout (${LIMITS.decodeTimeoutMs} ms)`)),
        ),
      ),
    ]);
  } finally {
    clearTimeout(timer);
    controller.abort();
  }
}

/** PDF.js names its errors about a document `…Exception`. Any other is the device's failure. */
function describeFailure(error: Error): DecodedPdf {
  if (!error.name.endsWith('Exception')) {
    throw error;
  }
  return { defect: getPdfDefect(error) };
}

async function decodePages(
  bytes: Uint8Array,
  readBarcodes: BarcodeReader,
  signal: AbortSignal,
): Promise<DecodedPdf> {
  // PDF.js transfers the buffer that it is given to its worker.
  const pdf = await openPdfDocument(bytes.slice(), signal);
  if (pdf.numPages > LIMITS.importPageCount) {
    return { defect: 'tooManyPages' };
  }
  const pages: DecodedPage[] = [];
  for (let pageNumber = 1; pageNumber <= pdf.numPages; pageNumber++) {
    pages.push(await decodePage(await pdf.getPage(pageNumber), readBarcodes));
  }
  return { pages };
}

async function decodePage(page: PDFPageProxy, readBarcodes: BarcodeReader): Promise<DecodedPage> {
  const viewport = fitPageViewport(page, PAGE_LONG_SIDE_PX);
  const boxes = (await readTextItems(page)).map(item => createTextBox(item, viewport));
  // A font without a character map yields symbols, which do not count as text.
  const characterCount = boxes.flatMap(box => box.text.match(/[\p{L}\p{N}]/gu) ?? []).length;
  const isScan = characterCount <= MAX_SCAN_CHARACTER_COUNT;
  const needsImage = isScan && page.pageNumber <= LIMITS.importScanCount;
  return runWithRenderedPage(page, viewport, async context => ({
    boxes,
    isScan,
    image: needsImage ? encodeCanvas(context) : null,
    barcodes: await readBarcodes(readCanvasPixels(context)),
  }));
}

function createTextBox(item: TextItem, viewport: PageViewport): TextBox {
  const [runX = 1, runY = 0, riseX = 0, riseY = 1, x = 0, y = 0]: number[] = Util.transform(
    viewport.transform,
    item.transform,
  );
  const angle = Math.atan2(runY, runX);
  const [width, height] = [item.width * viewport.scale, Math.hypot(riseX, riseY)];
  const getCorner = (advance: number, rise: number): Point => ({
    x: x + advance * Math.cos(angle) + rise * Math.sin(angle),
    y: y + advance * Math.sin(angle) - rise * Math.cos(angle),
  });
  return {
    text: item.str,
    corners: [getCorner(0, height), getCorner(width, height), getCorner(width, 0), getCorner(0, 0)],
  };
}
