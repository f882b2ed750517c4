import { findWebLinks } from '../foundation/text/findWebLinks';
import { splitListMarker, splitPastedLines } from '../foundation/text/splitListMarker';
import type { Card, Stop } from '../records/recordTypes';
import type { RecordStore } from '../storage/RecordStore';
import { getStartDate, type CardData } from './cardTimes';

/** An idea is something to do that has no day yet. */
export function isIdea(card: CardData): boolean {
  return card.type !== 'contact' && !getStartDate(card) && !card.endAt;
}

/** Adds one card for each line of `text`, except headings. A web address becomes the card's link. */
export function addIdeas(store: RecordStore, stop: Stop, text: string): Promise<Card[]> {
  const lines = splitPastedLines(text)
    .map(line => splitListMarker(line).text.replace(/\s+/g, ' '))
    .filter(line => line && !line.endsWith(':'));
  return store.runTransaction(transaction =>
    [...new Set(lines)].map(line => {
      const [, name, address = ''] = /^(.+?)[ :–-]+(https?:\S+)$/.exec(line) ?? [];
      const link = findWebLinks(address)[0]?.url ?? '';
      return transaction.createRecord('card', {
        tripId: stop.data.tripId,
        stopId: stop.id,
        chosenFields: ['stopId'],
        type: 'other',
        title: (link && name) || line,
        link,
      });
    }),
  );
}

/** A null `date` makes the card an idea again. */
export function setIdeaDate(
  store: RecordStore,
  cardId: string,
  date: string | null,
): Promise<Card> {
  return store.runTransaction(transaction =>
    transaction.updateRecord('card', cardId, { dayDate: date, startAt: date }),
  );
}
