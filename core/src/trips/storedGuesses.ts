// Release 1.0.0 stored a guess for a card's stop and zones as if the user had chosen it, and such
// cards still arrive by sync and in trip files. A value that `chosenFields` does not list is a
// guess when that release's rule gives the same value. Any other value is the user's.
import { isDateWithin } from '../foundation/time/calendarDates';
import { getDatePart } from '../foundation/time/localDateTimes';
import { DERIVED_CARD_FIELDS, type DerivedCardField } from '../records/cardDeclaration';
import type { RecordData, Stop } from '../records/recordTypes';
import type { RecordStore } from '../storage/RecordStore';
import type { Transaction } from '../storage/Transaction';

type CardData = Partial<RecordData<'card'>>;

export function listGuessedFields(card: CardData, stops: Stop[]): DerivedCardField[] {
  const fields = DERIVED_CARD_FIELDS.filter(
    field => card[field] && !card.chosenFields?.includes(field),
  );
  const guess = fields.length > 0 ? repeatGuess(card, stops) : {};
  return fields.filter(field => card[field] === guess[field]);
}

/** Clears the guesses that would pass for choices once `changedStops` replace those of `stops`. */
export async function clearOutdatedGuesses(
  store: RecordStore,
  transaction: Transaction,
  stops: Stop[],
  changedStops: Stop[],
): Promise<void> {
  const newStops = [...new Map([...stops, ...changedStops].map(stop => [stop.id, stop])).values()];
  for (const { id, data } of stops[0]
    ? await store.listRecords('card', stops[0].data.tripId)
    : []) {
    const guessedFields = listGuessedFields(data, stops);
    if (guessedFields.some(field => !listGuessedFields(data, newStops).includes(field))) {
      await transaction.updateRecord('card', id, {
        ...Object.fromEntries(guessedFields.map(field => [field, null])),
        chosenFields: DERIVED_CARD_FIELDS.filter(
          field => data[field] && !guessedFields.includes(field),
        ),
      });
    }
  }
}

function repeatGuess(card: CardData, stops: Stop[]): Pick<CardData, DerivedCardField> {
  const orderedStops = [...stops].sort((left, right) => right.data.order - left.data.order);
  const findStop = (date: string | null, excludedEnd?: 'arrive' | 'depart'): Stop | undefined =>
    orderedStops.find(
      ({ data }) =>
        date &&
        isDateWithin(date, data.arrive, data.depart) &&
        !(excludedEnd && data[excludedEnd] === date),
    );
  const startDate = getDatePart(card.startAt ?? card.dayDate ?? null);
  const endDate = getDatePart(card.endAt ?? null) ?? startDate;
  const dateStop = findStop(startDate) ?? findStop(endDate);
  const cardStop = stops.find(({ id }) => id === card.stopId);
  if (card.type !== 'flight' && card.type !== 'transport') {
    return {
      stopId: dateStop?.id,
      startTimeZone: cardStop?.data.timeZone,
      endTimeZone: card.startTimeZone,
    };
  }
  const isLocal = card.transportMode === 'taxi' || cardStop !== dateStop;
  const [startStop, endStop] = [findStop(startDate, 'arrive'), findStop(endDate, 'depart')].map(
    stop => (card.type === 'flight' ? stop : isLocal ? (cardStop ?? stop) : (stop ?? cardStop)),
  );
  return {
    stopId: dateStop?.id,
    startTimeZone: card.originCode ? null : startStop?.data.timeZone,
    endTimeZone: card.destinationCode ? null : endStop?.data.timeZone,
  };
}
