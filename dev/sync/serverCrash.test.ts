import { randomUUID } from 'node:crypto';
import { Client } from 'pg';
import { spawnDevServer } from '../server/spawnDevServer';
import {
  createAccountFixture,
  createAgent,
  createCiphertextFixture,
  createRecordFixture,
} from './apiFixtures';
import { createTestDatabase, runSql } from './createTestDatabase';

let database;
let servers = [];

const createRecords = () => Array.from({ length: 100 }, () => createRecordFixture());

async function waitForBlockedQuery() {
  const sql =
    "SELECT 1 FROM pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock'";
  let isBlocked = false;
  while (!isBlocked) {
    isBlocked = (await runSql(database.databaseUrl, sql)).length > 0;
  }
}

beforeAll(async () => {
  database = await createTestDatabase();
  // Both apply the migrations of the empty database at once.
  servers = await Promise.all([spawnDevServer(database), spawnDevServer(database)]);
});

afterAll(async () => {
  await Promise.all(servers.map(server => server.killProcess()));
  await database.dropDatabase();
});

test('killing a server during a push loses nothing acknowledged, and its peer takes over', async () => {
  const account = await createAccountFixture(servers[0].origin);
  const [acknowledged, interrupted] = [createRecords(), createRecords()];
  const [mediaId, bytes] = [randomUUID(), createCiphertextFixture('ticket')];
  const { checkpoint } = await account.pushRecords(acknowledged);
  await account.putMedia(mediaId, bytes).expect(200);

  // Holds the push at its last statement, after it has written the records.
  const blocker = new Client(database.databaseUrl);
  await blocker.connect();
  await blocker.query('BEGIN; LOCK TABLE checkpoints IN SHARE MODE');
  const pushResult = account.pushRecords(interrupted, checkpoint).catch(error => error.code);
  await waitForBlockedQuery();
  await servers[0].killProcess();
  await blocker.end();
  expect(await pushResult).toBe('ECONNRESET');

  const peer = createAgent(servers[1].origin, account.accessToken, account.keyId);
  const pullRecords = async () =>
    (await peer.get('/sync/pull').query({ checkpoint }).expect(200)).body.records;
  expect(await pullRecords()).toMatchObject(acknowledged);
  expect((await peer.get(`/media/${mediaId}`)).body).toEqual(bytes);
  await peer.post('/sync/push').send({ records: interrupted, checkpoint }).expect(200);
  expect(await pullRecords()).toMatchObject([...acknowledged, ...interrupted]);
});
