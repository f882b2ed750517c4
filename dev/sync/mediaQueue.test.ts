import { ApiError } from '@stopfolio/core/api/ApiError';
import { downloadMedia } from '@stopfolio/core/sync/downloadMedia';
import { readOfflineReadiness } from '@stopfolio/core/sync/offlineReadiness';
import { clearRejections, readSyncBacklog } from '@stopfolio/core/sync/syncBacklog';
import { syncRecords } from '@stopfolio/core/sync/syncRecords';
import { createTripFixture } from '../testing/storeFixtures';
import { addCard, addFile, editCard } from './cardFixtures';
import { DAY_MS, setUpTestServer } from './startTestServer';
import { syncWithFault } from './syncWithFault';
import { createSignedInDevices, interceptRequests, syncDevices } from './TestDevice';

const server = setUpTestServer('memory', { accountByteLimit: 100_000 });
let phone;
let tablet;

async function addTicket(tripFields, byteCount) {
  const trip = await createTripFixture(phone.store, tripFields);
  const attachment = await addFile(phone, byteCount);
  const card = await addCard(phone, { tripId: trip.id, attachments: [attachment] });
  return { tripId: trip.id, cardId: card.id, mediaId: attachment.mediaId };
}

beforeEach(async () => {
  [phone, tablet] = await createSignedInDevices(server.origin, 2);
});

test('a trip is not ready while a page or a file is missing', async () => {
  const { tripId } = await addTicket();
  const readReadiness = async () => (await readOfflineReadiness(tablet))[tripId];
  await syncRecords(phone);
  expect(await readSyncBacklog(phone)).toMatchObject({
    pendingRecordCount: 0,
    pendingFileCount: 1,
  });
  await syncWithFault(tablet, { kind: 'lostRequest', requestIndex: 1, pageLength: 1 });
  expect(await readReadiness()).toMatchObject({ isPullIncomplete: true });
  await syncDevices(tablet);
  expect(await readReadiness()).toEqual({
    fileCount: 1,
    storedFileCount: 0,
    isPullIncomplete: false,
  });
  await syncDevices(phone, tablet);
  expect(await readReadiness()).toMatchObject({ fileCount: 1, storedFileCount: 1 });
  expect(tablet.fileStore.files).toEqual(phone.fileStore.files);
});

test('downloads current trips first, then upcoming ones, then past ones', async () => {
  const past = await addTicket({ startDate: '2026-01-01', endDate: '2026-01-05' });
  const upcoming = await addTicket({ startDate: '2027-09-01', endDate: '2027-09-05' });
  const current = await addTicket({ startDate: '2027-04-30', endDate: '2027-05-05' });
  await syncDevices(phone);
  await syncRecords(tablet);
  const requestBytes = jest.spyOn(tablet.api, 'requestBytes');
  await downloadMedia(tablet);
  expect(requestBytes.mock.calls.map(([{ path }]) => path)).toEqual(
    [current, upcoming, past].map(({ mediaId }) => `/media/${mediaId}`),
  );
});

test('uploads a file once, and never one that no record refers to', async () => {
  const { cardId } = await addTicket();
  await addFile(phone);
  const requestJson = jest.spyOn(phone.api, 'requestJson');
  await syncDevices(phone);
  await editCard(phone, cardId, { title: 'Renamed' });
  await syncDevices(phone);
  expect(requestJson.mock.calls.filter(([{ method }]) => method === 'PUT')).toHaveLength(1);
});

test('a file over the account limit stays, is reported and blocks nothing', async () => {
  const large = await addTicket({}, 200_000);
  const small = await addTicket();
  await syncDevices(phone, tablet);
  expect(await tablet.fileStore.listFileIds()).toEqual([small.mediaId]);
  expect(await phone.fileStore.hasFile(large.mediaId)).toBe(true);
  expect(await readSyncBacklog(phone)).toMatchObject({ rejectedCount: 1, isAccountFull: true });
  expect(await readSyncBacklog(tablet)).toMatchObject({ absentFileCount: 1 });
  await clearRejections(phone.store);
  expect(await readSyncBacklog(phone)).toMatchObject({ rejectedCount: 0, pendingFileCount: 1 });
});

test('a full account is not sent every file', async () => {
  await Promise.all([1, 2, 3, 4, 5, 6].map(() => addTicket({}, 200_000)));
  const requestJson = jest.spyOn(phone.api, 'requestJson');
  await syncDevices(phone);
  expect(requestJson.mock.calls.filter(([{ method }]) => method === 'PUT')).toHaveLength(3);
  expect(await readSyncBacklog(phone)).toMatchObject({ rejectedCount: 6 });
});

test('files that the server fails on do not hold up the rest', async () => {
  const tickets = await Promise.all([1, 2, 3, 4, 5].map(() => addTicket()));
  const mediaId = tickets.map(ticket => ticket.mediaId).sort()[4];
  const failingPhone = interceptRequests(phone, ({ method, path }, sendRequest) =>
    method === 'PUT' && !path.endsWith(mediaId)
      ? Promise.reject(new ApiError('rejected', 'server error', { status: 500 }))
      : sendRequest(),
  );
  await expect(syncDevices(failingPhone)).rejects.toThrow('server error');
  expect(await readSyncBacklog(phone)).toMatchObject({ pendingFileCount: 4, rejectedCount: 0 });
});

test('an offline edit brings back a file that the server has swept', async () => {
  const { cardId, mediaId } = await addTicket();
  await syncDevices(phone, tablet);
  await editCard(tablet, cardId, { attachments: [] });
  await tablet.fileStore.deleteFile(mediaId);
  await syncDevices(tablet);
  server.clock.timeMs += 2 * DAY_MS;
  await server.runMaintenance();
  const [ticket] = (await phone.store.getRecord('card', cardId)).data.attachments;
  await editCard(phone, cardId, { attachments: [{ ...ticket, name: 'Still needed.pdf' }] });
  await syncDevices(phone, tablet);
  expect(await tablet.fileStore.hasFile(mediaId)).toBe(true);
});

test('the daily audit replaces a file lost in a restore', async () => {
  const { mediaId } = await addTicket();
  await syncRecords(phone);
  const restoreBackup = await server.createBackup();
  await syncDevices(phone);
  await restoreBackup();
  phone.clock.timeMs += DAY_MS;
  await syncDevices(phone, tablet);
  expect(await tablet.fileStore.hasFile(mediaId)).toBe(true);
});
