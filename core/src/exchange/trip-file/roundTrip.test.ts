import { createTripFixture } from '../../../../dev/testing/storeFixtures';
import { createTripFileDevice } from '../../../../dev/testing/TripFileDevice';
import { writeCompleteTrip } from '../../../../dev/testing/writeCompleteTrip';
import fc from 'fast-check';
import { strFromU8, unzipSync, zipSync } from 'fflate';
import { readdirSync, readFileSync } from 'node:fs';
import { EMERGENCY_INFO_ID } from '../../records/emergencyInfoDeclaration';
import { getDeclaration } from '../../records/recordTypes';
import { addScan, listScans } from '../../extraction/receipts/scans/receiptScans';
import { isMediaInTrip } from '../../storage/mediaQueries';
import { appendToBatch, listBatches } from '../incomingBatches';
import { settingsSchema } from '../../settings/settings';
import { deleteRecord } from '../../trash/deleteRecord';
import { selectRestorableSettings } from './selectRestorableSettings';
import { portableSettingsSchema } from './tripFileFormat';

const RELEASE_DIRECTORY = `${__dirname}/../../../../dev/fixtures/trip-files`;

let sender;
let recipient;
let trip;
beforeEach(async () => {
  [sender, recipient] = [await createTripFileDevice(), await createTripFileDevice()];
  trip = await writeCompleteTrip(sender.store, sender.mediaFiles);
});

/** A trip's data, with each record id replaced by a description of the record that it names. */
async function describeTrip(device, tripId) {
  const records = (await device.listEnvelopes()).filter(({ id, data }) =>
    [id, data.tripId].includes(tripId),
  );
  const names = new Map(
    records.map(({ id, type, data }) => [id, `${type} ${data.name ?? data.title}`]),
  );
  return records
    .map(({ type, data }) =>
      JSON.stringify([type, { ...data, copiedAt: null }], (_, value) => names.get(value) ?? value),
    )
    .sort();
}

async function selectDocuments(tripId) {
  const documents = await sender.store.listRecords('document', tripId);
  return { documentChoices: Object.fromEntries(documents.map(({ id }) => [id, true])) };
}

const readArchiveText = bytes =>
  Object.values(unzipSync(bytes))
    .map(entry => strFromU8(entry, true))
    .join('');

describe('a trip file', () => {
  test('keeps every field and every media byte', async () => {
    const { tripIds } = await recipient.importFile(
      await sender.exportTrip(trip.id, await selectDocuments(trip.id)),
    );
    expect(await describeTrip(recipient, tripIds[0])).toEqual(await describeTrip(sender, trip.id));
    expect(recipient.mediaFiles.files.size).toBe(8);
    recipient.mediaFiles.files.forEach((bytes, id) =>
      expect(bytes).toEqual(sender.mediaFiles.files.get(id)),
    );
    expect(await recipient.store.database.queryRows('SELECT * FROM outbox')).toHaveLength(15);
  });

  test('leaves out private documents, their scans and the Emergency Card', async () => {
    const bytes = await sender.exportTrip(trip.id);
    expect(readArchiveText(bytes)).not.toContain('SECRET');
    expect(Object.keys(unzipSync(bytes)).filter(name => name.startsWith('media/'))).toHaveLength(6);
  });

  test('neither exports nor imports a type that is declared for its owner only', async () => {
    const bytes = await sender.exportTrip(trip.id);
    const audience = jest.replaceProperty(getDeclaration('packingItem'), 'audience', 'ownerOnly');
    try {
      expect(readArchiveText(bytes)).toContain('Rain jacket');
      expect(readArchiveText(await sender.exportTrip(trip.id))).not.toContain('Rain jacket');
      await expect(recipient.importFile(bytes)).rejects.toMatchObject({
        code: 'unreadableTripFile',
      });
    } finally {
      audience.restore();
    }
  });

  test('files a ticked passport under the shared trip', async () => {
    await recipient.importFile(await sender.exportTrip(trip.id, await selectDocuments(null)));
    const documents = await recipient.store.listRecords('document', trip.id);
    expect(documents.map(({ data }) => data.kind).sort()).toEqual(['passport', 'receipt']);
  });

  test('leaves out the budget, the packing list and deleted records', async () => {
    const [stop] = (await sender.store.listRecords('stop')).filter(
      ({ data }) => data.name === 'Wrocław',
    );
    await deleteRecord(sender.store, stop);
    const text = readArchiveText(
      await sender.exportTrip(trip.id, { includesBudget: false, includesPacking: false }),
    );
    expect(text).toContain('K7QX2M');
    expect(text).not.toMatch(new RegExp(`Mleczny|"Ben"|Rain jacket|${stop.id}`));
  });

  test('leaves out a receipt without an expense when the budget is left out', async () => {
    await sender.store.runTransaction(async transaction => {
      for (const expense of await sender.store.listRecords('expense')) {
        await transaction.setDeleted(expense, true);
      }
    });
    await recipient.importFile(await sender.exportTrip(trip.id, { includesBudget: false }));
    expect(await recipient.store.listRecords('document')).toEqual([]);
  });

  test('has no cover once that photo has left its card', async () => {
    const hotel = (await sender.store.listRecords('card')).find(
      ({ data }) => data.type === 'hotel',
    );
    const { mediaId } = hotel.data.attachments[0];
    expect(await isMediaInTrip(sender.store, trip.id, mediaId)).toBe(true);
    await sender.store.runTransaction(async transaction => {
      await transaction.updateRecord('trip', trip.id, { coverPhotoId: mediaId });
      await transaction.updateRecord('card', hotel.id, { attachments: [] });
    });
    expect(await isMediaInTrip(sender.store, trip.id, mediaId)).toBe(false);
    await recipient.importFile(await sender.exportTrip(trip.id));
    expect((await recipient.store.getRecord('trip', trip.id)).data.coverPhotoId).toBeNull();
    expect(await recipient.mediaFiles.hasFile(mediaId)).toBe(false);
  });

  test('gets new ids on a collision, with every reference intact and the original untouched', async () => {
    const originalRecords = await sender.listEnvelopes();
    const bytes = await sender.exportTrip(trip.id, await selectDocuments(trip.id));
    expect((await sender.previewFile(bytes)).trips).toMatchObject([
      { outcome: 'copied', stopNames: ['Wrocław', '金沢'] },
    ]);
    const { tripIds } = await sender.importFile(bytes);
    expect(tripIds[0]).not.toBe(trip.id);
    expect(await describeTrip(sender, tripIds[0])).toEqual(await describeTrip(sender, trip.id));
    expect(await sender.listEnvelopes()).toEqual(expect.arrayContaining(originalRecords));
  });

  test('never overwrites a media file that has the same id', async () => {
    await recipient.mediaFiles.writeFile(trip.data.coverPhotoId, Uint8Array.of(1));
    await recipient.importFile(await sender.exportTrip(trip.id));
    const { coverPhotoId } = (await recipient.store.getRecord('trip', trip.id)).data;
    expect(recipient.mediaFiles.files.get(trip.data.coverPhotoId)).toEqual(Uint8Array.of(1));
    expect(recipient.mediaFiles.files.get(coverPhotoId)).toEqual(
      sender.mediaFiles.files.get(trip.data.coverPhotoId),
    );
  });

  test('imports 12 cards and reports the one absent photo', async () => {
    await sender.store.runTransaction(transaction => {
      for (let index = 0; index < 9; index++) {
        transaction.createRecord('card', {
          tripId: trip.id,
          type: 'other',
          title: `Card ${index}`,
        });
      }
    });
    const hotel = (await sender.store.listRecords('card')).find(
      ({ data }) => data.type === 'hotel',
    );
    await sender.mediaFiles.deleteFile(hotel.data.attachments[0].mediaId);
    const bytes = await sender.exportTrip(trip.id);
    expect((await recipient.previewFile(bytes)).missingMedia).toMatchObject([
      { recordTitle: 'Hotel Pod Orłem' },
    ]);
    await recipient.importFile(bytes);
    expect(await recipient.store.listRecords('card')).toHaveLength(12);
  });

  test('still opens after being unpacked and zipped again in a directory', async () => {
    await recipient.importFile(
      zipSync({
        'My trip': unzipSync(await sender.exportTrip(trip.id)),
        '.DS_Store': Uint8Array.of(0),
      }),
    );
    expect(await recipient.store.listRecords('card')).toHaveLength(3);
    expect(recipient.mediaFiles.files.size).toBe(6);
  });

  test('keeps any text, references and fields of a newer release', async () => {
    const cardArbitrary = fc.record({
      title: fc.string({ unit: 'grapheme' }).map(text => `a${text}z`),
      notes: fc.string({
        unit: fc.integer({ min: 0, max: 0xffff }).map(code => String.fromCharCode(code)),
      }),
      lat: fc.option(fc.integer({ min: -9000, max: 9000 }).map(value => value / 100)),
      futureField: fc.array(fc.record({ label: fc.string(), count: fc.integer() })),
      stopIndex: fc.nat(3),
    });
    await fc.assert(
      fc.asyncProperty(fc.array(cardArbitrary), async cards => {
        const { id: tripId } = await createTripFixture(sender.store);
        await sender.store.runTransaction(transaction => {
          const stops = [0, 1, 2].map(order =>
            transaction.createRecord('stop', {
              tripId,
              order,
              name: `Stop ${order}`,
              arrive: '2027-06-01',
              depart: '2027-06-02',
            }),
          );
          cards.forEach(card =>
            transaction.createRecord('card', {
              ...card,
              tripId,
              type: 'other',
              stopId: stops[card.stopIndex]?.id,
            }),
          );
        });
        const bytes = await sender.exportTrip(tripId);
        for (const device of [recipient, sender]) {
          const { tripIds } = await device.importFile(bytes);
          expect(await describeTrip(device, tripIds[0])).toEqual(
            await describeTrip(sender, tripId),
          );
        }
      }),
      { seed: 8, numRuns: 25 },
    );
  });

  test.each(readdirSync(RELEASE_DIRECTORY))(
    '%s, from an earlier release, opens whole',
    async fileName => {
      const bytes = new Uint8Array(readFileSync(`${RELEASE_DIRECTORY}/${fileName}`));
      const entries = Object.entries(unzipSync(bytes));
      const expectedRecords = entries
        .filter(([name]) => name.startsWith('records/'))
        .flatMap(([, content]) =>
          strFromU8(content)
            .trim()
            .split('\n')
            .map(line => JSON.parse(line)),
        )
        .sort((left, right) => (left.id < right.id ? -1 : 1));
      await recipient.importFile(bytes);
      expect(
        await Promise.all(
          expectedRecords.map(({ type, id }) => recipient.store.getRecord(type, id)),
        ),
      ).toMatchObject(expectedRecords);
      expect(recipient.mediaFiles.files).toEqual(
        new Map(
          entries
            .filter(([name]) => name.startsWith('media/'))
            .map(([name, content]) => [name.slice(6, 42), content]),
        ),
      );
    },
  );
});

describe('a backup', () => {
  test('restores a fresh install in full, with deleted records and those of a newer release', async () => {
    const [item] = await sender.store.listRecords('packingItem');
    await deleteRecord(sender.store, item);
    await sender.store.runTransaction(transaction =>
      transaction.importRecord({ ...item, type: 'journalEntry', id: item.versionId }),
    );
    await recipient.importFile(await sender.exportBackup());
    expect(await recipient.listEnvelopes()).toEqual(await sender.listEnvelopes());
    expect(recipient.mediaFiles.files).toEqual(sender.mediaFiles.files);
  });

  test('restores receipts that await review and files without a destination, once', async () => {
    const [{ data }] = await sender.store.listRecords('photo');
    const [image, file] = [trip.id, trip.versionId].map(mediaId => ({ ...data.image, mediaId }));
    for (const { mediaId } of [image, file]) {
      await sender.mediaFiles.writeFile(mediaId, sender.mediaFiles.files.get(data.image.mediaId));
    }
    await addScan(sender.store, trip.id, image);
    await appendToBatch(sender.store, 'batch', [file]);
    const bytes = await sender.exportBackup();
    await recipient.importFile(bytes);
    await recipient.importFile(bytes);
    expect(await listScans(recipient.store)).toMatchObject([{ tripId: trip.id, image }]);
    expect(await listBatches(recipient.store)).toMatchObject([{ attachments: [file] }]);
    expect(recipient.mediaFiles.files).toEqual(sender.mediaFiles.files);
  });

  test('adds nothing that the device has, but brings back a lost photo', async () => {
    const bytes = await sender.exportBackup();
    const expectedRecords = await sender.listEnvelopes();
    await sender.mediaFiles.deleteFile(trip.data.coverPhotoId);
    await sender.importFile(bytes);
    expect(await sender.listEnvelopes()).toEqual(expectedRecords);
    expect(await sender.mediaFiles.hasFile(trip.data.coverPhotoId)).toBe(true);
  });

  test('keeps later edits: a changed trip returns as a copy and the Emergency Card only gains', async () => {
    const bytes = await sender.exportBackup();
    await sender.store.runTransaction(async transaction => {
      await transaction.updateRecord('trip', trip.id, { name: 'Renamed' });
      await transaction.updateRecord('emergencyInfo', EMERGENCY_INFO_ID, {
        allergies: 'Nuts',
        insurer: '',
      });
    });
    await sender.importFile(bytes);
    expect((await sender.store.listRecords('trip')).map(({ data }) => data.name).sort()).toEqual([
      'Renamed',
      'Wrocław to 金沢',
    ]);
    expect(await sender.store.listRecords('emergencyInfo')).toMatchObject([
      { data: { allergies: 'Nuts', insurer: 'Safe Trip' } },
    ]);
  });

  test('restores preferences, but no server address and no setting that the user changed', () => {
    const restored = portableSettingsSchema.parse({
      theme: 'dark',
      serverOrigin: 'https://other.example',
      staysOffline: false,
    });
    const current = settingsSchema.parse({ staysOffline: true });
    expect({ ...current, ...selectRestorableSettings(restored, current) }).toMatchObject({
      theme: 'dark',
      serverOrigin: null,
      staysOffline: true,
    });
  });
});
