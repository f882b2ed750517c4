import { createTripFixture } from '../../../../dev/testing/storeFixtures';
import { createTripFileDevice } from '../../../../dev/testing/TripFileDevice';
import { writeCompleteTrip } from '../../../../dev/testing/writeCompleteTrip';
import fc from 'fast-check';
import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';
import { LIMITS } from '../../foundation/limits';
import { wrapBytes } from '../../media/wrapBytes';
import { TripFileError } from './TripFileError';
import { listZipEntries, readZipEntry } from './zip/readZip';
import { ZipWriter } from './zip/ZipWriter';

const RECORD_COUNT = 14;

let validBytes;
let coverEntryName;
let device;
beforeAll(async () => {
  const sender = await createTripFileDevice();
  const trip = await writeCompleteTrip(sender.store, sender.mediaFiles);
  validBytes = await sender.exportTrip(trip.id);
  coverEntryName = `media/${trip.data.coverPhotoId}.jpeg`;
});
beforeEach(async () => {
  device = await createTripFileDevice();
});

const replaceEntries = entries => zipSync({ ...unzipSync(validBytes), ...entries });
const readEntry = name => strFromU8(unzipSync(validBytes)[name]);
const editManifest = patch =>
  replaceEntries({
    'manifest.json': strToU8(
      JSON.stringify({ ...JSON.parse(readEntry('manifest.json')), ...patch }),
    ),
  });

function editRecord(type, edit) {
  const records = readEntry('records/1.jsonl')
    .trim()
    .split('\n')
    .map(line => JSON.parse(line));
  edit(
    records.find(record => record.type === type),
    records,
  );
  return replaceEntries({
    'records/1.jsonl': strToU8(records.map(record => JSON.stringify(record)).join('\n')),
  });
}

/** Overwrites the unpacked size that the central directory declares for an entry. */
function declareSize(bytes, entryName, size) {
  const buffer = Buffer.from(bytes);
  buffer.writeUInt32LE(size, buffer.lastIndexOf(entryName) - 22);
  return new Uint8Array(buffer);
}

function createOversizedJpeg() {
  const buffer = Buffer.from(unzipSync(validBytes)[coverEntryName]);
  buffer.writeUInt32BE(0x40004000, buffer.indexOf(Buffer.of(0xff, 0xc0)) + 5);
  return new Uint8Array(buffer);
}

async function expectEmptyDevice() {
  expect(await device.listEnvelopes()).toEqual([]);
  expect(await device.mediaFiles.listFileIds()).toEqual([]);
}

async function expectAllOrNothing(bytes) {
  device = await createTripFileDevice();
  const error = await device.importFile(bytes).then(
    () => null,
    failure => failure,
  );
  if (error) {
    expect(error).toBeInstanceOf(TripFileError);
    await expectEmptyDevice();
  } else {
    expect(await device.listEnvelopes()).toHaveLength(RECORD_COUNT);
  }
}

test.each([
  ['an empty file', 'unreadableTripFile', () => new Uint8Array()],
  ['a text file', 'unreadableTripFile', () => strToU8('Dear Sam, here is the plan.')],
  ['another ZIP file', 'unreadableTripFile', () => zipSync({ 'a.txt': strToU8('a') })],
  ['a truncated file', 'unreadableTripFile', () => validBytes.subarray(0, -1)],
  [
    'millions of empty objects',
    'tooMuchText',
    () =>
      editRecord('card', (_, records) =>
        records.forEach(({ data }) => (data.extra = Array(330_000).fill({}))),
      ),
  ],
  ['900 MB of notes', 'tooMuchText', () => declareSize(validBytes, 'records/1.jsonl', 9e8)],
  [
    'a missing record',
    'unreadableTripFile',
    () => editRecord('card', (_, records) => records.pop()),
  ],
  [
    'an invalid record',
    'unreadableTripFile',
    () => editRecord('card', card => (card.data.startAt = 'noon')),
  ],
  [
    'a repeated id',
    'unreadableTripFile',
    () => editRecord('card', card => (card.id = card.data.tripId)),
  ],
  [
    'a trip of a thousand years',
    'unreadableTripFile',
    () => editRecord('trip', trip => (trip.data.endDate = '3027-01-01')),
  ],
  [
    'a media id that is a path',
    'unreadableTripFile',
    () => editRecord('photo', photo => (photo.data.image.mediaId = '../../stopfolio.db')),
  ],
  [
    'deeply nested data',
    'unreadableTripFile',
    () =>
      editRecord('card', card => (card.data.extra = JSON.parse('['.repeat(500) + ']'.repeat(500)))),
  ],
  [
    'an entry that inflates past its declared size',
    'unreadableTripFile',
    () => declareSize(validBytes, 'records/1.jsonl', 100),
  ],
  ['a newer version', 'newerTripFile', () => editManifest({ version: 99, scope: 'galaxy' })],
  [
    'a record type of a newer release',
    'newerTripFile',
    () => editRecord('photo', photo => (photo.type = 'video')),
  ],
  [
    'too many records',
    'tooManyRecords',
    () => editManifest({ recordCount: LIMITS.tripFileRecordCount + 1 }),
  ],
  [
    'more than 1 GB',
    'tripFileTooLarge',
    () => declareSize(validBytes, coverEntryName, LIMITS.tripFileByteCount),
  ],
  [
    'a media file over 25 MB',
    'tripFileEntryTooLarge',
    () => declareSize(validBytes, coverEntryName, LIMITS.mediaByteCount + 1),
  ],
  [
    'an image over 50 megapixels',
    'tripFileImageTooLarge',
    () => replaceEntries({ [coverEntryName]: createOversizedJpeg() }),
  ],
])('refuses %s with %s and writes nothing', async (_, code, createBytes) => {
  await expect(device.importFile(createBytes())).rejects.toMatchObject({ code });
  await expectEmptyDevice();
});

test.each([
  [
    'has a changed byte',
    () => {
      const changedIndex = Buffer.from(validBytes).indexOf(coverEntryName) + 200;
      return validBytes.map((byte, index) => (index === changedIndex ? ~byte : byte));
    },
  ],
  [
    'inflates past its declared size',
    () =>
      declareSize(replaceEntries({ [coverEntryName]: new Uint8Array(5e6) }), coverEntryName, 100),
  ],
])('names a photo that %s, and imports the rest', async (_, createBytes) => {
  const { damagedMedia } = await device.importFile(createBytes());
  expect(damagedMedia).toMatchObject([{ fileName: 'cover.jpg' }]);
  expect(await device.listEnvelopes()).toHaveLength(RECORD_COUNT);
  expect(await device.mediaFiles.listFileIds()).toHaveLength(5);
});

test('refuses a record that would join a trip on the device', async () => {
  const ownTrip = await createTripFixture(device.store);
  await expect(
    device.importFile(editRecord('card', card => (card.data.tripId = ownTrip.id))),
  ).rejects.toMatchObject({ code: 'unreadableTripFile' });
  expect(await device.listEnvelopes()).toEqual([ownTrip]);
});

test('stores no entry under its name, and no media that is not an image or a PDF', async () => {
  const page = strToU8('<script>alert(1)</script>');
  const result = await device.importFile(
    replaceEntries({
      '../../index.html': page,
      'media/../../a.jpeg': page,
      [coverEntryName]: page,
    }),
  );
  expect(result.damagedMedia).toHaveLength(1);
  expect(await device.mediaFiles.listFileIds()).toEqual(
    Array(5).fill(expect.stringMatching(/^[\da-f-]{36}$/)),
  );
});

test.each([
  ['the database', () => jest.spyOn(device.store.database, 'executeBatch')],
  ['the media directory', () => jest.spyOn(device.mediaFiles, 'writeFile')],
])(
  'leaves nothing behind when %s is full, and succeeds on the next attempt',
  async (_, createSpy) => {
    createSpy().mockRejectedValueOnce(new Error('disk is full'));
    await expect(device.importFile(validBytes)).rejects.toThrow('disk is full');
    await expectEmptyDevice();
    await device.importFile(validBytes);
    expect(await device.listEnvelopes()).toHaveLength(RECORD_COUNT);
  },
);

test('imports all or nothing of a file with changed, inserted or missing bytes', async () => {
  const mutation = fc.record({
    position: fc.nat(),
    deleteCount: fc.constantFrom(0, 1, 1, 4, 9999),
    inserted: fc.uint8Array({ maxLength: 4 }),
    keepsLength: fc.boolean(),
  });
  await fc.assert(
    fc.asyncProperty(fc.noBias(mutation), ({ position, deleteCount, inserted, keepsLength }) => {
      const bytes = [...validBytes];
      bytes.splice(
        position % bytes.length,
        keepsLength ? inserted.length : deleteCount,
        ...inserted,
      );
      return expectAllOrNothing(Uint8Array.from(bytes));
    }),
    { seed: 8, numRuns: 300 },
  );
});

test('imports all or nothing of a well-formed archive with any value in any field', async () => {
  await fc.assert(
    fc.asyncProperty(
      fc.constantFrom('trip', 'stop', 'card', 'expense', 'document', 'photo'),
      fc.boolean(),
      fc.nat(),
      fc.jsonValue(),
      (type, isEnvelope, fieldIndex, value) =>
        expectAllOrNothing(
          editRecord(type, record => {
            const target = isEnvelope ? record : record.data;
            target[Object.keys(target)[fieldIndex % Object.keys(target).length]] = value;
          }),
        ),
    ),
    { seed: 8, numRuns: 150 },
  );
});

test('writes and reads ZIP64 past 65,535 entries', async () => {
  const chunks = [];
  const writer = new ZipWriter(async chunk => void chunks.push(chunk));
  for (let index = 0; index < 66_000; index++) {
    await writer.addEntry(String(index), Uint8Array.of(index), 'stored');
  }
  await writer.finishArchive();
  const bytes = new Uint8Array(Buffer.concat(chunks));
  const file = wrapBytes('archive', bytes);
  const lastEntry = (await listZipEntries(file))[65_999];
  expect(await readZipEntry(file, lastEntry)).toEqual(Uint8Array.of(65_999));
  expect(unzipSync(bytes, { filter: ({ name }) => name === '65999' })).toEqual({
    65999: Uint8Array.of(65_999),
  });
});
