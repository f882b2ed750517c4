import { addCalendarDays } from '../../../foundation/time/calendarDates';
import { BOOKING_FAMILIES, type BookingFields, type BookingKind } from '../../bookings/Booking';
import { extractTextBookings } from '../merge/extractTextBookings';
import { mergeReadings } from '../merge/mergeBookingLists';
import { moveReferenceDate, type ReaderContext } from '../model/BookingReader';
import {
  CONFIDENCE,
  createFields,
  createStructuredBooking,
  createTravelers,
  type FoundBooking,
} from '../model/FoundBooking';
import { listConcepts } from '../values/concepts';
import { LabelledFields, listInlineFields } from '../values/LabelledFields';
import { findFlightNumber, formatFlightNumber, splitRoute } from '../values/routes';
import { createScheduleFields, type Side, type Timestamp } from '../values/timestamps';
import { findEventKind, splitSummary } from './findEventKind';
import type { CalendarEvent } from './parseCalendar';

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
  const context = moveReferenceDate(baseContext, start.date);
  const printedBookings = extractTextBookings(
    [`Subject: ${summary}\n${start.date}\n${description}`],
    context,
  );
  const kind = findEventKind(event, printedBookings[0], context.airports);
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
        : { title: splitSummary(summary).name, address: event.location.replace(/\n/g, ', ') },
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
  return mergeReadings([booking], printedBookings, { allowsAdditions: false });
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
