import { changePassword } from '@stopfolio/core/account/accountActions';
import { recoverAccount, signIn } from '@stopfolio/core/account/joinAccount';
import { STORAGE_KEYS } from '@stopfolio/core/foundation/adapters/KeyValueStore';
import { restoreDefaults } from '@stopfolio/core/records/recordData';
import { hasCiphertextPrefix } from '@stopfolio/core/sync/ciphertext';
import { createHash } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import supertest from 'supertest';
import { createInMemoryDatabase } from '../testing/InMemoryDatabase';
import { failRequest, LOST_MESSAGE_KINDS } from './failRequest';
import { DAY_MS, startTestServer } from './startTestServer';
import {
  createDevice,
  interceptRequests,
  listEnvelopes,
  startDevice,
  syncDevices,
} from './TestDevice';

const directory = join(__dirname, '../fixtures/servers/1.0.0');
const fixture = JSON.parse(readFileSync(join(directory, 'account.generated.json')));
const { email, password } = fixture;
const credentials = { email, password };
const newPassword = 'a new password';

let server;
let restoreBackup;

async function startServer(config) {
  server = await startTestServer({ directory }, config);
  server.clock.timeMs = fixture.timeMs;
  restoreBackup = await server.createBackup();
}

/** The phone that wrote the fixture, with its session and one unsynced edit, but no files. */
async function startOldPhone() {
  const device = await createDevice(server.origin);
  const database = await createInMemoryDatabase(readFileSync(join(directory, 'phone.sqlite')));
  await database.executeBatch([
    {
      sql: 'UPDATE local_values SET value = replace(value, ?, ?)',
      parameters: [fixture.session.origin, server.origin],
    },
  ]);
  await device.secretStore.setItem(
    STORAGE_KEYS.session,
    JSON.stringify({ ...fixture.session, origin: server.origin }),
  );
  return startDevice({ ...device, database });
}

async function expectNoPlaintext() {
  expect(await server.dumpDatabase()).not.toMatch(/Penicillin|SECRET|Mondays|Museum|tripId|scrypt/);
  const { mediaStorage } = server.persistence;
  const [accountId] = await mediaStorage.listAccountIds();
  const fileNames = await mediaStorage.listFileNames(accountId);
  expect(fileNames).toHaveLength(Object.keys(fixture.fileHashes).length);
  for (const fileName of fileNames) {
    const [bytes] = await (await mediaStorage.openFile(accountId, fileName)).toArray();
    expect(hasCiphertextPrefix(bytes)).toBe(true);
  }
}

/** After a sweep, a new device receives every record and byte, and the server can read none. */
async function expectIntact(accountPassword = password) {
  server.clock.timeMs += 2 * DAY_MS;
  await server.runMaintenance();
  await expectNoPlaintext();
  const device = await createDevice(server.origin);
  expect(await signIn(device, { email, password: accountPassword })).toEqual({});
  await syncDevices(device);
  expect(await listEnvelopes(device)).toMatchObject(
    fixture.records.map(record => ({
      ...record,
      data: restoreDefaults(record.type, record.data),
      changedAt: expect.any(Number),
    })),
  );
  const hashes = [...device.fileStore.files].map(([id, bytes]) => [
    id,
    createHash('sha256').update(bytes).digest('hex'),
  ]);
  expect(Object.fromEntries(hashes)).toEqual(fixture.fileHashes);
  expect(device.account.acceptsPlaintext()).toBe(false);
}

async function expectValidCode(recoveryCode) {
  const device = await createDevice(server.origin);
  expect(await recoverAccount(device, { email, recoveryCode, newPassword })).toEqual({
    recoveryCode,
  });
}

beforeEach(() => startServer());
afterEach(() => server.stopServer());

test('a new device upgrades an account whose only copy is on a full server', async () => {
  await server.stopServer();
  await startServer({ accountByteLimit: 1 });
  const device = await createDevice(server.origin);
  await expect(signIn(device, { email, password: 'wrong' })).rejects.toMatchObject({
    issues: [{ code: 'invalidCredentials' }],
  });
  const result = await signIn(device, { email, password: password.normalize('NFD') });
  expect(result.upgradedBy).toBe('thisDevice');
  await syncDevices(device);
  await expectIntact();

  expect(device.account.getState().isPasswordExposed).toBe(true);
  await changePassword(device, { password, newPassword });
  expect(device.account.getState().isPasswordExposed).toBe(false);
  await expectValidCode(result.recoveryCode);
});

test('the old recovery code upgrades the account once, also if the response is lost', async () => {
  const device = await createDevice(server.origin);
  const recovery = { email, newPassword, recoveryCode: fixture.recoveryCode.toLowerCase() };
  await expect(recoverAccount(failRequest(device, 1, 'response'), recovery)).rejects.toMatchObject({
    kind: 'unreachable',
  });
  const { recoveryCode } = await recoverAccount(device, recovery);
  await syncDevices(device);
  await expectIntact(newPassword);
  expect(device.account.getState().isPasswordExposed).toBe(false);
  await expect(
    recoverAccount(device, { ...recovery, newPassword: 'a third password' }),
  ).rejects.toMatchObject({ issues: [{ code: 'invalidRecoveryCode' }] });
  await expectValidCode(recoveryCode);
});

test('release 1.0.0 is refused, and its queue is sent after the update and a sign-in', async () => {
  const { body } = await supertest(server.origin).post('/auth/refresh').send(fixture.session);
  const oldClient = supertest.agent(server.origin).auth(body.accessToken, { type: 'bearer' });
  await oldClient.post('/sync/push').send({ records: fixture.records }).expect(426);
  await oldClient.get(`/media/${Object.keys(fixture.fileHashes)[0]}`).expect(426);

  const phone = await startOldPhone();
  expect(phone.account.getState()).toEqual({ status: 'signInRequired', email });
  await signIn(phone, credentials);
  const tablet = await createDevice(server.origin);
  await signIn(tablet, credentials);
  await syncDevices(phone, tablet);
  const { id, title } = fixture.unsyncedEdit;
  expect((await tablet.store.getRecord('card', id)).data.title).toBe(title);
  expect(await listEnvelopes(tablet)).toHaveLength(fixture.records.length);
  await expectNoPlaintext();
  await oldClient.get('/account/entitlement').expect(401);
});

test.each(LOST_MESSAGE_KINDS)(
  'survives a restart after the loss of any %s',
  async kind => {
    let requestIndex = 0;
    for (let wasInterrupted = true; wasInterrupted; requestIndex++) {
      let device = await createDevice(server.origin);
      const faultyDevice = failRequest(device, requestIndex, kind);
      wasInterrupted = await signIn(faultyDevice, credentials)
        .then(() => syncDevices(faultyDevice))
        .then(
          () => false,
          error => error.kind === 'unreachable' || Promise.reject(error),
        );

      device = await startDevice(device);
      if (device.account.getState().status !== 'signedIn') {
        await signIn(device, credentials);
      }
      await syncDevices(device);
      await expectIntact();
      await expectValidCode(device.account.getState().unsavedRecoveryCode);
      await server.stopServer();
      await startServer();
    }
    expect(requestIndex).toBeGreaterThan(30);
  },
  300_000,
);

test.each([1, 2])(
  'of two devices, one finishes before the other sends request %i',
  async requestIndex => {
    const [first, second] = [await createDevice(server.origin), await createDevice(server.origin)];
    let requestCount = 0;
    const delayedSecond = interceptRequests(second, async (_request, sendRequest) => {
      if (requestCount++ === requestIndex) {
        await signIn(first, credentials);
      }
      return sendRequest();
    });
    expect(await signIn(delayedSecond, credentials)).toEqual({ upgradedBy: 'otherDevice' });
    await Promise.all([syncDevices(first), syncDevices(second)]);
    await expectIntact();
    await expectValidCode(first.account.getState().unsavedRecoveryCode);
  },
);

test('after the restore of a backup from before the upgrade, it is repeated', async () => {
  const device = await createDevice(server.origin);
  await signIn(device, credentials);
  await syncDevices(device);
  await restoreBackup();

  await expect(syncDevices(device)).rejects.toMatchObject({ status: 401 });
  expect(device.account.getState().status).toBe('signInRequired');
  expect((await signIn(device, credentials)).upgradedBy).toBe('thisDevice');
  await syncDevices(device);
  // The files of the first upgrade are swept once their modification time is a day old.
  jest.spyOn(server.persistence.mediaStorage, 'getWriteTimeMs').mockResolvedValue(0);
  await expectIntact();
});

test('after the restore of a backup from the middle of the upgrade, the device finishes it', async () => {
  const device = await createDevice(server.origin);
  await signIn(device, credentials);
  restoreBackup = await server.createBackup();
  await syncDevices(device);
  await restoreBackup();
  await syncDevices(device);
  jest.spyOn(server.persistence.mediaStorage, 'getWriteTimeMs').mockResolvedValue(0);
  await expectIntact();
});
