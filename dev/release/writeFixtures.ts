// Writes this release's local database, trip files and server to dev/fixtures, so that every later
// release is tested against them. It fails when the release already has fixtures.

import { registerAccount, signIn } from '@stopfolio/core/account/joinAccount';
import { execFileSync } from 'node:child_process';
import { createHash } from 'node:crypto';
import { cpSync, mkdirSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { version } from '../package.json';
import { nodeCipher } from '../fakes/nodeCipher';
import { addCard, addFile, editCard } from '../sync/cardFixtures';
import { startTestServer } from '../sync/startTestServer';
import { createDevice, listEnvelopes, syncDevices, type TestDevice } from '../sync/TestDevice';
import { TripFileDevice } from '../testing/TripFileDevice';
import { writeCompleteTrip } from '../testing/writeCompleteTrip';

const CREDENTIALS = { email: 'zofia@example.com', password: 'zażółć gęślą jaźń' };
/** Comments, psql commands and session settings, which differ between PostgreSQL versions. */
const DUMP_NOISE_PATTERN = /^(?:--|\\|SET |SELECT pg_catalog\.set_config).*\n|^\n/gm;

function getFixturePath(path: string): string {
  return join(__dirname, '../fixtures', path);
}

function writeJson(path: string, value: unknown): void {
  writeFileSync(getFixturePath(path), `${JSON.stringify(value)}\n`);
}

async function writeTripFiles({ store, fileStore }: TestDevice, tripId: string): Promise<void> {
  const device = new TripFileDevice(store, fileStore);
  const files = { trip: await device.exportTrip(tripId), backup: await device.exportBackup() };
  for (const [scope, bytes] of Object.entries(files)) {
    writeFileSync(getFixturePath(`trip-files/${scope}-${version}.stopfolio`), bytes);
  }
}

/** Adds a tombstone and a conflict. */
async function editOnBoth(phone: TestDevice, tablet: TestDevice, tripId: string): Promise<void> {
  const card = await addCard(phone, { tripId });
  const deletedCard = await addCard(phone, { tripId, attachments: [await addFile(phone)] });
  await phone.store.runTransaction(transaction => transaction.setDeleted(deletedCard, true));
  await syncDevices(phone, tablet);
  await editCard(tablet, card.id, { notes: 'Closed on Mondays' });
  phone.clock.timeMs += 60_000;
  await editCard(phone, card.id, { notes: 'Free on Tuesdays' });
  await syncDevices(tablet, phone, tablet, phone);
}

async function writeFixtures(): Promise<void> {
  mkdirSync(getFixturePath(`servers/${version}`));
  const server = await startTestServer('PostgreSQL');
  const phone = await createDevice(server.origin, nodeCipher);
  const tablet = await createDevice(server.origin, nodeCipher);
  const { recoveryCode } = await registerAccount(phone, CREDENTIALS);
  await signIn(tablet, CREDENTIALS);
  const trip = await writeCompleteTrip(phone.store, phone.fileStore);
  await writeTripFiles(phone, trip.id);
  await editOnBoth(phone, tablet, trip.id);

  const records = await listEnvelopes(phone);
  const files = [...phone.fileStore.files];
  writeFileSync(getFixturePath(`databases/${version}.sqlite`), phone.database.exportFileBytes());
  writeJson(`databases/${version}.generated.json`, {
    records,
    outboxCount: 0,
    mediaIds: files.map(([id]) => id).sort(),
    localValues: Object.fromEntries(await phone.store.listLocalValues('')),
  });

  const { databaseUrl, mediaDirectory } = server.database!;
  const dump = execFileSync('pg_dump', ['--inserts', '--no-owner', '--no-privileges', databaseUrl]);
  writeFileSync(
    getFixturePath(`servers/${version}/database.sql`),
    dump.toString().replace(DUMP_NOISE_PATTERN, ''),
  );
  cpSync(mediaDirectory, getFixturePath(`servers/${version}/media`), { recursive: true });
  writeJson(`servers/${version}/account.generated.json`, {
    ...CREDENTIALS,
    recoveryCode,
    timeMs: server.clock.timeMs,
    fileHashes: Object.fromEntries(
      files.map(([id, bytes]) => [id, createHash('sha256').update(bytes).digest('hex')]),
    ),
    records,
  });
  await server.stopServer();
}

void writeFixtures();
