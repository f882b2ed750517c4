import { existsSync } from 'node:fs';
import { join } from 'node:path';
import { createTestDatabase, runSql } from '../sync/createTestDatabase';
import { spawnDevServer } from './spawnDevServer';
import { TEST_LOGIN } from './testLogin';

let database;

beforeEach(async () => {
  database = await createTestDatabase();
});

afterEach(async () => {
  jest.restoreAllMocks();
  await database.dropDatabase();
});

test('the development server ignores DATABASE_URL', async () => {
  jest.replaceProperty(process, 'env', { ...process.env, DATABASE_URL: database.databaseUrl });
  const server = await spawnDevServer();
  await server.killProcess();

  const sql = "SELECT tablename FROM pg_tables WHERE schemaname = 'public'";
  expect(await runSql(database.databaseUrl, sql)).toEqual([]);
});

test('it creates the test login on DEV_DATABASE_URL and ignores MEDIA_DIRECTORY', async () => {
  const productionDirectory = join(database.mediaDirectory, 'production');
  jest.replaceProperty(process, 'env', { ...process.env, MEDIA_DIRECTORY: productionDirectory });
  const server = await spawnDevServer(database);
  await server.killProcess();

  expect(await runSql(database.databaseUrl, 'SELECT email FROM accounts')).toEqual([
    { email: TEST_LOGIN.email },
  ]);
  expect(existsSync(productionDirectory)).toBe(false);
});
