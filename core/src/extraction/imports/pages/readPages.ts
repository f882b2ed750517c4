import { toByteArray } from 'base64-js';
import { v4 as createUuid } from 'uuid';
import type { DecodedPage } from '../../../foundation/adapters/DocumentDecoder';
import type { TextBox } from '../../../foundation/adapters/TextRecognizer';
import { decodeValidImage } from '../../../media/importAttachment';
import { calculateStoredSize } from '../../../media/storedSizes';
import type { Barcode } from '../../../records/cardTraveler';
import { selectTicketBarcodes } from '../barcodes/ticketBarcodes';
import type { BookingReader, FileContent, ReaderContext } from '../model/BookingReader';
import type { FoundBooking } from '../model/FoundBooking';
import { ImportError } from '../model/ImportError';
import { applyTicketLayout } from './applyTicketLayout';
import { decodeValidPdf } from './decodeValidPdf';
import { formatRows, layOutPage, removeStatusBar, type Cell } from './layOutPage';

/** A smaller picture is a logo or a barcode alone. */
const MIN_SCAN_SIDE_PX = 320;
/** Recognition must find this many times a page's own text to replace it. */
const MIN_SCAN_GAIN = 1.5;
const SCAN_QUALITY = 0.95;

export const readPdf: BookingReader = async (bytes, context) => {
  const pages = await decodeValidPdf(context.adapters.documentDecoder, bytes);
  const countCharacters = (boxes: TextBox[]): number =>
    boxes
      .map(({ text }) => text)
      .join('')
      .replace(/[^\p{L}\p{N}]/gu, '').length;
  // A document that begins with text is no scan, whatever pictures follow.
  for (const page of pages[0]?.isScan ? pages : []) {
    if (page.isScan && context.reserveScan() && page.image) {
      const boxes = await recognizeImage(toByteArray(page.image), context);
      page.boxes =
        countCharacters(boxes) > MIN_SCAN_GAIN * countCharacters(page.boxes) ? boxes : page.boxes;
    }
  }
  return convertPages(pages);
};

export const readImage: BookingReader = async (bytes, context) => {
  const { imageProcessor, documentDecoder } = context.adapters;
  const image = await decodeValidImage(imageProcessor, bytes);
  try {
    const barcodes = await documentDecoder
      .decodeBarcodes(bytes)
      .catch(error => context.reportError(new ImportError('decoderFailed', String(error))));
    const isLegible = Math.max(image.width, image.height) >= MIN_SCAN_SIDE_PX;
    const request = { size: calculateStoredSize(image), corners: null, quality: SCAN_QUALITY };
    const boxes =
      isLegible && context.reserveScan()
        ? await recognizeImage(await image.encodeJpeg(request), context)
        : [];
    return convertPages([
      { boxes: removeStatusBar(boxes, request.size), barcodes: barcodes ?? [] },
    ]);
  } finally {
    image.releaseImage();
  }
};

/** A failure is reported and gives no text, since the image's barcodes can still be read. */
async function recognizeImage(jpeg: Uint8Array, context: ReaderContext): Promise<TextBox[]> {
  const { adapters, countryCode = null, signal = { aborted: false } } = context;
  const { mediaFiles: files, textRecognizer } = adapters;
  const fileId = createUuid();
  try {
    await files.writeFile(fileId, jpeg);
    const boxes = await textRecognizer.recognizeText({
      files,
      fileId,
      countryCode,
      signal,
      onProgress: () => {},
    });
    return boxes.map(box => ({ confidence: 1, ...box }));
  } catch (error) {
    context.reportError(new ImportError('recognitionFailed', String(error)));
    return [];
  } finally {
    await files.deleteFile(fileId);
  }
}

/** Each page with a barcode of its own begins another ticket. */
function convertPages(pages: Pick<DecodedPage, 'boxes' | 'barcodes'>[]): FileContent {
  const unusedPayloads = new Set(
    selectTicketBarcodes(pages.flatMap(page => page.barcodes)).map(({ payload }) => payload),
  );
  const tickets: { pageRows: Cell[][][]; barcodes: Barcode[] }[] = [];
  for (const page of pages) {
    const barcodes = selectTicketBarcodes(page.barcodes).filter(({ payload }) =>
      unusedPayloads.delete(payload),
    );
    const ticket = tickets.at(-1);
    if (!ticket || (barcodes.length > 0 && ticket.barcodes.length > 0)) {
      tickets.push({ pageRows: [layOutPage(page.boxes)], barcodes });
    } else {
      ticket.pageRows.push(layOutPage(page.boxes));
      ticket.barcodes.push(...barcodes);
    }
  }
  const sections = tickets.map(({ pageRows, barcodes }) => ({
    texts: [pageRows.map(formatRows).join('\n\n').trimEnd()],
    barcodes,
    reviseBookings: (bookings: FoundBooking[], context: ReaderContext) =>
      applyTicketLayout(bookings, pageRows[0] ?? [], barcodes.length > 0, context),
  }));
  return { text: sections.flatMap(({ texts }) => texts).join('\n\n'), sections };
}
