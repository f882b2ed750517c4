import { millisecondsInMinute } from 'date-fns/constants';
import { getDurationMinutes, isContinuous } from '../../cards/cardTimes';
import type { CardEvent } from '../cardEvents';
import { findCoveredNights } from './checkNights';
import { buildCheckKey, type PlanCheck } from './PlanCheck';

interface Interval {
  event: CardEvent;
  startMs: number;
  endMs: number;
}

/** Two stays for one night, and two bookings that need the traveler at the same time. */
export function checkOverlaps(startEvents: CardEvent[]): PlanCheck[] {
  return [findStayInterval, findBusyInterval].flatMap(findInterval =>
    listOverlaps(startEvents.flatMap(event => findInterval(event) ?? [])),
  );
}

function findStayInterval(event: CardEvent): Interval | null {
  const nights = event.card.data.type === 'hotel' && findCoveredNights(event.card.data);
  return nights
    ? { event, startMs: Date.parse(nights.date), endMs: Date.parse(nights.endDate) }
    : null;
}

function findBusyInterval(event: CardEvent): Interval | null {
  const {
    timeMs,
    card: { data },
  } = event;
  if (timeMs === null || data.type === 'hotel' || data.type === 'contact') {
    return null;
  }
  const minuteCount = (isContinuous(data) && getDurationMinutes(data)) || 1;
  return { event, startMs: timeMs, endMs: timeMs + minuteCount * millisecondsInMinute };
}

function listOverlaps(intervals: Interval[]): PlanCheck[] {
  const checks: PlanCheck[] = [];
  let latest: Interval | undefined;
  for (const interval of intervals.sort((left, right) => left.startMs - right.startMs)) {
    if (latest && interval.startMs < latest.endMs) {
      const { card, date } = interval.event;
      const previousCard = latest.event.card;
      const key = buildCheckKey('overlap', previousCard, card);
      checks.push({ kind: 'overlap', key, date, card, previousCard });
    }
    if (!latest || interval.endMs > latest.endMs) {
      latest = interval;
    }
  }
  return checks;
}
