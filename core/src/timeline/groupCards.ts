import type { Card } from '../records/recordTypes';
import { compareCards } from './cardEvents';
import { CARD_TYPES, type CardType } from '../records/cardDeclaration';

export interface CardTypeGroup {
  type: CardType;
  cards: Card[];
}

/** The types that have cards, each in date order. */
export function groupCardsByType(cards: Card[]): CardTypeGroup[] {
  const sortedCards = [...cards].sort(compareCards);
  return CARD_TYPES.map(type => ({
    type,
    cards: sortedCards.filter(card => card.data.type === type),
  })).filter(group => group.cards.length > 0);
}
