import { getTimePart, getWallClockMs } from '../../foundation/time/localDateTimes';
import { findLastArrival, MIDDAY, type Leg } from './buildLegs';
import type { CardLocation, TripGeography } from './TripGeography';

/**
 * Where the traveller is when the local clock shows `localDateTime`: at the nearer in time of that
 * day's last arrival and next departure, else at the day's stop. No time means the end of the day.
 */
export function findLocationAt(
  localDateTime: string,
  legs: Leg[],
  geography: TripGeography,
): CardLocation | null {
  const date = localDateTime.slice(0, 10);
  const time = getTimePart(localDateTime);
  const stops = geography.listStopsOn(date);
  // A stay that lies within another is the more specific one.
  const morningStop = stops.filter(({ arrive }) => arrive < date).at(-1) ?? stops[0];
  const dayStop = time && time < MIDDAY ? morningStop : stops.at(-1);
  if (dayStop && !time) {
    return dayStop;
  }

  const moment = `${date}T${time ?? '23:59'}`;
  const arrival = legs
    .filter(({ end, endAt }) => end && endAt.startsWith(date) && endAt <= moment)
    .at(-1);
  const departure = legs.find(
    ({ start, startAt }) => start && startAt.startsWith(date) && startAt >= moment,
  );
  const getGapMs = (other: string | undefined): number =>
    other ? Math.abs(getWallClockMs(other) - getWallClockMs(moment)) : Infinity;
  const legLocation =
    getGapMs(departure?.startAt) < getGapMs(arrival?.endAt) ? departure?.start : arrival?.end;
  return legLocation ?? dayStop ?? findLastArrival(legs, date, geography);
}
