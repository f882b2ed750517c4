import type { RecordData, Stop, Trip } from '../records/recordTypes';
import type { RecordStore } from '../storage/RecordStore';
import type { EditBase } from '../storage/Transaction';
import {
  assertNoIssues,
  findMissingFields,
  type ValidationIssue,
} from '../foundation/validation/ValidationError';
import { sortStops } from './stopOrder';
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

/** Coordinates survive an edit that extends or shortens the name, but not a different name. */
export function renameStop(input: StopInput, name: string): Partial<StopInput> {
  const isSameLocation =
    name.trim().length > 1 && (name.includes(input.name) || input.name.includes(name));
  return isSameLocation ? { name } : { name, lat: null, lon: null };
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

/** A new stop takes its position in the route from its dates. */
export async function saveStop(
  store: RecordStore,
  trip: Trip,
  input: StopInput,
  base: EditBase | null,
): Promise<Stop> {
  assertNoIssues([
    ...findMissingFields(input, ['name', 'arrive', 'depart']),
    ...findStopDateIssues(input, trip.data),
  ]);
  const dates = { arrive: input.arrive ?? '', depart: input.depart ?? '' };
  return store.runTransaction(async transaction => {
    const stops = sortStops(await store.listRecords('stop', trip.id));
    const laterIndex = stops.findIndex(
      ({ data }) => data.arrive + data.depart > dates.arrive + dates.depart,
    );
    const order =
      readBaseData('stop', base)?.order ??
      stops.find(stop => stop.id === base?.id)?.data.order ??
      getOrderAtIndex(stops, laterIndex < 0 ? stops.length : laterIndex);
    return transaction.saveRecord('stop', { ...input, ...dates, tripId: trip.id, order }, base);
  });
}

/** Moves a stop to `targetIndex` of the route. Dates do not change. */
export function moveStop(store: RecordStore, stop: Stop, targetIndex: number): Promise<void> {
  return store.runTransaction(async transaction => {
    const stops = sortStops(await store.listRecords('stop', stop.data.tripId)).filter(
      ({ id }) => id !== stop.id,
    );
    stops.splice(Math.max(0, targetIndex), 0, stop);
    for (const [order, { id, data }] of stops.entries()) {
      if (id === stop.id || data.order !== order) {
        await transaction.updateRecord('stop', id, { order });
      }
    }
  });
}

function getOrderAtIndex(stops: Stop[], index: number): number {
  const nextOrder = stops[index]?.data.order;
  const previousOrder = stops[index - 1]?.data.order ?? (nextOrder ?? 0) - 1;
  return nextOrder === undefined ? previousOrder + 1 : (previousOrder + nextOrder) / 2;
}
