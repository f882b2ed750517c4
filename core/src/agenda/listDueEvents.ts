import { getDueMs, getTimePart } from '../foundation/time/localDateTimes';
import { listCardEvents, type CardEvent, type Itinerary } from '../timeline/cardEvents';

export interface DueEvent extends CardEvent {
  /** The device's zone where the event's own is unknown. `timeMs` reflects that. */
  timeZone: string;
  /** `timeMs`, or without a time, the end of the day. */
  dueMs: number;
}

/** The events that the traveler can be reminded of, soonest first: no contact, nothing cancelled. */
export function listDueEvents(itinerary: Itinerary, deviceTimeZone: string): DueEvent[] {
  const cards = itinerary.cards.filter(({ data }) => data.type !== 'contact' && !data.cancelled);
  return listCardEvents({ ...itinerary, cards })
    .map(event => {
      const timeZone = event.timeZone ?? deviceTimeZone;
      const dueMs =
        (event.timeZone ? event.timeMs : null) ?? getDueMs(event.localDateTime, timeZone);
      return { ...event, timeZone, dueMs, timeMs: getTimePart(event.localDateTime) ? dueMs : null };
    })
    .sort((left, right) => left.dueMs - right.dueMs);
}
