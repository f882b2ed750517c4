import { EMERGENCY_INFO_ID } from '@stopfolio/core/records/emergencyInfoDeclaration';
import { addScan } from '@stopfolio/core/extraction/receipts/scans/receiptScans';
import { deleteRecord } from '@stopfolio/core/trash/deleteRecord';
import { randomUUID } from 'node:crypto';
import sharp from 'sharp';
import { createSampleReceipt, renderReceipt } from '../../dev/receipts/renderReceipt';
import { writeSampleTrip } from '../../dev/samples/writeSampleTrip';

/** An instant on day 5 of the trip that `seedFilledTrip` writes. */
export const FILLED_TRIP_NOW = '2027-04-05T03:00:00Z';

export async function storeJpeg(mediaFiles, bytes) {
  const { width, height } = await sharp(bytes).metadata();
  const mediaId = randomUUID();
  await mediaFiles.writeFile(mediaId, bytes);
  return {
    mediaId,
    mimeType: 'image/jpeg',
    name: '',
    byteCount: bytes.length,
    width,
    height,
    thumbnailId: null,
  };
}

/** The sample trip, plus a photo, a scan, a passport, emergency info, a tombstone and a conflict. */
export async function seedFilledTrip(store, mediaFiles) {
  const { id: tripId } = await writeSampleTrip(store, '2027-04-01');

  const drawing = `<svg xmlns="http://www.w3.org/2000/svg" width="640" height="480"><path d="M0 0h640v480H0z" fill="#bfdcf0"/><path d="M0 480 260 140l150 190 70-70 160 220z" fill="#4d7c68"/></svg>`;
  const image = await storeJpeg(mediaFiles, await sharp(Buffer.from(drawing)).jpeg().toBuffer());
  const receiptImage = await storeJpeg(
    mediaFiles,
    await renderReceipt(createSampleReceipt([450, 280, 1610]).lines),
  );
  const scan = await addScan(store, tripId, receiptImage);
  const cards = (await store.listRecords('card', tripId)).sort((left, right) =>
    String(left.data.startAt).localeCompare(right.data.startAt),
  );
  const [hotel, flight] = ['hotel', 'flight'].map(type =>
    cards.find(card => card.data.type === type),
  );
  const { passport, umbrella } = await store.runTransaction(async transaction => {
    transaction.createRecord('photo', { tripId, image });
    transaction.createRecord('conflict', { ...flight, data: { ...flight.data, seat: '12C' } });
    const emergencyInfo = {
      contacts: [{ label: 'Home', phone: '+1 213 555 0142' }],
      bloodType: 'O+',
      allergies: 'Penicillin',
      medications: 'Salbutamol',
      insurer: 'Wayfarer Mutual',
      policyNumber: 'WM-204817',
      insurerPhone: '+1 213 555 0188',
    };
    transaction.createRecord('emergencyInfo', emergencyInfo, EMERGENCY_INFO_ID);
    return {
      passport: transaction.createRecord('document', {
        kind: 'passport',
        title: 'My passport',
        number: 'X7741209',
        expiresOn: '2027-06-04',
        pages: [image],
      }),
      umbrella: transaction.createRecord('packingItem', { tripId, name: 'Umbrella' }),
    };
  });
  await deleteRecord(store, umbrella);
  return {
    tripId,
    hotelId: hotel.id,
    flightId: flight.id,
    passportId: passport.id,
    scanId: scan.id,
  };
}
