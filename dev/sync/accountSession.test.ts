import {
  changePassword,
  confirmAccountExists,
  deleteAccount,
} from '@stopfolio/core/account/accountActions';
import { registerAccount, signIn } from '@stopfolio/core/account/joinAccount';
import { STORAGE_KEYS } from '@stopfolio/core/foundation/adapters/KeyValueStore';
import { EMERGENCY_INFO_ID } from '@stopfolio/core/records/emergencyInfoDeclaration';
import { readSyncBacklog } from '@stopfolio/core/sync/syncBacklog';
import { SyncEngine } from '@stopfolio/core/sync/SyncEngine';
import supertest from 'supertest';
import { SWITCHES_PATH } from '../server/serverSwitches';
import { createInMemoryDatabase } from '../testing/InMemoryDatabase';
import { createAgent, createCredentials } from './apiFixtures';
import { addCard } from './cardFixtures';
import { setUpTestServer } from './startTestServer';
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

const setSwitches = switches =>
  supertest(server.origin).put(SWITCHES_PATH).send(switches).expect(200);

async function restartWithExpiredToken(device) {
  const session = JSON.parse(await device.secretStore.getItem(STORAGE_KEYS.session));
  await device.secretStore.setItem(
    STORAGE_KEYS.session,
    JSON.stringify({ ...session, accessToken: 'expired' }),
  );
  return startDevice(device);
}

beforeEach(async () => {
  await setSwitches({});
  credentials = createCredentials();
  [phone, tablet] = await createSignedInDevices(server.origin, 2, credentials);
});

test("signing in uploads a guest's records", async () => {
  const guest = await createDevice(server.origin);
  await addCard(guest);
  await signIn(guest, { ...credentials, email: ` ${credentials.email.toUpperCase()} ` });
  await syncDevices(guest, tablet);
  expect(await listEnvelopes(tablet)).toHaveLength(1);
});

test('an expired token is renewed, once for concurrent callers', async () => {
  const { api, account } = await restartWithExpiredToken(phone);
  expect(await api.requestJson({ purpose: 'sync', path: '/sync/pull' })).toMatchObject({
    records: [],
  });
  const requestJson = jest.spyOn(api, 'requestJson');
  expect(await Promise.all([1, 2].map(() => account.renewAccessToken()))).toEqual([true, true]);
  expect(requestJson).toHaveBeenCalledTimes(1);
});

test('a revoked session keeps the records and the outbox, offline and online', async () => {
  await addCard(phone);
  await changePassword(tablet, { ...credentials, newPassword: 'a new password' });
  phone = await restartWithExpiredToken(phone);
  for (const switches of [{ isOffline: true }, { refusalStatus: 503, delayMs: 1 }]) {
    await setSwitches(switches);
    await expect(syncDevices(phone)).rejects.toMatchObject({ status: switches.refusalStatus });
    expect(phone.account.getState().status).toBe('signedIn');
  }
  await setSwitches({});
  await expect(syncDevices(phone)).rejects.toMatchObject({ status: 401 });
  phone = await startDevice(phone);
  expect(phone.account.getState()).toEqual({ status: 'signInRequired', email: credentials.email });
  expect(await readSyncBacklog(phone)).toMatchObject({ pendingRecordCount: 1 });
  await signIn(phone, { ...credentials, password: 'a new password' });
  await syncDevices(phone, tablet);
  expect(await listEnvelopes(tablet)).toHaveLength(1);
});

test('registering again on a server that lost the account uploads everything', async () => {
  await addCard(phone);
  await syncDevices(phone);
  await deleteAccount(tablet, credentials);
  await expect(syncDevices(phone)).rejects.toMatchObject({ status: 401 });
  await registerAccount(phone, credentials);
  await signIn(tablet, credentials);
  await syncDevices(phone, tablet);
  expect(await listEnvelopes(tablet)).toHaveLength(1);
});

test("one account's records go to another only with consent", async () => {
  await addCard(phone);
  await phone.account.signOut();
  await phone.account.endedSessions.revokeSessions();
  phone = await startDevice(phone);
  expect([phone.account.getState().status, phone.secretStore.items.size]).toEqual(['guest', 0]);
  const other = createCredentials();
  await expect(registerAccount(phone, other)).rejects.toMatchObject({
    ownerEmail: credentials.email,
  });
  await registerAccount(phone, { ...other, mergesLocalData: true });
  await signIn(tablet, other);
  await syncDevices(phone, tablet);
  expect(await listEnvelopes(tablet)).toHaveLength(1);
});

const saveEmergencyInfo = ({ store }, data) =>
  store.runTransaction(transaction =>
    transaction.createRecord('emergencyInfo', data, EMERGENCY_INFO_ID),
  );

test("one person's medical details never reach another's account", async () => {
  const other = createCredentials();
  const [otherDevice] = await createSignedInDevices(server.origin, 1, other);
  await saveEmergencyInfo(otherDevice, { bloodType: 'O−' });
  await saveEmergencyInfo(tablet, { allergies: 'Penicillin, latex' });
  await saveEmergencyInfo(phone, { allergies: 'Penicillin' });
  await addCard(phone);
  await syncDevices(otherDevice, tablet, phone, tablet, phone);
  expect(await phone.store.listRecords('conflict')).not.toEqual([]);
  await phone.account.signOut();
  await signIn(phone, { ...other, mergesLocalData: true });
  await syncDevices(phone, otherDevice);
  for (const device of [phone, otherDevice]) {
    const envelopes = await listEnvelopes(device);
    expect(envelopes).toMatchObject([{ type: 'card' }, { data: { bloodType: 'O−' } }]);
    expect(JSON.stringify(envelopes)).not.toContain('Penicillin');
  }
});

test('signing in to the same account again keeps an unsynced Emergency Card', async () => {
  await saveEmergencyInfo(phone, { allergies: 'Penicillin' });
  await phone.account.signOut();
  await signIn(phone, credentials);
  await syncDevices(phone, tablet);
  expect(await listEnvelopes(tablet)).toMatchObject([{ data: { allergies: 'Penicillin' } }]);
});

test('an account is confirmed only while the server answers for it', async () => {
  expect(await confirmAccountExists(phone)).toBe(true);
  await setSwitches({ isOffline: true });
  expect(await confirmAccountExists(phone)).toBe(false);
  await setSwitches({});
  await deleteAccount(tablet, credentials);
  expect(await confirmAccountExists(phone)).toBe(false);
});

test('tokens serve neither another server nor a reinstalled app', async () => {
  const moved = await startDevice({ ...phone, origin: 'https://other.example' });
  const reinstalled = await startDevice({ ...phone, database: await createInMemoryDatabase() });
  expect([moved, reinstalled].map(({ account }) => account.getHeaders())).toEqual([{}, {}]);
});

test('a session that ends offline is revoked later, and its key is deleted at once', async () => {
  const { accessToken, keyId, accountKey } = phone.account.requireSession();
  const agent = createAgent(server.origin, accessToken, keyId);
  await setSwitches({ isOffline: true });
  await phone.account.signOut();
  await phone.account.endedSessions.revokeSessions();
  expect([...phone.secretStore.items].join()).not.toContain(accountKey);

  await setSwitches({});
  await agent.get('/sync/pull').expect(200);
  await (await startDevice(phone)).account.endedSessions.revokeSessions();
  await agent.get('/sync/pull').expect(401);
  expect(phone.secretStore.items.size).toBe(0);
});

test('a response that arrives after sign-out is not stored', async () => {
  await addCard(tablet);
  await syncDevices(tablet);
  let signOut;
  const engine = new SyncEngine(
    interceptRequests(phone, async (_request, sendRequest) => {
      const body = await sendRequest();
      signOut = phone.account.signOut();
      return body;
    }),
  );
  engine.startSyncing();
  await engine.syncNow();
  await expect(signOut).resolves.toBeUndefined();
  expect(await listEnvelopes(phone)).toEqual([]);
});

test.each([
  [{ email: '' }, 'email', 'required'],
  [{ email: 'ana@example,com' }, 'email', 'invalidAccountEmail'],
  [{ password: 'short' }, 'password', 'passwordTooShort'],
  [{}, 'email', 'emailTaken'],
])('registration with %j reports %s as %s', async (fields, field, code) => {
  await expect(registerAccount(phone, { ...credentials, ...fields })).rejects.toMatchObject({
    issues: [{ field, code }],
  });
});
