import { FakeClock } from '@stopfolio/dev/fakes/FakeClock';
import { DEVICE_TIME_ZONES } from '@stopfolio/dev/testing/cardFixtures';
import { createStoreFixture, createTripFixture } from '@stopfolio/dev/testing/storeFixtures';
import { getLocalDateTime, getToday } from '../foundation/time/calendarDates';
import { planCountdownNotifications } from './countdownNotifications';
import { findImminentDeparture, listDepartures } from './departures';
import { readUpcomingTrips } from './upcomingTrips';
import { buildWidgetSummary } from './widgetSummary';

const FLIGHT = {
  type: 'flight',
  title: 'To Tokyo',
  startAt: '2027-06-01T14:00',
  startTimeZone: 'Europe/Paris',
};

async function readPublishedState({
  now = '2027-05-01T10:00Z',
  timeZone = 'UTC',
  cards = [],
  otherTrips = [],
}) {
  const { store, clock } = await createStoreFixture(new FakeClock(now, timeZone));
  const { id: tripId } = await createTripFixture(store);
  await Promise.all(otherTrips.map(fields => createTripFixture(store, fields)));
  await store.runTransaction(transaction => {
    cards.forEach(card => transaction.createRecord('card', { tripId, ...card }));
    [true, false, false].forEach(packed =>
      transaction.createRecord('packingItem', { tripId, name: 'Insulin', packed }),
    );
  });
  const upcomingTrips = await readUpcomingTrips(store, getToday(clock));
  const options = {
    nowMs: clock.timeMs,
    deviceTimeZone: timeZone,
    isLocked: false,
    formatDateRange: (startDate, endDate) => `${startDate}/${endDate}`,
    formatCaption: event => event.localDateTime,
    formatDayCount: String,
  };
  const departures = listDepartures(upcomingTrips, clock.timeMs, options.formatCaption);
  return {
    tripId,
    summary: buildWidgetSummary(upcomingTrips, options),
    departure: findImminentDeparture(departures, clock.timeMs),
    notifications: planCountdownNotifications(upcomingTrips, departures, options),
  };
}

test('the summary holds dates, packing progress and the cards that are still ahead', async () => {
  const { summary, tripId } = await readPublishedState({
    now: '2027-06-02T09:00Z',
    cards: [
      FLIGHT,
      { type: 'other', title: 'Rail pass', dayDate: '2027-06-02' },
      { type: 'restaurant', title: 'Lunch', startAt: '2027-06-02T12:30' },
    ],
  });
  expect(summary).toMatchObject({
    version: 1,
    trips: [
      {
        name: 'Summer trip',
        startDate: '2027-06-01',
        endDate: '2027-06-10',
        packedCount: 1,
        itemCount: 3,
        packingPath: `/trips/${tripId}/packing`,
        cards: [{ title: 'Lunch', dueMs: Date.parse('2027-06-02T10:30Z') }, { title: 'Rail pass' }],
      },
    ],
  });
});

test('a cancelled flight reaches no widget, Live Activity or notification', async () => {
  const countEntries = async cancelled => {
    const flight = { type: 'flight', title: 'Home', startAt: '2027-06-02T14:00', cancelled };
    const state = await readPublishedState({ now: '2027-06-02T09:00Z', cards: [flight] });
    return [
      state.summary.trips[0].cards.length,
      Number(state.departure !== null),
      state.notifications.length,
    ];
  };
  expect(await countEntries(false)).toEqual([1, 1, 1]);
  expect(await countEntries(true)).toEqual([0, 0, 0]);
});

test('the summary omits past trips and is limited to three trips of twelve cards', async () => {
  const { summary } = await readPublishedState({
    cards: Array(40).fill(FLIGHT),
    otherTrips: ['2030', '2026', '2029', '2028'].map(name => ({
      name,
      startDate: `${name}-01-01`,
      endDate: `${name}-01-02`,
    })),
  });
  expect(summary.trips.map(trip => trip.name)).toEqual(['Summer trip', '2028', '2029']);
  expect(summary.trips[0].cards).toHaveLength(12);
});

test('nothing published holds a confirmation number, a note, a contact or a packing item', async () => {
  const state = await readPublishedState({
    now: '2027-06-01T08:00Z',
    cards: [
      {
        ...FLIGHT,
        title: 'To Tokyo (hx48 zq931)',
        confirmation: 'HX48-ZQ931',
        notes: 'Passport X123',
      },
      { type: 'contact', title: 'Oncologist', dayDate: '2027-06-03' },
    ],
  });
  expect(state.departure.title).toBe('To Tokyo (•••)');
  expect(JSON.stringify(state)).not.toMatch(/zq931|Passport|Oncologist|Insulin/i);
});

test.each([
  ['2027-06-01T03:59Z', undefined],
  ['2027-06-01T04:00Z', 'To Tokyo'],
  ['2027-06-01T11:59Z', 'To Tokyo'],
  ['2027-06-01T12:00Z', undefined],
])('at %s the imminent departure is %s', async (now, expectedTitle) => {
  const rentalCar = {
    ...FLIGHT,
    type: 'transport',
    transportMode: 'car',
    title: 'Car',
    startAt: '2027-06-01T09:00',
  };
  const { departure } = await readPublishedState({ now, cards: [FLIGHT, rentalCar] });
  expect(departure?.title).toBe(expectedTitle);
});

test('a departure with no time zone is read in the device time zone', async () => {
  const { notifications } = await readPublishedState({
    now: '2027-06-01T00:00Z',
    timeZone: 'Asia/Tokyo',
    cards: [{ ...FLIGHT, startTimeZone: null }],
  });
  expect(notifications).toMatchObject([
    {
      triggerAtMs: Date.parse('2027-05-31T21:00Z'),
      countsDownToMs: Date.parse('2027-06-01T05:00Z'),
    },
  ]);
});

test.each(DEVICE_TIME_ZONES)(
  'in %s the remaining countdown days notify at 09:00',
  async timeZone => {
    const { notifications } = await readPublishedState({ now: '2027-05-21T10:00Z', timeZone });
    expect(
      notifications.map(({ body, triggerAtMs }) => [body, getLocalDateTime(triggerAtMs, timeZone)]),
    ).toEqual(
      [7, 6, 5, 4, 3, 2, 1].map(dayCount => [String(dayCount), `2027-05-${32 - dayCount}T09:00`]),
    );
  },
);
