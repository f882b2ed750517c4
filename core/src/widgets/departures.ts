import { millisecondsInHour } from 'date-fns/constants';
import { isJourney } from '../cards/cardTimes';
import type { Departure } from '../foundation/adapters/WidgetPublisher';
import type { CardEvent } from '../timeline/cardEvents';
import { getLockScreenTitle } from './lockScreenTitle';
import type { UpcomingTrip } from './upcomingTrips';

/** iOS ends a Live Activity after eight hours. */
export const DEPARTURE_WINDOW_MS = 8 * millisecondsInHour;
/** Keeps a `Departure` under ActivityKit's limit of 4 KB, at four bytes a character. */
const MAX_TITLE_LENGTH = 120;

/** The future starts of flights, trains, buses, ferries and taxis, soonest first. */
export function listDepartures(
  upcomingTrips: UpcomingTrip[],
  nowMs: number,
  formatCaption: (event: CardEvent) => string,
): Departure[] {
  return upcomingTrips
    .flatMap(({ events }) => events)
    .flatMap(event => {
      const { card, endpoint, timeMs } = event;
      if (endpoint !== 'start' || !isJourney(card.data) || timeMs === null || timeMs <= nowMs) {
        return [];
      }
      const title = [...getLockScreenTitle(card)].slice(0, MAX_TITLE_LENGTH).join('');
      return {
        title,
        caption: formatCaption(event),
        departureMs: timeMs,
        path: `/cards/${card.id}`,
      };
    })
    .sort((left, right) => left.departureMs - right.departureMs);
}

export function findImminentDeparture(departures: Departure[], nowMs: number): Departure | null {
  return departures.find(({ departureMs }) => departureMs - nowMs <= DEPARTURE_WINDOW_MS) ?? null;
}
