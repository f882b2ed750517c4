import { replaceRecoveryCode } from '@stopfolio/core/account/accountActions';
import { recoverAccount, registerAccount, signIn } from '@stopfolio/core/account/joinAccount';
import { fetchFile } from '@stopfolio/core/sync/downloadMedia';
import { findMediaMissingOnServer } from '@stopfolio/core/sync/mediaTransfers';
import { clearRejections, readSyncBacklog } from '@stopfolio/core/sync/syncBacklog';
import { syncRecords } from '@stopfolio/core/sync/syncRecords';
import { cheapCipher } from '../fakes/nodeCipher';
import { createCredentials } from './apiFixtures';
import { addCard, addFile, editCard } from './cardFixtures';
import { failRequest } from './failRequest';
import { DAY_MS, setUpTestServer } from './startTestServer';
import {
  createDevice,
  createSignedInDevices,
  interceptRequests,
  listEnvelopes,
  startDevice,
  syncDevices,
} from './TestDevice';

const server = setUpTestServer('memory');

let credentials;
let phone;
let tablet;

beforeEach(async () => {
  credentials = createCredentials();
  [phone, tablet] = await createSignedInDevices(server.origin, 2, credentials);
});

const flipCharacter = text => text.slice(0, 40) + (text[40] === 'A' ? 'B' : 'A') + text.slice(41);

test.each([
  ['altered', ({ data }) => ({ data: flipCharacter(data) })],
  ['truncated', ({ data }) => ({ data: data.slice(0, -4) })],
  ['cut to its prefix', ({ data }) => ({ data: data.slice(0, 9) })],
  ['swapped with another', (_record, other) => ({ data: other.data })],
  ['marked as deleted', () => ({ deleted: true })],
  ['given a later time', () => ({ updatedAt: '2099-01-01T00:00:00.000Z' })],
  ['replaced by plaintext', () => ({ data: { type: 'other', title: 'Forged' } })],
  ['emptied', () => ({ data: null })],
])('a record that was %s is reported and replaces nothing', async (_name, alterRecord) => {
  const card = await addCard(phone);
  await syncDevices(phone, tablet);
  await editCard(phone, card.id, { title: 'Edited' });
  await addCard(phone);
  await syncDevices(phone);

  await syncRecords(
    interceptRequests(tablet, async (_request, sendRequest) => {
      const page = await sendRequest();
      const [record, other] = page.records;
      return { ...page, records: [{ ...record, ...alterRecord(record, other) }, other] };
    }),
  );
  expect((await tablet.store.listRecords('card')).map(({ data }) => data.title)).toEqual([
    'Museum',
    'Museum',
  ]);
  expect((await readSyncBacklog(tablet)).damagedCount).toBe(1);

  await clearRejections(tablet.store);
  await syncDevices(tablet);
  expect((await tablet.store.getRecord('card', card.id)).data.title).toBe('Edited');
  expect((await readSyncBacklog(tablet)).damagedCount).toBe(0);
});

test.each([
  ['altered', bytes => bytes.map((byte, index) => (index === 50 ? byte ^ 1 : byte))],
  ['truncated', bytes => bytes.subarray(0, -1)],
  ['swapped with another', (_bytes, otherBytes) => otherBytes],
  ['replaced by plaintext', () => new Uint8Array(Buffer.from('%PDF-1.7'))],
])('a file that was %s is reported and not stored', async (_name, alterBytes) => {
  const attachments = [await addFile(phone), await addFile(phone)];
  const [mediaId, otherId] = attachments.map(attachment => attachment.mediaId);
  await addCard(phone, { attachments });
  await syncDevices(phone);

  await syncDevices(
    interceptRequests(tablet, async ({ path }, sendRequest) =>
      path.endsWith(mediaId)
        ? alterBytes(await sendRequest(), await fetchFile(tablet, otherId))
        : sendRequest(),
    ),
  );
  expect(await tablet.fileStore.listFileIds()).toEqual([otherId]);
  expect(await readSyncBacklog(tablet)).toMatchObject({ damagedCount: 1, absentFileCount: 0 });

  await clearRejections(tablet.store);
  await syncDevices(tablet);
  expect(tablet.fileStore.files).toEqual(phone.fileStore.files);
});

test("an edit keeps the file of a newer release's field, and frees a removed one", async () => {
  const [removed, future] = [await addFile(phone), await addFile(phone)];
  const card = await addCard(phone, { attachments: [removed], voiceNoteId: future.mediaId });
  await phone.store.runTransaction(transaction =>
    transaction.storeRemoteRecord(card, { mediaIds: [future.mediaId] }),
  );
  await syncDevices(phone, tablet);
  await editCard(tablet, card.id, { attachments: [] });
  await syncDevices(tablet);

  server.clock.timeMs += 2 * DAY_MS;
  await server.runMaintenance();
  expect([...(await findMediaMissingOnServer(tablet, [removed.mediaId, future.mediaId]))]).toEqual([
    removed.mediaId,
  ]);
});

test('a device with another key than the account asks for a sign-in and keeps its queue', async () => {
  await addCard(phone);
  await phone.account.updateSession({ keyId: 'another' });
  await expect(syncDevices(phone)).rejects.toMatchObject({ status: 409 });
  expect(phone.account.getState().status).toBe('signInRequired');
  expect((await readSyncBacklog(phone)).pendingRecordCount).toBe(1);
});

test('a failed derivation does not read as a wrong password', async () => {
  const device = await createDevice(server.origin, {
    ...cheapCipher,
    runArgon2id: () => Promise.reject(new RangeError('out of memory')),
  });
  await expect(signIn(device, credentials)).rejects.toMatchObject({ code: 'derivationFailed' });
});

describe('the recovery code', () => {
  test('opens the data as typed, signs the others out, and outlasts a lost response', async () => {
    await addCard(phone);
    await syncDevices(phone);
    const recoveryCode = phone.account.getState().unsavedRecoveryCode;
    const recovery = {
      email: credentials.email,
      newPassword: 'a new password',
      recoveryCode: recoveryCode.toLowerCase().replace(/-/g, ' ').replace(/0/g, 'o'),
    };
    const device = await createDevice(server.origin);
    await expect(recoverAccount(failRequest(device, 1, 'response'), recovery)).rejects.toThrow();
    expect(await recoverAccount(device, recovery)).toEqual({ recoveryCode });
    await syncDevices(device);
    expect(await listEnvelopes(device)).toEqual(await listEnvelopes(phone));
    await expect(syncDevices(tablet)).rejects.toMatchObject({ status: 401 });
  });

  test.each([registerAccount, signIn])(
    'of a registration with a lost response is shown after %p',
    async joinAccount => {
      const device = await createDevice(server.origin);
      const { email, password } = createCredentials();
      await expect(
        registerAccount(failRequest(device, 0, 'response'), { email, password }),
      ).rejects.toThrow();
      const { recoveryCode } = await joinAccount(await startDevice(device), { email, password });
      expect(await recoverAccount(device, { email, recoveryCode, newPassword: password })).toEqual({
        recoveryCode,
      });
    },
  );

  test('is marked uncertain by a lost response, and not by a wrong password', async () => {
    const isUncertain = () => Boolean(tablet.account.getState().isRecoveryCodeUncertain);
    await expect(replaceRecoveryCode(tablet, { password: 'wrong' })).rejects.toThrow();
    expect(isUncertain()).toBe(false);
    await expect(
      replaceRecoveryCode(failRequest(tablet, 0, 'response'), credentials),
    ).rejects.toThrow();
    await expect(replaceRecoveryCode(tablet, { password: 'wrong' })).rejects.toThrow();
    expect(isUncertain()).toBe(true);
    await replaceRecoveryCode(tablet, credentials);
    expect(isUncertain()).toBe(false);
  });
});
