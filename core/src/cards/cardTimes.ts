import { millisecondsInMinute } from 'date-fns/constants';
import type { RecordData } from '../records/recordTypes';
import { countDaysBetween } from '../foundation/time/calendarDates';
import { getDatePart, getInstantMs, getTimePart } from '../foundation/time/localDateTimes';

export type CardData = RecordData<'card'>;
export type CardEndpoint = 'start' | 'end';
export type CardTimes = Pick<
  CardData,
  'type' | 'dayDate' | 'startAt' | 'startTimeZone' | 'endAt' | 'endTimeZone'
>;

/** The places that give a resolved card its zones, as in "Hanoi time". */
export interface ZoneNames {
  startZoneName?: string | null;
  endZoneName?: string | null;
}

/** Flights and transport have an origin, a destination and a zone at each end. */
export function hasRoute({ type }: Pick<CardData, 'type'>): boolean {
  return type === 'flight' || type === 'transport';
}

/** A card of another type keeps the two places that it had as a flight or transport. */
export function hasTwoPlaces(
  card: Pick<CardData, 'type' | 'origin' | 'originCode' | 'destination' | 'destinationCode'>,
): boolean {
  const { origin, originCode, destination, destinationCode } = card;
  return hasRoute(card) || Boolean(origin || originCode || destination || destinationCode);
}

/** The traveller is on board from start to end, which is not true of a rental car. */
export function isJourney(card: Pick<CardData, 'type' | 'transportMode'>): boolean {
  return card.type === 'flight' || (card.type === 'transport' && card.transportMode !== 'car');
}

/** A journey with a ticket and a timetable, unlike a taxi ride, which stays within one place. */
export function isScheduledJourney(card: Pick<CardData, 'type' | 'transportMode'>): boolean {
  return card.type === 'flight' || (isJourney(card) && card.transportMode !== 'taxi');
}

export function getStartDate(card: Pick<CardTimes, 'startAt' | 'dayDate'>): string | null {
  return getDatePart(card.startAt) ?? card.dayDate;
}

/** The local date-time of one end. A card without a start begins on its day. */
export function getLocalEndpoint(card: CardTimes, endpoint: CardEndpoint): string | null {
  return endpoint === 'start' ? (card.startAt ?? card.dayDate) : card.endAt;
}

/** Calendar days from start to end as printed: the "+1" of a flight, or the nights of a stay. */
export function getDayOffset(card: CardTimes): number | null {
  const startDate = getStartDate(card);
  const endDate = getDatePart(card.endAt);
  return startDate && endDate ? countDaysBetween(startDate, endDate) : null;
}

/** The card occupies the traveller from start to end: a journey, or a booking within one day. */
export function isContinuous(card: CardData): boolean {
  return isJourney(card) || getDayOffset(card) === 0;
}

/** Elapsed minutes, or null when a time is missing or a route has an end with an unknown zone. */
export function getDurationMinutes(card: CardTimes): number | null {
  const { startTimeZone, endTimeZone } = card;
  if (hasRoute(card) && !(startTimeZone && endTimeZone)) {
    return null;
  }
  const startMs = getInstantMs(card.startAt, startTimeZone ?? endTimeZone ?? 'UTC');
  const endMs = getInstantMs(card.endAt, endTimeZone ?? startTimeZone ?? 'UTC');
  return startMs === null || endMs === null ? null : (endMs - startMs) / millisecondsInMinute;
}

/** The ends whose zone the user has to choose before a route with both times has a duration. */
export function listEndsWithoutZone(card: CardTimes): CardEndpoint[] {
  return hasRoute(card) && getTimePart(card.startAt) && getTimePart(card.endAt)
    ? (['start', 'end'] as const).filter(endpoint => !card[`${endpoint}TimeZone`])
    : [];
}

/** True when `card` is a stay that includes the night after `date`. No check-out means one night. */
export function isStayOnNight(card: CardTimes, date: string): boolean {
  const startDate = getStartDate(card);
  if (card.type !== 'hotel' || !startDate) {
    return false;
  }
  const endDate = getDatePart(card.endAt);
  return endDate ? startDate <= date && date < endDate : startDate === date;
}
