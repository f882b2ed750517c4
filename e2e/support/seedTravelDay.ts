import { flightStatusSchema } from '@stopfolio/core/flights/flightStatus';
import { getFlightStatusKey } from '@stopfolio/core/flights/flightStatusCache';
import { randomUUID } from 'node:crypto';
import sharp from 'sharp';
import { createTripFixture } from '../../dev/testing/storeFixtures';
import { storeJpeg } from './seedFilledTrip';

/** 08:00 in Paris on the day of the flight that `seedTravelDay` writes. */
export const TRAVEL_DAY_NOW = '2027-06-05T06:00:00Z';

const ALL_BYTES = Buffer.from(Array.from({ length: 256 }, (_, index) => index));

export const TRAVELERS = [
  ['Ana Silva', 'pdf417', 'M1SILVA/ANA           EQ7XK2P CDGLISZZ 0410 156Y014A0001 100'],
  ['Rui Silva', 'aztec', Buffer.concat([Buffer.from('#UT01'), ALL_BYTES, ALL_BYTES])],
  ['Inês Silva', 'qr', Buffer.concat([Buffer.from('Inês 東京 ^FNC1 ^065 '), ALL_BYTES])],
  ['Tiago Silva', 'dataMatrix', ALL_BYTES],
  ['Marta Silva', 'code128', 'ZZ410-014E'],
].map(([name, format, content], index) => ({
  id: randomUUID(),
  name,
  seat: `14${'ABCDE'[index]}`,
  barcode: { format, payload: Buffer.from(content).toString('base64') },
}));

/** Paris, a delayed flight to Lisbon on 5 June, and a night train on the last day. Resolves to the card ids. */
export async function seedTravelDay(store, mediaFiles, travelers = TRAVELERS.slice(0, 2)) {
  const { id: tripId } = await createTripFixture(store);
  const blankImage = sharp({
    create: { width: 600, height: 900, channels: 3, background: '#dde' },
  });
  const image = await storeJpeg(mediaFiles, await blankImage.jpeg().toBuffer());
  const cards = {
    oldHotel: {
      type: 'hotel',
      title: 'Hôtel du Canal',
      confirmation: 'HC-5521',
      address: '4 Quai de Valmy, Paris',
      startAt: '2027-06-01T15:00',
      endAt: '2027-06-05T11:00',
    },
    taxi: {
      type: 'transport',
      transportMode: 'taxi',
      title: 'Airport taxi',
      startAt: '2027-06-05T08:30',
    },
    flight: {
      type: 'flight',
      title: 'Paris → Lisbon',
      flightNumber: 'ZZ410',
      confirmation: 'Q7XK2P',
      origin: 'Paris',
      originCode: 'CDG',
      destination: 'Lisbon',
      destinationCode: 'LIS',
      startAt: '2027-06-05T10:40',
      endAt: '2027-06-05T12:15',
      terminal: '2F',
      gate: 'F21',
      travelers: travelers.map(traveler => ({ ...traveler, ticketId: image.mediaId })),
      attachments: [image],
      notes: 'Check in at https://example.com/checkin?ref=1. Not javascript:alert(1)',
    },
    newHotel: {
      type: 'hotel',
      title: 'Casa do Rio',
      confirmation: 'HX48-20931',
      address: 'Rua Augusta 8, Lisbon',
      startAt: '2027-06-05T15:00',
      endAt: '2027-06-10T11:00',
    },
    restaurant: {
      type: 'restaurant',
      title: 'Dampfschiffrestaurant',
      address: 'Schwarzenbergplatz 12',
      confirmation: 'RESERVATION4471',
      startAt: '2027-06-05T20:00',
    },
    nightTrain: {
      type: 'transport',
      transportMode: 'train',
      title: 'Lisbon → Madrid',
      flightNumber: 'TH 332',
      origin: 'Lisbon',
      destination: 'Madrid',
      startAt: '2027-06-10T21:25',
      endAt: '2027-06-11T08:40',
      gate: '3',
      seat: 'Car 11, berth 42',
      attachments: [image],
    },
  };
  const departure = {
    scheduledAt: cards.flight.startAt,
    expectedAt: '2027-06-05T11:05',
    gate: 'F30',
  };
  return store.runTransaction(transaction => {
    for (const [order, [name, countryCode, timeZone, arrive, depart]] of [
      ['Paris', 'FR', 'Europe/Paris', '2027-06-01', '2027-06-05'],
      ['Lisbon', 'PT', 'Europe/Lisbon', '2027-06-05', '2027-06-10'],
    ].entries()) {
      transaction.createRecord('stop', {
        tripId,
        order,
        name,
        countryCode,
        timeZone,
        arrive,
        depart,
      });
    }
    transaction.setLocalValue(getFlightStatusKey({ number: 'ZZ410', date: '2027-06-05' }), {
      ...flightStatusSchema.parse({ legs: [{ status: 'delayed', departure, arrival: {} }] }),
      checkedAtMs: Date.parse(TRAVEL_DAY_NOW) + 1000,
    });
    return Object.fromEntries(
      Object.entries(cards).map(([name, data]) => [
        name,
        transaction.createRecord('card', { tripId, ...data }).id,
      ]),
    );
  });
}
