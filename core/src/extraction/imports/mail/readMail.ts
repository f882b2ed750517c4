import PostalMime from 'postal-mime';
import { addCalendarDays } from '../../../foundation/time/calendarDates';
import { BOOKING_FAMILIES } from '../../bookings/Booking';
import type { BookingReader } from '../model/BookingReader';
import { CONFIDENCE, createFields, type FoundBooking } from '../model/FoundBooking';
import { assertMarkupSize } from '../model/ImportError';
import { parseIsoTimestamp } from '../values/timestamps';
import { readHtml } from './readTextFiles';

export const readMail: BookingReader = async (bytes, context) => {
  // An attached mail stays whole, so that it is read with its own date.
  const mail = await PostalMime.parse(bytes, { forceRfc822Attachments: true });
  const sentDate = parseIsoTimestamp(mail.date ?? '')?.date;
  // The date is in UTC, where the sender's day may have ended.
  const referenceDate = sentDate ? addCalendarDays(sentDate, -1) : context.referenceDate;
  assertMarkupSize(mail.text?.length ?? 0);
  const html = readHtml(mail.html ?? '', { ...context, referenceDate });
  const heading = mail.subject ? `Subject: ${mail.subject}\n` : '';
  const texts = [html.text, mail.text?.trim()].filter(Boolean).map(body => heading + body);
  return {
    text: texts[0] ?? heading,
    referenceDate,
    sections: [{ bookings: html.bookings, texts, reviseBookings: bookings => bookings.map(booking => addSenderTitle(booking, mail.from?.name)) }],
    enclosedFiles: mail.attachments.map(({ filename, content, related, disposition }) => ({
      name: filename ?? '',
      bytes: new Uint8Array(content as ArrayBuffer),
      isInline: Boolean(related) && disposition !== 'attachment',
    })),
  };
};

/** A small hotel or restaurant may name itself only as the sender. */
function addSenderTitle(booking: FoundBooking, senderName: string | undefined): FoundBooking {
  return booking.fields.title || BOOKING_FAMILIES[booking.kind] === 'journey'
    ? booking
    : { ...booking, fields: { ...booking.fields, ...createFields({ title: senderName }, CONFIDENCE.doubtful) } };
}
