import { millisecondsInHour, millisecondsInMinute } from 'date-fns/constants';
import { getDurationMinutes, isContinuous, isJourney, isStayOnNight } from '../cards/cardTimes';
import type { Card } from '../records/recordTypes';
import { getLocalDateTime } from '../foundation/time/calendarDates';
import { getInstantMs } from '../foundation/time/localDateTimes';
import { compareCards, listCardEvents, type CardEvent, type Itinerary } from './cardEvents';

/** A booking stays current at least this long, for a late arrival or a delayed departure. */
const MIN_CURRENT_MINUTES = 60;
/** Until 04:00, "tonight" is the night that began on the previous date. */
const NIGHT_END_MS = 4 * millisecondsInHour;

export interface NowAndNextCards {
  /** The journey or reservation in progress. */
  current: CardEvent | null;
  /** The next departure, reservation or return. An untimed one follows its day's timed ones. */
  next: CardEvent | null;
  stay: Card | null;
}

/** Events with no known zone are read in `deviceTimeZone`, and their `timeMs` reflects that. */
export function findNowAndNext(
  itinerary: Itinerary,
  nowMs: number,
  deviceTimeZone: string,
): NowAndNextCards {
  const events = listCardEvents(itinerary)
    .filter(isAppointment)
    .map(event =>
      event.timeZone
        ? event
        : { ...event, timeMs: getInstantMs(event.localDateTime, deviceTimeZone) },
    )
    .map(event => ({
      event,
      dueMs:
        event.timeMs ?? getInstantMs(`${event.date}T23:59`, event.timeZone ?? deviceTimeZone) ?? 0,
    }))
    .sort((left, right) => left.dueMs - right.dueMs);

  const findStay = (timeMs: number): Card | undefined => {
    const date = getLocalDateTime(timeMs, deviceTimeZone).slice(0, 10);
    return itinerary.cards
      .filter(card => isStayOnNight(card.data, date))
      .sort(compareCards)
      .at(-1);
  };

  return {
    current: events.filter(({ event }) => isInProgress(event, nowMs)).at(-1)?.event ?? null,
    next: events.find(({ dueMs }) => dueMs > nowMs)?.event ?? null,
    stay: findStay(nowMs - NIGHT_END_MS) ?? findStay(nowMs) ?? null,
  };
}

/** An event that the traveller has to show up for. */
function isAppointment({ card, endpoint }: CardEvent): boolean {
  const { type } = card.data;
  if (type === 'hotel' || type === 'contact') {
    return false;
  }
  return endpoint === 'start' || !(isJourney(card.data) || type === 'restaurant');
}

function isInProgress({ card, endpoint, timeMs }: CardEvent, nowMs: number): boolean {
  if (timeMs === null || timeMs > nowMs) {
    return false;
  }
  const lastsUntilEnd = endpoint === 'start' && isContinuous(card.data);
  const durationMinutes = lastsUntilEnd ? (getDurationMinutes(card.data) ?? 0) : 0;
  return nowMs < timeMs + Math.max(durationMinutes, MIN_CURRENT_MINUTES) * millisecondsInMinute;
}
