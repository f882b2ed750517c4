import { countDaysBetween, isDateWithin } from '../foundation/time/calendarDates';
import type { Stop } from '../records/recordTypes';

/** Route order. The id breaks ties between stops added on two devices. */
export function sortStops(stops: Stop[]): Stop[] {
  return [...stops].sort(
    (left, right) =>
      left.data.order - right.data.order ||
      countDaysBetween(right.data.arrive, left.data.arrive) ||
      (left.id < right.id ? -1 : 1),
  );
}

/** The stop that covers `date`; on a travel day, the one being arrived at. */
export function findStopOnDate(stops: Stop[], date: string): Stop | undefined {
  return sortStops(stops)
    .filter(stop => isDateWithin(date, stop.data.arrive, stop.data.depart))
    .at(-1);
}

/** The stop that covers `date`, or else the first one after it. */
export function findCurrentOrNextStop(stops: Stop[], date: string): Stop | undefined {
  return findStopOnDate(stops, date) ?? sortStops(stops).find(stop => stop.data.arrive > date);
}
