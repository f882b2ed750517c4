import { FakeClock } from '@stopfolio/dev/fakes/FakeClock';
import { createStoreFixture, createTripFixture } from '@stopfolio/dev/testing/storeFixtures';
import { searchRecords } from '../search/searchRecords';
import { getToday } from '../foundation/time/calendarDates';
import { moveStop } from './moveStop';
import { createStopInput, saveStop } from './saveStop';
import { listDateChangeEffects, saveTrip } from './saveTrip';
import { getTripProgress, sortTrips } from '../records/tripProgress';
import { findReorderedRoute, listOverlappingStops, sortStops } from './stopOrder';

async function createFixture(tripFields = {}) {
  const { store } = await createStoreFixture();
  const trip = await createTripFixture(store, tripFields);
  return {
    store,
    trip,
    editTrip: (fields, shiftDayCount) =>
      saveTrip(store, { ...trip.data, importedCover: null, ...fields }, trip, shiftDayCount),
    addCard: fields =>
      store.runTransaction(transaction =>
        transaction.createRecord('card', { tripId: trip.id, type: 'other', ...fields }),
      ),
    addStop: (name, arrive, depart) =>
      saveStop(store, trip, { ...createStopInput(trip, [], null), name, arrive, depart }, null),
    listStopNames: async () =>
      sortStops(await store.listRecords('stop')).map(stop => stop.data.name),
  };
}

test.each([
  [{ name: '  ' }, 'name', 'required'],
  [{ endDate: '2027-05-31' }, 'endDate', 'endBeforeStart'],
  [{ endDate: '2037-06-08' }, 'endDate', 'tripTooLong'],
])('refuses the trip edit %j', async (fields, field, code) => {
  const { store, trip, editTrip } = await createFixture();
  await expect(editTrip(fields)).rejects.toMatchObject({ issues: [{ field, code }] });
  expect(await store.getRecord('trip', trip.id)).toEqual(trip);
});

test.each([
  ['2027-05-31', '2027-06-02', 'arrive', 'outsideTrip'],
  ['2027-06-09', '2027-06-11', 'depart', 'outsideTrip'],
  ['2027-06-05', '2027-06-04', 'depart', 'departBeforeArrive'],
])('refuses a stop from %s to %s', async (arrive, depart, field, code) => {
  await expect((await createFixture()).addStop('Porto', arrive, depart)).rejects.toMatchObject({
    issues: [{ field, code }],
  });
});

test('a new stop is inserted by date, and can be moved', async () => {
  const { store, addStop, listStopNames } = await createFixture();
  await addStop('Third', '2027-06-07', '2027-06-10');
  const firstStop = await addStop('First', '2027-06-01', '2027-06-03');
  await addStop('Second', '2027-06-03', '2027-06-07');
  expect(await listStopNames()).toEqual(['First', 'Second', 'Third']);
  await moveStop(store, firstStop, 2);
  expect(
    sortStops(await store.listRecords('stop')).map(({ data }) => [
      data.name,
      data.arrive,
      data.depart,
    ]),
  ).toEqual([
    ['Second', '2027-06-01', '2027-06-05'],
    ['Third', '2027-06-05', '2027-06-08'],
    ['First', '2027-06-08', '2027-06-10'],
  ]);
});

test('new dates reorder the route, and only a shared night is an overlap', async () => {
  const { store, trip, addStop, listStopNames } = await createFixture();
  const stops = [
    await addStop('First', '2027-06-01', '2027-06-03'),
    await addStop('Second', '2027-06-03', '2027-06-07'),
  ];
  const dates = { arrive: '2027-06-06', depart: '2027-06-09' };
  expect(findReorderedRoute(stops, stops[0].id, dates)).toHaveLength(2);
  expect(findReorderedRoute(stops, stops[1].id, dates)).toBeNull();
  expect(listOverlappingStops(dates, stops)).toEqual([stops[1]]);
  expect(listOverlappingStops({ ...dates, arrive: '2027-06-07' }, stops)).toEqual([]);
  expect(listOverlappingStops({ ...dates, depart: '2027-06-06' }, stops)).toEqual([]);
  await saveStop(store, trip, { ...createStopInput(trip, stops, stops[0]), ...dates }, stops[0]);
  expect(await listStopNames()).toEqual(['Second', 'First']);
});

test('a stay that still reaches into the trip is not announced as unscheduled', async () => {
  const { store, trip, addCard } = await createFixture();
  const stay = await addCard({
    type: 'hotel',
    title: 'Inn',
    startAt: '2027-06-01',
    endAt: '2027-06-05',
  });
  expect(
    await listDateChangeEffects(store, trip, { startDate: '2027-06-03', endDate: '2027-06-10' }),
  ).toEqual({ stops: [], unscheduledCards: [], partlyOutsideCards: [stay] });
});

test('shortening a trip lists the affected card first, and keeps it searchable', async () => {
  const { store, trip, editTrip, addCard } = await createFixture();
  const dinner = await addCard({ title: 'Dinner', dayDate: '2027-06-09' });
  await addCard({ title: 'Museum', dayDate: '2027-06-02' });
  expect(
    await listDateChangeEffects(store, trip, { startDate: '2027-06-01', endDate: '2027-06-06' }),
  ).toEqual({ stops: [], unscheduledCards: [dinner], partlyOutsideCards: [] });
  await editTrip({ endDate: '2027-06-06' });
  expect(await searchRecords(store, ['dinner'], { groupLimit: 5 })).toMatchObject([
    { records: [dinner] },
  ]);
});

test('a new start date leaves bookings alone unless everything is shifted', async () => {
  const { store, editTrip, addCard } = await createFixture({
    startDate: '2027-05-12',
    endDate: '2027-05-20',
  });
  const flight = await addCard({
    title: 'Flight',
    dayDate: '2027-05-12',
    startAt: '2027-05-12T07:15',
  });
  await editTrip({ startDate: '2027-05-11' });
  expect(await store.getRecord('card', flight.id)).toEqual(flight);
  await editTrip({ startDate: '2027-05-11' }, -1);
  expect((await store.getRecord('card', flight.id)).data).toMatchObject({
    dayDate: '2027-05-11',
    startAt: '2027-05-11T07:15',
    endAt: null,
  });
});

test.each([
  ['Pacific/Honolulu', { phase: 'upcoming', daysUntilStart: 1, dayCount: 10 }],
  ['Pacific/Kiritimati', { phase: 'current', dayNumber: 1, dayCount: 10 }],
])('the countdown follows the device date in %s', (timeZone, expectedProgress) => {
  const today = getToday(new FakeClock('2027-05-31T12:00:00Z', timeZone));
  expect(getTripProgress({ startDate: '2027-06-01', endDate: '2027-06-10' }, today)).toEqual(
    expectedProgress,
  );
});

test('trips sort as current, upcoming soonest first, then past latest first', () => {
  const trips = ['01', '09', '05', '03', '07'].map(month => ({
    id: month,
    data: { startDate: `2027-${month}-01`, endDate: `2027-${month}-20` },
  }));
  expect(sortTrips(trips, '2027-05-10').map(trip => trip.id)).toEqual([
    '05',
    '07',
    '09',
    '03',
    '01',
  ]);
});
