import { proposeTextCards } from '@stopfolio/dev/bookings/proposeTextCards';
import { loadItinerary } from '../../timeline/loadItinerary';
import {
  getSampleText,
  readBookingSamples,
  SAMPLE_REFERENCE_DATE,
} from '../../../../dev/bookings/readBookingSamples';
import { summarizeCards } from '../../../../dev/bookings/summarizeCards';
import { createStoreFixture, createTripFixture } from '../../../../dev/testing/storeFixtures';
import fc from 'fast-check';
import { NIL } from 'uuid';
import { cardDeclaration } from '../../records/cardDeclaration';
import { resolveSchedule } from '../../cards/cardForm';
import { saveCards } from '../../cards/saveCard';
import { LIMITS } from '../../foundation/limits';
import { addCalendarDays } from '../../foundation/time/calendarDates';
import { loadExtractionContext } from './ExtractionContext';
import { getReferenceDate } from './proposeCards';

const samples = readBookingSamples();
let context;
beforeAll(async () => {
  context = await loadExtractionContext(SAMPLE_REFERENCE_DATE);
});

const readCards = (text, referenceDate = SAMPLE_REFERENCE_DATE) =>
  summarizeCards(proposeTextCards(text, { ...context, referenceDate }));

test.each(samples)('reads the sample: $name', ({ text, expectedCards }) => {
  expect(readCards(text)).toMatchObject(expectedCards);
});

test.each([
  ['Windows line ends', text => text.replaceAll('\n', '\r\n')],
  ['old Mac line ends', text => text.replaceAll('\n', '\r')],
  ['double spacing', text => text.replaceAll('\n', ' \n\n')],
  ['non-breaking spaces', text => text.replaceAll(' ', '\u00a0')],
  ['invisible characters', text => `\ufeff${text.replaceAll(' ', ' \u200b')}`],
  ['decomposed accents', text => text.normalize('NFD')],
  ['upper case', text => text.toUpperCase()],
  ['lower case', text => text.toLowerCase()],
  ['a forwarded mail’s quote marks', text => text.replace(/^/gm, '> > ')],
])('gives the same cards with %s', (_, transformText) => {
  for (const { text } of samples) {
    expect(JSON.stringify(readCards(transformText(text))).toUpperCase()).toBe(
      JSON.stringify(readCards(text)).toUpperCase(),
    );
  }
});

test('saves a ferry’s date and time, with its day and its stop', async () => {
  const { store } = await createStoreFixture();
  const trip = await createTripFixture(store, { startDate: '2027-08-05', endDate: '2027-08-15' });
  const stop = await store.runTransaction(transaction =>
    transaction.createRecord('stop', {
      tripId: trip.id,
      order: 0,
      name: 'Naxos',
      timeZone: 'Europe/Athens',
      arrive: '2027-08-09',
      depart: '2027-08-15',
    }),
  );
  const text = getSampleText('ferry');
  await saveCards(
    store,
    trip.id,
    proposeTextCards(text, { ...context, referenceDate: getReferenceDate(trip.data) }),
  );
  expect((await loadItinerary(store, trip)).cards).toMatchObject([
    {
      data: {
        startAt: '2027-08-09T07:45',
        startTimeZone: 'Europe/Athens',
        dayDate: '2027-08-09',
        stopId: stop.id,
      },
    },
  ]);
});

test('reads a hotel with no price, and leaves what the text lacks empty', () => {
  expect(
    readCards('Hotel Miramar\nConfirmation: 88120457\nCheck-in 3 June 2027\nCheck-out 5 June 2027'),
  ).toMatchObject([
    {
      title: 'Hotel Miramar',
      confirmation: '88120457',
      startDate: '2027-06-03',
      endDate: '2027-06-05',
      startTime: null,
      address: null,
      phone: null,
    },
  ]);
});

test('takes no PIN, member number or price for a confirmation number', () => {
  expect(
    readCards(
      'Hotel Miramar\nPIN: 4471\nMember number: 99120457\nCheck-in 3 June 2027\nCheck-out 5 June 2027\nTotal 1240',
    ),
  ).toMatchObject([{ confirmation: null }]);
});

test('reads an ambiguous date as near the trip, and marks it as uncertain', () => {
  const text = 'Your table for 2 at Casa Verde is confirmed for 04/09/2027 at 20:00';
  expect(readCards(text, '2027-04-01')).toMatchObject([{ startDate: '2027-04-09' }]);
  expect(readCards(text, '2027-08-25')).toMatchObject([{ startDate: '2027-09-04' }]);
  expect(
    proposeTextCards(text, { ...context, referenceDate: '2027-04-01' })[0].uncertainFields,
  ).toContain('startDate');
});

test('carries a stay without years into the new year', () => {
  expect(
    readCards('Hotel Miramar booking confirmed\nCheck-in 30 Dec\nCheck-out 2 Jan'),
  ).toMatchObject([{ startDate: '2027-12-30', endDate: '2028-01-02' }]);
});

test('refuses a text over the limit', () => {
  expect(() => readCards('a'.repeat(LIMITS.longTextLength + 1))).toThrow('must not exceed 100000');
});

const listLegs = count =>
  Array.from({ length: count }, (_, index) => {
    const route = index % 2 ? 'JFK - FRA' : 'FRA - JFK';
    return `Flight LH ${100 + index} ${route} ${addCalendarDays('2027-06-01', index)} 10:00 - 12:00`;
  }).join('\n');

test('reads every leg up to the limit', () => {
  const cards = readCards(listLegs(LIMITS.textBookingCount));
  expect(cards).toHaveLength(100);
  expect(cards[99]).toMatchObject({
    flightNumber: 'LH199',
    originCode: 'JFK',
    startDate: '2027-09-08',
  });
});

test.each([101, 1900])('refuses %i legs, and states the limit', count => {
  expect(() => readCards(listLegs(count))).toThrow('must not exceed 100');
});

test.each([
  'a',
  '1',
  ' ',
  '-',
  '>',
  '+1 ',
  'a-1',
  'a@',
  '1 May ',
  '10:00 ',
  '\t',
  'Total 1.00 ',
  'Seat 1A ',
  'London ',
  '予約',
  'http://a',
  'New flight 1 May\nOld flight 2 May\n',
  'Hotel\nFlight\n',
])('finishes on %j repeated up to the limit', unit => {
  expect(readCards(unit.repeat(LIMITS.longTextLength / unit.length)).length).toBeLessThanOrEqual(
    30,
  );
});

test('proposes only storable cards for mutated texts, without the text in their notes', () => {
  const edit = fc.record({
    position: fc.nat(),
    deleteCount: fc.nat(30),
    inserted: fc.oneof(
      fc.string({ unit: 'binary' }),
      fc.constantFrom('\n', '31 Feb ', '24:00', '99/99/99', '+1', ' - '),
    ),
  });
  fc.assert(
    fc.property(fc.constantFrom(...samples), fc.array(edit, { maxLength: 6 }), (sample, edits) => {
      const text = edits.reduce((current, { position, deleteCount, inserted }) => {
        const offset = position % (current.length + 1);
        return current.slice(0, offset) + inserted + current.slice(offset + deleteCount);
      }, sample.text);
      for (const { form } of proposeTextCards(text, context)) {
        const card = {
          ...form,
          ...resolveSchedule(form, []),
          tripId: NIL,
          title: form.title || 'Card',
        };
        expect(cardDeclaration.schema.parse(card).notes).toBe('');
      }
    }),
    { seed: 8, numRuns: 500 },
  );
});
