import { millisecondsInMinute, minutesInDay } from 'date-fns/constants';
import { isScheduledJourney, type CardData } from '../../cards/cardTimes';
import { normalizeSearchText } from '../../foundation/text/normalizeSearchText';
import { addCalendarDays } from '../../foundation/time/calendarDates';
import { getInstantMs, getTimePart } from '../../foundation/time/localDateTimes';
import type { Card } from '../../records/recordTypes';
import type { CardEvent } from '../cardEvents';
import { buildCheckKey, type PlanCheck } from './PlanCheck';

const JOURNEY_RULES = {
  flight: { maxLayoverMinutes: minutesInDay, latestEveningBeforeTime: '03:30' },
  ground: { maxLayoverMinutes: 240, latestEveningBeforeTime: '01:00' },
};

/** Layovers, and departures so soon after midnight that the traveler leaves the evening before. */
export function checkJourneys(startEvents: CardEvent[]): PlanCheck[] {
  const previousCards = new Map<CardData['type'], Card>();
  return startEvents.flatMap(event => {
    const { data } = event.card;
    if (data.type === 'hotel') {
      previousCards.clear();
    }
    if (!isScheduledJourney(data)) {
      return [];
    }
    const previousCard = previousCards.get(data.type);
    previousCards.set(data.type, event.card);
    return (previousCard && findLayover(previousCard, event)) ?? findNightDeparture(event) ?? [];
  });
}

function getRules({ type }: CardData): (typeof JOURNEY_RULES)['flight'] {
  return JOURNEY_RULES[type === 'flight' ? 'flight' : 'ground'];
}

function findLayover(previousCard: Card, { card, date }: CardEvent): PlanCheck | undefined {
  const [first, second] = [previousCard.data, card.data];
  const timeZone = second.startTimeZone ?? 'UTC';
  const [arrivalMs, departureMs] = [first.endAt, second.startAt].map(at =>
    getInstantMs(at, timeZone),
  );
  const minuteCount =
    arrivalMs && departureMs ? (departureMs - arrivalMs) / millisecondsInMinute : -1;
  const isReturn = arrivesAtOrigin(second, first);
  if (minuteCount < 0 || minuteCount > getRules(second).maxLayoverMinutes || isReturn) {
    return undefined;
  }
  const areAirportsKnown =
    first.destinationCode && second.originCode && first.endTimeZone === timeZone;
  const kind = arrivesAtOrigin(first, second) ? 'layover' : areAirportsKnown && 'airportChange';
  return kind
    ? { kind, key: buildCheckKey(kind, previousCard, card), date, card, previousCard, minuteCount }
    : undefined;
}

function arrivesAtOrigin(arriving: CardData, departing: CardData): boolean {
  const place = normalizeSearchText(arriving.destinationCode || arriving.destination);
  return place !== '' && place === normalizeSearchText(departing.originCode || departing.origin);
}

function findNightDeparture({ card, date }: CardEvent): PlanCheck | undefined {
  const time = getTimePart(card.data.startAt);
  const kind = 'nightDeparture';
  return time && time <= getRules(card.data).latestEveningBeforeTime
    ? { kind, key: buildCheckKey(kind, card), date: addCalendarDays(date, -1), card }
    : undefined;
}
