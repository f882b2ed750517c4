import { Logger } from '@nestjs/common';
import { createFakeProviders } from '@stopfolio/dev/providers/createFakeProviders';
import { DatabaseProxy } from '@stopfolio/dev/server/DatabaseProxy';
import { DEV_CONFIG } from '@stopfolio/dev/server/devConfig';
import { createAccountFixture, createRecordFixture } from '@stopfolio/dev/sync/apiFixtures';
import { createTestDatabase, runSql } from '@stopfolio/dev/sync/createTestDatabase';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { request } from 'node:http';
import { createApplication } from '../create-application';
import { openPersistence } from './open-persistence';

const TIMEOUT_MS = 3000;
/** More than the pool's connections. */
const REQUEST_COUNT = 15;

let database;
let proxy;
let persistence;
let application;
let account;

const repeatInParallel = action => Promise.all(Array.from({ length: REQUEST_COUNT }, action));

async function stopApplication() {
  await application?.close();
  application = null;
}

beforeAll(async () => {
  jest.spyOn(Logger, 'error').mockImplementation();
  jest.spyOn(Logger.prototype, 'error').mockImplementation();
  database = await createTestDatabase();
});

beforeEach(async () => {
  proxy = new DatabaseProxy(database.databaseUrl);
  persistence = await openPersistence(
    await proxy.startProxy(),
    database.mediaDirectory,
    TIMEOUT_MS,
  );
  application = await createApplication({
    config: DEV_CONFIG,
    clock: { getTimeMs: Date.now },
    lookupProviders: createFakeProviders(),
    persistence,
  });
  await application.listen(0, '127.0.0.1');
  account = await createAccountFixture(await application.getUrl());
});

afterEach(async () => {
  await stopApplication();
  await proxy.stopProxy();
});

afterAll(() => database.dropDatabase());

test('connections lost at BEGIN do not drain the pool', async () => {
  proxy.fault = 'dropOnBegin';
  await repeatInParallel(() => account.agent.get('/sync/pull').expect(503));
  proxy.fault = null;
  await repeatInParallel(() => account.pushRecords([createRecordFixture()]));
  expect((await account.pullRecords()).records).toHaveLength(REQUEST_COUNT);
});

test("another process's changes are reported, also after the listening connection was lost", async () => {
  const peer = await openPersistence(database.databaseUrl, database.mediaDirectory);
  const waitForReport = () => new Promise(resolve => peer.changeChannel.addListener(resolve));
  const reconnection = waitForReport();
  await runSql(
    database.databaseUrl,
    `SELECT pg_terminate_backend(pid) FROM pg_stat_activity
     WHERE datname = current_database() AND query LIKE 'LISTEN%'`,
  );
  expect(await reconnection).toBeNull();
  const report = waitForReport();
  await account.pushRecords([createRecordFixture()]);
  expect(await report).toBe(account.accountId);
  await peer.closeConnections();
});

test('a database that stops answering causes timeouts, then recovery', async () => {
  let responses;
  const transaction = persistence.syncRepository.runTransaction(account.accountId, tables => {
    proxy.fault = 'freeze';
    responses = Promise.all(['/health', '/sync/pull'].map(path => account.agent.get(path)));
    return tables.listMedia();
  });
  await expect(transaction).rejects.toMatchObject({ cause: { message: 'Query read timeout' } });
  expect(await responses).toMatchObject([{ status: 503 }, { status: 503 }]);
  proxy.fault = null;
  // PostgreSQL releases the lost connection's row lock after its idle timeout.
  while ((await account.agent.get('/sync/pull')).status === 503) {
    await account.agent.get('/health');
  }
  expect((await account.pushRecords([createRecordFixture()])).records).toHaveLength(1);
  await account.agent.get('/health').expect(200);
});

test('requests that wait for one account leave the pool to the others', async () => {
  const other = await createAccountFixture(await application.getUrl());
  const runTransaction = action =>
    persistence.syncRepository.runTransaction(account.accountId, action);
  let waitingTransactions;
  await runTransaction(async () => {
    waitingTransactions = repeatInParallel(() => runTransaction(async () => undefined));
    expect((await other.pullRecords()).records).toEqual([]);
  });
  await waitingTransactions;
});

test('shutdown waits for neither an endless request nor a silent database', async () => {
  const upload = request(`${await application.getUrl()}/media/${randomUUID()}`, {
    method: 'PUT',
    headers: { Authorization: `Bearer ${account.accessToken}` },
  });
  upload.on('error', () => undefined).write('partial');
  await once(application.getHttpServer(), 'request');
  proxy.fault = 'freeze';
  const [outcome] = await Promise.all([
    once(upload, 'response').then(
      ([{ statusCode }]) => statusCode,
      ({ code }) => code,
    ),
    stopApplication(),
  ]);
  expect([503, 'ECONNRESET']).toContain(outcome);
});
