import { FakeClock } from '@stopfolio/dev/fakes/FakeClock';
import { createStoreFixture, createTripFixture } from '@stopfolio/dev/testing/storeFixtures';
import { searchRecords } from '../search/searchRecords';
import { getToday } from '../foundation/time/calendarDates';
import { createStopInput, moveStop, saveStop } from './saveStop';
import { listRecordsLeavingRange, saveTrip } from './saveTrip';
import { getTripProgress, sortTrips } from '../records/tripProgress';
import { sortStops } from './stopOrder';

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
  expect(await listStopNames()).toEqual(['Second', 'Third', 'First']);
});

test('shortening a trip lists the affected card first, and keeps it searchable', async () => {
  const { store, trip, editTrip, addCard } = await createFixture();
  const dinner = await addCard({ title: 'Dinner', dayDate: '2027-06-09' });
  await addCard({ title: 'Museum', dayDate: '2027-06-02' });
  expect(
    await listRecordsLeavingRange(store, trip, { startDate: '2027-06-01', endDate: '2027-06-06' }),
  ).toEqual([dinner]);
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
