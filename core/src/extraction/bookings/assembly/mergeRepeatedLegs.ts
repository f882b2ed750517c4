import type { BookingField, BookingFields } from '../Booking';

/** A text may print a leg twice: in a summary and in detail, or once per passenger. */
export function mergeRepeatedLegs(printedLegs: BookingFields[]): BookingFields[] {
  const legs = printedLegs.map(leg =>
    isRoundTripSummary(leg, printedLegs) ? { ...leg, endDate: undefined, endTime: undefined } : leg,
  );
  const mergedLegs: BookingFields[] = [];
  for (const leg of legs.filter(candidate => !isConnectionSummary(candidate, legs))) {
    const original = mergedLegs.find(other => isSameLeg(other, leg));
    if (original) {
      for (const field of Object.keys(leg) as BookingField[]) {
        const isConfirmed =
          (leg[field]?.value === original[field]?.value || /^(?:origin|destination)/.test(field)) &&
          (leg[field]?.confidence ?? 0) >= (original[field]?.confidence ?? 0);
        original[field] = isConfirmed ? leg[field] : (original[field] ?? leg[field]);
      }
    } else {
      mergedLegs.push({ ...leg });
    }
  }
  return mergedLegs;
}

/** True for a line with two departures, of which the second was read as an arrival. */
function isRoundTripSummary(leg: BookingFields, legs: BookingFields[]): boolean {
  const otherLegs = legs.filter(other => other !== leg);
  return (
    otherLegs.some(other => isSameLeg(other, leg) && other.endTime?.value !== leg.endTime?.value) &&
    otherLegs.some(other => leg.endTime && other.startTime?.value === leg.endTime.value)
  );
}

/** True for a line that joins the departure of one leg and the arrival of a later one. */
function isConnectionSummary(leg: BookingFields, legs: BookingFields[]): boolean {
  const hasSameEnd = (other: BookingFields): boolean => other.endTime?.value === leg.endTime?.value;
  return (
    leg.endTime !== undefined &&
    legs.some(other => isSameLeg(other, leg) && other.endTime && !hasSameEnd(other)) &&
    legs.some(other => !isSameLeg(other, leg) && hasSameEnd(other))
  );
}

function isSameLeg(left: BookingFields, right: BookingFields): boolean {
  const isEqual = (field: BookingField): boolean => left[field]?.value === right[field]?.value;
  return isEqual('startDate') && isEqual(left.startTime ? 'startTime' : 'flightNumber');
}
