import { STORAGE_KEYS } from '@stopfolio/core/foundation/adapters/KeyValueStore';
import { hasCiphertextPrefix } from '@stopfolio/core/sync/ciphertext';
import { spawnDevServer } from '@stopfolio/dev/server/spawnDevServer';
import { createTestDatabase, restoreFixture } from '@stopfolio/dev/sync/createTestDatabase';
import { writeCompleteTrip } from '@stopfolio/dev/testing/writeCompleteTrip';
import { execFileSync } from 'node:child_process';
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { WEB_DIRECTORY } from '../dev/browser/seedBrowserStorage';
import {
  registerAccount,
  saveRecoveryCode,
  signIn,
  submitSignIn,
  waitUntilSynced,
} from './support/account';
import { createTrip, getVisibleText, pressButton } from './support/actions';
import { readStoredMedia } from './support/files';
import { expect, test } from './support/fixtures';

const expectText = (page, text) => expect(getVisibleText(page, text)).toBeVisible();
const FIXTURE_DIRECTORY = join(__dirname, '../dev/fixtures/servers/1.0.0');
const PRIVATE_TEXTS = [
  'Wrocław',
  '金沢',
  'Door code',
  'K7QX2M',
  'P-SECRET-2',
  'passport',
  'Penicillin',
  'Inhaler',
];
/** The start of a JPEG file. */
const FILE_SIGNATURE = Buffer.from('ffd8ffdb0043', 'hex');

let database;
let server;

test.beforeEach(async () => {
  database = await createTestDatabase();
});
test.afterEach(async () => {
  await server.killProcess();
  await database.dropDatabase();
});

function readServerStorage() {
  const files = readdirSync(database.mediaDirectory, { recursive: true, withFileTypes: true })
    .filter(entry => entry.isFile())
    .map(entry => readFileSync(join(entry.parentPath, entry.name)));
  expect(files.length).toBeGreaterThanOrEqual(10);
  return Buffer.concat([execFileSync('pg_dump', [database.databaseUrl]), ...files]);
}

/** Each secret is sought as it is, percent-encoded, and in Base64 at each of its three alignments. */
function findSecrets(haystack, secrets) {
  return secrets.filter(secret => {
    const bytes = Buffer.from(secret);
    const base64Forms = [0, 1, 2]
      .map(offset =>
        bytes.subarray(offset, bytes.length - ((bytes.length - offset) % 3)).toString('base64'),
      )
      .filter(form => form.length >= 8);
    return [bytes, encodeURIComponent(secret), ...base64Forms].some(form =>
      haystack.includes(form),
    );
  });
}

test('the server receives and stores no text, file or secret that it can read', async ({
  openDevice,
}) => {
  server = await spawnDevServer({ ...database, webDirectory: WEB_DIRECTORY });
  const seedStorage = async (store, mediaFiles) =>
    void (await writeCompleteTrip(store, mediaFiles));
  const settings = { disabledPurposes: ['placeSearch'] };
  const devices = [
    await openDevice({ seedStorage, settings }, server.origin),
    await openDevice({ settings }, server.origin),
  ];
  const requests = [];
  for (const { context } of devices) {
    context.on('request', request => {
      if (request.resourceType() === 'xhr') {
        requests.push(
          Buffer.from(request.url() + JSON.stringify(request.headers())),
          request.postDataBuffer() ?? Buffer.alloc(0),
        );
      }
    });
  }
  const [first, second] = devices.map(device => device.page);
  const account = await registerAccount(first);
  await signIn(second, account);

  const files = await readStoredMedia(second);
  expect(new Set(files)).toEqual(new Set(await readStoredMedia(first)));
  expect(findSecrets(files[0], [FILE_SIGNATURE])).toHaveLength(1);
  await pressButton(second, 'Emergency');
  await expectText(second, 'Penicillin');

  // The second device's pull is waiting, so this needs no poll.
  await second.goto('/');
  await second.waitForRequest(/waitMs/);
  await first.goto('/');
  await createTrip(first, 'Lisbon weekend', '2030-03-01', '2030-03-03');
  await expectText(second, 'Lisbon weekend');

  const { accountKey } = JSON.parse(
    await first.evaluate(key => localStorage.getItem(key), STORAGE_KEYS.session),
  );
  const secrets = [
    ...PRIVATE_TEXTS,
    FILE_SIGNATURE,
    account.password,
    account.recoveryCode,
    account.recoveryCode.replaceAll('-', ''),
    Buffer.from(accountKey, 'base64'),
  ];
  expect(requests.filter(hasCiphertextPrefix)).toHaveLength(files.length);
  for (const haystack of [Buffer.concat(requests), readServerStorage()]) {
    expect(findSecrets(haystack, [account.email, ...secrets])).toEqual([account.email]);
  }
});

test('an account of release 1.0.0 is encrypted by a sign-in on a new computer', async ({
  openDevice,
}) => {
  await restoreFixture(database, FIXTURE_DIRECTORY);
  server = await spawnDevServer({ ...database, webDirectory: WEB_DIRECTORY });
  const account = JSON.parse(readFileSync(join(FIXTURE_DIRECTORY, 'account.generated.json')));
  const secrets = [...PRIVATE_TEXTS, FILE_SIGNATURE];
  expect(findSecrets(readServerStorage(), secrets)).toEqual(secrets);

  const { page } = await openDevice({}, server.origin);
  await submitSignIn(page, account);
  await expectText(page, 'Your account is now end-to-end encrypted');
  await saveRecoveryCode(page);
  await waitUntilSynced(page);
  expect(findSecrets(readServerStorage(), secrets)).toEqual([]);

  await pressButton(page, 'Change password');
  await page.getByLabel('Current password').fill(account.password);
  await page.getByLabel('New password').fill('a new password');
  await page.keyboard.press('Enter');
  await expectText(page, 'Password changed');
  await expect(page.getByText('sent your password to the server')).toHaveCount(0);
});
