import PostalMime, { type Attachment } from 'postal-mime';
import { detectFormat, isImageFormat } from '../../../media/fileFormats';
import { BOOKING_FAMILIES } from '../../bookings/Booking';
import { moveReferenceDate, type BookingReader, type EnclosedFile } from '../model/BookingReader';
import { CONFIDENCE, createFields, type FoundBooking } from '../model/FoundBooking';
import { assertMarkupSize } from '../model/ImportError';
import { parseIsoTimestamp } from '../values/timestamps';
import { readHtml } from './readTextFiles';

export const readMail: BookingReader = async (bytes, context) => {
  // An attached mail stays whole, so that it is read with its own date.
  const mail = await PostalMime.parse(bytes, { forceRfc822Attachments: true });
  const sentDate = parseIsoTimestamp(mail.date ?? '')?.date;
  const { referenceDate } = moveReferenceDate(context, sentDate);
  assertMarkupSize(mail.text?.length ?? 0);
  const html = readHtml(mail.html ?? '', { ...context, referenceDate });
  const heading = mail.subject ? `Subject: ${mail.subject}\n` : '';
  const texts = [html.text, mail.text?.trim()].filter(Boolean).map(body => heading + body);
  return {
    text: texts[0] ?? heading,
    referenceDate,
    sections: [
      {
        bookings: html.bookings,
        texts,
        reviseBookings: bookings =>
          bookings.map(booking => addSenderTitle(booking, mail.from?.name)),
      },
    ],
    enclosedFiles: [...mail.attachments.map(convertAttachment), ...html.images],
  };
};

/** A small hotel or restaurant may name itself only as the sender. */
function addSenderTitle(booking: FoundBooking, senderName: string | undefined): FoundBooking {
  return booking.fields.title || BOOKING_FAMILIES[booking.kind] === 'journey'
    ? booking
    : {
        ...booking,
        fields: { ...booking.fields, ...createFields({ title: senderName }, CONFIDENCE.doubtful) },
      };
}

function convertAttachment({ filename, content, related, disposition }: Attachment): EnclosedFile {
  const bytes = new Uint8Array(content as ArrayBuffer);
  return {
    name: filename ?? '',
    bytes,
    isInline: related && disposition !== 'attachment' && isImageFormat(detectFormat(bytes)),
  };
}
