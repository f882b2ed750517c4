import { MIN_CERTAIN_CONFIDENCE, type BookingFields } from '../Booking';
import { isShortlyBefore } from '../features/timeFeatures';

const MIN_CERTAIN_DEPARTURE_CONFIDENCE = 0.7;

/** A text prints its legs alike, so one with less detail than another is suspect. */
export function removeSpuriousLegs(legs: BookingFields[], referenceDate: string): BookingFields[] {
  const isSpurious = (leg: BookingFields, other: BookingFields): boolean =>
    isRestatedTime(leg, other) ||
    (!leg.flightNumber &&
      countDetails(other) > countDetails(leg) &&
      (isTimestamp(leg, other, referenceDate) ||
        isImprobable(leg, other) ||
        isReportingTime(leg, other)));
  return legs.filter(leg => !legs.some(other => isSpurious(leg, other)));
}

function countDetails({ flightNumber, endTime, origin }: BookingFields): number {
  return [flightNumber, endTime, (origin?.confidence ?? 0) >= MIN_CERTAIN_CONFIDENCE].filter(
    Boolean,
  ).length;
}

/** `leg` only repeats the departure or the arrival of `other`. */
function isRestatedTime(
  { startDate, startTime, endTime }: BookingFields,
  other: BookingFields,
): boolean {
  return (
    !endTime &&
    other.endTime !== undefined &&
    [other.startTime, other.endTime].some(time => time?.value === startTime?.value) &&
    [other.startDate, other.endDate].some(date => date?.value === startDate?.value)
  );
}

/** `leg` is the time at which the text was issued. */
function isTimestamp(
  { startDate, endTime }: BookingFields,
  other: BookingFields,
  referenceDate: string,
): boolean {
  return (
    (!endTime || other.flightNumber !== undefined) &&
    startDate !== undefined &&
    startDate.value <= referenceDate &&
    startDate.value !== other.startDate?.value
  );
}

function isImprobable(leg: BookingFields, other: BookingFields): boolean {
  const lacksDetail =
    other.flightNumber !== undefined || (other.endTime !== undefined && !leg.endTime);
  return (
    lacksDetail &&
    ((leg.startTime?.confidence ?? 1) < MIN_CERTAIN_DEPARTURE_CONFIDENCE || countDetails(leg) === 0)
  );
}

/** `leg` has no date of its own, and is shortly before the departure of `other`. */
function isReportingTime(leg: BookingFields, other: BookingFields): boolean {
  return (
    (leg.startDate?.confidence ?? 0) < MIN_CERTAIN_CONFIDENCE &&
    isShortlyBefore(leg.startTime?.value, other.startTime?.value)
  );
}
