import { isJourney, isScheduledJourney, isStayOnNight } from '../cards/cardTimes';
import { addCalendarDays } from '../foundation/time/calendarDates';
import { getDatePart, getDueMs, getInstantMs } from '../foundation/time/localDateTimes';
import { NIGHT_END_TIME, type AgendaRow, type TripTime } from './AgendaRow';
import { isOvernightStay, MIN_CURRENT_MS, type Appointment } from './appointments';
import type { DueEvent } from './listDueEvents';

/** The stays that end today, until an hour after check-out or, without a time, the journey out. */
export function listCheckOutRows(
  events: DueEvent[],
  appointments: Appointment[],
  { nowMs, today }: TripTime,
): AgendaRow[] {
  const departures = appointments.filter(
    ({ card, date }) => isJourney(card.data) && date === today,
  );
  const nextDepartureMs = departures.find(({ dueMs }) => dueMs > nowMs)?.dueMs ?? Infinity;
  const hasLeft = departures.some(
    ({ card, dueMs }) => isScheduledJourney(card.data) && dueMs <= nowMs,
  );
  return listCheckIns(events).flatMap(event => {
    const { endAt } = event.card.data;
    const checkOutMs = getInstantMs(endAt, event.timeZone);
    const endsToday = (getDatePart(endAt) ?? addCalendarDays(event.date, 1)) === today;
    const hasEnded = checkOutMs === null ? hasLeft : nowMs >= checkOutMs + MIN_CURRENT_MS;
    const neededAtMs = Math.min(checkOutMs ?? nowMs, nextDepartureMs);
    return endsToday && !hasEnded ? [{ status: 'checkOut', event, neededAtMs }] : [];
  });
}

/** Of the stays that cover tonight, those with the latest check-in date: a side trip, or two rooms. */
export function listTonightRows(
  events: DueEvent[],
  appointments: Appointment[],
  { today, time }: TripTime,
): AgendaRow[] {
  const listStays = (date: string): DueEvent[] =>
    listCheckIns(events).filter(({ card }) => isStayOnNight(card.data, date));
  const yesterday = addCalendarDays(today, -1);
  const nightDate = time < NIGHT_END_TIME && listStays(yesterday).length > 0 ? yesterday : today;
  const arrivalTimesMs = appointments
    .filter(
      ({ card: { data }, date }) =>
        isScheduledJourney(data) && [date, getDatePart(data.endAt)].includes(nightDate),
    )
    .map(({ endMs, dueMs }) => Math.max(endMs ?? 0, dueMs));

  function getNeededAtMs({ date, timeMs, timeZone }: DueEvent): number {
    const checkInMs = date === nightDate ? Math.max(timeMs ?? 0, ...arrivalTimesMs) : 0;
    return checkInMs || getDueMs(nightDate, timeZone);
  }

  const stays = listStays(nightDate);
  return stays
    .filter(({ date }) => stays.every(other => other.date <= date))
    .map(event => ({ status: 'tonight', event, neededAtMs: getNeededAtMs(event) }));
}

function listCheckIns(events: DueEvent[]): DueEvent[] {
  return events.filter(({ card, endpoint }) => endpoint === 'start' && isOvernightStay(card.data));
}
