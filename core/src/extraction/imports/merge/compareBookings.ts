import { splitSearchWords } from '../../../foundation/text/splitSearchWords';
import {
  BOOKING_FAMILIES,
  MIN_CERTAIN_CONFIDENCE,
  type BookingFamily,
  type BookingField,
  type FieldValue,
} from '../../bookings/Booking';
import type { FoundBooking } from '../model/FoundBooking';

type Weights = Partial<Record<BookingField, [agreement: number, conflict: number]>>;

/** How much an equal and a different value say about two bookings being the same one. */
const WEIGHTS: Record<BookingFamily, Weights> = {
  journey: {
    flightNumber: [4, 3],
    startDate: [2, 4],
    startTime: [3, 3],
    endTime: [2, 1],
    origin: [2, 2],
    destination: [2, 2],
    originCode: [2, 5],
    destinationCode: [2, 5],
    confirmation: [1, 0],
  },
  stay: { title: [3, 2], confirmation: [4, 4], startDate: [2, 2], endDate: [1, 1] },
  rental: {
    title: [2, 1],
    confirmation: [4, 4],
    startDate: [2, 2],
    startTime: [1, 0],
    endDate: [1, 1],
  },
  visit: { title: [3, 2], confirmation: [3, 0], startDate: [2, 2], startTime: [2, 4] },
};
const NAME_FIELDS = new Set<BookingField>(['title', 'origin', 'destination', 'address']);
const FAMILY_CONFLICT = 2;
const MAX_NAME_LENGTH = 100;

export function isCertain(value: FieldValue | undefined): value is FieldValue {
  return value !== undefined && value.confidence >= MIN_CERTAIN_CONFIDENCE;
}

/** Whether every word of the shorter name begins a word of the other, or is begun by one. */
export function isSimilarName(left: string, right: string): boolean {
  const [shorter = [], longer = []] = [left, right]
    .map(name => splitSearchWords(name.slice(0, MAX_NAME_LENGTH)))
    .sort((first, second) => first.length - second.length);
  return (
    shorter.length > 0 &&
    (shorter.join('') === longer.join('') ||
      shorter.every(word => longer.some(other => other.startsWith(word) || word.startsWith(other))))
  );
}

export function isSameValue(
  field: BookingField,
  left: FieldValue | undefined,
  right: FieldValue | undefined,
): boolean {
  if (!left || !right) {
    return false;
  }
  const normalizeCode = ({ value }: FieldValue): string =>
    value.replace(/[\s-]|(?<=^\w\w ?)0+/g, '').toUpperCase();
  return (
    left.value === right.value ||
    (NAME_FIELDS.has(field) && isSimilarName(left.value, right.value)) ||
    ((field === 'flightNumber' || field === 'confirmation') &&
      normalizeCode(left) === normalizeCode(right))
  );
}

export function hasConflict(field: BookingField, left: FoundBooking, right: FoundBooking): boolean {
  const [leftValue, rightValue] = [left.fields[field], right.fields[field]];
  return (
    isCertain(leftValue) && isCertain(rightValue) && !isSameValue(field, leftValue, rightValue)
  );
}

/** The weights of the values that two bookings share, and of those that contradict each other. */
export function compareBookings(
  left: FoundBooking,
  right: FoundBooking,
): { agreement: number; conflict: number } {
  const family = BOOKING_FAMILIES[left.kind];
  const result = {
    agreement: 0,
    conflict: family === BOOKING_FAMILIES[right.kind] ? 0 : FAMILY_CONFLICT,
  };
  for (const [field, [agreement, conflict]] of Object.entries(WEIGHTS[family]) as [
    BookingField,
    [number, number],
  ][]) {
    const [leftValue, rightValue] = [left.fields[field], right.fields[field]];
    const hasCodes =
      (field === 'origin' || field === 'destination') &&
      left.fields[`${field}Code`] &&
      right.fields[`${field}Code`];
    if (!leftValue || !rightValue || hasCodes) {
      continue;
    }
    if (isSameValue(field, leftValue, rightValue)) {
      result.agreement += agreement;
    } else {
      result.conflict += isCertain(leftValue) && isCertain(rightValue) ? conflict : conflict / 2;
    }
  }
  return result;
}
