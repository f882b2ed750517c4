import { isJourney } from '../cards/cardTimes';
import { getLocalDateTime } from '../foundation/time/calendarDates';
import { getDatePart, getInstantMs } from '../foundation/time/localDateTimes';
import { MIDDAY } from '../cards/schedule/buildLegs';
import type { Itinerary } from './cardEvents';

/**
 * The wall clock `YYYY-MM-DDTHH:mm` where the plan puts the traveller at `nowMs`, whatever the device
 * is set to. `deviceTimeZone` serves only a trip with no known zone.
 */
export function getTripDateTime(
  { stops, cards }: Itinerary,
  nowMs: number,
  deviceTimeZone: string,
): string {
  const bookings = cards.map(card => card.data).filter(card => !card.cancelled);
  const journeys = bookings.filter(isJourney);
  const journeyPoints = journeys.flatMap(({ startAt, startTimeZone, endAt, endTimeZone }) => [
    ...createPoint(startAt, startTimeZone),
    ...createPoint(endAt, endTimeZone),
  ]);
  // A stop or stay begins at midday, or by the end of a day whose journeys tell the time.
  const travelDates = new Set(journeyPoints.map(({ date }) => date));
  const createArrival = (date: string | null, timeZone: string | null): ZonePoint[] =>
    createPoint(date && `${date}T${travelDates.has(date) ? '23:59' : MIDDAY}`, timeZone);
  const points = [
    ...journeyPoints,
    ...stops.flatMap(({ data }) => createArrival(data.arrive, data.timeZone)),
    ...bookings
      .filter(({ type }) => type === 'hotel')
      .flatMap(({ dayDate, startTimeZone }) => createArrival(dayDate, startTimeZone)),
  ].sort((left, right) => left.timeMs - right.timeMs || (left.timeZone < right.timeZone ? -1 : 1));
  const point = points.filter(({ timeMs }) => timeMs <= nowMs).at(-1) ?? points[0];
  return getLocalDateTime(nowMs, point?.timeZone ?? deviceTimeZone);
}

/** An instant at which the traveller is known to be in `timeZone`. */
interface ZonePoint {
  date: string | null;
  timeMs: number;
  timeZone: string;
}

function createPoint(localDateTime: string | null, timeZone: string | null): ZonePoint[] {
  const timeMs = timeZone && getInstantMs(localDateTime, timeZone);
  return timeZone && timeMs ? [{ date: getDatePart(localDateTime), timeMs, timeZone }] : [];
}
