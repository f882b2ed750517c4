import { FakeClock } from '../../../dev/fakes/FakeClock';
import { DEVICE_TIME_ZONES } from '../../../dev/testing/cardFixtures';
import { createStoreFixture, createTripFixture } from '../../../dev/testing/storeFixtures';
import { loadResolvedCard } from '../timeline/loadItinerary';
import { needsGeocoding, setCardPin } from '../maps/cardLocations';
import { createCardForm } from './cardForm';
import { getDayOffset, getDurationMinutes } from './cardTimes';
import { moveCard, revertCardMove, saveCards } from './saveCard';

const LISBON = {
  name: 'Lisbon',
  timeZone: 'Europe/Lisbon',
  arrive: '2027-06-01',
  depart: '2027-06-05',
};
const MADRID = {
  name: 'Madrid',
  timeZone: 'Europe/Madrid',
  arrive: '2027-06-05',
  depart: '2027-06-10',
};

async function createFixture(tripFields = {}, deviceTimeZone = 'UTC') {
  const { store } = await createStoreFixture(new FakeClock(undefined, deviceTimeZone));
  const trip = await createTripFixture(store, tripFields);
  const stops = await store.runTransaction(transaction =>
    [LISBON, MADRID].map((stop, order) =>
      transaction.createRecord('stop', { ...stop, order, tripId: trip.id }),
    ),
  );
  const addCard = async (fields, resolution?) => {
    const form = { ...createCardForm({ type: 'other', title: 'Card' }, stops), ...fields };
    const [{ id }] = await saveCards(store, trip.id, [{ form }], resolution);
    return loadResolvedCard(store, id);
  };
  const editCard = async ({ id }, fields = {}, beforeSave = async () => {}) => {
    const base = await store.getRecord('card', id);
    const form = { ...createCardForm(base.data, stops), ...fields };
    await beforeSave();
    await saveCards(store, trip.id, [{ form, base }]);
    return loadResolvedCard(store, id);
  };
  return { store, trip, stops, addCard, editCard };
}

function expectIssue(promise, field, code) {
  return expect(promise).rejects.toMatchObject({ issues: [{ field, code }] });
}

describe.each(DEVICE_TIME_ZONES)('with the device in %s', deviceTimeZone => {
  test('a flight across the date line arrives the day before and takes 10 h', async () => {
    const { addCard } = await createFixture({ startDate: '2027-04-15' }, deviceTimeZone);
    const { data } = await addCard({
      type: 'flight',
      startDate: '2027-04-22',
      startTime: '00:30',
      startTimeZone: 'Asia/Tokyo',
      endDate: '2027-04-21',
      endTime: '18:30',
      endTimeZone: 'America/Los_Angeles',
    });
    expect([data.dayDate, getDurationMinutes(data), getDayOffset(data)]).toEqual([
      '2027-04-22',
      600,
      -1,
    ]);
  });

  test('a picked date and time stay as picked after reopening and saving', async () => {
    const { addCard, editCard } = await createFixture({ startDate: '2027-02-01' }, deviceTimeZone);
    const card = await addCard({ startDate: '2027-02-10', startTime: '07:15' });
    expect(card.data.startAt).toBe('2027-02-10T07:15');
    expect((await editCard(card)).data).toEqual(card.data);
  });
});

test('only the title is required', async () => {
  const { addCard } = await createFixture();
  expect((await addCard({ type: 'flight' })).data).toMatchObject({ dayDate: null, stopId: null });
  await expectIssue(addCard({ title: '  ' }), 'title', 'required');
});

test.each([
  [
    { type: 'hotel', startDate: '2027-06-04', endDate: '2027-06-03' },
    'endDate',
    'cardEndsBeforeStart',
  ],
  [
    {
      type: 'transport',
      startDate: '2027-06-02',
      startTime: '22:00',
      endDate: '2027-06-02',
      endTime: '06:00',
    },
    'endDate',
    'cardArrivesBeforeDeparture',
  ],
  [
    { type: 'flight', startDate: '2027-06-04', endDate: '2027-06-02' },
    'endDate',
    'cardArrivesBeforeDeparture',
  ],
  [{ startTime: '10:00' }, 'startDate', 'cardTimeWithoutDate'],
  [{ type: 'hotel', startDate: '2027-06-04', endTime: '10:00' }, 'endDate', 'cardTimeWithoutDate'],
  [{ startDate: '2027-06-11' }, 'startDate', 'cardOutsideTrip'],
  [{ notes: 'x'.repeat(100_001) }, 'notes', 'tooLong'],
])('rejects invalid input %# and writes nothing', async (fields, field, code) => {
  const { store, addCard } = await createFixture();
  await expectIssue(addCard(fields), field, code);
  expect(await store.listRecords('card')).toEqual([]);
});

test('the stop and zone follow the date until the user picks a stop', async () => {
  const { stops, addCard, editCard } = await createFixture();
  const card = await addCard({ startDate: '2027-06-02' });
  expect(card.data).toMatchObject({ stopId: stops[0].id, startTimeZone: 'Europe/Lisbon' });
  const redatedCard = await editCard(card, { startDate: '2027-06-07' });
  expect(redatedCard.data).toMatchObject({ stopId: stops[1].id, startTimeZone: 'Europe/Madrid' });
  const pinnedCard = await editCard(redatedCard, { stopId: stops[0].id });
  expect((await editCard(pinnedCard, { startDate: '2027-06-08' })).data.stopId).toBe(stops[0].id);
});

test('transport on a travel day takes a zone from the stop at each end', async () => {
  const { addCard } = await createFixture();
  const { data } = await addCard({
    type: 'transport',
    startDate: '2027-06-05',
    startTime: '08:00',
    endTime: '17:00',
  });
  expect([data.startTimeZone, data.endTimeZone]).toEqual(['Europe/Lisbon', 'Europe/Madrid']);
  expect(getDurationMinutes(data)).toBe(480);
});

test('a flight from an unknown airport gets no departure zone and no duration', async () => {
  const { addCard } = await createFixture();
  const { data } = await addCard({
    type: 'flight',
    startDate: '2027-06-01',
    startTime: '08:00',
    endTime: '09:00',
  });
  expect([data.startTimeZone, data.endTimeZone, getDurationMinutes(data)]).toEqual([
    null,
    'Europe/Lisbon',
    null,
  ]);
});

test.each([
  ['00:30', 'Asia/Tokyo', '18:30', 'America/Los_Angeles', '2027-06-02T18:30'],
  ['10:00', 'Europe/London', '13:00', 'America/New_York', '2027-06-03T13:00'],
  ['22:00', 'Europe/Paris', '06:00', 'Europe/Paris', '2027-06-04T06:00'],
  ['23:50', 'America/Los_Angeles', '04:40', 'Asia/Tokyo', '2027-06-05T04:40'],
])(
  '%s %s to %s %s arrives at %s',
  async (startTime, startTimeZone, endTime, endTimeZone, expectedEndAt) => {
    const { addCard } = await createFixture();
    const { data } = await addCard({
      type: 'flight',
      startDate: '2027-06-03',
      startTime,
      startTimeZone,
      endTime,
      endTimeZone,
    });
    expect(data.endAt).toBe(expectedEndAt);
  },
);

test('start and end may lie outside the trip while the day stays inside', async () => {
  const { addCard } = await createFixture();
  const { data } = await addCard({ type: 'hotel', startDate: '2027-05-30', endDate: '2027-06-12' });
  expect(data).toMatchObject({ dayDate: '2027-06-01', startAt: '2027-05-30', endAt: '2027-06-12' });
});

test('a day outside the trip extends it or stays unscheduled, as chosen', async () => {
  const { store, trip, addCard, editCard } = await createFixture();
  const unscheduledCard = await addCard({ startDate: '2027-07-01' }, 'leaveUnscheduled');
  expect((await editCard(unscheduledCard, { title: 'Renamed' })).data).toMatchObject({
    dayDate: null,
    startAt: '2027-07-01',
  });

  await expectIssue(addCard({ startDate: '2047-06-01' }, 'extendTrip'), 'startDate', 'tripTooLong');
  const card = await addCard({ startDate: '2027-06-12', endDate: '2027-06-14' }, 'extendTrip');
  expect(card.data.dayDate).toBe('2027-06-12');
  expect((await store.getRecord('trip', trip.id)).data).toMatchObject({
    startDate: '2027-06-01',
    endDate: '2027-06-14',
  });
});

test('coordinates found during an edit survive it, and a new address resets them', async () => {
  const { store, addCard, editCard } = await createFixture();
  const card = await addCard({ address: 'Rua Augusta 1' });
  const renamedCard = await editCard(card, { title: 'Renamed' }, () =>
    store.runTransaction(transaction =>
      transaction.fillEmptyFields('card', card.id, { lat: 38.7, lon: -9.1 }),
    ),
  );
  expect(renamedCard.data).toMatchObject({ lat: 38.7, lon: -9.1 });
  expect((await editCard(renamedCard, { address: 'Rua do Ouro 2' })).data).toMatchObject({
    lat: null,
    lon: null,
  });
});

test('a duplicate is an equal card with its own id', async () => {
  const { store, trip, stops, addCard } = await createFixture();
  const { id } = await addCard({ startDate: '2027-06-02', confirmation: 'AB12' });
  const card = await store.getRecord('card', id);
  const [copy] = await saveCards(store, trip.id, [
    { form: createCardForm(card.data, stops), sourceCardId: card.id },
  ]);
  expect(copy.id).not.toBe(card.id);
  expect(copy.data).toEqual(card.data);
});

test('a moved card keeps its time and loses its old stop and day', async () => {
  const { store, trip, stops, addCard } = await createFixture();
  const card = await addCard({ startDate: '2027-06-02', startTime: '19:00', stopId: stops[1].id });
  const targetTrip = await createTripFixture(store, {
    startDate: '2027-08-01',
    endDate: '2027-08-05',
  });
  await moveCard(store, card, targetTrip.id);
  expect((await loadResolvedCard(store, card.id)).data).toMatchObject({
    startAt: '2027-06-02T19:00',
    tripId: targetTrip.id,
    dayDate: null,
    stopId: null,
  });
  expect(await store.listRecords('card', trip.id)).toEqual([]);
  await revertCardMove(store, card);
  expect((await loadResolvedCard(store, card.id)).data).toEqual(card.data);
});

test('a placed pin outlasts any edit of the address, and a removed one is not looked up again', async () => {
  const { store, addCard, editCard } = await createFixture();
  const card = await addCard({ address: 'Rua Augusta 1' });
  await setCardPin(store, card.id, { lat: 38.7, lon: -9.1 });
  for (const address of ['Rua Augusta 1, 2nd floor', 'R. Augusta 1']) {
    expect((await editCard(card, { address })).data).toMatchObject({ lat: 38.7, lon: -9.1 });
  }
  await setCardPin(store, card.id, null);
  expect(needsGeocoding(await editCard(card, { title: 'Renamed' }))).toBe(false);
  expect(needsGeocoding(await editCard(card, { address: 'Rua do Ouro 2' }))).toBe(true);
});

test('a pin of unknown origin outlasts an addition to the address', async () => {
  const { store, addCard, editCard } = await createFixture();
  const card = await addCard({ address: 'Rua Augusta 1' });
  await store.runTransaction(transaction =>
    transaction.updateRecord('card', card.id, { lat: 38.7, lon: -9.1 }),
  );
  expect((await editCard(card, { address: 'Rua Augusta 1, 2nd floor' })).data.lat).toBe(38.7);
});
