import type { AirportDirectory } from '../../../airports/AirportDirectory';
import { BOOKING_FAMILIES, type Booking, type BookingKind } from '../../bookings/Booking';
import { findKind, listConcepts } from '../values/concepts';
import { findAirportCode, findFlightNumber, splitRoute } from '../values/routes';
import type { CalendarEvent } from './parseCalendar';

const ONLINE_MEETING_PATTERN = /\b(?:zoom\.us|teams\.microsoft|meet\.google|webex)\b/i;
const HEADING_PATTERN =
  /^(.{1,40}?)(?::\s|\s[-–@]\s|\s(?:at|for|bei|im|chez|à|en|presso|bij)\s(?!\d))(.+)$/i;
const HEADING_CONCEPTS =
  'booking booked confirmation confirmed cancellation stay checkIn checkOut pickUp dropOff table meal ticket';
const BOOKING_CONCEPTS = 'booking booked confirmation locator order ticket seat';

function hasConcept(text: string, names: string): boolean {
  const concepts = listConcepts(text);
  return names.split(' ').some(name => concepts.has(name));
}

/** "Stay at Casa Azul" and "Check-in: Casa Azul" have the name "Casa Azul". */
export function splitSummary(summary: string): { heading: string; name: string } {
  const [, heading = '', rest = ''] =
    HEADING_PATTERN.exec(summary) ?? /^(check[- ]?(?:in|out)) (.+)/i.exec(summary) ?? [];
  return hasConcept(heading, HEADING_CONCEPTS)
    ? { heading, name: splitSummary(rest).name }
    : { heading: '', name: summary };
}

/** Undefined for an event that is no booking. `printed` is the text extractor's reading of it. */
export function findEventKind(
  event: CalendarEvent,
  printed: Booking | undefined,
  airports: AirportDirectory,
): BookingKind | undefined {
  const { summary, location, description, keywords, attendeeCount } = event;
  const details = `${location} ${description}`;
  const isBooked = hasConcept(`${summary} ${details}`, BOOKING_CONCEPTS);
  if (
    hasConcept(summary, 'appointment shipping') ||
    ONLINE_MEETING_PATTERN.test(details) ||
    (attendeeCount > 1 && !isBooked && !findKind(summary))
  ) {
    return undefined;
  }
  const route = splitRoute(summary);
  if (route?.every(place => findAirportCode(place, airports)) && findKind(summary) !== 'train') {
    return 'flight';
  }
  const isOvernight = event.end !== undefined && event.end.date !== event.start?.date;
  // A show can be called "Night Train", or take place in a hotel.
  const isPlausible = {
    journey:
      route !== undefined ||
      /\d/.test(summary) ||
      printed?.fields.endTime !== undefined ||
      hasConcept(summary, 'flight journey'),
    stay: isOvernight || hasConcept(summary, 'checkIn checkOut'),
    rental: isOvernight || hasConcept(summary, 'pickUp dropOff rental'),
    visit: true,
  };
  const kinds: (BookingKind | undefined)[] = [
    ...[splitSummary(summary).heading, summary, keywords].map(text => findKind(text)),
    printed?.kind,
    findFlightNumber(summary) ? 'flight' : undefined,
    findKind(details),
    /[>→➔➜]/.test(summary) ? 'train' : undefined,
    isBooked || location ? 'event' : undefined,
  ];
  return kinds.find(kind => kind && isPlausible[BOOKING_FAMILIES[kind]]);
}
