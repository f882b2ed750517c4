import { LIMITS } from '../foundation/limits';
import type { Card, Stop, Trip } from '../records/recordTypes';
import type { RecordStore } from '../storage/RecordStore';
import type { EditBase, Transaction } from '../storage/Transaction';
import { getDatePart } from '../foundation/time/localDateTimes';
import { findStopOnDate } from '../trips/stopOrder';
import { countDaysBetween, isDateWithin, type DateRange } from '../foundation/time/calendarDates';
import {
  assertNoIssues,
  findMissingFields,
  ValidationError,
  type ValidationIssue,
} from '../foundation/validation/ValidationError';
import { resolveSchedule, type CardForm, type CardSchedule } from './cardForm';
import {
  getDayOffset,
  getDurationMinutes,
  getStartDate,
  isJourney,
  type CardTimes,
} from './cardTimes';
import { readBaseData } from '../records/merge/editBase';

/** The answer to the issue `cardOutsideTrip`. */
export type OutsideTripResolution = 'extendTrip' | 'leaveUnscheduled';

export interface CardInput {
  form: CardForm;
  /** The card being edited. */
  base?: EditBase | null;
  /** The card being duplicated. */
  sourceCardId?: string;
}

/**
 * Validates and writes all of `inputs` or none. Without `resolution`, a card that lies wholly
 * outside the trip is rejected with the issue code `cardOutsideTrip`.
 */
export function saveCards(
  store: RecordStore,
  tripId: string,
  inputs: CardInput[],
  resolution?: OutsideTripResolution,
): Promise<Card[]> {
  return store.runTransaction(async transaction => {
    const [trip, stops] = await Promise.all([
      getTrip(store, tripId),
      store.listRecords('stop', tripId),
    ]);
    let range: DateRange = trip.data;
    const cards: Card[] = [];
    for (const { form, base, sourceCardId = base?.id } of inputs) {
      const source =
        readBaseData('card', base) ??
        (sourceCardId ? (await store.getRecord('card', sourceCardId))?.data : undefined);
      const schedule = resolveSchedule(form, stops);
      const isOutsideTrip = schedule.dayDate !== null && !findDayInTrip(schedule, range);
      const keepsDate = base && source && getStartDate(source) === form.startDate;
      assertNoIssues(findCardIssues(form, stops));
      if (isOutsideTrip && resolution === 'extendTrip') {
        range = await extendTrip(transaction, tripId, range, schedule);
      } else if (isOutsideTrip && !resolution && !keepsDate) {
        throw new ValidationError([createOutsideTripIssue(schedule, range)]);
      }

      const { startDate, startTime, endDate, endTime, ...fields } = form;
      const { lat = null, lon = null } = source?.address === form.address.trim() ? source : {};
      const dayDate = findDayInTrip(schedule, range);
      const data = { ...fields, ...schedule, tripId, dayDate, lat, lon };
      cards.push(await transaction.saveRecord('card', data, base));
    }
    return cards;
  });
}

export function findCardIssues(form: CardForm, stops: Stop[]): ValidationIssue[] {
  return [
    ...findMissingFields(form, ['title']),
    ...findTimeIssues(form, resolveSchedule(form, stops)),
  ];
}

/** Keeps the card's dates and zones. Its day and stop are derived again in the target trip. */
export function moveCard(store: RecordStore, card: Card, tripId: string): Promise<Card> {
  return store.runTransaction(async transaction => {
    const dayDate = findDayInTrip(card.data, (await getTrip(store, tripId)).data);
    const stops = await store.listRecords('stop', tripId);
    return transaction.updateRecord('card', card.id, {
      tripId,
      dayDate,
      startAt: card.data.startAt ?? card.data.dayDate,
      stopId: (dayDate && findStopOnDate(stops, dayDate)?.id) ?? null,
    });
  });
}

/** Undoes `moveCard`, given the card as it was before. */
export function revertCardMove(store: RecordStore, card: Card): Promise<Card> {
  const { tripId, dayDate, stopId } = card.data;
  return store.runTransaction(transaction =>
    transaction.updateRecord('card', card.id, { tripId, dayDate, stopId }),
  );
}

async function getTrip(store: RecordStore, tripId: string): Promise<Trip> {
  const trip = await store.getRecord('trip', tripId);
  if (!trip) {
    throw new Error(`no trip has id (${tripId})`);
  }
  return trip;
}

/** The start date if it is in the trip, else the nearest trip day that the card reaches. */
function findDayInTrip(card: CardTimes, range: DateRange): string | null {
  const startDate = getStartDate(card);
  if (!startDate || isDateWithin(startDate, range.startDate, range.endDate)) {
    return startDate;
  }
  const endDate = getDatePart(card.endAt) ?? startDate;
  if (startDate < range.startDate) {
    return endDate >= range.startDate ? range.startDate : null;
  }
  return endDate <= range.endDate ? range.endDate : null;
}

async function extendTrip(
  transaction: Transaction,
  tripId: string,
  range: DateRange,
  schedule: CardSchedule,
): Promise<DateRange> {
  const dates = [schedule.dayDate, getDatePart(schedule.endAt)].filter(date => date !== null);
  const startDate = dates.reduce((min, date) => (date < min ? date : min), range.startDate);
  const endDate = dates.reduce((max, date) => (date > max ? date : max), range.endDate);
  if (countDaysBetween(startDate, endDate) >= LIMITS.tripDayCount) {
    throw new ValidationError([
      {
        field: 'startDate',
        code: 'tripTooLong',
        message: `trip from ${startDate} to ${endDate} exceeds ${LIMITS.tripDayCount} days`,
        values: { limit: LIMITS.tripDayCount },
      },
    ]);
  }
  return (await transaction.updateRecord('trip', tripId, { startDate, endDate })).data;
}

function createOutsideTripIssue({ dayDate }: CardSchedule, range: DateRange): ValidationIssue {
  return {
    field: 'startDate',
    code: 'cardOutsideTrip',
    message: `card.dayDate (${dayDate}) must be between ${range.startDate} and ${range.endDate}`,
    values: { date: String(dayDate) },
  };
}

function findTimeIssues(form: CardForm, schedule: CardSchedule): ValidationIssue[] {
  const issues: ValidationIssue[] = (['start', 'end'] as const)
    .filter(endpoint => form[`${endpoint}Time`] && !schedule[`${endpoint}At`])
    .map(endpoint => ({
      field: `${endpoint}Date`,
      code: 'cardTimeWithoutDate',
      message: `${endpoint}Time (${form[`${endpoint}Time`]}) requires ${endpoint}Date`,
    }));
  const durationMinutes = getDurationMinutes(schedule);
  const minDayOffset = form.type === 'flight' ? -1 : 0;
  const isReversed =
    durationMinutes === null ? (getDayOffset(schedule) ?? 0) < minDayOffset : durationMinutes < 0;
  if (isReversed) {
    issues.push({
      field: 'endDate',
      code: isJourney(form) ? 'cardArrivesBeforeDeparture' : 'cardEndsBeforeStart',
      message: `card.endAt (${schedule.endAt} ${schedule.endTimeZone}) must not be before card.startAt (${schedule.startAt} ${schedule.startTimeZone})`,
    });
  }
  return issues;
}
