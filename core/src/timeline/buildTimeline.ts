import { getDayOffset, getStartDate, isJourney } from '../cards/cardTimes';
import type { Card, Stop } from '../records/recordTypes';
import { countDaysBetween, listCalendarDates } from '../foundation/time/calendarDates';
import { sortStops } from '../trips/stopOrder';
import { compareCards, listCardEvents, type CardEvent, type Itinerary } from './cardEvents';

export interface TimelineDay {
  date: string;
  /** 1 on the trip's first day. */
  dayNumber: number;
  events: CardEvent[];
  /** Journeys that depart before this day and arrive after it. */
  ongoingJourneys: Card[];
  /** Stays with check-in before this day and check-out after it. */
  ongoingStays: Card[];
  arrivingStops: Stop[];
}

/** Two or more consecutive free days. */
export interface FreeDaysRow {
  kind: 'freeDays';
  firstDay: TimelineDay;
  lastDay: TimelineDay;
  days: TimelineDay[];
}

export type TimelineRow = { kind: 'day'; day: TimelineDay } | FreeDaysRow;

export interface Timeline {
  /** Every day of the trip. */
  days: TimelineDay[];
  /** `days`, with each run of free days collapsed. */
  rows: TimelineRow[];
  /** Cards that neither start nor end on a day of the trip. */
  unscheduledCards: Card[];
}

/** The result depends on neither the device's time zone nor the order of the input. */
export function buildTimeline(itinerary: Itinerary): Timeline {
  const { range, stops } = itinerary;
  const cards = [...itinerary.cards].sort(compareCards);
  const days = listCalendarDates(range.startDate, range.endDate).map(createEmptyDay);
  const getDayIndex = (date: string): number => countDaysBetween(range.startDate, date);

  const events = listCardEvents(itinerary);
  events.forEach(event => days[getDayIndex(event.date)]?.events.push(event));
  sortStops(stops).forEach(stop => days[getDayIndex(stop.data.arrive)]?.arrivingStops.push(stop));

  const lastingCards = cards.filter(
    ({ data }) => !data.cancelled && (data.type === 'hotel' || isJourney(data)),
  );
  for (const card of lastingCards) {
    const startIndex = getDayIndex(getStartDate(card.data) ?? range.startDate);
    const endIndex = startIndex + (getDayOffset(card.data) ?? 0);
    for (const day of days.slice(Math.max(0, startIndex + 1), Math.max(0, endIndex))) {
      (card.data.type === 'hotel' ? day.ongoingStays : day.ongoingJourneys).push(card);
    }
  }

  const scheduledIds = new Set(events.map(event => event.card.id));
  return {
    days,
    rows: collapseFreeDays(days),
    unscheduledCards: cards.filter(card => !scheduledIds.has(card.id)),
  };
}

export function isFreeDay(day: TimelineDay): boolean {
  return day.events.length === 0 && day.ongoingJourneys.length === 0;
}

function createEmptyDay(date: string, dayIndex: number): TimelineDay {
  return {
    date,
    dayNumber: dayIndex + 1,
    events: [],
    ongoingJourneys: [],
    ongoingStays: [],
    arrivingStops: [],
  };
}

function collapseFreeDays(days: TimelineDay[]): TimelineRow[] {
  const rows: TimelineRow[] = [];
  for (const day of days) {
    const previousRow = isFreeDay(day) ? rows.at(-1) : undefined;
    if (previousRow?.kind === 'freeDays') {
      previousRow.days.push(day);
      previousRow.lastDay = day;
    } else if (previousRow && isFreeDay(previousRow.day)) {
      const firstDay = previousRow.day;
      rows[rows.length - 1] = { kind: 'freeDays', firstDay, lastDay: day, days: [firstDay, day] };
    } else {
      rows.push({ kind: 'day', day });
    }
  }
  return rows;
}
