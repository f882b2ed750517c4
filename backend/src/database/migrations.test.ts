import { createTestDatabase, runSql } from '@stopfolio/dev/sync/createTestDatabase';
import { DAY_MS } from '@stopfolio/dev/sync/startTestServer';
import { drizzle } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import { randomUUID } from 'node:crypto';
import { cpSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { MIGRATIONS_DIRECTORY, runWithConnection } from './connect-database';
import { openPersistence } from './open-persistence';

const NOW_MS = Date.now();

/** Each entitlement of 1.0.0 is `[source, pro, days until its expiry, days since its check]`. */
const CASES = [
  ['a grant with no end', [['operator', true, null, 0]], [null]],
  ['a dated grant', [['operator', true, 900, 0]], [900]],
  ['a revoked grant', [['operator', false, null, 0]], []],
  ['a yearly subscription', [['phone', true, 300, 1]], [30]],
  [
    'a subscription near its end',
    [
      ['phone', true, 5, 1],
      ['tablet', false, null, 0],
    ],
    [5],
  ],
  ['a Google Play report', [['phone', true, null, 35]], [10]],
  ['a report until the year 9999', [['phone', true, 2_900_000, 0]], []],
  [
    'a report beside an endless grant',
    [
      ['operator', true, null, 0],
      ['phone', true, 9, 0],
    ],
    [null],
  ],
  [
    'a report beside an expired grant',
    [
      ['operator', true, -3, 9],
      ['phone', true, 9, 0],
    ],
    [9],
  ],
].map(row => [...row, randomUUID()]);
const ACCOUNT_ID = CASES[0].at(-1);

let database;
let persistence;

/** Applies only the migration of release 1.0.0. */
async function createReleasedSchema() {
  const migrationsFolder = join(database.mediaDirectory, 'migrations');
  cpSync(MIGRATIONS_DIRECTORY, migrationsFolder, { recursive: true });
  const journalPath = join(migrationsFolder, 'meta/_journal.json');
  const journal = JSON.parse(readFileSync(journalPath));
  writeFileSync(journalPath, JSON.stringify({ ...journal, entries: journal.entries.slice(0, 1) }));
  await runWithConnection(database.databaseUrl, client =>
    migrate(drizzle(client), { migrationsFolder }),
  );
}

beforeAll(async () => {
  database = await createTestDatabase();
  await createReleasedSchema();
  const accountRows = CASES.flatMap(([, entitlements, , id]) => [
    `accounts VALUES ('${id}', '${id}@example.com', 'scrypt$256$salt$key', 'code', 7, 0, 5002)`,
    ...entitlements.map(
      ([source, pro, dayCount, age]) =>
        `entitlements VALUES ('${id}', '${source}', ${pro}, ${dayCount && NOW_MS + dayCount * DAY_MS}, ${NOW_MS - age * DAY_MS})`,
    ),
  ]);
  const rows = [
    ...accountRows,
    `records VALUES ('${ACCOUNT_ID}', '${randomUUID()}', 7, false, 'card', '{}')`,
    `versions VALUES ('${ACCOUNT_ID}', '${randomUUID()}'), ('${ACCOUNT_ID}', '${randomUUID()}')`,
    `checkpoints VALUES ('${ACCOUNT_ID}', 7)`,
    `media VALUES ('${ACCOUNT_ID}', '${randomUUID()}', '${randomUUID()}', 5000, 7)`,
  ];
  await runSql(database.databaseUrl, rows.map(row => `INSERT INTO ${row}`).join(';'));
  persistence = await openPersistence(database.databaseUrl, database.mediaDirectory);
});

afterAll(async () => {
  await persistence.closeConnections();
  await database.dropDatabase();
});

test.each(CASES)(
  'upgrades %s of 1.0.0',
  async (_name, _entitlements, expectedDayCounts, accountId) => {
    const expiries = await persistence.entitlementRepository.listExpiries(accountId);
    expect(
      expiries.map(expiresAt => expiresAt && Math.round((expiresAt - NOW_MS) / DAY_MS)),
    ).toEqual(expectedDayCounts);
  },
);

test("keeps a 1.0.0 account's records and files, and counts its logs", async () => {
  await persistence.syncRepository.runTransaction(ACCOUNT_ID, async transaction => {
    const page = await transaction.readRecordPage(0, { recordCount: 10, byteCount: 100 });
    expect(page.joinedJson).toBe('{}');
    expect(await transaction.listMedia()).toMatchObject([{ byteCount: 5000 }]);
    expect(transaction.state).toMatchObject({ checkpoint: 7, byteCount: 2 + 8192 + 3 * 128 });
  });
});
