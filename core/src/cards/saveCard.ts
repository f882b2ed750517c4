import { loadPlaceDirectory } from '../cities/PlaceDirectory';
import { LIMITS } from '../foundation/limits';
import type { Card, Stop, Trip } from '../records/recordTypes';
import type { RecordStore } from '../storage/RecordStore';
import type { EditBase, Transaction } from '../storage/Transaction';
import { getDatePart } from '../foundation/time/localDateTimes';
import { findDayInTrip } from '../trips/findDayInTrip';
import { countDaysBetween, type DateRange } from '../foundation/time/calendarDates';
import {
  assertNoIssues,
  ValidationError,
  type ValidationIssue,
} from '../foundation/validation/ValidationError';
import { findBookingIssues, normalizeBooking } from './bookingForm';
import {
  createCardForm,
  readFormSchedule,
  resolveSchedule,
  type CardForm,
  type FormContext,
  type StoredSchedule,
} from './cardForm';
import { readBaseData } from '../records/merge/editBase';
import { getPinAfterEdit } from './cardPin';
import { getDayOffset, getDurationMinutes, getStartDate, isJourney } from './cardTimes';
import type { CardSchedule } from './schedule/deriveSchedules';

/** The most that the clocks at the two ends of a journey on the ground can differ. */
const MAX_GROUND_OFFSET_MINUTES = 180;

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
export async function saveCards(
  store: RecordStore,
  tripId: string,
  inputs: CardInput[],
  resolution?: OutsideTripResolution,
): Promise<Card[]> {
  const places = await loadPlaceDirectory();
  return store.runTransaction(async transaction => {
    const [trip, stops, tripCards] = await Promise.all([
      getTrip(store, tripId),
      store.listRecords('stop', tripId),
      store.listRecords('card', tripId),
    ]);
    let range: DateRange = trip.data;
    const cards: Card[] = [];
    for (const { form, base, sourceCardId = base?.id } of inputs) {
      const source =
        readBaseData('card', base) ??
        (sourceCardId ? (await store.getRecord('card', sourceCardId))?.data : undefined);
      const otherCards = tripCards.filter(({ id }) => id !== base?.id).map(({ data }) => data);
      const context = { places, otherCards, source };
      const schedule = resolveSchedule(form, stops, context);
      const isOutsideTrip = schedule.dayDate !== null && !findDayInTrip(schedule, range);
      const keepsDate = base && source && getStartDate(source) === form.startDate;
      assertNoIssues(findCardIssues(form, stops, context, schedule));
      if (isOutsideTrip && resolution === 'extendTrip') {
        range = await extendTrip(transaction, tripId, range, schedule);
      } else if (isOutsideTrip && !resolution && !keepsDate) {
        throw new ValidationError([createOutsideTripIssue(schedule, range)]);
      }

      const { startDate, startTime, endDate, endTime, ...fields } = form;
      const data = {
        ...fields,
        ...normalizeBooking(form, source),
        ...selectStoredSchedule(form, stops, context, schedule),
        ...getPinAfterEdit(source, form.address),
        tripId,
      };
      cards.push(await transaction.saveRecord('card', data, base));
    }
    return cards;
  });
}

export function findCardIssues(
  form: CardForm,
  stops: Stop[],
  context?: FormContext,
  schedule = resolveSchedule(form, stops, context),
): ValidationIssue[] {
  return [...findBookingIssues(form), ...findTimeIssues(form, schedule)];
}

/** Keeps the card's dates and chosen zones. The rest is derived in the target trip. */
export function moveCard(store: RecordStore, card: Card, tripId: string): Promise<Card> {
  const chosenFields = card.data.chosenFields.filter(field => field !== 'stopId');
  return store.runTransaction(transaction =>
    transaction.updateRecord('card', card.id, { tripId, stopId: null, chosenFields }),
  );
}

/** Undoes `moveCard`, given the resolved card as it was before. */
export function revertCardMove(store: RecordStore, card: Card): Promise<Card> {
  const { tripId, chosenFields } = card.data;
  const stopId = chosenFields.includes('stopId') ? card.data.stopId : null;
  return store.runTransaction(transaction =>
    transaction.updateRecord('card', card.id, { tripId, stopId, chosenFields }),
  );
}

/** An untouched schedule stays as stored, so that saving cannot override another device's edit. */
function selectStoredSchedule(
  form: CardForm,
  stops: Stop[],
  { places, source }: FormContext,
  { endAt }: CardSchedule,
): StoredSchedule {
  const schedule = readFormSchedule(form, places);
  const isUntouched =
    source &&
    (['type', 'transportMode', 'originCode', 'destinationCode'] as const).every(
      field => form[field] === source[field],
    ) &&
    JSON.stringify(schedule) ===
      JSON.stringify(readFormSchedule(createCardForm(source, stops), places));
  if (isUntouched) {
    const fields = Object.keys(schedule) as (keyof StoredSchedule)[];
    return Object.fromEntries(fields.map(field => [field, source[field]])) as StoredSchedule;
  }
  return { ...schedule, endAt, provisionalEndAt: schedule.provisionalEndAt && endAt };
}

async function getTrip(store: RecordStore, tripId: string): Promise<Trip> {
  const trip = await store.getRecord('trip', tripId);
  if (!trip) {
    throw new Error(`no trip has id (${tripId})`);
  }
  return trip;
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
  if (isReversed(schedule)) {
    issues.push({
      field: 'endDate',
      code: isJourney(form) ? 'cardArrivesBeforeDeparture' : 'cardEndsBeforeStart',
      message: `card.endAt (${schedule.endAt} ${schedule.endTimeZone}) must not be before card.startAt (${schedule.startAt} ${schedule.startTimeZone})`,
    });
  }
  return issues;
}

/** With a zone unknown, only an end that no difference of clocks can explain is before its start. */
function isReversed(schedule: CardSchedule): boolean {
  const durationMinutes = getDurationMinutes(schedule);
  if (durationMinutes !== null) {
    return durationMinutes < 0;
  }
  const dayOffset = getDayOffset(schedule) ?? 0;
  if (schedule.type === 'flight') {
    return dayOffset < -1;
  }
  const printedMinutes = getDurationMinutes({ ...schedule, type: 'other' }) ?? 0;
  return dayOffset < 0 || printedMinutes < -MAX_GROUND_OFFSET_MINUTES;
}
