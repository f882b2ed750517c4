import { parseHtml } from '../mail/htmlTree';
import { renderHtmlText } from '../mail/renderHtmlText';
import type { BookingReader } from '../model/BookingReader';
import { readReservations } from '../schema/readReservations';
import { decodeText } from '../values/decodeText';
import { parseOptionalJson } from '../values/looseJson';
import { convertEvent } from './convertEvent';
import { parseCalendar, type CalendarEvent } from './parseCalendar';

export const readCalendar: BookingReader = async (bytes, context) => {
  const events = parseCalendar(await decodeText(bytes)).map(event => ({
    ...event,
    description: /<(?:br|p|div)\b/i.test(event.description)
      ? renderHtmlText(parseHtml(event.description))
      : event.description,
  }));
  const sections = events.map(event => {
    const reservations = readReservations(
      event.structuredTexts.flatMap(parseOptionalJson),
      event.description,
      context,
    );
    const bookings = reservations.length > 0 ? reservations : convertEvent(event, context);
    return {
      bookings: bookings.map(booking =>
        event.isCancelled ? { ...booking, status: 'cancelled' as const } : booking,
      ),
    };
  });
  return { text: events.map(formatEvent).join('\n\n'), sections };
};

function formatEvent({ summary, start, end, location, description }: CalendarEvent): string {
  const times = [start, end].flatMap(timestamp =>
    timestamp ? [[timestamp.date, timestamp.time, timestamp.timeZone].join(' ').trim()] : [],
  );
  return [summary, times.join(' – '), location, description].filter(Boolean).join('\n');
}
