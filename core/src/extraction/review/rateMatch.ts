import type { CardForm } from '../../cards/cardForm';
import { isJourney } from '../../cards/cardTimes';
import { countDaysBetween } from '../../foundation/time/calendarDates';
import type { BookingField } from '../bookings/Booking';
import { isSameValue } from '../imports/merge/compareBookings';
import type { IncomingBooking } from './BookingProposal';

/** A journey moves by more than this only when its file announces a change. */
const MAX_UNANNOUNCED_DAY_COUNT = 3;

/** True when both have the same value, false when they differ, and undefined when one has none. */
export function compareField(
  field: BookingField,
  left: CardForm,
  right: CardForm,
): boolean | undefined {
  const [leftValue, rightValue] = [left[field], right[field]];
  return leftValue && rightValue
    ? isSameValue(field, { value: leftValue, confidence: 1 }, { value: rightValue, confidence: 1 })
    : undefined;
}

/** How many facts show that `booking` is the card of `known`. Zero when it is another booking. */
export function rateMatch({ form, status }: IncomingBooking, known: CardForm): number {
  const compareValues = (field: BookingField): boolean | undefined =>
    compareField(field, form, known);
  const [code, number, date, time] = (
    ['confirmation', 'flightNumber', 'startDate', 'startTime'] as const
  ).map(compareValues);
  const names = isJourney(form)
    ? [
        compareValues('originCode') ?? compareValues('origin'),
        compareValues('destinationCode') ?? compareValues('destination'),
      ]
    : [compareValues('title')];
  const name = names.includes(false) ? false : names.find(Boolean);
  const isSameType = form.type === known.type;
  const isAnnounced = status !== 'confirmed';

  let isMatch: boolean | undefined;
  if (isJourney(form) && isSameType) {
    const dayCount =
      form.startDate && known.startDate ? countDaysBetween(known.startDate, form.startDate) : 0;
    const canHaveMoved =
      isAnnounced || ((name || number || date) && Math.abs(dayCount) <= MAX_UNANNOUNCED_DAY_COUNT);
    isMatch =
      name !== false && ((code && canHaveMoved) || (date && (number ?? (name && time !== false))));
  } else if (code) {
    const hasOtherSubject = name === false && date === false;
    isMatch = isAnnounced
      ? !hasOtherSubject
      : isSameType && (form.type === 'hotel' ? name || date : date && name !== false);
  } else {
    isMatch =
      code === undefined && isSameType && name && date && (form.type === 'hotel' || time !== false);
  }
  // Another reference on the same flight is another traveler's, whose cancellation is not this card's.
  return isMatch && !(status === 'cancelled' && code === false)
    ? [code, number, date, time, isSameType, ...names].filter(Boolean).length
    : 0;
}
