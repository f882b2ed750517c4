import { countDaysBetween, isDateWithin } from '../foundation/time/calendarDates';
import type { Stop } from '../records/recordTypes';

type StopDates = Pick<Stop['data'], 'arrive' | 'depart'>;

/** Route order: by dates, with `order` deciding between equal ones, such as two day visits. */
export function sortStops(stops: Stop[]): Stop[] {
  return [...stops].sort(
    (left, right) =>
      compareStopDates(left.data, right.data) ||
      left.data.order - right.data.order ||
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

/** The current or next stop or, after the trip, the last. */
export function findVisitedStop(stops: Stop[], date: string): Stop | undefined {
  return findCurrentOrNextStop(stops, date) ?? sortStops(stops).at(-1);
}

export function compareStopDates(left: StopDates, right: StopDates): number {
  return countDaysBetween(right.arrive, left.arrive) || countDaysBetween(right.depart, left.depart);
}

/** Those of `stops` that share a night with `dates`. */
export function listOverlappingStops({ arrive, depart }: StopDates, stops: Stop[]): Stop[] {
  return stops.filter(({ data }) =>
    [arrive, data.arrive].every(firstNight => firstNight < depart && firstNight < data.depart),
  );
}

/** The route once `stopId` has `dates`, or null when that leaves the order as it is. */
export function findReorderedRoute(stops: Stop[], stopId: string, dates: StopDates): Stop[] | null {
  const route = sortStops(
    stops.map(stop => (stop.id === stopId ? { ...stop, data: { ...stop.data, ...dates } } : stop)),
  );
  return sortStops(stops).every(({ id }, index) => id === route[index]?.id) ? null : route;
}
