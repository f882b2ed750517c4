import { getStartDate, isJourney, type CardEndpoint } from '../cards/cardTimes';
import type { Card, Stop } from '../records/recordTypes';
import { getDatePart, getInstantMs } from '../foundation/time/localDateTimes';
import { findStopOnDate, sortStops } from '../trips/stopOrder';
import { isDateWithin, type DateRange } from '../foundation/time/calendarDates';

/** The result of `loadItinerary`. */
export interface Itinerary {
  range: DateRange;
  stops: Stop[];
  cards: Card[];
}

/** A card's appearance on one day. A card that ends on the day it starts has no `end` event. */
export interface CardEvent {
  card: Card;
  endpoint: CardEndpoint;
  /** The trip day that lists the event. */
  date: string;
  /** As printed on the ticket. Its date differs from `date` when it lies outside the trip. */
  localDateTime: string;
  timeZone: string | null;
  /** Null without a time. When `timeZone` is null, the wall clock is read as UTC. */
  timeMs: number | null;
}

/** The events inside the trip, by day and then in the order in which they happen. */
export function listCardEvents(itinerary: Itinerary): CardEvent[] {
  const { range, cards } = itinerary;
  const isInTrip = (date: string | null): date is string =>
    date !== null && isDateWithin(date, range.startDate, range.endDate);
  const assumeTimeZone = createZoneFallback(itinerary);

  const createEvent = (card: Card, endpoint: CardEndpoint, date: string): CardEvent => {
    const localDateTime = card.data[`${endpoint}At`] ?? date;
    const timeZone = card.data[`${endpoint}TimeZone`] ?? assumeTimeZone(card, date);
    const timeMs = getInstantMs(localDateTime, timeZone ?? 'UTC');
    return { card, endpoint, date, localDateTime, timeZone, timeMs };
  };

  const events = cards.flatMap(card => {
    const startDate = [getStartDate(card.data), card.data.dayDate].find(isInTrip);
    const endDate = getDatePart(card.data.endAt);
    const hasEndEvent = isInTrip(endDate) && endDate !== getStartDate(card.data);
    return [
      ...(startDate ? [createEvent(card, 'start', startDate)] : []),
      ...(hasEndEvent ? [createEvent(card, 'end', endDate)] : []),
    ];
  });
  return sortEvents(events);
}

export function getEventKey({ card, endpoint }: CardEvent): string {
  return `${card.id}/${endpoint}`;
}

/** Orders by start as printed, undated cards last, then by title. */
export function compareCards(left: Card, right: Card): number {
  const getSortKey = ({ data }: Card): string => data.startAt ?? data.dayDate ?? '~';
  return (
    compareCodeUnits(getSortKey(left), getSortKey(right)) ||
    compareCodeUnits(left.data.title.toLowerCase(), right.data.title.toLowerCase()) ||
    compareCodeUnits(left.id, right.id)
  );
}

/** An end whose zone is unknown still needs a position among the others: it takes the nearest zone. */
function createZoneFallback({
  stops,
  cards,
}: Itinerary): (card: Card, date: string) => string | null {
  let zonedCards: Card[] | undefined;
  const findPrecedingZone = (card: Card): string | null => {
    zonedCards ??= cards
      .filter(({ data }) => !data.cancelled && (data.startTimeZone || data.endTimeZone))
      .sort(compareCards);
    const previous = zonedCards.filter(other => compareCards(other, card) < 0).at(-1)?.data;
    const { startTimeZone = null, endTimeZone = null } = previous ?? zonedCards[0]?.data ?? {};
    return previous?.endTimeZone ?? startTimeZone ?? endTimeZone;
  };
  return (card, date) =>
    card.data.startTimeZone ??
    card.data.endTimeZone ??
    findStopOnDate(stops, date)?.data.timeZone ??
    findPrecedingZone(card) ??
    sortStops(stops).find(({ data }) => data.timeZone)?.data.timeZone ??
    null;
}

/** A check-out time is a deadline, so an earlier journey moves the check-out ahead of itself. */
function sortEvents(events: CardEvent[]): CardEvent[] {
  const departureTimesMs = new Map<string, number>();
  for (const { card, endpoint, date, timeMs } of events) {
    if (endpoint === 'start' && timeMs !== null && isJourney(card.data) && !card.data.cancelled) {
      departureTimesMs.set(date, Math.min(timeMs, departureTimesMs.get(date) ?? timeMs));
    }
  }
  const getSortedEvent = (event: CardEvent): CardEvent =>
    event.endpoint === 'end' && event.card.data.type === 'hotel' && event.timeMs !== null
      ? {
          ...event,
          timeMs: Math.min(event.timeMs, (departureTimesMs.get(event.date) ?? Infinity) - 1),
        }
      : event;
  return events.sort((left, right) => compareEvents(getSortedEvent(left), getSortedEvent(right)));
}

function compareEvents(left: CardEvent, right: CardEvent): number {
  return (
    compareCodeUnits(left.date, right.date) ||
    getDayRank(left) - getDayRank(right) ||
    (left.timeMs ?? 0) - (right.timeMs ?? 0) ||
    compareCards(left.card, right.card)
  );
}

/** What began before the trip, untimed ends, timed events, untimed starts, untimed check-ins. */
function getDayRank({ card, endpoint, date, localDateTime, timeMs }: CardEvent): number {
  if (localDateTime < date) {
    return 0;
  }
  if (timeMs !== null) {
    return 2;
  }
  if (endpoint === 'end') {
    return 1;
  }
  return card.data.type === 'hotel' ? 4 : 3;
}

function compareCodeUnits(left: string, right: string): number {
  return Number(left > right) - Number(left < right);
}
