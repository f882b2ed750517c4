import { millisecondsInDay, millisecondsInHour } from 'date-fns/constants';
import {
  getDayOffset,
  isContinuous,
  isJourney,
  isScheduledJourney,
  type CardData,
} from '../cards/cardTimes';
import { addCalendarDays, isDateWithin, type DateRange } from '../foundation/time/calendarDates';
import { getDueMs, getInstantMs } from '../foundation/time/localDateTimes';
import { NIGHT_END_TIME, type AgendaRow, type AgendaStatus, type TripTime } from './AgendaRow';
import type { DueEvent } from './listDueEvents';

/** A booking stays current at least this long, for a late arrival or an unreported delay. */
export const MIN_CURRENT_MS = millisecondsInHour;
/** A journey without an arrival time stays this long, unless another booking starts. */
const MAX_DEPARTED_MS = 12 * millisecondsInHour;
/** An early departure is listed from the evening before. */
const JOURNEY_NOTICE_MS = 12 * millisecondsInHour;

/** An event that the traveler has to show up for. */
export interface Appointment extends DueEvent {
  /** Null without an end time. */
  endMs: number | null;
}

export function isOvernightStay(card: CardData): boolean {
  return card.type === 'hotel' && getDayOffset(card) !== 0;
}

export function listAppointments(
  events: DueEvent[],
  getDelayMs: (card: CardData) => number,
): Appointment[] {
  return events
    .filter(({ card: { data }, endpoint }) =>
      endpoint === 'start'
        ? !isOvernightStay(data)
        : !(isJourney(data) || data.type === 'hotel' || data.type === 'restaurant'),
    )
    .map(event => {
      const { data } = event.card;
      const delayMs = event.timeMs === null ? 0 : getDelayMs(data);
      const lastsUntilEnd =
        event.endpoint === 'start' && (isContinuous(data) || data.type === 'restaurant');
      const endMs = lastsUntilEnd
        ? getInstantMs(data.endAt, data.endTimeZone ?? event.timeZone)
        : null;
      return {
        ...event,
        timeMs: event.timeMs === null ? null : event.timeMs + delayMs,
        dueMs: event.dueMs + delayMs,
        endMs: endMs === null ? null : endMs + delayMs,
      };
    })
    .sort((left, right) => left.dueMs - right.dueMs);
}

/** What is under way, what comes next, and the rest of the day. */
export function listAppointmentRows(
  appointments: Appointment[],
  range: DateRange,
  { nowMs, today }: TripTime,
): AgendaRow[] {
  const lastStartMs = Math.max(
    ...appointments.map(({ timeMs }) => (timeMs !== null && timeMs <= nowMs ? timeMs : 0)),
  );
  const next = appointments.find(({ dueMs }) => dueMs > nowMs);
  const dayEndAt = `${addCalendarDays(today, 1)}T${NIGHT_END_TIME}`;

  function findStartedStatus(event: Appointment): AgendaStatus | null {
    const { card, timeMs, endMs, dueMs, timeZone } = event;
    if (nowMs < Math.max(endMs ?? 0, (timeMs ?? 0) + MIN_CURRENT_MS)) {
      return 'current';
    }
    const isArrivalUnknown = isScheduledJourney(card.data) && (endMs === null || endMs < dueMs);
    const latestEndMs = Math.max(
      (timeMs ?? 0) + MAX_DEPARTED_MS,
      card.data.endAt ? getDueMs(card.data.endAt, timeZone) : 0,
    );
    return isArrivalUnknown && dueMs >= lastStartMs && nowMs < latestEndMs ? 'departed' : null;
  }

  function findUpcomingStatus(event: Appointment): AgendaStatus | null {
    const { card, date, localDateTime, timeMs, dueMs } = event;
    if (event === next || (timeMs !== null && timeMs === next?.timeMs)) {
      const isDuringTrip = [today, date].every(day =>
        isDateWithin(day, range.startDate, range.endDate),
      );
      return isDuringTrip || dueMs - nowMs <= millisecondsInDay ? 'next' : null;
    }
    const isToday = timeMs === null ? date <= today : localDateTime < dayEndAt;
    return isToday || (isJourney(card.data) && dueMs - nowMs <= JOURNEY_NOTICE_MS) ? 'later' : null;
  }

  return appointments.flatMap(event => {
    const status = event.dueMs > nowMs ? findUpcomingStatus(event) : findStartedStatus(event);
    return status ? [{ status, event, neededAtMs: event.dueMs }] : [];
  });
}
