import { estimateDistanceKm } from '../../cities/selectPlace';
import { addCalendarDays } from '../../foundation/time/calendarDates';
import { getInstantMs, getTimePart, getWallClockMs } from '../../foundation/time/localDateTimes';
import type { CardEndpoint } from '../cardTimes';
import { findFirstEndAt, hasProvisionalEnd, type ScheduleSource } from './cardChoices';
import type { CardLocation, CardLocations, TripGeography } from './TripGeography';

/** A flight, train, bus or ferry, and where it takes the traveller. */
export interface Leg extends CardLocations {
  card: ScheduleSource;
  /** The ends that the card itself gives. */
  ownLocations: CardLocations;
  /** Local date-times. A missing time is `MIDDAY`, and a missing end is the start. */
  startAt: string;
  endAt: string;
}

/** When a move between two stops is taken to happen, where no card says. */
export const MIDDAY = '12:00';
/** No train, bus or ferry goes farther within a day. */
const MAX_GROUND_KM_PER_DAY = 2500;

const getDate = (localDateTime: string): string => localDateTime.slice(0, 10);

/**
 * The dated `journeys` in the order in which they are travelled. An end that its card does not
 * locate is that of the connecting leg, or else the stop where that day begins or ends.
 */
export function buildLegs(journeys: ScheduleSource[], geography: TripGeography): Leg[] {
  const legs = sortLegs(journeys.flatMap(card => createLeg(card, geography) ?? []));
  const openLegs = legs.filter(({ start, end }) => !start || !end);
  const connections = new Map(openLegs.map(leg => [leg, findConnections(leg, legs)]));
  const fillEnds = (): void => {
    for (const [leg, { start: previous, end: next }] of connections) {
      leg.start ??= previous ? previous.end : findDayStart(leg, legs, geography);
      leg.end ??= next ? next.start : findDayEnd(leg, geography);
    }
  };
  fillEnds();

  // What is still open is a transfer within one place, the shortest first. A named place that is
  // unknown, and that no stop or connection explains, stays unknown.
  const groundLegs = openLegs.filter(({ card }) => card.type !== 'flight');
  const isTransfer = (leg: Leg): boolean => {
    const [openEnd, knownEnd, text] = leg.start
      ? (['end', 'start', leg.card.destination] as const)
      : (['start', 'end', leg.card.origin] as const);
    const isExplained = !text || !leg.ownLocations[knownEnd] || connections.get(leg)?.[openEnd];
    return Boolean(!leg[openEnd] && leg[knownEnd] && isExplained);
  };
  groundLegs.sort((left, right) => getPrintedDurationMs(left) - getPrintedDurationMs(right));
  for (let leg = groundLegs.find(isTransfer); leg; leg = groundLegs.find(isTransfer)) {
    leg.start = leg.end = leg.start ?? leg.end;
    fillEnds();
  }

  for (const leg of groundLegs.filter(isImpossiblyLong)) {
    const { start, end } = leg.ownLocations;
    leg.start = leg.end = start ?? end ?? (leg.startAt.slice(11) < MIDDAY ? leg.start : leg.end);
  }
  return legs;
}

/** The ends that a journey's own codes, names and chosen zones give. */
export function locateJourney(card: ScheduleSource, geography: TripGeography): CardLocations {
  const { start, end } = geography.locateRoute(card, card.type === 'flight' ? 'air' : 'ground');
  const startAt = card.startAt ?? card.dayDate;
  const endAt = card.endAt ?? startAt;
  return {
    start: geography.applyChosenZone(
      start ?? geography.locateAddress(card),
      card.startTimeZone,
      startAt && getDate(startAt),
    ),
    end: geography.applyChosenZone(end, card.endTimeZone, endAt && getDate(endAt)),
  };
}

function createLeg(card: ScheduleSource, geography: TripGeography): Leg | null {
  const printedStart = card.startAt ?? card.dayDate;
  if (!printedStart) {
    return null;
  }
  const ownLocations = locateJourney(card, geography);
  const startAt = getTimePart(printedStart) ? printedStart : `${printedStart}T${MIDDAY}`;
  const printedEnd =
    (hasProvisionalEnd(card)
      ? findFirstEndAt(card, ownLocations.start?.timeZone, ownLocations.end?.timeZone)
      : card.endAt) ?? startAt;
  const endAt = getTimePart(printedEnd)
    ? printedEnd
    : printedEnd + (printedEnd === getDate(startAt) ? startAt.slice(10) : 'T00:00');
  return { card, ownLocations, ...ownLocations, startAt, endAt };
}

/** By day, then by instant where all of the day's zones are known, else by the printed times. */
function sortLegs(legs: Leg[]): Leg[] {
  const datesWithUnknownZone = new Set(
    legs.filter(({ start }) => !start?.timeZone).map(({ startAt }) => getDate(startAt)),
  );
  const getSortKey = ({ card, start, end, startAt, endAt }: Leg): string => {
    const timeZone = !datesWithUnknownZone.has(getDate(startAt)) && start?.timeZone;
    const startMs = timeZone && getInstantMs(startAt, timeZone);
    return [
      getDate(startAt),
      startMs ? new Date(startMs).toISOString() : startAt,
      // The rest makes the order of simultaneous legs independent of the order of entry.
      ...[endAt, card.type, card.origin, card.destination],
      ...[start, end].flatMap(location => [location?.name, location?.timeZone]),
    ].join('\n');
  };
  return legs
    .map(leg => ({ leg, key: getSortKey(leg) }))
    .sort((left, right) => Number(left.key > right.key) - Number(left.key < right.key))
    .map(({ leg }) => leg);
}

/** The legs that arrive before `leg` on the day it leaves, and leave after it on the day it arrives. */
function findConnections(leg: Leg, legs: Leg[]): Record<CardEndpoint, Leg | undefined> {
  const isConnection = (first: Leg, second: Leg): boolean =>
    getDate(first.endAt) === getDate(second.startAt) &&
    first.endAt <= second.startAt &&
    first.startAt !== second.startAt;
  const index = legs.indexOf(leg);
  return {
    start: legs
      .slice(0, index)
      .filter(other => isConnection(other, leg))
      .at(-1),
    end: legs.slice(index + 1).find(other => isConnection(leg, other)),
  };
}

function findDayStart(leg: Leg, legs: Leg[], geography: TripGeography): CardLocation | null {
  const date = getDate(leg.startAt);
  const stops = geography.listStopsOn(date);
  const stop = stops.filter(({ arrive }) => arrive < date).at(-1) ?? null;
  if (leg.card.type === 'flight') {
    return stop?.stopId === leg.end?.stopId ? null : stop;
  }
  return stops.length > 0 ? stop : findLastArrival(legs, date, geography);
}

function findDayEnd(leg: Leg, geography: TripGeography): CardLocation | null {
  const date = getDate(leg.endAt);
  if (leg.card.type !== 'flight') {
    return geography.findEveningStop(date) ?? null;
  }
  // A flight leads to a stop that begins with it. Without its zone, its end may be a day later.
  const stops = geography.stops.filter(
    ({ arrive, stopId }) => arrive >= getDate(leg.startAt) && stopId !== leg.start?.stopId,
  );
  const hasFixedEnd = leg.card.endAt !== null && !hasProvisionalEnd(leg.card);
  return (
    stops.filter(({ arrive }) => arrive <= date).at(-1) ??
    stops.find(({ arrive }) => !hasFixedEnd && arrive === addCalendarDays(date, 1)) ??
    null
  );
}

/** Where the last leg before `date` ended, unless the route has reached another stop since. */
export function findLastArrival(
  legs: Leg[],
  date: string,
  geography: TripGeography,
): CardLocation | null {
  const leg = legs.filter(({ endAt }) => endAt < date).at(-1);
  return leg && !geography.stops.some(({ arrive }) => arrive > leg.endAt && arrive <= date)
    ? leg.end
    : null;
}

function isImpossiblyLong({ start, end, startAt, endAt }: Leg): boolean {
  return (
    start !== null &&
    end !== null &&
    getDate(startAt) === getDate(endAt) &&
    estimateDistanceKm(start, end) > MAX_GROUND_KM_PER_DAY
  );
}

function getPrintedDurationMs({ startAt, endAt }: Leg): number {
  return getWallClockMs(endAt) - getWallClockMs(startAt);
}
