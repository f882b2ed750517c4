import { millisecondsInMinute } from 'date-fns/constants';
import ICAL from 'ical.js';
import { getDurationMinutes, getStartDate, type CardData } from '../../cards/cardTimes';
import { addCalendarDays } from '../../foundation/time/calendarDates';
import { getDatePart, getInstantMs } from '../../foundation/time/localDateTimes';
import { compareCards, type Itinerary } from '../../timeline/cardEvents';

export const CALENDAR_MIME_TYPE = 'text/calendar';
/** Keeps `SEQUENCE`, which counts seconds from here, within 32 bits. */
const SEQUENCE_ORIGIN_MS = Date.UTC(2020, 0);

/** One event for each dated card. Its id is the card's, so importing again updates it. */
export function buildTripCalendar(
  name: string,
  { cards }: Itinerary,
  describeCard: (card: CardData) => string,
): string {
  const calendar = new ICAL.Component('vcalendar');
  calendar.addPropertyWithValue('version', '2.0');
  calendar.addPropertyWithValue('prodid', '-//Stopfolio//EN');
  calendar.addProperty(new ICAL.Property(['name', {}, 'text', cleanText(name)]));
  for (const { id, updatedAt, data } of [...cards].sort(compareCards)) {
    const period = findPeriod(data);
    if (period) {
      const event = calendar.addSubcomponent(new ICAL.Component('vevent'));
      const texts = {
        summary: [data.title.includes(data.flightNumber) ? '' : data.flightNumber, data.title].join(
          ' ',
        ),
        location: data.address || [data.origin, data.originCode].join(' '),
        description: describeCard(data),
      };
      Object.entries({
        uid: `${id}@stopfolio`,
        dtstamp: ICAL.Time.fromJSDate(new Date(updatedAt), true),
        sequence: Math.max(0, Math.floor((Date.parse(updatedAt) - SEQUENCE_ORIGIN_MS) / 1000)),
        status: data.cancelled ? 'CANCELLED' : 'CONFIRMED',
        ...period,
        ...Object.fromEntries(Object.entries(texts).map(([key, text]) => [key, cleanText(text)])),
      }).forEach(([property, value]) => value && event.addPropertyWithValue(property, value));
    }
  }
  return `${calendar.toString()}\r\n`;
}

function cleanText(text: string): string {
  return text.replace(/\r\n?/g, '\n').trim();
}

/** A stay, and a card without a time, take whole days. A time in an unknown zone stays as printed. */
function findPeriod(card: CardData): { dtstart: ICAL.Time; dtend?: ICAL.Time } | null {
  const startDate = getStartDate(card);
  const startMs = getInstantMs(card.startAt, card.startTimeZone ?? 'UTC');
  if (!startDate) {
    return null;
  }
  if (startMs === null || card.type === 'hotel') {
    return {
      dtstart: ICAL.Time.fromDateString(startDate),
      dtend: ICAL.Time.fromDateString(addCalendarDays(getDatePart(card.endAt) ?? startDate, 1)),
    };
  }
  const createTime = (minuteCount: number): ICAL.Time => {
    const text = new Date(startMs + minuteCount * millisecondsInMinute).toISOString().slice(0, 19);
    return ICAL.Time.fromDateTimeString(card.startTimeZone ? `${text}Z` : text);
  };
  const minuteCount = getDurationMinutes(card) ?? 0;
  return { dtstart: createTime(0), dtend: minuteCount > 0 ? createTime(minuteCount) : undefined };
}
