import { readTestFiles } from '@stopfolio/dev/bookings/files/readTestFiles';
import {
  buildSampleBarcodeText,
  buildSamplePass,
  TEXT_FILE_SAMPLES,
} from '@stopfolio/dev/bookings/files/textFileSamples';
import { InMemoryFileStore } from '@stopfolio/dev/fakes/InMemoryFileStore';
import { createStoreFixture, createTripFixture } from '@stopfolio/dev/testing/storeFixtures';
import { saveCards } from '../../cards/saveCard';
import { loadPlaceDirectory } from '../../cities/PlaceDirectory';
import { compareCards } from '../../timeline/cardEvents';
import { loadItinerary } from '../../timeline/loadItinerary';
import { addAttachedBarcodes } from './addAttachedBarcodes';
import { addProposals } from './addProposals';
import { getOutcome } from './BookingProposal';
import { getBookedRange, proposeStops } from './proposeStops';
import { storeOriginals } from './storeOriginals';

let store;
let trip;
beforeEach(async () => {
  ({ store } = await createStoreFixture());
  trip = await createTripFixture(store, { startDate: '2027-06-12', endDate: '2027-06-20' });
});

async function reviewFiles(contents, proposals = []) {
  const { cards } = await readTestFiles(contents);
  const bookings = await storeOriginals({ mediaFiles: new InMemoryFileStore() }, cards);
  return addProposals(store, proposals, bookings, null);
}

async function saveFiles(...contents) {
  const proposals = await reviewFiles(contents);
  await saveCards(
    store,
    trip.id,
    proposals.map(({ form, existing }) => ({ form, base: existing?.base })),
  );
  return proposals.map(getOutcome);
}

const readCards = async () =>
  (await loadItinerary(store, trip)).cards.sort(compareCards).map(({ data }) => data);
const buildFlightText = (heading, time = '08:45') =>
  `${heading}\nBooking reference: K7QX2M\nFlight TP574, 15 June 2027\nDeparture Lisbon (LIS) ${time}\nArrival Frankfurt (FRA) 12:55`;
const RETURN_LEG =
  '\n\nFlight TP575, 18 June 2027\nDeparture Frankfurt (FRA) 13:40\nArrival Lisbon (LIS) 15:55';
const CONFIRMATION = buildFlightText('Your flight is confirmed');

test.each(TEXT_FILE_SAMPLES)(
  '$name is attached once, and is then already here',
  async ({ buildBytes }) => {
    const bytes = await buildBytes(1);
    expect([await saveFiles(bytes), await saveFiles(bytes)]).toEqual([['added'], ['unchanged']]);
    const [card, otherCard] = await readCards();
    expect([card.attachments.length > 0, card.notes, otherCard]).toEqual([true, '', undefined]);
  },
);

test('a retimed flight updates its own leg and keeps the user’s edits', async () => {
  await saveFiles(CONFIRMATION + RETURN_LEG);
  const [{ id }] = (await store.listRecords('card')).sort(compareCards);
  await store.runTransaction(transaction =>
    transaction.updateRecord('card', id, { title: 'Out', notes: 'Lounge' }),
  );
  expect(await saveFiles(buildFlightText('Your flight has changed', '07:00'))).toEqual(['updated']);
  expect(await readCards()).toMatchObject([
    { title: 'Out', notes: 'Lounge', startAt: '2027-06-15T07:00', endAt: '2027-06-15T12:55' },
    { startAt: '2027-06-18T13:40' },
  ]);
});

test('a retimed confirmation of the same size as the first is attached too', async () => {
  await saveFiles(CONFIRMATION);
  expect(await saveFiles(CONFIRMATION.replace('08:45', '07:00'))).toEqual(['updated']);
  expect((await readCards())[0].attachments).toHaveLength(2);
});

test('a cancellation keeps the card, and the old confirmation does not revive it', async () => {
  await saveFiles(CONFIRMATION);
  expect(await saveFiles(buildFlightText('Your booking has been cancelled'))).toEqual([
    'cancelled',
  ]);
  expect(await saveFiles(CONFIRMATION)).toEqual(['unchanged']);
  expect(await readCards()).toMatchObject([{ cancelled: true, confirmation: 'K7QX2M' }]);
});

test('the cancellation of another reference leaves the same flight alone', async () => {
  await saveFiles(CONFIRMATION);
  await saveFiles(buildFlightText('Your booking has been cancelled').replace('K7QX2M', 'P4ZZ8R'));
  expect((await readCards()).filter(card => !card.cancelled)).toMatchObject([
    { confirmation: 'K7QX2M' },
  ]);
});

test('a second traveler’s pass overwrites nothing, and a reissued pass replaces its own', async () => {
  await saveFiles(buildSamplePass());
  const [{ id }] = await store.listRecords('card');
  await store.runTransaction(transaction => transaction.updateRecord('card', id, { gate: 'B2' }));
  await saveFiles(buildSamplePass('DUARTE/RUI MR', '14D'));
  expect(await readCards()).toMatchObject([
    { gate: 'B2', travelers: [{ seat: '14C' }, { seat: '14D' }] },
  ]);
  await saveFiles(buildSamplePass('DUARTE/RUI MR', '2A'));
  const [{ travelers, attachments }] = await readCards();
  expect(travelers).toMatchObject([
    { seat: '14C', ticketId: attachments[0].mediaId },
    {
      seat: '2A',
      ticketId: attachments[2].mediaId,
      barcode: { payload: btoa(buildSampleBarcodeText('DUARTE/RUI MR', '2A')) },
    },
  ]);
});

test('a file that arrives during a review joins its booking', async () => {
  expect(await reviewFiles([buildSamplePass()], await reviewFiles([CONFIRMATION]))).toMatchObject([
    { tripId: trip.id, form: { gate: 'S14', endTime: '12:55' } },
  ]);
});

test('a booking outside every trip proposes a trip, with its stop but not its home', async () => {
  const proposals = await reviewFiles([(CONFIRMATION + RETURN_LEG).replaceAll('June', 'August')]);
  const forms = proposals.map(({ form }) => form);
  const range = getBookedRange(forms, '2027-05-20');
  const places = await loadPlaceDirectory();
  const stops = proposeStops(forms, [], range, places);
  expect(proposals).toMatchObject([{ tripId: null }, { tripId: null }]);
  expect(stops).toMatchObject([{ countryCode: 'DE', arrive: '2027-08-15', depart: '2027-08-18' }]);
  expect(
    proposeStops(
      forms,
      stops.map(data => ({ data })),
      range,
      places,
    ),
  ).toEqual([]);
});

test('an attached ticket gives only the barcodes of the card’s own leg', () => {
  const barcodes = ['LIS', 'FRA'].map(originCode => ({
    barcode: { format: 'aztec', payload: btoa(originCode) },
    name: 'Ines Duarte',
    legs: [{ originCode, flightNumber: 'TP1', seat: '3A' }],
  }));
  expect(
    addAttachedBarcodes({ originCode: 'FRA', travelers: [] }, [{ mediaId: 'pdf', barcodes }]),
  ).toMatchObject([{ ticketId: 'pdf', seat: '3A', barcode: barcodes[1].barcode }]);
});
