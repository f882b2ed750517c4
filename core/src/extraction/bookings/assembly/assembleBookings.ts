import { BOOKING_FAMILIES, type Booking, type BookingFields } from '../Booking';
import { findCancellationDeadline } from '../details/findCancellationDeadline';
import { findPrice } from '../details/findPrice';
import { findSeats } from '../details/findSeats';
import { findStatus } from '../details/findStatus';
import { findTravelerNames } from '../details/findTravelerNames';
import type { ExtractionContext } from '../ExtractionContext';
import type { Mention } from '../model/assignRoles';
import { findBranches } from '../places/findBranches';
import { findVenue } from '../places/findVenue';
import { assembleJourney } from './assembleJourney';
import { assembleReservation } from './assembleReservation';
import { assignSeats } from './assignSeats';
import type { Evidence } from './collectEvidence';

/** For a booking with neither a code nor a time. */
const MIN_DATE_ONLY_CONFIDENCE = 0.35;

/** The legs of one journey, or one reservation. */
export function assembleBookings(evidence: Evidence, context: ExtractionContext): Booking[] {
  const { source, kind } = evidence;
  const { tokens } = source;
  const names = findTravelerNames(source)
    .map(name => name.value)
    .filter(name => name !== evidence.confirmation?.value);
  const fieldSets = (
    BOOKING_FAMILIES[kind] === 'journey'
      ? assembleJourney(evidence, context)
      : [
          {
            ...assembleReservation(evidence),
            ...findVenue(source, kind, names),
            ...(kind === 'car' && findBranches(source)),
          },
        ]
  ).filter(isBooking);
  const [first] = fieldSets;
  if (!first) {
    return [];
  }
  const { countryCode } =
    context.airports.findByCode(first.originCode?.value ?? '') ??
    tokens.find(token => token.place?.cities[0])?.place?.cities[0] ??
    {};
  Object.assign(first, findPrice(source, countryCode), {
    cancelBy: findCancellationDeadline(tokens, first.startDate?.value),
  });
  const hasSeats = BOOKING_FAMILIES[kind] === 'journey' || kind === 'event';
  const seatsByLeg = assignSeats(tokens, hasSeats ? findSeats(source, kind) : [], fieldSets);
  const status = findStatus(tokens);
  return fieldSets.map((fields, index) =>
    addTravelers({ kind, status, fields, travelers: [] }, names, seatsByLeg[index] ?? []),
  );
}

function isBooking({ confirmation, flightNumber, startDate, startTime }: BookingFields): boolean {
  const detail = startTime ?? flightNumber;
  return Boolean(
    confirmation ?? (startDate && (detail ?? startDate.confidence >= MIN_DATE_ONLY_CONFIDENCE)),
  );
}

/** Names and seats pair up in order. A seat beyond the names is that of an unnamed companion. */
function addTravelers(booking: Booking, names: string[], seats: Mention[]): Booking {
  if (names.length === 0) {
    const seat = seats[0] && { ...seats[0], value: seats.map(({ value }) => value).join(', ') };
    return { ...booking, fields: { ...booking.fields, seat } };
  }
  const travelers = Array.from({ length: Math.max(names.length, seats.length) }, (_, index) => ({
    name: names[index] ?? '',
    seat: seats[index]?.value ?? '',
  }));
  return { ...booking, travelers };
}
