import type { Span } from '../text/Token';

/** In tokens. A leg without an item costs as much as one whose item is this far away. */
const MISSING_ITEM_COST = 60;

/**
 * Gives each leg its item, such as its date or flight number. A text prints every leg alike, so the
 * items are all before, all inside or all after their legs: the closest arrangement wins.
 */
export function alignToLegs<Item extends Span>(items: Item[], legs: Span[]): (Item | undefined)[] {
  const listBetween = (startIndex = -1, endIndex = Infinity): Item[] =>
    items.filter(item => item.firstIndex > startIndex && item.firstIndex < endIndex);
  const arrangements = [
    legs.map(leg => listBetween(leg.firstIndex - 1, leg.lastIndex + 1)[0]),
    legs.map((leg, index) => listBetween(legs[index - 1]?.lastIndex, leg.firstIndex).at(-1)),
    legs.map((leg, index) => listBetween(leg.lastIndex, legs[index + 1]?.firstIndex)[0]),
  ];
  const costs = arrangements.map(arrangement =>
    legs.reduce((cost, leg, index) => cost + calculateCost(leg, arrangement[index]), 0),
  );
  return arrangements[costs.indexOf(Math.min(...costs))] ?? [];
}

function calculateCost(leg: Span, item: Span | undefined): number {
  if (!item) {
    return MISSING_ITEM_COST;
  }
  const distance = Math.max(0, item.firstIndex - leg.lastIndex, leg.firstIndex - item.lastIndex);
  return Math.min(distance, MISSING_ITEM_COST - 1);
}
