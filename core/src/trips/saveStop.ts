import type { RecordData, Stop, Trip } from '../records/recordTypes';
import type { RecordStore } from '../storage/RecordStore';
import type { EditBase } from '../storage/Transaction';
import {
  assertNoIssues,
  findMissingFields,
  type ValidationIssue,
} from '../foundation/validation/ValidationError';
import { compareStopDates, sortStops } from './stopOrder';
import { clearOutdatedGuesses } from './storedGuesses';
import { isDateWithin, type DateRange } from '../foundation/time/calendarDates';
import { readBaseData } from '../records/merge/editBase';

export interface StopInput extends Omit<
  RecordData<'stop'>,
  'tripId' | 'order' | 'arrive' | 'depart'
> {
  arrive: string | null;
  depart: string | null;
}

/** A new stop begins on the day the last one ends. */
export function createStopInput(trip: Trip, stops: Stop[], stop: Stop | null): StopInput {
  if (stop) {
    const { tripId, order, ...input } = stop.data;
    return input;
  }
  const arrive = sortStops(stops).at(-1)?.data.depart ?? trip.data.startDate;
  return {
    name: '',
    countryCode: null,
    timeZone: null,
    lat: null,
    lon: null,
    arrive,
    depart: null,
  };
}

export function findStopDateIssues(
  { arrive, depart }: Pick<StopInput, 'arrive' | 'depart'>,
  { startDate, endDate }: DateRange,
): ValidationIssue[] {
  const issues = Object.entries({ arrive, depart })
    .filter(([, date]) => date && !isDateWithin(date, startDate, endDate))
    .map(([field, date]) => ({
      field,
      code: 'outsideTrip',
      message: `stop.${field} (${date}) must be within the trip (${startDate} to ${endDate})`,
    }));
  if (arrive && depart && arrive > depart) {
    issues.push({
      field: 'depart',
      code: 'departBeforeArrive',
      message: `stop.arrive (${arrive}) must be on or before stop.depart (${depart})`,
    });
  }
  return issues;
}

/** Throws `ValidationError`, or returns the dates. */
export function validateStopInput(
  input: StopInput,
  range: DateRange,
): Record<'arrive' | 'depart', string> {
  assertNoIssues([
    ...findMissingFields(input, ['name', 'arrive', 'depart']),
    ...findStopDateIssues(input, range),
  ]);
  return { arrive: input.arrive ?? '', depart: input.depart ?? '' };
}

/** A stop takes its position in the route from its dates. */
export async function saveStop(
  store: RecordStore,
  trip: Trip,
  input: StopInput,
  base: EditBase | null,
): Promise<Stop> {
  const dates = validateStopInput(input, trip.data);
  return store.runTransaction(async transaction => {
    const stops = sortStops(await store.listRecords('stop', trip.id));
    const laterIndex = stops.findIndex(({ data }) => compareStopDates(data, dates) > 0);
    const order =
      readBaseData('stop', base)?.order ??
      stops.find(stop => stop.id === base?.id)?.data.order ??
      getOrderAtIndex(stops, laterIndex < 0 ? stops.length : laterIndex);
    const data = { ...input, ...dates, tripId: trip.id, order };
    const stop = await transaction.saveRecord('stop', data, base);
    await clearOutdatedGuesses(store, transaction, stops, [stop]);
    return stop;
  });
}

function getOrderAtIndex(stops: Stop[], index: number): number {
  const nextOrder = stops[index]?.data.order;
  const previousOrder = stops[index - 1]?.data.order ?? (nextOrder ?? 0) - 1;
  return nextOrder === undefined ? previousOrder + 1 : (previousOrder + nextOrder) / 2;
}
