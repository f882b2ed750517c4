import { isTextKind, type TextKind } from '../records/fields/Field';
import type { FieldName } from '../records/fields/fieldTables';
import { listFields } from '../records/fields/listFields';
import type { Stop } from '../records/recordTypes';
import { addCalendarDays } from '../foundation/time/calendarDates';
import { getDatePart, getTimePart, joinDateAndTime } from '../foundation/time/localDateTimes';
import { findStopOnDate } from '../trips/stopOrder';
import { getDurationMinutes, hasRoute, type CardData, type CardTimes } from './cardTimes';

/** The `stopId` of a form whose stop follows its date. */
export const AUTOMATIC_STOP_ID = 'automatic';

/**
 * The editor's values. Dates and times are separate text, so no time zone is involved in combining
 * them. A null zone follows the stop, and a null `endDate` follows `endTime`.
 */
export interface CardForm extends Omit<
  CardData,
  'tripId' | 'dayDate' | 'startAt' | 'endAt' | 'lat' | 'lon'
> {
  startDate: string | null;
  startTime: string | null;
  endDate: string | null;
  endTime: string | null;
}

export interface CardSchedule extends CardTimes {
  stopId: string | null;
}

const EMPTY_TEXTS = Object.fromEntries(
  listFields('card')
    .filter(({ kind }) => isTextKind(kind))
    .map(({ name }) => [name, '']),
) as Record<FieldName<'card', { kind: TextKind }>, string>;

const EMPTY_FORM: CardForm = {
  ...EMPTY_TEXTS,
  type: 'hotel',
  attachments: [],
  stopId: AUTOMATIC_STOP_ID,
  startDate: null,
  startTime: null,
  startTimeZone: null,
  endDate: null,
  endTime: null,
  endTimeZone: null,
  transportMode: null,
  travelers: [],
  price: null,
  priceCurrency: null,
  cancelBy: null,
  cancelled: false,
};

/** A stop or zone that equals the derived one stays automatic, so it follows a change of date. */
export function createCardForm(card: Partial<CardData>, stops: Stop[]): CardForm {
  const startAt = card.startAt ?? card.dayDate ?? null;
  const endAt = card.endAt ?? null;
  const form: CardForm = {
    ...EMPTY_FORM,
    ...Object.fromEntries(
      Object.entries(card).filter(([field, value]) => field in EMPTY_FORM && value !== undefined),
    ),
    startDate: getDatePart(startAt),
    startTime: getTimePart(startAt),
    endDate: getDatePart(endAt),
    endTime: getTimePart(endAt),
  };
  if (form.stopId === resolveSchedule({ ...form, stopId: AUTOMATIC_STOP_ID }, stops).stopId) {
    form.stopId = AUTOMATIC_STOP_ID;
  }
  const derived = resolveSchedule({ ...form, startTimeZone: null, endTimeZone: null }, stops);
  if (!form.originCode && form.startTimeZone === derived.startTimeZone) {
    form.startTimeZone = null;
  }
  if (!form.destinationCode && form.endTimeZone === derived.endTimeZone) {
    form.endTimeZone = null;
  }
  if (endAt === resolveSchedule({ ...form, endDate: null }, stops).endAt) {
    form.endDate = null;
  }
  return form;
}

/** Fills in what the form leaves automatic: the stop, both zones and the end date. */
export function resolveSchedule(form: CardForm, stops: Stop[]): CardSchedule {
  const { startDate, endDate, endTime } = form;
  if (endDate || !endTime || !startDate || form.type === 'hotel') {
    return buildSchedule(form, stops);
  }
  // The end is the first occurrence of its time after the start: −1 day across the date line.
  const schedules = [-1, 0, 1, 2].map(dayOffset =>
    buildSchedule({ ...form, endDate: addCalendarDays(startDate, dayOffset) }, stops),
  );
  return (
    schedules.find(schedule => (getDurationMinutes({ ...schedule, type: 'other' }) ?? -1) >= 0) ??
    buildSchedule({ ...form, endDate: startDate }, stops)
  );
}

function buildSchedule(form: CardForm, stops: Stop[]): CardSchedule {
  const { type, startDate, endDate } = form;
  const stop =
    form.stopId === AUTOMATIC_STOP_ID
      ? (findStop(stops, startDate) ?? findStop(stops, endDate))
      : stops.find(({ id }) => id === form.stopId);
  const [startStop, endStop] = hasRoute(form) ? findRouteStops(form, stops, stop) : [stop];
  const startTimeZone = form.startTimeZone ?? startStop?.data.timeZone ?? null;
  return {
    type,
    stopId: stop?.id ?? null,
    dayDate: startDate ?? endDate,
    startAt: joinDateAndTime(startDate, form.startTime),
    endAt: joinDateAndTime(endDate, form.endTime),
    startTimeZone,
    endTimeZone: hasRoute(form)
      ? (form.endTimeZone ?? endStop?.data.timeZone ?? null)
      : startTimeZone,
  };
}

/**
 * A route runs from the stop of the previous night to that of the following night. Where there is
 * none, ground transport is at the card's stop, while a flight connects to somewhere unknown.
 */
function findRouteStops(form: CardForm, stops: Stop[], cardStop?: Stop): (Stop | undefined)[] {
  const endDate = form.endDate ?? form.startDate;
  const routeStops = [
    findStop(
      stops.filter(({ data }) => data.arrive !== form.startDate),
      form.startDate,
    ),
    findStop(
      stops.filter(({ data }) => data.depart !== endDate),
      endDate,
    ),
  ];
  if (form.type === 'flight') {
    return routeStops;
  }
  // An airport transfer on a travel day stays within the one stop that it is assigned to.
  const isLocal = form.transportMode === 'taxi' || form.stopId !== AUTOMATIC_STOP_ID;
  return routeStops.map(stop => (isLocal ? (cardStop ?? stop) : (stop ?? cardStop)));
}

function findStop(stops: Stop[], date: string | null): Stop | undefined {
  return date ? findStopOnDate(stops, date) : undefined;
}
