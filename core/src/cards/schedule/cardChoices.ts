import { addCalendarDays } from '../../foundation/time/calendarDates';
import { getInstantMs, getTimePart } from '../../foundation/time/localDateTimes';
import { DERIVED_CARD_FIELDS } from '../../records/cardDeclaration';
import type { Stop } from '../../records/recordTypes';
import { listGuessedFields } from '../../trips/storedGuesses';
import { getStartDate, type CardData, type CardTimes } from '../cardTimes';

/** What a card's schedule is derived from. */
export type ScheduleSource = CardTimes &
  Pick<
    CardData,
    | 'stopId'
    | 'chosenFields'
    | 'provisionalEndAt'
    | 'transportMode'
    | 'cancelled'
    | 'origin'
    | 'originCode'
    | 'destination'
    | 'destinationCode'
    | 'address'
    | 'localAddress'
    | 'lat'
    | 'lon'
  >;

export type CardChoices = Pick<
  CardData,
  'stopId' | 'startTimeZone' | 'endTimeZone' | 'chosenFields'
>;

/** The stop and zones that the user chose, and null for the others. A deleted stop is no choice. */
export function readChoices(card: Partial<CardData>, stops: Stop[]): CardChoices {
  const { stopId = null, startTimeZone = null, endTimeZone = null } = card;
  const values = {
    stopId: stops.some(({ id }) => id === stopId) ? stopId : null,
    startTimeZone,
    endTimeZone,
  };
  for (const field of listGuessedFields(card, stops)) {
    values[field] = null;
  }
  const choseNoStop = stopId === null && card.chosenFields?.includes('stopId');
  return {
    ...values,
    chosenFields: DERIVED_CARD_FIELDS.filter(
      field => values[field] !== null || (field === 'stopId' && choseNoStop),
    ),
  };
}

/** The user gave the end time but not its date. */
export function hasProvisionalEnd({ endAt, provisionalEndAt }: Partial<CardData>): boolean {
  return Boolean(endAt) && endAt === provisionalEndAt;
}

/**
 * The first occurrence of the card's end time after its start: −1 day across the date line. While a
 * zone is unknown, the two clocks are taken to agree.
 */
export function findFirstEndAt(
  card: Pick<CardTimes, 'dayDate' | 'startAt' | 'endAt'>,
  startTimeZone?: string | null,
  endTimeZone?: string | null,
): string | null {
  const startDate = getStartDate(card);
  const endTime = getTimePart(card.endAt);
  if (!startDate || !endTime) {
    return card.endAt;
  }
  const getEndAt = (dayOffset: number): string =>
    `${addCalendarDays(startDate, dayOffset)}T${endTime}`;
  const sameClockEndAt = getEndAt(endTime < (getTimePart(card.startAt) ?? '') ? 1 : 0);
  if (!startTimeZone || !endTimeZone || startTimeZone === endTimeZone) {
    return sameClockEndAt;
  }
  const startMs = getInstantMs(card.startAt, startTimeZone) ?? Infinity;
  return (
    [-1, 0, 1, 2]
      .map(getEndAt)
      .find(endAt => (getInstantMs(endAt, endTimeZone) ?? -Infinity) >= startMs) ?? sameClockEndAt
  );
}
