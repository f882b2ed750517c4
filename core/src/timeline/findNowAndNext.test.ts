import { createCardFixture, DEVICE_TIME_ZONES } from '../../../dev/testing/cardFixtures';
import { getInstantMs } from '../foundation/time/localDateTimes';
import { buildTimeline } from './buildTimeline';
import { findNowAndNext } from './findNowAndNext';

function createItinerary(cardFields) {
  return {
    range: { startDate: '2027-06-01', endDate: '2027-06-10' },
    stops: [],
    cards: cardFields.map(createCardFixture),
  };
}

function findTitles(itinerary, deviceDateTime, deviceTimeZone = 'UTC') {
  const { current, next, stay } = findNowAndNext(
    itinerary,
    getInstantMs(deviceDateTime, deviceTimeZone),
    deviceTimeZone,
  );
  return { current: current?.card.data.title, next: next?.card.data.title, stay: stay?.data.title };
}

test.each(DEVICE_TIME_ZONES)('at 09:00 in %s all three are listed and lunch is next', zone => {
  const itinerary = createItinerary([
    { title: 'Show', startAt: '2027-06-05T21:00' },
    { title: 'Pass', dayDate: '2027-06-05' },
    { title: 'Lunch', type: 'restaurant', startAt: '2027-06-05T12:30' },
  ]);
  expect(buildTimeline(itinerary).days[4].events.map(event => event.card.data.title)).toEqual([
    'Lunch',
    'Show',
    'Pass',
  ]);
  expect(findTitles(itinerary, '2027-06-05T09:00', zone)).toEqual({ next: 'Lunch' });
  expect(findTitles(itinerary, '2027-06-05T12:45', zone)).toEqual({
    current: 'Lunch',
    next: 'Show',
  });
  expect(findTitles(itinerary, '2027-06-06T09:00', zone)).toEqual({});
});

test('a flight is next until it departs in its own zone, then current until it lands', () => {
  const itinerary = createItinerary([
    {
      title: 'Flight',
      type: 'flight',
      startAt: '2027-06-05T00:30',
      startTimeZone: 'Asia/Tokyo',
      endAt: '2027-06-04T18:30',
      endTimeZone: 'America/Los_Angeles',
    },
  ]);
  expect(findTitles(itinerary, '2027-06-04T15:29')).toEqual({ next: 'Flight' });
  expect(findTitles(itinerary, '2027-06-05T01:29')).toEqual({ current: 'Flight' });
  expect(findTitles(itinerary, '2027-06-05T01:30')).toEqual({});
});

test('a rental car is not current for days, and its return comes up', () => {
  const itinerary = createItinerary([
    {
      title: 'Car',
      type: 'transport',
      transportMode: 'car',
      startAt: '2027-06-02T10:00',
      endAt: '2027-06-06T10:00',
    },
  ]);
  expect(findTitles(itinerary, '2027-06-04T12:00')).toEqual({ next: 'Car' });
});

test.each([
  ['2027-06-01T02:00', 'Apartment'],
  ['2027-06-04T12:00', 'Side trip'],
  ['2027-06-05T01:30', 'Side trip'],
  ['2027-06-05T09:00', 'Apartment'],
  ['2027-06-09T12:00', undefined],
])("at %s tonight's stay is %s", (deviceDateTime, expectedTitle) => {
  const itinerary = createItinerary([
    { title: 'Side trip', type: 'hotel', startAt: '2027-06-04' },
    { title: 'Apartment', type: 'hotel', startAt: '2027-06-01T15:00', endAt: '2027-06-09T10:00' },
  ]);
  for (const zone of DEVICE_TIME_ZONES) {
    expect(findTitles(itinerary, deviceDateTime, zone).stay).toBe(expectedTitle);
  }
});
