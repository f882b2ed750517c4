import { millisecondsInDay } from 'date-fns/constants';
import { getStartDate, isScheduledJourney, type CardData } from '../cards/cardTimes';
import { addCalendarDays, isDateWithin, type DateRange } from '../foundation/time/calendarDates';
import type { Itinerary } from '../timeline/cardEvents';
import { getTripDateTime } from '../timeline/tripClock';
import type { AgendaRow } from './AgendaRow';
import { listAppointmentRows, listAppointments, type Appointment } from './appointments';
import { listDueEvents } from './listDueEvents';
import { listCheckOutRows, listTonightRows } from './stayRows';

const MAX_SIMULTANEOUS_ROW_COUNT = 3;

/** A day of notice or of lateness, and a day between the device's date and the traveler's. */
const MARGIN_DAY_COUNT = 2;
/** How long after a trip's last day a stay, a cruise or a long train ride is still looked for. */
const MAX_OVERRUN_DAY_COUNT = 14;
const UNBOUNDED_RANGE = { startDate: '0000-01-01', endDate: '9999-12-31' };

export interface Agenda {
  /** The date where the traveler is. */
  today: string;
  /** In the order in which the traveler needs them, each card once. */
  rows: AgendaRow[];
  /** The row that leads as a ticket: the journey under way, else the next within a day. */
  journey: AgendaRow | null;
}

/** False when `buildAgenda` has nothing for a trip, so that its cards need not be read. */
export function canHaveAgenda({ startDate, endDate }: DateRange, deviceDate: string): boolean {
  return isDateWithin(
    deviceDate,
    addCalendarDays(startDate, -MARGIN_DAY_COUNT),
    addCalendarDays(endDate, MAX_OVERRUN_DAY_COUNT),
  );
}

/**
 * The bookings that the traveler needs at `nowMs`. Each stays until it ends, also outside the trip's
 * dates. `deviceTimeZone` stands in only for zones that the itinerary does not give.
 */
export function buildAgenda(
  itinerary: Itinerary,
  nowMs: number,
  deviceTimeZone: string,
  getDelayMs: (card: CardData) => number = () => 0,
): Agenda {
  const [today = '', time = ''] = getTripDateTime(itinerary, nowMs, deviceTimeZone).split('T');
  const tripTime = { nowMs, today, time };
  const earliestDate = addCalendarDays(today, -MARGIN_DAY_COUNT);
  const cards = itinerary.cards.filter(
    ({ data }) => (data.endAt ?? getStartDate(data) ?? '') >= earliestDate,
  );
  const events = listDueEvents({ ...itinerary, cards, range: UNBOUNDED_RANGE }, deviceTimeZone);
  const appointments = listAppointments(events, getDelayMs);
  const tonightRows = listTonightRows(events, appointments, tripTime);
  const rows = [
    ...listCheckOutRows(events, appointments, tripTime).filter(
      ({ event }) => !tonightRows.some(row => row.event === event),
    ),
    ...listAppointmentRows(appointments, itinerary.range, tripTime),
    ...tonightRows,
  ]
    .sort((left, right) => left.neededAtMs - right.neededAtMs)
    .filter((row, _, all) => row === all.find(({ event }) => event.card === row.event.card));
  return { today, rows, journey: findLeadingJourney(rows, appointments, nowMs) };
}

/** The rows shown before "Show more": up to three at a time, and of the later ones the first `laterCount`. */
export function listLeadingRows(rows: AgendaRow[], laterCount: number): AgendaRow[] {
  const laterRows = rows.filter(({ status }) => status === 'later').slice(0, laterCount);
  const lastTimeMs = laterRows.at(-1)?.event.timeMs ?? undefined;
  return rows
    .filter(
      row =>
        row.status !== 'later' ||
        laterRows.includes(row) ||
        row.event.timeMs === lastTimeMs ||
        isScheduledJourney(row.event.card.data),
    )
    .filter(
      ({ status, event }, index, leadingRows) =>
        event.timeMs === null ||
        leadingRows
          .slice(0, index)
          .filter(other => other.status === status && other.event.timeMs === event.timeMs).length <
          MAX_SIMULTANEOUS_ROW_COUNT,
    );
}

/** The rows shown above a list of all cards, which must stay in sight: the first of each status. */
export function listHeaderRows(rows: AgendaRow[]): AgendaRow[] {
  return listLeadingRows(rows, 0).filter(
    (row, _, leadingRows) => row === leadingRows.find(({ status }) => status === row.status),
  );
}

function findLeadingJourney(
  rows: AgendaRow[],
  appointments: Appointment[],
  nowMs: number,
): AgendaRow | null {
  const journeys = rows.filter(
    ({ status, event }) =>
      status !== 'departed' &&
      isScheduledJourney(event.card.data) &&
      event.dueMs - nowMs <= millisecondsInDay,
  );
  const hasArrived = ({ event }: AgendaRow): boolean =>
    appointments.some(other => other === event && other.endMs !== null && other.endMs <= nowMs);
  return journeys.find(row => !hasArrived(row)) ?? journeys.at(-1) ?? null;
}
