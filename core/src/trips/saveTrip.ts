import { LIMITS } from '../foundation/limits';
import type { Attachment } from '../records/attachment';
import type { Card, Stop, Trip } from '../records/recordTypes';
import type { RecordStore } from '../storage/RecordStore';
import type { EditBase, Transaction } from '../storage/Transaction';
import { assertNoIssues, findMissingFields } from '../foundation/validation/ValidationError';
import {
  countDaysBetween,
  isDateWithin,
  shiftLocalDateTime,
  type DateRange,
} from '../foundation/time/calendarDates';
import { restoreTrip } from '../trash/deleteRecord';
import { getDatePart } from '../foundation/time/localDateTimes';
import { findDayInTrip } from './findDayInTrip';
import { sortStops } from './stopOrder';

const CARD_DATE_FIELDS = ['dayDate', 'startAt', 'endAt', 'provisionalEndAt', 'cancelBy'] as const;

export interface TripInput {
  name: string;
  startDate: string | null;
  endDate: string | null;
  homeCurrency: string;
  coverPhotoId: string | null;
  /** A newly imported cover, which also joins the trip's gallery. */
  importedCover: Attachment | null;
}

/** Throws `ValidationError`, or returns the dates. */
export function validateTripInput(input: TripInput): DateRange {
  const issues = findMissingFields(input, ['name', 'startDate', 'endDate']);
  const startDate = input.startDate ?? '';
  const endDate = input.endDate ?? '';
  const dayCount = countDaysBetween(startDate, endDate) + 1;
  if (dayCount < 1) {
    issues.push({
      field: 'endDate',
      code: 'endBeforeStart',
      message: `trip.endDate (${endDate}) must be on or after trip.startDate (${startDate})`,
    });
  }
  if (dayCount > LIMITS.tripDayCount) {
    issues.push({
      field: 'endDate',
      code: 'tripTooLong',
      message: `trip length (${dayCount} days) exceeds the limit (${LIMITS.tripDayCount})`,
      values: { limit: LIMITS.tripDayCount },
    });
  }
  assertNoIssues(issues);
  return { startDate, endDate };
}

/** What new dates do to the records that have a day inside the trip's stored dates. */
export interface DateChangeEffects {
  /** Stops that will begin or end outside the trip. */
  stops: Stop[];
  /** Cards that will have no day in the trip. */
  unscheduledCards: Card[];
  /** Cards that will begin or end outside the trip, and stay on the days that they reach. */
  partlyOutsideCards: Card[];
}

export async function listDateChangeEffects(
  store: RecordStore,
  trip: Trip,
  range: DateRange,
): Promise<DateChangeEffects> {
  const becomesOutOfRange = (date: string | null): boolean =>
    date !== null &&
    isDateWithin(date, trip.data.startDate, trip.data.endDate) &&
    !isDateWithin(date, range.startDate, range.endDate);
  const [stops, cards] = await Promise.all([
    store.listRecords('stop', trip.id),
    store.listRecords('card', trip.id),
  ]);
  const affectedCards = cards.filter(({ data }) =>
    [data.startAt ?? data.dayDate, data.endAt, findDayInTrip(data, trip.data)]
      .map(getDatePart)
      .some(becomesOutOfRange),
  );
  return {
    stops: sortStops(stops).filter(({ data }) =>
      [data.arrive, data.depart].some(becomesOutOfRange),
    ),
    unscheduledCards: affectedCards.filter(({ data }) => !findDayInTrip(data, range)),
    partlyOutsideCards: affectedCards.filter(({ data }) => findDayInTrip(data, range)),
  };
}

/** Stops and cards keep their dates unless `shiftDayCount` moves them all. */
export async function saveTrip(
  store: RecordStore,
  input: TripInput,
  base: EditBase | null,
  shiftDayCount = 0,
): Promise<Trip> {
  const range = validateTripInput(input);
  const { importedCover, ...fields } = input;
  return store.runTransaction(async transaction => {
    // Sync may have deleted the trip while its editor was open.
    await (base && restoreTrip(store, transaction, base.id));
    const creation = base ? {} : { createdAt: new Date(transaction.timeMs).toISOString() };
    const trip = await transaction.saveRecord('trip', { ...fields, ...range, ...creation }, base);
    if (importedCover) {
      transaction.createRecord('photo', { tripId: trip.id, image: importedCover });
    }
    if (shiftDayCount !== 0) {
      await shiftPlans(store, transaction, trip.id, shiftDayCount);
    }
    return trip;
  });
}

async function shiftPlans(
  store: RecordStore,
  transaction: Transaction,
  tripId: string,
  dayCount: number,
): Promise<void> {
  const shiftDate = (date: string): string => shiftLocalDateTime(date, dayCount);
  for (const { id, data } of await store.listRecords('stop', tripId)) {
    await transaction.updateRecord('stop', id, {
      arrive: shiftDate(data.arrive),
      depart: shiftDate(data.depart),
    });
  }
  for (const { id, data } of await store.listRecords('card', tripId)) {
    const entries = CARD_DATE_FIELDS.flatMap(field =>
      data[field] ? [[field, shiftDate(data[field])]] : [],
    );
    if (entries.length > 0) {
      await transaction.updateRecord('card', id, Object.fromEntries(entries));
    }
  }
}
