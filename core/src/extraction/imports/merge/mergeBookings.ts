import {
  BOOKING_FAMILIES,
  type BookingField,
  type BookingFields,
  type BookingStatus,
  type FieldValue,
} from '../../bookings/Booking';
import { CONFIDENCE, type FoundBooking, type FoundTraveler } from '../model/FoundBooking';
import { isCertain, isSameValue, isSimilarName } from './compareBookings';

/** From the earliest state of a booking to the latest. */
export const STATUS_ORDER: BookingStatus[] = ['confirmed', 'changed', 'cancelled'];
/** Two readings that disagree on one of these make it uncertain. */
const CHECKED_FIELDS = new Set<BookingField>([
  'confirmation',
  'flightNumber',
  'startDate',
  'startTime',
  'endDate',
  'endTime',
  'originCode',
  'destinationCode',
  'price',
]);
/** These mean the same in every kind of booking. */
const COMMON_FIELDS: BookingField[] = [
  'confirmation',
  'price',
  'priceCurrency',
  'link',
  'cancelBy',
];

export function selectFields(fields: BookingFields, names = COMMON_FIELDS): BookingFields {
  return Object.fromEntries(names.flatMap(name => (fields[name] ? [[name, fields[name]]] : [])));
}

/** Takes the more confident value of each field, and that of `preferred` in a tie. */
export function mergeFields(preferred: BookingFields, other: BookingFields): BookingFields {
  const fields = { ...other };
  for (const [field, value] of Object.entries(preferred) as [
    BookingField,
    FieldValue | undefined,
  ][]) {
    const otherValue = other[field];
    fields[field] =
      value && otherValue ? chooseValue(field, value, otherValue) : (value ?? otherValue);
  }
  // An amount and its currency come from one reading.
  if (preferred.price && other.price && preferred.price.value !== other.price.value) {
    fields.priceCurrency = (
      fields.price?.value === preferred.price.value ? preferred : other
    ).priceCurrency;
  }
  return fields;
}

function chooseValue(field: BookingField, preferred: FieldValue, other: FieldValue): FieldValue {
  const [winner, loser] =
    other.confidence > preferred.confidence ? [other, preferred] : [preferred, other];
  const isDisputed =
    CHECKED_FIELDS.has(field) &&
    winner.confidence < CONFIDENCE.stated &&
    isCertain(loser) &&
    !isSameValue(field, winner, loser);
  return isDisputed ? { ...winner, confidence: CONFIDENCE.doubtful } : winner;
}

/** Joins two findings of one booking. */
export function mergeBookings(preferred: FoundBooking, other: FoundBooking): FoundBooking {
  const isSameFamily = BOOKING_FAMILIES[preferred.kind] === BOOKING_FAMILIES[other.kind];
  return {
    ...preferred,
    status:
      STATUS_ORDER.indexOf(other.status) > STATUS_ORDER.indexOf(preferred.status)
        ? other.status
        : preferred.status,
    fields: mergeFields(
      preferred.fields,
      isSameFamily
        ? other.fields
        : selectFields(other.fields, [...COMMON_FIELDS, 'startDate', 'startTime']),
    ),
    travelers: mergeTravelers(preferred, other),
    isStructured: preferred.isStructured || other.isStructured,
    originals: [...new Set([...preferred.originals, ...other.originals])],
  };
}

/** Each of `other`'s travelers completes one of `preferred`'s, or is added. No barcode is lost. */
function mergeTravelers(preferred: FoundBooking, other: FoundBooking): FoundTraveler[] {
  const travelers = [...preferred.travelers];
  const unmatchedIndexes = new Set(travelers.keys());
  let additions = other.travelers;
  for (const isMatch of TRAVELER_MATCHERS) {
    additions = additions.filter(addition => {
      const index = travelers.findIndex(
        (traveler, candidateIndex) =>
          unmatchedIndexes.has(candidateIndex) && isMatch(traveler, addition),
      );
      const traveler = travelers[index];
      if (traveler) {
        unmatchedIndexes.delete(index);
        travelers[index] = {
          name: traveler.name || addition.name,
          seat: traveler.seat || addition.seat,
          barcode: traveler.barcode ?? addition.barcode,
          ticket: traveler.ticket ?? addition.ticket,
        };
      }
      return !traveler;
    });
  }
  // Printed names of which none is a known traveler are more likely misread than more people.
  const isMisread =
    preferred.isStructured &&
    !other.isStructured &&
    travelers.length > 0 &&
    additions.length === other.travelers.length;
  return [...travelers, ...additions.filter(({ barcode }) => barcode ?? !isMisread)];
}

/** From the strongest evidence to the weakest. */
const TRAVELER_MATCHERS: ((left: FoundTraveler, right: FoundTraveler) => boolean)[] = [
  (left, right) =>
    left.barcode !== null &&
    left.barcode.payload === right.barcode?.payload &&
    (!left.name || !right.name || left.seat === right.seat || isSimilarName(left.name, right.name)),
  (left, right) =>
    isSimilarName(left.name, right.name) &&
    (!left.barcode || !right.barcode || (left.seat !== '' && left.seat === right.seat)),
  (left, right) => !(left.barcode && right.barcode) && left.seat !== '' && left.seat === right.seat,
  (left, right) => !(left.barcode && right.barcode) && !(left.name && right.name),
];
