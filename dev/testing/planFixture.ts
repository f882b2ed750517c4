import { createCardForm, type CardForm } from '@stopfolio/core/cards/cardForm';
import type { CardData } from '@stopfolio/core/cards/cardTimes';
import { saveCards } from '@stopfolio/core/cards/saveCard';
import { loadPlaceDirectory } from '@stopfolio/core/cities/PlaceDirectory';
import type { Stop } from '@stopfolio/core/records/recordTypes';
import type { RecordStore } from '@stopfolio/core/storage/RecordStore';
import type { Itinerary } from '@stopfolio/core/timeline/cardEvents';
import { loadItinerary } from '@stopfolio/core/timeline/loadItinerary';
import { createStopInput, saveStop, type StopInput } from '@stopfolio/core/trips/saveStop';
import { renameStopPlace } from '@stopfolio/core/trips/stopPlaces';
import { FakeClock } from '../fakes/FakeClock';
import { createStoreFixture, createTripFixture } from './storeFixtures';

export interface PlanFixture {
  store: RecordStore;
  /** Each text is a name and two days of June: `Paris 1 5`. */
  addStops(texts: string[]): Promise<Stop[]>;
  editStop(stop: Stop, fields: Partial<StopInput>): Promise<Stop>;
  /** Resolves to the card's id. */
  addCard(fields: Partial<CardForm>): Promise<string | undefined>;
  editCard(id: string, fields: Partial<CardForm>): Promise<string | undefined>;
  /** Writes a card without the editor, as sync or a trip file does. */
  storeCard(fields: Partial<CardData>): Promise<string>;
  readItinerary(): Promise<Itinerary>;
  readCard(id: string): Promise<Partial<CardData> & { stopName?: string }>;
}

/** A trip from 1 to 10 June 2027, filled in through the functions that the editors call. */
export async function createPlanFixture(deviceTimeZone = 'UTC'): Promise<PlanFixture> {
  const { store } = await createStoreFixture(new FakeClock(undefined, deviceTimeZone));
  const trip = await createTripFixture(store);
  const places = await loadPlaceDirectory();

  async function saveCard(
    id: string | null,
    fields: Partial<CardForm>,
  ): Promise<string | undefined> {
    const base = id ? await store.getRecord('card', id) : null;
    const stops = await store.listRecords('stop');
    const form = { ...createCardForm(base?.data ?? { title: 'Card' }, stops), ...fields };
    return (await saveCards(store, trip.id, [{ form, base }], 'leaveUnscheduled'))[0]?.id;
  }

  return {
    store,
    async addStops(texts) {
      const addedStops: Stop[] = [];
      for (const text of texts) {
        const [, name = '', ...days] = /^(.*) (\d+) (\d+)$/.exec(text) ?? [];
        const [arrive = '', depart = ''] = days.map(day => `2027-06-${day.padStart(2, '0')}`);
        const stops = await store.listRecords('stop');
        const place = renameStopPlace(createStopInput(trip, stops, null), name, stops, places);
        addedStops.push(await saveStop(store, trip, { ...place, arrive, depart }, null));
      }
      return addedStops;
    },
    editStop: (stop, fields) =>
      saveStop(store, trip, { ...createStopInput(trip, [], stop), ...fields }, stop),
    addCard: fields => saveCard(null, fields),
    editCard: saveCard,
    storeCard: fields =>
      store.runTransaction(
        transaction =>
          transaction.createRecord('card', {
            type: 'other',
            title: 'Card',
            ...fields,
            tripId: trip.id,
          }).id,
      ),
    readItinerary: () => loadItinerary(store, trip),
    async readCard(id) {
      const { stops, cards } = await loadItinerary(store, trip);
      const data = cards.find(card => card.id === id)?.data;
      return { ...data, stopName: stops.find(stop => stop.id === data?.stopId)?.data.name };
    },
  };
}
