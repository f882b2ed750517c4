import { STORAGE_KEYS } from '@stopfolio/core/foundation/adapters/KeyValueStore';
import { EMERGENCY_INFO_ID } from '@stopfolio/core/records/emergencyInfoDeclaration';
import { nodeCipher } from '@stopfolio/dev/fakes/nodeCipher';
import { randomUUID } from 'node:crypto';
import { createPdf } from '../dev/media/mediaFixtures';
import { createFakeProof } from '../dev/fakes/fakePurchaseProofs';
import { createAccountFixture } from '../dev/sync/apiFixtures';
import { createTripFixture } from '../dev/testing/storeFixtures';
import {
  registerAccount,
  saveRecoveryCode,
  signIn,
  submitSignIn,
  waitUntilSynced,
} from './support/account';
import { fillField, getVisibleText, pressButton } from './support/actions';
import { pickFiles, readStoredMedia } from './support/files';
import { COMPUTER_VIEWPORT, expect, test } from './support/fixtures';

const CARD_ID = randomUUID();

async function seedTrip(store) {
  const trip = await createTripFixture(store);
  await store.runTransaction(transaction => {
    transaction.createRecord(
      'card',
      { tripId: trip.id, type: 'other', title: 'Night train' },
      CARD_ID,
    );
    transaction.createRecord('emergencyInfo', { allergies: 'Penicillin' }, EMERGENCY_INFO_ID);
  });
  return `/edit-trip/${trip.id}`;
}

async function saveEditor(page) {
  await pressButton(page, 'Save');
  await expect(page).not.toHaveURL(/edit-/);
}

const expectText = (page, text) => expect(getVisibleText(page, text)).toBeVisible();

test('two devices edit offline and converge, and an unopened ticket opens offline', async ({
  openDevice,
}) => {
  const computer = await openDevice({ seedStorage: seedTrip, viewport: COMPUTER_VIEWPORT });
  const tripId = computer.page.url().split('/').pop();
  const phone = await openDevice();
  await signIn(phone.page, await registerAccount(computer.page));

  for (const [device, name] of [
    [computer, 'Named on the computer'],
    [phone, 'Named on the phone'],
  ]) {
    await device.goOffline();
    await device.page.goto(`/edit-trip/${tripId}`);
    await fillField(device.page, 'Trip name', name);
    await saveEditor(device.page);
  }
  const ticket = await createPdf([{ text: 'Coach 14, seat 62' }]);
  await computer.page.goto(`/trips/${tripId}/edit-card/${CARD_ID}`);
  await pickFiles(computer.page, 'PDF', { 'ticket.pdf': ticket });
  await expect(computer.page.getByRole('button', { name: 'Open ticket.pdf' })).toBeVisible();
  await saveEditor(computer.page);

  for (const [device, pendingText] of [
    [computer, '2 changes to upload'],
    [phone, '1 change to upload'],
  ]) {
    await device.page.goto('/settings');
    await expectText(device.page, pendingText);
    await device.goOnline();
    await waitUntilSynced(device.page);
  }
  for (const { page } of [computer, phone]) {
    await page.goto('/');
    await expectText(page, 'Named on the phone');
    await expectText(page, 'Ready offline');
    await pressButton(page, 'Settings');
    await pressButton(page, /Recently deleted/);
    await expectText(page, 'Named on the computer');
  }

  const page = await phone.restartBrowser({ isOffline: true, path: `/cards/${CARD_ID}` });
  await pressButton(page, 'Open ticket.pdf');
  await expect(page.getByRole('group', { name: 'Page 1' })).toBeVisible();
  expect(await readStoredMedia(page)).toContainEqual(ticket);
});

test('a dead session blocks nothing, and the recovery code resumes sync', async ({
  openDevice,
}) => {
  const device = await openDevice({ seedStorage: seedTrip });
  const editorUrl = device.page.url();
  const { recoveryCode } = await registerAccount(device.page);
  await device.goOffline();
  await device.page.evaluate(key => {
    const tokens = { accessToken: 'expired', refreshToken: 'expired' };
    localStorage.setItem(
      key,
      JSON.stringify({ ...JSON.parse(localStorage.getItem(key)), ...tokens }),
    );
  }, STORAGE_KEYS.session);
  await device.page.goto(editorUrl);
  await fillField(device.page, 'Trip name', 'Renamed offline');
  await saveEditor(device.page);

  for (const [isOffline, statusText] of [
    [true, /You’re offline|Can’t reach the server/],
    [false, 'Sign in again to keep syncing'],
  ]) {
    const page = await device.restartBrowser({ isOffline, path: `/cards/${CARD_ID}` });
    await expectText(page, 'Night train');
    await pressButton(page, 'Emergency');
    await expectText(page, 'Penicillin');
    await page.goto('/settings');
    await expectText(page, statusText);
    await expectText(page, '1 change to upload');
  }

  const { page } = device;
  await pressButton(page, 'Sign in');
  await page.getByLabel('Password', { exact: true }).fill('forgotten');
  await page.keyboard.press('Enter');
  await expectText(page, 'That email and password don’t match.');
  await pressButton(page, 'Forgot your password?');
  await fillField(page, 'Recovery code', recoveryCode.toLowerCase());
  await page.getByLabel('New password').fill('a new password');
  await pressButton(page, 'Reset password');
  expect(await saveRecoveryCode(page)).toBe(recoveryCode);
  await waitUntilSynced(page);
});

test('switching accounts asks first, brings Pro, and can erase or delete', async ({
  openDevice,
  serverOrigin,
}) => {
  const proAccount = await createAccountFixture(serverOrigin, nodeCipher);
  const proof = createFakeProof({
    id: proAccount.email,
    paidAt: Date.now(),
    expiresAt: Date.parse('2099-01-01'),
  });
  await proAccount.agent
    .put('/account/entitlement')
    .send({ proofs: [proof] })
    .expect(204);
  const { page } = await openDevice({ seedStorage: seedTrip });
  const { password } = await registerAccount(page);
  await pressButton(page, /^Account/);
  await pressButton(page, 'Change password');
  await page.getByLabel('Current password').fill(password);
  await page.getByLabel('New password').fill('a new password');
  await page.keyboard.press('Enter');
  await expectText(page, 'Password changed');
  await pressButton(page, 'Delete account');
  await page.getByLabel('Current password').fill('a new password');
  await page.keyboard.press('Enter');
  await expectText(page, 'Account deleted');

  await submitSignIn(page, proAccount);
  await expectText(page, 'belong to another account');
  expect((await proAccount.pullRecords()).records).toEqual([]);
  await pressButton(page, 'Upload them and continue');
  await waitUntilSynced(page);
  await expectText(page, 'Pro is active');

  await pressButton(page, /^Account/);
  await pressButton(page, 'Sign out');
  await pressButton(page, 'Sign out and erase this device');
  await expectText(page, 'No trips yet');
  expect((await proAccount.pullRecords()).records.map(({ type }) => type).sort()).toEqual([
    'card',
    'trip',
  ]);
});
