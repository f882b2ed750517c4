import type { Stop, Trip } from '../records/recordTypes';
import { countDaysBetween, isDateWithin } from '../time/calendarDates';

export interface DateRange {
  startDate: string;
  endDate: string;
}

export type TripProgress =
  | { phase: 'current'; dayNumber: number; dayCount: number }
  | { phase: 'upcoming'; daysUntilStart: number; dayCount: number }
  | { phase: 'past'; dayCount: number };

export type TripPhase = TripProgress['phase'];

const PHASE_ORDER: TripPhase[] = ['current', 'upcoming', 'past'];

export function getTripProgress({ startDate, endDate }: DateRange, today: string): TripProgress {
  const dayCount = countDaysBetween(startDate, endDate) + 1;
  if (today < startDate) {
    return { phase: 'upcoming', daysUntilStart: countDaysBetween(today, startDate), dayCount };
  }
  return today > endDate
    ? { phase: 'past', dayCount }
    : { phase: 'current', dayNumber: countDaysBetween(startDate, today) + 1, dayCount };
}

/** Current trips, then upcoming ones soonest first, then past ones latest first. */
export function sortTrips(trips: Trip[], today: string): Trip[] {
  return PHASE_ORDER.flatMap(phase =>
    trips
      .filter(trip => getTripProgress(trip.data, today).phase === phase)
      .sort(
        (left, right) =>
          countDaysBetween(right.data.startDate, left.data.startDate) * (phase === 'past' ? -1 : 1),
      ),
  );
}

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
