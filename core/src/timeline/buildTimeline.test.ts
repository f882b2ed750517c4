import fc from 'fast-check';
import {
  createCardFixture,
  createStopFixture,
  DEVICE_TIME_ZONES,
} from '../../../dev/testing/cardFixtures';
import { CARD_TYPES } from '../records/cardDeclaration';
import { getDayOffset, getDurationMinutes } from '../cards/cardTimes';
import { addCalendarDays, listCalendarDates } from '../foundation/time/calendarDates';
import { buildTimeline, isFreeDay } from './buildTimeline';
import { resolveItinerary } from './loadItinerary';

function buildTripTimeline(startDate, endDate, cardFields, stops = []) {
  const records = {
    range: { startDate, endDate },
    stops,
    cards: cardFields.map(createCardFixture),
  };
  return buildTimeline(resolveItinerary(records, { listCandidates: () => [] }));
}

function summarizeRows({ rows }) {
  return rows.map(row =>
    row.kind === 'day' ? row.day.dayNumber : `${row.firstDay.dayNumber}–${row.lastDay.dayNumber}`,
  );
}

test('a trip with stops and no cards is one free run', () => {
  const stop = createStopFixture({ name: 'Porto', arrive: '2027-06-04', depart: '2027-06-10' });
  const timeline = buildTripTimeline('2027-06-01', '2027-06-10', [], [stop]);
  expect(summarizeRows(timeline)).toEqual(['1–10']);
  expect(timeline.days[3].arrivingStops).toEqual([stop]);
});

test('the day between a departure and a +2 arrival is in transit', () => {
  const timeline = buildTripTimeline('2027-04-01', '2027-04-05', [
    {
      type: 'flight',
      startAt: '2027-04-01T23:50',
      startTimeZone: 'America/Los_Angeles',
      endAt: '2027-04-03T04:40',
      endTimeZone: 'Asia/Tokyo',
    },
  ]);
  const [{ data }] = timeline.days[1].ongoingJourneys;
  expect([getDurationMinutes(data), getDayOffset(data)]).toEqual([770, 2]);
  expect(timeline.days.map(isFreeDay)).toEqual([false, false, false, true, true]);
});

test('a stay has a check-in, a check-out and is reachable in between', () => {
  const { days } = buildTripTimeline('2027-04-03', '2027-04-07', [
    { type: 'hotel', startAt: '2027-04-03', endAt: '2027-04-07' },
  ]);
  expect(days.map(day => day.events[0]?.endpoint ?? day.ongoingStays.length)).toEqual([
    'start',
    1,
    1,
    1,
    'end',
  ]);
  expect(getDayOffset(days[1].ongoingStays[0].data)).toBe(4);
});

test.each([{ type: 'other' }, { type: 'transport', transportMode: 'car' }])(
  'a long booking %j leaves the days between free',
  fields => {
    const timeline = buildTripTimeline('2027-05-02', '2027-05-12', [
      { ...fields, startAt: '2027-05-02', endAt: '2027-05-12' },
    ]);
    expect(summarizeRows(timeline)).toEqual([1, '2–10', 11]);
  },
);

test('cards after empty days are listed', () => {
  const timeline = buildTripTimeline('2027-07-05', '2027-07-14', [
    { dayDate: '2027-07-05' },
    { dayDate: '2027-07-14' },
  ]);
  expect(summarizeRows(timeline)).toEqual([1, '2–9', 10]);
});

test('a day that crosses zones is in the order in which it is lived', () => {
  const { days } = buildTripTimeline('2027-04-21', '2027-04-21', [
    { title: 'Check in', type: 'hotel', startAt: '2027-04-21' },
    { title: 'Lunch in Los Angeles', startAt: '2027-04-21T13:00' },
    {
      title: 'Flight',
      type: 'flight',
      startAt: '2027-04-21T17:00',
      startTimeZone: 'Asia/Tokyo',
      endAt: '2027-04-21T11:00',
      endTimeZone: 'America/Los_Angeles',
    },
    { title: 'Lunch in Tokyo', startAt: '2027-04-21T13:30', startTimeZone: 'Asia/Tokyo' },
  ]);
  expect(days[0].events.map(event => event.card.data.title)).toEqual([
    'Lunch in Tokyo',
    'Flight',
    'Lunch in Los Angeles',
    'Check in',
  ]);
});

describe('for any itinerary', () => {
  const dateArbitrary = fc
    .integer({ min: -5, max: 35 })
    .map(offset => addCalendarDays('2027-03-10', offset));
  const dateTimeArbitrary = fc.option(
    fc
      .tuple(dateArbitrary, fc.constantFrom('', 'T00:00', 'T02:30', 'T12:15', 'T23:59'))
      .map(parts => parts.join('')),
  );
  const zoneArbitrary = fc.option(fc.constantFrom(...DEVICE_TIME_ZONES, 'Unknown/Zone'));
  const itineraryArbitrary = fc.record({
    range: fc
      .nat(30)
      .map(offset => ({ startDate: '2027-03-10', endDate: addCalendarDays('2027-03-10', offset) })),
    stops: fc.array(
      fc
        .record({
          name: fc.constant('Stop'),
          arrive: dateArbitrary,
          depart: dateArbitrary,
          timeZone: zoneArbitrary,
        })
        .map(createStopFixture),
      { maxLength: 3 },
    ),
    cards: fc.array(
      fc
        .record({
          type: fc.constantFrom(...CARD_TYPES),
          dayDate: fc.option(dateArbitrary),
          startAt: dateTimeArbitrary,
          endAt: dateTimeArbitrary,
          startTimeZone: zoneArbitrary,
          endTimeZone: zoneArbitrary,
        })
        .map(createCardFixture),
      { maxLength: 30, size: 'max' },
    ),
  });
  const assertProperty = check =>
    fc.assert(
      fc.property(itineraryArbitrary, itinerary => check(buildTimeline(itinerary), itinerary)),
      { seed: 20270601, numRuns: 200 },
    );

  test('the rows cover each day once, in order', () => {
    assertProperty(({ rows }, { range }) => {
      expect(rows.flatMap(row => row.days ?? [row.day]).map(day => day.date)).toEqual(
        listCalendarDates(range.startDate, range.endDate),
      );
    });
  });

  test('collapsed rows are exactly the maximal runs of two or more free days', () => {
    assertProperty(({ rows, days }) => {
      const encodeDay = day => (isFreeDay(day) ? '.' : 'x');
      const encodedRows = rows.map(row =>
        row.days ? `[${row.days.map(encodeDay).join('')}]` : encodeDay(row.day),
      );
      expect(encodedRows.join('')).toBe(
        days
          .map(encodeDay)
          .join('')
          .replace(/\.{2,}/g, '[$&]'),
      );
    });
  });

  test('every card is either on its printed dates or unscheduled', () => {
    assertProperty(({ days, unscheduledCards }, { cards }) => {
      for (const card of cards) {
        const listedDates = days
          .filter(day => day.events.some(event => event.card === card))
          .map(day => day.date);
        const printedDates = days
          .map(day => day.date)
          .filter(date => card.data.startAt?.startsWith(date) || card.data.endAt?.startsWith(date));
        expect(listedDates).toEqual(expect.arrayContaining(printedDates));
        expect(listedDates.length).toBeLessThanOrEqual(2);
        expect(unscheduledCards.includes(card)).toBe(listedDates.length === 0);
      }
    });
  });

  test('timed events other than check-outs ascend within a day', () => {
    assertProperty(({ days }) => {
      for (const { date, events } of days) {
        const times = events
          .filter(event => event.timeMs !== null && event.localDateTime >= date)
          .filter(event => event.endpoint === 'start' || event.card.data.type !== 'hotel')
          .map(event => event.timeMs);
        expect(times).toEqual([...times].sort((left, right) => left - right));
      }
    });
  });

  test('the order of the input is irrelevant', () => {
    const listEventKeys = ({ days }) =>
      days.map(day => day.events.map(event => `${event.card.id}/${event.endpoint}`));
    assertProperty((timeline, { range, stops, cards }) => {
      const reversedTimeline = buildTimeline({
        range,
        stops: [...stops].reverse(),
        cards: [...cards].reverse(),
      });
      expect(listEventKeys(reversedTimeline)).toEqual(listEventKeys(timeline));
    });
  });
});
