import { BOOKING_FAMILIES, type BookingFields, type BookingKind } from '../../bookings/Booking';
import { isCertain } from '../merge/compareBookings';
import { mergeFields, selectFields } from '../merge/mergeBookings';
import type { ReaderContext } from '../model/BookingReader';
import {
  CONFIDENCE,
  createFields,
  createStructuredBooking,
  createTravelers,
  limitConfidence,
  type FoundBooking,
} from '../model/FoundBooking';
import { findKind, listConcepts } from '../values/concepts';
import { findFieldRole } from '../values/fieldRoles';
import { LabelledFields } from '../values/LabelledFields';
import { listTimestamps } from '../values/timestamps';
import type { Cell } from './layOutPage';
import { listPageFields } from './listPageFields';

const MAX_ROW_COUNT = 80;
/** A longer page is a letter, where "Date" is the day on which it was written. */
const MAX_TICKET_CHARACTER_COUNT = 700;
/** How much larger than the median a heading is. */
const MIN_HEADING_SCALE = 1.2;
const NON_TICKET_CONCEPTS = ['shipping', 'appointment', 'promotion', 'invoice'];

/**
 * Completes a page's only booking from what plain text loses: which value stands under which label,
 * and which line is the largest. A ticket with too few words for the text extractor is read so too.
 */
export function applyTicketLayout(
  bookings: FoundBooking[],
  pageRows: Cell[][],
  hasBarcode: boolean,
  context: ReaderContext,
): FoundBooking[] {
  const rows = pageRows.slice(0, MAX_ROW_COUNT);
  const cells = rows.flat();
  const text = cells.map(cell => cell.text).join('\n');
  const airportCodes = [...new Set(text.match(/^[A-Z]{3}$/gm))].filter(code =>
    context.airports.findByCode(code),
  );
  const kind = bookings[0]?.kind ?? findTicketKind(text, hasBarcode, airportCodes);
  if (!kind || bookings.length > 1) {
    return bookings;
  }
  const booking = bookings[0] ?? createStructuredBooking(kind, {}, { isStructured: false });
  const labelled = new LabelledFields(listPageFields(rows, kind), kind, context);
  const [start, end] = [labelled.findTimestamp('start'), labelled.findTimestamp('end')];
  const isJourney = BOOKING_FAMILIES[kind] === 'journey';
  const labelledFields = {
    ...labelled.readDetails(),
    ...(isJourney
      ? { ...labelled.readPlace('start'), ...labelled.readPlace('end') }
      : createFields({ title: labelled.readTitle() })),
    ...createFields(
      { startTime: start?.time, endTime: end?.time, seat: labelled.readSeat() },
      CONFIDENCE.labelled,
    ),
    ...createFields(
      { startDate: start?.date, endDate: end?.date },
      start?.isAmbiguous ? CONFIDENCE.doubtful : CONFIDENCE.labelled,
    ),
  };
  const [originCode, destinationCode] =
    kind === 'flight' && airportCodes.length === 2 ? airportCodes : [];
  const corrections = {
    ...selectFields(labelledFields, ['seat', 'gate', 'terminal']),
    ...(text.length <= MAX_TICKET_CHARACTER_COUNT
      ? selectFields(labelledFields, [
          'flightNumber',
          'startDate',
          'startTime',
          'endDate',
          'endTime',
        ])
      : {}),
    ...createFields({ originCode, destinationCode }, CONFIDENCE.inferred),
  };
  const fields: BookingFields = {
    ...limitConfidence(
      { ...readUnlabelledStart(cells, kind, context), ...labelledFields },
      CONFIDENCE.doubtful,
    ),
    ...mergeFields(booking.fields, corrections),
  };
  if (!isJourney && !isCertain(fields.title)) {
    Object.assign(
      fields,
      createFields(
        { title: labelledFields.title?.value ?? findHeading(cells, kind, context) },
        CONFIDENCE.doubtful,
      ),
    );
  }
  if (isJourney && !start?.time && labelled.isBoardingTime(fields.startTime?.value)) {
    delete fields.startTime;
  }
  return fields.startDate || bookings.length > 0
    ? [
        {
          ...booking,
          fields,
          travelers:
            booking.travelers.length > 0
              ? booking.travelers
              : createTravelers({ name: labelled.readPersonName() }),
        },
      ]
    : [];
}

function findTicketKind(
  text: string,
  hasBarcode: boolean,
  airportCodes: string[],
): BookingKind | undefined {
  const concepts = listConcepts(text);
  const signCount = [
    'ticket',
    'boarding',
    'seat',
    'row',
    'gate',
    'booking',
    'event',
    'venue',
    'checkIn',
    'depart',
  ].filter(concept => concepts.has(concept)).length;
  const requiredCount = 2 + NON_TICKET_CONCEPTS.filter(concept => concepts.has(concept)).length;
  if (
    signCount + Number(hasBarcode) < requiredCount ||
    (!hasBarcode && text.length > MAX_TICKET_CHARACTER_COUNT)
  ) {
    return undefined;
  }
  return findKind(text) ?? (airportCodes.length === 2 ? 'flight' : 'event');
}

/** The page's only date, and for a visit its only time. */
function readUnlabelledStart(
  cells: Cell[],
  kind: BookingKind,
  context: ReaderContext,
): BookingFields {
  const timestamps = cells.flatMap(({ text }) => listTimestamps(text, context));
  const findOnlyValue = (part: 'date' | 'time'): string | undefined => {
    const values = [...new Set(timestamps.flatMap(timestamp => timestamp[part] ?? []))];
    return values.length === 1 ? values[0] : undefined;
  };
  return createFields({
    startDate: findOnlyValue('date'),
    startTime: BOOKING_FAMILIES[kind] === 'visit' ? findOnlyValue('time') : null,
  });
}

/** The largest line that is a name, and not "Your ticket" or a date. */
function findHeading(cells: Cell[], kind: BookingKind, context: ReaderContext): string | undefined {
  const sortedCells = [...cells].sort((left, right) => right.height - left.height);
  const minHeight = MIN_HEADING_SCALE * (sortedCells[cells.length >> 1]?.height ?? 0);
  return sortedCells.find(
    ({ text, height }) =>
      height >= minHeight &&
      /\p{L}{4}/u.test(text) &&
      [undefined, 'title', 'venue'].includes(findFieldRole(text, kind)) &&
      listTimestamps(text, context).length === 0,
  )?.text;
}
