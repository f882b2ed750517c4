import type { Trip } from './recordTypes';
import { countDaysBetween, type DateRange } from '../foundation/time/calendarDates';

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
