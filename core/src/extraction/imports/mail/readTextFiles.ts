import type { BookingReader, ReaderContext } from '../model/BookingReader';
import type { FoundBooking } from '../model/FoundBooking';
import { assertMarkupSize } from '../model/ImportError';
import { readReservations } from '../schema/readReservations';
import { decodeText } from '../values/decodeText';
import { parseHtml } from './htmlTree';
import { listStructuredData } from './listStructuredData';
import { renderHtmlText } from './renderHtmlText';

export const readPlainText: BookingReader = async bytes => {
  const text = await decodeText(bytes);
  return { text, sections: [{ texts: [text] }] };
};

export const readHtmlFile: BookingReader = async (bytes, context) => {
  const { text, bookings } = readHtml(await decodeText(bytes, 'html'), context);
  return { text, sections: [{ texts: [text], bookings }] };
};

export function readHtml(
  html: string,
  context: ReaderContext,
): { text: string; bookings: FoundBooking[] } {
  // Pictures embedded in a mail's body do not count toward the limit.
  const markup = html.replace(/;base64,[\w+/=]+/g, '');
  assertMarkupSize(markup.length);
  const nodes = parseHtml(markup);
  const text = renderHtmlText(nodes);
  return { text, bookings: readReservations(listStructuredData(nodes), text, context) };
}
