import { randomUUID } from 'node:crypto';
import { createCardFixture } from '../../../dev/testing/cardFixtures';
import { joinSeats, listTickets } from './listTickets';

const [photo, pdf] = ['image/png', 'application/pdf'].map(mimeType => ({
  mediaId: randomUUID(),
  mimeType,
  name: mimeType.slice(-3),
  byteCount: 1,
}));
const barcode = { format: 'qr', payload: 'QQ==' };

const createCard = (type, travelers) =>
  createCardFixture({
    type,
    attachments: [photo, pdf],
    travelers: travelers.map((fields, index) => ({
      id: randomUUID(),
      name: 'AB'[index],
      ...fields,
    })),
  }).data;

test.each([
  ['no travelers', 'flight', [], ['png', 'pdf']],
  ['a hotel, whose photos are no ticket', 'hotel', [], ['pdf']],
  ['a hotel with a chosen photo', 'hotel', [{ ticketId: photo.mediaId }], ['A png']],
  ['a contact', 'contact', [], []],
  [
    'a barcode each',
    'flight',
    [{ barcode, ticketId: pdf.mediaId }, { barcode }],
    ['A qr pdf', 'B qr'],
  ],
  [
    'one file for two',
    'other',
    [{ ticketId: pdf.mediaId }, { ticketId: pdf.mediaId }],
    ['A B pdf'],
  ],
  ['a traveler without a ticket', 'flight', [{}, { ticketId: pdf.mediaId }], ['B pdf', 'png']],
  ['a removed file', 'flight', [{ ticketId: randomUUID() }], ['png', 'pdf']],
])('lists the tickets for %s', (_, type, travelers, expectedTickets) => {
  const descriptions = listTickets(createCard(type, travelers)).map(ticket =>
    [...ticket.travelers.map(({ name }) => name), ticket.barcode?.format, ticket.attachment?.name]
      .filter(Boolean)
      .join(' '),
  );
  expect(descriptions).toEqual(expectedTickets);
});

test('joins each seat once', () => {
  expect(joinSeats({ seat: '14A', travelers: [{ seat: '14A' }, { seat: '14B' }] })).toBe(
    '14A, 14B',
  );
  expect(joinSeats({ seat: '', travelers: [{ seat: 'Car 2, 41' }, { seat: 'Car 2, 42' }] })).toBe(
    'Car 2, 41; Car 2, 42',
  );
});
