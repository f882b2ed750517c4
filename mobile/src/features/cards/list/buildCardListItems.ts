import type { CardType } from '@stopfolio/core/records/cardDeclaration';
import { groupCardsByType } from '@stopfolio/core/timeline/groupCards';
import type { Card, Stop } from '@stopfolio/core/records/recordTypes';
import { buildTimeline, isFreeDay, type TimelineDay } from '@stopfolio/core/timeline/buildTimeline';
import { getEventKey, type CardEvent, type Itinerary } from '@stopfolio/core/timeline/cardEvents';
import { findStopOnDate } from '@stopfolio/core/trips/stopOrder';

export type HeadingItem =
  | { kind: 'typeHeading'; type: CardType; cardCount: number }
  | { kind: 'dayHeading'; day: TimelineDay; stop: Stop | undefined }
  | { kind: 'unscheduledHeading' };

export type CardItem =
  { kind: 'card' | 'transit'; card: Card } | { kind: 'event'; card: Card; event: CardEvent };

export type CardListItem = (HeadingItem | CardItem) & { key: string };

/** Flattens the groups into the rows of a virtualized list. */
export function buildCardListItems(
  itinerary: Itinerary,
  grouping: 'type' | 'day',
  typeFilter: CardType | null,
): CardListItem[] {
  const listedCards = itinerary.cards.filter(card => !typeFilter || card.data.type === typeFilter);
  if (grouping === 'type') {
    return groupCardsByType(listedCards).flatMap(({ type, cards }): CardListItem[] => [
      { kind: 'typeHeading', key: type, type, cardCount: cards.length },
      ...cards.map(createCardItem),
    ]);
  }
  const { days, unscheduledCards } = buildTimeline({ ...itinerary, cards: listedCards });
  const dayItems = days
    .filter(day => !isFreeDay(day))
    .flatMap((day): CardListItem[] => [
      { kind: 'dayHeading', key: day.date, day, stop: findStopOnDate(itinerary.stops, day.date) },
      ...day.ongoingJourneys.map(card => ({
        kind: 'transit' as const,
        key: `${card.id}/${day.date}`,
        card,
      })),
      ...day.events.map(event => ({
        kind: 'event' as const,
        key: getEventKey(event),
        card: event.card,
        event,
      })),
    ]);
  return unscheduledCards.length === 0
    ? dayItems
    : [
        ...dayItems,
        { kind: 'unscheduledHeading', key: 'unscheduled' },
        ...unscheduledCards.map(createCardItem),
      ];
}

/** The heading of today, or of the next day with cards. Undefined for the top of the list. */
export function findTodayIndex(items: CardListItem[], today: string): number | undefined {
  const index = items.findIndex(item => item.kind === 'dayHeading' && item.day.date >= today);
  return index > 0 ? index : undefined;
}

function createCardItem(card: Card): CardListItem {
  return { kind: 'card', key: card.id, card };
}
