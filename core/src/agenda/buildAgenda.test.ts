import {
  createCardFixture,
  createStopFixture,
  DEVICE_TIME_ZONES,
} from '../../../dev/testing/cardFixtures';
import { getInstantMs } from '../foundation/time/localDateTimes';
import { buildAgenda, canHaveAgenda, listHeaderRows, listLeadingRows } from './buildAgenda';

const RANGE = { startDate: '2027-06-01', endDate: '2027-06-10' };

/** Times are `DD` or `DDTHH:mm` in June 2027. */
const createCard = (type, title, start, end, fields) => ({
  type,
  title,
  startAt: `2027-06-${start}`,
  endAt: end && `2027-06-${end}`,
  ...fields,
});

function buildAgendaAt(time, cardFields, { timeZone = 'UTC', stops = [], getDelayMs } = {}) {
  const itinerary = { range: RANGE, stops, cards: cardFields.map(createCardFixture) };
  const localDateTime = time.length > 8 ? time : `2027-06-${time}`;
  return buildAgenda(itinerary, getInstantMs(localDateTime, timeZone), timeZone, getDelayMs);
}

/** The leading journey is marked with an asterisk. */
function describeRows(...parameters) {
  const { rows, journey } = buildAgendaAt(...parameters);
  return rows.map(row => `${row.status} ${row.event.card.data.title}${row === journey ? '*' : ''}`);
}

test.each(DEVICE_TIME_ZONES)('cards without a zone follow a device in %s', timeZone => {
  const cards = [
    createCard('other', 'Show', '05T21:00'),
    { title: 'Pass', dayDate: '2027-06-05' },
    createCard('restaurant', 'Lunch', '05T12:30'),
    createCard('contact', 'Guide', '05'),
  ];
  const describeAt = time => describeRows(time, cards, { timeZone });
  expect(describeAt('05T09:00')).toEqual(['next Lunch', 'later Show', 'later Pass']);
  expect(describeAt('05T12:45')).toEqual(['current Lunch', 'next Show', 'later Pass']);
  expect(describeAt('06T09:00')).toEqual([]);
});

describe('a travel day', () => {
  const cards = [
    createCard('restaurant', 'Dinner', '05T20:00'),
    createCard('hotel', 'New', '05T15:00', '08T11:00'),
    createCard('transport', 'Train', '05T10:10', '05T17:30'),
    createCard('transport', 'Taxi', '05T09:15', null, { transportMode: 'taxi' }),
    createCard('hotel', 'Old', '02T15:00', '05T11:00'),
  ];

  test.each([
    ['04T12:00', ['tonight Old', 'next Taxi']],
    ['04T23:00', ['tonight Old', 'next Taxi', 'later Train*']],
    ['05T01:30', ['tonight Old', 'next Taxi', 'later Train*', 'later Dinner']],
    ['05T08:00', ['checkOut Old', 'next Taxi', 'later Train*', 'tonight New', 'later Dinner']],
    ['05T12:00', ['current Train*', 'tonight New', 'next Dinner']],
    ['05T17:30', ['tonight New', 'next Dinner']],
  ])('at %s has the rows %j', (time, expectedRows) => {
    expect(describeRows(time, cards)).toEqual(expectedRows);
    expect(describeRows(time, [...cards].reverse())).toEqual(expectedRows);
  });

  test('has nothing that is cancelled', () => {
    const cancelledCards = cards.map(card => ({ ...card, cancelled: card.title !== 'Dinner' }));
    expect(describeRows('05T08:00', cancelledCards)).toEqual(['next Dinner']);
  });
});

test('bookings at the same time all appear', () => {
  const cards = ['A', 'B'].flatMap(name => [
    createCard('flight', `Flight ${name}`, '05T10:00', '05T12:00'),
    createCard('hotel', `Room ${name}`, '05', '06'),
  ]);
  const stayRows = ['tonight Room A', 'tonight Room B'];
  expect(describeRows('03T09:00', cards)).toEqual(['next Flight A', 'next Flight B']);
  expect(describeRows('05T11:00', cards)).toEqual([
    'current Flight A*',
    'current Flight B',
    ...stayRows,
  ]);
  expect(describeRows('06T08:00', cards)).toEqual(['checkOut Room A', 'checkOut Room B']);
});

test.each([
  [
    'a night train on the last day',
    '11T00:05',
    ['transport', '10T22:30', '11T07:10'],
    'current X*',
  ],
  ['one that leaves after midnight', '11T00:05', ['transport', '11T00:20'], 'next X*'],
  ['one with no arrival time', '11T00:05', ['transport', '10T21:00'], 'departed X'],
  ['one with dates only', '11T00:05', ['transport', '10', '11'], 'departed X'],
  ['a check-out after the last day', '11T08:00', ['hotel', '08', '11T11:00'], 'checkOut X'],
  ['a check-out without a time', '05T14:00', ['hotel', '03', '05'], 'checkOut X'],
  ['a stay without a check-out', '05T08:00', ['hotel', '04'], 'checkOut X'],
  ['a day room', '05T15:00', ['hotel', '05T09:00', '05T18:00'], 'current X'],
  ['a dinner past midnight', '06T00:05', ['restaurant', '05T22:00', '06T00:30'], 'current X'],
  ['the first flight', '2027-05-31T20:00', ['flight', '01T06:00'], 'next X*'],
])('%s is listed at %s, and not two days later', (_, time, [type, start, end], expectedRow) => {
  const cards = [createCard(type, 'X', start, end)];
  expect(describeRows(time, cards)).toEqual([expectedRow]);
  expect(describeRows('13T00:05', cards)).toEqual([]);
});

test('before the trip, only the next day is listed', () => {
  expect(describeRows('2027-05-30T20:00', [createCard('flight', 'X', '01T06:00')])).toEqual([]);
  expect(
    ['2027-05-29', '2027-05-31', '2027-06-11', '2027-07-01'].map(date =>
      canHaveAgenda(RANGE, date),
    ),
  ).toEqual([false, true, true, false]);
});

test('a flight is next until it departs in its own zone, then current until it lands', () => {
  const zones = { startTimeZone: 'Asia/Tokyo', endTimeZone: 'America/Los_Angeles' };
  const cards = [createCard('flight', 'Flight', '05T00:30', '04T18:30', zones)];
  expect(describeRows('04T15:29', cards)).toEqual(['next Flight*']);
  expect(describeRows('05T01:29', cards)).toEqual(['current Flight*']);
  expect(describeRows('05T01:30', cards)).toEqual([]);
});

test('a connection leads once the first leg has arrived', () => {
  const cards = [
    createCard('transport', 'First', '05T09:00', '05T09:20'),
    createCard('transport', 'Second', '05T09:35', '05T12:00'),
  ];
  expect(describeRows('05T09:10', cards)).toEqual(['current First*', 'next Second']);
  expect(describeRows('05T09:25', cards)).toEqual(['current First', 'next Second*']);
});

test('a delayed flight stays after its scheduled arrival', () => {
  const cards = [createCard('flight', 'Flight', '05T09:00', '05T10:00')];
  const options = { getDelayMs: () => 3 * 3_600_000 };
  expect(describeRows('05T11:00', cards, options)).toEqual(['next Flight*']);
  expect(describeRows('05T12:30', cards, options)).toEqual(['current Flight*']);
});

test('a rental car is not current for days, and its return comes up', () => {
  const car = createCard('transport', 'Car', '02T10:00', '06T10:00', { transportMode: 'car' });
  expect(describeRows('04T12:00', [car])).toEqual(['next Car']);
});

test.each([
  ['01T02:00', ['tonight Apartment']],
  ['04T12:00', ['tonight Side trip']],
  ['05T01:30', ['tonight Side trip']],
  ['05T09:00', ['checkOut Side trip', 'tonight Apartment']],
  ['09T12:00', []],
])('at %s the stays are %j', (time, expectedRows) => {
  const cards = [
    createCard('hotel', 'Side trip', '04'),
    createCard('hotel', 'Apartment', '01T15:00', '09T10:00'),
  ];
  for (const timeZone of DEVICE_TIME_ZONES) {
    expect(describeRows(time, cards, { timeZone })).toEqual(expectedRows);
  }
});

test('tonight is at the stop, on a device that is still set to home time', () => {
  const stops = [
    createStopFixture({
      name: 'Tokyo',
      timeZone: 'Asia/Tokyo',
      arrive: RANGE.startDate,
      depart: RANGE.endDate,
    }),
  ];
  const zone = { startTimeZone: 'Asia/Tokyo' };
  const cards = [
    createCard('hotel', 'Old', '02', '05T10:00', zone),
    createCard('hotel', 'New', '05', '08', zone),
  ];
  expect(describeRows('04T22:00', cards, { stops, timeZone: 'America/Los_Angeles' })).toEqual([
    'tonight New',
  ]);
});

test('the header of the card list has one row for each status', () => {
  const cards = ['A', 'B'].flatMap(name => [
    createCard('other', `Tour ${name}`, '05T09:00'),
    createCard('hotel', `Room ${name}`, '05', '08'),
  ]);
  const rows = listHeaderRows(buildAgendaAt('05T08:00', cards).rows);
  expect(rows.map(({ event }) => event.card.data.title)).toEqual(['Tour A', 'Room A']);
});

test('a long day is shortened between two times, and keeps its journeys', () => {
  const cards = [
    ...['09:00', '10:00', '11:00', '11:00', '12:00'].map(time =>
      createCard('other', time, `05T${time}`),
    ),
    createCard('transport', 'Bus', '05T18:00'),
  ];
  const rows = listLeadingRows(buildAgendaAt('05T08:00', cards).rows, 2);
  expect(rows.map(({ event }) => event.card.data.title).join(' ')).toBe(
    '09:00 10:00 11:00 11:00 Bus',
  );
});
