import { Logger } from '@nestjs/common';
import { setUpStubServer } from '@stopfolio/dev/providers/StubServer';
import { createTestDatabase, runSql } from '@stopfolio/dev/sync/createTestDatabase';
import { checkConfiguration } from './check-configuration';

const provider = setUpStubServer();
let database;

async function getLines(environment) {
  const results = await checkConfiguration(environment);
  return Object.fromEntries(
    results.map(({ subject, status, detail }) => [subject, `${status} ${detail}`]),
  );
}

beforeAll(async () => {
  jest.spyOn(Logger.prototype, 'warn').mockImplementation();
  database = await createTestDatabase();
});

afterAll(() => database.dropDatabase());

test('reports what works and what is off, with one request and no migration', async () => {
  provider.setResponse([{ date: '2027-06-01', base: 'EUR', quote: 'USD', rate: 1.1 }]);
  const lines = await getLines({
    DATABASE_URL: database.databaseUrl,
    JWT_SECRET: 'the secret of this test suite, 0123456789',
    MEDIA_DIRECTORY: database.mediaDirectory,
    PRO_FOR_ALL_ACCOUNTS: 'true',
    FRANKFURTER_URL: provider.origin,
  });
  expect(lines).toMatchObject({
    Settings: 'ok anyone can register; every account has Pro',
    Database: expect.stringMatching(/^ok stopfolio_test\w+ on PostgreSQL \d/),
    'Media directory': expect.stringMatching(/^ok .* GB for uploads$/),
    'Exchange rates': 'ok 2 currencies as of 2027-06-01',
    Weather: 'off OPEN_METEO_URL is not set',
  });
  expect(provider.requests).toHaveLength(1);
  const tablesSql = "SELECT FROM pg_tables WHERE schemaname = 'public'";
  expect(await runSql(database.databaseUrl, tablesSql)).toEqual([]);
});

test('names every fault in one run, and no secret', async () => {
  provider.setResponse({ message: 'Forbidden' }, 403);
  const url = `${provider.origin}?key=hunter2`;
  const lines = await getLines({
    DATABASE_URL: database.databaseUrl.replace('stopfolio_test', 'stopfolio_absent'),
    JWT_SECRET: 'hunter2',
    MEDIA_DIRECTORY: __filename,
    PHOTON_URL: url,
    OPEN_METEO_URL: url,
    FRANKFURTER_URL: 'localhost:8080',
    FLIGHT_STATUS_URL: url,
    TILE_URL: `${provider.origin}/{z}/{x}/{y}.png`,
  });
  expect(lines).toMatchObject({
    Settings: expect.stringMatching(/^FAILED .*JWT_SECRET/),
    Database: expect.stringMatching(/^FAILED DATABASE_URL .*stopfolio_absent/),
    'Media directory': expect.stringMatching(/^FAILED MEDIA_DIRECTORY .* is not writable/),
    Addresses: 'FAILED provider (geocoder) answered status (403): check PHOTON_URL',
    'Exchange rates': 'FAILED FRANKFURTER_URL must be an http or https URL',
  });
  expect(provider.requests).toHaveLength(4);
  expect(JSON.stringify(lines)).not.toContain('hunter2');
});
