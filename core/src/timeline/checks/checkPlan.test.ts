import { createPlanFixture } from '@stopfolio/dev/testing/planFixture';
import { listCardEvents } from '../cardEvents';
import { checkPlan } from './checkPlan';

/** Each end is a day of June 2027 with an optional time: `3 10:00`. */
function createPeriod(start, end = '') {
  const [[startDay, startTime = null], [endDay, endTime = null]] = [start, end].map(text =>
    text.split(' '),
  );
  const formatDate = day => (day ? `2027-06-${day.padStart(2, '0')}` : null);
  return { startDate: formatDate(startDay), startTime, endDate: formatDate(endDay), endTime };
}
const createStay = (...ends) => ({ type: 'hotel', ...createPeriod(...ends) });
const createMeal = start => ({ type: 'restaurant', ...createPeriod(start) });
const createFlight = (originCode, destinationCode, ...ends) => ({
  type: 'flight',
  originCode,
  destinationCode,
  ...createPeriod(...ends),
});
const createTrain = (origin, destination, ...ends) => ({
  type: 'transport',
  transportMode: 'train',
  origin,
  destination,
  ...createPeriod(...ends),
});

async function readPlan(cards) {
  const plan = await createPlanFixture();
  for (const card of cards) {
    await plan.addCard(card);
  }
  return plan.readItinerary();
}

test.each([
  ['no cards', [], []],
  ['a gap', [createStay('1', '4'), createStay('6', '9')], ['04–06', '09–10']],
  [
    'a night train',
    [
      createStay('1', '4'),
      createTrain('Paris', 'Vienna', '4 19:00', '5 10:00'),
      createStay('5', '10'),
    ],
    [],
  ],
  [
    'a flight after midnight',
    [createStay('1', '9'), createFlight('SIN', 'FRA', '10 01:00', '10 07:30')],
    [],
  ],
  [
    'a cancelled stay',
    [createStay('1', '4'), { ...createStay('4', '10'), cancelled: true }],
    ['04–10'],
  ],
])('nights without a stay: %s', async (_, cards, expectedRuns) => {
  expect(
    checkPlan(await readPlan(cards), '2027-01-01')
      .filter(({ kind }) => kind === 'noStay')
      .map(({ date, endDate }) => `${date.slice(8)}–${endDate.slice(8)}`),
  ).toEqual(expectedRuns);
});

const TO_LONDON = createFlight('LIS', 'LHR', '2 08:00', '2 10:40');

test.each([
  [
    'two stays for one night',
    [createStay('1', '5'), createStay('4', '10')],
    [{ kind: 'overlap', date: '2027-06-04' }],
  ],
  ['a meal during a flight', [TO_LONDON, createMeal('2 09:00')], [{ kind: 'overlap' }]],
  ['a meal on landing', [TO_LONDON, createMeal('2 10:40')], []],
  [
    'a layover',
    [TO_LONDON, createFlight('LHR', 'JFK', '2 12:15')],
    [{ kind: 'layover', minuteCount: 95 }],
  ],
  [
    'a layover past midnight',
    [TO_LONDON, createFlight('LHR', 'JFK', '3 00:40')],
    [{ kind: 'layover', minuteCount: 840 }],
  ],
  [
    'a change of airport',
    [TO_LONDON, createFlight('LGW', 'JFK', '2 15:00')],
    [{ kind: 'airportChange', minuteCount: 260 }],
  ],
  ['a day return', [TO_LONDON, createFlight('LHR', 'LIS', '2 20:00')], []],
  [
    'a night between two flights',
    [TO_LONDON, createStay('2', '3'), createFlight('LHR', 'JFK', '3 09:00')],
    [],
  ],
  [
    'a departure after midnight',
    [createFlight('SIN', 'FRA', '6 00:35')],
    [{ kind: 'nightDeparture', date: '2027-06-05' }],
  ],
])('checks %s', async (_, cards, expectedChecks) => {
  const itinerary = await readPlan(cards);
  expect(checkPlan(itinerary, '2027-01-01').filter(({ kind }) => kind !== 'noStay')).toMatchObject(
    expectedChecks,
  );
  expect(checkPlan(itinerary, '2027-06-10')).toEqual([]);
});

test('a check-out comes before an earlier journey out', async () => {
  const itinerary = await readPlan([createMeal('2 06:00'), TO_LONDON, createStay('1', '2 11:00')]);
  expect(listCardEvents(itinerary).map(({ card }) => card.data.type)).toEqual([
    'hotel',
    'restaurant',
    'hotel',
    'flight',
  ]);
});
