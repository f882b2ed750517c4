import { addCalendarDays } from '../../../foundation/time/calendarDates';
import { BOOKING_FAMILIES, type BookingFields, type BookingKind } from '../../bookings/Booking';
import { extractTextBookings } from '../merge/extractTextBookings';
import { mergeReadings } from '../merge/mergeBookingLists';
import type { ReaderContext } from '../model/BookingReader';
import {
  CONFIDENCE,
  createFields,
  createStructuredBooking,
  createTravelers,
  type FoundBooking,
} from '../model/FoundBooking';
import { findKind, listConcepts } from '../values/concepts';
import { LabelledFields, listInlineFields } from '../values/LabelledFields';
import {
  findAirportCode,
  findFlightNumber,
  formatFlightNumber,
  splitRoute,
} from '../values/routes';
import { createScheduleFields, type Side, type Timestamp } from '../values/timestamps';
import type { CalendarEvent } from './parseCalendar';

const ONLINE_MEETING_PATTERN = /\b(?:zoom\.us|teams\.microsoft|meet\.google|webex)\b/i;
const HEADING_PATTERN =
  /^(.{1,40}?)(?::\s|\s[-–@]\s|\s(?:at|for|bei|im|chez|à|en|presso|bij)\s(?!\d))(.+)$/i;
const HEADING_CONCEPTS = [
  'booking',
  'booked',
  'confirmation',
  'confirmed',
  'cancellation',
  'stay',
  'checkIn',
  'checkOut',
  'pickUp',
  'dropOff',
  'table',
  'meal',
  'ticket',
];
const MAX_DESCRIPTION_LENGTH = 10_000;

/**
 * The event gives the times, and its summary and description the rest. A journey whose description
 * lists its legs gives those. Meetings, deliveries and recurring events give nothing.
 */
export function convertEvent(event: CalendarEvent, baseContext: ReaderContext): FoundBooking[] {
  const { summary, start } = event;
  if (!start?.date || event.isRecurring) {
    return [];
  }
  const description = event.description.slice(0, MAX_DESCRIPTION_LENGTH);
  const context = { ...baseContext, referenceDate: addCalendarDays(start.date, -1) };
  const printedBookings = extractTextBookings(
    [`Subject: ${summary}\n${start.date}\n${description}`],
    context,
  );
  const kind = findEventKind(event, printedBookings[0]?.kind, context);
  if (!kind) {
    return [];
  }
  const labelled = new LabelledFields(
    listInlineFields(`${summary}\n${description}`),
    kind,
    context,
  );
  const isJourney = BOOKING_FAMILIES[kind] === 'journey';
  const details = {
    ...createFields(
      { confirmation: /#\s?((?=[A-Z-]*\d)[A-Z\d-]{5,20})\b/.exec(summary)?.[1] },
      CONFIDENCE.inferred,
    ),
    ...(isJourney ? readRoute(event, kind, labelled) : {}),
    ...labelled.readDetails(),
    ...createFields(
      isJourney
        ? {}
        : { title: removeHeading(summary), address: event.location.replace(/\n/g, ', ') },
      CONFIDENCE.labelled,
    ),
    ...createFields({ link: /^https?:\/\//.test(event.url) ? event.url : null }),
  };
  const known = {
    ...printedBookings[0]?.fields,
    destination: printedBookings.at(-1)?.fields.destination,
    destinationCode: printedBookings.at(-1)?.fields.destinationCode,
    ...details,
  };
  const booking = createStructuredBooking(
    kind,
    { ...details, ...readSchedule(event, kind, known, labelled, context) },
    {
      travelers: createTravelers({ name: labelled.readPersonName(), seat: labelled.readSeat() }),
    },
  );
  // A description often repeats the whole booking, whose other parts have events of their own.
  return mergeReadings([booking], printedBookings).filter(({ isStructured }) => isStructured);
}

function findEventKind(
  event: CalendarEvent,
  printedKind: BookingKind | undefined,
  { airports }: ReaderContext,
): BookingKind | undefined {
  const { summary, location, description, keywords } = event;
  const concepts = listConcepts(summary);
  if (
    concepts.has('appointment') ||
    concepts.has('shipping') ||
    ONLINE_MEETING_PATTERN.test(`${location} ${description}`)
  ) {
    return undefined;
  }
  const route = splitRoute(summary);
  if (route?.every(place => findAirportCode(place, airports)) && findKind(summary) !== 'train') {
    return 'flight';
  }
  const isOvernight = event.end !== undefined && event.end.date !== event.start?.date;
  const isPlausible = (kind: BookingKind): boolean =>
    ({
      // A show can be called "Night Train", or take place in a hotel.
      journey: route !== undefined || /\d/.test(summary) || kind === printedKind,
      stay: isOvernight || concepts.has('checkIn') || concepts.has('checkOut'),
      rental:
        isOvernight || concepts.has('pickUp') || concepts.has('dropOff') || concepts.has('rental'),
      visit: true,
    })[BOOKING_FAMILIES[kind]];
  const kinds = [
    findKind(summary),
    findKind(keywords),
    printedKind,
    findFlightNumber(summary) && 'flight',
    findKind(`${location} ${description}`),
  ] as const;
  return kinds.find((kind): kind is BookingKind => Boolean(kind && isPlausible(kind))) ?? 'event';
}

/** "Stay at Casa Azul" and "Check-in: Casa Azul" give "Casa Azul". */
function removeHeading(summary: string): string {
  const [, heading = '', name = ''] =
    HEADING_PATTERN.exec(summary) ?? /^(check[- ]?(?:in|out)) (.+)/i.exec(summary) ?? [];
  const concepts = listConcepts(heading);
  return HEADING_CONCEPTS.some(concept => concepts.has(concept)) ? removeHeading(name) : summary;
}

function readRoute(
  { summary, location }: CalendarEvent,
  kind: BookingKind,
  labelled: LabelledFields,
): BookingFields {
  const [origin = '', destination = ''] = splitRoute(summary) ?? [];
  const [locationOrigin = location, locationDestination = ''] = splitRoute(location) ?? [];
  const readPlace = (side: Side, value: string): BookingFields =>
    labelled.readPlace(side, { label: '', value });
  return {
    ...readPlace('start', locationOrigin),
    ...readPlace('end', locationDestination),
    ...readPlace('start', origin),
    ...readPlace('end', destination),
    ...labelled.readPlace('start'),
    ...labelled.readPlace('end'),
    ...createFields(
      {
        flightNumber:
          kind === 'flight' ? formatFlightNumber(findFlightNumber(summary) ?? '') : null,
        title: summary,
      },
      CONFIDENCE.labelled,
    ),
  };
}

function readSchedule(
  event: CalendarEvent,
  kind: BookingKind,
  known: BookingFields,
  labelled: LabelledFields,
  context: ReaderContext,
): BookingFields {
  const { start, end, summary, location, coordinates } = event;
  const family = BOOKING_FAMILIES[kind];
  const startPlace = {
    airportCode: known.originCode?.value,
    coordinates,
    texts: [known.origin?.value, location, known.address?.value, summary],
  };
  const endPlace = {
    airportCode: known.destinationCode?.value,
    texts: [known.destination?.value, ...(kind === 'flight' ? [] : startPlace.texts)],
  };
  const convertTimestamp = (side: Side, timestamp: Timestamp | undefined): BookingFields =>
    createScheduleFields(
      side,
      timestamp,
      {
        place: side === 'end' && family === 'journey' ? endPlace : startPlace,
        printedText: `${summary}\n${event.description}`,
      },
      context,
    );
  const printed = {
    ...convertTimestamp('start', labelled.findTimestamp('start')),
    ...convertTimestamp('end', labelled.findTimestamp('end')),
  };
  // The end of an all-day event is exclusive.
  const lastDate = end?.date && !end.time ? addCalendarDays(end.date, -1) : end?.date;
  const isOneDay = !lastDate || lastDate <= (start?.date ?? '');
  const concepts = listConcepts(summary);
  const isPeriod = family === 'stay' || family === 'rental';
  // A stay or a rental can come as two short events.
  if (isPeriod && isOneDay && (concepts.has('checkOut') || concepts.has('dropOff'))) {
    return { ...printed, ...convertTimestamp('end', start) };
  }
  const fields = { ...printed, ...convertTimestamp('start', start) };
  if (isPeriod && isOneDay && (concepts.has('checkIn') || concepts.has('pickUp'))) {
    return fields;
  }
  if (end?.time) {
    return end.time === start?.time && isOneDay && end.timeZone === start.timeZone
      ? fields
      : { ...fields, ...convertTimestamp('end', end) };
  }
  // Most hosts end a stay's event on the day of departure, but some include that day.
  return family === 'stay'
    ? { ...createFields({ endDate: end?.date }, CONFIDENCE.doubtful), ...fields }
    : { ...createFields({ endDate: isOneDay ? null : lastDate }), ...fields };
}
