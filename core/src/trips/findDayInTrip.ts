import { isDateWithin, type DateRange } from '../foundation/time/calendarDates';
import { getDatePart } from '../foundation/time/localDateTimes';
import type { RecordData } from '../records/recordTypes';

/** The start date if it is in the trip, else the nearest trip day that the card reaches. */
export function findDayInTrip(
  card: Pick<RecordData<'card'>, 'dayDate' | 'startAt' | 'endAt'>,
  range: DateRange,
): string | null {
  const startDate = getDatePart(card.startAt) ?? card.dayDate;
  if (!startDate || isDateWithin(startDate, range.startDate, range.endDate)) {
    return startDate;
  }
  const endDate = getDatePart(card.endAt) ?? startDate;
  if (startDate < range.startDate) {
    return endDate >= range.startDate ? range.startDate : null;
  }
  return endDate <= range.endDate ? range.endDate : null;
}
