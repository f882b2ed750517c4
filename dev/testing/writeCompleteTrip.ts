import type { FileStore } from '@stopfolio/core/foundation/adapters/FileStore';
import { EMERGENCY_INFO_ID } from '@stopfolio/core/records/emergencyInfoDeclaration';
import type { Attachment } from '@stopfolio/core/records/attachment';
import type { Trip } from '@stopfolio/core/records/recordTypes';
import type { RecordStore } from '@stopfolio/core/storage/RecordStore';
import { randomUUID } from 'node:crypto';
import sharp from 'sharp';

async function storeImage(
  mediaFiles: FileStore,
  name: string,
  background: string,
): Promise<Attachment> {
  const bytes = new Uint8Array(
    await sharp({ create: { width: 48, height: 64, channels: 3, background } })
      .jpeg()
      .toBuffer(),
  );
  const [mediaId, thumbnailId] = [randomUUID(), randomUUID()];
  await mediaFiles.writeFile(mediaId, bytes);
  await mediaFiles.writeFile(thumbnailId, bytes);
  return {
    mediaId,
    thumbnailId,
    name,
    mimeType: 'image/jpeg',
    byteCount: bytes.length,
    width: 48,
    height: 64,
  };
}

/** Writes a trip that uses every record type and field, a passport for all trips and an Emergency Card. */
export async function writeCompleteTrip(store: RecordStore, mediaFiles: FileStore): Promise<Trip> {
  const cover = await storeImage(mediaFiles, 'cover.jpg', 'teal');
  const voucher = await storeImage(mediaFiles, 'voucher.jpg', 'gold');
  const receiptPage = await storeImage(mediaFiles, 'receipt.jpg', 'ivory');
  const visaPage = await storeImage(mediaFiles, 'visa.jpg', 'navy');
  const passportPage = await storeImage(mediaFiles, 'passport.jpg', 'maroon');
  return store.runTransaction(transaction => {
    const createdAt = '2027-01-05T10:00:00.000Z';
    const trip = transaction.createRecord('trip', {
      name: 'Wrocław to 金沢',
      startDate: '2027-06-01',
      endDate: '2027-06-10',
      homeCurrency: 'EUR',
      coverPhotoId: cover.mediaId,
      createdAt,
    });
    const tripId = trip.id;
    const stop = transaction.createRecord('stop', {
      tripId,
      order: 1,
      name: 'Wrocław',
      countryCode: 'PL',
      lat: 51.1,
      lon: 17.03,
      timeZone: 'Europe/Warsaw',
      arrive: '2027-06-01',
      depart: '2027-06-04',
    });
    transaction.createRecord('stop', {
      tripId,
      order: 2,
      name: '金沢',
      countryCode: 'JP',
      lat: 36.56,
      lon: 136.66,
      timeZone: 'Asia/Tokyo',
      arrive: '2027-06-05',
      depart: '2027-06-10',
    });
    transaction.createRecord('card', {
      tripId,
      stopId: stop.id,
      dayDate: '2027-06-01',
      type: 'hotel',
      title: 'Hotel Pod Orłem',
      confirmation: 'PO-4471',
      phone: '+48 71 555 01 20',
      email: 'desk@orzel.example',
      notes: 'Door code 4417\n"Quiet" room, <b>please</b> 🙂',
      attachments: [voucher],
      travelers: [
        {
          id: randomUUID(),
          name: 'Ana',
          seat: '12',
          ticketId: voucher.mediaId,
          barcode: { format: 'qr', payload: 'UE8tNDQ3MQ==' },
        },
      ],
      price: '1260.00',
      priceCurrency: 'PLN',
      link: 'https://orzel.example/booking',
      cancelBy: '2027-05-30T18:00',
      address: 'Rynek 7, Wrocław',
      localName: 'Hotel Pod Orłem',
      localAddress: 'Rynek 7, 50-106 Wrocław',
      lat: 51.11,
      lon: 17.031,
      startAt: '2027-06-01T15:00',
      startTimeZone: 'Europe/Warsaw',
      endAt: '2027-06-04T11:00',
      endTimeZone: 'Europe/Warsaw',
    });
    transaction.createRecord('card', {
      tripId,
      stopId: stop.id,
      dayDate: '2027-06-04',
      type: 'flight',
      title: 'Flight to Tokyo',
      confirmation: 'K7QX2M',
      flightNumber: 'LO79',
      origin: 'Warsaw',
      originCode: 'WAW',
      destination: 'Tokyo',
      destinationCode: 'NRT',
      terminal: 'A',
      gate: '14',
      seat: '31K',
      startAt: '2027-06-04T22:50',
      startTimeZone: 'Europe/Warsaw',
      endAt: '2027-06-05T18:30',
      endTimeZone: 'Asia/Tokyo',
    });
    transaction.createRecord('card', {
      tripId,
      type: 'transport',
      transportMode: 'train',
      title: 'Rail pass',
      cancelled: true,
    });
    const ana = transaction.createRecord('traveler', { tripId, name: 'Ana', order: 1 });
    const ben = transaction.createRecord('traveler', {
      tripId,
      name: 'Ben',
      order: 2,
      archived: true,
    });
    const receipt = transaction.createRecord('document', {
      tripId,
      kind: 'receipt',
      title: 'Bar Mleczny',
      pages: [receiptPage],
      recognizedText: 'SUMA 86,00',
    });
    transaction.createRecord('expense', {
      tripId,
      amount: '86.00',
      currency: 'PLN',
      rateToHome: '0.2331',
      homeCurrency: 'EUR',
      chargedHomeAmount: '20.31',
      payerId: ana.id,
      splitAmong: [ana.id, ben.id],
      category: 'food',
      date: '2027-06-02',
      merchant: 'Bar Mleczny',
      tax: '6.37',
      tip: '8.00',
      notes: 'Pierogi',
      receiptDocId: receipt.id,
      attachments: [receiptPage],
      createdAt,
    });
    transaction.createRecord('settlementPayment', {
      tripId,
      payerId: ben.id,
      payeeId: ana.id,
      amount: '10.16',
      currency: 'EUR',
      date: '2027-06-03',
    });
    transaction.createRecord('fixedRate', {
      tripId,
      fromCurrency: 'GBP',
      toCurrency: 'EUR',
      rate: '1.17',
    });
    transaction.createRecord('packingItem', {
      tripId,
      category: 'Clothes',
      name: 'Rain jacket',
      packed: true,
      order: 3,
    });
    transaction.createRecord('photo', { tripId, image: cover });
    transaction.createRecord('document', {
      tripId,
      kind: 'visa',
      title: 'Japan visa',
      pages: [visaPage],
      number: 'V-SECRET-1',
      expiresOn: '2027-12-01',
      reminderDaysBefore: 30,
    });
    transaction.createRecord('document', {
      tripId: null,
      kind: 'passport',
      title: 'Ana’s passport',
      pages: [passportPage],
      number: 'P-SECRET-2',
      expiresOn: '2033-02-01',
    });
    transaction.createRecord(
      'emergencyInfo',
      {
        fullName: 'Zofia Nowak',
        birthDate: '1988-03-04',
        contacts: [{ label: 'Mum', phone: '+48 71 555 01 99' }],
        bloodType: 'O+',
        allergies: 'Penicillin',
        medications: 'Inhaler',
        insurer: 'Safe Trip',
        policyNumber: 'I-SECRET-3',
        insurerPhone: '+48 22 555 01 00',
      },
      EMERGENCY_INFO_ID,
    );
    return trip;
  });
}
