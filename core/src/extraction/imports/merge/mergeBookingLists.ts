import { BOOKING_FAMILIES, type BookingField } from '../../bookings/Booking';
import type { FoundBooking } from '../model/FoundBooking';
import { compareBookings, hasConflict, isCertain, isSameValue } from './compareBookings';
import { mergeBookings, selectFields, STATUS_ORDER } from './mergeBookings';

/** Two independent bookings are the same with this much more agreement than conflict. */
const MIN_SCORE = 5;
const MIN_UNDISPUTED_SCORE = 3;
/** Two readings of one file are expected to describe the same bookings. */
const MIN_READING_SCORE = 1;
const ESSENTIAL_FIELDS: BookingField[] = [
  'title',
  'confirmation',
  'flightNumber',
  'startDate',
  'startTime',
  'endDate',
  'endTime',
  'origin',
  'destination',
];

/**
 * Joins independent lists, such as those of two files. The bookings within one list are distinct.
 * A change or a cancellation overrides the booking that it revises.
 */
export function mergeDuplicateLists(lists: FoundBooking[][]): FoundBooking[] {
  return lists.reduce((bookings, others) => {
    const partners = pairBookings(bookings, others, scoreDuplicate);
    const paired = new Set(partners.values());
    const merged = bookings.map(booking => {
      const partner = partners.get(booking);
      return partner ? mergeDuplicate(booking, partner) : booking;
    });
    return [...merged, ...others.filter(other => !paired.has(other))];
  }, []);
}

function scoreDuplicate(left: FoundBooking, right: FoundBooking): number {
  const isRevision =
    left.status !== right.status &&
    isSameValue('confirmation', left.fields.confirmation, right.fields.confirmation);
  const [leftDate, rightDate] = [left.fields.startDate?.value, right.fields.startDate?.value];
  const isRebooked =
    (left.status === 'cancelled') !== (right.status === 'cancelled') &&
    hasConflict('confirmation', left, right);
  // An event is also what a booking of no known kind becomes.
  const isOtherFamily =
    BOOKING_FAMILIES[left.kind] !== BOOKING_FAMILIES[right.kind] &&
    left.kind !== 'event' &&
    right.kind !== 'event';
  if (
    isOtherFamily ||
    isRebooked ||
    (!isRevision && leftDate && rightDate && leftDate !== rightDate)
  ) {
    return 0;
  }
  const { agreement, conflict } = compareBookings(left, right);
  const score = agreement - conflict;
  return score >= (conflict === 0 || isRevision ? MIN_UNDISPUTED_SCORE : MIN_SCORE) ? score : 0;
}

function mergeDuplicate(first: FoundBooking, second: FoundBooking): FoundBooking {
  if (first.status === second.status) {
    return second.isStructured && !first.isStructured
      ? mergeBookings(second, first)
      : mergeBookings(first, second);
  }
  const [earlier, later] =
    STATUS_ORDER.indexOf(first.status) < STATUS_ORDER.indexOf(second.status)
      ? [first, second]
      : [second, first];
  const merged = mergeBookings(later, earlier);
  const revisedFields = (Object.keys(later.fields) as BookingField[]).filter(field =>
    isCertain(later.fields[field]),
  );
  return { ...merged, fields: { ...merged.fields, ...selectFields(later.fields, revisedFields) } };
}

/** Higher for a reading whose bookings are more complete and more certain. */
export function rateReading(bookings: FoundBooking[]): number {
  const confidenceSum = bookings
    .flatMap(({ fields }) => ESSENTIAL_FIELDS.map(field => fields[field]?.confidence ?? 0))
    .reduce((sum, confidence) => sum + confidence, 0);
  return confidenceSum / Math.sqrt(bookings.length || 1);
}

/**
 * Joins two readings of one file, such as its markup and its text. `preferred` decides which
 * bookings exist; `others` complete them, and add only bookings that are whole and clearly different.
 */
export function mergeReadings(
  preferred: FoundBooking[],
  others: FoundBooking[],
  { allowsAdditions } = { allowsAdditions: true },
): FoundBooking[] {
  if (preferred.length === 0) {
    return others;
  }
  const bookings = preferred.flatMap(booking => splitIntoLegs(booking, others));
  const partners = pairBookings(bookings, others, scoreReading);
  const paired = new Set(partners.values());
  const unpaired = others.filter(other => !paired.has(other));
  const additions = unpaired.filter(other => isAdditional(other, bookings));
  const remainder = unpaired.filter(other => !additions.includes(other));
  const merged = bookings.map(booking => {
    const partner = partners.get(booking);
    return partner ? mergeBookings(booking, partner) : booking;
  });
  // A mail that only announces its attachment still knows the booking's code, price and status.
  const completed = merged.map((booking, index) =>
    remainder.reduce((result, other) => {
      const fields = selectFields(other.fields, index === 0 ? undefined : ['confirmation']);
      const status =
        partners.size === 0 && result.status === 'confirmed' ? other.status : result.status;
      return {
        ...result,
        status,
        fields: { ...result.fields, ...fields, ...selectFields(result.fields) },
      };
    }, booking),
  );
  return allowsAdditions ? [...completed, ...additions] : completed;
}

/** Pairs the most similar bookings first. */
function pairBookings(
  bookings: FoundBooking[],
  others: FoundBooking[],
  scorePair: (booking: FoundBooking, other: FoundBooking) => number,
): Map<FoundBooking, FoundBooking> {
  const candidates = bookings
    .flatMap(booking => others.map(other => ({ booking, other, score: scorePair(booking, other) })))
    .filter(({ score }) => score >= MIN_READING_SCORE)
    .sort((left, right) => right.score - left.score);
  const partners = new Map<FoundBooking, FoundBooking>();
  const paired = new Set<FoundBooking>();
  for (const { booking, other } of candidates) {
    if (!partners.has(booking) && !paired.has(other)) {
      partners.set(booking, other);
      paired.add(other);
    }
  }
  return partners;
}

function scoreReading(booking: FoundBooking, other: FoundBooking): number {
  // Of two equally reliable readings, neither has misread its day.
  if (booking.isStructured === other.isStructured && hasConflict('startDate', booking, other)) {
    return 0;
  }
  const { agreement, conflict } = compareBookings(booking, other);
  return conflict === 0 ? agreement + MIN_READING_SCORE : agreement - conflict;
}

/** Replaces a whole journey by its legs, where `legs` has several from its start to its end. */
function splitIntoLegs(journey: FoundBooking, legs: FoundBooking[]): FoundBooking[] {
  const span = findLegs(journey, legs);
  if (span.length < 2) {
    return [journey];
  }
  return span.map((leg, index) => {
    const known = {
      ...selectFields(journey.fields, index === 0 ? undefined : ['confirmation', 'link']),
      ...selectFields(
        journey.fields,
        index === 0 ? ['startDate', 'startTime', 'startTimeZone'] : [],
      ),
      ...selectFields(
        journey.fields,
        index === span.length - 1 ? ['endDate', 'endTime', 'endTimeZone'] : [],
      ),
    };
    const travelers = journey.travelers
      .map(traveler => ({ ...traveler, seat: '' }))
      .filter(({ name, barcode }) => name || barcode);
    return { ...journey, kind: leg.kind, fields: { ...leg.fields, ...known }, travelers };
  });
}

function findLegs(journey: FoundBooking, candidates: FoundBooking[]): FoundBooking[] {
  const legs = isJourney(journey) ? candidates.filter(isJourney) : [];
  const sharesSide = (leg: FoundBooking, side: 'start' | 'end'): boolean =>
    isSameValue(`${side}Time`, leg.fields[`${side}Time`], journey.fields[`${side}Time`]) &&
    !hasConflict(`${side}Date`, leg, journey);
  const firstIndex = legs.findIndex(leg => sharesSide(leg, 'start'));
  const lastIndex = legs.findIndex((leg, index) => index >= firstIndex && sharesSide(leg, 'end'));
  return firstIndex < 0 ? [] : legs.slice(firstIndex, lastIndex + 1);
}

function isJourney({ kind }: FoundBooking): boolean {
  return BOOKING_FAMILIES[kind] === 'journey';
}

function isAdditional(booking: FoundBooking, known: FoundBooking[]): boolean {
  const {
    startDate,
    startTime,
    endDate,
    flightNumber,
    origin,
    originCode,
    destination,
    destinationCode,
    title,
  } = booking.fields;
  if (findLegs(booking, known).length > 0) {
    return false;
  }
  if (booking.isStructured || booking.travelers.some(({ barcode }) => barcode)) {
    return true;
  }
  const hasIdentity = isJourney(booking)
    ? Boolean(flightNumber ?? ((origin ?? originCode) && (destination ?? destinationCode)))
    : isCertain(title);
  const isRepeated = known.some(
    ({ fields }) =>
      isSameValue('startDate', fields.startDate, startDate) &&
      (isSameValue('startTime', fields.startTime, startTime) ||
        isSameValue('flightNumber', fields.flightNumber, flightNumber)),
  );
  return (
    hasIdentity &&
    isCertain(startDate) &&
    isCertain(booking.kind === 'hotel' ? endDate : startTime) &&
    !isRepeated
  );
}
