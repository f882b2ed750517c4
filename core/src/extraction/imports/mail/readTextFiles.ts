import { toByteArray } from 'base64-js';
import { LIMITS } from '../../../foundation/limits';
import type { BookingReader, EnclosedFile, ReaderContext } from '../model/BookingReader';
import type { FoundBooking } from '../model/FoundBooking';
import { assertMarkupSize } from '../model/ImportError';
import { readReservations } from '../schema/readReservations';
import { decodeText } from '../values/decodeText';
import { parseHtml } from './htmlTree';
import { listStructuredData } from './listStructuredData';
import { renderHtmlText } from './renderHtmlText';

/** A data URL that begins with the signature of PNG, JPEG or GIF. */
const EMBEDDED_IMAGE_PATTERN = /;base64,((?:iVBOR|\/9j\/|R0lGOD)[\w+/]+={0,2})/g;

export const readPlainText: BookingReader = async bytes => {
  const text = await decodeText(bytes);
  return { text, sections: [{ texts: [text] }] };
};

export const readHtmlFile: BookingReader = async (bytes, context) => {
  const { text, bookings, images } = readHtml(await decodeText(bytes, 'html'), context);
  return { text, sections: [{ texts: [text], bookings }], enclosedFiles: images };
};

export function readHtml(
  html: string,
  context: ReaderContext,
): { text: string; bookings: FoundBooking[]; images: EnclosedFile[] } {
  const images: EnclosedFile[] = [];
  // An embedded picture can be the ticket's barcode.
  const markup = html.replace(EMBEDDED_IMAGE_PATTERN, (_url, base64: string) => {
    if (base64.length % 4 === 0 && images.length < LIMITS.importPartCount) {
      images.push({ name: '', bytes: toByteArray(base64), isInline: true });
    }
    return '';
  });
  assertMarkupSize(markup.length);
  const nodes = parseHtml(markup);
  const text = renderHtmlText(nodes);
  return { text, images, bookings: readReservations(listStructuredData(nodes), text, context) };
}
