import { DEVICE_TIME_ZONES } from '@stopfolio/dev/testing/cardFixtures';
import { createPlanFixture } from '@stopfolio/dev/testing/planFixture';
import fc from 'fast-check';
import { buildAgenda } from '../agenda/buildAgenda';
import { getDurationMinutes } from '../cards/cardTimes';
import { buildTimeline } from './buildTimeline';
import { checkPlan } from './checks/checkPlan';

const CITIES = ['Paris', 'London', 'Tokyo', 'Honolulu', 'Hanoi', 'Denver', 'Auckland'];
const formatDate = day => `2027-06-0${day}`;
const timeArbitrary = fc.nat(23).map(hour => `${String(hour).padStart(2, '0')}:15`);

/** Three stops as text, the flights between them and some other cards, in one list. */
const entriesArbitrary = fc
  .record({
    cities: fc.shuffledSubarray(CITIES, { minLength: 3, maxLength: 3 }),
    flights: fc.array(fc.record({ startTime: timeArbitrary, endTime: timeArbitrary }), {
      maxLength: 2,
    }),
    cards: fc.array(
      fc.record({
        type: fc.constantFrom('restaurant', 'hotel', 'other'),
        startDate: fc.integer({ min: 1, max: 9 }).map(formatDate),
        startTime: fc.option(timeArbitrary),
        address: fc.constantFrom('', ...CITIES.map(city => `1 Main Street, ${city}`)),
      }),
      { minLength: 2, maxLength: 8 },
    ),
  })
  .map(({ cities, flights, cards }) => [
    ...cities.map((city, index) => `${city} ${1 + 3 * index} ${4 + 3 * index}`),
    ...flights.map((times, index) => ({
      ...times,
      type: 'flight',
      title: `Flight ${index}`,
      origin: cities[index],
      destination: cities[index + 1],
      startDate: formatDate(4 + 3 * index),
    })),
    ...cards.map((card, index) => ({ ...card, title: `Card ${index}` })),
  ]);

async function describePlan(entries, deviceTimeZone, nowMs) {
  const plan = await createPlanFixture(deviceTimeZone);
  for (const entry of entries) {
    await (typeof entry === 'string' ? plan.addStops([entry]) : plan.addCard(entry));
  }
  const itinerary = await plan.readItinerary();
  const describeEvent = ({ card: { data }, ...event }) => ({
    ...event,
    title: data.title,
    stopName: itinerary.stops.find(({ id }) => id === data.stopId)?.data.name,
    minuteCount: getDurationMinutes(data),
  });
  return {
    days: buildTimeline(itinerary).days.map(({ events }) => events.map(describeEvent)),
    checks: checkPlan(itinerary, '2027-01-01').map(({ key }) => key),
    next: buildAgenda(itinerary, nowMs, deviceTimeZone).rows.map(({ status, event }) => [
      status,
      describeEvent(event),
    ]),
  };
}

test('any order of entry, on a device in any zone, gives one Timeline, durations and "Next"', async () => {
  await fc.assert(
    fc.asyncProperty(
      entriesArbitrary.chain(entries =>
        fc.tuple(fc.constant(entries), fc.shuffledSubarray(entries, { minLength: entries.length })),
      ),
      fc.constantFrom(...DEVICE_TIME_ZONES),
      fc.nat(240).map(hourCount => Date.UTC(2027, 5, 1, hourCount)),
      async ([entries, shuffledEntries], timeZone, nowMs) => {
        expect(await describePlan(shuffledEntries, timeZone, nowMs)).toEqual(
          await describePlan(entries, 'UTC', nowMs),
        );
      },
    ),
    { seed: 15, numRuns: 100 },
  );
});
